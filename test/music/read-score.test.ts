import { describe, expect, test } from 'vitest';
import { MAX_FILE_BYTES, readScore, readScoreInSteps } from '../../src/music/read-score';
import { atPace } from '../../src/runtime/steps';
import { chunk, headerChunk, joinBytes } from '../support/midi-chunks';
import {
  controller,
  keyDown,
  keyUp,
  melody,
  midiFile,
  note,
  pedalDown,
  pedalUp,
  tempo,
  track,
  trackName,
} from '../support/midi-file';

const HEADER = headerChunk(1, 1, 500);
const NOTE = [0, 0x90, 60, 64, 100, 0x80, 60, 0];
const END = [0, 0xff, 0x2f, 0];
const TRACK = chunk('MTrk', [...NOTE, ...END]);
const text = (words) => new TextEncoder().encode(words);
const fileOf = (...pieces) => joinBytes([HEADER, chunk('MTrk', joinBytes(pieces))]);
const repeated = (bytes, times) => Buffer.alloc(bytes.length * times, Buffer.from(bytes));

function strikeTimes(bytes) {
  const { timesMs, messages } = readScore(bytes);
  return [...timesMs].filter((_, index) => messages[index] >> 20 === 0x9);
}

describe('time', () => {
  test('behaviour 7: a tempo on any track rules every track from its tick on', () => {
    const bytes = midiFile(track(melody('C4 D4 E4 F4')), track(tempo(60, { atMs: 750 })));
    expect(strikeTimes(bytes)).toEqual([0, 500, 1250, 2250]);
  });

  test('behaviour 7: with no tempo event, the tempo is 120', () => {
    const oneQuarterIn = chunk('MTrk', [96, 0x90, 60, 64, ...END]);
    expect(strikeTimes(joinBytes([headerChunk(0, 1, 96), oneQuarterIn]))).toEqual([500]);
  });

  test('of two tempos on one tick, the later track has the last word', () => {
    const bytes = midiFile(track(tempo(240), melody('C4 D4')), track(tempo(60)));
    expect(strikeTimes(bytes)).toEqual([0, 1000]);
  });

  test.each([
    [25, 40, 100],
    [29, 10, 333.667],
  ])('SMPTE at %i frames of %i ticks takes no notice of tempo', (frames, ticks, durationMs) => {
    const header = headerChunk(0, 1, ((256 - frames) << 8) | ticks);
    const events = chunk('MTrk', [0, 0xff, 0x51, 3, 1, 0, 0, ...NOTE]);
    expect(readScore(joinBytes([header, events])).durationMs).toBeCloseTo(durationMs);
  });
});

describe('a piece lasts', () => {
  const late = { atMs: 60_000 };
  test.each([
    ['to its last key, not a far-off event', [note('C4'), controller(7, 0, late)], 500],
    ['to its last key, not stray releases', [note('C4'), keyUp('C4', late), pedalUp(late)], 500],
    ['to its last pedal', [pedalDown(), note('C4'), pedalUp({ atMs: 9000 })], 9000],
    ['to the later end of overlapping notes', [note('C4'), note('C4', { atMs: 400 })], 900],
    ['2 s more for a key left down', [keyDown('C3'), note('C4')], 2500],
    ['2 s more for a pedal left down', [pedalDown({ pedal: 67 }), note('C4')], 2500],
    ['no more for a pedal that rests just above 0', [pedalDown({ value: 9 }), note('C4')], 500],
    ['no more for two strikes that share a note-off', [keyDown('C4'), note('C4')], 500],
    ['at most 30 s past its last strike', [note('C4', { atMs: 100, forMs: 420_000 })], 30_100],
    ['no longer for a pedal', [pedalDown(), note('C4'), pedalUp(late)], 30_000],
    ['no more for a far-off second note-off', [keyDown('C4'), note('C4'), keyUp('C4', late)], 500],
    ['to an All Notes Off', [keyDown('C4'), controller(123, 0, { atMs: 700 })], 700],
    [
      '2 s more if only a far-off reset ends it',
      [pedalDown(), note('C4'), controller(121, 0, late)],
      2500,
    ],
  ])('%s', (_, events, durationMs) => {
    expect(readScore(midiFile(events)).durationMs).toBe(durationMs);
  });
});

