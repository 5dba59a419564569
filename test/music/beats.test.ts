import { expect, test } from 'vitest';
import { barsOf, metreAt, msAt, quartersAt } from '../../src/music/beats';
import { withEvents } from '../../src/music/edit-score';
import { readScore } from '../../src/music/read-score';
import { atOnce } from '../../src/runtime/steps';
import { event, melody, midiFile, note, tempo, track } from '../support/midi-file';

const metre = (numerator, denominator, atMs) =>
  event({ type: 'timeSignature', numerator, denominator }, { atMs });

test('ticks are recovered from times, through hundreds of changes of tempo', () => {
  const ticks = Array.from({ length: 400 }, (_, index) => index * 137);
  const score = readScore(
    midiFile(
      ticks.map((tick) => tempo(40 + (tick % 171), { atMs: tick + 50 })),
      ticks.map((tick) => note('C4', { atMs: tick, forMs: 100 })),
    ),
  );
  const quarters = [...score.timesMs].map((timeMs) => quartersAt(score, timeMs));
  expect(quarters.map((at) => Math.round(at * score.ticksPerQuarter))).toEqual(
    ticks.flatMap((tick) => [tick, tick + 100]),
  );
  quarters.forEach((at, index) => expect(msAt(score, at)).toBeCloseTo(score.timesMs[index], 6));
});

test('bars are 4/4 until a time signature, which starts a bar of its own', () => {
  const score = readScore(midiFile(metre(6, 8, 2500), note('C4', { forMs: 5500 })));
  expect(barsOf(score).map((bar) => [bar.atQuarters, bar.lengthQuarters])).toEqual([
    [0, 4],
    [4, 1],
    [5, 3],
    [8, 3],
  ]);
  expect([4.9, 5].map((quarters) => metreAt(score, quarters).beats)).toEqual([4, 6]);
});

test('keys and texts are kept, and a text keeps its spaces', () => {
  const score = readScore(
    midiFile(
      track(event({ type: 'keySignature', key: -3, scale: 1 }, { atMs: 1000 })),
      track(event({ type: 'lyrics', text: ' caf\xe9 ' }, { atMs: 250 }), note('C4')),
    ),
  );
  expect(score.keySignatures).toEqual([{ atQuarters: 2, sharps: -3, isMinor: true }]);
  expect(score.texts).toEqual([{ atMs: 250, kind: 'lyric', track: 1, text: ' caf\ufffd ' }]);
});

test('a score with other events counts them anew', () => {
  const whole = readScore(midiFile(melody('C4 D4 E4')));
  const [timesMs, messages, tracks] = [whole.timesMs, whole.messages, whole.tracks].map((values) =>
    values.subarray(2, 4),
  );
  expect(atOnce(withEvents(whole, { timesMs, messages, tracks }))).toMatchObject({
    noteOns: 1,
    parts: [{ noteCount: 1 }],
    firstNoteMs: 500,
    durationMs: 1000,
  });
});
