import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { asTyped } from '../../publish/command';
import { examineFile, type ExaminedFile } from '../../src/library/import/examine-file';

/** What import makes of a file that is named on the command line. */
export async function examinePath(file: string): Promise<ExaminedFile> {
  const location = asTyped(file);
  return examineFile({
    name: path.basename(location),
    sizeBytes: (await stat(location)).size,
    read: async (start, end) => (await readFile(location)).subarray(start, end),
  });
}
