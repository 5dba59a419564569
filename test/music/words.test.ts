import { expect, test } from 'vitest';
import { readScore } from '../../src/music/read-score';
import { followWords, readableWordsOf, wordsOf } from '../../src/music/words/words';
import { melody, midiFile, track } from '../support/midi-file';
import { said, sung } from './sung';

const scoreOf = (...contents) => readScore(midiFile(melody('C4 D4 E4 F4'), ...contents));
const linesOf = (...contents) => wordsOf(scoreOf(...contents)).map(({ text }) => text);
const KARAOKE = { type: 'text' };

test.each([
  ['karaoke text', sung('\\Twin|kle,| twin|kle,|/Lit|tle| star', KARAOKE)],
  ['karaoke marks in lyrics', sung('Twin|kle, |twin|kle, |/Lit|tle |star')],
  ['returns', sung('Twin|kle, |twin|kle,\r|Lit|tle |star\n')],
  ['returns of their own', sung('Twin|kle, |twin|kle, |\r\n|Lit|tle |star |\r\n')],
  ['line feeds that come first', sung('\nTwin|kle, |twin|kle, |\nLit|tle |star')],
  ['returns that are spelled out', sung('Twin|kle, |twin|kle,\\r|Lit|tle |star\\n')],
  ['hyphens and no spaces', sung('Twin-|kle,|twin-|kle,\r|Lit-|tle|star')],
  ['hyphens and spaces', sung('Twin- |kle, |twin- |kle, \r|Lit |-tle |star ')],
  ['held syllables', sung('1. Twin-|-|kle,|_|twin-|kle,_\r|Lit-|tle|star')],
  ['Yamaha’s marks', sung('<Twin|kle,^|twin|kle,/|Lit|tle^|star/')],
  ['closing zeros', sung('Twin-\0|kle,\0|twin-\0|kle,\r\0|Lit-\0|tle\0|star\0')],
  ['spaces and closing zeros', sung('Twin\0|kle, \0|twin\0|kle,\r\0|Lit\0|tle \0|star\0')],
  ['a title as the only header', sung('@TA Song|Twin|kle,| twin|kle,|/Lit|tle| star', KARAOKE)],
  ['a short line in each event', sung('Twinkle, twinkle,|Little star', { everyMs: 2000 })],
  [
    'a rest as the only sign of a new line',
    [sung('Twin|kle, |twin|kle, '), sung('Lit|tle |star', { atMs: 9000 })],
  ],
  [
    'words among the names of chords',
    [sung('C|G7|F|C|G7', { everyMs: 1000 }), sung('Twin|kle, |twin|kle,\r|Lit|tle |star')],
  ],
])('reads %s', (_, events) => {
  expect(linesOf(events)).toEqual(['Twinkle, twinkle,', 'Little star']);
});

test('short lines of long words keep their words whole', () => {
  expect(linesOf(sung('A|ma|zing |grace\r|Hal|le|lu|jah\r'))).toEqual([
    'Amazing grace',
    'Hallelujah',
  ]);
  expect(linesOf(sung('\\Dai|sy,| Dai|sy', KARAOKE))).toEqual(['Daisy, Daisy']);
});

test('each syllable has its time, and they join into the line', () => {
  expect(wordsOf(scoreOf(sung('\\Si|lent| night|/All', { ...KARAOKE, atMs: 1000 })))[0]).toEqual({
    atMs: 1000,
    endMs: 2500,
    text: 'Silent night',
    syllables: [
      { atMs: 1000, text: 'Si' },
      { atMs: 1500, text: 'lent ' },
      { atMs: 2000, text: 'night' },
    ],
  });
});

test('words with no line marks are divided as verse', () => {
  const verse = [
    'Amazing grace, how sweet the sound',
    'That saved a wretch like me!',
    'I once was lost, but now am found,',
    'Was blind, but now I see.',
  ];
  expect(linesOf(sung(verse.join(' ').replaceAll(' ', ' |')))).toEqual(verse);
  expect(linesOf(sung(verse.join(' ').replaceAll(' ', '|')))).toEqual(verse);
  expect(linesOf(sung(verse.join('|'), { everyMs: 4000 }))).toEqual(verse);
});

