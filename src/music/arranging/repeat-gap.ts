import { inSteps, type Steps } from '../../runtime/steps';
import { KEY_COUNT } from '../message';
import type { Notes } from './notes';

/** A key must rise before it repeats, so the earlier note ends sooner, by at most half its length. */
export function leaveRepeatGaps({ count, startsMs, endsMs, keys }: Notes, gapMs: number): Steps {
  const nextStrikesMs = new Float64Array(KEY_COUNT).fill(Infinity);
  return inSteps(count, (from, to) => {
    for (let note = count - 1 - from, first = count - to; note >= first; note--) {
      const key = keys[note]!;
      const startMs = startsMs[note]!;
      const endMs = endsMs[note]!;
      const riseMs = nextStrikesMs[key]! - gapMs;
      if (endMs > riseMs) endsMs[note] = Math.max(riseMs, (startMs + endMs) / 2);
      nextStrikesMs[key] = startMs;
    }
  });
}
