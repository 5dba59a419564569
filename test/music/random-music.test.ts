import fc from 'fast-check';
import { parseMidi } from 'midi-file';
import { expect, test } from 'vitest';
import { ADJUSTMENT_LIMITS } from '../../src/music/adjustments';
import { artworkOf } from '../../src/music/artwork';
import { isPedal, isStrike, keyOf, valueOf } from '../../src/music/message';
import { titleOf } from '../../src/music/names/title';
import { DEFAULT_PROFILE, PROFILE_LIMITS } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { Failure } from '../../src/runtime/failure';
import { chunk, headerChunk, joinBytes } from '../support/midi-chunks';
import {
  controller,
  keyDown,
  keyUp,
  midiFile,
  note,
  program,
  tempo,
  track,
} from '../support/midi-file';
import { seeded } from '../support/seeded';
import { arranged, faultsOf } from './arranged';

// Few times, channels and keys, so that events collide.
const time = fc.oneof(
  fc.nat(8).map((beat) => beat * 250),
  fc.nat(60),
  fc.nat(40_000),
);
const key = fc.oneof(fc.constantFrom(60, 62, 12, 24), fc.nat(127));
const where = fc.record({
  atMs: time,
  forMs: time,
  channel: fc.constantFrom(0, 1, 2, 9),
  velocity: fc.integer({ min: 1, max: 127 }),
});
const built = (build, ...values) => fc.tuple(...values, where).map((all) => build(...all));
const eventOf = (controllers, highestProgram) =>
  fc.oneof(
    { weight: 5, arbitrary: built(note, key) },
    {
      weight: 3,
      arbitrary: built(
        controller,
        fc.constantFrom(64, 64, 66, 67),
        fc.oneof(fc.constantFrom(0, 127), fc.nat(127)),
      ),
    },
    built(controller, fc.constantFrom(...controllers), fc.nat(127)),
    built(keyDown, key),
    built(keyUp, key),
    built(program, fc.nat(highestProgram)),
    built(tempo, fc.integer({ min: 20, max: 400 })),
  );
const musicOf = (anyEvent) =>
  fc.array(fc.array(anyEvent, { maxLength: 25, size: 'max' }), { maxLength: 6 }).map((tracks) =>
    midiFile(
      note('C4'),
      tracks.map((events) => track(events)),
    ),
  );
const music = musicOf(eventOf([6, 7, 11, 100, 101, 120, 121, 123], 127));
/** Nothing in it silences or retunes a note, or makes a sound effect of it. */
const plainMusic = musicOf(eventOf([1, 10, 120, 121, 123], 112));

const limits = Object.entries({ ...PROFILE_LIMITS, ...ADJUSTMENT_LIMITS });
const settings = fc.record({
  ...Object.fromEntries(limits.map(([field, { min, max }]) => [field, fc.integer({ min, max })])),
  kind: fc.constantFrom('player-piano', 'digital-piano', 'general-midi'),
  pedal: fc.constantFrom('half', 'on-off'),
  band: fc.constantFrom('keys', 'off', 'speakers'),
  speakerParts: fc.subarray([1, 18, 33]),
  mutedParts: fc.subarray([0, 16, 17, 32]),
});

const strikesOf = ({ timesMs, messages }) =>
  [...messages].flatMap((message, index) =>
    isStrike(message) ? { key: keyOf(message), atMs: timesMs[index] } : [],
  );

test('the reader agrees with another on every strike and its time', () => {
  const property = fc.property(music, (bytes) => {
    const events = parseMidi(bytes).tracks.flatMap((events) => {
      let tick = 0;
      return events.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
    });
    const expected = [];
    let [atMs, lastTick, msPerTick] = [0, 0, 1];
    for (const event of events.sort((a, b) => a.tick - b.tick)) {
      atMs += (event.tick - lastTick) * msPerTick;
      lastTick = event.tick;
      if (event.type === 'setTempo') msPerTick = event.microsecondsPerBeat / 500_000;
      if (event.type === 'noteOn')
        expected.push({ key: event.noteNumber, atMs: expect.closeTo(atMs, 4) });
    }
    expect(strikesOf(readScore(bytes))).toEqual(expected);
  });
  fc.assert(property, seeded(100));
});

