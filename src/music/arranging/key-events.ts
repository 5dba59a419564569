import { inSteps, type Steps } from '../../runtime/steps';
import type { Events } from '../events';
import { KEY_COUNT, noteOff, noteOn } from '../message';
import type { Notes } from './notes';

/** Strikes and note-offs in sending order: at any one time, keys rise before others go down. */
export function* keyEvents(notes: Notes, channel: number): Steps<Events> {
  const { count, startsMs, endsMs, keys, velocities } = notes;
  const timesMs = new Float64Array(2 * count);
  const messages = new Uint32Array(2 * count);
  const strike = noteOn(channel, 0, 0);
  const release = noteOff(channel, 0);
  // The notes that are down, with the next to end last. No two share a key.
  const held = new Int32Array(KEY_COUNT);
  let heldCount = 0;
  let written = 0;

  yield* inSteps(count + 1, (from, to) => {
    for (let note = from; note < to; note++) {
      const startMs = note < count ? startsMs[note]! : Infinity;
      for (; heldCount > 0; heldCount--) {
        const ending = held[heldCount - 1]!;
        const endingMs = endsMs[ending]!;
        if (endingMs > startMs) break;
        timesMs[written] = endingMs;
        messages[written++] = release | (keys[ending]! << 8);
      }
      if (note === count) break;

      timesMs[written] = startMs;
      messages[written++] = strike | (keys[note]! << 8) | velocities[note]!;

      const endMs = endsMs[note]!;
      let place = heldCount++;
      for (; place > 0; place--) {
        const other = held[place - 1]!;
        if (endsMs[other]! > endMs) break;
        held[place] = other;
      }
      held[place] = note;
    }
  });
  return { timesMs, messages };
}
