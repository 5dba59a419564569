import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import pRetry from 'p-retry';

/** The sites are run by volunteers. */
const REQUESTS_AT_ONCE = 4;
const RETRIES = 4;
const TIMEOUT_MS = 60_000;

/** The files of a source, on its site or in a folder. Paths start at the root and use slashes. */
export interface Archive {
  /** Resolves to undefined if there is no such file, and rejects if the site cannot be reached. */
  read(file: string): Promise<Uint8Array | undefined>;
  /** Lists every file, in order of path. A site cannot be listed, so it lacks this method. */
  list?(): Promise<string[]>;
}

export interface ArchiveOptions {
  /** A folder, or the address of a site. */
  readonly from: string;
  /** Where a site's files are kept between runs. */
  readonly cacheDir: string;
  readonly firstRetryMs?: number;
}

interface Copy {
  /** The request headers that ask whether this copy is still current. */
  readonly conditions: Record<string, string>;
  readonly base64: string;
}

function folderArchive(folder: string): Archive {
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
  return {
    async read(file) {
      const found = path.join(folder, file);
      return existsSync(found) ? readFile(found) : undefined;
    },
    async list() {
      const found = await readdir(folder, { recursive: true, withFileTypes: true });
      return found
        .filter((entry) => !entry.isDirectory())
        .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
        .map((file) => file.replaceAll(path.sep, '/'))
        .sort();
    },
  };
}

function conditionsOf({ headers }: Response): Copy['conditions'] {
  const etag = headers.get('ETag');
  const modified = headers.get('Last-Modified');
  // Apache adds "-gzip" to the ETag of what it compresses, and then does not know that ETag again.
  if (etag && !etag.endsWith('-gzip"')) return { 'If-None-Match': etag };
  return modified ? { 'If-Modified-Since': modified } : {};
}

function siteArchive({ from, cacheDir, firstRetryMs = 1000 }: ArchiveOptions): Archive {
  async function get(url: string): Promise<Uint8Array | undefined> {
    const copyFile = path.join(cacheDir, createHash('sha256').update(url).digest('hex'));
    const copy = await readFile(copyFile, 'utf8')
      .then((json) => JSON.parse(json) as Copy)
      .catch(() => undefined);
    const response = await fetch(url, {
      headers: { 'User-Agent': 'midi-piano-player-catalog', ...copy?.conditions },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 304 && copy) return Buffer.from(copy.base64, 'base64');
    if (response.status === 404 || response.status === 410) return undefined;
    if (!response.ok) throw new Error(`it answered ${response.status}`);
    // Taking a maintenance page for a damaged piece would drop that piece from the catalog.
    const isPage = response.headers.get('Content-Type')?.startsWith('text/html');
    if (isPage && !/\.html?$/.test(url)) throw new Error('it answered with a web page');
    const fresh: Copy = { conditions: conditionsOf(response), base64: bytes.toString('base64') };
    await mkdir(cacheDir, { recursive: true });
    await writeFile(copyFile, JSON.stringify(fresh));
    return bytes;
  }

  // Once one file has failed for good, the requests that still wait are not made.
  let failure: Error | undefined;
  async function read(file: string): Promise<Uint8Array | undefined> {
    if (failure) throw failure;
    const url = [from.replace(/\/$/, ''), ...file.split('/').map(encodeURIComponent)].join('/');
    return pRetry(() => get(url), { retries: RETRIES, minTimeout: firstRetryMs }).catch(
      (cause: Error) => {
        failure ??= new Error(`Could not fetch ${url}: ${cause.message}.`, { cause });
        throw failure;
      },
    );
  }

  const limit = pLimit(REQUESTS_AT_ONCE);
  return { read: (file) => limit(read, file) };
}

export function openArchive(options: ArchiveOptions): Archive {
  return /^https?:\/\//i.test(options.from) ? siteArchive(options) : folderArchive(options.from);
}
