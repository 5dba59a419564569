import { keyOf } from '../../../../src/music/message';
import type { Score } from '../../../../src/music/score';
import { placedStrikes } from '../../strikes';

/** This grid is fine enough for triplets of sixty-fourth notes. */
const STEPS_A_BEAT = 48;
const OPENING_NOTES = 100;
const CONTAINED_FRACTION = 0.9;

/** Which note names are struck when, in order, whatever the tempo, octave or instrument. */
export type Notes = ReadonlySet<number>;

export function notesOf(score: Score): Notes {
  return new Set(
    placedStrikes(score).map(
      ({ atQuarters, message }) =>
        Math.round(atQuarters * STEPS_A_BEAT) * 12 + (keyOf(message) % 12),
    ),
  );
}

/**
 * Whether nearly all the notes of `part` are in `whole`. That is so for a copy, for one player's
 * part, and for a theme that a variation only adds to.
 */
export function liesWithin(part: Notes, whole: Notes): boolean {
  let spare = part.size * (1 - CONTAINED_FRACTION);
  for (const note of part) if (!whole.has(note) && --spare < 0) return false;
  return true;
}

export const isSameMusic = (a: Notes, b: Notes): boolean => liesWithin(a, b) && liesWithin(b, a);

/** Whether two files begin with the same notes, as a movement does with and without its repeats. */
export function opensAlike(a: Notes, b: Notes): boolean {
  const opens = (one: Notes, other: Notes): boolean =>
    [...one].slice(0, OPENING_NOTES).every((note) => other.has(note));
  return opens(a, b) && opens(b, a);
}
