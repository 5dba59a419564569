import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import type { OutgoingFile } from '../../../library/backup/exports';
import { asFailure, type Failure, type FailureReason } from '../../../runtime/failure';

/** These are the words in which Android and iOS report a full disk. */
const DISK_FULL = /No space left|enough space|out of space/;
/** Native code copies what it is handed, and Android's heap has little room for a sound pack. */
const PART_BYTES = 1024 * 1024;
/** The app that a file was shared with may read it long after the share sheet has closed. */
const OUTGOING_KEPT_MS = 24 * 3_600_000;

/** The scratch folder lies beside the stored files, as a move is atomic only within one volume. */
const scratch = (): Directory => new Directory(Paths.document, 'scratch');
const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

function ensure(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** A place for a file that lasts until the next launch at most. */
export const scratchFile = (): File => new File(ensure(scratch()), nanoid());

export function outgoingFile(name: string): File {
  const folder = ensure(new Directory(outgoing(), `${Date.now()}-${nanoid()}`));
  // `File` would leave brackets and bars unescaped, and Android refuses such a URI.
  return new File(`${folder.uri}/${encodeURIComponent(name)}`);
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Removes what earlier runs left behind. */
export function clearScratch(): void {
  try {
    discard(scratch());
    for (const folder of outgoing().exists ? outgoing().list() : []) {
      if (Date.now() - parseInt(folder.name, 10) > OUTGOING_KEPT_MS) folder.delete();
    }
  } catch (error) {
    console.warn('Temporary files were left for the next launch', error);
  }
}

/** Makes the file, or leaves none. */
export async function writeNew(file: File, writeTo: OutgoingFile['writeTo']): Promise<void> {
  file.create();
  // On a full disk, `File.write` stops short in silence on Android, and crashes an append on iOS.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeTo((bytes) => {
      for (let at = 0; at < bytes.length; at += PART_BYTES) {
        handle.writeBytes(bytes.subarray(at, at + PART_BYTES));
      }
    }).finally(() => handle.close());
  } catch (error) {
    discard(file);
    throw error;
  }
}

export function diskFailure(error: unknown, otherwise: FailureReason): Failure {
  return asFailure(error, DISK_FULL.test(String(error)) ? 'not-enough-storage' : otherwise);
}
