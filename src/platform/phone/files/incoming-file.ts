import { File, FileMode } from 'expo-file-system';
import type { IncomingFile } from '../../../library/import/importer';
import { diskFailure, discard, scratchFile, writeNew } from './scratch';

export type Label = Pick<IncomingFile, 'name' | 'mimeType'>;

/** Makes a file whose read fails, so that the import's summary names it and the rest goes on. */
export function unreadable(label: Label, error: unknown): IncomingFile {
  const failure = diskFailure(error, 'file-unreadable');
  return { ...label, sizeBytes: 0, read: () => Promise.reject(failure) };
}

function readPart(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/**
 * Makes an incoming file from a temporary copy, which `fill` writes. If the size is known, the copy
 * is made at the first read. It then shows as progress, can be cancelled, and is never made of a
 * file that is too large.
 */
async function incoming(
  label: Label,
  fill: (copy: File) => Promise<void>,
  knownBytes?: number,
): Promise<IncomingFile> {
  try {
    const copy = scratchFile();
    let filling: Promise<void> | undefined;
    const filled = (): Promise<void> =>
      (filling ??= fill(copy).catch((error: unknown) => {
        discard(copy);
        throw diskFailure(error, 'file-unreadable');
      }));
    return {
      ...label,
      sizeBytes: knownBytes || (await filled().then(() => copy.size)),
      read: (start, end) => filled().then(() => readPart(copy, start, end)),
      dispose: () => discard(copy),
    };
  } catch (error) {
    return unreadable(label, error);
  }
}

/** Takes over a copy that was made for the app, before whoever made it clears it away. */
export const movedIn = (uri: string, label: Label): Promise<IncomingFile> =>
  incoming(label, async (copy) => new File(uri).move(copy));

/** Copies the file and leaves the original where it is, since that is the listener's own. */
export function copiedIn(uri: string, label: Label, sizeBytes?: number): Promise<IncomingFile> {
  async function fill(copy: File): Promise<void> {
    const original = new File(uri);
    await original.copy(copy);
    if (copy.size > 0) return;
    // A cloud drive on Android may send through a pipe, which `copy` takes for an empty file.
    discard(copy);
    await writeNew(copy, async (append) => append(await original.bytes()));
  }
  return incoming(label, fill, sizeBytes);
}
