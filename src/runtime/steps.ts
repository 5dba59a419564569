import type { Pace } from './pacer';

/** Work that yields every few milliseconds, so that its caller can let music play on meanwhile. */
export type Steps<Result = void> = Generator<void, Result>;

export const ITEMS_PER_STEP = 8192;

/**
 * Hands `visit` the indexes below `count`, a run at a time. The runs are shorter if it passes
 * `otherCount` other items on the way.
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

/** The first slice has run by the time that this returns. */
export async function atPace<Result>(steps: Steps<Result>, pace: Pace): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    const pause = pace();
    if (pause) await pause;
  }
}
