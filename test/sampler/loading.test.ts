import { expect, test } from 'vitest';
import { SAMPLE_RATE } from '../../src/sampler/pack';
import { KEPT_FRAMES } from '../../src/sampler/sample-bank';
import { tinyPack } from '../support/fake-mixer';
import { msOf } from '../support/measure-sound';
import { arrangementOf, lift, samplerRig, strike } from './rig';

const MUSIC = [
  [100, strike(60)],
  [300, strike(66)],
  [1000, lift(60)],
  [2000, strike(36)],
  [3000, strike(84)],
  [3500, lift(66)],
];
const played = (mixer) => mixer.starts().map(({ atFrame, key }) => [msOf(atFrame), key]);
const AS_DUE = [
  [100, 60],
  [300, 66],
  [2000, 36],
  [3000, 84],
];
const recordedKeys = (mixer) => mixer.starts().map(({ recording }) => recording.key);

async function prepared(pack) {
  const rig = samplerRig(pack);
  await rig.output.prepare(arrangementOf(MUSIC), 0);
  return rig;
}

test('the music waits only for its opening, and later notes get their own samples in time', async () => {
  const { clock, mixer, feed, ringingAt } = await prepared();
  expect(mixer.loaded.size).toBe(2);
  mixer.loadMs = 200;
  feed(MUSIC);
  await clock.advance(250);
  expect(played(mixer)).toEqual(AS_DUE);
  expect(recordedKeys(mixer)).toEqual([60, 66, 36, 84]);
  expect(ringingAt(3600)).toEqual([36, 84]);
  expect(mixer.loaded.size).toBe(4);
});

test.each([
  ['is slow', { loadMs: 2500 }, [60, 66, 60, 84]],
  ['fails', { failsToLoad: true }, [60, 66, 60, 66]],
])(
  'when loading %s, the nearest sample plays the note on time and at its pitch',
  async (_, fault, recordings) => {
    const { clock, mixer, feed } = await prepared();
    Object.assign(mixer, fault);
    feed(MUSIC);
    await clock.advance(4000);
    expect(played(mixer)).toEqual(AS_DUE);
    expect(recordedKeys(mixer)).toEqual(recordings);
  },
);

test('a sample that loads after a pause brings no note back', async () => {
  const { clock, mixer, output, feed } = await prepared();
  mixer.loadMs = 500;
  feed(MUSIC);
  await clock.advance(200);
  output.cancel();
  output.release([]);
  await clock.advance(1000);
  expect(played(mixer)).toEqual([[100, 60]]);
  expect(mixer.failsafeFrame).toBeUndefined();
});

test('a sound that will not load says so, and the next try starts afresh', async () => {
  const { mixer, output } = samplerRig(new TextEncoder().encode('<!doctype html>'));
  const prepare = () => output.prepare(arrangementOf(MUSIC), 0);
  await expect(prepare()).rejects.toThrow("The piano sound couldn't be loaded");
  Object.assign(mixer, { builtinPack: tinyPack(), failsToLoad: true });
  await expect(prepare()).rejects.toThrow("The piano sound couldn't be loaded");
  mixer.failsToLoad = false;
  await prepare();
  expect(mixer.loaded.size).toBe(2);
});

test('memory stays bounded while music wanders over a large sound', async () => {
  const { clock, mixer, feed } = await prepared(
    tinyPack({ velocities: [30, 60, 90, 120], seconds: 12 }),
  );
  for (let second = 0; second < 240; second++) {
    const velocity = 30 + 30 * (Math.floor(second / 30) % 4);
    feed([[second * 1000 + 3000, strike(21 + 3 * (second % 30), velocity)]], second * 1000 + 4000);
    await clock.advance(1000);
    expect(mixer.loaded.size * 12 * SAMPLE_RATE).toBeLessThanOrEqual(KEPT_FRAMES);
    expect(
      mixer
        .starts()
        .slice(-14)
        .filter(({ sample }) => !mixer.loaded.has(sample)),
    ).toEqual([]);
  }
  expect(new Set(mixer.starts().map(({ sample }) => sample)).size).toBe(120);
});

test('memory stays bounded however many pieces are looked at while paused', async () => {
  const { clock, mixer, output } = await prepared(
    tinyPack({ velocities: [30, 60, 90, 120], seconds: 12 }),
  );
  for (let piece = 0; piece < 120; piece++) {
    const first = strike(21 + 3 * (piece % 30), 30 + 30 * Math.floor(piece / 30));
    output.preload(arrangementOf([[0, first]]), 0);
    await clock.advance(10);
  }
  expect((mixer.loaded.size - 1) * 12 * SAMPLE_RATE).toBe(KEPT_FRAMES);
});

test('the sound asked for last is the one that plays, and the other cannot disturb it', async () => {
  const { mixer, sampler, output, feed } = samplerRig();
  await mixer.installGrand(tinyPack({ velocities: [64] }));
  const grand = sampler.output('grand');
  await Promise.all([grand, output].map((each) => each.prepare(arrangementOf(MUSIC), 0)));
  await sampler.warmUp();
  feed(MUSIC);
  grand.cancel();
  grand.release([]);
  expect(mixer.starts().map(({ sound }) => sound)).toEqual(Array(4).fill('builtin'));
  expect(mixer.silences).toEqual([]);

  await grand.prepare(arrangementOf(MUSIC), 0);
  expect(mixer.silences).toHaveLength(1);
  await sampler.warmUp();
  expect(mixer.sound).toBe('grand');
});

test('paused music has its opening loaded from the warm-up on, in the sound that it is to play on', async () => {
  const { clock, mixer, sampler, output } = samplerRig();
  const loadedKeys = () => [...mixer.loaded].map((number) => mixer.pack.samples[number].key);
  output.preload(arrangementOf(MUSIC), MUSIC[3][0]);
  await clock.advance(10);
  expect(mixer.sound).toBeUndefined();

  await sampler.warmUp();
  expect([mixer.sound, loadedKeys()]).toEqual(['builtin', [36]]);

  mixer.failsToLoad = true;
  output.preload(arrangementOf(MUSIC), MUSIC[4][0]);
  await clock.advance(10);
  mixer.failsToLoad = false;
  await output.prepare(arrangementOf(MUSIC), MUSIC[4][0]);
  expect(loadedKeys()).toEqual([36, 84]);

  await mixer.installGrand(tinyPack({ velocities: [64] }));
  sampler.output('grand').preload(arrangementOf(MUSIC), MUSIC[3][0]);
  await clock.advance(10);
  expect([mixer.sound, loadedKeys()]).toEqual(['grand', [36]]);
});
