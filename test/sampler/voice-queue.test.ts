import fc from 'fast-check';
import { expect, test } from 'vitest';
import { msOf } from '../support/measure-sound';
import { seeded } from '../support/seeded';
import { lift, playing, soft, sostenuto, strike, sustain } from './rig';

test('cancel counts what was committed, and rewinds the pedal to there', async () => {
  const { clock, output, feed, ringingAt } = await playing([
    [100, strike(60)],
    [510, strike(64)],
    [510, strike(67)],
    [1000, sustain(127)],
    [1100, strike(72)],
  ]);
  await clock.advance(500);
  expect([output.cancel(), output.cancel()]).toEqual([3, 0]);
  feed([[1500, lift(60)]]);
  expect(ringingAt(1600)).toEqual([64, 67]);
});

test('however often the feed is taken back and fed again, the mixer plays the same', async () => {
  const key = fc.constantFrom(40, 60, 61, 100);
  const value = fc.integer({ min: 0, max: 127 });
  const message = fc.oneof(
    fc.tuple(key, value).map(([key, velocity]) => strike(key, velocity)),
    key.map(lift),
    ...[sustain, sostenuto, soft].map((pedal) => value.map(pedal)),
  );
  const music = fc.array(fc.tuple(fc.constantFrom(0, 1, 20, 150), message), {
    maxLength: 60,
    size: 'max',
  });
  const heard = ({ commands }) =>
    commands.map((command) => ({
      ...command,
      voice: commands.findIndex(({ voice }) => voice === command.voice),
    }));

  await fc.assert(
    fc.asyncProperty(music, fc.array(fc.nat(400)), async (gaps, waits) => {
      let atMs = 50;
      const events = gaps.map(([gapMs, message]) => [(atMs += gapMs), message]);
      const [plain, dragged] = [await playing(events), await playing(events)];
      let committed = 0;
      for (const waitMs of waits) {
        await dragged.clock.advance(waitMs);
        committed += dragged.output.cancel();
        dragged.feed(events.slice(committed));
      }
      expect(heard(dragged.mixer)).toEqual(heard(plain.mixer));
    }),
    seeded(100),
  );
});

test('a release silences the mixer, says when, and leaves the pedals up', async () => {
  const { clock, mixer, output, feed, voicesAt } = await playing([
    [100, sustain(127)],
    [100, strike(60)],
  ]);
  await clock.advance(500);
  output.cancel();
  expect([output.release([])]).toEqual(mixer.silences.map(msOf));
  feed([
    [600, strike(72)],
    [700, lift(72)],
  ]);
  expect(voicesAt(710).at(-1).dampingPerS).toBeGreaterThan(0);
});

test('after an underrun, everything counts as committed and the pedals are up', async () => {
  const { clock, mixer, output, feed, voicesAt } = await playing();
  feed(
    [
      [100, sustain(127)],
      [100, strike(60)],
    ],
    4000,
  );
  expect(msOf(mixer.failsafeFrame)).toBe(4000);
  await clock.advance(5000);
  expect(output.cancel()).toBe(2);
  feed([
    [5100, strike(72)],
    [5200, lift(72)],
  ]);
  expect(voicesAt(5210).at(-1).dampingPerS).toBeGreaterThan(0);
});

test('fed one event at a time with no failsafe, a pedal stays down through any rest', async () => {
  const { clock, feed, ringingAt } = await playing();
  feed([[100, sustain(127)]], Infinity, []);
  await clock.advance(100_000);
  feed([[100_100, strike(60)]], Infinity, []);
  feed([[100_099, lift(60)]], Infinity, []);
  expect(ringingAt(101_000)).toEqual([60]);
});

test('a late batch sets the clock back, and keeps its spacing', async () => {
  const { clock, mixer, output, feed } = await playing();
  await clock.advance(1000);
  feed([
    [400, strike(60)],
    [500, strike(62)],
  ]);
  expect(mixer.starts().map(({ atFrame }) => msOf(atFrame))).toEqual([1020, 1120]);
  expect(output.nowMs()).toBeCloseTo(380);
});
