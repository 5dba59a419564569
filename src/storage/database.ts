import type { RxStorage } from 'rxdb';
import type {
  Arrivals,
  Favorite,
  OutputDevice,
  Playlist,
  SavedAdjustments,
  SavedCursor,
  SavedHistory,
  SavedQueue,
  SavedSettings,
  SongPage,
} from './records';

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
  get(id: Row['id']): Promise<Row | undefined>;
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
  readonly arrivals: Table<Arrivals>;
  readonly playlists: Table<Playlist>;
  readonly favorites: Table<Favorite>;
  readonly history: Table<SavedHistory>;
  /** Lets the writes already asked for land first. */
  close(): Promise<void>;
}
