import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { searchOver } from '../../dev/tools/search-over';
import { readIndex } from '../../src/catalog/read-index';
import { CatalogBrowser } from '../../src/library/browse/catalog-browser';
import { THEMES } from '../../src/library/browse/themes';
import { listedPieceOf } from '../../src/library/songs/catalog-songs';
import { lengthWithVersesMs } from '../../src/music/verses/verse-choice';
import { pieceDetailsSchema } from '../../src/storage/piece-details';
import { SAMPLE_RECORD } from '../support/fake-catalog-client';
import { seeded } from '../support/seeded';

const IDS = ['a', 'b', 'c', 'd'];
const SOUND_RECORD = {
  ...SAMPLE_RECORD,
  catalogId: 'sound',
  title: 'Gavotte',
  workId: 'a',
  movement: 1,
};

const number = fc.constantFrom(0, -1, 1, 2, 0.5, 1e9, 1e308);
const name = fc.constantFrom(...IDS, '', ' ', '.', '(', '__proto__', 'constructor', 'christmas');
const verses = fc.record({
  count: number,
  withWords: number,
  verseMs: number,
  breathMs: number,
  introductionMs: number,
});
const fields = fc.dictionary(
  fc.constantFrom(...Object.keys(pieceDetailsSchema.entries)),
  fc.oneof(
    number,
    name,
    name,
    fc.array(name),
    verses,
    fc.string({ unit: 'binary' }),
    fc.jsonValue(),
  ),
  { maxKeys: 5 },
);
/** These make works with odd numbering, and versions that point at themselves or at each other. */
const links = fc.record(
  { versionOf: name, workId: name, workTitle: name, movement: number, movementCount: number },
  { requiredKeys: [] },
);
const records = fc.tuple(
  ...IDS.map((catalogId) =>
    fc
      .tuple(links, fields)
      .map((changes) => Object.assign({ ...SAMPLE_RECORD, catalogId }, ...changes)),
  ),
);

test('whatever other records hold, the catalog can be browsed and a sound one is found', async () => {
  const property = fc.asyncProperty(records, async (others) => {
    const pieces = (await readIndex([SOUND_RECORD, ...others], new ManualClock())).map(
      listedPieceOf,
    );
    const sound = pieces.find(({ catalogId }) => catalogId === 'sound');
    const browser = new CatalogBrowser(pieces);
    expect(browser.genres().flatMap((genre) => genre.pieces)).toContain(sound);
    expect(browser.composers().flatMap((composer) => composer.pieces)).toContain(sound);
    expect(searchOver(pieces)('gavotte')).toContain(sound);
    for (const theme of Object.keys(THEMES)) expect(browser.station(theme)).toBeDefined();
    for (const piece of pieces) {
      expect(browser.versions.best.map(({ id }) => id)).toContain(browser.versions.of(piece.id)[0]);
      expect(() => [browser.workOf(piece), browser.station(piece.composer)]).not.toThrow();
      expect(lengthWithVersesMs(piece, {})).toBe(piece.durationMs);
    }
  });
  await fc.assert(property, seeded(200));
});
