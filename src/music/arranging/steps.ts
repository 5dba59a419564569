/** Work that yields now and then, so that its caller can let music play on meanwhile. */
export type Steps<Result> = Generator<void, Result>;

const ITEMS_PER_STEP = 65_536;

/** Hands `visit` the indexes below `count`, a run at a time. */
export function* inSteps(count: number, visit: (from: number, to: number) => void): Steps<void> {
  for (let from = 0; from < count; from += ITEMS_PER_STEP) {
    visit(from, Math.min(from + ITEMS_PER_STEP, count));
    yield;
  }
}
