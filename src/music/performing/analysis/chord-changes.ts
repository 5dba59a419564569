import { INTERVALS } from './harmony';
import type { Chord } from './piece';
import { bitOf, setOf, sizeOf } from './pitch-classes';

const MOST_CHORDS = 8;
const LONGEST_MS = 1500;

/** The pitch classes of every chord, and of a dominant seventh without its root or its fifth. */
const CHORDS = new Set(
  [...Object.values(INTERVALS), [4, 7, 10], [0, 4, 10]].flatMap((intervals) =>
    Array.from({ length: 12 }, (_, root) => setOf(root, intervals)),
  ),
);

/**
 * Whether the notes just before a chord plainly spell one harmony, and those from it on another.
 * This finds the quick and passing changes that `findHarmonies` smooths over.
 */
export function spellsNewChord(chords: readonly Chord[], index: number): boolean {
  const before = spelledFrom(chords, index - 1, -1);
  const after = before && spelledFrom(chords, index, 1);
  if (after === 0 || CHORDS.has(before | after)) return false;
  // A broken chord over held notes is still the same harmony, if nothing of it has stopped.
  const { notes, pitchClasses } = chords[index]!;
  return notes.length >= 3 || (before & ~after & ~pitchClasses) !== 0;
}

/** The first three or more pitch classes that are struck in one direction, or 0 if they are no chord. */
function spelledFrom(chords: readonly Chord[], from: number, direction: number): number {
  let set = 0;
  for (let step = 0, index = from; step < MOST_CHORDS; step++, index += direction) {
    if (index < 0 || index >= chords.length) return 0;
    const { atMs, notes } = chords[index]!;
    if (direction * (atMs - chords[from]!.atMs) > LONGEST_MS) return 0;
    for (const { key } of notes) set |= bitOf(key);
    if (sizeOf(set) >= 3) return CHORDS.has(set) ? set : 0;
  }
  return 0;
}
