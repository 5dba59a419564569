import { expect, test } from 'vitest';
import { bestKnownComposers, composersMatching } from '../../src/library/browse/composers';
import { outlineOf } from '../../src/library/browse/outline';
import { movementTitleOf } from '../../src/library/browse/works';
import { describeMissing, describeMovements } from '../../src/ui/catalog/work-wording';
import { browserOf, catalogIds, numbered } from './pieces';

const movement = (number, fields) => ({
  ...{ workId: 'op27', workTitle: 'Sonata No. 14', movement: number, movementCount: 3 },
  title: `Sonata No. 14: Movement ${number}`,
  ...fields,
});
const firstGenre = (browser, isDownloaded) =>
  outlineOf(browser.genres()[0].pieces, browser, isDownloaded);

test('a piece is listed once, in its best version, and no mistake in the index hides one', () => {
  const browser = browserOf({
    best: {},
    second: { versionOf: 'best' },
    third: { versionOf: 'second' },
    orphan: { versionOf: 'gone' },
    itself: { versionOf: 'itself' },
    hen: { versionOf: 'egg' },
    egg: { versionOf: 'hen' },
  });
  const listed = ['best', 'orphan', 'itself', 'hen', 'egg'];
  expect(catalogIds(firstGenre(browser).songIds)).toEqual(listed);
  expect(catalogIds(browser.versions.of('catalog-third'))).toEqual(['best', 'second', 'third']);
});

test('offline, a downloaded lesser version comes first in place of the best one', () => {
  const browser = browserOf({ air: {}, best: {}, lesser: { versionOf: 'best' } });
  const { songIds, headings } = firstGenre(browser, (id) => id === 'catalog-lesser');
  expect(catalogIds(songIds)).toEqual(['lesser', 'air']);
  expect(headings).toMatchObject([
    { kind: 'on-device', before: 0 },
    { kind: 'composer', before: 1 },
  ]);
});

test('a work has one heading, with its movements in order under it', () => {
  const browser = browserOf({ rondo: {}, third: movement(3), first: movement(1), waltz: {} });
  const { songIds, headings, movementIds } = firstGenre(browser);
  expect(catalogIds(songIds)).toEqual(['rondo', 'first', 'third', 'waltz']);
  expect(catalogIds([...movementIds])).toEqual(['first', 'third']);
  expect(headings.slice(1)).toMatchObject([{ before: 1, work: { title: 'Sonata No. 14' } }]);
  expect(movementTitleOf(movement(3))).toBe('Movement 3');
});

test.each([
  [[1, 2, 3], 3, '3 movements', undefined],
  [[1, 3], 3, '2 of 3 movements', 'Movement 2 is missing'],
  [[2], 4, '1 of 4 movements', 'Movements 1, 3 and 4 are missing'],
  [[7], 13, '1 of 13 movements', 'The others are missing'],
])('a work with movements %j of %i says what is missing', (numbers, count, has, lacks) => {
  const pieces = numbered(numbers.length, (at) => movement(numbers[at], { movementCount: count }));
  const work = browserOf(pieces).workOf({ workId: 'op27' });
  expect([describeMovements(work), describeMissing(work)]).toEqual([has, lacks]);
});

test('the pieces of an album stand under its title, unless there is only one', () => {
  const album = (composer) => ({ composer, workTitle: 'Preludes' });
  const browser = browserOf({ a: album('Chopin'), b: album('Chopin'), c: album('Debussy') });
  expect(describeMovements(browser.workOf(album('Chopin')))).toBe('2 pieces');
  expect(catalogIds([...firstGenre(browser).movementIds])).toEqual(['a', 'b']);
});

test('a movement in two versions counts once', () => {
  const browser = browserOf({ a: movement(1), b: movement(1, { versionOf: 'a' }), c: movement(2) });
  expect(browser.workOf({ workId: 'op27' })).toMatchObject({
    songIds: ['catalog-a', 'catalog-c'],
    missing: [3],
  });
});

test('a work in an index from 1.1.0 takes its title from its movements', () => {
  const old = (number, name) => ({ workId: 'w', movement: number, title: `Suite in D: ${name}` });
  const browser = browserOf({ a: old(1, 'I. Allemande'), b: old(2, 'II. Gigue') });
  expect(browser.workOf({ workId: 'w' })).toMatchObject({ title: 'Suite in D', missing: [] });
  expect(movementTitleOf(old(2, 'II. Gigue'))).toBe('II. Gigue');
});

test('a long list opens with its most famous pieces, by different composers where it can', () => {
  const famous = { p0: 'Bach', p1: 'Bach', p2: 'Handel' };
  const fieldsOf = (at) => ({ composer: famous[`p${at}`] ?? 'Rameau', fame: [3, 3, 3, 1][at] });
  const { bestKnownIds } = firstGenre(browserOf(numbered(20, fieldsOf)));
  expect(catalogIds(bestKnownIds)).toEqual(['p0', 'p2', 'p1', 'p3']);
  expect(firstGenre(browserOf(numbered(6, fieldsOf))).bestKnownIds).toEqual([]);
});

test('composers have their full names and dates, and are found by any of their names', () => {
  const composers = browserOf({
    a: { composer: 'C. P. E. Bach' },
    b: { composerName: 'Johann Sebastian Bach', composerYears: '1685–1750', fame: 3 },
    c: { composer: 'F. Chopin', composerName: 'Frédéric Chopin', fame: 1 },
  }).composers();
  const found = (typed) => composersMatching(composers, typed).map(({ fullName }) => fullName);
  expect(found('bach')).toEqual(['C. P. E. Bach', 'Johann Sebastian Bach']);
  expect(found('JS Bach')).toEqual(['Johann Sebastian Bach']);
  expect(found('frederic cho')).toEqual(['Frédéric Chopin']);
  expect(bestKnownComposers(composers, 3)).toMatchObject([{ years: '1685–1750' }, { renown: 6 }]);
});
