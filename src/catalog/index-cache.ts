import type { Clock } from '../runtime/clock';
import { jsonLine, linesOf } from '../runtime/lines';
import { inSlices } from '../runtime/pacer';
import type { FileStore } from '../storage/file-store';
import type { CatalogEntry } from './catalog';
import { entrySchema } from './schemas';

/**
 * A line of `Heading`, then a line for each page of entries. They were checked and sorted before
 * they were saved, so a launch only parses them, and can pause between pages.
 */
const CACHE_PATH = 'catalog/index.jsonl';
const FORMAT = 1;
const ENTRIES_A_PAGE = 100;
/** A version that knew other fields saved only those, so its ETag stands for more than it kept. */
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

/** Undefined if there is none or it is damaged; the backend then sends the whole index again. */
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
  const pages = Array.from({ length: Math.ceil(entries.length / ENTRIES_A_PAGE) }, (_, page) =>
    entries.slice(page * ENTRIES_A_PAGE, (page + 1) * ENTRIES_A_PAGE),
  );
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
