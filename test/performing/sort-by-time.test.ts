import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderByTime } from '../../src/music/performing/sort-by-time';
import { atOnce } from '../../src/runtime/steps';
import { seeded } from '../support/seeded';

test('times are put in rising order, and equal ones keep their own order', () => {
  const times = fc.array(fc.nat(60), { maxLength: 400, size: 'max' });
  const holds = (timesMs) =>
    expect([...atOnce(orderByTime(Float64Array.from(timesMs)))]).toEqual(
      [...timesMs.keys()].sort((a, b) => timesMs[a] - timesMs[b]),
    );
  fc.assert(
    fc.property(times, (timesMs) => void holds(timesMs)),
    seeded(100),
  );
});
