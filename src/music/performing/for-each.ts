import type { Steps } from '../../runtime/steps';

/** The number of items in one step, for work that takes a phone a few microseconds an item. */
const LIGHT_WORK = 512;
/** The number of items in one step, for work that asks a fitted model about each item. */
export const HEAVY_WORK = 32;

/** Visits the items in order, and yields after each `perStep` of them. */
export function* forEach<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  perStep = LIGHT_WORK,
): Steps {
  for (let from = 0; from < items.length; from += perStep) {
    const to = Math.min(from + perStep, items.length);
    for (let index = from; index < to; index++) visit(items[index]!, index);
    yield;
  }
}

/** The mean of a value over the items, or 0 if none of them has any weight. */
export function* meanOver<Item>(
  items: readonly Item[],
  valueOf: (item: Item, index: number) => number,
  weightOf: (item: Item) => number = () => 1,
): Steps<number> {
  let sum = 0;
  let weights = 0;
  const add = (item: Item, index: number): void => {
    const weight = weightOf(item);
    sum += weight * valueOf(item, index);
    weights += weight;
  };
  yield* forEach(items, add, 16 * LIGHT_WORK);
  return weights > 0 ? sum / weights : 0;
}
