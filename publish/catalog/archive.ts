import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pRetry from 'p-retry';

const RETRIES = 4;
const TIMEOUT_MS = 60_000;

/** Reads a file by its path from the site's root. Undefined if the archive has no such file. */
export type Archive = (file: string) => Promise<Uint8Array | undefined>;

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
  return async (file) => {
    const found = path.join(folder, file);
    return existsSync(found) ? readFile(found) : undefined;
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
    if (response.headers.get('Content-Type')?.startsWith('text/html')) {
      throw new Error('it answered with a web page');
    }
    const fresh: Copy = { conditions: conditionsOf(response), base64: bytes.toString('base64') };
    await mkdir(cacheDir, { recursive: true });
    await writeFile(copyFile, JSON.stringify(fresh));
    return bytes;
  }

  return (file) => {
    const url = [from.replace(/\/$/, ''), ...file.split('/').map(encodeURIComponent)].join('/');
    return pRetry(() => get(url), { retries: RETRIES, minTimeout: firstRetryMs }).catch(
      (cause: Error) => {
        throw new Error(`Could not fetch ${url}: ${cause.message}.`, { cause });
      },
    );
  };
}

export function openArchive(options: ArchiveOptions): Archive {
  return /^https?:\/\//i.test(options.from) ? siteArchive(options) : folderArchive(options.from);
}
