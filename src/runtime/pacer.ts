import { sleep, type Clock } from './clock';

const SLICE_MS = 8;

/** Awaited between the small steps of a long job, to let notes and taps go first now and then. */
export type Pace = () => Promise<void>;

export function pacer(clock: Clock): Pace {
  let pauseAtMs = clock.nowMs() + SLICE_MS;
  return async () => {
    if (clock.nowMs() < pauseAtMs) return;
    await sleep(clock, 0);
    pauseAtMs = clock.nowMs() + SLICE_MS;
  };
}
