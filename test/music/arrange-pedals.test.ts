import { describe, expect, test } from 'vitest';
import { CABLE_MS_PER_MESSAGE } from '../../src/music/cable';
import { isPedal } from '../../src/music/message';
import {
  controller,
  melody,
  midiFile,
  note,
  pedalDown,
  pedalUp,
  program,
  track,
} from '../support/midi-file';
import { arranged, inWords, sent } from './arranged';

const HANDS = [note('C4', { forMs: 1000 }), note('C3', { forMs: 1000, channel: 1 })];
const lane = (channel, depths) =>
  Object.entries(depths).map(([atMs, depth]) => controller(64, depth, { atMs: +atMs, channel }));
const pedalling = (bytes, settings = {}) =>
  sent(bytes, settings).filter((line) => !/up|down/.test(line));

describe('merging', () => {
  test('a pedal is as far down as any part holds it', () => {
    const bytes = midiFile(
      HANDS,
      lane(0, { 100: 127, 500: 0 }),
      lane(1, { 300: 70, 700: 40, 900: 0 }),
    );
    expect(pedalling(bytes)).toEqual([
      '100 sustain 127',
      '500 sustain 70',
      '700 sustain 40',
      '900 sustain 0',
    ]);
  });

  test('a recorded position counts in place of its on/off twin', () => {
    const bytes = midiFile(
      HANDS,
      lane(0, { 150: 127, 650: 0 }),
      lane(2, { 100: 30, 200: 90, 600: 50, 700: 0 }),
    );
    expect(pedalling(bytes)).toEqual([
      '100 sustain 30',
      '200 sustain 90',
      '600 sustain 50',
      '700 sustain 0',
    ]);
  });

  test('an on/off pedal that goes its own way is no twin', () => {
    const bytes = midiFile(HANDS, lane(2, { 100: 50, 200: 0 }), lane(1, { 500: 127, 900: 0 }));
    expect(pedalling(bytes).slice(2)).toEqual(['500 sustain 127', '900 sustain 0']);
  });

  test('both hands changing pedal on one tick let the dampers fall between the chords', () => {
    const hand = (keys, channel) =>
      track(
        pedalDown({ channel }),
        melody(keys, { channel }),
        pedalUp({ atMs: 500, channel }),
        pedalDown({ atMs: 500, channel }),
      );
    expect(sent(midiFile(hand('C4 D4', 0), hand('C3 D3', 1))).slice(3, 9)).toEqual([
      '500 C4 up',
      '500 C3 up',
      '500 sustain 0',
      '500 D4 down',
      '500 D3 down',
      '560 sustain 127',
    ]);
  });

  test('another instrument’s pedal counts only if no piano part pedals', () => {
    const strings = [program(48, { channel: 1 }), lane(1, { 0: 127, 1000: 0 })];
    expect(pedalling(midiFile(strings, HANDS, lane(0, { 200: 127, 500: 0 })))).toEqual([
      '200 sustain 127',
      '500 sustain 0',
    ]);
    expect(pedalling(midiFile(strings, HANDS, lane(0, { 0: 0 })))).toEqual([
      '0 sustain 127',
      '1000 sustain 0',
    ]);
  });

  test('the soft pedal leads a strike, and the sostenuto follows it', () => {
    const bytes = midiFile(pedalDown({ pedal: 66 }), note('C4'), pedalDown({ pedal: 67 }));
    expect(sent(bytes)).toEqual([
      '0 soft 127',
      '0 C4 down',
      '0 sostenuto 127',
      '500 C4 up',
      '2500 soft 0',
      '2500 sostenuto 0',
    ]);
  });

  test('the pedals of drums and muted parts are left out', () => {
    const bytes = midiFile(HANDS, lane(9, { 0: 127 }), lane(1, { 0: 127 }));
    expect(pedalling(bytes, { mutedParts: [1] })).toEqual([]);
  });

  test('Reset All Controllers lifts the pedals, which a real piano would not do', () => {
    const bytes = midiFile(HANDS, pedalDown(), controller(121, 0, { atMs: 400 }));
    expect(pedalling(bytes)).toEqual(['0 sustain 127', '400 sustain 0']);
  });

  test('an on/off instrument gets only presses and lifts', () => {
    const bytes = midiFile(HANDS, lane(0, { 100: 20, 200: 64, 300: 100, 400: 63, 500: 0 }));
    expect(pedalling(bytes, { pedal: 'on-off' })).toEqual(['200 sustain 127', '400 sustain 0']);
  });
});

