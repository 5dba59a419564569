import pLimit from 'p-limit';
import { groupBy } from '../../runtime/grouping';
import type { Table } from '../../storage/database';
import type { SavedSong, SongRecord, SongPage } from '../../storage/records';

/**
 * Songs are stored this many to a row. A page is small enough that renaming one song writes little,
 * and large enough that a launch reads few rows.
 */
export const SONGS_A_PAGE = 128;

/** A hidden song counts as absent. */
export interface SongChange {
  readonly id: string;
  readonly before: SongRecord | undefined;
  readonly after: SongRecord | undefined;
}

type Edit = (song: SongRecord | undefined, id: string) => SongRecord | undefined;

/** The songs that have a record. A change shows only after it has been written. */
export class SavedSongs {
  private readonly pages = new Map<number, ReadonlyMap<string, SavedSong>>();
  private readonly pageOf = new Map<string, number>();
  /** The songs that are being deleted. Their records stay for as long as that can be undone. */
  private readonly hidden = new Set<string>();
  private lastPage = 0;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly table: Table<SongPage>,
    pages: readonly SongPage[],
    private readonly onChange: (changes: readonly SongChange[]) => void,
  ) {
    for (const { id, songs } of pages) {
      const page = Number(id);
      this.pages.set(page, new Map(songs.map((song) => [song.id, song])));
      for (const song of songs) this.pageOf.set(song.id, page);
      this.lastPage = Math.max(this.lastPage, page);
    }
  }

  get(id: string): SongRecord | undefined {
    return this.hidden.has(id) ? undefined : this.evenIfHidden(id);
  }

  evenIfHidden(id: string): SongRecord | undefined {
    return this.pages.get(this.pageOf.get(id) ?? -1)?.get(id);
  }

  all(source: SongRecord['source']): SongRecord[] {
    return this.where((song) => song.source === source && !this.hidden.has(song.id));
  }

  allHidden(): SongRecord[] {
    return this.where(({ id }) => this.hidden.has(id));
  }

  importsAmong(ids: readonly string[]): SongRecord[] {
    return [...new Set(ids)]
      .map((id) => this.get(id))
      .filter((song): song is SongRecord => song?.source === 'imported');
  }

  markedAsDeleting(): string[] {
    return this.where((song) => song.deleting === true).map(({ id }) => id);
  }

  /** The ids in groups that each take one write to change. */
  byPage(ids: readonly string[]): string[][] {
    return [...groupBy(ids, (id) => this.pageOf.get(id)).values()];
  }

  setHidden(ids: Iterable<string>, isHidden: boolean): void {
    const changes = Array.from(ids, (id) => {
      const before = this.get(id);
      if (isHidden) this.hidden.add(id);
      else this.hidden.delete(id);
      return { id, before, after: this.get(id) };
    });
    this.onChange(changes.filter(({ before, after }) => before !== after));
  }

  /**
   * Adds the songs that are not there yet. If they fit on one page, either all or none are added.
   */
  add(songs: readonly SongRecord[]): Promise<void> {
    const byId = new Map(songs.map((song) => [song.id, song]));
    return this.update([...byId.keys()], (song, id) => song ?? byId.get(id));
  }

  /**
   * `edit` sees each record as it is when its turn comes, and returns undefined for none. It sees a
   * hidden song as absent, and cannot change it.
   */
  update(ids: readonly string[], edit: Edit): Promise<void> {
    return this.change(ids, (record, id) => {
      const edited = edit(this.get(id), id);
      return this.hidden.has(id) ? record : edited;
    });
  }

  /** Stores the records, hidden or not. A song that has a record already keeps its file's path. */
  replace(songs: readonly SongRecord[]): Promise<void> {
    const byId = new Map(songs.map((song) => [song.id, song]));
    return this.change([...byId.keys()], (old, id) => ({
      ...byId.get(id)!,
      ...(old && { fileUri: old.fileUri }),
    }));
  }

  /** Removes the records, hidden or not. */
  erase(ids: readonly string[]): Promise<void> {
    return this.change(ids, () => undefined);
  }

  private change(ids: readonly string[], edit: Edit): Promise<void> {
    return this.inTurn(async () => {
      const edits = [...new Set(ids)]
        .map((id) => ({
          id,
          before: this.evenIfHidden(id),
          after: edit(this.evenIfHidden(id), id),
        }))
        .filter(({ before, after }) => before !== after);
      const pageForNew = this.makeRoom(edits.filter(({ before }) => !before).length);
      for (const [page, some] of groupBy(edits, ({ id }) => this.pageOf.get(id) ?? pageForNew())) {
        await this.write(page, some);
      }
    });
  }

  private makeRoom(count: number): () => number {
    const spare = SONGS_A_PAGE - (this.pages.get(this.lastPage)?.size ?? 0);
    let room = count <= spare ? spare : 0;
    return () => {
      if (room === 0) {
        this.lastPage++;
        room = SONGS_A_PAGE;
      }
      room--;
      return this.lastPage;
    };
  }

  private async write(page: number, edits: readonly SongChange[]): Promise<void> {
    const songs = new Map(this.pages.get(page));
    for (const { id, after } of edits) {
      if (after) songs.set(id, after);
      else songs.delete(id);
    }
    // An empty page is written too, since RxDB keeps the content of a row that is removed.
    await this.table.put([{ id: String(page), songs: [...songs.values()] }]);
    this.pages.set(page, songs);
    for (const { id, after } of edits) {
      if (after) this.pageOf.set(id, page);
      else this.pageOf.delete(id);
    }
    this.onChange(edits.filter(({ id }) => !this.hidden.has(id)));
  }

  private where(wanted: (song: SavedSong) => boolean): SongRecord[] {
    const found: SongRecord[] = [];
    this.pages.forEach((songs) => songs.forEach((song) => wanted(song) && found.push(song)));
    return found;
  }
}
