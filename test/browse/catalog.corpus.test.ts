import { beforeAll, expect, test } from 'vitest';
import { simulateStation } from '../../dev/tools/station/simulate';
import { mean } from '../../publish/fitting/statistics';
import { CatalogBrowser } from '../../src/library/browse/catalog-browser';
import { outlineOf } from '../../src/library/browse/outline';
import { THEME_NAMES } from '../../src/library/browse/themes';
import { movementTitleOf } from '../../src/library/browse/works';
import { listedPieceOf } from '../../src/library/songs/catalog-songs';
import { readScore } from '../../src/music/read-score';
import { builtCatalog } from '../support/built-catalog';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const DRILLS = /Hanon|Czerny|Diabelli|Clementi.*Op\. 42|Exercises/;
const OCCASIONS = /Christmas|Wedding|Bridal|Birthday|Funeral|Silent Night|Jingle|Anthem|Spangled/;

let browser;
/** Each piece's length and notes a second, counted from its file and not taken from the index. */
const measured = new Map();

beforeAll(async () => {
  const entries = await builtCatalog();
  browser = new CatalogBrowser(entries.map(({ record }) => listedPieceOf(record)));
  for (const { record, bytes } of entries) {
    const { noteOns, durationMs } = readScore(bytes);
    const seconds = durationMs / 10 / (record.suggestedTempoPct ?? 100);
    measured.set(record.catalogId, { seconds, pace: noteOns / seconds });
  }
}, 600_000);

const play = (name, minutes, seed) => simulateStation(browser.station(name), minutes, seed);
const nameOf = ({ composer, title }) => `${composer}: ${title}`;
const paceOf = ({ catalogId }) => measured.get(catalogId).pace;
const steps = (pieces, measure) => pieces.slice(1).map((piece, at) => measure(pieces[at], piece));
const repeatsIn = (pieces) => pieces.filter((piece, at) => pieces.indexOf(piece) < at).map(nameOf);

test.each(SEEDS)('four hours of dinner, seed %i: no drill, no repeat and nothing fast', (seed) => {
  const pieces = play('dinner', 240, seed);
  expect(pieces.filter(({ genre }) => genre === 'Studies')).toEqual([]);
  expect(pieces.map(nameOf).filter((name) => DRILLS.test(name) || OCCASIONS.test(name))).toEqual(
    [],
  );
  expect(repeatsIn(pieces)).toEqual([]);
  expect(pieces.filter((piece) => paceOf(piece) > 10).length).toBeLessThanOrEqual(1);
});

test.each(SEEDS)('lively is half as fast again as dinner, seed %i', (seed) => {
  const [lively, dinner] = ['lively', 'dinner'].map((it) => mean(play(it, 240, seed).map(paceOf)));
  expect(lively / dinner).toBeGreaterThan(1.5);
});

test.each(SEEDS)('christmas fills 90 minutes with no repeat, seed %i', (seed) => {
  expect(repeatsIn(play('christmas', 90, seed))).toEqual([]);
});

test.each(THEME_NAMES)('%s has an hour of music', (name) => {
  expect(repeatsIn(play(name, 60, 1))).toEqual([]);
});

test.each(['dinner', 'familiar', 'quiet', 'lively'])(
  '%s favours known pieces, varies its composers and keeps an even loudness',
  (name) => {
    const evenings = SEEDS.map((seed) => play(name, 120, seed));
    const meanStep = (measure) => mean(evenings.flatMap((pieces) => steps(pieces, measure)));
    expect(mean(evenings.flat().map(({ fame }) => Number(fame >= 2)))).toBeGreaterThan(0.5);
    expect(meanStep((one, next) => Number(one.composer === next.composer))).toBeLessThan(0.02);
    expect(meanStep((one, next) => Math.abs(one.loudness - next.loudness))).toBeLessThan(7);
  },
);

test('the genres list each piece once, as do the composers, and no movement repeats its work', () => {
  const expected = browser.versions.best.map(({ id }) => id).sort();
  const listedIn = (groups) => groups.flatMap(({ pieces }) => outlineOf(pieces, browser).songIds);
  expect(listedIn(browser.genres()).sort()).toEqual(expected);
  const isBest = (id) => browser.versions.bestOf(id) === id;
  expect(listedIn(browser.composers()).filter(isBest).sort()).toEqual(expected);
  const movements = browser.versions.best.filter((piece) => browser.workOf(piece));
  expect(movements.filter((it) => movementTitleOf(it) === it.title).map(nameOf)).toEqual([]);
});
