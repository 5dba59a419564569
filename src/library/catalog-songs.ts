import type { CatalogEntry } from '../catalog/catalog';
import { CatalogOrder, sortKey } from '../catalog/order';
import { ascending, groupBy } from '../runtime/grouping';
import type { Song } from '../storage/records';
import type { Genre, Library } from './library';
import type { SavedSongs, SongChange } from './saved-songs';
import { catalogSongId } from './song-id';

/** Any others follow by name. */
const FIRST_GENRES = ['Baroque', 'Classical', 'Romantic', 'Folk', 'Hymns', 'Ragtime'];

export interface ListedPiece {
  readonly id: string;
  readonly title: string;
  readonly composer: string;
  readonly genre: string;
}

export function songOfEntry(entry: CatalogEntry): Song {
  const { fileUrl, version, sizeBytes, sha256 = '', ...described } = entry;
  const id = catalogSongId(entry.catalogId);
  return {
    ...described,
    id,
    source: 'catalog',
    fileSizeBytes: sizeBytes,
    sha256,
    downloadState: 'none',
    // Even when there is none, so that it replaces one that a record has from an older index.
    suggestedTempoPct: entry.suggestedTempoPct,
  };
}

export function withoutDownload({ fileUri, ...song }: Song): Song {
  return { ...song, downloadState: 'none' };
}

const isDownloaded = (song: Song | undefined): boolean =>
  song?.source === 'catalog' && song.downloadState === 'downloaded';

function genreKey(name: string): string {
  const place = FIRST_GENRES.indexOf(name);
  return place < 0 ? `~${sortKey(name)}` : String(place);
}

/** The pieces of the index, and those that it has dropped since they were downloaded. */
export class CatalogSongs {
  private entries = new Map<string, CatalogEntry>();
  private listedPieces?: readonly ListedPiece[];
  private genreList?: readonly Genre[];
  private downloadedPieces?: ReturnType<Library['downloaded']>;

  constructor(private readonly saved: SavedSongs) {}

  setEntries(entries: readonly CatalogEntry[]): void {
    this.entries = new Map(entries.map((entry) => [catalogSongId(entry.catalogId), entry]));
    this.listedPieces = this.genreList = this.downloadedPieces = undefined;
  }

  apply({ id, before, after }: SongChange): void {
    if (isDownloaded(before) === isDownloaded(after)) return;
    this.downloadedPieces = undefined;
    if (!this.entries.has(id)) this.listedPieces = this.genreList = undefined;
  }

  /** The index says what a piece is called; a download keeps its own hash, length and licence. */
  song(id: string): Song | undefined {
    const record = this.saved.get(id);
    const entry = this.entries.get(id);
    if (!entry) return record;
    if (!record || !isDownloaded(record)) return { ...record, ...songOfEntry(entry) };
    const { title, composer, genre, workId, movement } = entry;
    // A new edition of another length may have another tempo, so its suggestion would not fit.
    const { suggestedTempoPct } = entry.durationMs === record.durationMs ? entry : record;
    return { ...record, title, composer, genre, workId, movement, suggestedTempoPct };
  }

  listed(): readonly ListedPiece[] {
    if (this.listedPieces) return this.listedPieces;
    const pieces: ListedPiece[] = [];
    const list = ({ title, composer = '', genre = '' }: CatalogEntry | Song, id: string) =>
      pieces.push({ id, title, composer, genre });
    this.entries.forEach(list);
    for (const song of this.saved.all('catalog')) {
      if (isDownloaded(song) && !this.entries.has(song.id)) list(song, song.id);
    }
    return (this.listedPieces = pieces);
  }

  genres(): readonly Genre[] {
    return (this.genreList ??= [...groupBy(this.listed(), (piece) => piece.genre)]
      .map(([name, pieces]) => ({ name, songIds: this.inOrder(pieces).map(({ id }) => id) }))
      .sort((a, b) => ascending(genreKey(a.name), genreKey(b.name))));
  }

  downloaded(): ReturnType<Library['downloaded']> {
    if (this.downloadedPieces) return this.downloadedPieces;
    const songIds = this.listed()
      .map(({ id }) => id)
      .filter((id) => isDownloaded(this.saved.get(id)));
    const sizeBytes = songIds.reduce((sum, id) => sum + this.saved.get(id)!.fileSizeBytes, 0);
    return (this.downloadedPieces = { songIds, sizeBytes });
  }

  private inOrder(pieces: ListedPiece[]): ListedPiece[] {
    const hasDroppedPieces = !this.entries.has(pieces[pieces.length - 1]!.id);
    if (!hasDroppedPieces) return pieces;
    const order = new CatalogOrder<ListedPiece>();
    for (const piece of pieces) order.add(piece);
    return order.sorted();
  }
}
