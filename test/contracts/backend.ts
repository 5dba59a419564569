import { expect } from 'chai';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { httpCatalogClient } from '../../src/catalog/http-catalog-client';
import { recordOf } from '../support/fake-catalog-client';

const bytesOf = (length) => Uint8Array.from({ length }, (_, index) => index % 251);
const PIECE = bytesOf(5000);
const PACK = bytesOf(300_000);
const INDEX = Array.from({ length: 20 }, (_, number) => recordOf(`piece-${number}`, PIECE));
const LISTING = { version: 1, sizeBytes: PACK.length, decodedBytes: 1, sha256: '0'.repeat(64) };

/** What the server under test must be given to serve. */
export const BACKEND_FILES = {
  'catalog/index.json': JSON.stringify(INDEX),
  'catalog/midi/piece-0.mid': PIECE,
  'catalog/.staging/piece-1.mid': PIECE,
  'sounds/grand-v1.json': JSON.stringify(LISTING),
  'sounds/grand-v1.pack': PACK,
};

const clientOf = (url) => httpCatalogClient(url, new ManualClock());

export async function ask(url, init) {
  const response = await fetch(url, { redirect: 'manual', ...init });
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, body, ...Object.fromEntries(response.headers) };
}

/** The subject is `{url, events()}`, where `events` gives the analytics recorded so far. */
export const backendContract = [
  {
    name: "serves the app's client the index, a piece and the sound pack",
    async run({ url }) {
      const client = clientOf(url);
      expect((await client.getIndex()).body).to.eql(INDEX);
      expect(await client.getPiece(INDEX[0])).to.eql(PIECE);
      expect(await client.getSoundPackListing(1)).to.eql(LISTING);
      expect(Buffer.compare(await client.getSoundPack(LISTING), PACK)).to.equal(0);
    },
  },
  {
    name: 'knows the ETag of its index again',
    async run({ url }) {
      const client = clientOf(url);
      const { etag } = await client.getIndex();
      expect(await client.getIndex(etag)).to.eql({ status: 'unchanged' });
      expect(await client.getIndex('"older"')).to.include({ status: 'changed', etag });
    },
  },
  {
    name: 'compresses the index and the pieces, and has caches ask before they reuse them',
    async run({ url }) {
      const headers = {
        'content-encoding': 'gzip',
        vary: 'Accept-Encoding',
        'cache-control': 'no-cache',
      };
      expect(await ask(`${url}/catalog/index.json`)).to.include({
        ...headers,
        'content-type': 'application/json',
      });
      expect(await ask(`${url}/${INDEX[0].fileUrl}`)).to.include({
        ...headers,
        'content-type': 'audio/midi',
      });
    },
  },
  {
    name: 'lets caches keep the sound pack, and serves ranges of it',
    async run({ url }) {
      expect(await ask(`${url}/sounds/grand-v1.pack`, { method: 'HEAD' })).to.include({
        'accept-ranges': 'bytes',
        'cache-control': 'public, max-age=31536000, immutable',
        'content-length': '300000',
      });
      const part = await ask(`${url}/sounds/grand-v1.pack`, { headers: { Range: 'bytes=10-12' } });
      expect(part).to.include({ status: 206, 'content-range': 'bytes 10-12/300000' });
      expect([...part.body]).to.eql([10, 11, 12]);
    },
  },
  {
    name: 'lets a page of another origin send an ETag, read one, and see every answer',
    async run({ url }) {
      const index = `${url}/catalog/index.json`;
      const open = { 'access-control-allow-origin': '*' };
      const preflight = await ask(index, { method: 'OPTIONS' });
      expect(preflight).to.include({ status: 204, ...open });
      expect(preflight['access-control-allow-headers']).to.contain('If-None-Match');
      const reply = await ask(index);
      expect(reply).to.include({ status: 200, ...open });
      expect(reply['access-control-expose-headers']).to.contain('ETag');
      const headers = { 'If-None-Match': reply.etag };
      expect(await ask(index, { headers })).to.include({ status: 304, ...open });
      expect(await ask(`${url}/${INDEX[1].fileUrl}`)).to.include({ status: 404, ...open });
    },
  },
  {
    name: 'answers 404, with no leave to keep it, for missing files, hidden files and folders',
    async run({ url }) {
      const missing = ['catalog/midi/none.mid', 'catalog/none', 'sounds/grand-v2.pack'];
      for (const path of [...missing, 'catalog/.staging/piece-1.mid', 'catalog/midi/', 'sounds/']) {
        const reply = await ask(`${url}/${path}`);
        expect(reply.status, path).to.equal(404);
        expect(reply, path).not.to.have.property('cache-control');
      }
    },
  },
  {
    name: 'is read-only',
    async run({ url }) {
      for (const method of ['POST', 'PUT', 'DELETE']) {
        expect(await ask(`${url}/catalog/index.json`, { method }), method).to.include({
          status: 405,
        });
      }
    },
  },
  {
    name: "records an install id and an event's name, and nothing else",
    async run({ url, events }) {
      const send = (query, method = 'POST') => ask(`${url}/analytics?${query}`, { method });
      expect(await send('install=aB3_-x&event=play_started&title=Mine')).to.include({
        status: 204,
        'access-control-allow-origin': '*',
      });
      expect(await send('install=aB3&event=My%20Song')).to.include({ status: 400 });
      expect(await send('install=me@x.test&event=import_done')).to.include({ status: 400 });
      expect(await send('event=import_done')).to.include({ status: 400 });
      expect(await send('install=aB3&event=import_done', 'GET')).to.include({ status: 405 });
      expect(events()).to.eql([{ install: 'aB3_-x', event: 'play_started' }]);
    },
  },
];
