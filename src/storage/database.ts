import type { RxStorage } from 'rxdb';
import type {
  OutputDevice,
  SavedAdjustments,
  SavedCursor,
  SavedQueue,
  SavedSettings,
} from './records';

/** Lower-case hexadecimal SHA-256. */
export type Sha256 = (bytes: Uint8Array) => Promise<string>;

export interface DatabasePorts {
  readonly storage: RxStorage<unknown, unknown>;
  readonly sha256: Sha256;
}

/** One RxDB collection as plain records. Writes land in the order of their calls. */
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
  close(): Promise<void>;
}
