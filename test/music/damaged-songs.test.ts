import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { PERIODS } from '../../src/music/performing/period';
import { prepareInSteps } from '../../src/music/piece';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { followWords, wordsOf } from '../../src/music/words/words';
import { Failure } from '../../src/runtime/failure';
import { atOnce } from '../../src/runtime/steps';
import { damage } from '../library/damage';
import { chunk, headerChunk, joinBytes } from '../support/midi-chunks';
import { event, melody, midiFile, note, program, track } from '../support/midi-file';
import { seeded } from '../support/seeded';
import { faultsOf } from './arranged';
import { said, sung } from './sung';

const [TEMPO, METRE, KEY] = [0x51, 0x58, 0x59];
const meta = (metatypeByte, data, atMs = 0) =>
  event({ type: 'unknownMeta', metatypeByte, data }, { atMs });

/** A band with drums keeps strict time, so only a song without them gets all of the performing. */
const DRUMS = melody([36, 38, 36, 38, 36, 38], { everyMs: 1000, channel: 9 });

/** A hymn with an introduction, words and a bass, and with `extras` among its markers. */
const songWith = (...extras) =>
  midiFile(
    track(said('marker', 'Introduction'), said('marker', 'Verse 1', 2000), extras),
    track(
      melody('E4 D4 C4 D4 E4 E4 F4 G4 G4 F4 E4 C4'),
      sung('Joy|ful, |joy|ful,\r|We |a|dore |Thee\r', { atMs: 2000 }),
    ),
    track(program(32, { channel: 1 }), melody('C2 G2 C2', { everyMs: 2000, channel: 1 })),
  );

/** Takes a score through verses, performing, arranging and words, as the player does. */
function expectToPlay(score, { period, channel = 1, band = 'speakers', ...choice } = {}) {
  const profile = { ...DEFAULT_PROFILE, channel, band };
  const adjustments = { ...AS_WRITTEN, ...choice };
  const { arrangement, performed } = atOnce(
    prepareInSteps(score, { profile, adjustments, period, expression: 'full' }),
  );
  expect(faultsOf(arrangement, profile)).toEqual([]);
  expect(arrangement.durationMs).toBeLessThan(Infinity);

  const lines = wordsOf(performed);
  const placeAt = followWords(lines);
  lines.forEach(({ atMs, endMs, text }, index) => {
    expect(text.trim()).not.toBe('');
    expect(atMs).to.be.within(lines[index - 1]?.endMs ?? 0, endMs);
    expect(lines[placeAt(atMs).lineIndex]).toBeDefined();
  });
}

const time = fc.oneof(
  fc.nat(12).map((beat) => beat * 500),
  fc.nat(7000),
);
const byte = fc.oneof(fc.constantFrom(0, 0, 1, 2, 6, 7, 255), fc.nat(255));
const text = fc.oneof(
  fc.constantFrom('Introduction', 'Verse 0', 'Verse 1', 'Verse 2', 'Verse 99999999999'),
  fc.string({
    unit: fc.constantFrom('@V2 ', '@K', 'la', 'G7', '1.', ...'/\\\r\n\0 -_[]<^月\u3000'),
  }),
  fc.array(byte),
);
const extra = fc.oneof(
  fc
    .tuple(fc.constantFrom(TEMPO, METRE, KEY), fc.array(byte, { maxLength: 4 }), time)
    .map((fields) => meta(...fields)),
  fc
    .tuple(fc.constantFrom('marker', 'lyrics', 'text'), text, time)
    .map((fields) => said(...fields)),
);
const song = fc
  .tuple(fc.array(extra, { maxLength: 30, size: 'max' }), fc.constantFrom([], [], DRUMS))
  .map(songWith);
const settings = fc.record({
  period: fc.constantFrom(undefined, ...PERIODS),
  channel: fc.integer({ min: 1, max: 16 }),
  band: fc.constantFrom('keys', 'off', 'speakers'),
  verses: fc.constantFrom(undefined, 1, 2, 5),
  introduction: fc.constantFrom(undefined, false),
});

test('a song with any tempos, metres, keys, texts and damage plays, or is refused with a reason', () => {
  const property = fc.property(fc.oneof(song, song.chain(damage)), settings, (bytes, chosen) => {
    let score;
    try {
      score = readScore(bytes);
    } catch (error) {
      return void expect(error).toBeInstanceOf(Failure);
    }
    expectToPlay(score, chosen);
  });
  fc.assert(property, seeded(200));
});

const manyOf = (count, make) => Array.from({ length: count }, (_, index) => make(index));
/** Two notes, with a million bars of 1/64 between them at the fastest tempo. */
const MILLION_BARS = joinBytes([
  headerChunk(0, 1, 16),
  chunk(
    'MTrk',
    [
      [0, 0xff, TEMPO, 3, 0, 0, 1],
      [0, 0xff, METRE, 4, 1, 6, 24, 8],
      [0, 0x90, 60, 64, 16, 60, 0],
      [0xbd, 0x84, 0x40, 62, 64, 16, 62, 0],
    ].flat(),
  ),
]);

test.each([
  ['a metre of 0/0', songWith(meta(METRE, [0, 0, 0, 0]))],
  ['a tempo of 0', songWith(meta(TEMPO, [0, 0, 0]))],
  ['a million short bars', MILLION_BARS],
  [
    'a million bars in a verse',
    songWith(meta(TEMPO, [0, 4, 0]), meta(METRE, [1, 4]), note('C4', { atMs: 125e6 })),
  ],
  ['thousands of verses', songWith(manyOf(5000, (at) => said('marker', 'Verse 2', 6001 + at)))],
])('a song with %s plays', (_, bytes) => {
  expectToPlay(readScore(bytes), { introduction: false });
  expectToPlay(readScore(bytes), { verses: 30, band: 'keys' });
});
