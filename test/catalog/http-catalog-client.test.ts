import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { httpCatalogClient } from '../../src/catalog/http-catalog-client';
import { openCatalog } from '../../src/catalog/open-catalog';
import { recordOf } from '../support/fake-catalog-client';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';

const BASE = 'https://backend.test/piano';
const BYTES = Uint8Array.from({ length: 400 }, (_, index) => index);
const PIECE = recordOf('air', BYTES);

const server = setupServer();
let clock;
let client;
beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => {
  clock = new ManualClock();
  client = httpCatalogClient(`${BASE}/`, clock);
});
afterEach(() => {
  server.resetHandlers();
  expect(clock.timerCount).toBe(0);
});
afterAll(() => server.close());

const answer = (path, resolver) => server.use(http.get(`${BASE}/${path}`, resolver));
const outcomeOf = (call) =>
  call.then(
    () => 'done',
    (error) => error.reason ?? error.name,
  );

/** Starts a download, and resolves once its headers are in. The test then sends the body. */
async function trickle(transfer) {
  let outcome;
  const body = await new Promise((resolve) => {
    answer(PIECE.fileUrl, ({ request }) => {
      const start = (stream) => {
        request.signal.addEventListener('abort', () => stream.error(request.signal.reason));
        resolve(stream);
      };
      return new HttpResponse(new ReadableStream({ start }));
    });
    outcome = outcomeOf(client.getPiece(PIECE, transfer));
  });
  await clock.advance(0);
  return { body, outcome };
}

test('the index comes again only when its ETag has changed', async () => {
  answer('catalog/index.json', ({ request }) =>
    request.headers.get('If-None-Match') === 'W/"1"'
      ? new HttpResponse(null, { status: 304 })
      : HttpResponse.json([PIECE], { headers: { ETag: 'W/"1"' } }),
  );
  expect(await client.getIndex()).toEqual({ status: 'changed', body: [PIECE], etag: 'W/"1"' });
  expect(await client.getIndex('W/"1"')).toEqual({ status: 'unchanged' });
});

test('a long index with a byte-order mark keeps every letter', async () => {
  const body = ['é月'.repeat(50_000)];
  answer('catalog/index.json', () => HttpResponse.text(`\ufeff${JSON.stringify(body)}`));
  expect((await client.getIndex()).body).toEqual(body);
});

const status = (code) => () => new HttpResponse('No', { status: code });

test.each([
  ['403', status(403), 'piece-unavailable'],
  ['404', status(404), 'piece-unavailable'],
  ['503', status(503), 'offline'],
  ['no connection', () => HttpResponse.error(), 'offline'],
  ['too few bytes', () => new HttpResponse(BYTES.slice(1)), 'download-damaged'],
  ['no body', () => new HttpResponse(null), 'download-damaged'],
  ['a page of the right size', () => HttpResponse.html('x'.repeat(400)), 'download-damaged'],
])('a piece answered with %s is refused', async (_, resolver, reason) => {
  answer(PIECE.fileUrl, resolver);
  expect(await outcomeOf(client.getPiece(PIECE))).toBe(reason);
});

test.each([
  ['a sign-in page', () => HttpResponse.html('<h1>Hotel Wi-Fi</h1>'), 'offline'],
  ['half its JSON', () => HttpResponse.text('[{"catalogId"'), 'download-damaged'],
])('an index answered with %s is refused', async (_, resolver, reason) => {
  answer('catalog/index.json', resolver);
  expect(await outcomeOf(client.getIndex())).toBe(reason);
});

test('a server that never answers is given 15 s', async () => {
  answer('catalog/index.json', () => new Promise(() => {}));
  let outcome = 'waiting';
  const asked = outcomeOf(client.getIndex()).then((reason) => (outcome = reason));
  await clock.advance(14_999);
  expect(outcome).toBe('waiting');
  await clock.advance(1);
  expect(await asked).toBe('offline');
});

