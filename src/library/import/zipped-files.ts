import { strFromU8 } from 'fflate';
import { MAX_FILE_BYTES } from '../../music/read-score';
import { asFailure, Failure, type FailureReason } from '../../runtime/failure';
import type { Pace } from '../../runtime/pacer';
import { MANIFEST_NAME } from '../backup/backup-manifest';
import { claimedType } from './file-types';
import type { IncomingFile } from './importer';
import { ZipReader, type ZipEntry } from './zip-reader';

// The wording of `zip-too-large`, `zip-too-many` and `zip-too-many-entries` states these limits.
export const MAX_ZIP_BYTES = 1024 ** 3;
export const MAX_ZIP_FILES = 50_000;
/**
 * This leaves room for the folders, and for the hidden entry that macOS adds for each file and
 * folder.
 */
const MAX_ZIP_ENTRIES = 4 * MAX_ZIP_FILES;
/** A zip within a zip has to be in memory whole. */
const MAX_INNER_ZIP_BYTES = 64 * 1024 * 1024;

/** Is told of each file that will not be imported. */
export interface LeftOut {
  refuse(name: string, reason: FailureReason): void;
  /** This is called for a file in a zip or a folder that is not music, such as a picture. */
  passOver(name: string): void;
}

/** What a zip, with the zips within it, has used of its limits. */
interface Tally {
  entries: number;
  files: number;
  unpackedBytes: number;
}

export const pathOf = ({ folder, name }: IncomingFile): string =>
  folder ? `${folder}/${name}` : name;

const SYSTEM_FILE =
  /(^|\/)(\._|__MACOSX\/|\.AppleDouble\/|\.git\/|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/;
/** An extension begins with a letter, so "Sonata No. 8" and "op.27" have none. */
const EXTENSION = /\.[a-z][a-z\d]*$/i;
/** A RIFF or MacBinary wrapper comes before the MIDI header, and ends within this many bytes. */
const OPENING_BYTES = 132;

/** True of a folder's own entry, and of the files that systems leave in folders. */
export const isSystemEntry = (file: IncomingFile): boolean =>
  file.name === '' || SYSTEM_FILE.test(pathOf(file));

const claimsToBeMusic = (file: IncomingFile): boolean =>
  file.name === MANIFEST_NAME || claimedType(file) !== 'other';

const mayBeMusic = (file: IncomingFile): boolean =>
  claimsToBeMusic(file) || (!EXTENSION.test(file.name) && file.sizeBytes <= MAX_FILE_BYTES);

/** The file, if it is worth trying. One with no extension is known by how it begins. */
export async function ifMusic(file: IncomingFile): Promise<IncomingFile | undefined> {
  if (claimsToBeMusic(file)) return file;
  if (!mayBeMusic(file)) return undefined;
  const opening = await file
    .read(0, Math.min(OPENING_BYTES, file.sizeBytes))
    .catch(() => undefined);
  // A file that cannot be read is kept, so that it is later refused with the cause.
  const isMidi = !opening || strFromU8(opening, true).includes('MThd');
  return isMidi ? { ...file, mimeType: 'audio/midi' } : undefined;
}

function fileOf(zip: ZipReader, entry: ZipEntry, zipFile: IncomingFile): IncomingFile {
  // Some Windows tools write backslashes in the place of slashes.
  const steps = [zipFile.folder ?? '', ...entry.path.split(entry.path.includes('/') ? '/' : '\\')];
  let content: Promise<Uint8Array> | undefined;
  return {
    name: steps.pop()!,
    folder: steps.filter((step) => step !== '' && step !== '.').join('/'),
    sizeBytes: entry.sizeBytes,
    read: async (start, end) => (await (content ??= zip.unpack(entry))).subarray(start, end),
    dispose: () => (content = undefined),
  };
}

function count(tally: Tally, file: IncomingFile): void {
  const largestBytes = claimedType(file) === 'zip' ? MAX_INNER_ZIP_BYTES : MAX_FILE_BYTES;
  // A larger file is refused without being read, so its size does not count.
  if (file.sizeBytes <= largestBytes) tally.unpackedBytes += file.sizeBytes;
  if (tally.unpackedBytes > MAX_ZIP_BYTES) throw new Failure('zip-too-large');
  if (++tally.files > MAX_ZIP_FILES) throw new Failure('zip-too-many');
}

/** Lists the music in a zip. If no tally is given, there are no limits. */
async function list(
  zip: ZipReader,
  zipFile: IncomingFile,
  leftOut: LeftOut,
  tally?: Tally,
): Promise<IncomingFile[]> {
  if (tally && zipFile.sizeBytes > MAX_ZIP_BYTES) throw new Failure('zip-too-large');
  const found: { file: IncomingFile; offset: number }[] = [];
  const others: string[] = [];
  let packedBytes = 0;
  await zip.forEachEntry((entry) => {
    if (tally && ++tally.entries > MAX_ZIP_ENTRIES) throw new Failure('zip-too-many-entries');
    const file = fileOf(zip, entry, zipFile);
    if (isSystemEntry(file)) return;
    if (!mayBeMusic(file)) return void others.push(pathOf(file));
    if (tally) count(tally, file);
    found.push({ file, offset: entry.offset });
    if (entry.packedBytes <= zipFile.sizeBytes) packedBytes += entry.packedBytes;
    // Only entries that share their bytes, as in a zip bomb, can add up to this.
    if (packedBytes > 2 * zipFile.sizeBytes) throw new Failure('zip-damaged');
  });
  const music: IncomingFile[] = [];
  // The files are taken in the order in which they are stored, so that the zip is read once from
  // end to end.
  for (const { file } of found.sort((a, b) => a.offset - b.offset)) {
    const worthTrying = await ifMusic(file);
    file.dispose?.();
    if (worthTrying) music.push(worthTrying);
    else others.push(pathOf(file));
  }
  if (music.length === 0) throw new Failure('no-midi-inside');
  for (const name of others) leftOut.passOver(name);
  return music;
}

/** The files worth trying in a zip and in the zips directly within it. Never rejects. */
export function zippedFiles(
  outer: IncomingFile,
  pace: Pace,
  leftOut: LeftOut,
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
      for (const file of await list(zip, zipFile, leftOut, isBackup ? undefined : tally)) {
        if (claimedType(file) !== 'zip') files.push(file);
        else if (!isOuter || file.sizeBytes > MAX_INNER_ZIP_BYTES)
          leftOut.refuse(pathOf(file), 'zip-in-zip');
        else for (const inner of await open(file)) files.push(inner);
        await pace();
      }
      return afterLast(files, freeMemory);
    } catch (error) {
      leftOut.refuse(pathOf(zipFile), asFailure(error, 'zip-damaged').reason);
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
