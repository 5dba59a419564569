import { inSteps, type Steps } from '../../runtime/steps';
import type { Notes } from './notes';

/** Shortens long notes, because a solenoid heats up for as long as it holds its key down. */
export function limitHolds({ count, startsMs, endsMs }: Notes, longestMs: number): Steps {
  return inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) {
      const latestMs = startsMs[note]! + longestMs;
      if (endsMs[note]! > latestMs) endsMs[note] = latestMs;
    }
  });
}
