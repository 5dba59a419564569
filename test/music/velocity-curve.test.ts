import { expect, test } from 'vitest';
import { PROFILE_LIMITS } from '../../src/music/profile';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { evenLoudnessPct, strikeVelocity } from '../../src/music/velocity-curve';

test.each([
  [100, 50, 50],
  [101, 50, 51],
  [25, 58, 15],
  [1, 10, 1],
  [100, 150, 127],
  [0, 150, 0],
])('velocity %i at a Piano Volume of %i%% is sent as %i', (velocity, volumePct, expected) => {
  expect(strikeVelocity(velocity, { volumePct, softest: 1, loudest: 127 })).toBe(expected);
});

test('after Piano Volume, 1–127 maps evenly onto softest–loudest', () => {
  const range = { softest: 25, loudest: 105 };
  const at = (volumePct) =>
    [2, 64, 127].map((velocity) => strikeVelocity(velocity, { volumePct, ...range }));
  expect(at(100)).toEqual([26, 65, 105]);
  expect(at(40)).toEqual([25, 41, 57]);
});

test('a note of velocity 1 follows Piano Volume, and the softest strike does not raise it', () => {
  const at = (volumePct) => strikeVelocity(1, { volumePct, softest: 25, loudest: 105 });
  expect([40, 100, 150].map(at)).toEqual([1, 1, 2]);
});

test('no strike is louder than the loudest, even with the softest set above it', () => {
  expect(strikeVelocity(2, { volumePct: 100, softest: 90, loudest: 60 })).toBe(60);
});

test('evening out brings a piece toward velocity 64, within bounds', () => {
  expect([64, 80, 127, 50, 10, 0].map(evenLoudnessPct)).toEqual([100, 80, 50, 128, 150, 100]);
});

test.each(Object.entries(STARTING_POINTS))('%s starts within the limits', (kind, { profile }) => {
  expect(profile.kind).toBe(kind);
  for (const [field, { min, max }] of Object.entries(PROFILE_LIMITS)) {
    expect(profile[field], field).to.be.within(min, max);
  }
});
