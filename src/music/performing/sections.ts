import { inSteps, type Steps } from '../../runtime/steps';
import type { Score } from '../score';
import { RIGHT, type WrittenNote } from './analysis/piece';
import type { Strikes } from './strikes';

/**
 * The analysis takes some hundreds of bytes for each note, so a very long file is performed a
 * section at a time. Any one movement fits in a single section.
 */
const MOST_STRIKES = 20_000;

/**
 * A run of notes that is performed in one go, with its times as heard. Performing keeps its start
 * and its end.
 */
export interface Section {
  /** The notes that a pianist plays, in order. */
  readonly notes: readonly WrittenNote[];
  readonly endMs: number;
  /** The index of the strike that begins the next section. */
  readonly nextStrike: number;
  readonly isLast: boolean;
}

export function* sectionFrom(
  first: number,
  score: Score,
  strikes: Strikes,
  speed: number,
): Steps<Section> {
  const { count, startsMs, endsMs, keys, velocities, parts, isPlayed } = strikes;
  const isLast = count - first <= MOST_STRIKES;
  const nextStrike = isLast
    ? count
    : afterLongestGap(startsMs, first + MOST_STRIKES / 2, first + 0.9 * MOST_STRIKES);
  const notes: WrittenNote[] = [];
  yield* inSteps(nextStrike - first, (from, to) => {
    for (let strike = first + from; strike < first + to; strike++) {
      if (!isPlayed[strike]) continue;
      notes.push({
        strike,
        part: parts[strike]!,
        key: keys[strike]!,
        velocity: velocities[strike]!,
        startMs: startsMs[strike]! / speed,
        endMs: endsMs[strike]! / speed,
        hand: RIGHT,
      });
    }
  });
  const endMs = (isLast ? score.durationMs : startsMs[nextStrike]!) / speed;
  return { notes, endMs, nextStrike, isLast };
}

function afterLongestGap(startsMs: Float64Array, from: number, to: number): number {
  let best = from;
  for (let strike = from + 1; strike < to; strike++) {
    const gapMs = startsMs[strike]! - startsMs[strike - 1]!;
    if (gapMs > startsMs[best]! - startsMs[best - 1]!) best = strike;
  }
  return best;
}
