import { KEY_COUNT } from '../message';
import type { Notes } from './notes';

/** A key must rise before it repeats, so the earlier note ends sooner, by at most half its length. */
export function leaveRepeatGaps({ count, startsMs, endsMs, keys }: Notes, gapMs: number): void {
  const nextStrikesMs = new Float64Array(KEY_COUNT).fill(Infinity);
  for (let note = count - 1; note >= 0; note--) {
    const key = keys[note]!;
    const startMs = startsMs[note]!;
    const endMs = endsMs[note]!;
    const riseMs = nextStrikesMs[key]! - gapMs;
    if (endMs > riseMs) endsMs[note] = Math.max(riseMs, (startMs + endMs) / 2);
    nextStrikesMs[key] = startMs;
  }
}
