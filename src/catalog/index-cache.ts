import type { Clock } from '../runtime/clock';
import { jsonLine, linesOf } from '../runtime/lines';
import { inSlices } from '../runtime/pacer';
import { slicesOf } from '../runtime/slices';
import type { FileStore } from '../storage/file-store';
import type { CatalogEntry } from './catalog';
import { entrySchema } from './schemas';

/**
 * The cache holds a line of JSON for the `Heading`, then a line for each page of entries. The
 * entries were checked and sorted before they were saved, so a launch only parses them, and can
 * pause between pages.
 */
const CACHE_PATH = 'catalog/index.jsonl';
const FORMAT = 1;
const ENTRIES_A_PAGE = 100;
/**
 * The cache keeps only the fields that the app knows. If another version of the app saved it, its
 * ETag is ignored, so that the index is fetched again with this version's fields.
 */
const KNOWN_FIELDS = Object.keys(entrySchema.entries).join();

interface Heading {
  readonly format: number;
  readonly entryCount: number;
  readonly fields?: string;
  readonly etag?: string;
}

export interface CachedIndex {
  readonly entries: readonly CatalogEntry[];
  readonly etag?: string;
}

/**
 * Resolves to undefined if the cache is missing or damaged. The whole index is then fetched again.
 */
export async function loadIndex(files: FileStore, clock: Clock): Promise<CachedIndex | undefined> {
  try {
    const bytes = await files.read(CACHE_PATH);
    if (!bytes) return undefined;
    const lines: unknown[] = [];
    await inSlices(clock, linesOf(bytes), (line) => lines.push(JSON.parse(line)));
    const [{ format, entryCount, fields, etag }, ...pages] = lines as [
      Heading,
      ...CatalogEntry[][],
    ];
    const entries = pages.flat();
    if (format !== FORMAT || entries.length !== entryCount) return undefined;
    return { entries, etag: fields === KNOWN_FIELDS ? etag : undefined };
  } catch {
    return undefined;
  }
}

export async function saveIndex(files: FileStore, clock: Clock, index: CachedIndex): Promise<void> {
  const { entries, etag } = index;
  const heading: Heading = {
    format: FORMAT,
    entryCount: entries.length,
    fields: KNOWN_FIELDS,
    etag,
  };
  const pages = slicesOf(entries, ENTRIES_A_PAGE);
  const lines: Uint8Array[] = [];
  await inSlices(clock, [heading, ...pages], (line) => lines.push(jsonLine(line)));
  const bytes = new Uint8Array(lines.reduce((sizeBytes, line) => sizeBytes + line.length, 0));
  let offset = 0;
  for (const line of lines) {
    bytes.set(line, offset);
    offset += line.length;
  }
  await files.write(CACHE_PATH, bytes);
}
