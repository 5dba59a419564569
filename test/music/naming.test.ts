import { describe, expect, test } from 'vitest';
import { keyName } from '../../src/music/key-names';
import { pianoPartsOnly } from '../../src/music/parts';
import { readScore } from '../../src/music/read-score';
import { titleOf } from '../../src/music/title';
import { chord, midiFile, note, program, track, trackName } from '../support/midi-file';

const withTracks = (...names) =>
  readScore(midiFile(names.map((name) => track(trackName(name), note('C4')))));

describe('a title', () => {
  test.each([
    'Für Elise',
    '春のピアノ曲',
    'Piano Sonata No. 8',
    '1812',
    'Rain',
    '🎹 <b>../Rag</b>',
    '🎹',
    'Chopin: Waltz',
    'Stand by Me',
    'A Classic Rag',
    '月',
  ])('is the first track’s name: %s', (name) =>
    expect(titleOf(withTracks(name, 'Coda'), 'file.mid')).toBe(name),
  );

  test('loses its padding', () => {
    expect(titleOf(withTracks('\ufeff  Maple Leaf\r\nRag \0'), 'file.mid')).toBe('Maple Leaf Rag');
  });

  test('is a later track’s name only if that is the only one', () => {
    expect(titleOf(withTracks('', 'Arabesque'), 'file.mid')).toBe('Arabesque');
    expect(titleOf(withTracks('control track', 'one'), 'file.mid')).toBe('file');
    expect(titleOf(withTracks('', 'Ostinato', 'Bass'), 'file.mid')).toBe('file');
  });

  test.each([
    '',
    ' ',
    'Piano',
    'Track 1',
    'untitled',
    'control track',
    'Acoustic Grand Piano',
    'Piano (R.H.)',
    'Violin II',
    'Flute 2',
    'upper:',
    '---',
    '2',
    'a',
    'Grand Piano (Classic)',
    'Elec. Piano (Classic)',
    'Piano Template',
    'A.PIANO 1',
    'SmartMusic SoftSynth 1',
    'Microsoft GS Wavetable Synth',
    'NewSong001',
    'Sans titre',
    'Фортепиано',
    '피아노',
    'WinJammer Demo',
    '@KMIDI KARAOKE FILE',
    'Copyright © 1997 by A. Typist',
    'Sequenced by A. Typist',
    'www.example.org',
    'C:\\SONGS\\OP9_2.WRK',
  ])('is the file’s name when the track is called "%s"', (name) =>
    expect(titleOf(withTracks(name), 'Op. 9 No. 2.MID')).toBe('Op. 9 No. 2'),
  );

  test.each([
    ['Shift-JIS', [0x8f, 0x74, 0x82, 0xcc]],
    ['Latin-1', Buffer.from('Für Elise', 'latin1')],
    ['LilyPond’s UTF-16', Buffer.from('\ufeffÉtude', 'utf16le').swap16()],
    ['UTF-16 with no mark', Buffer.from('Waltz', 'utf16le')],
  ])('behaviour 15: a name in %s counts as no name', (_, bytes) => {
    expect(titleOf(withTracks(bytes, 'Ostinato'), 'spring.kar')).toBe('spring');
    expect(withTracks(bytes).parts[0].name).toBe('Piano');
  });

  test('has no extension, single or double', () => {
    expect(titleOf(withTracks('Piano'), 'Waltz.MID.mid')).toBe('Waltz');
    expect(titleOf(withTracks('Waltz.mid'), 'file.mid')).toBe('Waltz');
    expect(titleOf(withTracks('untitled.mid'), 'Waltz.mid')).toBe('Waltz');
  });

  test('is "Untitled" when the file has no name either', () => {
    expect(titleOf(withTracks('Piano'), '')).toBe('Untitled');
  });
});

describe('parts', () => {
  test('on one track are named for their instruments', () => {
    const bytes = midiFile(
      trackName('Take Six'),
      chord('C4 E4'),
      note('C3', { channel: 1 }),
      program(127, { channel: 2 }),
      note('C2', { channel: 2 }),
      note('D2', { channel: 9 }),
    );
    expect(readScore(bytes).parts).toEqual([
      { id: 0, name: 'Piano (1)', kind: 'piano', noteCount: 2 },
      { id: 1, name: 'Piano (2)', kind: 'piano', noteCount: 1 },
      { id: 2, name: 'Gunshot Effect', kind: 'other', noteCount: 1 },
      { id: 9, name: 'Drums', kind: 'drums', noteCount: 1 },
    ]);
  });

  test('spell out LilyPond’s staves, and pass over names that say nothing', () => {
    const names = withTracks('upper:', 'lh', '\\new:', 'MIDI 04').parts.map(({ name }) => name);
    expect(names).toEqual(['Right hand', 'Left hand', 'Piano (1)', 'Piano (2)']);
  });

  test.each([
    [['Drums'], 'drums'],
    [['Song', 'Hi-Hat 2'], 'drums'],
    [['Song', 'Schlagzeug'], 'drums'],
    [['The Drums of War'], 'piano'],
    [['', 'Fife and Drum'], 'piano'],
    [['Toy Drum', 'Toy Drum LH'], 'piano'],
    [['Toy Drum', 'Drums'], 'drums'],
    [['Song', 'Song Drums'], 'drums'],
    [['Conga'], 'piano'],
    [['Song', 'Er hat ein Lied'], 'piano'],
    [['Song', 'Steel Drums'], 'piano'],
  ])('of the tracks %j, the last is for %s', (names, kind) => {
    expect(withTracks(...names).parts.at(-1).kind).toBe(kind);
  });

  test.each([
    [
      ['piano', 'other', 'drums'],
      [1, 2],
    ],
    [['other', 'other', 'drums'], [2]],
    [['drums'], []],
  ])('"Piano parts only" of %j mutes %j', (kinds, muted) => {
    expect(pianoPartsOnly(kinds.map((kind, id) => ({ id, kind })))).toEqual(muted);
  });
});

test('keys are named from middle C as C4', () => {
  expect([21, 60, 61, 108].map(keyName)).toEqual(['A0', 'C4', 'C#4', 'C8']);
});
