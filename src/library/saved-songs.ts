import pLimit from 'p-limit';
import { groupBy } from '../runtime/grouping';
import type { Table } from '../storage/database';
import type { SavedSong, Song, SongPage } from '../storage/records';

/** Few enough that a rename writes little, many enough that a launch reads few rows. */
const SONGS_A_PAGE = 128;

/** A song that is being deleted counts as absent. */
export interface SongChange {
  readonly id: string;
  readonly before: Song | undefined;
  readonly after: Song | undefined;
}

const unlessDeleting = (song: SavedSong | undefined) => (song?.deleting ? undefined : song);

/** The songs that have a record. What it shows has always been written first. */
export class SavedSongs {
  private readonly pages = new Map<number, ReadonlyMap<string, SavedSong>>();
  private readonly pageOf = new Map<string, number>();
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

  get(id: string): Song | undefined {
    return unlessDeleting(this.recordOf(id));
  }

  all(source: Song['source']): Song[] {
    return this.where((song) => song.source === source && !song.deleting);
  }

  beingDeleted(): Song[] {
    return this.where((song) => song.deleting === true);
  }

  /** Adds those that are not there yet: all or none of them, if they fit a page. */
  add(songs: readonly Song[]): Promise<void> {
    const byId = new Map(songs.map((song) => [song.id, song]));
    return this.update([...byId.keys()], (song, id) => unlessDeleting(song) ?? byId.get(id));
  }

  /** `edit` sees each record as it is when its turn comes, and returns undefined for none. */
  update(
    ids: readonly string[],
    edit: (song: SavedSong | undefined, id: string) => SavedSong | undefined,
  ): Promise<void> {
    return this.inTurn(async () => {
      const edits = [...new Set(ids)]
        .map((id) => ({ id, before: this.recordOf(id), after: edit(this.recordOf(id), id) }))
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
    await this.table.put([{ id: String(page), songs: [...songs.values()] }]);
    this.pages.set(page, songs);
    for (const { id, after } of edits) {
      if (after) this.pageOf.set(id, page);
      else this.pageOf.delete(id);
    }
    this.onChange(
      edits.map(({ id, before, after }) => ({
        id,
        before: unlessDeleting(before),
        after: unlessDeleting(after),
      })),
    );
  }

  private recordOf(id: string): SavedSong | undefined {
    return this.pages.get(this.pageOf.get(id) ?? -1)?.get(id);
  }

  private where(wanted: (song: SavedSong) => boolean): Song[] {
    const found: Song[] = [];
    this.pages.forEach((songs) => songs.forEach((song) => wanted(song) && found.push(song)));
    return found;
  }
}
