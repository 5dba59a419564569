import { createHash } from 'node:crypto';
import { cancelled } from '../../src/catalog/catalog-client';
import { sleep } from '../../src/runtime/clock';
import { Failure } from '../../src/runtime/failure';

/** The least that an index record can say: no hash, attribution or artwork. */
export const SAMPLE_RECORD = {
  catalogId: 'bach-bwv772',
  title: 'Invention No. 1 in C',
  composer: 'J. S. Bach',
  genre: 'Baroque',
  durationMs: 86000,
  fileUrl: 'catalog/midi/bach-bwv772.mid',
  sizeBytes: 4120,
  license: 'Public Domain',
  version: 3,
};

const PROGRESS_STEPS = 4;

const hashOf = (data) => createHash('sha256').update(data).digest('hex');

/** The index record of a piece with these bytes. `fields` overrule what is made up for it. */
export function recordOf(catalogId, bytes, fields = {}) {
  return {
    ...SAMPLE_RECORD,
    catalogId,
    title: catalogId,
    fileUrl: `catalog/midi/${catalogId}.mid`,
    sizeBytes: bytes.length,
    sha256: hashOf(bytes),
    version: 1,
    ...fields,
  };
}

/** A `CatalogClient` in memory. Its switches can be flipped at any moment. */
export class FakeCatalogClient {
  offline = false;
  /** Pieces and the sound pack answer 403. */
  forbidden = false;
  /** This many of the next downloads arrive at the right size with a byte changed. */
  corruptDownloads = 0;
  /** Each download takes this long on the clock handed in, and reports progress in quarters. */
  downloadMs = 0;
  /** The path of every request so far, answered or not. */
  requests = [];
  /** The index, by catalog id. */
  records = new Map();
  files = new Map();
  listings = new Map();

  /** Only `downloadMs` needs the clock. */
  constructor(clock) {
    this.clock = clock;
  }

  /** Publishes a piece, or a new version of it, and returns its record. */
  addPiece(catalogId, bytes, fields = {}) {
    const version = (this.records.get(catalogId)?.version ?? 0) + 1;
    const record = recordOf(catalogId, bytes, { version, ...fields });
    this.records.set(catalogId, record);
    this.files.set(record.fileUrl, bytes);
    return record;
  }

  removePiece(catalogId) {
    this.files.delete(this.records.get(catalogId)?.fileUrl);
    this.records.delete(catalogId);
  }

  /** Publishes the Concert Grand and returns its listing. */
  addSoundPack(bytes, { version = 1, decodedBytes = bytes.length * 8 } = {}) {
    const listing = { version, sizeBytes: bytes.length, decodedBytes, sha256: hashOf(bytes) };
    this.listings.set(version, listing);
    this.files.set(`sounds/grand-v${version}.pack`, bytes);
    return listing;
  }

  async getIndex(knownEtag) {
    this.#ask('catalog/index.json');
    const json = JSON.stringify([...this.records.values()]);
    const etag = `"${hashOf(json)}"`;
    if (etag === knownEtag) return { status: 'unchanged' };
    return { status: 'changed', body: JSON.parse(json), etag };
  }

  getPiece(piece, transfer) {
    return this.#download(piece.fileUrl, piece.sizeBytes, transfer);
  }

  async getSoundPackListing(version) {
    this.#ask(`sounds/grand-v${version}.json`);
    if (this.forbidden || !this.listings.has(version)) throw new Failure('piece-unavailable');
    return this.listings.get(version);
  }

  getSoundPack(listing, transfer) {
    return this.#download(`sounds/grand-v${listing.version}.pack`, listing.sizeBytes, transfer);
  }

  #ask(path) {
    this.requests.push(path);
    if (this.offline) throw new Failure('offline');
  }

  async #download(path, sizeBytes, transfer = {}) {
    if (transfer.signal?.aborted) throw cancelled();
    this.#ask(path);
    if (this.forbidden || !this.files.has(path)) throw new Failure('piece-unavailable');
    const bytes = new Uint8Array(this.files.get(path));
    const aborted = new Promise((resolve) => transfer.signal?.addEventListener('abort', resolve));
    for (let step = 1; step <= PROGRESS_STEPS; step++) {
      if (this.downloadMs > 0) {
        await Promise.race([sleep(this.clock, this.downloadMs / PROGRESS_STEPS), aborted]);
      }
      if (transfer.signal?.aborted) throw cancelled();
      if (this.offline) throw new Failure('offline');
      transfer.onProgress?.(step / PROGRESS_STEPS);
    }
    if (bytes.length !== sizeBytes) throw new Failure('download-damaged');
    if (this.corruptDownloads > 0) {
      this.corruptDownloads--;
      bytes[bytes.length - 1] ^= 1;
    }
    return bytes;
  }
}
