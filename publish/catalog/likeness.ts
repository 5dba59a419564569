import { parseMidi } from 'midi-file';
import { strikesOf, timelineOf } from './timeline';

/** Fine enough for triplets of sixty-fourth notes. */
const STEPS_A_BEAT = 48;
const OPENING_NOTES = 100;
const CONTAINED_FRACTION = 0.9;

/** Which note names are struck when, in order, whatever the tempo, octave or instrument. */
export type Notes = ReadonlySet<number>;

export function notesOf(bytes: Uint8Array): Notes {
  return new Set(
    strikesOf(timelineOf(parseMidi(bytes))).map(
      ({ beat, event }) => Math.round(beat * STEPS_A_BEAT) * 12 + (event.noteNumber % 12),
    ),
  );
}

/** True of a copy, of one player's part, and of a theme that a variation only adds to. */
export function liesWithin(part: Notes, whole: Notes): boolean {
  let spare = part.size * (1 - CONTAINED_FRACTION);
  for (const note of part) if (!whole.has(note) && --spare < 0) return false;
  return true;
}

export const isSameMusic = (a: Notes, b: Notes): boolean => liesWithin(a, b) && liesWithin(b, a);

/** True of a movement and the same with its repeats played out. */
export function opensAlike(a: Notes, b: Notes): boolean {
  const opens = (one: Notes, other: Notes): boolean =>
    [...one].slice(0, OPENING_NOTES).every((note) => other.has(note));
  return opens(a, b) && opens(b, a);
}
