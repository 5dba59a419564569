import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { ON_TIME_QUARTERS } from './metre';
import type { Chord, Note } from './piece';

const LEAST_NOTES = 5;
const MOST_NOTES = 32;
/** An entry must follow the subject for this many notes, or to its end if that comes sooner. */
const TELLING_NOTES = 7;
/** Bounds the search for each note in a very dense file. */
const MOST_CHORDS_BETWEEN = 32;

/** Where a piece opens with one voice alone, as a fugue does, marks each entry of that subject. */
export function* findSubject(chords: readonly Chord[]): Steps {
  const opening = chords.slice(0, MOST_NOTES);
  const accompanied = opening.findIndex(({ sounding }) => sounding.length > 1);
  const subject = accompanied < 0 ? opening : opening.slice(0, accompanied);
  if (subject.length < LEAST_NOTES) return;

  yield* forEach(
    chords,
    ({ notes }) => {
      for (const note of notes) {
        // The first note is often lengthened or changed, so an entry is known by its second.
        const entry = followSubject(subject, chords, note);
        if (entry.length < Math.min(TELLING_NOTES, subject.length - 1)) continue;
        for (const member of entry) member.lead = 'subject';
        if (note.previous) note.previous.lead = 'subject';
      }
    },
    128,
  );
}

/** The notes that go as the subject does from its second note, in any key and in either hand. */
function followSubject(subject: readonly Chord[], chords: readonly Chord[], from: Note): Note[] {
  const entry = [from];
  for (let place = 2, last = from; place < subject.length; place++) {
    const [before, after] = [subject[place - 1]!, subject[place]!];
    const dueQuarters = last.chord.atQuarters + after.atQuarters - before.atQuarters;
    const chord = chordAt(chords, last.chord.index + 1, dueQuarters);
    const note = chord && nearestMove(chord, last.key, after.notes[0]!.key - before.notes[0]!.key);
    if (!note) break;
    entry.push((last = note));
  }
  return entry;
}

function chordAt(chords: readonly Chord[], from: number, quarters: number): Chord | undefined {
  const to = Math.min(chords.length, from + MOST_CHORDS_BETWEEN);
  for (let index = from; index < to; index++) {
    const lateBy = chords[index]!.atQuarters - quarters;
    if (lateBy > -ON_TIME_QUARTERS) return lateBy < ON_TIME_QUARTERS ? chords[index] : undefined;
  }
  return undefined;
}

/** An entry in another key may change a step by a semitone, and an answer a leap by a tone. */
function nearestMove({ notes }: Chord, fromKey: number, move: number): Note | undefined {
  const slack = Math.abs(move) > 3 ? 2 : 1;
  return notes.find(
    ({ key }) =>
      Math.abs(key - fromKey - move) <= slack && Math.sign(key - fromKey) === Math.sign(move),
  );
}
