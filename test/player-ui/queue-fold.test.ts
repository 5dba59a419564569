import { expect, test } from 'vitest';
import { foldAt, refold, unfolded } from '../../src/ui/player/queue/queue-fold';

const fold = foldAt(9000, 1);

test('the list starts at the current entry, and follows it to the next', () => {
  expect(fold.hidden).toBe(9000);
  expect(refold(fold, 9001, 2, true).hidden).toBe(9001);
});

test('rows stay put while the listener is down in the list, or rearranges its top', () => {
  expect(refold(fold, 9200, 2, false)).toBe(fold);
  expect(refold(fold, 9001, 1, true)).toBe(fold);
});

test('turning shuffle off follows the current entry to its place', () => {
  expect(refold(foldAt(0, 1), 4000, 1, true).hidden).toBe(4000);
});

test('the current entry is never folded away', () => {
  expect(refold(fold, 8999, 0, false).hidden).toBe(8999);
});

test('an emptied queue settles', () => {
  const emptied = refold(fold, -1, undefined, true);
  expect(emptied.hidden).toBe(0);
  expect(refold(emptied, -1, undefined, true)).toBe(emptied);
});

test('four presses of Earlier reach the top of 9,000', () => {
  let shown = fold;
  expect([1, 2, 3, 4].map(() => (shown = unfolded(shown)).hidden)).toEqual([8990, 8900, 8000, 0]);
});
