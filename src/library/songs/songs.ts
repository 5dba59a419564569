import { Failure } from '../../runtime/failure';
import type { CatalogSongs } from './catalog-songs';
import type { SavedSongs, SongChange } from './saved-songs';
import { SharedTitles } from './shared-titles';
import type { Song, SongStatus } from './song';

export type Status = Partial<SongStatus>;

/** Makes each `Song` once, and again only when its record, its entry or its status changes. */
export class Songs {
  private readonly statuses = new Map<string, Status>();
  private readonly shown = new Map<string, Song>();
  private readonly sharedTitles: SharedTitles;

  constructor(
    private readonly saved: SavedSongs,
    private readonly catalogSongs: CatalogSongs,
    private readonly changed: () => void,
  ) {
    this.sharedTitles = new SharedTitles(saved, (id) => this.shown.delete(id));
  }

  get(id: string): Song | undefined {
    let song = this.shown.get(id);
    if (song) return song;
    const record = this.catalogSongs.song(id);
    if (!record) return undefined;
    const title = record.source === 'imported' && this.sharedTitles.titleFor(record);
    song = title ? { ...record, title, fileName: record.fileName ?? record.title } : record;
    if (this.statuses.has(id)) song = { ...song, ...this.statuses.get(id) };
    this.shown.set(id, song);
    return song;
  }

  setStatus(ids: readonly string[], status: Status | undefined): void {
    const affected = status ? ids : ids.filter((id) => this.statuses.has(id));
    for (const id of affected) {
      if (status) this.statuses.set(id, status);
      else this.statuses.delete(id);
      this.shown.delete(id);
    }
    if (affected.length > 0) this.changed();
  }

  /** Returns the songs that are still in the library. Throws if all of them have gone. */
  stillThere(ids: readonly string[]): string[] {
    const there = ids.filter((id) => this.get(id));
    if (there.length === 0 && ids.length > 0) throw new Failure('no-longer-there');
    return there;
  }

  /**
   * Gives these songs a record, and must be called before a list names them. A piece with a record
   * outlives its entry in the index.
   */
  keep(ids: readonly string[], fields?: Pick<Song, 'lastPlayedAt'>): Promise<void> {
    return this.saved.update(ids, (record, id) => {
      const song = this.catalogSongs.song(id);
      if (!song) throw new Failure('no-longer-there');
      return fields ? { ...song, ...fields } : (record ?? song);
    });
  }

  apply(change: SongChange): void {
    this.shown.delete(change.id);
    this.sharedTitles.apply(change);
  }

  indexChanged(): void {
    this.shown.clear();
  }

  /** Clears the failed status of every piece whose download failed. */
  forgetFailures(): void {
    const failed = [...this.statuses].filter(([, status]) => status.downloadState === 'failed');
    this.setStatus(
      failed.map(([id]) => id),
      undefined,
    );
  }
}
