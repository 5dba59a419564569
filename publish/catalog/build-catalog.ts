import pLimit from 'p-limit';
import { groupBy } from '../../src/runtime/grouping';
import { openArchive, type ArchiveOptions } from './archive';
import { isSameMusic } from './likeness';
import { COMPOSER_LIST, listComposers, listPieces } from './mutopia';
import { programmeOf } from './programme';
import { readPiece, type ArchivePiece, type LeftOut } from './read-piece';
import { writeCatalog, type CatalogPiece, type Published } from './write-catalog';

/** The archive is run by volunteers. */
const REQUESTS_AT_ONCE = 4;
const FAULTS: readonly LeftOut['reason'][] = ['no-description', 'no-midi', 'unreadable-midi'];
/** More faulty pieces than both of these mean that the archive has changed, not the pieces. */
const MOST_FAULTS = 5;
const MOST_FAULTY_FRACTION = 0.1;

export interface BuildOptions extends ArchiveOptions {
  /** The folder that gets `catalog/`. */
  readonly out: string;
  onProgress?(piecesRead: number, pieceCount: number): void;
}

export interface Build extends Published {
  readonly leftOut: readonly LeftOut[];
}

/** A tune that goes by two names is looked for under both, so its name or opus must match too. */
const isTwin = (a: ArchivePiece, b: ArchivePiece): boolean =>
  (a.title === b.title || (a.opus !== '' && a.opus === b.opus)) &&
  a.movements.length === b.movements.length &&
  a.movements.every(({ notes }, index) => isSameMusic(notes, b.movements[index]!.notes));

/** Reads the whole archive before it writes anything, so a failure leaves the catalog as it was. */
export async function buildCatalog(options: BuildOptions): Promise<Build> {
  const archive = openArchive(options);
  const listed = await listPieces(archive);
  const composers = await listComposers(archive);

  const limit = pLimit(REQUESTS_AT_ONCE);
  let piecesRead = 0;
  const readings = await limit
    .map(listed, async (piece) => {
      const reading = await readPiece(archive, piece);
      options.onProgress?.(++piecesRead, listed.length);
      return reading;
    })
    .finally(() => limit.clearQueue());

  const leftOut = readings.flatMap((reading) => reading.leftOut);
  const faults = leftOut.filter(({ reason }) => FAULTS.includes(reason));
  const wanted = listed.length - leftOut.filter(({ reason }) => reason === 'not-for-piano').length;
  const mostFaults = Math.max(MOST_FAULTS, MOST_FAULTY_FRACTION * wanted);
  if (faults.length > mostFaults) {
    throw new Error(
      `${faults.length} of ${wanted} pieces have missing or damaged files, such as ${faults[0]!.leftOut}.`,
    );
  }

  const pieces = readings.flatMap((reading) => reading.piece ?? []);
  const unnamed = pieces.filter((piece) => !composers.has(piece.composer));
  if (unnamed.length > mostFaults) {
    throw new Error(
      `${COMPOSER_LIST} lacks the composers of ${unnamed.length} pieces, such as ${unnamed[0]!.composer}.`,
    );
  }

  const catalog: CatalogPiece[] = [];
  for (const [code, byComposer] of groupBy(pieces, (piece) => piece.composer)) {
    const distinct: ArchivePiece[] = [];
    for (const piece of byComposer) {
      // The older piece stays, so that a new edition never takes a published id away.
      const twin = distinct.find((older) => isTwin(piece, older));
      if (twin) leftOut.push({ leftOut: piece.folder, reason: 'same-music', detail: twin.folder });
      else distinct.push(piece);
    }
    catalog.push(...programmeOf(distinct, composers.get(code) ?? { name: code }));
  }
  return { ...(await writeCatalog(options.out, catalog)), leftOut };
}
