import { existsSync } from 'node:fs';
import path from 'node:path';

/** A collection that is not ours to commit. `TEST_DATA_DIR` names the folder that holds them. */
export function outsideData(name) {
  const folder = path.resolve(process.env.TEST_DATA_DIR ?? '../shared', name);
  if (!existsSync(folder)) throw new Error(`${folder} is missing. Set TEST_DATA_DIR.`);
  return folder;
}
