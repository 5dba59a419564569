import { plainText } from '../../../src/catalog/order';
import { groupBy } from '../../../src/runtime/grouping';
import type { CatalogPiece } from '../write-catalog';
import { COMPOSERS } from './tables/composers';

const BY_SPELLING = new Map(
  COMPOSERS.flatMap(([composer, composerName, composerYears, ...spellings]) =>
    [composer, ...spellings].map(
      (spelling) => [plainText(spelling), { composer, composerName, composerYears }] as const,
    ),
  ),
);

export const nameInRows = (spelling: string): string =>
  BY_SPELLING.get(plainText(spelling))?.composer ?? spelling;

/** Gives all of a composer's pieces one spelling of the name, one full name and one pair of years. */
export function withComposers(pieces: readonly CatalogPiece[]): CatalogPiece[] {
  return [...groupBy(pieces, ({ composer }) => plainText(composer))].flatMap(
    ([spelling, theirs]) => {
      const composer = BY_SPELLING.get(spelling) ?? {
        composer: theirs[0]!.composer,
        composerName: theirs.find((piece) => piece.composerName)?.composerName,
        composerYears: theirs.find((piece) => piece.composerYears)?.composerYears,
      };
      return theirs.map((piece) => ({ ...piece, ...composer }));
    },
  );
}
