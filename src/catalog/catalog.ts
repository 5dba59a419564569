import type { State } from '../runtime/state';
import type { Transfer } from './catalog-client';

export interface CatalogEntry {
  readonly catalogId: string;
  readonly title: string;
  readonly composer: string;
  readonly genre: string;
  readonly durationMs: number;
  readonly fileUrl: string;
  readonly sizeBytes: number;
  readonly license: string;
  readonly version: number;
  readonly sha256?: string;
  readonly attribution?: string;
  readonly sourceUrl?: string;
  readonly artwork?: string;
  readonly workId?: string;
  readonly movement?: number;
  /** For a file whose own tempo is wrong. `durationMs` is still that of the file. */
  readonly suggestedTempoPct?: number;
}

export interface CatalogState {
  /** By composer's surname, then title. Empty until an index has been fetched once. */
  readonly entries: readonly CatalogEntry[];
  /** True, with no entries yet, while a cached index too large to wait for at launch is read. */
  readonly restoring: boolean;
  /** Whether the backend answered when it was last asked. `unknown` until the first try ends. */
  readonly backend: 'unknown' | 'online' | 'offline';
  readonly refreshing: boolean;
}

export interface DownloadedPiece {
  /** Newer than the entry asked for if the index changed meanwhile. */
  readonly entry: CatalogEntry;
  readonly bytes: Uint8Array;
  readonly sha256: string;
}

export interface Catalog {
  readonly state: State<CatalogState>;
  /** Asks for a newer index. Never rejects: on any fault the cached one stays. */
  refresh(): Promise<void>;
  /** Checks free space, fetches and verifies, with one retry. Stores nothing. Rejects with a `Failure`. */
  download(catalogId: string, transfer?: Transfer): Promise<DownloadedPiece>;
  /** Stops asking an unreachable backend whether it is back. */
  close(): void;
}
