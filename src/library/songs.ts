import { Failure } from '../runtime/failure';
import type { Song } from '../storage/records';
import type { CatalogSongs } from './catalog-songs';
import type { SavedSongs } from './saved-songs';

/** Never stored, so no crash can leave a song stuck at "downloading". */
export type Status = Partial<Pick<Song, 'downloadState' | 'problem'>>;

/** Each song as the screens see it: its record, its entry in the index and its status, in one. */
export class Songs {
  private readonly statuses = new Map<string, Status>();
  private readonly shown = new Map<string, Song>();

  constructor(
    private readonly saved: SavedSongs,
    private readonly catalogSongs: CatalogSongs,
    private readonly changed: () => void,
  ) {}

  get(id: string): Song | undefined {
    let song = this.shown.get(id);
    if (song) return song;
    song = this.catalogSongs.song(id);
    if (!song) return undefined;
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

  /** Call before a list names them: a piece with a record outlives its entry in the index. */
  keep(ids: readonly string[], fields?: Pick<Song, 'lastPlayedAt'>): Promise<void> {
    return this.saved.update(ids, (record, id) => {
      const song = this.catalogSongs.song(id);
      if (!song) throw new Failure('no-longer-there');
      return fields ? { ...song, ...fields } : (record ?? song);
    });
  }

  recordChanged(id: string): void {
    this.shown.delete(id);
  }

  indexChanged(): void {
    this.shown.clear();
    for (const [id, { downloadState }] of this.statuses) {
      if (downloadState === 'failed') this.statuses.delete(id);
    }
  }
}
