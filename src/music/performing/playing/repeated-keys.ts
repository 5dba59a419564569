import { clamp } from '../../../runtime/clamp';
import { inSteps, type Steps } from '../../../runtime/steps';
import { KEY_COUNT } from '../../message';
import type { Part } from '../../score';
import type { Strikes } from '../strikes';

/** Strikes of one key that are closer than this are two parts in unison. */
const UNISON_MS = 9;
const LEAST_RISE_MS = 65;
const MOST_RISE_MS = 110;
const SHORTEST_HOLD_MS = 30;
const PROGRAM_COUNT = 128;
const SLOTS = PROGRAM_COUNT * KEY_COUNT;

/**
 * Releases each key in time to strike it again. Where another part takes over a key that is written
 * to stay down, it is held for as long as the first would have been.
 */
export function* letKeysRise(strikes: Strikes, parts: readonly Part[], speed: number): Steps {
  const { count, startsMs, endsMs, keys, isPlayed } = strikes;
  // Each instrument has keys of its own, so that a piano's repeated note does not cut off a flute's.
  const firstKeys = new Map(
    parts.map(({ id, kind, program }) => [id, kind === 'piano' ? 0 : program * KEY_COUNT]),
  );
  const slots = new Uint16Array(count);
  const heldUntilMs = new Float64Array(SLOTS);
  yield* inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) {
      if (!isPlayed[note]) continue;
      const slot = (slots[note] = firstKeys.get(strikes.parts[note]!)! + keys[note]!);
      heldUntilMs[slot] = endsMs[note] = Math.max(endsMs[note]!, heldUntilMs[slot]!);
    }
  });

  const nextStrikesMs = new Float64Array(SLOTS).fill(Infinity);
  const latestEndsMs = new Float64Array(SLOTS);
  yield* inSteps(count, (from, to) => {
    for (let note = count - 1 - from; note >= count - to; note--) {
      if (!isPlayed[note]) continue;
      const slot = slots[note]!;
      const startMs = startsMs[note]!;
      const untilNextMs = (nextStrikesMs[slot]! - startMs) / speed;
      if (untilNextMs >= UNISON_MS)
        latestEndsMs[slot] = startMs + longestHoldMs(untilNextMs) * speed;
      endsMs[note] = Math.min(endsMs[note]!, latestEndsMs[slot]!);
      nextStrikesMs[slot] = startMs;
    }
  });
}

function longestHoldMs(untilNextMs: number): number {
  const riseMs = clamp(untilNextMs / 2, LEAST_RISE_MS, MOST_RISE_MS);
  return Math.max(untilNextMs - riseMs, Math.min(SHORTEST_HOLD_MS, untilNextMs / 2));
}
