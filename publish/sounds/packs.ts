import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { SoundPackListing } from '../../src/catalog/catalog-client';
import { GRAND_VERSION, PACK_FORMAT, readPack } from '../../src/sampler/pack';
import { buildPack } from './build-pack';
import { BUILTIN, GRAND, layerFolder, type Recipe } from './recipes';

const BUILD_DIR = path.join(__dirname, '../../build');

interface Listing extends SoundPackListing {
  readonly attribution: string;
  readonly builtFrom: string;
}

const ATTRIBUTION = 'Salamander Grand Piano by Alexander Holm, CC BY 3.0. The notes are cut short.';

/** A hash that changes whenever this job's code or the version of the recordings does. */
function fingerprintOf(recipe: Recipe): string {
  const hash = createHash('sha256').update(`${PACK_FORMAT}`);
  const sources = readdirSync(__dirname)
    .sort()
    .map((name) => path.join(__dirname, name));
  const packages = recipe.layers.map((layer) => path.join(layerFolder(layer), 'package.json'));
  for (const file of [...sources, ...packages]) hash.update(readFileSync(file));
  return hash.digest('hex');
}

/** Writes `<stem>.pack` and then its listing, `<stem>.json`, unless both are up to date. */
async function ensurePack(recipe: Recipe, stem: string, version: number): Promise<string> {
  const [packPath, listingPath] = [`${stem}.pack`, `${stem}.json`];
  const builtFrom = fingerprintOf(recipe);
  if (existsSync(packPath) && existsSync(listingPath)) {
    const last = JSON.parse(readFileSync(listingPath, 'utf8')) as Listing;
    if (last.builtFrom === builtFrom && last.sizeBytes === statSync(packPath).size) return packPath;
  }

  console.error(`Building ${path.basename(packPath)}…`);
  const pack = await buildPack(recipe);
  const { sizeBytes, decodedBytes } = readPack(pack);
  const sha256 = createHash('sha256').update(pack).digest('hex');
  const listing: Listing = {
    version,
    sizeBytes,
    decodedBytes,
    sha256,
    attribution: ATTRIBUTION,
    builtFrom,
  };
  await mkdir(path.dirname(stem), { recursive: true });
  await writeFileAtomic(packPath, pack);
  await writeFileAtomic(listingPath, `${JSON.stringify(listing)}\n`);
  return packPath;
}

/** Returns the pack's path, by default the one from which the app bundles it. */
export function ensureBuiltinPack(outDir = BUILD_DIR): Promise<string> {
  return ensurePack(BUILTIN, path.join(outDir, 'sounds/builtin'), 1);
}

/** Returns the pack's path. */
export function ensureGrandPack(backendDir = path.join(BUILD_DIR, 'backend')): Promise<string> {
  return ensurePack(GRAND, path.join(backendDir, `sounds/grand-v${GRAND_VERSION}`), GRAND_VERSION);
}
