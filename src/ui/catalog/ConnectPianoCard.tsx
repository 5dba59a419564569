import Piano from 'lucide-react-native/icons/piano';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useApp, useSetting } from '../app-context';
import { IconButton } from '../components/controls/IconButton';
import { Tappable } from '../components/controls/Tappable';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useLargeText } from '../layout';
import { useOutputs } from '../output/use-outputs';
import { useOpenSection } from '../routes';
import { radius, space, themedStyles } from '../theme';

/** Shows until an instrument has been connected, or the owner sends it away. */
export function ConnectPianoCard() {
  const { settings } = useApp();
  const styles = useStyles();
  const largeText = useLargeText();
  const openOutput = useOpenSection('Output');
  const isDismissed = useSetting('pianoInvitationDismissed');
  const hasInstrument = useOutputs(({ remembered }) => remembered.length > 0);
  if (isDismissed || hasInstrument) return null;
  return (
    <View style={styles.card}>
      <Tappable aria-label="Connect Your Piano" onPress={openOutput} style={styles.link}>
        {!largeText && <Icon icon={Piano} color="accent" />}
        <View style={styles.words}>
          <Text variant="label" color="accent">
            Connect Your Piano
          </Text>
          <Text variant="detail" color="textSoft">
            Until then, this device plays.
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon={X}
        label="Dismiss the invitation to connect a piano"
        color="textSoft"
        onPress={() => settings.update({ pianoInvitationDismissed: true })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.artwork,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingVertical: space.s,
    borderRadius: radius.artwork,
  },
  words: { flex: 1 },
}));
