import type { Notes } from './notes';

/** A solenoid heats up for as long as it holds its key down. */
export function limitHolds({ count, startsMs, endsMs }: Notes, longestMs: number): void {
  for (let note = 0; note < count; note++) {
    const latestMs = startsMs[note]! + longestMs;
    if (endsMs[note]! > latestMs) endsMs[note] = latestMs;
  }
}
