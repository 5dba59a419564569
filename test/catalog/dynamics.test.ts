import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adaptDynamics } from '../../publish/catalog/sources/mutopia/dynamics';
import { controller, melody, midiFile, note, pedalDown, track } from '../support/midi-file';
import { seeded } from '../support/seeded';
import { allButDynamics, velocitiesOf } from './measure';

const volume = (value, atMs, channel = 0) => controller(7, value, { atMs, channel });
const played = (velocities, channel = 0) =>
  velocities.map((velocity, step) => note(60 - channel, { atMs: step * 1000, velocity, channel }));
const adapted = (...contents) => adaptDynamics(midiFile(...contents));

test.each([127, 90, 40])('a piece struck at %i throughout comes to 64', (velocity) => {
  const midi = adapted(volume(100, 0), melody('C4 D4', { velocity }));
  expect(velocitiesOf(midi)).toEqual([64, 64]);
});

test('staccato dots are not taken for dynamics', () => {
  expect(velocitiesOf(adapted(played([90, 94, 90])))).toEqual([64, 67, 64]);
});

test('dynamics written as channel volume become velocities, and only those', () => {
  const midi = adapted(volume(79, 0), volume(101, 1000), played([127, 127]));
  expect(Buffer.from(midi)).toEqual(Buffer.from(midiFile(played([56, 72]))));
});

test.each([
  ['volume on the other hand', [volume(79, 0), volume(101, 1000), played([127, 127])], 127],
  ['volume between the staves', [volume(79, 0, 5), volume(101, 1000, 5), played([127, 127])], 127],
  ["the other hand's velocities", played([79, 101]), 90],
])('a hand with no marks follows %s', (_, marked, velocity) => {
  const midi = adapted(track(marked), track(played([velocity, velocity], 1)));
  expect(velocitiesOf(midi)).toEqual([56, 56, 72, 72]);
});

test('hands with marks of their own keep their balance', () => {
  const midi = adapted(
    track(volume(101, 0), played([127])),
    track(volume(79, 0, 1), played([127], 1)),
  );
  expect(velocitiesOf(midi)).toEqual([72, 56]);
});

test('an introduction and an unmarked voice are as soft as the melody above them', () => {
  const chords = [0, 1000, 3000].map((atMs) => note('G3', { atMs, velocity: 90 }));
  const tune = note('F5', { atMs: 2000, velocity: 62 });
  expect(velocitiesOf(adapted(chords, tune))).toEqual([44, 44, 44, 44]);
});

test('a long unmarked opening keeps the usual level', () => {
  const midi = adapted(note('G3', { velocity: 90 }), note('F5', { atMs: 20_000, velocity: 62 }));
  expect(velocitiesOf(midi)).toEqual([64, 44]);
});

test('no note fades to silence or is hammered', () => {
  const midi = adapted(volume(127, 0), volume(0, 1000), played([127, 127]));
  expect(velocitiesOf(midi)).toEqual([100, 28]);
});

test('gentle dynamics are left alone', () => {
  expect(adapted(played([50, 64, 85]))).toBeUndefined();
});

test('pitches, times and pedals never change', () => {
  const step = fc.tuple(fc.nat(2), fc.nat(20_000), fc.integer({ min: 1, max: 127 }), fc.nat(3));
  const eventsOf = ([kind, atMs, value, channel]) =>
    [
      note(21 + (value % 88), { atMs, velocity: value, channel }),
      volume(value, atMs, channel),
      pedalDown({ atMs, value, channel }),
    ][kind];
  const check = (tracks) => {
    const loud = note('C4', { velocity: 127 });
    const midi = midiFile(
      loud,
      tracks.map((steps) => track(steps.map(eventsOf))),
    );
    expect(allButDynamics(adaptDynamics(midi))).toBe(allButDynamics(midi));
  };
  const tracks = fc.array(fc.array(step, { maxLength: 60, size: 'max' }), { maxLength: 3 });
  fc.assert(fc.property(tracks, check), seeded(50));
});
