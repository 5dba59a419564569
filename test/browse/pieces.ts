import { CatalogBrowser } from '../../src/library/browse/catalog-browser';
import { listedPieceOf } from '../../src/library/songs/catalog-songs';
import { SAMPLE_RECORD } from '../support/fake-catalog-client';

/** A browser over the spec's bare record, once for each `catalogId`, with these fields added. */
export const browserOf = (fieldsById) =>
  new CatalogBrowser(
    Object.entries(fieldsById).map(([catalogId, fields]) =>
      listedPieceOf({ ...SAMPLE_RECORD, catalogId, title: catalogId, ...fields }),
    ),
  );

/** `count` pieces for `browserOf`, named `p0`, `p1` and so on. */
export const numbered = (count, fieldsOf = () => ({})) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`p${at}`, fieldsOf(at)]));

export const catalogIds = (songIds) => songIds.map((id) => id.replace('catalog-', ''));