test('with no capitals or punctuation either, the long notes end the lines', () => {
  const verse = [
    'row row row your boat',
    'gently down the stream',
    'life is but a dream my friend',
  ];
  const events = verse.map((line, index) =>
    sung(line.replaceAll(' ', '|'), { atMs: index * 5000 }),
  );
  expect(linesOf(events)).toEqual(verse);
});

test('a line with a letter that cannot be read is still shown', () => {
  const latin1 = said('lyrics', [0x73, 0x63, 0x68, 0xf6, 0x6e], 1000);
  expect(linesOf(sung('Grüß |dich '), latin1)).toEqual(['Grüß dich sch\ufffdn']);
});

test('headers, credits and headings are left out of the words', () => {
  const remarks = ['{#Title=A Song}', 'My Very Best Song', 'Sequenced by A. Person', '(c) 1998'];
  expect(
    linesOf(
      remarks.map((text) => said('lyrics', text)),
      sung('[Verse 1]|Stand |by |%Am|me\r|(Chorus)\r|Lyr|ics |by |Some|one\r|www.example.com'),
    ),
  ).toEqual(['Stand by me']);
  const wordByWord = sung('\\Stand| by| me|/Copyright| 1998| Some|one', KARAOKE);
  expect(linesOf(wordByWord)).toEqual(['Stand by me']);
  const headers = sung('@KMIDI KARAOKE FILE|@LENGL|@TA Song', { ...KARAOKE, everyMs: 0 });
  expect(linesOf(headers, sung('Stand| by| me', KARAOKE))).toEqual(['Stand by me']);
});

test.each([
  ['remarks in text events', sung('Allegro|rit.|a tempo|Fine', KARAOKE)],
  ['the names of chords', sung('C|Am7|F#m7b5|G/B|Bb')],
  ['chords and a bar without one', sung('C|G7|N.C.|F')],
  ['a lone credit', said('lyrics', 'Arr. J. Smith')],
])('%s are not words', (_, events) => {
  expect(linesOf(events)).toEqual([]);
});

test('words that the file has twice are shown once', () => {
  const voice = () => track(sung('A|men,|a|men'));
  expect(linesOf(voice(), track(sung('\\A|men,|/a|men', KARAOKE)), voice())).toEqual([
    'Amen,',
    'amen',
  ]);
});

test('a position gives the line and the syllable, and the next line during a long rest', () => {
  const placeAt = followWords(
    wordsOf(scoreOf(sung('One |two\r|Three\r', { atMs: 1000 }), sung('Four', { atMs: 20_000 }))),
  );
  const places = [0, 1000, 1999, 2000, 10_000, 60_000].map((ms) => Object.values(placeAt(ms)));
  expect(places.join(' ')).toBe('0,-1 0,0 0,1 1,0 2,-1 2,0');
});

test.each([
  ['bare syllables', 'A|las!|and|did|my|Sav|ior|bleed,|and|loved|me', false],
  ['hyphens', 'A-|las!|and|did|my|Sav-|ior|bleed,|and|loved|me', true],
  ['a whole word in each event', 'Alas!|and|did|my|Savior|bleed,|and|loved|me', true],
  ['short words and their spaces', 'Praise |the |Lord! |Let |the |earth |hear ', true],
  ['short words in lines', 'Three|blind|mice,\r|See|how|they|run\r', true],
  ['Japanese', 'さ|く|ら|さ|く|ら|や|よ|い', true],
])('words written with %s are readable: %s, %s', (_, verse, isReadable) => {
  const score = scoreOf(sung([verse, verse, verse].join('|')));
  expect(wordsOf(score)).not.toEqual([]);
  expect(readableWordsOf(score)).toEqual(isReadable ? wordsOf(score) : []);
});
