/**
 * How far behind a MIDI cable of 3,125 bytes a second ever falls, with no running status. It shares
 * no code with the limit that it judges. `log` holds `{ atMs, message }`.
 */
export function cableBacklogMs(log) {
  let freeAtMs = -Infinity;
  let worstMs = 0;
  for (const { atMs, message } of log) {
    const bytes = [0xc, 0xd].includes(message >> 20) ? 2 : 3;
    freeAtMs = Math.max(freeAtMs, atMs) + bytes / 3.125;
    worstMs = Math.max(worstMs, freeAtMs - atMs);
  }
  return worstMs;
}
