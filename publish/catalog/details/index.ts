import { readScore } from '../../../src/music/read-score';
import { withTuneRepeated } from '../in-verses';
import type { CatalogPiece } from '../write-catalog';
import { withComposers } from './composers';
import { withFacts } from './facts';
import { keyOfPiece } from './key';
import { measuresOf } from './measures';
import { periodOf } from './period';
import { withVersions } from './versions';
import { withWorks } from './works';

function withDetailsFromNotes(piece: CatalogPiece): CatalogPiece {
  const score = readScore(piece.midi);
  const heard = { ...piece, key: keyOfPiece(piece, score), period: periodOf(piece, score) };
  return { ...heard, ...measuresOf(heard, score) };
}

/**
 * Fills in what no source can know alone. The pieces come in a list for each source, with the source
 * of the better versions first. Those that an earlier run published may be among them, so running
 * this again on its own result changes nothing.
 */
export function withDetails(bySource: readonly (readonly CatalogPiece[])[]): CatalogPiece[] {
  const sourceRanks = new Map(
    bySource.flatMap((pieces, rank) => pieces.map(({ catalogId }) => [catalogId, rank] as const)),
  );
  const rankOf = ({ catalogId }: CatalogPiece): number => sourceRanks.get(catalogId)!;
  const pieces = withComposers(bySource.flat()).map(withFacts);
  return withWorks(withVersions(pieces, rankOf), rankOf)
    .map(withTuneRepeated)
    .map(withDetailsFromNotes);
}
