import { inSteps, type Steps } from '../../runtime/steps';
import { KEY_COUNT } from '../message';
import { NO_NOTE, type Notes, removeSilent } from './notes';

/**
 * Strikes of one key closer than this are parts doubling each other. It is in the file's time, so
 * that a change of tempo neither adds nor removes a strike.
 */
const UNISON_MS = 20;

/**
 * A piano has only one of each key. Parts that strike a key together give one strike, the loudest.
 * A later part gives a release and a fresh strike, and the key stays down until the last of them
 * ends. Notes shorter than `shortestMs` are lengthened, as far as the key's next strike allows.
 */
export function* shareKeys(notes: Notes, shortestMs: number): Steps {
  const { count, startsMs, endsMs, keys, velocities } = notes;
  const latest = new Int32Array(KEY_COUNT).fill(NO_NOTE);
  let doubled = false;

  yield* inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) {
      const key = keys[note]!;
      const startMs = startsMs[note]!;
      let endMs = endsMs[note]!;
      if (endMs < startMs + shortestMs) endsMs[note] = endMs = startMs + shortestMs;

      const earlier = latest[key]!;
      if (earlier >= 0) {
        const earlierEndMs = endsMs[earlier]!;
        if (startMs - startsMs[earlier]! < UNISON_MS) {
          endsMs[earlier] = Math.max(earlierEndMs, endMs);
          velocities[earlier] = Math.max(velocities[earlier]!, velocities[note]!);
          velocities[note] = 0;
          doubled = true;
          continue;
        }
        if (earlierEndMs > startMs) endsMs[earlier] = startMs;
        if (earlierEndMs > endMs) endsMs[note] = earlierEndMs;
      }
      latest[key] = note;
    }
  });
  if (doubled) yield* removeSilent(notes);
}
