import pLimit from 'p-limit';
import type { Catalog, DownloadedPiece } from '../../catalog/catalog';
import { cancelled, type Transfer } from '../../catalog/catalog-client';
import type { Clock } from '../../runtime/clock';
import { Failure } from '../../runtime/failure';
import { watchdog } from '../../runtime/watchdog';
import { DOWNLOADS_FOLDER } from '../../storage/file-store';
import { writeFailure } from '../../storage/write-failure';
import { recordOfEntry, withoutDownload } from './catalog-songs';
import { unpaired, verifiedBytes, type SongFiles } from './song-files';
import { catalogSongId } from './song-id';
import type { Status } from './songs';

const REMOVALS_AT_ONCE = 32;
/** If the backend is silent about a new version for this long, the old one plays. */
const UPDATE_WAIT_MS = 1000;

interface Caller extends Transfer {
  resolve(bytes: Uint8Array): void;
  reject(error: unknown): void;
}

/** One fetch of a piece, for all who want it meanwhile. It stops when the last of them gives up. */
interface Job {
  readonly callers: Set<Caller>;
  readonly stop: AbortController;
}

export interface Downloads {
  fetch(catalogId: string, transfer: Transfer): Promise<Uint8Array>;
  clear(): Promise<void>;
  /** Puts right a download or a Clear Downloads that was cut off. */
  recover(): Promise<void>;
  close(): Promise<void>;
}

/** Being offline is no fault of the piece. */
function statusAfter(error: unknown): Status | undefined {
  if (!(error instanceof Failure) || error.reason === 'offline') return undefined;
  if (error.reason !== 'piece-unavailable') return { downloadState: 'failed' };
  return { downloadState: 'failed', problem: error.reason };
}

