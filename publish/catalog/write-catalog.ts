import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { INDEX_PATH } from '../../src/catalog/backend-path';
import type { CatalogEntry } from '../../src/catalog/catalog';
import { CatalogOrder } from '../../src/catalog/order';
import { entrySchema } from '../../src/catalog/schemas';
import { artworkOf } from '../../src/music/artwork';
import { readScore } from '../../src/music/read-score';
import { pieceDetailsSchema } from '../../src/storage/piece-details';

type Measured = 'durationMs' | 'fileUrl' | 'sizeBytes' | 'version' | 'sha256' | 'artwork';

/** Listeners' favorites and playlists hold the `catalogId`, so a piece must keep it for good. */
export interface CatalogPiece extends Omit<CatalogEntry, Measured> {
  readonly midi: Uint8Array;
}

export interface Published {
  readonly entries: readonly CatalogEntry[];
  readonly added: number;
  readonly changed: number;
  readonly removed: number;
}

const sha256Of = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

/** What an earlier run published under `backendDir`, by id. */
export async function publishedEntries(backendDir: string): Promise<Map<string, CatalogEntry>> {
  const file = path.join(backendDir, INDEX_PATH);
  if (!existsSync(file)) return new Map();
  try {
    const json: unknown = JSON.parse(new TextDecoder().decode(await readFile(file)));
    const entries = v.parse(v.array(entrySchema), json);
    return new Map(entries.map((entry) => [entry.catalogId, entry]));
  } catch (cause) {
    const advice = 'Restore it, or delete it to number every version from 1 again.';
    throw new Error(`${file} is not a catalog index. ${advice}`, { cause });
  }
}

/** Reads published entries back with their files, so that they can be published again. */
export async function publishedPieces(
  backendDir: string,
  entries: readonly CatalogEntry[],
): Promise<CatalogPiece[]> {
  const pieces: CatalogPiece[] = [];
  for (const entry of entries) {
    const file = path.join(backendDir, entry.fileUrl);
    const midi = existsSync(file) ? await readFile(file) : undefined;
    if (!midi || (entry.sha256 && sha256Of(midi) !== entry.sha256)) {
      throw new Error(
        `${file} is missing or damaged. Restore it, or name its source to read it again.`,
      );
    }
    pieces.push({ ...v.parse(pieceDetailsSchema, entry), midi });
  }
  return pieces;
}

function entryOf({ midi, ...piece }: CatalogPiece, before?: CatalogEntry): CatalogEntry {
  const score = readScore(midi);
  const sha256 = sha256Of(midi);
  const entry = v.safeParse(entrySchema, {
    ...piece,
    durationMs: Math.round(score.durationMs),
    fileUrl: `catalog/midi/${piece.catalogId}.mid`,
    sizeBytes: midi.length,
    version: (before?.version ?? 0) + (before?.sha256 === sha256 ? 0 : 1),
    sha256,
    artwork: artworkOf(score),
  });
  if (entry.success) return entry.output;
  const fields = Object.keys(v.flatten(entry.issues).nested ?? {}).join(', ');
  throw new Error(`The app would refuse ${piece.catalogId} for its ${fields}.`);
}

/** Writes all that changed beside the catalog before it moves any of it in, in the order given. */
async function replaceFiles(backendDir: string, files: Map<string, Uint8Array>): Promise<void> {
  const staging = path.join(backendDir, 'catalog/.staging');
  await mkdir(staging, { recursive: true });
  await mkdir(path.join(backendDir, 'catalog/midi'), { recursive: true });
  try {
    const moves: [string, string][] = [];
    for (const [name, bytes] of files) {
      const target = path.join(backendDir, name);
      // A file that is left alone keeps its date, and with that its ETag.
      if (existsSync(target) && (await readFile(target)).equals(bytes)) continue;
      const staged = path.join(staging, path.basename(name));
      await writeFile(staged, bytes);
      moves.push([staged, target]);
    }
    for (const [staged, target] of moves) await rename(staged, target);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

/** Makes `catalog/` under `backendDir` hold these pieces and no others. */
export async function writeCatalog(
  backendDir: string,
  pieces: readonly CatalogPiece[],
): Promise<Published> {
  if (pieces.length === 0) throw new Error('There are no pieces to publish.');
  const before = await publishedEntries(backendDir);
  const order = new CatalogOrder<CatalogEntry>();
  const files = new Map<string, Uint8Array>();
  for (const piece of pieces) {
    const entry = entryOf(piece, before.get(piece.catalogId));
    if (files.has(entry.fileUrl)) throw new Error(`Two pieces have the id ${piece.catalogId}.`);
    files.set(entry.fileUrl, piece.midi);
    order.add(entry);
  }
  const entries = order.sorted();
  const lines = entries.map((entry) => JSON.stringify(entry));
  files.set(INDEX_PATH, Buffer.from(`[\n${lines.join(',\n')}\n]\n`));
  await replaceFiles(backendDir, files);

  for (const name of await readdir(path.join(backendDir, 'catalog/midi'))) {
    const file = `catalog/midi/${name}`;
    if (name.endsWith('.mid') && !files.has(file)) await rm(path.join(backendDir, file));
  }
  const kept = entries.filter((entry) => before.has(entry.catalogId));
  return {
    entries,
    added: entries.length - kept.length,
    changed: kept.filter((entry) => entry.version !== before.get(entry.catalogId)!.version).length,
    removed: before.size - kept.length,
  };
}
