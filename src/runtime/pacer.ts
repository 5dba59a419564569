import { sleep, type Clock } from './clock';

const SLICE_MS = 8;

/**
 * Awaited between the small steps of a long job, to let notes and taps go first now and then.
 * Gives undefined when there is no need to pause.
 */
export type Pace = () => Promise<void> | undefined;

export function pacer(clock: Clock): Pace {
  let pauseAtMs = clock.nowMs() + SLICE_MS;
  async function pause(): Promise<void> {
    await sleep(clock, 0);
    pauseAtMs = clock.nowMs() + SLICE_MS;
  }
  return () => (clock.nowMs() < pauseAtMs ? undefined : pause());
}

/** Wraps `pace` so that it throws once `signal` has aborted, which ends the job. */
export function untilAborted(signal: AbortSignal, pace: Pace): Pace {
  function check(): undefined {
    if (signal.aborted) throw new Error('Cancelled');
  }
  return () => pace()?.then(check) ?? check();
}

/** Visits each item, pausing every few milliseconds. The first slice runs before this returns. */
export async function inSlices<Item>(
  clock: Clock,
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  const pace = pacer(clock);
  for (const item of items) {
    visit(item);
    const pause = pace();
    if (pause) await pause;
  }
}
