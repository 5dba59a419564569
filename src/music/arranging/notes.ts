import { inSteps, type Steps } from '../../runtime/steps';

/**
 * Notes as parallel arrays, in the order of their strikes and filled as far as `count`. One
 * arrangement owns them, and its steps change them in place, as a copy would cost more than the
 * step.
 */
export interface Notes {
  count: number;
  readonly startsMs: Float64Array;
  readonly endsMs: Float64Array;
  readonly keys: Uint8Array;
  readonly velocities: Uint8Array;
}

/** This stands where the index of a note is expected, but there is no note. */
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