describe('damage that players accept', () => {
  const twoNotes = [...NOTE, ...NOTE, ...END];
  const riff = (bytes) => joinBytes([text('RIFF\0\0\0\0RMIDDISP\x01\0\0\0x\0data\0\0\0\0'), bytes]);

  test.each([
    ['behaviour 16: no end-of-track', fileOf(NOTE, NOTE)],
    ['behaviour 16: trailing bytes', joinBytes([fileOf(twoNotes), NOTE, NOTE])],
    ['behaviour 16: both at once', joinBytes([fileOf(NOTE, NOTE), NOTE, NOTE])],
    ['a RIFF wrapper', riff(fileOf(twoNotes))],
    ['a MacBinary header', joinBytes([new Uint8Array(128), fileOf(twoNotes)])],
    ['MacBinary around RIFF', joinBytes([new Uint8Array(128), riff(fileOf(twoNotes))])],
    [
      'an ID3 tag',
      joinBytes([text('ID3\x03\0\0\0\0\x01\x10'), new Uint8Array(144), fileOf(twoNotes)]),
    ],
    [
      'a short length, and padding',
      joinBytes([HEADER, chunk('MTrk', twoNotes, 8), new Uint8Array(30)]),
    ],
    ['a recording that was cut off', joinBytes([HEADER, chunk('MTrk', [...NOTE, ...NOTE], 0)])],
    [
      'a long header',
      joinBytes([chunk('MThd', [0, 0, 0, 1, 1, 244, 0, 0]), chunk('MTrk', twoNotes)]),
    ],
    ['an unknown chunk', joinBytes([HEADER, chunk('XFIH', TRACK), chunk('MTrk', twoNotes)])],
    ['a track length of 0', joinBytes([HEADER, chunk('MTrk', twoNotes, 0)])],
    ['a track length past the end', joinBytes([HEADER, chunk('MTrk', twoNotes, 2 ** 32 - 1)])],
    ['a second file joined on', joinBytes([fileOf(twoNotes), fileOf(twoNotes)])],
    ['the tail of an older, longer file', joinBytes([fileOf(twoNotes), NOTE, END, TRACK])],
    ['a whole track left over', joinBytes([fileOf(twoNotes), TRACK])],
    ['a count of no tracks', joinBytes([headerChunk(1, 0, 500), chunk('MTrk', twoNotes)])],
    [
      'a count that stops short of all the notes',
      joinBytes([fileOf(END), chunk('MTrk', twoNotes)]),
    ],
    ['a note cut off', fileOf(NOTE, NOTE, [0, 0x90, 60])],
    ['events after the end-of-track', fileOf(twoNotes, NOTE)],
    ['a tempo of 0', fileOf([0, 0xff, 0x51, 3, 0, 0, 0], twoNotes)],
    ['a controller value of 255', fileOf([0, 0xb0, 7, 255], twoNotes)],
    ['sysex and live messages', fileOf([0, 0xf0, 2, 0x90, 0xf7, 0, 0xf8, 0, 0xf2, 1, 1], twoNotes)],
    [
      'running status across a meta event',
      fileOf([0, 0x90, 60, 64, 100, 60, 0, 0, 0xff, 1, 0, 0, 60, 64]),
    ],
    ['a delta time that never ends', fileOf(NOTE, NOTE, [255, 255, 255, 255], NOTE)],
  ])('%s', (_, bytes) => {
    expect(readScore(bytes)).toMatchObject({ noteOns: 2, firstNoteMs: 0, lastNoteOnMs: 100 });
  });

  test.each([-5, 3, 17])('a track length that is out by %i loses no track', (error) => {
    const first = chunk('MTrk', twoNotes, twoNotes.length + error);
    expect(strikeTimes(joinBytes([headerChunk(1, 2, 500), first, TRACK]))).toEqual([0, 0, 100]);
  });

  test('a file may be a view into a larger buffer', () => {
    expect(readScore(joinBytes([[1, 2, 3], fileOf(twoNotes)]).subarray(3)).noteOns).toBe(2);
  });
});

test.each([
  ['nothing', new Uint8Array(), 'not-midi'],
  ['text', text('MThd is how a MIDI file begins, and MTrk is how a track does.'), 'not-midi'],
  ['a header alone', HEADER, 'not-midi'],
  ['no ticks to a quarter', joinBytes([headerChunk(0, 1, 0), TRACK]), 'not-midi'],
  ['format 2', joinBytes([headerChunk(2, 1, 500), TRACK]), 'format-2'],
  ['silence', midiFile(trackName('Tacet'), note('C4', { velocity: 0 })), 'no-notes'],
  ['a byte over 5 MB', new Uint8Array(MAX_FILE_BYTES + 1), 'file-too-large'],
])('refuses %s', (_, bytes, reason) => {
  expect(() => readScore(bytes)).toThrow(expect.objectContaining({ reason }));
});

describe('extreme files', () => {
  test('exactly 5 MB', () => {
    const padding = chunk(
      'JUNK',
      new Uint8Array(MAX_FILE_BYTES - HEADER.length - TRACK.length - 8),
    );
    expect(readScore(joinBytes([HEADER, TRACK, padding])).noteOns).toBe(1);
  });

  test('65,535 tracks', () => {
    expect(
      readScore(joinBytes([headerChunk(1, 65_535, 500), repeated(TRACK, 65_535)])).parts.length,
    ).toBe(65_535);
  });

  test('nothing but changes of tempo', () => {
    const bytes = fileOf(repeated([1, 0xff, 0x51, 3, 0x0f, 0x42, 0x40], 700_000), NOTE);
    expect(readScore(bytes).firstNoteMs).toBe(1 + 699_999 * 2);
  });

  test('delta times that add up to years end the piece', () => {
    const score = readScore(fileOf(NOTE, repeated([255, 255, 255, 127, 0x90, 60, 64], 10_000)));
    expect(score.lastNoteOnMs).toBeLessThan(2 ** 31);
  });

  test('a long file is read in steps, with the same result', async () => {
    const long = chunk('MTrk', repeated(NOTE, 30_000));
    const bytes = joinBytes([headerChunk(1, 2, 500), long, long]);
    let pauses = 0;
    const score = await atPace(readScoreInSteps(bytes), () => void pauses++);
    expect(pauses).toBe(14);
    expect(score).toMatchObject({ noteOns: 60_000, durationMs: 3_000_000 });
  });
});
