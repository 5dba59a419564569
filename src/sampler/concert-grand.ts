import { createStore } from 'zustand/vanilla';
import type { CatalogClient, SoundPackListing } from '../catalog/catalog-client';
import { asFailure, Failure } from '../runtime/failure';
import type { FileStore } from '../storage/file-store';
import type { ConcertGrand, GrandState } from './device-sound';
import type { GrandStorage } from './mixer';
import { GRAND_VERSION, readPack, type Pack } from './pack';

/**
 * A copy of the pack's table, written last and removed first. Without it the Grand is not
 * installed, and whatever a quit has left of it is cleared away.
 */
const RECEIPT_PATH = `sounds/grand-v${GRAND_VERSION}.table`;

export interface GrandPorts {
  readonly mixer: GrandStorage;
  readonly files: FileStore;
  readonly catalogClient: Pick<CatalogClient, 'getSoundPack' | 'getSoundPackListing'>;
  sha256(bytes: Uint8Array): Promise<string>;
}

function messageOf(error: unknown): string {
  const failure = asFailure(error, 'sound-failed');
  return (failure.reason === 'piece-unavailable' ? new Failure('sound-unavailable') : failure)
    .message;
}

export async function openConcertGrand({
  mixer,
  files,
  catalogClient,
  sha256,
}: GrandPorts): Promise<ConcertGrand> {
  const state = createStore<GrandState>(() => ({ state: 'absent' }));
  const show = (next: GrandState): void => state.setState(next, true);
  let sizeBytes: number | undefined;
  let download: { readonly controller: AbortController; readonly done: Promise<void> } | undefined;
  let lastChange: Promise<unknown> = Promise.resolve();

  /**
   * Changes run one at a time, so that clearing up after one download cannot remove the next one's
   * files.
   */
  function changeFiles<T>(change: () => Promise<T>): Promise<T> {
    const done = lastChange.then(change);
    lastChange = done.catch(() => {});
    return done;
  }

  const storedBytesOf = (pack: Pack | SoundPackListing): number =>
    pack.sizeBytes + (mixer.keepsDecodedCopy ? pack.decodedBytes : 0);

  async function removeFiles(): Promise<void> {
    await files.remove(RECEIPT_PATH);
    await mixer.removeGrand();
  }

  async function fetchVerified(signal: AbortSignal): Promise<Uint8Array | undefined> {
    const listing = await catalogClient.getSoundPackListing(GRAND_VERSION);
    sizeBytes = listing.sizeBytes;
    let shownPct = -1;
    const onProgress = (fraction: number): void => {
      const pct = Math.floor(fraction * 100);
      if (!signal.aborted && pct !== shownPct) show({ state: 'downloading', sizeBytes, fraction });
      shownPct = pct;
    };
    onProgress(0);
    // Files that are still being cleared away must be gone before free space is measured.
    await lastChange;
    if ((await files.freeBytes()) < storedBytesOf(listing)) throw new Failure('not-enough-storage');
    if (signal.aborted) return undefined;

    const bytes = await catalogClient.getSoundPack(listing, { signal, onProgress });
    onProgress(1);
    if ((await sha256(bytes)) !== listing.sha256) throw new Failure('download-damaged');
    return signal.aborted ? undefined : bytes;
  }

  async function install(bytes: Uint8Array, signal: AbortSignal): Promise<void> {
    const pack = readPack(bytes);
    if (pack.sizeBytes !== bytes.length) throw new Failure('download-damaged');
    try {
      await mixer.installGrand(bytes, signal);
      if (!signal.aborted) await files.write(RECEIPT_PATH, bytes.slice(0, pack.tableBytes));
    } catch (error) {
      await removeFiles();
      throw error;
    }
    if (signal.aborted) return removeFiles();
    download = undefined;
    show({ state: 'installed', storedBytes: storedBytesOf(pack) });
  }

  async function fetchAndInstall(signal: AbortSignal): Promise<void> {
    try {
      const bytes = await fetchVerified(signal);
      if (bytes) await changeFiles(() => install(bytes, signal));
    } catch (error) {
      if (signal.aborted) return;
      download = undefined;
      show({ state: 'failed', sizeBytes, message: messageOf(error) });
    }
  }

  function becomeAbsent(): void {
    download?.controller.abort();
    download = undefined;
    show({ state: 'absent', sizeBytes });
  }

  try {
    const receipt = await files.read(RECEIPT_PATH);
    if (receipt) {
      const pack = readPack(receipt);
      sizeBytes = pack.sizeBytes;
      show({ state: 'installed', storedBytes: storedBytesOf(pack) });
    } else {
      void changeFiles(() => mixer.removeGrand());
    }
  } catch (error) {
    // The app starts all the same, and offers the download again.
    show({ state: 'failed', message: messageOf(error) });
  }

  return {
    state,
    async lookUp() {
      const listing = await catalogClient.getSoundPackListing(GRAND_VERSION).catch(() => undefined);
      if (!listing) return;
      sizeBytes = listing.sizeBytes;
      const now = state.getState();
      if (now.state !== 'installed') show({ ...now, sizeBytes });
    },
    async download() {
      if (!download && state.getState().state !== 'installed') {
        const controller = new AbortController();
        download = { controller, done: fetchAndInstall(controller.signal) };
        show({ state: 'downloading', sizeBytes, fraction: 0 });
      }
      await download?.done;
    },
    cancelDownload() {
      if (download) becomeAbsent();
    },
    async remove() {
      becomeAbsent();
      await changeFiles(removeFiles).catch((error: unknown) => {
        throw asFailure(error, 'save-failed');
      });
    },
  };
}
