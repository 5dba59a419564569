import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { playableVersions } from '../../library/browse/playable';
import { useApp, useLibrary, useOffline } from '../app-context';
import { Button } from '../components/controls/Button';
import { Text } from '../components/Text';
import { space } from '../theme';
import { SleepBar } from './sleep/SleepBar';

/** Stands in for the controls while there is nothing to play. */
export function EmptyPlayer({ level }: { level: 1 | 2 }) {
  const { player, library } = useApp();
  const offline = useOffline();
  const pool = useLibrary(() => library.browse().surprise());
  const hasMusic = useLibrary(() => pool.some(playableVersions(library, offline)));
  function shuffleAll() {
    const versionOf = playableVersions(library, offline);
    const songIds = pool.candidates().flatMap((candidate) => versionOf(candidate) ?? []);
    player.playList(songIds, { shuffle: true });
  }
  return (
    <View style={styles.empty}>
      <Text variant="heading" level={level}>
        Nothing on the roll
      </Text>
      <Text color="textSoft">Choose a piece, or leave it to chance.</Text>
      <Button
        icon={Shuffle}
        label="Surprise Me"
        disabled={!hasMusic}
        onPress={shuffleAll}
        style={styles.action}
      />
      <SleepBar style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: space.m, marginBottom: space.xl },
  action: { marginTop: space.l },
});