export function createDownloads(context: SongFiles, catalog: Catalog, clock: Clock): Downloads {
  const { files, saved, songs } = context;
  const inTurn = pLimit(1);
  const jobs = new Map<string, Job>();
  const stopFollowingCatalog = catalog.onAnswer(() => songs.forgetFailures());

  const unmark = (ids: readonly string[]): Promise<void> =>
    saved.update(ids, (song) => (song?.fileUri ? withoutDownload(song) : song));

  const removeAll = (paths: Iterable<string>) =>
    pLimit(REMOVALS_AT_ONCE).map(paths, (path) => files.remove(path));

  async function keptBytes(id: string): Promise<Uint8Array | undefined> {
    const song = saved.get(id);
    if (!song?.fileUri) return undefined;
    const bytes = await verifiedBytes(context, song);
    if (!bytes) {
      await unmark([id]);
      await files.remove(song.fileUri);
    }
    return bytes;
  }

  async function keep({ entry, bytes, sha256 }: DownloadedPiece): Promise<void> {
    const record = recordOfEntry(entry);
    const oldFileUri = saved.get(record.id)?.fileUri;
    // A new version gets a file of its own, so that the old one is whole until the record changes.
    const fileUri = `${DOWNLOADS_FOLDER}/${entry.catalogId}${oldFileUri ? `~${entry.version}` : ''}.mid`;
    const song = { ...record, fileUri, sha256, downloadState: 'downloaded' as const };
    try {
      await files.write(fileUri, bytes);
      await saved.update([song.id], (old) => ({ ...song, lastPlayedAt: old?.lastPlayedAt }));
    } catch (error) {
      throw writeFailure(error);
    } finally {
      const unused = [oldFileUri, fileUri].find(
        (uri) => uri && uri !== saved.get(song.id)?.fileUri,
      );
      if (unused) await Promise.allSettled([files.remove(unused)]);
    }
  }

  async function download(catalogId: string, transfer: Required<Transfer>): Promise<Uint8Array> {
    const piece = await catalog.download(catalogId, transfer);
    if (transfer.signal.aborted) throw cancelled();
    await inTurn(() => keep(piece));
    return piece.bytes;
  }

  function hasNewVersion(catalogId: string): boolean {
    const [entry, song] = [catalog.entry(catalogId), saved.get(catalogSongId(catalogId))];
    if (!entry || !song || catalog.state.getState().backend === 'offline') return false;
    return entry.version > (song.version ?? 0) && entry.sha256 !== song.sha256;
  }

  /** Resolves with nothing if the new version does not come at once, whatever the cause. */
  async function update(catalogId: string, signal: AbortSignal): Promise<Uint8Array | undefined> {
    const attempt = new AbortController();
    const giveUp = (): void => attempt.abort();
    signal.addEventListener('abort', giveUp);
    const silence = watchdog(clock, UPDATE_WAIT_MS, giveUp);
    return download(catalogId, { signal: attempt.signal, onProgress: silence.restart })
      .catch(() => undefined)
      .finally(silence.cancel);
  }

  async function obtain(
    catalogId: string,
    { callers, stop: { signal } }: Job,
  ): Promise<Uint8Array> {
    const id = catalogSongId(catalogId);
    // A copy that cannot be read just now is left alone, and replaced if a download succeeds.
    const kept = await inTurn(() => keptBytes(id)).catch(() => undefined);
    if (signal.aborted) throw cancelled();
    if (kept) return (hasNewVersion(catalogId) && (await update(catalogId, signal))) || kept;

    const hadFailed = songs.get(id)?.downloadState === 'failed';
    songs.setStatus([id], { downloadState: 'downloading' });
    const onProgress = (fraction: number) =>
      callers.forEach((caller) => caller.onProgress?.(fraction));
    onProgress(0);
    const bytes = await download(catalogId, { signal, onProgress });
    // The backend has recovered, so the others that failed are likely to come too.
    if (hadFailed) songs.forgetFailures();
    return bytes;
  }

  function end(id: string, job: Job, status: Status | undefined, tell: (caller: Caller) => void) {
    if (jobs.get(id) !== job) return;
    jobs.delete(id);
    songs.setStatus([id], status);
    job.callers.forEach(tell);
  }

  function cancel(id: string, job: Job): void {
    end(id, job, undefined, (caller) => caller.reject(cancelled()));
    job.stop.abort();
  }

  function start(catalogId: string): Job {
    const id = catalogSongId(catalogId);
    const job = { callers: new Set<Caller>(), stop: new AbortController() };
    jobs.set(id, job);
    obtain(catalogId, job).then(
      (bytes) => end(id, job, undefined, (caller) => caller.resolve(bytes)),
      (error: unknown) => end(id, job, statusAfter(error), (caller) => caller.reject(error)),
    );
    return job;
  }

  async function sweep(): Promise<void> {
    const { strayPaths, filelessIds } = await unpaired(
      files,
      DOWNLOADS_FOLDER,
      saved.all('catalog'),
    );
    await unmark(filelessIds);
    await removeAll(strayPaths);
  }

  return {
    fetch(catalogId, transfer) {
      const id = catalogSongId(catalogId);
      const job = jobs.get(id) ?? start(catalogId);
      let giveUp: () => void;
      return new Promise<Uint8Array>((resolve, reject) => {
        const caller = { ...transfer, resolve, reject };
        job.callers.add(caller);
        giveUp = () => {
          job.callers.delete(caller);
          if (job.callers.size === 0) cancel(id, job);
          reject(cancelled());
        };
        transfer.signal?.addEventListener('abort', giveUp);
      }).finally(() => transfer.signal?.removeEventListener('abort', giveUp));
    },
    clear: () =>
      inTurn(async () => {
        // The files are removed first, as a full disk has no room to change a record until they are
        // gone.
        await removeAll(await files.list(DOWNLOADS_FOLDER));
        await sweep();
      }).catch((error: unknown) => {
        throw writeFailure(error);
      }),
    recover: () => inTurn(sweep),
    close() {
      stopFollowingCatalog();
      jobs.forEach((job, id) => cancel(id, job));
      return inTurn(() => undefined);
    },
  };
}
