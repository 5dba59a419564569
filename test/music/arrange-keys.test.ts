import { describe, expect, test } from 'vitest';
import { readScore } from '../../src/music/read-score';
import {
  chord,
  controller,
  event,
  keyDown,
  keyUp,
  melody,
  midiFile,
  note,
  pitchBend,
  program,
  track,
  trackName,
} from '../support/midi-file';
import { arranged, sent } from './arranged';

const DIGITAL = { kind: 'digital-piano' };
const struck = (bytes) => sent(bytes).flatMap((line) => /(\S+) down/.exec(line)?.[1] ?? []);

describe('which parts reach the keys', () => {
  test('all pitched parts merge onto one channel, as notes alone', () => {
    const bytes = midiFile(
      program(5),
      controller(7, 90),
      pitchBend(99),
      note('C4'),
      note('C3', { channel: 1 }),
    );
    expect(sent(bytes)).toEqual(['0 C4 down', '0 C3 down', '500 C4 up', '500 C3 up']);
  });

  test('behaviour 9: channel 10 and tracks named as drums never do, and other parts can be muted', () => {
    const bytes = midiFile(
      track(note('C4')),
      track(note('D2', { channel: 9 })),
      track(trackName('Ringo on drums'), note('E2', { channel: 3 })),
      track(note('G4', { channel: 1 })),
    );
    expect(sent(bytes)).toEqual(['0 C4 down', '0 G4 down', '500 C4 up', '500 G4 up']);
    expect(sent(bytes, { mutedParts: [readScore(bytes).parts[0].id] })).toEqual([
      '0 G4 down',
      '500 G4 up',
    ]);
  });

  test.each([
    ['General MIDI 2', [], 120, 'drums'],
    ['XG', event({ type: 'sysEx', data: [0x43, 0x10, 0x4c, 0, 0, 0x7e, 0, 0xf7] }), 127, 'drums'],
    ['Roland', [], 127, 'piano'],
  ])('a bank decides whether another channel is a drum kit: %s', (_, opening, bank, kind) => {
    const bytes = midiFile(opening, controller(0, bank), program(0), note('C2'));
    expect(readScore(bytes).parts).toMatchObject([{ kind }]);
  });

  test.each([113, 115, 116, 119, 122, 126])(
    'program %i has no pitch, and stays off the keys',
    (number) => {
      const bytes = midiFile(
        note('C4'),
        program(number, { channel: 1 }),
        note('F3', { channel: 1 }),
      );
      expect(struck(bytes)).toEqual(['C4']);
    },
  );

  test.each([12, 47, 112, 114])('program %i is pitched percussion, and is played', (number) => {
    expect(struck(midiFile(program(number), note('F3')))).toEqual(['F3']);
  });

  test('a part that opens with a seashore and ends with applause plays only its tune', () => {
    const programs = [122, 0, 126].map((number, index) => program(number, { atMs: 500 * index }));
    const bytes = midiFile(programs, melody('C2 C4 D2'));
    expect(struck(bytes)).toEqual(['C4']);
    expect(readScore(bytes).parts).toMatchObject([{ name: 'Piano', kind: 'piano', noteCount: 3 }]);
  });

  test('keyswitches are not played, and a bass note just below the keyboard moves up', () => {
    expect(struck(midiFile(melody([0, 3, 11, 19, 60])))).toEqual(['G1', 'C4']);
  });

  test.each([
    ['GS makes channel 11 a kit', [0x41, 0x10, 0x42, 0x12, 0x40, 0x1a, 0x15, 2, 0x0f], ['C4']],
    ['GS makes channel 1 a kit', [0x41, 0x10, 0x42, 0x12, 0x40, 0x11, 0x15, 1, 0x19], ['E2']],
    [
      'GS makes channel 10 pitched',
      [0x41, 0x10, 0x42, 0x12, 0x40, 0x10, 0x15, 0, 0x1b],
      ['C4', 'D2', 'E2'],
    ],
    ['XG makes channel 11 a kit', [0x43, 0x10, 0x4c, 8, 10, 7, 2], ['C4']],
  ])('sysex decides what is drums: %s', (_, data, keys) => {
    const notes = [note('C4'), note('D2', { channel: 9 }), note('E2', { channel: 10 })];
    expect(struck(midiFile(event({ type: 'sysEx', data: [...data, 0xf7] }), notes))).toEqual(keys);
  });

  test('a kit on the same channel of another port does not hide a piano', () => {
    const port = (number) => event({ type: 'portPrefix', port: number });
    const bytes = midiFile(
      track(port(0), program(0), note('E5', { atMs: 500 })),
      track(port(1), controller(0, 120), program(0), note('C2')),
    );
    expect(struck(bytes)).toEqual(['E5']);
  });

  test('a part with a coarse tuning is played at the pitch that it would sound at', () => {
    const parameter = (number, value) => [
      controller(101, 0),
      controller(100, number),
      controller(6, value),
    ];
    const bytes = midiFile(
      parameter(2, 62),
      parameter(0, 12),
      note('D5'),
      note('C3', { channel: 1 }),
    );
    expect(struck(bytes)).toEqual(['C5', 'C3']);
  });

  test('behaviour 10: a piano part on channel 4 leaves on the instrument’s channel, without the band', () => {
    const bytes = midiFile(program(56), note('G4'), note('C4', { channel: 3 }));
    expect(sent(bytes, { pianoPartsOnly: true })).toEqual(['0 C4 down', '500 C4 up']);
    expect(sent(bytes, { pianoPartsOnly: true, channel: 2 })).toEqual([
      '0 C4 down @2',
      '500 C4 up @2',
    ]);
  });

  test('muting one of two tracks on a channel leaves the other its own note-off', () => {
    const bytes = midiFile(track(note('C4')), track(note('C4', { atMs: 200, forMs: 900 })));
    expect(sent(bytes, { mutedParts: [readScore(bytes).parts[1].id] })).toEqual([
      '0 C4 down',
      '500 C4 up',
    ]);
  });

  test('with every part muted, the piece is as long and silent', () => {
    const silent = arranged(midiFile(note('C4')), { mutedParts: [0, 999] });
    expect(silent).toMatchObject({ durationMs: 500, firstStrikeMs: 500, meanVelocity: 0 });
    expect([...silent.messages, ...silent.notesBetween(0, 500)]).toEqual([]);
  });
});

