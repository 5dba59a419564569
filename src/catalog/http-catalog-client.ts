import * as v from 'valibot';
import type { Clock } from '../runtime/clock';
import { asFailure, Failure } from '../runtime/failure';
import { inSlices } from '../runtime/pacer';
import { watchdog } from '../runtime/watchdog';
import { BACKEND_PATH, INDEX_PATH } from './backend-path';
import {
  cancelled,
  SILENCE_LIMIT_MS,
  unlessCancelled,
  type CatalogClient,
  type IndexReply,
  type SoundPackListing,
  type Transfer,
} from './catalog-client';
import { soundPackListingSchema } from './schemas';

/** This leaves room for about 100,000 records. */
const MAX_JSON_BYTES = 64 * 1024 * 1024;
const DECODED_AT_ONCE_BYTES = 64 * 1024;
const PARTIAL_CONTENT = 206;
const NOT_MODIFIED = 304;

type RequestHeaders = Readonly<Record<string, string>>;

interface Reply {
  readonly status: number;
  readonly etag?: string;
  /**
   * The reply is HTML, such as a Wi-Fi network's sign-in page or the page that a web host serves
   * for every unknown address.
   */
  readonly isWebPage: boolean;
  /** Resolves to undefined at the end of the body. */
  nextChunk(): Promise<Uint8Array | undefined>;
}

/** A busy server, or a proxy with no server behind it, counts as being offline. */
const refusalOf = (status: number): Failure =>
  new Failure(status >= 500 || status === 408 || status === 429 ? 'offline' : 'piece-unavailable');

function* partsOf(chunk: Uint8Array): Iterable<Uint8Array> {
  for (let start = 0; start < chunk.length; start += DECODED_AT_ONCE_BYTES) {
    yield chunk.subarray(start, start + DECODED_AT_ONCE_BYTES);
  }
}

async function readJson(reply: Reply, clock: Clock): Promise<unknown> {
  if (reply.isWebPage) throw new Failure('offline');
  const decoder = new TextDecoder();
  const texts: string[] = [];
  let receivedBytes = 0;
  for (let chunk = await reply.nextChunk(); chunk; chunk = await reply.nextChunk()) {
    receivedBytes += chunk.length;
    if (receivedBytes > MAX_JSON_BYTES) throw new Failure('download-damaged');
    // A phone decodes text in JavaScript, and may be handed the whole body as one chunk.
    await inSlices(clock, partsOf(chunk), (part) =>
      texts.push(decoder.decode(part, { stream: true })),
    );
  }
  return JSON.parse(texts.join(''));
}

/** A file, of the size that its record states, and how much of it has come. */
interface PartialDownload {
  readonly bytes: Uint8Array;
  receivedBytes: number;
}

const emptyDownload = (sizeBytes: number): PartialDownload => ({
  bytes: new Uint8Array(sizeBytes),
  receivedBytes: 0,
});

/**
 * Progress is measured against the record's size, because Content-Length counts compressed bytes.
 */
async function readFile(
  reply: Reply,
  file: PartialDownload,
  transfer?: Transfer,
): Promise<Uint8Array> {
  if (reply.isWebPage) throw new Failure('download-damaged');
  const { bytes } = file;
  // A server may ignore the Range header and send the whole file.
  if (reply.status !== PARTIAL_CONTENT) file.receivedBytes = 0;
  let reportedPct = 0;
  for (let chunk = await reply.nextChunk(); chunk; chunk = await reply.nextChunk()) {
    if (file.receivedBytes + chunk.length > bytes.length) {
      file.receivedBytes = 0;
      throw new Failure('download-damaged');
    }
    bytes.set(chunk, file.receivedBytes);
    file.receivedBytes += chunk.length;
    const pct = Math.floor((100 * file.receivedBytes) / bytes.length);
    if (pct > reportedPct) transfer?.onProgress?.(file.receivedBytes / bytes.length);
    reportedPct = pct;
  }
  if (file.receivedBytes < bytes.length) throw new Failure('download-damaged');
  return bytes;
}

