import { StyleSheet, View } from 'react-native';
import type { Genre } from '../../library/browse/genres';
import { Slots } from '../components/songs/Artwork';
import { Tappable } from '../components/controls/Tappable';
import { Text } from '../components/Text';
import { useLargeText, useLayout } from '../layout';
import { materials, paperOf, radius, space } from '../theme';
import { usePieceCounts } from './use-piece-counts';

const HEIGHT = 104;
const MOST_OPENINGS = 4;

/** A card in the genre's colour, with the artwork of as many of its pieces as fit. */
export function GenreCard({ genre, onPress }: { genre: Genre; onPress(): void }) {
  const { name, pieces } = genre;
  const largeText = useLargeText();
  const openings = pieces.slice(0, useLayout() === 'phone' ? 1 : MOST_OPENINGS);
  const facts = usePieceCounts(pieces);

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
          {openings.map(({ id, artwork }) => (
            <Slots key={id} artwork={artwork} size={HEIGHT} />
          ))}
        </View>
      )}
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
