import { expect, test } from 'vitest';
import { writeScore } from '../../publish/midi/write-score';
import { isStrike, keyOf } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { verseDetailsOf } from '../../src/music/verses/hymn';
import { samePlaceInVerses, sectionsOf } from '../../src/music/verses/sections';
import { lengthWithVersesMs } from '../../src/music/verses/verse-choice';
import { withVerses } from '../../src/music/verses/with-verses';
import { wordsOf } from '../../src/music/words/words';
import { atOnce } from '../../src/runtime/steps';
import { melody, midiFile, track } from '../support/midi-file';
import { said, sung } from './sung';

const rebuilt = (score, choice) => atOnce(withVerses(score, choice));
const linesOf = (score) => wordsOf(score).map(({ text }) => text);
const strikesOf = ({ messages, timesMs }) =>
  [...messages].flatMap((it, index) =>
    isStrike(it) ? `${keyOf(it)}@${Math.round(timesMs[index])}` : [],
  );

const tune = midiFile(
  said('marker', 'Introduction'),
  said('marker', 'Verse 1', 2000),
  track(
    melody('G4 C5'),
    melody('C4 D4', { atMs: 2000 }),
    sung('First |verse\r', { atMs: 2000 }),
    sung('@V2 Next |@V2 verse\r', { type: 'text', atMs: 2000 }),
    sung('@V3 Last |@V3 verse\r', { type: 'text', atMs: 2000 }),
  ),
);
const published = readScore(writeScore(rebuilt(readScore(tune), { verses: 2 })));

test('an introduction leads to the verses, with a breath between them and a broader last one', () => {
  expect(strikesOf(published).join(' ')).toBe('67@0 72@500 60@2000 62@2500 60@4000 62@4540');
  expect(linesOf(published)).toEqual(['First verse', 'Next verse']);
});

test('a file keeps the words of the verses that it does not play', () => {
  const longer = rebuilt(published, { verses: 4 });
  expect(linesOf(longer)).toEqual(['First verse', 'Next verse', 'Last verse']);
  expect(strikesOf(longer).slice(4).join(' ')).toBe(
    '60@4000 62@4500 60@6000 62@6500 60@8000 62@8540',
  );
  expect(longer.parts.map(({ id }) => id)).toEqual(published.parts.map(({ id }) => id));
});

test('a single verse with no introduction starts at once, in the written tempo', () => {
  const single = rebuilt(published, { verses: 1, introduction: false });
  expect(strikesOf(single)).toEqual(['60@0', '62@500']);
  expect(wordsOf(single)).toMatchObject([{ atMs: 0, text: 'First verse' }]);
});

test('a song with one verse of words repeats them', () => {
  const song = readScore(midiFile(said('marker', 'Verse 1'), melody('C4 D4'), sung('To |you\r')));
  const twice = readScore(writeScore(rebuilt(song, { verses: 2 })));
  expect(linesOf(rebuilt(twice, { verses: 3 }))).toEqual(['To you', 'To you', 'To you']);
});

test('the catalog’s details give the length of every choice without the file', () => {
  const song = { durationMs: published.durationMs, verses: verseDetailsOf(published) };
  expect(song.verses).toMatchObject({ count: 2, withWords: 3 });
  for (const verses of [undefined, 1, 2, 3, 9]) {
    for (const introduction of [undefined, true, false]) {
      const choice = { verses, introduction };
      expect(lengthWithVersesMs(song, choice)).toBeCloseTo(rebuilt(published, choice).durationMs);
    }
  }
});

test('a score that is not in verses is left as it is', () => {
  const score = readScore(midiFile(melody('C4 D4')));
  expect(rebuilt(score, { verses: 3 })).toBe(score);
  expect(verseDetailsOf(score)).toBeUndefined();
  expect(sectionsOf(score)).toEqual([]);
  expect(samePlaceInVerses(score, score, 100)).toBeUndefined();
});

test.each([
  ['the same beat when the introduction goes', { introduction: false }, 2250, 250],
  ['the first verse when the introduction goes as it plays', { introduction: false }, 700, 0],
  ['the same beat when the last verse is no longer the last', { verses: 3 }, 4540, 4500],
  ['the last verse when its own is dropped', { verses: 1 }, 4540, 2500],
])('the position moves to %s', (_, choice, fromMs, toMs) => {
  expect(samePlaceInVerses(published, rebuilt(published, choice), fromMs)).toBeCloseTo(toMs);
});
