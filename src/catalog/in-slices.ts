import { sleep, type Clock } from '../runtime/clock';

const SLICE_MS = 10;

/** Visits each item in turn, and every few milliseconds lets notes and taps go first. */
export async function inSlices<Item>(
  clock: Clock,
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let pauseAtMs = clock.nowMs() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (clock.nowMs() < pauseAtMs) continue;
    await sleep(clock, 0);
    pauseAtMs = clock.nowMs() + SLICE_MS;
  }
}
