import fc from 'fast-check';
import { expect, test } from 'vitest';
import { artworkOf, slotsOf } from '../../src/music/artwork';
import { readScore } from '../../src/music/read-score';
import { melody, midiFile, note } from '../support/midi-file';
import { seeded } from '../support/seeded';

const slotsFor = (...events) => slotsOf(artworkOf(readScore(midiFile(events))));
const scale = (length) => Array.from({ length }, (_, step) => 60 + step);

test('a rising scale climbs from bottom left to top right, inside the margin', () => {
  const diagonal = scale(12).map((_, step) => ({ x: 2 + step, y: 13 - step, height: 1 }));
  expect(slotsFor(melody(scale(12), { atMs: 5000 }))).toEqual(diagonal);
});

test('a held bass note is a long slot', () => {
  expect(slotsFor(note('C2', { forMs: 9000 }), melody(scale(12)))[0]).toEqual({
    x: 2,
    y: 2,
    height: 12,
  });
});

test('drums, and notes after the first 24, change nothing', () => {
  expect(slotsFor(note('C2', { channel: 9 }), melody(scale(40)))).toEqual(
    slotsFor(melody(scale(24))),
  );
});

test('any string gives slots that lie on the grid', () => {
  const strings = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9a-f]{0,200}$/));
  const isOnGrid = ({ x, y, height }) =>
    x >= 0 && x < 16 && y >= 0 && height > 0 && y + height <= 16;
  fc.assert(
    fc.property(strings, (artwork) => slotsOf(artwork).every(isOnGrid)),
    seeded(200),
  );
});
