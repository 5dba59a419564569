import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { type Chord, type HandChord, RIGHT } from './piece';

/** This many notes of the melody must come again to count as a repeat. */
const MOTIF_NOTES = 7;

/** Finds where the right hand's top line goes as it has gone before, at the same pitch. */
export function* findRepeats(chords: readonly Chord[]): Steps {
  const melody: HandChord[] = [];
  const symbols: number[] = [];
  yield* forEach(chords, ({ hands, atQuarters }) => {
    const struck = hands[RIGHT];
    if (!struck) return;
    const quarters = (struck.next?.chord.atQuarters ?? atQuarters) - atQuarters;
    melody.push(struck);
    symbols.push(struck.highest + 128 * Math.round(12 * quarters));
  });

  const seen = new Map<number, { first: number; last: number }>();
  let repeatEnd = 0;
  let distance = 0;
  yield* forEach(melody, ({ chord }, index) => {
    let motif = chord.beatStrength;
    for (let next = index; next < index + MOTIF_NOTES; next++) {
      motif = (motif * 131 + (symbols[next] ?? index)) % 1_000_000_007;
    }
    const earlier = seen.get(motif);
    if (earlier && index >= repeatEnd) {
      const sinceFirst = matchLength(symbols, earlier.first, index);
      const sinceLast = matchLength(symbols, earlier.last, index);
      distance = index - (sinceFirst > sinceLast ? earlier.first : earlier.last);
      repeatEnd = index + Math.max(sinceFirst, sinceLast, 1);
      chord.repeatLengthMs = melody[repeatEnd - 1]!.chord.atMs - chord.atMs;
    }
    if (index < repeatEnd) {
      const afterMs = chord.atMs - melody[index - distance]!.chord.atMs;
      const until = melody[index + 1]?.chord.index ?? chords.length;
      for (let at = chord.index; at < until; at++) chords[at]!.repeatsAfterMs = afterMs;
    }
    if (earlier) earlier.last = index;
    else seen.set(motif, { first: index, last: index });
  });
}

function matchLength(symbols: readonly number[], earlier: number, later: number): number {
  let length = 0;
  while (later + length < symbols.length && symbols[earlier + length] === symbols[later + length]) {
    length++;
  }
  return length;
}
