import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { asTyped } from '../../publish/command';
import { readIndex } from '../../src/catalog/read-index';
import { listedPieceOf, type ListedPiece } from '../../src/library/songs/catalog-songs';
import { ManualClock } from '../simulation/manual-clock';

/**
 * The pieces of a built catalog, as the app would list them. `typedDir` is either the folder that
 * the catalog job wrote to, or the `catalog` folder inside it.
 */
export async function readCatalog(typedDir: string): Promise<ListedPiece[]> {
  const file = ['catalog/index.json', 'index.json']
    .map((name) => path.join(asTyped(typedDir), name))
    .find((candidate) => existsSync(candidate));
  if (!file) throw new Error(`There is no catalog/index.json in ${typedDir}.`);
  try {
    const body: unknown = JSON.parse(new TextDecoder().decode(await readFile(file)));
    return (await readIndex(body, new ManualClock())).map(listedPieceOf);
  } catch (cause) {
    throw new Error(`${file} cannot be read as a catalog index.`, { cause });
  }
}
