import * as v from 'valibot';
import type { Clock } from '../runtime/clock';
import { asFailure, Failure } from '../runtime/failure';
import { inSlices } from '../runtime/pacer';
import { BACKEND_PATH, INDEX_PATH } from './backend-path';
import {
  cancelled,
  unlessCancelled,
  type CatalogClient,
  type IndexReply,
  type Transfer,
} from './catalog-client';
import { JsonReader } from './json-reader';
import { soundPackListingSchema } from './schemas';

const SILENCE_LIMIT_MS = 15_000;
/** Room for about 100,000 records. */
const MAX_JSON_BYTES = 64 * 1024 * 1024;
const DECODED_AT_ONCE_BYTES = 64 * 1024;
const NOT_MODIFIED = 304;

interface Reply {
  readonly status: number;
  readonly etag?: string;
  /** A Wi-Fi network's sign-in page, say, or a web host's page for every unknown address. */
  readonly isWebPage: boolean;
  /** Undefined at the end of the body. */
  nextChunk(): Promise<Uint8Array | undefined>;
}

/** A busy server and a proxy with nothing behind it are as good as out of reach. */
const refusalOf = (status: number): Failure =>
  new Failure(status >= 500 || status === 408 || status === 429 ? 'offline' : 'piece-unavailable');

function* partsOf(chunk: Uint8Array): Iterable<Uint8Array> {
  for (let start = 0; start < chunk.length; start += DECODED_AT_ONCE_BYTES) {
    yield chunk.subarray(start, start + DECODED_AT_ONCE_BYTES);
  }
}

async function readJson(reply: Reply, clock: Clock): Promise<unknown> {
  if (reply.isWebPage) throw new Failure('offline');
  const json = new JsonReader();
  let receivedBytes = 0;
  for (let chunk = await reply.nextChunk(); chunk; chunk = await reply.nextChunk()) {
    receivedBytes += chunk.length;
    if (receivedBytes > MAX_JSON_BYTES) throw new Failure('download-damaged');
    // A phone decodes text in JavaScript, and may be handed the whole body as one chunk.
    await inSlices(clock, partsOf(chunk), (part) => json.add(part));
  }
  return json.finish();
}

/** Progress goes by the size that the index states: Content-Length counts compressed bytes. */
async function readFile(reply: Reply, sizeBytes: number, transfer?: Transfer): Promise<Uint8Array> {
  if (reply.isWebPage) throw new Failure('download-damaged');
  const bytes = new Uint8Array(sizeBytes);
  let receivedBytes = 0;
  let reportedPct = 0;
  for (let chunk = await reply.nextChunk(); chunk; chunk = await reply.nextChunk()) {
    if (receivedBytes + chunk.length > sizeBytes) throw new Failure('download-damaged');
    bytes.set(chunk, receivedBytes);
    receivedBytes += chunk.length;
    const pct = Math.floor((100 * receivedBytes) / sizeBytes);
    if (pct > reportedPct) transfer?.onProgress?.(receivedBytes / sizeBytes);
    reportedPct = pct;
  }
  if (receivedBytes < sizeBytes) throw new Failure('download-damaged');
  return bytes;
}

/** `baseUrl` is the address that `catalog/` and `sounds/` lie under. */
export function httpCatalogClient(baseUrl: string, clock: Clock): CatalogClient {
  async function get<Result>(
    path: string,
    { etag, signal }: { readonly etag?: string; readonly signal?: AbortSignal },
    read: (reply: Reply) => Promise<Result>,
  ): Promise<Result> {
    if (!BACKEND_PATH.test(path)) throw new Failure('piece-unavailable');
    if (signal?.aborted) throw cancelled();
    const connection = new AbortController();
    const hangUp = (): void => connection.abort();
    let stopWaiting = clock.after(SILENCE_LIMIT_MS, hangUp);
    let answered = false;
    signal?.addEventListener('abort', hangUp);
    try {
      const request = fetch(`${baseUrl.replace(/\/$/, '')}/${path}`, {
        headers: etag ? { 'If-None-Match': etag } : {},
        // The app keeps its own copies, and a retry must not be handed the same damaged one.
        cache: 'no-store',
        credentials: 'omit',
        redirect: 'error',
        signal: connection.signal,
      });
      // On iOS, a connection that ends right after its headers can leave this or the first read
      // waiting for ever, deaf to the signal.
      const response = await unlessCancelled(request, connection.signal);
      answered = true;
      const { status, headers } = response;
      if (!response.ok && status !== NOT_MODIFIED) throw refusalOf(status);
      const body = response.body?.getReader();
      return await read({
        status,
        etag: headers.get('ETag') ?? undefined,
        isWebPage: /^text\/html/i.test(headers.get('Content-Type') ?? ''),
        async nextChunk() {
          stopWaiting();
          stopWaiting = clock.after(SILENCE_LIMIT_MS, hangUp);
          return body && (await unlessCancelled(body.read(), connection.signal)).value;
        },
      });
    } catch (error) {
      const reachable = answered && !connection.signal.aborted;
      hangUp();
      if (signal?.aborted) throw cancelled();
      throw asFailure(error, reachable ? 'download-damaged' : 'offline');
    } finally {
      stopWaiting();
      signal?.removeEventListener('abort', hangUp);
    }
  }

  const getFile = (path: string, sizeBytes: number, transfer?: Transfer): Promise<Uint8Array> =>
    get(path, { signal: transfer?.signal }, (reply) => readFile(reply, sizeBytes, transfer));

  return {
    getIndex: (etag) =>
      get(INDEX_PATH, { etag }, async (reply): Promise<IndexReply> => {
        if (reply.status === NOT_MODIFIED) return { status: 'unchanged' };
        return { status: 'changed', body: await readJson(reply, clock), etag: reply.etag };
      }),
    getPiece: (piece, transfer) => getFile(piece.fileUrl, piece.sizeBytes, transfer),
    getSoundPackListing: (version) =>
      get(`sounds/grand-v${version}.json`, {}, async (reply) =>
        v.parse(soundPackListingSchema, await readJson(reply, clock)),
      ),
    getSoundPack: (listing, transfer) =>
      getFile(`sounds/grand-v${listing.version}.pack`, listing.sizeBytes, transfer),
  };
}
