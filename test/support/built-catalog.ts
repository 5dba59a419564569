import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { outsideData } from './outside-data';

const FOLDER = path.resolve('build/test-catalog');
const LOCK = `${FOLDER}.lock`;
const JOB_CODE = ['publish', 'src/catalog', 'src/music', 'src/runtime', 'src/storage'];

/** The copy of each source, by the name of the job's option for it. */
export const sourceCopies = () => ({
  from: outsideData('mutopia'),
  'piano-midi': outsideData('piano-midi'),
  hymnal: outsideData('open-hymnal'),
});

/** It changes whenever the job's code or a source does. */
function inputsHash() {
  const hash = createHash('sha256');
  for (const folder of [...JOB_CODE, ...Object.values(sourceCopies())]) {
    for (const file of readdirSync(folder, { recursive: true }).sort()) {
      const { size, mtimeMs } = statSync(path.join(folder, file));
      hash.update(`${folder} ${file} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}

/** Test files run in processes of their own. A lock whose process has ended is taken away. */
function tryToLock() {
  try {
    writeFileSync(LOCK, String(process.pid), { flag: 'wx' });
    return true;
  } catch {
    try {
      // Signal 0 only asks whether the process exists.
      process.kill(Number(readFileSync(LOCK, 'utf8')) || process.pid, 0);
    } catch (error) {
      if (error.code === 'ESRCH') rmSync(LOCK, { force: true });
    }
    return false;
  }
}

/** A backend folder with the whole catalog. All tests share one build, so none may change it. */
export async function builtCatalogDir() {
  const stamp = path.join(FOLDER, inputsHash());
  mkdirSync(path.dirname(FOLDER), { recursive: true });
  while (!tryToLock()) await setTimeout(250);
  try {
    if (existsSync(stamp)) return FOLDER;
    rmSync(FOLDER, { recursive: true, force: true });
    const { notRead } = await buildCatalog({ locations: sourceCopies(), out: FOLDER });
    if (notRead.length > 0) throw new Error(`A source was not read: ${JSON.stringify(notRead)}`);
    writeFileSync(stamp, '');
    return FOLDER;
  } finally {
    rmSync(LOCK);
  }
}

/** The whole catalog as the job builds it from every source: `{ record, bytes }` for each entry. */
export async function builtCatalog() {
  const folder = await builtCatalogDir();
  const read = (file) => readFileSync(path.join(folder, file));
  return JSON.parse(read('catalog/index.json').toString()).map((record) => ({
    record,
    bytes: new Uint8Array(read(record.fileUrl)),
  }));
}
