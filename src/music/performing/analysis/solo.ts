import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { type Note, RIGHT } from './piece';

const LEAST_SOLO_NOTES = 12;
/** A part is a single line if fewer of its notes than this share are struck with another of them. */
const SINGLE_LINE = 0.05;

/**
 * Marks the singer's line in a song, which may lie below the piano's right hand. It is the first of
 * three or more parts, and a single line beside chords or figures in the same hand.
 */
export function* findSolo(notes: readonly Note[]): Steps {
  const parts = new Map<number, { notes: Note[]; inChords: number; isRightHand: boolean }>();
  yield* forEach(notes, (note) => {
    for (const { part, hand } of note.written) {
      const tally = parts.get(part);
      if (tally?.notes[tally.notes.length - 1]!.chord === note.chord) tally.inChords++;
      if (tally) tally.notes.push(note);
      else parts.set(part, { notes: [note], inChords: 0, isRightHand: hand === RIGHT });
    }
  });

  const [first, ...others] = [...parts].sort(([a], [b]) => a - b).map(([, part]) => part);
  if (!first?.isRightHand || others.length < 2) return;
  const count = first.notes.length;
  const isAccompanied = others.some(
    ({ notes, inChords, isRightHand }) =>
      isRightHand && (inChords > 0.2 * notes.length || notes.length > 2 * count),
  );
  if (isAccompanied && count >= LEAST_SOLO_NOTES && first.inChords < SINGLE_LINE * count) {
    yield* forEach(first.notes, (note) => (note.lead = 'solo'));
  }
}
