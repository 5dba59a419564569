import { inSteps, type Steps } from '../../runtime/steps';
import { KEY_COUNT } from '../message';
import type { Notes } from './notes';

/**
 * A key must rise before it repeats, so the earlier note ends sooner. It keeps at least half its
 * length, and at least `shortestMs` unless its key is struck again within that time.
 */
export function leaveRepeatGaps(notes: Notes, gapMs: number, shortestMs: number): Steps {
  const { count, startsMs, endsMs, keys } = notes;
  const nextStrikesMs = new Float64Array(KEY_COUNT).fill(Infinity);
  return inSteps(count, (from, to) => {
    for (let note = count - 1 - from, first = count - to; note >= first; note--) {
      const key = keys[note]!;
      const startMs = startsMs[note]!;
      const endMs = endsMs[note]!;
      const nextStrikeMs = nextStrikesMs[key]!;
      if (endMs > nextStrikeMs - gapMs) {
        const soonestMs = startMs + shortestMs < nextStrikeMs ? startMs + shortestMs : 0;
        endsMs[note] = Math.max(nextStrikeMs - gapMs, (startMs + endMs) / 2, soonestMs);
      }
      nextStrikesMs[key] = startMs;
    }
  });
}
