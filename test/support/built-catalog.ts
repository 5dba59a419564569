import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { outsideData } from './outside-data';

/** The whole catalog as the job builds it from the mirror: `{ record, bytes }` for each entry. */
export async function builtCatalog() {
  const out = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  await buildCatalog({ from: outsideData('mutopia'), out, cacheDir: path.join(out, 'cache') });
  const entries = [];
  for (const record of JSON.parse(await readFile(path.join(out, 'catalog/index.json'), 'utf8'))) {
    entries.push({ record, bytes: new Uint8Array(await readFile(path.join(out, record.fileUrl))) });
  }
  await rm(out, { recursive: true });
  return entries;
}
