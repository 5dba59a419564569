import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { useApp, useLibrary, useOffline } from '../app-context';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { space } from '../theme';

/** Stands in for the controls while there is nothing to play. */
export function Invitation({ level }: { level: 1 | 2 }) {
  const { player } = useApp();
  const offline = useOffline();
  const genres = useLibrary((library) => library.genres());
  const downloaded = useLibrary((library) => (offline ? library.downloaded() : undefined));
  const lists = downloaded ? [downloaded] : genres;
  const shuffleAll = () =>
    player.playList(
      lists.flatMap(({ songIds }) => songIds),
      { shuffle: true },
    );
  return (
    <View style={styles.invitation}>
      <Text variant="heading" level={level}>
        Nothing on the roll
      </Text>
      <Text color="textSoft">Choose a piece, or leave it to chance.</Text>
      <Button
        icon={Shuffle}
        label="Surprise Me"
        disabled={lists.every(({ songIds }) => songIds.length === 0)}
        onPress={shuffleAll}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { marginTop: space.m, marginBottom: space.s },
  action: { marginTop: space.l },
});
