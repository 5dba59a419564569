import { readFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { withTuneRepeated } from '../../publish/catalog/in-verses';
import { hymnal, HYMNAL_ZIP } from '../../publish/catalog/sources/hymnal';
import { isStrike, keyOf, valueOf } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { wordsOf } from '../../src/music/words/words';
import { melody, midiFile, track } from '../support/midi-file';
import { scratch } from '../support/scratch';
import { serveArchive } from './archive';
import { syllablesOffTheMelody, versesOf, withAllVerses } from './in-verses';

const HYMN = `%OHCATEGORY CHRISTMAS
%OHMETRICAL 4 4 4
%OHCOMPOSER Gläser, Carl Gotthelf (1784-1829)
X: 1
T: Bells Of The Morning
T: (also known as Ring Out or Wake the Town)
C: Words: A. Poet, 1850. Music: 'Belfry' Carl G. Gläser, 1828.
C: copyright: public domain.
M: 4/4 % time signature
L: 1/4
V: S1
%%MIDI beat 127 125 110 1
V: S2 clef=bass
K: C
[V: S1] [Q:1/4=100] C D E !fermata!F | .(G A) B c.- | c3 G |
w: 1.~Ring out the bells, Bless- * èd and bright; Al-
w: 2.~Wake up the town, Morn- ing is here; * *
[V: S2] C,4 | G,4 | C,4 |
[V: S1] !sintro!E2 D2 | C4 !eintro!|]
w: le- lu- ia!
[V: S2] G,,4 | C,4 |]
W: 3.Winter has come,
W: Candles are lit;
W:
W: 4.This verse has far too many words,
W: And so it cannot be sung.
`;
const latin1 = (abc) => Buffer.from(abc, 'latin1');

async function build(from, out = scratch()) {
  const options = { sources: [hymnal], out, cacheDir: scratch(), firstRetryMs: 1 };
  const built = await buildCatalog({ ...options, locations: { hymnal: from } });
  const pieces = built.entries.map((it) => ({ ...it, midi: readFileSync(`${out}/${it.fileUrl}`) }));
  return { ...built, pieces };
}
const buildOne = (abc) => build(scratch({ 'Bells-Belfry.abc': latin1(abc) }));

test('a hymn is published with its names, its season and its credit', async () => {
  expect((await buildOne(HYMN)).entries).toMatchObject([
    {
      catalogId: 'hymnal-bells-belfry',
      title: 'Bells of the Morning',
      composer: 'C. G. Gläser',
      composerYears: '1784–1829',
      genre: 'Hymns',
      period: 'hymn',
      key: 'C major',
      tags: ['christmas'],
      aliases: ['Belfry', 'Ring Out', 'Wake the Town', 'Ring out the bells, Blessèd and bright'],
      license: 'Public Domain',
      attribution: expect.stringMatching(/^Words: A. Poet.*Open Hymnal Project/),
      verses: { count: 3, withWords: 3 },
    },
  ]);
});

test('every verse has its refrain, and a verse in plain text is taken if it fits', async () => {
  const { pieces, leftOut } = await buildOne(HYMN);
  const score = withAllVerses(pieces[0]);
  expect(versesOf(score)).toEqual([
    'Ring out the bells, / Blessèd and bright; / Alleluia!',
    'Wake up the town, / Morning is here; / Alleluia!',
    'Winter has come, / Candles are lit; / Alleluia!',
  ]);
  expect(syllablesOffTheMelody(score)).toEqual([]);
  expect(leftOut).toMatchObject([
    { reason: 'verse-does-not-fit', detail: 'This verse has far too many…' },
  ]);
});

test('the marked bars are the introduction, a fermata is held, and the touch is gentle', async () => {
  const score = readScore((await buildOne(HYMN)).pieces[0].midi);
  const strikes = [...score.messages].filter(isStrike);
  expect(strikes.slice(0, 7).map(keyOf)).toEqual([64, 43, 62, 60, 48, 60, 48]);
  expect(new Set(strikes.map(valueOf))).toEqual(new Set([64]));
  const [first, second] = wordsOf(score);
  expect(second.atMs - first.atMs).toBe(5 * 600);
});

test('a tempo that is too quick to sing is slowed', async () => {
  const [{ verses }] = (await buildOne(HYMN.replace('=100', '=300'))).entries;
  expect(12 / (verses.verseMs / 1000)).toBeCloseTo(1.6, 1);
});

test('a file with Windows line ends gives the same hymn', async () => {
  const { entries } = await buildOne(HYMN.replaceAll('\n', '\r\n'));
  expect(entries).toEqual((await buildOne(HYMN)).entries);
});

test.each([
  ['too many', HYMN.replace('the town', 'the sleep- ing town')],
  ['too few', HYMN.replace('up the town', 'the town')],
])('a hymn with %s syllables is listed, and plays two minutes without words', async (_, abc) => {
  const { pieces, leftOut } = await buildOne(abc);
  expect(leftOut).toMatchObject([
    { leftOut: 'Bells-Belfry.abc', reason: 'published-without-words' },
  ]);
  expect(wordsOf(readScore(pieces[0].midi))).toEqual([]);
  expect(pieces[0].durationMs).toBeGreaterThan(90_000);
});

test('a hymn that reserves any right, or whose voices do not add up, is left out', async () => {
  const { entries, leftOut } = await build(
    scratch({
      'A.abc': latin1(HYMN),
      'B.abc': latin1(
        HYMN.replace('public domain.', 'music public domain. Words: Copyright 2010.'),
      ),
      'C.abc': latin1(
        HYMN.replace('public domain.', 'public domain.\nC: Setting: Copyright 2009.'),
      ),
      'D.abc': latin1(HYMN.replace('G,,4 |', 'G,,3 |')),
    }),
  );
  expect(entries).toHaveLength(1);
  expect(leftOut.map((it) => `${it.leftOut} ${it.reason}`)).toEqual([
    'B.abc not-public-domain',
    'C.abc not-public-domain',
    'A.abc verse-does-not-fit',
    'D.abc unreadable-abc',
  ]);
});

test('the site’s zip gives the same hymns as a folder, and one that is cut off costs none', async () => {
  const zip = zipSync({ 'abc/Bells-Belfry.abc': latin1(HYMN), 'abc/README': latin1('Hymns') });
  const out = scratch();
  const site = await serveArchive(scratch({ [HYMNAL_ZIP]: zip }));
  const { entries } = await build(site.url, out);
  expect(entries).toEqual((await buildOne(HYMN)).entries);

  const broken = await serveArchive(scratch({ [HYMNAL_ZIP]: zip.subarray(0, 300) }));
  expect(await build(broken.url, out)).toMatchObject({
    entries,
    notRead: [{ notRead: 'open-hymnal', failure: `${HYMNAL_ZIP} is damaged or cut off.` }],
  });
});

test('a hymn keeps its entry wherever in its music the file is cut off', async () => {
  const out = scratch();
  const other = { 'Other.abc': latin1(HYMN.replace('Bells Of', "'Tis Olive's And")) };
  const { entries } = await build(scratch({ ...other, 'Bells.abc': latin1(HYMN) }), out);
  expect(entries.map(({ title }) => title)).toContain('’Tis Olive’s and the Morning');
  for (const end of ['%OHCATEGORY', 'C: copyright', '[V: S2] C,4', '[V: S1] !sintro', ' |]\nW']) {
    const cut = latin1(HYMN.slice(0, HYMN.indexOf(end)));
    expect((await build(scratch({ ...other, 'Bells.abc': cut }), out)).entries).toEqual(entries);
  }
});

test('another source’s hymn tune is repeated for about two minutes at its suggested tempo', () => {
  const voice = (key, channel) =>
    track(melody(Array(48).fill(key), { everyMs: 1000, atMs: 3000, channel }));
  const midi = midiFile(voice('G4', 0), voice('C3', 1));
  const once = { title: 'Tune', genre: 'Hymns', suggestedTempoPct: 160, midi };
  const repeated = withTuneRepeated(once);
  expect(repeated).toMatchObject({ suggestedTempoPct: 160, verses: { count: 4, verseMs: 48_000 } });
  const partsOf = (piece) => readScore(piece.midi).parts.map(({ id }) => id);
  expect(partsOf(repeated)).toEqual(partsOf(once));
  expect(withTuneRepeated(repeated)).toBe(repeated);
  const dance = { ...once, genre: 'Folk' };
  expect(withTuneRepeated(dance)).toBe(dance);
});

test('such a tune is introduced by its last phrase, if a long note shows where that begins', () => {
  const phrase = (keys, atMs) => [
    melody(keys, { atMs }),
    melody('C4', { atMs: atMs + 1500, forMs: 1500 }),
  ];
  const phrases = ['C4 D4 E4', 'E4 F4 G4', 'C4 D4 E4', 'A4 G4 D4'].map((keys, index) =>
    phrase(keys, index * 3000),
  );
  const { midi, verses } = withTuneRepeated({
    title: 'Tune',
    genre: 'Hymns',
    midi: midiFile(phrases),
  });
  expect(verses).toMatchObject({ verseMs: 12_000, introductionMs: 3000 + verses.breathMs });
  const keys = [...readScore(midi).messages].filter(isStrike).map(keyOf);
  expect(keys.slice(0, 7)).toEqual([69, 67, 62, 60, 60, 62, 64]);
});
