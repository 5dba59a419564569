import fc from 'fast-check';
import { expect, test } from 'vitest';
import { JsonReader } from '../../src/catalog/json-reader';
import { seeded } from '../support/seeded';

function read(bytes, partBytes) {
  const reader = new JsonReader();
  for (let start = 0; start < bytes.length; start += partBytes) {
    reader.add(bytes.subarray(start, start + partBytes));
  }
  return reader.finish();
}

test('an index reads the same however it is laid out and cut up, but not if cut short', () => {
  const title = fc.string({ unit: fc.constantFrom('},\n{', '"', '\\', ']', 'é', '🎹') });
  const between = fc.constantFrom(',', ',\n', ',\r\n', ',\n  ');
  const check = (titles, between, partBytes) => {
    const records = titles.map((title) => ({ title }));
    const bytes = Buffer.from(`[${records.map((record) => JSON.stringify(record)).join(between)}]`);
    expect(read(bytes, partBytes)).toEqual(records);
    expect(() => read(bytes.subarray(0, -1), partBytes)).toThrow();
  };
  const partBytes = fc.integer({ min: 1, max: 100 });
  fc.assert(fc.property(fc.array(title), between, partBytes, check), seeded(200));
});
