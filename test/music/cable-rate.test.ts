import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { isStrike, keyOf, valueOf } from '../../src/music/message';
import { DEFAULT_PROFILE, DEVICE_SOUND_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { cableBacklogMs } from '../support/cable';
import { channelStates } from '../support/general-midi';
import {
  chord,
  controller,
  melody,
  midiFile,
  note,
  pitchBend,
  program,
} from '../support/midi-file';
import { seeded } from '../support/seeded';
import { arranged, faultsOf, inWords } from './arranged';

const GENERAL = { ...DEFAULT_PROFILE, kind: 'general-midi' };
const times = (count, build) => Array.from({ length: count }, (_, index) => build(index));
const logOf = ({ timesMs, messages }, speed = 1) =>
  Array.from(messages, (message, index) => ({ message, atMs: timesMs[index] / speed }));
const strikesOf = (events) => logOf(events).filter(({ message }) => isStrike(message));
const received = ({ controlsAt, messages }) => [...controlsAt(0), ...messages];

describe('a flood of controls', () => {
  const TUNE = times(4, (channel) => melody('C4 D4 E4 F4 G4 A4 B4 C5', { channel, everyMs: 250 }));
  const sweep = (value, where) => [
    controller(99, 1, where),
    controller(98, 32 + (value % 2), where),
    controller(6, value, where),
  ];

  test.each([
    ['bends', (value, where) => pitchBend(value * 60, where), 100],
    ['bends at four times the tempo', (value, where) => pitchBend(value * 60, where), 400],
    ['expression', (value, where) => controller(11, value, where), 100],
    ['a parameter’s sweep', sweep, 100],
    ['pedal flutter', (value, where) => controller(64, (value % 2) * 127, where), 100],
    ['programs', (value, where) => program(value % 100, where), 100],
  ])(
    'such as %s costs no note, and each setting ends where it was written',
    (_, build, tempoPct) => {
      const flood = times(7000, (index) =>
        build(index % 127, { atMs: 10 + index / 4, channel: index % 4 }),
      );
      const bytes = midiFile(
        TUNE,
        flood,
        times(4, (channel) => controller(64, 0, { atMs: 1760, channel })),
      );
      const thinned = arranged(bytes, { ...GENERAL, tempoPct });
      expect(cableBacklogMs(logOf(readScore(bytes)))).toBeGreaterThan(2000);
      expect(cableBacklogMs(logOf(thinned, tempoPct / 100))).toBeLessThan(45);
      expect(strikesOf(thinned)).toEqual(strikesOf(readScore(bytes)));
      expect(channelStates(received(thinned))).toMatchObject(
        channelStates(readScore(bytes).messages),
      );
    },
  );
});

describe('too many notes', () => {
  const velocityOf = (key) => (key === 30 || key === 89 ? 20 : key % 10 === 5 ? 100 : 40);
  const bytes = midiFile(
    times(40, (beat) =>
      times(60, (step) =>
        note(30 + step, { atMs: 50 * beat, forMs: 40, velocity: velocityOf(30 + step) }),
      ),
    ),
  );

  test.each(['general-midi', 'digital-piano'])('lose their softest inner ones on %s', (kind) => {
    const thinned = arranged(bytes, { kind });
    const kept = strikesOf(thinned).map(({ message }) => message);
    expect(faultsOf(thinned, { ...DEFAULT_PROFILE, kind })).toEqual([]);
    expect(kept.filter((strike) => [30, 89].includes(keyOf(strike)))).toHaveLength(2 * 40);
    expect(kept.filter((strike) => valueOf(strike) === 100).length).toBeGreaterThan(0.99 * 6 * 40);
    // A cable carries about 1,040 notes in these two seconds.
    expect(kept.length).toBeGreaterThan(950);
    expect(thinned.notesBetween(0, 2000)).toHaveLength(kept.length);
  });

  test('are all played by the device sound, which has no cable', () => {
    expect(strikesOf(arrange(readScore(bytes), DEVICE_SOUND_PROFILE, AS_WRITTEN))).toHaveLength(
      2400,
    );
  });
});

test('a long set-up at the first chord is sent before the music starts', () => {
  const channels = times(16, (channel) => [
    program(40 + channel, { channel }),
    times(12, (number) => controller(70 + number, 5, { channel })),
    note('C4', { channel }),
  ]);
  const { controlsAt, messages } = arranged(midiFile(channels), GENERAL);
  expect(channelStates(controlsAt(0))[15]).toMatchObject({ program: 55, 81: 5 });
  expect([...messages].map(inWords).filter((line) => line.startsWith('C4'))).toHaveLength(32);
  expect(messages).toHaveLength(32);
});

test('any dense music fits the cable at any tempo, with nothing left down', () => {
  const where = fc.record({ atMs: fc.nat(300), forMs: fc.nat(200), channel: fc.nat(15) });
  const burst = (build) =>
    fc.tuple(fc.nat(60), where).map(([count, at]) => times(count, (index) => build(index, at)));
  const dense = fc.array(
    fc.oneof(
      burst((index, at) => chord([40 + index], at)),
      burst((index, at) => note(40 + (index % 7), { ...at, atMs: at.atMs + index })),
      burst((index, at) => controller((index * 11) % 128, index * 2, at)),
      burst((index, at) => [program(index, at), pitchBend(index, at)]),
    ),
    { minLength: 10, maxLength: 40 },
  );
  const settings = fc.record({
    kind: fc.constantFrom('player-piano', 'digital-piano', 'general-midi'),
    band: fc.constantFrom('keys', 'speakers'),
    tempoPct: fc.integer({ min: 50, max: 400 }),
  });
  const property = fc.property(dense, settings, (events, chosen) => {
    const profile = { ...DEFAULT_PROFILE, ...chosen };
    expect(faultsOf(arranged(midiFile(note('C4'), events), profile), profile)).toEqual([]);
  });
  fc.assert(property, seeded(100));
});