describe('a change of pedal', () => {
  const CHORDS = melody('E4 F4', { everyMs: 1000 });
  const change = (liftMs, pressMs) => [
    pedalDown(),
    pedalUp({ atMs: liftMs }),
    pedalDown({ atMs: pressMs }),
    pedalUp({ atMs: 2000 }),
  ];

  test.each([
    [998, 1001, {}, 1061],
    [1000, 1000, { kind: 'digital-piano' }, 1060],
    [995, 998, {}, 1060],
    [1000, 1080, { tempoPct: 200 }, 1200],
    [1000, 1050, {}, 1050],
  ])('from %i to %i ms, with %j, is pressed at %i', (liftMs, pressMs, settings, sentMs) => {
    expect(pedalling(midiFile(CHORDS, change(liftMs, pressMs)), settings).slice(1, 3)).toEqual([
      `${liftMs} sustain 0`,
      `${sentMs} sustain 127`,
    ]);
  });

  test('that is delayed catches a short bass note, and not the chord before', () => {
    const bytes = midiFile(CHORDS, change(995, 998), note('C2', { atMs: 1000, forMs: 35 }));
    expect(sent(bytes).slice(2, 8)).toEqual([
      '995 sustain 0',
      '1000 E4 up',
      '1000 F4 down',
      '1000 C2 down',
      '1060 sustain 127',
      '1080 C2 up',
    ]);
  });

  test('damps a key of the old chord that overlaps the new one', () => {
    const keys = [note('C4', { forMs: 1020 }), note('C2', { atMs: 1000, forMs: 40 })];
    const bytes = midiFile(keys, lane(0, { 100: 127, 1001: 0, 1003: 127, 2000: 0 }));
    expect(sent(bytes).slice(3, 7)).toEqual([
      '1001 sustain 0',
      '1013 C4 up',
      '1063 sustain 127',
      '1083 C2 up',
    ]);
  });

  test('that each hand makes a few milliseconds from the other is one change', () => {
    const right = lane(0, { 100: 127, 498: 0, 499: 127, 900: 0 });
    const left = lane(1, { 100: 127, 500: 0, 502: 127, 900: 0 });
    expect(pedalling(midiFile(HANDS, right, left)).slice(1, 3)).toEqual([
      '500 sustain 0',
      '560 sustain 127',
    ]);
  });

  test('that only eases the pedal is left as it was played', () => {
    const bytes = midiFile(HANDS, lane(0, { 100: 100, 300: 55, 320: 100, 900: 0 }));
    expect(pedalling(bytes).slice(1, 3)).toEqual(['300 sustain 55', '320 sustain 100']);
  });
});

describe('on a cable', () => {
  function worstDelayMs({ timesMs, messages }, tempoPct) {
    let freeMs = 0;
    let worstMs = 0;
    messages.forEach((message, index) => {
      const dueMs = (timesMs[index] * 100) / tempoPct;
      if (!isPedal(message)) worstMs = Math.max(worstMs, freeMs - dueMs);
      freeMs = Math.max(freeMs, dueMs) + CABLE_MS_PER_MESSAGE;
    });
    return worstMs;
  }

  test.each([
    ['expression', 11, (index) => index % 128, 100],
    ['pedal positions', 64, (index) => 64 + (index % 63), 100],
    ['pedal positions at double tempo', 64, (index) => 64 + (index % 63), 200],
    ['presses and lifts', 64, (index) => (index % 2) * 127, 100],
  ])('behaviour 8: thousands of %s move no note', (_, number, valueAt, tempoPct) => {
    const tune = melody('C4 D4 E4 F4 G4 A4', { atMs: 101, everyMs: 353, forMs: 250 });
    const flood = Array.from({ length: 6000 }, (_, index) =>
      controller(number, valueAt(index), { atMs: index / 3 }),
    );
    const keys = sent(midiFile(tune, flood), { tempoPct }).filter((line) => /up|down/.test(line));
    expect(keys).toEqual(sent(midiFile(tune)));
    expect(worstDelayMs(arranged(midiFile(tune, flood), { tempoPct }), tempoPct)).toBeCloseTo(0);
  });

  test('a position that falls on a chord waits until the chord is through', () => {
    expect(pedalling(midiFile(HANDS, lane(0, { 0: 40, 900: 0 })))).toEqual([
      '1.92 sustain 40',
      '900 sustain 0',
    ]);
  });

  test('a flutter that is too fast to send still ends where it was written', () => {
    const bytes = midiFile(
      HANDS,
      lane(0, { 100: 127, 101: 0, 102: 127, 103: 0, 104: 127, 105: 0, 900: 127 }),
    );
    expect(pedalling(bytes).slice(-3)).toEqual([
      '101 sustain 0',
      '900 sustain 127',
      '3000 sustain 0',
    ]);
  });
});

test('a seek restores the pedals then down, at their depth', () => {
  const bytes = midiFile(
    HANDS,
    lane(0, { 100: 127, 300: 80, 600: 0 }),
    pedalDown({ pedal: 67, atMs: 200 }),
  );
  const { timesMs, controlsAt } = arranged(bytes, { channel: 3 });
  const controlsAtMs = (timeMs) => controlsAt(timesMs.indexOf(timeMs)).map(inWords);
  expect(controlsAtMs(100)).toEqual([]);
  expect(controlsAtMs(600)).toEqual(['soft 127 @3', 'sustain 80 @3']);
  expect(controlsAtMs(1000)).toEqual(['soft 127 @3']);
});
