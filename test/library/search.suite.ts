import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchOver } from '../../dev/tools/search-over';
import { withRecentSearch } from '../../src/library/search/recent-searches';
import { SearchIndex } from '../../src/library/search/search-index';
import { seeded } from '../support/seeded';
import { incoming, Install, launched, livedIn, tune } from './install';

function indexOf(texts) {
  const index = new SearchIndex();
  for (const [id, text] of Object.entries(texts)) {
    index.add({ id, names: [text], composers: [], labels: [], popularity: 0 });
  }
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
  ['op 2 no 2', 'second moonlight first'],
  ['op 10 no 1', 'waterfall'],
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
  ['humeresk', 'humoresque'],
  ['vhopin prelude', 'prelude'],
  ['clairdelune', 'moon'],
  ['moon light', 'moonlight'],
  ['valse', 'waltz'],
  ['beethoven fifth', 'fifth'],
  ['piano rondo', 'rondo'],
  ['zzzz', ''],
  ['xylophone', ''],
  ['.*', ''],
])('%j finds %j', (query, ids) => {
  expect(indexOf(SONGS).find(query).ids.join(' ')).toBe(ids);
});

test('a word too many is left out, and counted', () => {
  const index = indexOf(SONGS);
  expect(index.find('famous humoresque')).toEqual({
    ids: ['humoresque'],
    missingWords: 1,
    isExact: false,
  });
  expect(index.find('humoresque')).toEqual({ ids: ['humoresque'], missingWords: 0, isExact: true });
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
      expect(index.find(query.slice(0, length)).ids, query.slice(0, length)).toEqual(['song']);
    }
  });
  fc.assert(property, seeded(200));
});

test('results are grouped, cover composers and folders, and follow changes', async () => {
  const { library, air, etude, twoStep } = await livedIn();
  expect(library.search(' a ')).toBeUndefined();
  expect(library.search('tud')).toMatchObject({ catalog: ['catalog-study'], myMidi: [etude] });
  expect(library.search('tester').catalog).toHaveLength(2);
  expect(library.search('rags').myMidi).toEqual([twoStep, etude]);
  await library.editSong(air, { title: 'Glad Rags' });
  await library.deleteSongs([etude]);
  expect(library.search('rags').myMidi).toEqual([twoStep, air]);
});

test('a song titled by its track is still found by the name of its file', async () => {
  const install = await launched();
  await install.import(incoming('Sonata_op2_no1-Take 3.mid', tune(1, 'Take 3, Op. 2')));
  const titlesFor = (query) => install.titles(install.library.search(query).myMidi);
  expect(titlesFor('sonata op 2 no 1')).toEqual(['Take 3, Op. 2']);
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
  await library.deleteSongs([ids[0]]);
  expect(library.search('rag').myMidi).toEqual(ids.slice(1));
});

async function withCatalog(pieces) {
  const install = new Install();
  Object.entries(pieces).forEach(([id, fields], at) =>
    install.backend.addPiece(id, tune(at), fields),
  );
  await install.launch();
  const find = (query) =>
    install.library.search(query).catalog.join(' ').replaceAll('catalog-', '');
  return Object.assign(install, { find });
}

test('a composer comes before a title that names him, and a famous piece before others', async () => {
  const mozart = { composer: 'W. A. Mozart', composerName: 'Wolfgang Amadeus Mozart' };
  const { find } = await withCatalog({
    lesson: { title: 'Mozart Waltz', composer: 'M. Clementi' },
    gigue: { title: 'Gigue', ...mozart, key: 'G major' },
    rondo: { title: 'Rondo alla Turca', ...mozart, fame: 3, aliases: ['Turkish March'] },
    carol: { title: 'Silent Night', genre: 'Hymns', tags: ['christmas'] },
  });
  expect(find('mozart')).toBe('rondo gigue lesson');
  const queries = ['wolfgang', 'turkish march', 'mozart in g major', 'xmas carols', 'hymn'];
  expect(queries.map(find)).toEqual(['rondo gigue', 'rondo', 'gigue', 'carol', 'carol']);
});

test('the movements of a work stay in order, whichever is best known', async () => {
  const movement = (movement, fame) => ({
    title: `Tempest: ${'I'.repeat(movement)}.`,
    workId: 'tempest',
    movement,
    fame,
  });
  const { find } = await withCatalog({ a: movement(1, 1), b: movement(2, 0), c: movement(3, 3) });
  expect([find('tempest'), find('tempest 2nd movement')]).toEqual(['a b c', 'b']);
});

test('a piece shows once, and offline the version that can play comes first', async () => {
  const { find, library, backend, catalog } = await withCatalog({
    famous: { title: 'Waltz in A', fame: 3 },
    best: { title: 'Waltz in B' },
    lesser: { title: 'Farewell Waltz', versionOf: 'best' },
  });
  expect([find('waltz'), find('farewell')]).toEqual(['famous best', 'best']);
  await library.fetch('catalog-lesser');
  backend.offline = true;
  await catalog.refresh();
  expect(find('waltz')).toBe('lesser famous');
});

test('near misses in the catalog do not stand above an import that has every word', async () => {
  const install = await withCatalog({ liszt: { title: 'Hungarian Rhapsody' } });
  const query = 'bohemian rhapsody';
  expect(install.library.search(query)).toMatchObject({
    catalog: ['catalog-liszt'],
    isExact: false,
  });
  const myMidi = await install.importTitles('Bohemian Rhapsody');
  expect(install.library.search(query)).toMatchObject({ catalog: [], myMidi, isExact: true });
});

test('recent searches are few, newest first, and each there once', () => {
  const typed = [
    'one',
    'Für Elise',
    'chop',
    'two',
    'three',
    ' chopin  waltz ',
    'four',
    'fur elise',
  ];
  expect(typed.reduce(withRecentSearch, [])).toEqual([
    'fur elise',
    'four',
    'chopin waltz',
    'three',
    'two',
  ]);
});

test('a piece with the typed title comes before one that has it as another name', () => {
  const index = new SearchIndex();
  const song = { composers: [], labels: [], popularity: 4 };
  index.add({ ...song, id: 'hymn', names: ['Joyful, Joyful', 'Ode to Joy'] });
  index.add({ ...song, id: 'ode', names: ['Ode to Joy'] });
  expect(index.find('ode to joy').ids).toEqual(['ode', 'hymn']);
});

test('a mood finds what its station would play', () => {
  const piece = { composer: 'A. Nobody', genre: 'Romantic', durationMs: 90_000 };
  const search = searchOver([
    { ...piece, id: 'polka', title: 'Unter Donner und Blitz', notesPerSecond: 13, fame: 2 },
    { ...piece, id: 'nocturne', title: 'Nocturne', notesPerSecond: 4 },
    { ...piece, id: 'drill', title: 'Scales', notesPerSecond: 4, genre: 'Studies' },
  ]);
  const idsOf = (query) => search(query).map(({ id }) => id);
  expect(['dinner music', 'relaxing piano', 'famous'].map(idsOf)).toEqual([
    ['nocturne'],
    ['nocturne'],
    ['polka'],
  ]);
});