test('any music under any settings keeps an arrangement’s promises', () => {
  const property = fc.property(music, settings, (bytes, chosen) => {
    expect(faultsOf(arranged(bytes, chosen), chosen)).toEqual([]);
  });
  fc.assert(property, seeded(300));
});

test('no strike is moved, and none is lost but to a unison', () => {
  const property = fc.property(
    plainMusic,
    settings,
    (bytes, { repeatGapMs, longestHoldMs, tempoPct }) => {
      const { timesMs, messages } = readScore(bytes);
      const pitched = messages.map((message) => (message >> 16 === 0x99 ? 0 : message));
      const written = strikesOf({ timesMs, messages: pitched }).filter(({ key }) => key >= 12);
      const roomy = { lowestKey: 0, highestKey: 127, keysAtOnce: 88 };
      const played = strikesOf(arranged(bytes, { ...roomy, repeatGapMs, longestHoldMs, tempoPct }));
      const missing = (strikes, among, withinMs) =>
        strikes.filter(
          (a) => !among.some((b) => a.key === b.key && Math.abs(a.atMs - b.atMs) <= withinMs),
        );
      expect(missing(played, written, 0)).toEqual([]);
      expect(missing(written, played, 20)).toEqual([]);
    },
  );
  fc.assert(property, seeded(150));
});

test('at any point, the roll and the restored pedals match what was sent', () => {
  const property = fc.property(music, fc.nat(), (bytes, anywhere) => {
    const { timesMs, messages, controlsAt, notesBetween } = arranged(bytes);
    const nowMs = timesMs[anywhere % timesMs.length];
    const index = timesMs.lastIndexOf(nowMs) + 1;
    const latest = new Map();
    for (const message of messages.subarray(0, index))
      latest.set(`${isPedal(message)} ${keyOf(message)}`, message);
    const down = [...latest.values()].filter((message) => valueOf(message) > 0);
    expect(controlsAt(index)).to.have.members(down.filter(isPedal));
    expect(notesBetween(nowMs, nowMs).map(({ key }) => key)).to.have.members(
      down.filter(isStrike).map(keyOf),
    );
  });
  fc.assert(property, seeded(150));
});

test('any bytes are either refused with a reason or play with nothing left down', () => {
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(0, 3, 0x2f, 0x51, 0x7f, 0x80, 0x90, 0xf0, 0xff),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.array(byte, { maxLength: 4 })), {
    minLength: 1,
  });
  const damaged = fc.tuple(music, edits).map(([bytes, edits]) => {
    const edited = [...bytes];
    for (const [at, removed, added] of edits) edited.splice(at % edited.length, removed, ...added);
    return Uint8Array.from(edited);
  });
  const noise = fc
    .tuple(
      fc.nat(0xffff),
      fc.array(fc.array(byte, { maxLength: 200, size: 'max' }), { maxLength: 3 }),
    )
    .map(([division, tracks]) =>
      joinBytes([headerChunk(1, 1, division), ...tracks.map((body) => chunk('MTrk', body))]),
    );

  const property = fc.property(fc.oneof(damaged, noise), (bytes) => {
    let score;
    try {
      score = readScore(bytes);
    } catch (error) {
      return void expect(error).toBeInstanceOf(Failure);
    }
    expect(score.durationMs).to.be.within(score.lastNoteOnMs, 2 ** 32);
    expect(titleOf(score, 'file.mid')).not.toBe('');
    expect(artworkOf(score)).toMatch(/^([2-9a-d]{2}[1-9a-c])+$/);
    for (const kind of ['player-piano', 'general-midi']) {
      expect(faultsOf(arranged(bytes, { kind }), { ...DEFAULT_PROFILE, kind })).toEqual([]);
    }
  });
  fc.assert(property, seeded(500));
});
