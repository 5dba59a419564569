import { expect, test } from '@playwright/test';
import {
  centsFrom,
  clickOf,
  differenceOf,
  levelOf,
  onsetNear,
  peakOf,
  span,
} from '../support/measure-sound';
import { chord, melody, midiFile, note, pedalDown, pedalUp } from '../support/midi-file';
import { loadRenderer, renderFile } from '../support/render-in-chromium';

const ALL_KEYS = Array.from({ length: 88 }, (_, index) => 21 + index);
const spreadOf = (numbers) => Math.max(...numbers) - Math.min(...numbers);
const stepsOf = (numbers) => numbers.slice(1).map((number, index) => number - numbers[index]);

test.beforeEach(({ page }) => loadRenderer(page));

test('all 88 keys are in tune, on time and even in loudness', async ({ page }) => {
  // The top strings have no dampers, so each key has time to die away by itself.
  const everyMs = 900;
  const midi = midiFile(melody(ALL_KEYS, { atMs: 200, everyMs, forMs: 350 }));
  const notes = await page.evaluate(
    async ({ midi, keys, everyMs }) => {
      const { renderFile, span, centsFrom, onsetNear, levelOf } = globalThis.subject;
      const sound = await renderFile({ midi, durationMs: 200 + keys.length * everyMs });
      return keys.map((key, index) => {
        const dueMs = 200 + index * everyMs;
        const held = span(sound, dueMs + 30, dueMs + 330);
        return {
          key,
          cents: centsFrom(held, key),
          lagMs: onsetNear(sound, dueMs + 30) - dueMs,
          level: levelOf(held),
        };
      });
    },
    { midi, keys: ALL_KEYS, everyMs },
  );
  // A piano's octaves are stretched, so its ends lie further from equal temperament.
  const allowedCents = (key) => (key >= 36 && key <= 84 ? 15 : 25);
  expect(notes.filter(({ key, cents }) => !(Math.abs(cents) <= allowedCents(key)))).toEqual([]);
  expect(spreadOf(notes.map(({ lagMs }) => lagMs))).toBeLessThan(2);
  expect(Math.max(...stepsOf(notes.map(({ level }) => level)).map(Math.abs))).toBeLessThan(1.5);
});

test('loudness rises smoothly with velocity, across the layers', async ({ page }) => {
  const velocities = Array.from({ length: 16 }, (_, index) => 22 + 7 * index);
  const notes = velocities.map((velocity, index) =>
    note('A4', { atMs: index * 600, forMs: 250, velocity }),
  );
  const sound = await renderFile(page, midiFile(notes), { durationMs: 9600 });
  const levels = velocities.map((_, index) => levelOf(span(sound, index * 600, index * 600 + 300)));
  expect(stepsOf(levels).filter((step) => !(step > 0.5 && step < 4))).toEqual([]);
  expect(spreadOf(levels)).toBeGreaterThan(20);
});

test('the pedal holds a note, half a pedal half holds it, and releases make no click', async ({
  page,
}) => {
  const bars = [127, 52, 0].map((value, bar) => [
    pedalDown({ atMs: bar * 2000, value }),
    note('G3', { atMs: bar * 2000 + 100, forMs: 200, velocity: 80 }),
    pedalUp({ atMs: bar * 2000 + 1100 }),
  ]);
  const sound = await renderFile(page, midiFile(bars, note('C4', { atMs: 7000 })), {
    durationMs: 6000,
  });
  const [held, half, dry] = [0, 2000, 4000].map((barMs) =>
    levelOf(span(sound, barMs + 800, barMs + 900)),
  );
  expect(held).toBeGreaterThan(-45);
  expect(half).toBeLessThan(held - 10);
  expect(dry).toBeLessThan(half - 20);
  expect(peakOf(span(sound, 1900, 2100))).toBe(0);
  for (const barMs of [0, 2000, 4000])
    expect(clickOf(span(sound, barMs + 300, barMs + 2000))).toBeLessThan(-70);
});

test('pause falls silent without a click, pedal and undamped strings included', async ({
  page,
}) => {
  const midi = midiFile(
    pedalDown(),
    chord('C2 G3 E4 C7', { forMs: 3000, velocity: 90 }),
    note('D4', { atMs: 1000 }),
  );
  const sound = await renderFile(page, midi, { durationMs: 2000, actions: [[400, 'pause']] });
  expect(levelOf(span(sound, 300, 400))).toBeGreaterThan(-30);
  expect(levelOf(span(sound, 550, 600))).toBeLessThan(-55);
  expect(peakOf(span(sound, 700, 2000))).toBe(0);
  expect(clickOf(span(sound, 380, 2000))).toBeLessThan(-70);

  // The same measure does notice a sound that is simply cut off.
  const cutOff = span(sound, 300, 400);
  cutOff.left.fill(0, 2000);
  expect(clickOf(cutOff)).toBeGreaterThan(-50);
});

test('replacing the feed twenty times a second, as a drag does, cannot be heard', async ({
  page,
}) => {
  const midi = midiFile(
    chord('C3 G3', { forMs: 2500 }),
    melody('E4 G4 C5 G4 E4 G4 C5 E5', { everyMs: 230, forMs: 150 }),
    pedalDown({ atMs: 400 }),
    pedalUp({ atMs: 1300 }),
  );
  // Each step is too small to change a velocity.
  const actions = Array.from({ length: 40 }, (_, step) => [100 + step * 50, 'update']);
  const plain = await renderFile(page, midi, { durationMs: 2400 });
  const dragged = await renderFile(page, midi, { durationMs: 2400, actions });
  expect(levelOf(plain)).toBeGreaterThan(-35);
  expect(peakOf(differenceOf(plain, dragged))).toBeLessThan(1e-4);
});

test('a flood of fortissimo notes neither clips nor leaves a gap', async ({ page }) => {
  const sweeps = [0, 450, 900].map((atMs) => melody(ALL_KEYS, { atMs, everyMs: 5, velocity: 127 }));
  const midi = midiFile(pedalDown(), sweeps, chord(ALL_KEYS, { atMs: 1700, velocity: 127 }));
  const sound = await renderFile(page, midi, { durationMs: 2200 });
  expect(peakOf(sound)).toBeLessThan(1);
  for (let atMs = 200; atMs < 2000; atMs += 100)
    expect(levelOf(span(sound, atMs, atMs + 100))).toBeGreaterThan(-22);
});

test('the Concert Grand plays the same notes with other recordings, which ring longer', async ({
  page,
}) => {
  const midi = midiFile(note('C3', { atMs: 100, forMs: 9000, velocity: 124 }));
  const builtin = await renderFile(page, midi, { durationMs: 8000 });
  const grand = await renderFile(page, midi, { durationMs: 8000, sound: 'grand' });
  const [builtinAttack, grandAttack] = [builtin, grand].map((sound) => span(sound, 130, 430));
  expect(Math.abs(centsFrom(grandAttack, 48))).toBeLessThan(15);
  expect(Math.abs(onsetNear(grand, 130) - onsetNear(builtin, 130))).toBeLessThan(2);
  expect(Math.abs(levelOf(grandAttack) - levelOf(builtinAttack))).toBeLessThan(1);
  expect(levelOf(differenceOf(grandAttack, builtinAttack))).toBeGreaterThan(
    levelOf(grandAttack) - 10,
  );
  expect(peakOf(span(builtin, 7000, 8000))).toBe(0);
  expect(levelOf(span(grand, 7000, 8000))).toBeGreaterThan(-65);
});
