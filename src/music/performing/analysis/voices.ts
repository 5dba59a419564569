import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { endOf, isHeldAt } from './chords';
import type { Chord, HandChord, Note } from './piece';

/** A voice that rests for longer than this begins afresh. */
const LONGEST_REST_MS = 700;
/** In choosing which voice goes on, a rest counts as a leap of this many semitones. */
const REST_AS_SEMITONES = 9;
const MOST_VOICES = 6;

export const movesByStep = ({ key, next }: Note): boolean =>
  next !== undefined && next.key !== key && next.key >= key - 2 && next.key <= key + 2;

/** Links each note to the one before it in its voice: the nearest in its hand that has just ended. */
export function linkVoices(chords: readonly Chord[]): Steps {
  const unfinished: Note[][] = [[], []];
  return forEach(chords, (chord) => {
    for (const struck of chord.hands) {
      if (!struck) continue;
      const open = unfinished[struck.hand]!;
      continueVoices(open, struck);
      const stillOpen = struck.notes.slice(-MOST_VOICES);
      for (const note of open) {
        const mayGoOn = !note.next && endOf(note) + LONGEST_REST_MS > chord.atMs;
        if (mayGoOn && stillOpen.length < MOST_VOICES) stillOpen.push(note);
      }
      unfinished[struck.hand] = stillOpen;
    }
  });
}

/** The notes choose from the top down. Chords of equal size move voice by voice. */
function continueVoices(open: readonly Note[], { notes, chord, previous }: HandChord): void {
  const parallel = notes.length > 1 && previous?.notes.length === notes.length && previous.notes;
  for (let place = notes.length - 1; place >= 0; place--) {
    const note = notes[place]!;
    let nearest: Note | undefined;
    let least = Infinity;
    for (const earlier of open) {
      const restMs = chord.atMs - endOf(earlier);
      if (earlier.next || restMs > LONGEST_REST_MS || isHeldAt(earlier, chord.atMs)) continue;
      const leap = parallel && parallel[place] === earlier ? -1 : Math.abs(earlier.key - note.key);
      const distance = leap + (restMs > earlier.lengthMs / 4 ? REST_AS_SEMITONES + restMs / 50 : 0);
      if (distance < least) {
        least = distance;
        nearest = earlier;
      }
    }
    note.previous = nearest;
    if (nearest) nearest.next = note;
  }
}
