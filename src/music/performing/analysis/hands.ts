import { clamp } from '../../../runtime/clamp';
import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { LEFT, RIGHT, type WrittenNote } from './piece';

/** A part with a smaller share of the notes says nothing about where the hands divide. */
const LEAST_SHARE = 0.05;
/** Parts that lie closer together than this, in semitones, are not two hands. */
const LEAST_DISTANCE = 3;
const AROUND_MS = 1500;
const LOWEST_SPLIT = 50;
const HIGHEST_SPLIT = 72;

/** Gives the upper parts to the right hand. Where there is only one part, it is split by pitch. */
export function* assignHands(notes: readonly WrittenNote[]): Steps {
  const parts = new Map<number, { count: number; sum: number }>();
  yield* forEach(notes, ({ part, key }) => {
    const tally = parts.get(part);
    if (!tally) return void parts.set(part, { count: 1, sum: key });
    tally.count++;
    tally.sum += key;
  });

  const centres = [...parts.values()]
    .filter(({ count }) => count >= LEAST_SHARE * notes.length)
    .map(({ count, sum }) => sum / count);
  const [lowest, highest] = [Math.min(...centres), Math.max(...centres)];
  if (highest - lowest < LEAST_DISTANCE) return yield* splitByPitch(notes);

  yield* forEach(notes, (note) => {
    const { count, sum } = parts.get(note.part)!;
    note.hand = sum / count > (lowest + highest) / 2 ? RIGHT : LEFT;
  });
}

/** The hands divide at the mean pitch of the notes nearby. */
function splitByPitch(notes: readonly WrittenNote[]): Steps {
  let from = 0;
  let to = 0;
  let sum = 0;
  return forEach(notes, (note) => {
    while (to < notes.length && notes[to]!.startMs <= note.startMs + AROUND_MS) {
      sum += notes[to++]!.key;
    }
    while (notes[from]!.startMs < note.startMs - AROUND_MS) sum -= notes[from++]!.key;
    note.hand = note.key >= clamp(sum / (to - from), LOWEST_SPLIT, HIGHEST_SPLIT) ? RIGHT : LEFT;
  });
}
