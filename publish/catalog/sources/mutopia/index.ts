import { groupBy } from '../../../../src/runtime/grouping';
import type { Archive } from '../../archive';
import type { OnProgress, Reading, Source } from '../../source';
import type { CatalogPiece } from '../../write-catalog';
import { catalogPiecesOf } from './catalog-pieces';
import { isSameMusic } from './likeness';
import { OTHER_SCORINGS } from './other-scorings';
import { listPieces, MUTOPIA_SITE } from './piece-list';
import { readPiece, type ArchivePiece } from './read-piece';

/** A tune that goes by two names is looked for under both, so its name or opus must match too. */
const isTwin = (a: ArchivePiece, b: ArchivePiece): boolean =>
  // A piece for other instruments is arranged here, so it is never the same as a keyboard edition.
  [a, b].every(({ number }) => !(number in OTHER_SCORINGS)) &&
  (a.title === b.title || (a.opus !== '' && a.opus === b.opus)) &&
  a.movements.length === b.movements.length &&
  a.movements.every(({ notes }, index) => isSameMusic(notes, b.movements[index]!.notes));

async function read(archive: Archive, onProgress?: OnProgress): Promise<Reading> {
  const listed = await listPieces(archive);

  let piecesRead = 0;
  const readings = await Promise.all(
    listed.map(async (piece) => {
      const reading = await readPiece(archive, piece);
      onProgress?.(++piecesRead, listed.length);
      return reading;
    }),
  );

  const leftOut = readings.flatMap((reading) => reading.leftOut);
  const pieces = readings.flatMap((reading) => reading.piece ?? []);
  const catalog: CatalogPiece[] = [];
  for (const byComposer of groupBy(pieces, (piece) => piece.composerCode).values()) {
    const distinct: ArchivePiece[] = [];
    for (const piece of byComposer) {
      // The older piece stays, so that a new edition never takes a published id away.
      const twin = distinct.find((older) => isTwin(piece, older));
      if (twin) leftOut.push({ leftOut: piece.folder, reason: 'same-music', detail: twin.folder });
      else distinct.push(piece);
    }
    catalog.push(...catalogPiecesOf(distinct));
  }
  return { pieces: catalog, leftOut };
}

export const mutopia: Source = {
  name: 'The Mutopia Project',
  idPrefix: 'mutopia-',
  option: 'from',
  home: MUTOPIA_SITE,
  read,
};