test('a slow download goes on for as long as it moves, and shows its progress', async () => {
  const fractions = [];
  const { body, outcome } = await trickle({ onProgress: (fraction) => fractions.push(fraction) });
  for (const quarter of [1, 2, 3, 4]) {
    await clock.advance(14_000);
    body.enqueue(new Uint8Array(100));
    await vi.waitUntil(() => fractions.length === quarter, { interval: 1, timeout: 30_000 });
  }
  body.close();
  expect(await outcome).toBe('done');
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test.each([
  ['stalls', () => clock.advance(30_000), 'offline'],
  ['is cut off', (body) => body.error(new TypeError('terminated')), 'download-damaged'],
  ['runs past its size and never ends', (body) => body.enqueue(BYTES.slice()), 'download-damaged'],
  ['is cancelled', (_, listener) => listener.abort(), 'AbortError'],
])('a download that %s ends', async (_, fault, reason) => {
  const listener = new AbortController();
  const { body, outcome } = await trickle({ signal: listener.signal });
  body.enqueue(new Uint8Array(100));
  await fault(body, listener);
  expect(await outcome).toBe(reason);
});

test.each([
  'https://elsewhere.test/a.mid',
  '//elsewhere.test/a.mid',
  '/a.mid',
  'catalog/../../a.mid',
  'catalog/%2e%2e/%2e%2e/a.mid',
  '\\\\elsewhere.test\\a.mid',
])('the address %s is never asked for', async (fileUrl) => {
  const asked = vi.fn(() => new HttpResponse(BYTES));
  server.use(http.all('*', asked));
  expect(await outcomeOf(client.getPiece({ ...PIECE, fileUrl }))).toBe('piece-unavailable');
  expect(asked).not.toHaveBeenCalled();
});

test('a redirect is not followed', async () => {
  server.use(http.all('*', () => new HttpResponse(BYTES)));
  answer(PIECE.fileUrl, () => HttpResponse.redirect('https://elsewhere.test/a.mid'));
  expect(await outcomeOf(client.getPiece(PIECE))).toBe('offline');
});

test('the sound pack is fetched by its listing, which must be sound', async () => {
  const listing = { version: 2, sizeBytes: 400, decodedBytes: 900, sha256: PIECE.sha256 };
  answer('sounds/grand-v2.json', () => HttpResponse.json(listing));
  answer('sounds/grand-v2.pack', () => new HttpResponse(BYTES));
  expect(await client.getSoundPack(await client.getSoundPackListing(2))).toEqual(BYTES);
  listing.sizeBytes = 2 ** 40;
  expect(await outcomeOf(client.getSoundPackListing(2))).toBe('download-damaged');
});

describe('a sound pack that is cut off', () => {
  const listing = { version: 2, sizeBytes: 400, decodedBytes: 900, sha256: PIECE.sha256 };
  const unreachable = () => HttpResponse.error();

  /** Sends the bytes up to `end`, and once they have been taken, breaks unless that was all. */
  const upTo =
    (end, { ignoresRange = false } = {}) =>
    (from, taken) => {
      const part = BYTES.slice(ignoresRange ? 0 : from, end);
      const start = async (stream) => {
        stream.enqueue(part);
        await taken;
        if (end === undefined) stream.close();
        else stream.error(new TypeError('terminated'));
      };
      const status = from > 0 && !ignoresRange ? 206 : 200;
      return new HttpResponse(new ReadableStream({ start }), { status });
    };

  /** Answers each request with the next of `replies`. */
  function serve(...replies) {
    const askedFrom = [];
    let onTaken;
    answer('sounds/grand-v2.pack', ({ request }) => {
      const from = Number(/^bytes=(\d+)-$/.exec(request.headers.get('Range'))?.[1] ?? 0);
      askedFrom.push(from);
      return replies.shift()(from, new Promise((resolve) => (onTaken = resolve)));
    });
    const download = (of = listing) => client.getSoundPack(of, { onProgress: () => onTaken() });
    return { askedFrom, download };
  }

  test('goes on at once from where it stopped', async () => {
    const { askedFrom, download } = serve(upTo(100), upTo(250), upTo(400));
    expect([await download(), askedFrom]).toEqual([BYTES, [0, 100, 250]]);
  });

  test.each([
    ['goes on at the next try', listing, 100],
    ['starts again if it has changed by then', { ...listing, sha256: '0'.repeat(64) }, 0],
  ])('along with the network %s', async (_, later, from) => {
    const { askedFrom, download } = serve(upTo(100), unreachable, upTo(undefined));
    expect(await outcomeOf(download())).toBe('offline');
    expect([await download(later), askedFrom]).toEqual([BYTES, [0, 100, from]]);
  });

  test('comes whole from a server that ignores ranges', async () => {
    const { download } = serve(upTo(100), upTo(undefined, { ignoresRange: true }));
    expect(await download()).toEqual(BYTES);
  });

  test('at the same place each time is given up', async () => {
    const { askedFrom, download } = serve(...Array(9).fill(upTo(100, { ignoresRange: true })));
    expect([await outcomeOf(download()), askedFrom]).toEqual(['download-damaged', [0, 100]]);
  });

  test('starts again at the next try if the server refuses the range', async () => {
    const { askedFrom, download } = serve(upTo(100), status(416), upTo(undefined));
    expect(await outcomeOf(download())).toBe('piece-unavailable');
    expect([await download(), askedFrom]).toEqual([BYTES, [0, 100, 0]]);
  });
});

test('behind a sign-in page, a download says that the catalog is out of reach', async () => {
  answer('catalog/index.json', () => HttpResponse.json([PIECE]));
  const files = new MemoryFileStore();
  const catalog = await openCatalog({ catalogClient: client, files, sha256, clock });
  await catalog.refresh();
  answer('*', () => HttpResponse.html('<h1>Hotel Wi-Fi</h1>'));
  expect(await outcomeOf(catalog.download('air'))).toBe('offline');
  expect(catalog.state.getState()).toMatchObject({ backend: 'offline', entries: [PIECE] });
  catalog.close();
});

test.each([
  ['the piece alone', PIECE.fileUrl, 'download-failed', 'online'],
  ['everything', '*', 'offline', 'offline'],
])('a server error for %s is told as such', async (_, path, reason, backend) => {
  answer('catalog/index.json', () => HttpResponse.json([PIECE]));
  const files = new MemoryFileStore();
  const catalog = await openCatalog({ catalogClient: client, files, sha256, clock });
  await catalog.refresh();
  answer(path, status(500));
  expect(await outcomeOf(catalog.download('air'))).toBe(reason);
  expect(catalog.state.getState().backend).toBe(backend);
  catalog.close();
});
