import { indexAt } from '../../src/runtime/index-at';

/** The plain, dotted and triplet note values, in quarter notes. */
const NOTE_VALUES = [1 / 8, 1 / 6, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 3 / 2, 2, 3, 4];
/** A shorter note before a gap is taken for a staccato, and a longer one for a note and a rest. */
const STACCATO_MS = 165;
const LONGEST_STACCATO_MS = 650;

/**
 * Guesses the printed length of a note that was sequenced with its articulation: a legato note
 * overlaps the next, and a staccato note is cut short. A model that saw those lengths would learn
 * to read the answer from them. `onsets` are those of the note's hand, in order.
 */
export function printedLength(
  { at, length }: { at: number; length: number },
  onsets: readonly number[],
  quarterMs: number,
): number {
  const gap = (onsets[indexAt(onsets, at + 1e-3)] ?? Infinity) - at;
  const nearEnd = indexAt(onsets, at + length);
  for (const onset of [onsets[nearEnd], onsets[nearEnd - 1]]) {
    const slack = Math.min(0.2 * length, 0.13);
    if (onset !== undefined && onset > at && Math.abs(onset - at - length) <= slack)
      return onset - at;
  }
  const isNoteValue = NOTE_VALUES.some((value) => Math.abs(value - length) < 0.01);
  if (length > gap || (isNoteValue && length * quarterMs >= STACCATO_MS)) return length;
  if (gap <= 1.001 && (gap <= 0.501 || gap * quarterMs <= LONGEST_STACCATO_MS)) return gap;
  const value = [1 / 2, 1].find((value) => value > length && value * quarterMs >= STACCATO_MS);
  return Math.min(gap, value ?? length);
}
