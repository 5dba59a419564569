import { StyleSheet, View } from 'react-native';
import type { Genre } from '../../library/library';
import { useLibrary, useOffline, useSong } from '../app-context';
import { Slots } from '../components/Artwork';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { formatCount, formatNumber } from '../format';
import { useLargeText, useLayout } from '../layout';
import { materials, paperOf, radius, space } from '../theme';

const HEIGHT = 104;
const MOST_OPENINGS = 4;

/** A length of the genre's own paper, punched with the openings of as many pieces as fit. */
export function GenreCard({ genre, onPress }: { genre: Genre; onPress(): void }) {
  const { name, songIds } = genre;
  const largeText = useLargeText();
  const offline = useOffline();
  const openings = songIds.slice(0, useLayout() === 'phone' ? 1 : MOST_OPENINGS);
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
      <View style={[styles.words, largeText && styles.alone]}>
        <Text variant="heading" style={styles.ink}>
          {name}
        </Text>
        <Text variant="detail" style={styles.ink}>
          {facts.join(' · ')}
        </Text>
      </View>
      {!largeText && (
        <View style={styles.openings}>
          {openings.map((songId) => (
            <Opening key={songId} songId={songId} />
          ))}
        </View>
      )}
    </Tappable>
  );
}

function Opening({ songId }: { songId: string }) {
  return <Slots artwork={useSong(songId)?.artwork} size={HEIGHT} />;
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
  words: { flexBasis: 188, flexShrink: 1, paddingVertical: space.m },
  alone: { flexGrow: 1 },
  // An opening that does not fit whole wraps out of sight.
  openings: {
    flex: 1,
    minWidth: HEIGHT,
    height: HEIGHT,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  ink: { color: materials.ivory },
});
