import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SearchIndex } from '../../src/library/search-index';
import { seeded } from '../support/seeded';
import { incoming, launched, livedIn, tune } from './install';

function indexOf(texts) {
  const index = new SearchIndex();
  for (const [id, text] of Object.entries(texts)) index.add(id, text);
  return index;
}

const SONGS = {
  invention: 'Invention No. 1 in C major, BWV 772 J. S. Bach',
  quasi: 'Sonata, Op.\u00a027 No.\u00a01 L. van Beethoven',
  moonlight: 'Sonata “Moonlight”, Op. 27 No. 2 L. van Beethoven',
  first: 'Sonata, Op. 2 No. 1 L. van Beethoven',
  second: 'Sonata, Op. 2 No. 2 L. van Beethoven',
  waterfall: 'Étude, Op. 10 No. 1 F. Chopin',
  revolution: 'Étude, Op. 10 No. 12 F. Chopin',
  prelude: 'Prelude in D major F. Chopin',
  humoresque: 'Humoresque A. Dvořák',
  cakewalk: 'Golliwogg’s Cakewalk',
  isle: "L'isle joyeuse",
  fugue: 'Große Fuge',
  nocturne: 'Nocturne in C-sharp minor',
  impromptu: 'Impromptu in E-flat',
  rondo: 'Rondo K. 485',
  fifth: 'Symphony No. 5 L. van Beethoven',
  waltz: 'waltz_op64-3_Ab',
  gigue: 'Gigue in F# KV574',
  adagio: 'Pathétique: II. Adagio',
  finale: 'Pathétique: III. Finale',
  elegie: 'Élégie S. Rachmaninoff',
  moon: 'Clair de Lune',
  file: 'mapleleafrag_007',
  japanese: '荒城の月',
  russian: 'Времена года',
};

test.each([
  ['bwv772', 'invention'],
  ['BWV 77', 'invention'],
  ['bach invention', 'invention'],
  ['op 27 no 2', 'moonlight'],
  ['opus27 No.2', 'moonlight'],
  ['op 2 no 2', 'second'],
  ['op 10 no 1', 'waterfall'],
  ['op 10 no 2', ''],
  ['c major', 'invention'],
  ['chopin p', 'prelude'],
  ['ETUDE', 'waterfall revolution'],
  ['prélude', 'prelude'],
  ['dvorak', 'humoresque'],
  ["golliwogg's", 'cakewalk'],
  ['golliwoggs', 'cakewalk'],
  ['l’isle', 'isle'],
  ['isle', 'isle'],
  ['"moonlight"', 'moonlight'],
  ['grosse', 'fugue'],
  ['leaf rag 7', 'file'],
  ['の月', 'japanese'],
  ['ГОДА', 'russian'],
  ['c# minor', 'nocturne'],
  ['f sharp', 'gigue'],
  ['impromptu eb', 'impromptu'],
  ['E♭', 'impromptu'],
  ['waltz in a flat', 'waltz'],
  ['kv 485', 'rondo'],
  ['k574', 'gigue'],
  ['op 64 no 3', 'waltz'],
  ['op. 27 nr. 2', 'moonlight'],
  ['Beethoven’s 5th', 'fifth'],
  ['chopin etudes', 'waterfall revolution'],
  ['waltzes', 'waltz'],
  ['the moonlight sonata by beethoven', 'moonlight'],
  ['pathetique 2nd movement', 'adagio'],
  ['pathetique third mov', 'finale'],
  ['pathetique mvt. 2', 'adagio'],
  ['rachmaninov', 'elegie'],
  ['claire de lune', 'moon'],
  ['sonatina', ''],
  ['.*', ''],
  ['bach chopin', ''],
])('%j finds %j', (query, ids) => {
  expect(indexOf(SONGS).find(query).join(' ')).toBe(ids);
});

test('a song alone is found at every keystroke of its words, in any order', () => {
  const typing = fc
    .constantFrom(...Object.values(SONGS))
    .chain((text) =>
      fc.tuple(
        fc.constant(text),
        fc.shuffledSubarray(text.replace(/[“”]|_007/g, '').split(' '), { minLength: 1 }),
      ),
    );
  const property = fc.property(typing, ([text, words]) => {
    const query = words.join(' ');
    const index = indexOf({ song: text });
    for (let length = 1; length <= query.length; length++) {
      expect(index.find(query.slice(0, length)), query.slice(0, length)).toEqual(['song']);
    }
  });
  fc.assert(property, seeded(200));
});

test('results are grouped, cover composers and folders, and follow changes', async () => {
  const { library, air, etude, twoStep } = await livedIn();
  expect(library.search(' a ')).toBeUndefined();
  expect(library.search('tud')).toEqual({ catalog: ['catalog-study'], myMidi: [etude] });
  expect(library.search('tester').catalog).toHaveLength(2);
  expect(library.search('rags').myMidi).toEqual([etude, twoStep]);
  await library.renameSong(air, 'Glad Rags');
  await library.deleteSong(etude);
  expect(library.search('rags').myMidi).toEqual([air, twoStep]);
});

test('a song titled by its track is still found by the name of its file', async () => {
  const install = await launched();
  await install.import(incoming('Sonata_op2_no1-Take 3.mid', tune(1, 'Take 3, Op. 2')));
  const titlesFor = (query) => install.titles(install.library.search(query).myMidi);
  expect(titlesFor('sonata op 2 no 1')).toEqual(['Take 3, Op. 2']);
  expect(titlesFor('sonata op 2 no 2')).toEqual([]);
  expect(titlesFor('mid')).toEqual([]);
});

test('slow indexing is done in slices, says when it is done, and shows no deleted song', async () => {
  const install = await launched();
  const { library, clock } = install;
  const ids = await install.importTitles('Rag A', 'Rag B', 'Rag C');
  let nowMs = 0;
  clock.nowMs = () => (nowMs += 20);
  expect(library.search('rag').myMidi).toEqual([ids[0]]);
  const { revision } = library.changes.getState();
  await clock.advance(0);
  expect(library.changes.getState().revision).toBeGreaterThan(revision);
  expect(library.search('rag').myMidi).toEqual(ids);
  await library.deleteSong(ids[0]);
  expect(library.search('rag').myMidi).toEqual(ids.slice(1));
});
