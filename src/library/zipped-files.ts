import { MAX_FILE_BYTES } from '../music/read-score';
import { asFailure, Failure, type FailureReason } from '../runtime/failure';
import type { Pace } from '../runtime/pacer';
import { MANIFEST_NAME } from './backup-manifest';
import { claimedType } from './file-types';
import type { IncomingFile } from './importer';
import { ZipReader, type ZipEntry } from './zip-reader';

// The wording of `zip-too-large` and `zip-too-many` states these.
export const MAX_ZIP_BYTES = 1024 ** 3;
export const MAX_ZIP_FILES = 50_000;
/** Room for the folders, and for the shadow that macOS adds to each file and folder. */
const MAX_ZIP_ENTRIES = 4 * MAX_ZIP_FILES;
/** A zip within a zip has to be in memory whole. */
const MAX_INNER_ZIP_BYTES = 64 * 1024 * 1024;

export type Refuse = (name: string, reason: FailureReason) => void;

/** What a zip, with the zips within it, has used of its limits. */
interface Tally {
  entries: number;
  files: number;
  unpackedBytes: number;
}

export const pathOf = ({ folder, name }: IncomingFile): string =>
  folder ? `${folder}/${name}` : name;

const MAC_LITTER = /(^|\/)(\._|__MACOSX\/|\.AppleDouble\/)/;

export function isWorthTrying(file: IncomingFile): boolean {
  if (file.name === '' || MAC_LITTER.test(pathOf(file))) return false;
  return file.name === MANIFEST_NAME || claimedType(file) !== 'other';
}

function fileOf(zip: ZipReader, entry: ZipEntry, zipFile: IncomingFile): IncomingFile {
  // Some Windows tools write backslashes.
  const steps = [zipFile.folder ?? '', ...entry.path.split(entry.fromUnix ? '/' : /[\\/]/)];
  let content: Promise<Uint8Array> | undefined;
  return {
    name: steps.pop()!,
    folder: steps.filter((step) => step !== '' && step !== '.').join('/'),
    pathIsUnsure: entry.pathIsUnsure || zipFile.pathIsUnsure,
    sizeBytes: entry.sizeBytes,
    read: async (start, end) => (await (content ??= zip.unpack(entry))).subarray(start, end),
    dispose: () => (content = undefined),
  };
}

function count(tally: Tally, file: IncomingFile): void {
  const largestBytes = claimedType(file) === 'zip' ? MAX_INNER_ZIP_BYTES : MAX_FILE_BYTES;
  // A larger one is refused by itself, unread.
  if (file.sizeBytes <= largestBytes) tally.unpackedBytes += file.sizeBytes;
  if (tally.unpackedBytes > MAX_ZIP_BYTES) throw new Failure('zip-too-large');
  if (++tally.files > MAX_ZIP_FILES) throw new Failure('zip-too-many');
}

/** With no tally there are no limits. */
async function list(zip: ZipReader, zipFile: IncomingFile, tally?: Tally): Promise<IncomingFile[]> {
  if (tally && zipFile.sizeBytes > MAX_ZIP_BYTES) throw new Failure('zip-too-large');
  const found: { file: IncomingFile; offset: number }[] = [];
  let packedBytes = 0;
  await zip.forEachEntry((entry) => {
    if (tally && ++tally.entries > MAX_ZIP_ENTRIES) throw new Failure('zip-too-many');
    const file = fileOf(zip, entry, zipFile);
    if (!isWorthTrying(file)) return;
    if (tally) count(tally, file);
    found.push({ file, offset: entry.offset });
    if (entry.packedBytes <= zipFile.sizeBytes) packedBytes += entry.packedBytes;
    // Only entries that share their bytes, as in a zip bomb, can add up to this.
    if (packedBytes > 2 * zipFile.sizeBytes) throw new Failure('zip-damaged');
  });
  if (found.length === 0) throw new Failure('no-midi-inside');
  // In the order in which they lie, so that the zip is read once from end to end.
  return found.sort((a, b) => a.offset - b.offset).map(({ file }) => file);
}

/** The files worth trying in a zip and in the zips directly within it. Never rejects. */
export function zippedFiles(
  outer: IncomingFile,
  pace: Pace,
  refuse: Refuse,
): Promise<IncomingFile[]> {
  const tally = { entries: 0, files: 0, unpackedBytes: 0 };

  async function open(zipFile: IncomingFile): Promise<IncomingFile[]> {
    const zip = new ZipReader(zipFile, pace);
    const isOuter = zipFile === outer;
    function freeMemory(): void {
      zip.release();
      if (!isOuter) zipFile.dispose?.();
    }

    try {
      // A library can outgrow any limit, and its backup must still come back.
      const isBackup = isOuter && (await zip.firstPath()) === MANIFEST_NAME;
      const files: IncomingFile[] = [];
      for (const file of await list(zip, zipFile, isBackup ? undefined : tally)) {
        if (claimedType(file) !== 'zip') files.push(file);
        else if (!isOuter || file.sizeBytes > MAX_INNER_ZIP_BYTES)
          refuse(pathOf(file), 'zip-in-zip');
        else for (const inner of await open(file)) files.push(inner);
        await pace();
      }
      return afterLast(files, freeMemory);
    } catch (error) {
      refuse(pathOf(zipFile), asFailure(error, 'zip-damaged').reason);
      return [];
    } finally {
      freeMemory();
    }
  }

  return open(outer);
}

/** Has `task` run when the import is done with the last of the files. */
function afterLast(files: IncomingFile[], task: () => void): IncomingFile[] {
  const last = files.pop();
  if (!last) return [];
  const dispose = (): void => {
    last.dispose?.();
    task();
  };
  return files.concat({ ...last, dispose });
}