describe('parts that share a key', () => {
  const twice = ['0 C4 down', '500 C4 up', '500 C4 down', '1000 C4 up'];
  test.each([
    ['touching', melody('C4 C4')],
    ['touching, the strike written first', [note('C4', { atMs: 500 }), note('C4')]],
    ['overlapping', [note('C4', { forMs: 700 }), note('C4', { atMs: 500 })]],
    ['nested', [note('C4', { forMs: 1000 }), note('C4', { atMs: 500, forMs: 100, channel: 1 })]],
    ['sharing one note-off', [keyDown('C4'), note('C4', { atMs: 500 })]],
  ])('behaviour 6: notes of one pitch go out as on, off, on, off when %s', (_, events) => {
    expect(sent(midiFile(events), DIGITAL)).toEqual(twice);
  });

  test('a unison is one strike, as loud as the louder and as long as the longer', () => {
    const bytes = midiFile(
      note('C4', { velocity: 40, forMs: 900 }),
      note('C4', { atMs: 3, velocity: 90, channel: 1 }),
    );
    expect(sent(bytes)).toEqual(['0 C4 down', '900 C4 up']);
    expect(arranged(bytes).meanVelocity).toBe(90);
  });
});

describe('what a file gets wrong', () => {
  test('a note of no length is held long enough to sound', () => {
    expect(sent(midiFile(note('C4', { forMs: 0 })))).toEqual(['0 C4 down', '30 C4 up']);
  });

  test('a key left down is released 2 s after the last note event', () => {
    expect(sent(midiFile(keyDown('C3'), note('C4'))).at(-1)).toBe('2500 C3 up');
  });

  test('a note-off on another track counts, and one with no strike is dropped', () => {
    const bytes = midiFile(track(keyUp('D4'), keyDown('C4')), track(keyUp('C4', { atMs: 300 })));
    expect(sent(bytes)).toEqual(['0 C4 down', '300 C4 up']);
  });

  test.each([120, 123, 127])('controller %i lifts the keys of its own channel alone', (number) => {
    const bytes = midiFile(
      note('C4'),
      note('C3', { channel: 1 }),
      controller(number, 0, { atMs: 200 }),
    );
    expect(sent(bytes).slice(2)).toEqual(['200 C4 up', '500 C3 up']);
  });

  test('a later track’s opening All Notes Off spares the first chord', () => {
    const bytes = midiFile(track(note('C4', { forMs: 3000 })), track(controller(123, 0)));
    expect(sent(bytes)).toEqual(['0 C4 down', '3000 C4 up']);
  });
});

