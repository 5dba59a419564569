import type { RxStorage } from 'rxdb';
import type {
  Favorite,
  OutputDevice,
  PendingWork,
  Playlist,
  SavedAdjustments,
  SavedCursor,
  SavedHistory,
  SavedQueue,
  SavedSettings,
  SongPage,
} from './records';
import type { SavedNeverPlay, SavedStationPlays } from './station-records';

/** Writing more rows at once would block a browser's main thread long enough to delay a note. */
export const ROWS_AT_ONCE = 100;

/** Lower-case hexadecimal SHA-256. */
export type Sha256 = (bytes: Uint8Array) => Promise<string>;

export interface DatabasePorts {
  readonly storage: RxStorage<unknown, unknown>;
  readonly sha256: Sha256;
}

/**
 * One RxDB collection as plain records. Calls take effect in the order in which they are made.
 * A write that fails rejects with `not-enough-storage` or `save-failed`.
 */
export interface Table<Row extends { readonly id: string }> {
  all(): Promise<Row[]>;
  get<Id extends Row['id']>(id: Id): Promise<(Row & { readonly id: Id }) | undefined>;
  /** Adds or replaces. */
  put(rows: readonly Row[]): Promise<void>;
  remove(ids: readonly Row['id'][]): Promise<void>;
}

export interface Database {
  readonly queue: Table<SavedQueue>;
  readonly cursor: Table<SavedCursor>;
  readonly devices: Table<OutputDevice>;
  readonly settings: Table<SavedSettings>;
  readonly adjustments: Table<SavedAdjustments>;
  readonly songs: Table<SongPage>;
  readonly arrivals: Table<PendingWork>;
  readonly playlists: Table<Playlist>;
  readonly favorites: Table<Favorite>;
  readonly history: Table<SavedHistory | SavedNeverPlay | SavedStationPlays>;
  /** Lets the writes already asked for land first. */
  close(): Promise<void>;
}
