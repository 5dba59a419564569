/** A request is given up when the backend has sent nothing for this long. */
export const SILENCE_LIMIT_MS = 15_000;

export interface Transfer {
  readonly signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

/**
 * A transfer rejects with this once its signal is aborted. It is not a `Failure`, and is never
 * shown.
 */
export function cancelled(): Error {
  return Object.assign(new Error('The download was cancelled'), { name: 'AbortError' });
}

/** Rejects as soon as `signal` aborts. `work` itself is left running. */
export function unlessCancelled<T>(work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(cancelled());
    if (signal?.aborted) giveUp();
    signal?.addEventListener('abort', giveUp);
    work.finally(() => signal?.removeEventListener('abort', giveUp)).then(resolve, reject);
  });
}

export type IndexReply =
  | { readonly status: 'unchanged' }
  | { readonly status: 'changed'; readonly body: unknown; readonly etag?: string };

/** What `sounds/grand-v<n>.json` says of the pack beside it. */
export interface SoundPackListing {
  readonly version: number;
  readonly sizeBytes: number;
  /** The size of the pack as 16-bit PCM, which phones keep beside the pack. */
  readonly decodedBytes: number;
  readonly sha256: string;
}

/**
 * The backend. Calls reject with a `Failure`: `offline` when it cannot be reached or is silent for
 * 15 s, `piece-unavailable` for 403 and 404, `download-damaged` for a reply that is cut off, of
 * the wrong size or unreadable.
 */
export interface CatalogClient {
  getIndex(etag?: string): Promise<IndexReply>;
  getPiece(
    piece: { readonly fileUrl: string; readonly sizeBytes: number },
    transfer?: Transfer,
  ): Promise<Uint8Array>;
  getSoundPackListing(version: number): Promise<SoundPackListing>;
  getSoundPack(listing: SoundPackListing, transfer?: Transfer): Promise<Uint8Array>;
}
