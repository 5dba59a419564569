import { inSteps, ITEMS_PER_STEP, type Steps } from '../../runtime/steps';

/** Runs of this length are sorted by insertion before any are merged. It is a power of two. */
const FIRST_RUN = 32;

/**
 * The indexes of the times in rising order, with equal times left in their own order. This is a
 * merge sort, because the built-in sort could not pause in a file of a million events. The times
 * are nearly in order already, so only the parts of two runs that overlap are merged.
 */
export function* orderByTime(timesMs: Float64Array): Steps<Uint32Array> {
  const count = timesMs.length;
  const order = new Uint32Array(count);
  yield* inSteps(count, (from, to) => {
    for (let index = from; index < to; index++) insertIntoRun(timesMs, order, index);
  });
  for (let width = FIRST_RUN; width < count; width *= 2) {
    for (let middle = width; middle < count; middle += 2 * width) {
      yield* merge(timesMs, order, middle - width, middle, Math.min(middle + width, count));
      if (middle % ITEMS_PER_STEP === width) yield;
    }
  }
  return order;
}

function insertIntoRun(timesMs: Float64Array, order: Uint32Array, index: number): void {
  const timeMs = timesMs[index]!;
  const start = index - (index % FIRST_RUN);
  let place = index;
  for (; place > start && timesMs[order[place - 1]!]! > timeMs; place--)
    order[place] = order[place - 1]!;
  order[place] = index;
}

/** Merges the two sorted runs of `order` that meet at `middle`. */
function* merge(
  timesMs: Float64Array,
  order: Uint32Array,
  start: number,
  middle: number,
  end: number,
): Steps {
  const earliestMs = timesMs[order[middle]!]!;
  let overlap = 1;
  while (overlap < middle - start && timesMs[order[middle - overlap]!]! > earliestMs) overlap *= 2;
  const waiting = order.slice(middle - overlap, middle);
  for (let left = 0, right = middle, place = middle - overlap; left < overlap; place++) {
    const index = waiting[left]!;
    if (right < end && timesMs[order[right]!]! < timesMs[index]!) {
      order[place] = order[right++]!;
    } else {
      order[place] = index;
      left++;
    }
    if (place % ITEMS_PER_STEP === 0) yield;
  }
}
