import { Dexie } from 'dexie';
import { DOWNLOADS_FOLDER, IMPORTS_FOLDER, type FileStore } from '../../../storage/file-store';
import { writeFailure } from '../../../storage/write-failure';
import { closeWhenTakenOver } from '../one-tab';

/** IndexedDB copies a value on the main thread, so a long song put in one piece would delay notes. */
const PART_BYTES = 1024 * 1024;

interface StoredFile {
  readonly sizeBytes: number;
  /** The rest, if any, is in `parts`, by path and offset. */
  readonly firstPart: Uint8Array;
}

/** This makes a copy, since storing a view would store the whole buffer behind it. */
const partOf = (bytes: Uint8Array, offset: number) =>
  new Uint8Array(bytes.subarray(offset, offset + PART_BYTES));

/**
 * Browsers keep large values as files of their own, which disk cleaners remove. IndexedDB's name
 * for that is `NotReadableError`. As an error, one such song would stop every backup for good.
 */
function unlessLost(error: unknown): undefined {
  if (!String(error).includes('NotReadableError')) throw error;
}

/** Files in IndexedDB. `onFirstMusic` is called once, when a song is first written. */
export function browserFiles(onFirstMusic?: () => void): FileStore {
  const database = new Dexie('files', { chromeTransactionDurability: 'strict', cache: 'disabled' });
  closeWhenTakenOver(database);
  database.version(1).stores({ files: '', parts: '' });
  const files = database.table<StoredFile, string>('files');
  const parts = database.table<Uint8Array, [string, number]>('parts');

  const partsBetween = (firstPath: string, lastPath: string) =>
    parts.where(':id').between([firstPath, 0], [lastPath, Infinity]);

  /**
   * Both reads go in one round trip, as a piece's first note is waiting. No write can come between
   * reads that start together.
   */
  async function load(path: string): Promise<Uint8Array | undefined> {
    const [head, rest] = [files.get(path), partsBetween(path, path).toArray()];
    void Promise.allSettled([rest]);
    const file = await head;
    if (!file || file.sizeBytes === file.firstPart.length) return file?.firstPart;
    const bytes = new Uint8Array(file.sizeBytes);
    [file.firstPart, ...(await rest)].forEach((part, at) =>
      bytes.set(part, at * file.firstPart.length),
    );
    return bytes;
  }

  /** Few files have parts, so one look-up serves for all of `paths`. */
  async function dropParts(paths: string[]): Promise<void> {
    paths.sort();
    const nearby = partsBetween(paths[0]!, paths.at(-1)!);
    await parts.bulkDelete((await nearby.primaryKeys()).filter(([path]) => paths.includes(path)));
  }

  async function store(written: (readonly [path: string, bytes: Uint8Array])[]): Promise<void> {
    // If the files were put one by one, their answers would queue up ahead of the next note.
    await files.bulkPut(
      written.map(([, bytes]) => ({ sizeBytes: bytes.length, firstPart: partOf(bytes, 0) })),
      written.map(([path]) => path),
    );
    for (const [path, bytes] of written) {
      for (let offset = PART_BYTES; offset < bytes.length; offset += PART_BYTES) {
        await parts.put(partOf(bytes, offset), [path, offset]);
      }
    }
  }

  // Changes asked for together share a transaction, and so one wait for the disk.
  let batch: { changes: Map<string, Uint8Array | undefined>; done: Promise<void> } | undefined;

  async function commit(): Promise<void> {
    const changes = [...batch!.changes];
    batch = undefined;
    try {
      await database.transaction('rw', files, parts, async () => {
        await dropParts(changes.map(([path]) => path));
        await files.bulkDelete(changes.flatMap(([path, bytes]) => (bytes ? [] : [path])));
        await store(changes.flatMap(([path, bytes]) => (bytes ? [[path, bytes]] : [])));
      });
    } catch (error) {
      throw writeFailure(error);
    }
  }

  function change(path: string, bytes: Uint8Array | undefined): Promise<void> {
    batch ??= { changes: new Map(), done: Promise.resolve().then(commit) };
    batch.changes.set(path, bytes);
    return batch.done;
  }

  let hasWrittenMusic = false;
  function noteMusic(path: string): void {
    const isMusic = [IMPORTS_FOLDER, DOWNLOADS_FOLDER].some((folder) => path.startsWith(folder));
    if (hasWrittenMusic || !isMusic) return;
    hasWrittenMusic = true;
    onFirstMusic?.();
  }

  return {
    read: (path) => load(path).catch(unlessLost),
    write(path, bytes) {
      noteMusic(path);
      return change(path, bytes);
    },
    remove: (path) => change(path, undefined),
    list: (folder) => files.where(':id').startsWith(`${folder}/`).primaryKeys(),
    async freeBytes() {
      // Safari has `estimate` from version 17. Before that, a full disk shows when a write fails.
      const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
      return Math.max(0, quota - usage);
    },
  };
}
