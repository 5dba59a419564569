import { indexAt } from '../../runtime/index-at';
import { inSteps, type Steps } from '../../runtime/steps';
import type { Events } from '../events';

/** Moves a time just past the events at that time. */
const EPSILON_MS = 1e-6;

/**
 * Many files set up all their channels at the moment of the first chord, with more messages than a
 * cable carries in time. This moves those that come no later than the first strike to the front of
 * `events`, in place, and returns how many they are, so that they can be sent before the music.
 */
export function* moveSetupToFront(events: Events, firstStrikeMs: number): Steps<number> {
  const { timesMs, messages } = events;
  const end = indexAt(timesMs, firstStrikeMs + EPSILON_MS);
  const notes = new Uint32Array(end);
  let noteCount = 0;
  let setupCount = 0;
  yield* inSteps(end, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      if (message >= 0xb00000) messages[setupCount++] = message;
      else notes[noteCount++] = message;
    }
  });
  messages.set(notes.subarray(0, noteCount), setupCount);
  timesMs.fill(firstStrikeMs, setupCount, end);
  return setupCount;
}
