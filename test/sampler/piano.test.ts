import { expect, test } from 'vitest';
import { controlChange } from '../../src/music/message';
import { MIXER_VOICES, RINGING_VOICES } from '../../src/sampler/mixer';
import { decibels, msOf } from '../support/measure-sound';
import { keyNumber } from '../support/midi-file';
import { lift, playing, soft, sostenuto, strike, sustain } from './rig';

const keys = (names) => names.split(' ').map(keyNumber);
const loudnessOf = ({ gain, recording }) => gain * recording.loudness;

test('a note rings while its key is down, and is stopped only once it cannot be heard', async () => {
  const { mixer, ringingAt } = await playing([
    [100, strike('C#4', 127)],
    [600, lift('C#4')],
  ]);
  expect(ringingAt(590)).toEqual(keys('C#4'));
  const [start, damp] = mixer.commands;
  const fadeMs = msOf(damp.endFrame - damp.atFrame);
  expect(fadeMs).toBeGreaterThan(300);
  expect(fadeMs).toBeLessThan(1000);
  expect(decibels(loudnessOf(start) * Math.exp((-damp.dampingPerS * fadeMs) / 1000))).toBeLessThan(
    -80,
  );
});

test('lifting the pedal spares keys still held, even re-struck ones', async () => {
  const { ringingAt } = await playing([
    [100, sustain(127)],
    [100, strike('C4')],
    [100, strike('E4')],
    [100, strike('G4')],
    [200, lift('E4')],
    [200, lift('G4')],
    [300, strike('G4')],
    [400, sustain(0)],
  ]);
  expect(ringingAt(350)).toEqual(keys('C4 E4 G4'));
  expect(ringingAt(450)).toEqual(keys('C4 G4'));
});

test('a re-struck string loses its old sound under the new, whatever the pedal does', async () => {
  const { voicesAt } = await playing([
    [100, strike('C4')],
    [200, lift('C4')],
    [200, strike('C4')],
    [250, sustain(127)],
  ]);
  expect(voicesAt(300)).toHaveLength(2);
  expect(voicesAt(1200).map(({ atFrame }) => msOf(atFrame))).toEqual([200]);
});

test('a late pedal catches what is left of a note, but cannot bring back one that has died', async () => {
  const { ringingAt } = await playing([
    [100, strike('C3')],
    [200, lift('C3')],
    [2000, strike('G3')],
    [2100, lift('G3')],
    [2150, sustain(127)],
  ]);
  expect(ringingAt(4000)).toEqual(keys('G3'));
});

test('the higher the pedal, the faster a note dies, and 64 holds it fully', async () => {
  const depths = [127, 64, 60, 50, 42, 20];
  const { voicesAt } = await playing([
    [100, sustain(127)],
    [100, strike('C3')],
    [150, lift('C3')],
    ...depths.map((depth, step) => [200 + step * 10, sustain(depth)]),
  ]);
  const [down, threshold, ...rising] = depths.map(
    (_, step) => voicesAt(205 + step * 10)[0].dampingPerS,
  );
  expect([down, threshold]).toEqual([0, 0]);
  rising.forEach((damping, step) => expect(damping).toBeGreaterThan(rising[step - 1] ?? 0));
});

test('the sostenuto pedal holds only the keys that were down when it was pressed', async () => {
  const { ringingAt } = await playing([
    [100, strike('C2')],
    [200, sostenuto(100)],
    [300, lift('C2')],
    [400, strike('E4')],
    [450, sostenuto(127)],
    [500, lift('E4')],
    [550, sustain(127)],
    [560, sustain(0)],
    [900, sostenuto(0)],
  ]);
  expect(ringingAt(600)).toEqual(keys('C2'));
  expect(ringingAt(950)).toEqual([]);
});

test('the soft pedal makes a note quieter and mellower', async () => {
  const { mixer } = await playing([
    [100, strike('C4', 75)],
    [200, soft(127)],
    [300, strike('C4', 75)],
  ]);
  const [plain, softened] = mixer.starts();
  expect(decibels(loudnessOf(softened) / loudnessOf(plain))).toBeCloseTo(-3, 0);
  expect(softened.recording.velocity).toBeLessThan(plain.recording.velocity);
});

test('the top keys have no dampers', async () => {
  const { ringingAt } = await playing([
    [100, strike('E6')],
    [100, strike('F6')],
    [200, lift('E6')],
    [200, lift('F6')],
  ]);
  expect(ringingAt(300)).toEqual(keys('F6'));
});

test('All Notes Off lifts the keys, and leaves pedalled notes ringing', async () => {
  const { ringingAt } = await playing([
    [100, strike('C4')],
    [100, sustain(127)],
    [200, controlChange(0, 123, 0)],
    [400, sustain(0)],
  ]);
  expect([ringingAt(300), ringingAt(500)]).toEqual([keys('C4'), []]);
});

test('every step of velocity is a little louder, also where the layer changes', async () => {
  const { mixer } = await playing(
    Array.from({ length: 127 }, (_, step) => [100 + step * 100, strike('C4', step + 1)]),
  );
  const levels = mixer.starts().map((start) => decibels(loudnessOf(start)));
  const steps = levels.slice(1).map((level, index) => level - levels[index]);
  expect(new Set(mixer.starts().map(({ sample }) => sample)).size).toBe(2);
  expect(steps.filter((step) => !(step > 0 && step < 1.5))).toEqual([]);
});

test('the 129th voice fades out the quietest, and not the oldest', async () => {
  const all = Array.from({ length: RINGING_VOICES }, (_, key) => [
    100 + key * 5,
    strike(key, key === 50 ? 5 : 100),
  ]);
  const { voicesAt } = await playing([...all, [1000, strike(70)]]);
  expect(voicesAt(1010)).toHaveLength(RINGING_VOICES + 1);
  expect(voicesAt(1060)).toHaveLength(RINGING_VOICES);
  expect(voicesAt(1060).map(({ key }) => key)).not.toContain(50);
});

test('ten thousand strikes a second are thinned to what a mixer can play', async () => {
  const flood = Array.from({ length: 20_000 }, (_, index) => [
    100 + index / 10,
    strike(21 + (index % 88), 127),
  ]);
  const { mixer, voicesAt } = await playing(flood);
  expect(mixer.starts().length).toBeCloseTo(500, -1);
  for (let atMs = 100; atMs < 2100; atMs += 40) {
    expect(voicesAt(atMs).length).toBeLessThanOrEqual(MIXER_VOICES - RINGING_VOICES);
  }
});
