import { beforeAll, expect, test } from 'vitest';
import { searchOver } from '../../dev/tools/search-over';
import { plainText } from '../../src/catalog/order';
import { listedPieceOf } from '../../src/library/songs/catalog-songs';
import { builtCatalog } from '../support/built-catalog';
import { QUERIES } from './queries';

let pieces, search;
beforeAll(async () => {
  pieces = (await builtCatalog()).map(({ record }) => listedPieceOf(record));
  search = searchOver(pieces);
});

const keystrokesOf = (query) =>
  Array.from(query, (_, at) => query.slice(0, at + 1)).filter((typed) => typed.trim().length > 1);

test('every query has its piece among the first three', () => {
  const isMeant = (pattern) => (piece) =>
    pattern.test(plainText(`${piece.composer} ${piece.title}`));
  const missed = QUERIES.filter(
    ({ query, pattern }) => !search(query).slice(0, 3).some(isMeant(pattern)),
  );
  expect(QUERIES.length).toBeGreaterThan(200);
  expect(missed.map(({ query }) => query)).toEqual([]);
});

test('the list is never empty on the way to one of them', () => {
  const keystrokes = QUERIES.flatMap(({ query }) => keystrokesOf(query));
  expect(keystrokes.filter((typed) => search(typed).length === 0)).toEqual([]);
});

test('its composer and title find each piece among the first three, in its best version', () => {
  const missed = pieces.filter(({ composer, title, catalogId, versionOf = catalogId }) =>
    search(`${composer} ${title}`)
      .slice(0, 3)
      .every((found) => found.catalogId !== versionOf),
  );
  // The tune "Luther" by Luther says no more than the composer's name does.
  expect(missed.filter(({ title, composer }) => !composer.includes(title))).toEqual([]);
});

test('"mozart" lists Mozart first', () => {
  expect(
    new Set(
      search('mozart')
        .slice(0, 10)
        .map(({ composer }) => composer),
    ),
  ).toEqual(new Set(['W. A. Mozart']));
});
