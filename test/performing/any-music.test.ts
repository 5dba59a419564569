import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PERIODS } from '../../src/music/performing/period';
import * as midi from '../support/midi-file';
import { seeded } from '../support/seeded';
import { leftDown, velocitiesOutOfRange } from './faults';
import { played } from './music';

const onGrid = (most) => fc.integer({ min: 0, max: most }).map((step) => step * 125);
const time = fc.oneof({ weight: 6, arbitrary: onGrid(60) }, fc.integer({ min: 0, max: 8000 }));
const channel = fc.constantFrom(0, 0, 0, 1, 1, 2);
const note = fc
  .record({
    key: fc.oneof(fc.integer({ min: 58, max: 64 }), fc.integer({ min: 0, max: 127 })),
    atMs: time,
    forMs: fc.oneof(onGrid(12), fc.integer({ min: 0, max: 40 })),
    velocity: fc.constantFrom(2, 64, 64, 64, 127),
    channel,
  })
  .map(({ key, ...where }) => midi.note(key, where));
const other = fc
  .record({ atMs: time, channel, value: fc.integer({ min: 1, max: 127 }), kind: fc.nat(5) })
  .map(
    ({ kind, value, ...where }) =>
      [
        midi.pedalDown(where),
        midi.pedalUp(where),
        midi.keyDown(value, where),
        midi.tempo(10 + 4 * value, where),
        midi.controller(123, 0, where),
        midi.event(
          { type: 'timeSignature', numerator: 1 + (value % 13), denominator: 2 ** (value % 6) },
          where,
        ),
      ][kind],
  );
const music = fc.tuple(
  fc.array(note, { minLength: 1, maxLength: 80, size: 'max' }),
  fc.array(other, { maxLength: 8 }),
);
const options = fc.record({
  period: fc.constantFrom(undefined, ...PERIODS),
  speed: fc.constantFrom(0.5, 1, 1.35, 4),
});

test('any music keeps its notes, stays in order within its length, and leaves nothing down', () => {
  const holds = (events, options) => {
    const heard = played(events, options);
    const { timesMs, tempos, durationMs } = heard.performed;
    expect([...timesMs]).toEqual(
      [...timesMs].filter((timeMs) => timeMs >= 0).sort((a, b) => a - b),
    );
    expect(tempos.filter(({ quarterMs }) => !(quarterMs > 0 && quarterMs < Infinity))).toEqual([]);
    expect(
      heard.notes.filter(({ played }) => !(played.endMs <= durationMs / options.speed)),
    ).toEqual([]);
    expect([...leftDown(heard), ...velocitiesOutOfRange(heard)]).toEqual([]);
  };
  fc.assert(fc.property(music, options, holds), seeded(300));
});
