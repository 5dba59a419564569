import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RemovedItems } from '../../src/runtime/removed-items';
import { seeded } from '../support/seeded';

const FIRST = [...'ABCDEFGH'];

test('removals and undos in any order keep the first order, and in the end give it back whole', () => {
  const step = fc.oneof(fc.subarray(FIRST, { maxLength: 3 }), fc.nat());
  const property = (steps) => {
    const removed = new RemovedItems();
    const removals = [];
    let items = FIRST;
    const undo = (pick) =>
      (items = removed.putBack(items, removals.splice(pick % removals.length, 1).flat()));
    for (const step of steps) {
      if (Array.isArray(step)) {
        removals.push(step.filter((item) => items.includes(item)));
        items = removed.remove(items, removals.at(-1));
      } else undo(step);
      expect(items).toEqual(FIRST.filter((item) => !removals.flat().includes(item)));
    }
    while (removals.length > 0) undo(steps.length);
    expect(items).toEqual(FIRST);
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 20, size: 'max' }), property), seeded(300));
});

test('an item comes back once, after its old neighbour, in a list that has changed since', () => {
  const removed = new RemovedItems();
  removed.remove([...'ABCD'], ['C']);
  const items = removed.putBack([...'XDAB'], ['C']);
  expect(removed.putBack(items, ['C']).join('')).toBe('XDABC');
});
