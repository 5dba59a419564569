import { createStore } from 'zustand/vanilla';
import type { Cancel, Clock } from '../runtime/clock';
import { coalesce } from '../runtime/coalesce';
import { Failure, type FailureReason } from '../runtime/failure';
import type { Sha256 } from '../storage/database';
import type { FileStore } from '../storage/file-store';
import type { Catalog, CatalogEntry, CatalogState, DownloadedPiece } from './catalog';
import {
  SILENCE_LIMIT_MS,
  unlessCancelled,
  type CatalogClient,
  type Transfer,
} from './catalog-client';
import { loadIndex, saveIndex } from './index-cache';
import { readIndex } from './read-index';

/** A cached index that takes longer than this to read is finished after the launch. */
const LAUNCH_WAIT_MS = 150;
const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 60_000;
/** This is long enough to read why a piece failed. */
const RECHECK_AFTER_FAILURE_MS = 30_000;

export interface CatalogPorts {
  readonly catalogClient: CatalogClient;
  readonly files: FileStore;
  readonly sha256: Sha256;
  readonly clock: Clock;
}

const failedAs = (reason: FailureReason, error: unknown): boolean =>
  error instanceof Failure && error.reason === reason;

/** Resolves with the cached index, without waiting for the backend, and asks for a newer one. */
export async function openCatalog(ports: CatalogPorts): Promise<Catalog> {
  const { catalogClient, files, sha256, clock } = ports;
  const state = createStore<CatalogState>(() => ({
    entries: [],
    restoring: true,
    backend: 'unknown',
    refreshing: true,
  }));
  let etag: string | undefined;
  let hasIndex = false;
  let closed = false;
  let retryAfterMs = FIRST_RETRY_MS;
  let cancelRetry: Cancel | undefined;
  let cancelRecheck: Cancel | undefined;
  let isIndexRefused = false;
  const answerListeners = new Set<() => void>();

  const restored = loadIndex(files, clock).then((cached) => {
    etag = cached?.etag;
    hasIndex = cached !== undefined;
    state.setState(({ entries }) => ({ entries: cached?.entries ?? entries, restoring: false }));
  });

  function noteBackend(backend: 'online' | 'offline'): void {
    if (backend === 'online' && hasIndex && !isIndexRefused) {
      cancelRetry?.();
      cancelRetry = undefined;
      retryAfterMs = FIRST_RETRY_MS;
    } else if (!cancelRetry && !closed) {
      cancelRetry = clock.after(retryAfterMs, () => {
        cancelRetry = undefined;
        retryAfterMs = Math.min(2 * retryAfterMs, SLOWEST_RETRY_MS);
        void refresh();
      });
    }
    if (backend !== state.getState().backend) state.setState({ backend });
  }

  async function fetchIndex(): Promise<void> {
    state.setState({ refreshing: true });
    try {
      const reply = await catalogClient.getIndex(etag);
      isIndexRefused = false;
      if (reply.status === 'unchanged') return noteBackend('online');
      const entries = await readIndex(reply.body, clock);
      etag = reply.etag;
      hasIndex = true;
      state.setState({ entries });
      noteBackend('online');
      if (!closed) await saveIndex(files, clock, { entries, etag });
    } catch (error) {
      isIndexRefused = failedAs('piece-unavailable', error);
      // After a bad index the old one stays; after a failed save the next launch fetches it again.
      noteBackend(failedAs('offline', error) ? 'offline' : 'online');
    } finally {
      state.setState({ refreshing: false });
    }
  }

  // A reply that is already on its way may predate the change that made the caller ask. So all who
  // ask during a request share one further request.
  const askForIndex = coalesce(async () => {
    await restored;
    if (!closed) await fetchIndex();
  });

  async function refresh(): Promise<void> {
    await askForIndex();
    if (isIndexRefused || state.getState().backend !== 'online') return;
    answerListeners.forEach((listener) => listener());
  }

  const entryOf = (catalogId: string): CatalogEntry | undefined =>
    state.getState().entries.find((entry) => entry.catalogId === catalogId);

  async function fetchPiece(catalogId: string, transfer?: Transfer): Promise<DownloadedPiece> {
    const entry = entryOf(catalogId);
    if (!entry) throw new Failure(hasIndex ? 'piece-unavailable' : 'offline');
    if ((await files.freeBytes()) < entry.sizeBytes) throw new Failure('not-enough-storage');
    const bytes = await catalogClient.getPiece(entry, transfer).catch((error: unknown) => {
      if (error instanceof Failure && error.reason !== 'offline') noteBackend('online');
      throw error;
    });
    noteBackend('online');
    const hash = await sha256(bytes);
    if (hash !== (entry.sha256 ?? hash)) throw new Failure('download-damaged');
    return { entry, bytes, sha256: hash };
  }

  async function catchUp(transfer?: Transfer): Promise<void> {
    await unlessCancelled(askForIndex(), transfer?.signal);
    if (state.getState().backend === 'offline') throw new Failure('offline');
  }

  async function fetchWithRetry(catalogId: string, transfer?: Transfer): Promise<DownloadedPiece> {
    const startMs = clock.nowMs();
    try {
      return await fetchPiece(catalogId, transfer);
    } catch (error) {
      if (failedAs('offline', error)) {
        // A quick refusal may concern this piece alone, and fetching the index shows whether it
        // does. After a timeout there is no second try, so that the listener does not wait twice.
        const timedOut = clock.nowMs() - startMs >= SILENCE_LIMIT_MS;
        if (timedOut) noteBackend('offline');
        if (state.getState().backend === 'offline' || !hasIndex) throw error;
      } else if (!failedAs('download-damaged', error)) throw error;
    }
    // The piece may also have been published anew, with another size and hash.
    await catchUp(transfer);
    return fetchPiece(catalogId, transfer).catch((error: unknown) => {
      throw failedAs('offline', error) ? new Failure('download-failed', { cause: error }) : error;
    });
  }

  async function download(catalogId: string, transfer?: Transfer): Promise<DownloadedPiece> {
    await restored;
    if (!entryOf(catalogId)) await catchUp(transfer);
    return fetchWithRetry(catalogId, transfer).catch((error: unknown) => {
      if (error instanceof Failure && error.reason !== 'offline' && !closed) {
        cancelRecheck?.();
        cancelRecheck = clock.after(RECHECK_AFTER_FAILURE_MS, () => void refresh());
      }
      throw error;
    });
  }

  void refresh();
  await new Promise<void>((resolve, reject) => {
    restored.finally(clock.after(LAUNCH_WAIT_MS, resolve)).then(resolve, reject);
  });

  return {
    state,
    refresh,
    onAnswer(listener) {
      answerListeners.add(listener);
      return () => answerListeners.delete(listener);
    },
    entry: entryOf,
    download,
    close() {
      closed = true;
      cancelRecheck?.();
      cancelRetry?.();
    },
  };
}