/** `baseUrl` is the address that `catalog/` and `sounds/` lie under. */
export function httpCatalogClient(
  baseUrl: string,
  clock: Clock,
  commonHeaders: RequestHeaders = {},
): CatalogClient {
  /** The part of the sound pack that a failed download received. The next download resumes it. */
  let cutOff: { readonly sha256: string; readonly pack: PartialDownload } | undefined;

  async function get<Result>(
    path: string,
    {
      requestHeaders,
      signal,
    }: { readonly requestHeaders?: RequestHeaders; readonly signal?: AbortSignal },
    read: (reply: Reply) => Promise<Result>,
  ): Promise<Result> {
    if (!BACKEND_PATH.test(path)) throw new Failure('piece-unavailable');
    if (signal?.aborted) throw cancelled();
    const connection = new AbortController();
    const abort = (): void => connection.abort();
    const silence = watchdog(clock, SILENCE_LIMIT_MS, abort);
    let answered = false;
    signal?.addEventListener('abort', abort);
    try {
      const request = fetch(`${baseUrl.replace(/\/$/, '')}/${path}`, {
        headers: { ...commonHeaders, ...requestHeaders },
        // The app keeps its own copies, and a retry must not be handed the same damaged one.
        cache: 'no-store',
        credentials: 'omit',
        redirect: 'error',
        signal: connection.signal,
      });
      // On iOS, a connection that ends right after its headers can leave the request or the first
      // read waiting for ever, even once the signal has aborted.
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
          silence.restart();
          return body && (await unlessCancelled(body.read(), connection.signal)).value;
        },
      });
    } catch (error) {
      const reachable = answered && !connection.signal.aborted;
      abort();
      if (signal?.aborted) throw cancelled();
      throw asFailure(error, reachable ? 'download-damaged' : 'offline');
    } finally {
      silence.cancel();
      signal?.removeEventListener('abort', abort);
    }
  }

  function getRest(path: string, file: PartialDownload, transfer?: Transfer): Promise<Uint8Array> {
    const requestHeaders =
      file.receivedBytes > 0 ? { Range: `bytes=${file.receivedBytes}-` } : undefined;
    return get(path, { requestHeaders, signal: transfer?.signal }, (reply) =>
      readFile(reply, file, transfer),
    );
  }

  /**
   * Resumes a download that is cut off at once, for as long as each try receives more bytes. The
   * caller checks the hash.
   */
  async function getSoundPack(
    { version, sizeBytes, sha256 }: SoundPackListing,
    transfer?: Transfer,
  ): Promise<Uint8Array> {
    const pack = cutOff?.sha256 === sha256 ? cutOff.pack : emptyDownload(sizeBytes);
    cutOff = undefined;
    while (pack.receivedBytes < pack.bytes.length) {
      const fromByte = pack.receivedBytes;
      await getRest(`sounds/grand-v${version}.pack`, pack, transfer).catch((error: unknown) => {
        if (!(error instanceof Failure) || error.reason === 'piece-unavailable') throw error;
        if (pack.receivedBytes > fromByte) return;
        if (pack.receivedBytes > 0) cutOff = { sha256, pack };
        throw error;
      });
    }
    return pack.bytes;
  }

  return {
    getIndex(etag) {
      const requestHeaders = etag ? { 'If-None-Match': etag } : undefined;
      return get(INDEX_PATH, { requestHeaders }, async (reply): Promise<IndexReply> => {
        if (reply.status === NOT_MODIFIED) return { status: 'unchanged' };
        return { status: 'changed', body: await readJson(reply, clock), etag: reply.etag };
      });
    },
    getPiece: (piece, transfer) => getRest(piece.fileUrl, emptyDownload(piece.sizeBytes), transfer),
    getSoundPackListing: (version) =>
      get(`sounds/grand-v${version}.json`, {}, async (reply) =>
        v.parse(soundPackListingSchema, await readJson(reply, clock)),
      ),
    getSoundPack,
  };
}
