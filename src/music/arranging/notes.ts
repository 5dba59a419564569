import { inSteps, type Steps } from '../../runtime/steps';
import type { Arrangement } from '../arrangement';
import type { Events } from '../events';

/**
 * Notes side by side, in order of their strikes, filled as far as `count`. One arrangement owns
 * them, and its steps work on them in place: a copy for each would cost more than the step.
 */
export interface Notes {
  count: number;
  readonly startsMs: Float64Array;
  readonly endsMs: Float64Array;
  readonly keys: Uint8Array;
  readonly velocities: Uint8Array;
}

/** The same music twice: as the instrument receives it, and as the roll draws it. */
export interface Draft {
  readonly events: Events;
  readonly notes: Notes;
  readonly channels: readonly number[];
  readonly controlsAt: Arrangement['controlsAt'];
}

/** In place of the index of a note. */
export const NO_NOTE = -1;

export function roomForNotes(capacity: number): Notes {
  return {
    count: 0,
    startsMs: new Float64Array(capacity),
    endsMs: new Float64Array(capacity),
    keys: new Uint8Array(capacity),
    velocities: new Uint8Array(capacity),
  };
}

/** A step drops notes by giving them a velocity of 0, and then calling this. */
export function* removeSilent(notes: Notes): Steps {
  const { count, startsMs, endsMs, keys, velocities } = notes;
  let kept = 0;
  yield* inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) {
      const velocity = velocities[note]!;
      if (velocity === 0) continue;
      if (kept < note) {
        startsMs[kept] = startsMs[note]!;
        endsMs[kept] = endsMs[note]!;
        keys[kept] = keys[note]!;
        velocities[kept] = velocity;
      }
      kept++;
    }
  });
  notes.count = kept;
}

export function* meanVelocityOf({ count, velocities }: Notes): Steps<number> {
  let sum = 0;
  yield* inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) sum += velocities[note]!;
  });
  return count > 0 ? sum / count : 0;
}
