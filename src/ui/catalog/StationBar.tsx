import Ban from 'lucide-react-native/icons/ban';
import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { useApp, useLibrary } from '../app-context';
import { Button } from '../components/controls/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useCurrentSong } from '../player/use-player';
import { radius, size, space, themedStyles } from '../theme';

/** Tells, at the head of the queue, that a station is filling it. */
export function StationBar({ name }: { name: string }) {
  const { stations } = useApp();
  const styles = useStyles();
  const song = useCurrentSong();
  const title = useLibrary((library) => library.browse().station(name)?.title ?? name);
  return (
    <View style={styles.bar}>
      <View style={styles.name}>
        <Icon icon={Radio} color="accent" size={size.smallIcon} />
        <Text variant="label" style={styles.words}>
          {title} station is on
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="quiet"
          icon={Ban}
          label="Never Play This"
          disabled={song?.source !== 'catalog'}
          onPress={() => song && stations.neverPlay(song.id)}
        />
        <Button kind="quiet" label="End Station" onPress={() => stations.end()} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    marginHorizontal: space.s,
    marginBottom: space.s,
    borderRadius: radius.artwork,
    backgroundColor: colors.surface,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingTop: space.m,
  },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
