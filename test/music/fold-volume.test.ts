import { expect, test } from 'vitest';
import { foldVolume } from '../../src/music/fold-volume';
import { isStrike, valueOf } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { atOnce } from '../../src/runtime/steps';
import { controller, event, melody, midiFile, note, program, track } from '../support/midi-file';
import { arranged } from './arranged';

const velocities = (bytes, settings = {}) =>
  [...arranged(bytes, settings).messages].filter(isStrike).map(valueOf);
const steps = (number, values, { everyMs = 500, channel = 0 } = {}) =>
  values.map((value, index) => controller(number, value, { atMs: index * everyMs, channel }));
const TUNE = melody('C4 D4 E4 F4', { velocity: 100 });

test.each([
  ['a crescendo in channel volume', steps(7, [40, 60, 80, 100]), [40, 60, 80, 100]],
  ['a fade to nothing', steps(7, [100, 40, 0, 0]), [100, 40]],
  [
    'volume and expression together',
    [steps(7, [80, 40]), steps(11, [120, 120, 60])],
    [100, 50, 25, 25],
  ],
  ['one steady level', steps(7, [30]), [100, 100, 100, 100]],
  ['one steady level, even of 0', steps(7, [0]), [100, 100, 100, 100]],
  ['a level that no note is played at', steps(7, [50, 50, 50, 50, 127]), [100, 100, 100, 100]],
  [
    'a reset of the expression',
    [steps(11, [127, 0]), controller(121, 0, { atMs: 1000 })],
    [100, 100, 100],
  ],
])('the keys and the device sound follow %s', (_, controllers, expected) => {
  expect(velocities(midiFile(controllers, TUNE))).toEqual(expected);
  const fromLaterTrack = midiFile(track(TUNE), track(controllers));
  expect(velocities(fromLaterTrack, { kind: 'digital-piano' })).toEqual(expected);
});

test('an accompaniment that is turned down is softer, and a silenced part is not struck', () => {
  const part = (channel, volume) => [
    controller(7, volume, { channel }),
    note(60 + channel, { channel, velocity: 80 }),
  ];
  expect(velocities(midiFile(part(0, 100), part(1, 50), part(2, 0), part(9, 127)))).toEqual([
    80, 40,
  ]);
});

test.each([0, 48])('a note of program %i that swells from nothing is struck', (number) => {
  const swell = steps(11, [0, 30, 60, 90, 127], { everyMs: 40, channel: 1 });
  const held = note('C3', { channel: 1, forMs: 2000, velocity: 80 });
  const bytes = midiFile(note('C5'), program(number, { channel: 1 }), swell, held);
  expect(velocities(bytes)).toEqual([64, 76]);
});

test('a piano’s note that is held through a crescendo is struck at the level where it starts', () => {
  const bytes = midiFile(steps(7, [50, 100]), note('C2', { forMs: 2000, velocity: 100 }), TUNE);
  expect(velocities(bytes)).toEqual([50, 50, 100, 100, 100]);
});

test('the same channel of another port has a volume of its own', () => {
  const port = (number) => event({ type: 'portPrefix', port: number });
  const bytes = midiFile(track(port(0), note('C4')), track(port(1), steps(7, [0]), note('E4')));
  expect(velocities(bytes)).toEqual([64]);
});

test('General MIDI gets the velocities as written, as it obeys the controllers itself', () => {
  const bytes = midiFile(steps(7, [100, 40, 0, 0]), TUNE);
  expect(velocities(bytes, { kind: 'general-midi' })).toEqual([100, 100, 100, 100]);
});

test('a folded score keeps its length, and folding it again changes nothing', () => {
  const folded = atOnce(foldVolume(readScore(midiFile(steps(7, [100, 40, 0, 0]), TUNE))));
  expect(folded).toMatchObject({ noteOns: 2, durationMs: 2000 });
  expect(atOnce(foldVolume(folded))).toBe(folded);
});

test('a part that is silenced throughout does not pedal either', () => {
  const guide = [7, 64].map((number) => controller(number, number === 7 ? 0 : 127, { channel: 1 }));
  const { messages } = arranged(midiFile(track(TUNE), track(guide, note('C3', { channel: 1 }))));
  expect(messages).toEqual(arranged(midiFile(TUNE)).messages);
});
