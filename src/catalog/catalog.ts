import type { InferOutput } from 'valibot';
import type { Cancel } from '../runtime/clock';
import type { State } from '../runtime/state';
import type { Transfer } from './catalog-client';
import type { entrySchema } from './schemas';

/** One record of the backend's index. */
export type CatalogEntry = Readonly<InferOutput<typeof entrySchema>>;

export interface CatalogState {
  /** The entries by composer's surname, then title. It is empty until an index has been fetched. */
  readonly entries: readonly CatalogEntry[];
  /**
   * This is true, and there are no entries yet, while a cached index that is too large to wait for
   * at launch is being read.
   */
  readonly restoring: boolean;
  /** Whether the backend answered when it was last asked. `unknown` until the first try ends. */
  readonly backend: 'unknown' | 'online' | 'offline';
  readonly refreshing: boolean;
}

export interface DownloadedPiece {
  /** This is newer than the entry that was asked for if the index changed meanwhile. */
  readonly entry: CatalogEntry;
  readonly bytes: Uint8Array;
  readonly sha256: string;
}

export interface Catalog {
  readonly state: State<CatalogState>;
  /** Asks for a newer index. Never rejects: on any fault the cached one stays. */
  refresh(): Promise<void>;
  /**
   * Calls `listener` whenever the backend answers a refresh, after which pieces that had failed are
   * worth trying again. The catalog refreshes by itself a while after a piece has failed.
   */
  onAnswer(listener: () => void): Cancel;
  /** The index's record of a piece. */
  entry(catalogId: string): CatalogEntry | undefined;
  /** Checks free space, fetches and verifies, with one retry. Stores nothing. Rejects with a `Failure`. */
  download(catalogId: string, transfer?: Transfer): Promise<DownloadedPiece>;
  /** Stops asking an unreachable backend whether it is back. */
  close(): void;
}
