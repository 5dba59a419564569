import { expect, test } from 'vitest';
import { FACTS } from '../../publish/catalog/details/facts';
import { LESSER_VERSIONS } from '../../publish/catalog/details/tables/lesser-versions';
import { SONGS } from '../../publish/catalog/details/tables/songs';
import { isNamedBy } from '../../publish/catalog/title';
import { plainText, surnameOf } from '../../src/catalog/order';
import { groupBy } from '../../src/runtime/grouping';
import { builtCatalog } from '../support/built-catalog';

const entries = (await builtCatalog()).map(({ record }) => record);
const byId = new Map(entries.map((entry) => [entry.catalogId, entry]));
const best = entries.filter((entry) => !entry.versionOf);

test('there are 1,500 different pieces, in every genre', () => {
  expect(best.length).toBeGreaterThanOrEqual(1500);
  const byGenre = groupBy(best, (entry) => entry.genre);
  for (const genre of ['Baroque', 'Classical', 'Romantic', 'Folk', 'Hymns', 'Ragtime']) {
    expect(byGenre.get(genre).length, genre).toBeGreaterThanOrEqual(20);
  }
});

test('every entry has a name of its own, its credit and its measures', () => {
  const byName = groupBy(entries, (entry) => plainText(`${entry.composer} ${entry.title}`));
  expect([...byName.values()].filter(({ length }) => length > 1)).toEqual([]);
  for (const entry of entries) {
    expect
      .soft(entry.title)
      .not.toMatch(/&amp;|undefined|hymntune|-(dur|moll)|Opus|\s\s|[#_]|\s$/i);
    expect.soft(entry, entry.catalogId).toMatchObject({
      license: expect.stringMatching(/^(Public Domain|Creative Commons Attribution)/),
      attribution: expect.any(String),
      fame: expect.any(Number),
      notesPerSecond: expect.any(Number),
      loudness: expect.any(Number),
    });
  }
});

test('no composer is there twice, and those of well-known pieces have full names', () => {
  const byLife = groupBy(entries, (entry) => `${surnameOf(entry.composer)} ${entry.composerYears}`);
  for (const [life, theirs] of byLife) {
    expect.soft(new Set(theirs.map((entry) => entry.composer)).size, life).toBe(1);
  }
  const unnamed = entries.filter((entry) => entry.fame > 1 && !entry.composerName);
  expect(new Set(unnamed.map((entry) => entry.composer))).toEqual(
    new Set(['Anonymous', 'Traditional']),
  );
});

test('every line of the tables names a piece', () => {
  const bySurname = groupBy(entries, (entry) => surnameOf(entry.composer));
  for (const [surname, lines] of [...Object.entries(FACTS), [undefined, SONGS]]) {
    const titles = (surname ? bySurname.get(surname) : entries).map((entry) => entry.title);
    const isUsed = (words) => !words || titles.some((title) => isNamedBy(title, words));
    expect
      .soft(
        Object.keys(lines).filter((words) => !isUsed(words)),
        surname,
      )
      .toEqual([]);
  }
  expect(
    Object.entries(LESSER_VERSIONS)
      .flat(2)
      .filter((id) => !byId.has(id)),
  ).toEqual([]);
});

test('a lesser version leads straight to the best one', () => {
  const lesser = entries.filter((entry) => entry.versionOf);
  expect(lesser.filter((entry) => !best.includes(byId.get(entry.versionOf)))).toEqual([]);
});

// prettier-ignore
test.each([
  'Für Elise', 'Clair de lune', 'The Entertainer', 'Blue Danube', 'BWV 846', 'Anh. 114', 'Troldhaugen', 'Träumerei',
  'alla Turca', 'Great Gate', 'Amazing Grace', 'Joy to the World', 'Symphony No. 5', 'Canon in D',
])('%s shows once', (words) => {
  expect(best.filter((entry) => isNamedBy(entry.title, words))).toHaveLength(1);
});

test('the movements of each work begin with its title, and no two have one number', () => {
  const inWorks = entries.filter((entry) => entry.workId);
  for (const [workId, movements] of groupBy(inWorks, (entry) => entry.workId)) {
    const [{ workTitle, movementCount }] = movements;
    const fitting = movements.filter(
      ({ title, movement }) => title.startsWith(`${workTitle}: `) && movement <= movementCount,
    );
    expect
      .soft(new Set(fitting.map((entry) => entry.movement)).size, workId)
      .toBe(movements.length);
  }
});

// prettier-ignore
test.each([
  ['BWV 816', 7, 'I. Allemande, II. Courante, III. Sarabande, IV. Gavotte, V. Bourrée, VI. Loure, VII. Gigue'],
  ['BWV 830', 7, 'I. Toccata, II. Allemande, III. Corrente, V. Sarabande, VI. Tempo di Gavotta, VII. Gigue'],
  ['Moonlight', 3, 'I. Adagio sostenuto, II. Allegretto, III. Presto agitato'],
  ['Tempest', 3, 'I. Largo – Allegro, II. Adagio'],
])('%s has %i movements, and those in the catalog come once each, in order', (work, count, names) => {
  const movements = best.filter((entry) => isNamedBy(entry.title, work));
  expect(movements.map((entry) => entry.title.split(': ').at(-1)).join(', ')).toBe(names);
  expect(movements[0].movementCount).toBe(count);
});

test('teaching books are studies, and concert études are not', () => {
  const genresOf = (pattern) =>
    new Set(
      entries
        .filter((entry) => pattern.test(`${entry.composer} ${entry.title}`))
        .map((entry) => entry.genre),
    );
  expect(genresOf(/Hanon|Czerny|Diabelli|Clementi.*Op\. 42/)).toEqual(new Set(['Studies']));
  expect(genresOf(/(Chopin|Liszt|Scriabin).*Étude/)).toEqual(new Set(['Romantic']));
});
