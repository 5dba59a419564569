import type { Steps } from '../../../runtime/steps';
import { KEY_COUNT } from '../../message';
import type { Chord, Piece } from '../analysis/piece';
import { forEach, meanOver } from '../for-each';

/** A key that repeats more quickly than this is at its limit, and must not be hurried further. */
export const QUICK_REPEAT_MS = 140;
/**
 * Grace notes and rolled chords, with gaps shorter than this, are not hurried either. Two strikes of
 * one key within it are not even slowed, because a piano may be sent them as a single strike.
 */
export const QUICK_GAP_MS = 40;
const ROUNDS = 6;

/**
 * Turns the stretch of each gap into the time of each chord. What is slowed in one place is made up
 * evenly everywhere else, so that the piece keeps its length.
 */
export function* timeChords(piece: Piece, stretches: readonly number[]): Steps {
  const { chords } = piece;
  const { least, isFixed } = yield* limitsOf(chords);
  const wanted = stretches.map((stretch, index) => (isFixed[index] ? 0 : Math.exp(stretch)));
  const meanOf = (factor: (chord: Chord, index: number) => number): Steps<number> =>
    meanOver(chords, factor, ({ gapMs }) => gapMs);

  let scale = 1;
  const factorAt = (_: Chord, index: number): number =>
    Math.max(least[index]!, scale * wanted[index]!);
  for (let round = 0; round < ROUNDS; round++) {
    const overall = yield* meanOf(factorAt);
    if (overall === 0 || Math.abs(overall - 1) < 1e-3) break;
    scale /= overall;
  }

  // The remaining error is shared among the gaps, by how far each lies above its least length. That
  // makes the sum exact.
  const leastOverall = yield* meanOf((_, index) => least[index]!);
  const room = (yield* meanOf(factorAt)) - leastOverall;
  const kept = room > 1e-9 ? (1 - leastOverall) / room : 0;
  let timeMs = piece.startMs;
  yield* forEach(chords, (chord, index) => {
    const factor = least[index]! + kept * (factorAt(chord, index) - least[index]!);
    chord.playedMs = timeMs;
    timeMs += chord.playedGapMs = chord.gapMs * factor;
  });
}

/** The smallest share of its written length that each gap may take, and which may take no more. */
function* limitsOf(chords: readonly Chord[]): Steps<{ least: number[]; isFixed: Uint8Array }> {
  const isFixed = new Uint8Array(chords.length);
  const least: number[] = [];
  const lastStruck = new Array<Chord | undefined>(KEY_COUNT).fill(undefined);
  yield* forEach(chords, (chord) => {
    least.push(Math.min(1, QUICK_GAP_MS / chord.gapMs));
    for (const { key } of chord.notes) {
      const earlier = lastStruck[key];
      lastStruck[key] = chord;
      if (!earlier || chord.atMs - earlier.atMs > 2 * QUICK_REPEAT_MS) continue;
      const factor = Math.min(1, QUICK_REPEAT_MS / (chord.atMs - earlier.atMs));
      for (let at = earlier.index; at < chord.index; at++) least[at] = Math.max(least[at]!, factor);
      if (chord.atMs - earlier.atMs <= QUICK_GAP_MS) isFixed.fill(1, earlier.index, chord.index);
    }
  });
  return { least, isFixed };
}
