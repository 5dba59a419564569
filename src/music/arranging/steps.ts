/** Work that yields now and then, so that its caller can let music play on meanwhile. */
export type Steps<Result> = Generator<void, Result>;

const ITEMS_PER_STEP = 65_536;

/**
 * Hands `visit` the indexes below `count`, a run at a time. The runs are shorter if it passes
 * `otherCount` other items on the way.
 */
export function* inSteps(
  count: number,
  visit: (from: number, to: number) => void,
  otherCount = 0,
): Steps<void> {
  const perStep = Math.ceil((ITEMS_PER_STEP * count) / (count + otherCount));
  for (let from = 0; from < count; from += perStep) {
    visit(from, Math.min(from + perStep, count));
    yield;
  }
}
