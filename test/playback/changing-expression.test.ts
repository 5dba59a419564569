import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { EXPRESSIONS } from '../../src/music/expression';
import { readScore } from '../../src/music/read-score';
import { samePlace } from '../../src/music/same-place';
import { flatMusic } from '../support/flat-music';
import { midiFile, note } from '../support/midi-file';
import { playing } from '../support/playing';
import { seeded } from '../support/seeded';

const MUSIC = flatMusic(8);

test('changes of expression and tempo lose, double and leave down no note, and cause no jump', async () => {
  const plain = await playing(MUSIC);
  await plain.clock.advance(20_000);
  const change = fc.oneof(
    fc.record({ expression: fc.constantFrom(...EXPRESSIONS) }),
    fc.record({ tempoPct: fc.integer({ min: 80, max: 125 }) }),
  );
  const steps = fc.array(fc.tuple(change, fc.nat(900)), { minLength: 15, maxLength: 30 });
  const property = async (changes) => {
    const { session, clock, piano } = await playing(MUSIC);
    for (const [adjustments, waitMs] of changes) {
      session.adjust(adjustments);
      await clock.advance(waitMs);
    }
    await clock.advance(25_000);
    expect([piano.struck().sort(), piano.held()]).toEqual([plain.piano.struck().sort(), []]);
    const tune = piano.strikes().filter(({ key }) => /[56]$/.test(key));
    const gapsMs = tune.slice(1).map(({ atMs }, index) => atMs - tune[index].atMs);
    expect(Math.min(...gapsMs)).toBeGreaterThan(120);
    expect(Math.max(...gapsMs)).toBeLessThan(700);
  };
  await fc.assert(fc.asyncProperty(fc.noBias(steps), property), seeded(40));
});

test.each([
  [500, { positionMs: 450, isExact: true }],
  [1000, { positionMs: 900, isExact: true }],
  [1010, { positionMs: 900, isExact: false }],
  [1510, { positionMs: 1465, isExact: true }],
])('where a chord is spread the other way, %i ms becomes %j', (positionMs, place) => {
  function pieceWith(timesMs) {
    const notes = ['C4', 'E4', 'G4'].map((key, index) => note(key, { atMs: timesMs[index] }));
    return { adjustments: AS_WRITTEN, performed: readScore(midiFile(notes)) };
  }
  const [from, to] = [pieceWith([1000, 1020, 2000]), pieceWith([930, 900, 2000])];
  expect(samePlace(from, to, positionMs)).toEqual(place);
});
