import { plainText, sortKey, surnameOf } from '../../../src/catalog/order';
import { ascending, groupBy } from '../../../src/runtime/grouping';
import { splitTitle } from '../title';
import type { CatalogPiece } from '../write-catalog';
import type { RankOf } from './versions';

const NO_WORK = {
  workId: undefined,
  workTitle: undefined,
  movement: undefined,
  movementCount: undefined,
};

/** Takes the pieces whose titles begin alike, up to the colon. */
function asWork(group: readonly CatalogPiece[]): CatalogPiece[] {
  const pieces = group.toSorted((a, b) => ascending(sortKey(a.title), sortKey(b.title)));
  const first = pieces[0]!;
  const { whole: workTitle, part } = splitTitle(first.title);
  if (!part) return pieces.map((piece) => ({ ...piece, ...NO_WORK }));

  // The queue keeps a work together, even when it shuffles, which is wrong for an album of separate
  // pieces. So a set is a work only where the tables give the number of its pieces.
  const isWork = first.movementCount !== undefined || (part.isMovement && pieces.length > 1);
  if (!isWork) return pieces.map((piece) => ({ ...piece, ...NO_WORK, workTitle }));

  const numbers = pieces.map(({ title }) => splitTitle(title).part?.number);
  const isNumbered = numbers.every(Boolean) && new Set(numbers).size === pieces.length;
  const movements = numbers.map((number, index) => (isNumbered ? number! : index + 1));
  const movementCount = Math.max(first.movementCount ?? 0, ...movements);
  const workId = first.versionOf
    ? first.catalogId
    : plainText(`${surnameOf(first.composer)} ${workTitle}`).replaceAll(' ', '-');
  return pieces.map((piece, index) => ({
    ...piece,
    ...{ workId, workTitle, movement: movements[index], movementCount },
  }));
}

/**
 * Joins movements into works by their titles. The best versions of a work's movements are one work,
 * whichever sources they come from, and each source's lesser versions are another.
 */
export function withWorks(pieces: readonly CatalogPiece[], rankOf: RankOf): CatalogPiece[] {
  const groups = groupBy(pieces, (piece) => {
    const { whole, part } = splitTitle(piece.title);
    return [piece.composer, whole, !part, piece.versionOf && rankOf(piece)].join('\n');
  });
  return [...groups.values()].flatMap(asWork);
}
