import { StyleSheet, View } from 'react-native';
import type { Genre } from '../../library/library';
import { useLibrary, useOffline, useSong } from '../app-context';
import { Slots } from '../components/Artwork';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { formatCount, formatNumber } from '../format';
import { useLargeText } from '../layout';
import { materials, paperOf, radius, space } from '../theme';

const HEIGHT = 104;

/** A length of the genre's own paper, punched with the opening of its first piece. */
export function GenreCard({ genre, onPress }: { genre: Genre; onPress(): void }) {
  const { name, songIds } = genre;
  const largeText = useLargeText();
  const offline = useOffline();
  const first = useSong(songIds[0]);
  const downloaded = useLibrary((library) =>
    offline
      ? songIds.filter((songId) => library.song(songId)?.downloadState === 'downloaded').length
      : undefined,
  );
  const facts = [formatCount(songIds.length, 'piece')];
  if (downloaded !== undefined) facts.push(`${formatNumber(downloaded)} downloaded`);

  return (
    <Tappable
      filled
      aria-label={[name, ...facts].join(', ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: paperOf({ genre: name }) }]}
    >
      <View style={styles.words}>
        <Text variant="heading" style={styles.ink}>
          {name}
        </Text>
        <Text variant="detail" style={styles.ink}>
          {facts.join(' · ')}
        </Text>
      </View>
      {!largeText && <Slots artwork={first?.artwork} size={HEIGHT} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.margin,
    paddingRight: space.s,
    borderRadius: radius.artwork,
  },
  words: { flex: 1, paddingVertical: space.m },
  ink: { color: materials.ivory },
});
