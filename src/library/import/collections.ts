import { groupBy } from '../../runtime/grouping';
import type { Pace } from '../../runtime/pacer';
import { claimedType } from './file-types';
import type { IncomingFile } from './importer';
import { ZipReader } from './zip-reader';
import { ifMusic, isSystemEntry, pathOf, zippedFiles, type LeftOut } from './zipped-files';

/** The files worth trying from one zip or dropped folder, or those that came singly. */
export type Collection = readonly IncomingFile[];

async function isZip(file: IncomingFile, pace: Pace): Promise<boolean> {
  const type = claimedType(file);
  if (type !== 'unlabelled') return type === 'zip';
  // A file that cannot be read is refused later, when it is imported.
  return (await new ZipReader(file, pace).firstPath().catch(() => undefined)) !== undefined;
}

/** Opens the zips, and passes over whatever in a zip or a folder is not music. */
export async function collectionsOf(
  files: readonly IncomingFile[],
  pace: Pace,
  leftOut: LeftOut,
): Promise<Collection[]> {
  const collections: Collection[] = [];
  for (const [topFolder, all] of groupBy(files, ({ folder = '' }) => folder.split('/')[0]!)) {
    const loose: IncomingFile[] = [];
    const others: string[] = [];
    let hasMusic = false;
    for (const given of all) {
      await pace();
      if (topFolder !== '' && isSystemEntry(given)) continue;
      const file = topFolder === '' ? given : await ifMusic(given);
      if (!file) {
        others.push(pathOf(given));
        continue;
      }
      hasMusic = true;
      if (await isZip(file, pace)) collections.push(await zippedFiles(file, pace, leftOut));
      else loose.push(file);
    }
    if (hasMusic) for (const name of others) leftOut.passOver(name);
    else leftOut.refuse(topFolder, 'no-midi-inside');
    collections.push(loose);
  }
  return collections;
}
