import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openArchive } from '../../publish/catalog/archive';
import { hymnal } from '../../publish/catalog/sources/hymnal';
import { idOf } from '../../publish/catalog/sources/hymnal/read-hymn';
import { isPerformance } from '../../src/music/performing/perform';
import { readScore } from '../../src/music/read-score';
import { lengthWithVersesMs } from '../../src/music/verses/verse-choice';
import { outsideData } from '../support/outside-data';
import { syllablesOffTheMelody, versesOf, withAllVerses } from './in-verses';

const folder = outsideData('open-hymnal');
const { pieces, leftOut } = await hymnal.read(openArchive({ from: folder }));
const sung = pieces
  .filter(({ verses }) => verses.withWords > 0)
  .map((piece) => ({ ...piece, published: readScore(piece.midi), whole: withAllVerses(piece) }));
const leftOutAs = (wanted) => leftOut.filter(({ reason }) => reason === wanted);
const titlesWhere = (test) => sung.filter(test).map(({ title }) => title);

test('every public-domain hymn is published, and one without its words is listed', () => {
  expect(pieces).toHaveLength(281);
  expect(leftOutAs('not-public-domain')).toHaveLength(20);
  expect(leftOutAs('published-without-words')).toHaveLength(pieces.length - sung.length);
  expect(sung).toHaveLength(280);
});

test('every syllable of every verse falls on a note of the melody', () => {
  expect(titlesWhere(({ whole }) => syllablesOffTheMelody(whole).length > 0)).toEqual([]);
  expect(titlesWhere(({ whole, verses }) => versesOf(whole).length !== verses.withWords)).toEqual(
    [],
  );
});

test('every line that is printed under the melody is sung', () => {
  const lettersOf = (text) => text.replace(/\P{L}/gu, '');
  const names = new Map(readdirSync(folder).map((file) => [idOf(file.slice(0, -4)), file]));
  const lacksALine = ({ catalogId, whole }) => {
    const abc = readFileSync(`${folder}/${names.get(catalogId)}`, 'latin1');
    const printed = abc
      .match(/^\[V: ?S1(V1)?\].*(\r?\n(w:|%).*)+/gm)
      .join('\n')
      .match(/(?<=^w:).*/gm);
    const words = lettersOf(versesOf(whole).join(''));
    return printed.some((line) => !words.includes(lettersOf(line)));
  };
  // These two print music that is no part of a verse.
  expect(titlesWhere(lacksALine)).toEqual([
    'For All the Saints',
    'The Strife Is O’er, the Battle Done',
  ]);
});

test('the index gives the length of any number of verses, and no hymn counts as performed', () => {
  const isMisjudged = ({ published: { durationMs }, whole, verses }) =>
    Math.abs(
      lengthWithVersesMs({ durationMs, verses }, { verses: verses.withWords }) - whole.durationMs,
    ) > 50;
  expect(titlesWhere(isMisjudged)).toEqual([]);
  expect(titlesWhere(({ published }) => isPerformance(published))).toEqual([]);
});

test('the carols alone fill 90 minutes', () => {
  const carols = sung.filter(({ tags }) => tags.includes('christmas'));
  const totalMs = carols.reduce((sum, { published }) => sum + published.durationMs, 0);
  expect(totalMs).toBeGreaterThan(90 * 60_000);
});
