import type { Pace } from './pacer';

/** Work that yields every few milliseconds, so that its caller can let music play on meanwhile. */
export type Steps<Result = void> = Generator<void, Result>;

export const ITEMS_PER_STEP = 8192;

/**
 * Calls `visit` with successive ranges of the indexes below `count`, and yields after each. If the
 * work also passes over `otherCount` other items, the ranges are shorter to make up for it.
 */
export function* inSteps(
  count: number,
  visit: (from: number, to: number) => void,
  otherCount = 0,
): Steps {
  const perStep = Math.ceil((ITEMS_PER_STEP * count) / (count + otherCount));
  for (let from = 0; from < count; from += perStep) {
    visit(from, Math.min(from + perStep, count));
    yield;
  }
}

export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs the steps, pausing whenever `pace` asks. The first slice runs before this returns. */
export async function atPace<Result>(steps: Steps<Result>, pace: Pace): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    const pause = pace();
    if (pause) await pause;
  }
}
