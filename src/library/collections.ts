import { groupBy } from '../runtime/grouping';
import type { Pace } from '../runtime/pacer';
import { claimedType } from './file-types';
import type { IncomingFile } from './importer';
import { ZipReader } from './zip-reader';
import { isWorthTrying, zippedFiles, type Refuse } from './zipped-files';

/** The files worth trying from one zip or dropped folder, or those that came singly. */
export type Collection = readonly IncomingFile[];

async function isZip(file: IncomingFile, pace: Pace): Promise<boolean> {
  const type = claimedType(file);
  if (type !== 'unlabelled') return type === 'zip';
  // One that cannot be read is refused when its turn comes.
  return (await new ZipReader(file, pace).firstPath().catch(() => undefined)) !== undefined;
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
      if (await isZip(file, pace)) collections.push(await zippedFiles(file, pace, refuse));
      else loose.push(file);
    }
    if (!hasMusic) refuse(topFolder, 'no-midi-inside');
    collections.push(loose);
  }
  return collections;
}