describe('range', () => {
  const keysOf = (bytes, settings) =>
    arranged(bytes, settings)
      .notesBetween(0, 1e9)
      .map(({ key }) => key);

  test('notes beyond the keyboard fold in by octaves, after transposing', () => {
    const bytes = midiFile(melody([12, 24, 60, 104, 127]));
    expect(keysOf(bytes, { lowestKey: 25, highestKey: 104 })).toEqual([36, 36, 60, 104, 103]);
    expect(keysOf(bytes, { lowestKey: 25, highestKey: 104, transpose: 1 })).toEqual([
      25, 25, 61, 93, 104,
    ]);
  });

  test('an octave that folds onto itself is one strike', () => {
    expect(keysOf(midiFile(chord([12, 24])), {})).toEqual([24]);
  });
});

describe('a mechanism’s limits', () => {
  test.each([
    ['the gap', 500, {}, 420],
    ['at most half its length', 100, {}, 50],
    ['the same real time at double tempo', 500, { tempoPct: 200 }, 340],
    ['the same real time at half tempo', 500, { tempoPct: 50 }, 460],
  ])('before a key repeats, its note ends sooner by %s', (_, everyMs, settings, upMs) => {
    expect(sent(midiFile(melody('C4 C4', { everyMs })), settings)).toEqual([
      '0 C4 down',
      `${upMs} C4 up`,
      `${everyMs} C4 down`,
      `${2 * everyMs} C4 up`,
    ]);
  });

  test.each([
    [95, 30, 30],
    [95, 40, 30],
    [50, 50, 30],
    [24, 24, 12],
  ])('repeats %i ms apart and %i ms long are held for %i ms', (everyMs, forMs, upMs) => {
    expect(sent(midiFile(melody('C4 C4', { everyMs, forMs })))[1]).toBe(`${upMs} C4 up`);
  });

  test('one key too many frees the longest-held first', () => {
    const bytes = midiFile(melody('E4 C4 G4', { everyMs: 100, forMs: 1000 }));
    expect(sent(bytes, { keysAtOnce: 2 }).slice(2, 4)).toEqual(['200 E4 up', '200 G4 down']);
  });

  test('a chord that is too big loses its softest inner note', () => {
    const bytes = midiFile(
      chord('C3 C5', { velocity: 30 }),
      note('E4', { velocity: 50 }),
      note('G4'),
    );
    expect(sent(bytes, { keysAtOnce: 3 }).slice(0, 4)).toEqual([
      '0 C3 down',
      '0 C5 down',
      '0 G4 down',
      '500 C3 up',
    ]);
  });

  test('no key is held beyond the longest hold, in real time', () => {
    const bytes = midiFile(note('C4', { forMs: 50_000 }), note('C5', { atMs: 50_000 }));
    expect(sent(bytes)[1]).toBe('30000 C4 up');
    expect(sent(bytes, { tempoPct: 50 })[1]).toBe('15000 C4 up');
  });

  test('a digital piano has none of them', () => {
    const bytes = midiFile(chord('C4 E4', { forMs: 25_000 }));
    expect(sent(bytes, { ...DIGITAL, keysAtOnce: 1, longestHoldMs: 1000 }).slice(2)).toEqual([
      '25000 C4 up',
      '25000 E4 up',
    ]);
  });
});

test('the roll finds a note that began hundreds of notes earlier', () => {
  const run = Array.from({ length: 600 }, (_, index) => 60 + (index % 12));
  const bytes = midiFile(note('C2', { forMs: 60_000 }), melody(run, { everyMs: 100 }));
  expect(arranged(bytes, DIGITAL).notesBetween(48_000, 48_050)).toEqual([
    { key: 36, startMs: 0, endMs: 60_000 },
    { key: 60, startMs: 48_000, endMs: 48_100 },
  ]);
});
