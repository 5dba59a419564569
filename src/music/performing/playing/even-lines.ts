import { clamp } from '../../../runtime/clamp';
import type { Steps } from '../../../runtime/steps';
import type { HandChord, Note } from '../analysis/piece';
import { forEach } from '../for-each';
import type { Plan } from './plan';

/** At most this share of a note's difference from its two neighbours is smoothed away. */
const SMOOTHING = 0.3;
/** How far a velocity may lie outside those of both its neighbours, beyond any written accent. */
const MOST_JUMP = 13;

/** Joins the notes of each voice into a line, and keeps a single note from sticking out of it. */
export function evenOutLines({ piece, style }: Plan): Steps {
  return forEach(piece.notes, (note) => {
    if (note.previous && note.next) {
      const between = (addedTo(note.previous) + addedTo(note.next)) / 2;
      note.velocity += SMOOTHING * style.evenness * (between - addedTo(note));
    }
    const { previous, next, highest } = note.handChord;
    if (note.key === highest && previous && next) keepBetween(note, topOf(previous), topOf(next));
  });
}

const topOf = ({ notes }: HandChord): Note => notes[notes.length - 1]!;

const addedTo = ({ velocity, written }: Note): number => velocity - written[0]!.velocity;

function keepBetween(note: Note, previous: Note, next: Note): void {
  // A melody note that is held over a figure in the same hand is in a line of its own.
  if (note.lengthMs > 1.5 * note.handChord.gapMs || note.above > previous.above + next.above)
    return;
  const added = addedTo(note);
  const overPrevious = added - addedTo(previous);
  const overNext = added - addedTo(next);
  if (overPrevious * overNext < MOST_JUMP ** 2) return;
  const jump =
    overPrevious > 0 ? Math.min(overPrevious, overNext) : Math.max(overPrevious, overNext);
  note.velocity -= jump - clamp(jump, -MOST_JUMP, MOST_JUMP);
}
