import { describe, expect, test } from 'vitest';
import {
  controller,
  event,
  keyDown,
  melody,
  midiFile,
  note,
  pedalDown,
  pitchBend,
  program,
  track,
  trackName,
} from '../support/midi-file';
import { arranged, inWords, sent } from './arranged';

const GENERAL = { kind: 'general-midi' };

test('channel messages go as written, and sysex does not go', () => {
  const bytes = midiFile(
    event({ type: 'sysEx', data: [0x7e, 0x7f, 9, 1, 0xf7] }),
    program(40, { channel: 1 }),
    controller(7, 90, { channel: 1 }),
    melody('C0 C0', { channel: 1 }),
  );
  expect(sent(bytes, GENERAL)).toEqual([
    '0 c1 40',
    '0 b1 7 90',
    '0 C0 down @2',
    '500 C0 up @2',
    '500 C0 down @2',
    '1000 C0 up @2',
  ]);
});

test('transposing spares the drums, and muting takes out a part', () => {
  const bytes = midiFile(
    track(note('C4'), note('G4', { channel: 1 })),
    track(note('D2', { channel: 9 })),
    track(trackName('Percussion'), note('E2', { channel: 10 })),
  );
  expect(sent(bytes, { ...GENERAL, transpose: 2, mutedParts: [1] })).toEqual([
    '0 D4 down',
    '0 D2 down @10',
    '0 E2 down @11',
    '500 D4 up',
    '500 D2 up @10',
    '500 E2 up @11',
  ]);
});

test('whatever is left down, or ended only by a reset, gets its own release', () => {
  const held = [pedalDown(), keyDown('C4')];
  expect(sent(midiFile(held), GENERAL).slice(2)).toEqual(['2000 C4 up', '2000 sustain 0']);
  const resets = [123, 121].map((number) => controller(number, 0, { atMs: 300 }));
  expect(sent(midiFile(held, resets), GENERAL).slice(2)).toEqual([
    '300 C4 up',
    '300 b0 123 0',
    '300 sustain 0',
    '300 b0 121 0',
  ]);
});

describe('a seek', () => {
  const parameter = (number, value) => ['b0 101 0', `b0 100 ${number}`, `b0 6 ${value}`];
  /** The bend range, fine tuning and coarse tuning, which an earlier piece may have changed. */
  const IN_TUNE = [
    parameter(0, 2),
    parameter(1, 64),
    parameter(2, 64),
    'b0 101 127',
    'b0 100 127',
  ].flat();

  function controlsAtMs(timeMs, ...events) {
    const { timesMs, controlsAt } = arranged(midiFile(events, melody('C4 D4 E4 F4')), GENERAL);
    return controlsAt(timesMs.indexOf(timeMs)).map(inWords);
  }

  test('restores bank, program, controllers, bend and pedals, each once', () => {
    const setUp = [
      controller(0, 1),
      controller(32, 2),
      program(5),
      controller(7, 50),
      controller(10, 0),
    ];
    const later = [
      controller(7, 70, { atMs: 100 }),
      pitchBend(128, { atMs: 200 }),
      pedalDown({ atMs: 300 }),
    ];
    expect(controlsAtMs(1000, setUp, later, controller(123, 0, { atMs: 400 }))).toEqual([
      'b0 1 0',
      'b0 11 127',
      ...IN_TUNE,
      'b0 0 1',
      'b0 32 2',
      'c0 5',
      'b0 10 0',
      'b0 7 70',
      'e0 0 65',
      'sustain 127',
    ]);
  });

  test('restores the bend range, though the file has since closed that parameter', () => {
    const bendRange = [
      [101, 0],
      [100, 0],
      [6, 12],
      [101, 127],
      [100, 127],
    ];
    const controls = controlsAtMs(
      500,
      bendRange.map(([number, value]) => controller(number, value)),
    );
    expect(controls.slice(-5)).toEqual(bendRange.map((bytes) => `b0 ${bytes.join(' ')}`));
  });

  test('backwards undoes a later fade and bend, and leaves to the file what it sets in time', () => {
    const controls = controlsAtMs(
      0,
      program(5),
      controller(11, 0, { atMs: 1500 }),
      pitchBend(900, { atMs: 1500 }),
    );
    expect(controls).toEqual([
      'b0 0 0',
      'b0 32 0',
      'e0 0 64',
      'b0 1 0',
      'b0 7 100',
      'b0 10 64',
      'b0 11 127',
      ...IN_TUNE,
    ]);
  });
});
