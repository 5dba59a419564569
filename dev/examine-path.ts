import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { examineFile, type ExaminedFile } from '../src/library/examine-file';

/** What import makes of a file that is named on the command line. */
export async function examinePath(file: string): Promise<ExaminedFile> {
  // npm runs a script in the project's root, and names the folder it was called from.
  const location = path.resolve(process.env.INIT_CWD ?? '.', file);
  return examineFile({
    name: path.basename(location),
    sizeBytes: (await stat(location)).size,
    read: async (start, end) => (await readFile(location)).subarray(start, end),
  });
}
