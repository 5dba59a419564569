import { groupBy } from '../../runtime/grouping';
import type { PieceDetails } from '../../storage/piece-details';

type Rated = Partial<Pick<PieceDetails, 'fame' | 'composer' | 'genre' | 'workTitle'>>;

/** How much more a piece of each `fame` is wanted than one that few people know. */
const WEIGHTS = [1, 6, 24, 60];

export const fameWeightOf = (piece: Rated): number => WEIGHTS[piece.fame ?? 0]!;

/**
 * Up to `count` pieces that have some fame, the most famous first. Among equals, a composer or a
 * work that is not yet among those chosen comes first, and then the composer with most such pieces.
 */
export function bestKnown<Piece extends Rated>(pieces: readonly Piece[], count: number): Piece[] {
  const chosen: Piece[] = [];
  const overlapOf = ({ composer, workTitle }: Piece): number =>
    chosen.filter((other) => other.composer === composer).length +
    chosen.filter((other) => workTitle && other.workTitle === workTitle).length;
  for (let fame = WEIGHTS.length - 1; fame > 0 && chosen.length < count; fame--) {
    const equals = pieces.filter((piece) => piece.fame === fame);
    // The genre counts too, so that Beethoven's sonatas come before the hymns set to his tunes.
    const groups = [...groupBy(equals, ({ composer, genre }) => `${composer}\n${genre}`).values()];
    const left = groups.sort((a, b) => b.length - a.length).flat();
    while (chosen.length < count && left.length > 0) {
      const overlaps = left.map(overlapOf);
      const least = overlaps.reduce((a, b) => Math.min(a, b));
      chosen.push(...left.splice(overlaps.indexOf(least), 1));
    }
  }
  return chosen;
}
