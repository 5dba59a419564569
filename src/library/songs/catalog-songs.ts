import type { CatalogEntry } from '../../catalog/catalog';
import { CatalogOrder } from '../../catalog/order';
import { EDITION_FIELDS, type PieceDetails } from '../../storage/piece-details';
import type { SongRecord } from '../../storage/records';
import { CatalogBrowser } from '../browse/catalog-browser';
import type { Library } from '../library';
import type { SavedSongs, SongChange } from './saved-songs';
import { catalogSongId } from './song-id';

/** A piece with all that the catalog says about it. `id` is its song id. */
export interface ListedPiece extends PieceDetails {
  readonly id: string;
  readonly sizeBytes: number;
}

export const listedPieceOf = (entry: CatalogEntry): ListedPiece => ({
  ...entry,
  id: catalogSongId(entry.catalogId),
});

/** A catalog piece's record is a copy of its entry, so it has every field that an entry must have. */
const droppedPieceOf = (record: SongRecord): ListedPiece => ({
  ...(record as SongRecord & PieceDetails),
  sizeBytes: record.fileSizeBytes,
});

export function recordOfEntry(entry: CatalogEntry): SongRecord {
  const { fileUrl, sizeBytes, sha256 = '', ...details } = entry;
  const id = catalogSongId(entry.catalogId);
  return {
    ...details,
    id,
    source: 'catalog',
    fileSizeBytes: sizeBytes,
    sha256,
    downloadState: 'none',
  };
}

/** Each field is there even if the record lacks it, so that none of another edition shows through. */
function editionOf(record: SongRecord): Partial<SongRecord> {
  const fields = Object.keys(EDITION_FIELDS) as (keyof typeof EDITION_FIELDS)[];
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** An index may give no hashes, and then the file's size and length have to tell. */
function isSameEdition(record: SongRecord, entry: CatalogEntry): boolean {
  if (entry.sha256) return entry.sha256 === record.sha256;
  return entry.sizeBytes === record.fileSizeBytes && entry.durationMs === record.durationMs;
}

export function withoutDownload({ fileUri, ...song }: SongRecord): SongRecord {
  return { ...song, downloadState: 'none' };
}

const isDownloaded = (song: SongRecord | undefined): boolean =>
  song?.source === 'catalog' && song.downloadState === 'downloaded';

/** The pieces of the index, and those that it has dropped since they were downloaded. */
export class CatalogSongs {
  private entries = new Map<string, CatalogEntry>();
  private listedPieces?: readonly ListedPiece[];
  private browser?: CatalogBrowser;
  private downloadedPieces?: ReturnType<Library['downloaded']>;

  constructor(private readonly saved: SavedSongs) {}

  setEntries(entries: readonly CatalogEntry[]): void {
    this.entries = new Map(entries.map((entry) => [catalogSongId(entry.catalogId), entry]));
    this.listedPieces = this.browser = this.downloadedPieces = undefined;
  }

  apply({ id, before, after }: SongChange): void {
    if (isDownloaded(before) === isDownloaded(after)) return;
    this.downloadedPieces = undefined;
    if (!this.entries.has(id)) this.listedPieces = this.browser = undefined;
  }

  /** The index says what a piece is called. A download of another edition keeps that edition's details. */
  song(id: string): SongRecord | undefined {
    const record = this.saved.get(id);
    const entry = this.entries.get(id);
    if (!entry) return record;
    const listed = recordOfEntry(entry);
    if (!record) return listed;
    const { lastPlayedAt, downloadState, fileUri, fileSizeBytes, sha256, version } = record;
    if (!isDownloaded(record)) return { ...listed, lastPlayedAt };
    const file = { downloadState, fileUri, fileSizeBytes, sha256, version };
    return {
      ...listed,
      ...(!isSameEdition(record, entry) && editionOf(record)),
      ...file,
      lastPlayedAt,
    };
  }

  /**
   * Every piece, lesser versions included, by composer and then title. It is the same array until
   * the pieces change, so whatever is worked out from it can be kept for as long as it is.
   */
  listed(): readonly ListedPiece[] {
    if (this.listedPieces) return this.listedPieces;
    const pieces = [...this.entries.values()].map(listedPieceOf);
    const dropped = this.saved
      .all('catalog')
      .filter((song) => isDownloaded(song) && !this.entries.has(song.id));
    if (dropped.length === 0) return (this.listedPieces = pieces);
    const order = new CatalogOrder<ListedPiece>();
    for (const piece of [...pieces, ...dropped.map(droppedPieceOf)]) order.add(piece);
    return (this.listedPieces = order.sorted());
  }

  browse(): CatalogBrowser {
    return (this.browser ??= new CatalogBrowser(this.listed()));
  }

  downloaded(): ReturnType<Library['downloaded']> {
    if (this.downloadedPieces) return this.downloadedPieces;
    const songIds = this.listed()
      .map(({ id }) => id)
      .filter((id) => isDownloaded(this.saved.get(id)));
    const sizeBytes = songIds.reduce((sum, id) => sum + this.saved.get(id)!.fileSizeBytes, 0);
    return (this.downloadedPieces = { songIds, sizeBytes });
  }
}
