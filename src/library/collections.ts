import { MAX_FILE_BYTES } from '../music/read-score';
import { asFailure, Failure, type FailureReason } from '../runtime/failure';
import { groupBy } from '../runtime/grouping';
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

/** The files worth trying from one zip or dropped folder, or those that came singly. */
export type Collection = readonly IncomingFile[];

type Refuse = (name: string, reason: FailureReason) => void;

export const pathOf = ({ folder, name }: IncomingFile): string =>
  folder ? `${folder}/${name}` : name;

const MAC_LITTER = /(^|\/)(\._|__MACOSX\/|\.AppleDouble\/)/;

function isWorthTrying(file: IncomingFile): boolean {
  if (file.name === '' || MAC_LITTER.test(pathOf(file))) return false;
  return file.name === MANIFEST_NAME || claimedType(file) !== 'other';
}

function fileOf(zip: ZipReader, entry: ZipEntry): IncomingFile {
  // Some Windows tools write backslashes.
  const steps = entry.path.split(entry.fromUnix ? '/' : /[\\/]/);
  return {
    name: steps.pop()!,
    folder: steps.filter((step) => step !== '' && step !== '.').join('/'),
    sizeBytes: entry.sizeBytes,
    read: async (start, end) => (await zip.unpack(entry)).subarray(start, end),
  };
}

async function filesIn(zip: ZipReader, zipBytes: number): Promise<IncomingFile[]> {
  // A library can outgrow any limit, and its backup must still come back.
  const limited = (await zip.firstPath()) !== MANIFEST_NAME;
  if (limited && zipBytes > MAX_ZIP_BYTES) throw new Failure('zip-too-large');

  const found: { file: IncomingFile; offset: number }[] = [];
  let entries = 0;
  let packedBytes = 0;
  let unpackedBytes = 0;
  await zip.forEachEntry((entry) => {
    const file = fileOf(zip, entry);
    if (isWorthTrying(file)) {
      found.push({ file, offset: entry.offset });
      // A larger one is refused by itself, unread.
      if (entry.sizeBytes <= MAX_FILE_BYTES) unpackedBytes += entry.sizeBytes;
      if (entry.packedBytes <= zipBytes) packedBytes += entry.packedBytes;
    }
    // Only entries that share their bytes, as in a zip bomb, can add up to this.
    if (packedBytes > 2 * zipBytes) throw new Failure('zip-damaged');
    if (!limited) return;
    if (found.length > MAX_ZIP_FILES || ++entries > MAX_ZIP_ENTRIES)
      throw new Failure('zip-too-many');
    if (unpackedBytes > MAX_ZIP_BYTES) throw new Failure('zip-too-large');
  });
  if (found.length === 0) throw new Failure('no-midi-inside');
  // In the order in which they lie, so that the zip is read once from end to end.
  return found.sort((a, b) => a.offset - b.offset).map(({ file }) => file);
}

/** Undefined if the file is no zip. */
async function unzipped(
  file: IncomingFile,
  pace: Pace,
  refuse: Refuse,
): Promise<Collection | undefined> {
  const type = claimedType(file);
  if (type !== 'zip' && type !== 'unlabelled') return undefined;
  const zip = new ZipReader(file, pace);
  try {
    if (type === 'unlabelled' && (await zip.firstPath()) === undefined) return undefined;
    const inside: IncomingFile[] = [];
    for (const found of await filesIn(zip, file.sizeBytes)) {
      const folder = [file.folder, found.folder].filter(Boolean).join('/');
      if (claimedType(found) === 'zip') refuse(pathOf(found), 'zip-in-zip');
      else inside.push({ ...found, folder });
      await pace();
    }
    const last = inside.pop();
    return last ? inside.concat({ ...last, dispose: () => zip.release() }) : [];
  } catch (error) {
    refuse(pathOf(file), asFailure(error, 'zip-damaged').reason);
    return [];
  } finally {
    zip.release();
  }
}

/** Opens the zips, and passes over whatever in a zip or a folder is not music. */
export async function collectionsOf(
  files: readonly IncomingFile[],
  pace: Pace,
  refuse: Refuse,
): Promise<Collection[]> {
  const collections: Collection[] = [];
  for (const [topFolder, all] of groupBy(files, ({ folder = '' }) => folder.split('/')[0]!)) {
    const loose: IncomingFile[] = [];
    let hasMusic = false;
    for (const file of all) {
      await pace();
      if (topFolder !== '' && !isWorthTrying(file)) continue;
      hasMusic = true;
      const inside = await unzipped(file, pace, refuse);
      if (inside) collections.push(inside);
      else loose.push(file);
    }
    if (!hasMusic) refuse(topFolder, 'no-midi-inside');
    collections.push(loose);
  }
  return collections;
}
