import type { PieceDetails } from '../../storage/piece-details';
import type { Candidate } from './station';

/** A piece that comes before the one being chosen. `id` is that of its best version. */
export interface EarlierPiece extends Partial<
  Pick<PieceDetails, 'composer' | 'workTitle' | 'loudness'>
> {
  readonly id: string;
}

/** What is left of a piece's chance if its composer, or its work, came 1, 2, 3 or 4 pieces ago. */
const CHANCE_AFTER = [0.002, 0.03, 0.2, 0.5];
/** A step in mean velocity of this size, from one piece to the next, halves a piece's chance. */
const HALVING_STEP = 8;

/**
 * Chooses a station's next piece, or nothing if there are no candidates, and adds it to `heard`.
 * It chooses no piece that is in `heard`. Once they all are, it takes them out and begins again.
 */
export function chooseNext(
  candidates: readonly Candidate[],
  heard: Set<string>,
  earlier: readonly EarlierPiece[],
  random: () => number,
): Candidate | undefined {
  let unheard: readonly Candidate[] = candidates.filter(({ piece }) => !heard.has(piece.id));
  if (unheard.length === 0) {
    for (const { piece } of candidates) heard.delete(piece.id);
    unheard = candidates;
  }
  const open = notJustPlayed(unheard, earlier, Math.ceil(candidates.length / 2));
  const chosen = open[drawIndex(open.map(chanceAfter(earlier)), random)];
  if (chosen) heard.add(chosen.piece.id);
  return chosen;
}

/** When a station begins again, the pieces that it played last wait their turn. */
function notJustPlayed(
  unheard: readonly Candidate[],
  earlier: readonly EarlierPiece[],
  count: number,
): readonly Candidate[] {
  const justPlayed = new Set(earlier.slice(-count).map(({ id }) => id));
  const others = unheard.filter(({ piece }) => !justPlayed.has(piece.id));
  return others.length > 0 ? others : unheard;
}

function chanceAfter(earlier: readonly EarlierPiece[]): (candidate: Candidate) => number {
  // A station is judged by its first piece, so that one is nearly always among its best known.
  if (earlier.length === 0) return ({ weight }) => weight ** 3;
  const latest = earlier.slice(-CHANCE_AFTER.length);
  const byComposer = new Map<string | undefined, number>();
  const byWork = new Map<string | undefined, number>();
  latest.forEach(({ composer, workTitle }, at) => {
    const chance = CHANCE_AFTER[latest.length - 1 - at]!;
    byComposer.set(composer, chance);
    if (workTitle) byWork.set(workTitle, chance);
  });
  const { loudness } = latest[latest.length - 1]!;
  return ({ piece, weight }) => {
    const steps = loudness && piece.loudness ? (piece.loudness - loudness) / HALVING_STEP : 0;
    const variety = (byComposer.get(piece.composer) ?? 1) * (byWork.get(piece.workTitle) ?? 1);
    return (weight * variety) / (1 + steps * steps * steps * steps);
  };
}

/** An index, each as likely as its weight. It is -1 if there are none. */
function drawIndex(weights: readonly number[], random: () => number): number {
  let left = random() * weights.reduce((sum, weight) => sum + weight, 0);
  const index = weights.findIndex((weight) => (left -= weight) < 0);
  return index < 0 ? weights.length - 1 : index;
}
