// A model of a player piano's mechanism. It shares no code with the arrangement that it judges.

const SOFTEST_VELOCITY = 25;
/** A key that is let go sooner than this has not thrown its hammer. */
const SHORTEST_NOTE_MS = 30;
const RISE_MS = 60;
const KEYS_AT_ONCE = 16;
const ROUNDING_MS = 0.001;

/** For each key, the times at which its hammer hit the string. `log` holds `{ atMs, message }`. */
export function soundedStrikes(log) {
  const sounded = Array.from({ length: 128 }, () => []);
  const risenAtMs = Array(128).fill(-Infinity);
  const down = new Set();
  for (const { atMs, message } of log) {
    const [status, key, velocity] = [(message >> 16) & 0xff, (message >> 8) & 0xff, message & 0xff];
    if (status === 0x80 || (status === 0x90 && velocity === 0)) {
      if (!down.delete(key)) continue;
      risenAtMs[key] = atMs + RISE_MS - ROUNDING_MS;
      if (atMs - sounded[key].at(-1) < SHORTEST_NOTE_MS - ROUNDING_MS) sounded[key].pop();
    } else if (
      status === 0x90 &&
      key >= 21 &&
      key <= 108 &&
      !down.has(key) &&
      down.size < KEYS_AT_ONCE
    ) {
      down.add(key);
      if (velocity >= SOFTEST_VELOCITY && atMs >= risenAtMs[key]) sounded[key].push(atMs);
    }
  }
  return sounded;
}
