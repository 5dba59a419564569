import type { CatalogEntry } from '../../src/catalog/catalog';
import { openArchive, type ArchiveOptions } from './archive';
import { withDetails } from './details';
import type { LeftOut, Reading, Source } from './source';
import { SOURCES } from './sources';
import {
  publishedEntries,
  publishedPieces,
  writeCatalog,
  type CatalogPiece,
  type Published,
} from './write-catalog';

/** If more pieces than this are missing, the source itself has probably changed or failed. */
const MOST_LOST = 5;

export interface BuildOptions extends Omit<ArchiveOptions, 'from'> {
  /** The folder or site of each source that is to be read, by the name of the source's option. */
  readonly locations: Readonly<Record<string, string | undefined>>;
  /** The folder that gets `catalog/`. */
  readonly out: string;
  readonly sources?: readonly Source[];
  onProgress?(source: Source, piecesRead: number, pieceCount: number): void;
}

/** A source that was not read, so that the catalog keeps the entries that it had from it. */
export interface NotRead {
  readonly notRead: string;
  /** Why it could not be read. It is undefined for a source that was not named. */
  readonly failure?: string;
  readonly kept: number;
}

export interface Build extends Published {
  readonly leftOut: readonly LeftOut[];
  readonly notRead: readonly NotRead[];
}

/** Reads one source, given the entries that the catalog has from it. */
async function readSource(
  source: Source,
  published: readonly CatalogEntry[],
  options: BuildOptions,
): Promise<Reading | undefined> {
  const from = source.option ? options.locations[source.option] : source.home;
  if (from === undefined) return undefined;
  const archive = openArchive({ ...options, from });
  const { pieces, leftOut } = await source.read(archive, options.onProgress?.bind(options, source));

  if (pieces.length === 0) throw new Error(`${from} has no pieces to publish.`);

  const ids = new Set(pieces.map(({ catalogId }) => catalogId));
  const absent = published.filter(({ catalogId }) => !ids.has(catalogId));
  if (absent.length > MOST_LOST) {
    throw new Error(
      `${absent.length} of its ${published.length} pieces are missing or damaged, such as ${absent[0]!.catalogId}.`,
    );
  }
  const kept = absent.filter(({ catalogId }) =>
    leftOut.some(({ keepsId }) => keepsId && `${catalogId}-`.startsWith(`${keepsId}-`)),
  );
  return { pieces: [...pieces, ...(await publishedPieces(options.out, kept))], leftOut };
}

/** Reads every source before it writes anything, so a run that is cut off changes nothing. */
export async function buildCatalog(options: BuildOptions): Promise<Build> {
  const before = [...(await publishedEntries(options.out)).values()];
  const bySource: (readonly CatalogPiece[])[] = [];
  const leftOut: LeftOut[] = [];
  const notRead: NotRead[] = [];
  for (const source of options.sources ?? SOURCES) {
    const published = before.filter(({ catalogId }) => catalogId.startsWith(source.idPrefix));
    const reading = await readSource(source, published, options).catch((error: Error) => error);
    if (reading && 'pieces' in reading) {
      bySource.push(reading.pieces);
      leftOut.push(...reading.leftOut);
    } else {
      bySource.push(await publishedPieces(options.out, published));
      notRead.push({ notRead: source.name, failure: reading?.message, kept: published.length });
    }
  }
  return { ...(await writeCatalog(options.out, withDetails(bySource))), leftOut, notRead };
}
