import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { openCatalog } from '../../src/catalog/open-catalog';
import { readIndex } from '../../src/catalog/read-index';
import { sleep } from '../../src/runtime/clock';
import { jsonLine } from '../../src/runtime/lines';
import { FakeCatalogClient, recordOf, SAMPLE_RECORD } from '../support/fake-catalog-client';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';
import { seeded } from '../support/seeded';

const AIR = Uint8Array.of(1, 2, 3, 4);
const INDEX = 'catalog/index.json';
const AIR_FILE = 'catalog/midi/air.mid';

let clock, client, files, catalog;
const launch = () => openCatalog({ catalogClient: client, files, sha256, clock });
const now = () => catalog.state.getState();
const ids = () => now().entries.map((entry) => entry.catalogId);
const never = () => new Promise(() => {});

beforeEach(async () => {
  clock = new ManualClock();
  files = new MemoryFileStore();
  client = new FakeCatalogClient(clock);
  client.addPiece('air', AIR, { title: 'Air “für”\n月' });
  catalog = await launch();
  await clock.advance(0);
  client.requests = [];
});

describe('the index', () => {
  test('is there at launch, before the backend answers', async () => {
    for (let number = 0; number < 250; number++) client.addPiece(`no-${number}`, AIR);
    await catalog.refresh();
    const { entries } = now();
    client.getIndex = never;
    catalog = await launch();
    expect(entries).toHaveLength(251);
    expect(now()).toEqual({ entries, restoring: false, backend: 'unknown', refreshing: true });
  });

  test('does not hold up a launch when it is slow to read', async () => {
    const read = files.read.bind(files);
    files.read = (path) => sleep(clock, 1000).then(() => read(path));
    [catalog] = await Promise.all([launch(), clock.advance(150)]);
    expect(now()).toMatchObject({ entries: [], restoring: true });
    const [piece] = await Promise.all([catalog.download('air'), clock.advance(1000)]);
    expect(piece.bytes).toEqual(AIR);
  });

  test('is not read again while its ETag stands, even after a relaunch', async () => {
    catalog = await launch();
    const { entries } = now();
    await catalog.refresh();
    expect(now().entries).toBe(entries);
    expect(now()).toMatchObject({ backend: 'online', refreshing: false });
  });

  test('that 1.0.0 cached is shown, and fetched again for the fields that 1.0.0 dropped', async () => {
    const { suggestedTempoPct, ...kept } = client.addPiece('air', AIR, { suggestedTempoPct: 250 });
    const { etag } = await client.getIndex();
    const lines = [{ format: 1, entryCount: 1, etag }, [kept]];
    await files.write('catalog/index.jsonl', Buffer.concat(lines.map(jsonLine)));
    client.offline = true;
    catalog = await launch();
    expect(now().entries).toEqual([kept]);
    client.offline = false;
    await catalog.refresh();
    expect(now().entries).toEqual([{ ...kept, suggestedTempoPct }]);
  });

  test.each([0, -100, 49, 401, 150.5, '150', null])('loses only a tempo of %j', async (pct) => {
    const body = [recordOf('air', AIR, { suggestedTempoPct: pct })];
    expect(await readIndex(body, clock)).toEqual([recordOf('air', AIR)]);
  });

  test('is fetched whole if the cached copy is cut short', async () => {
    for (const [path, bytes] of files.contents) files.contents.set(path, bytes.slice(0, -9));
    catalog = await launch();
    await clock.advance(0);
    expect(ids()).toEqual(['air']);
  });

  test('is shown even if the disk is too full to keep it', async () => {
    files.capacityBytes = 0;
    client.addPiece('gigue', AIR);
    await catalog.refresh();
    expect(ids()).toEqual(['air', 'gigue']);
  });

  test('loses only its bad records', async () => {
    const faults = [
      { catalogId: '../up' },
      { catalogId: 'gigue', title: 'The id again' },
      { fileUrl: 'https://elsewhere.test/a.mid' },
      { title: ' ' },
      { sizeBytes: 2 ** 31 },
      { sha256: 'short' },
    ];
    const gigue = recordOf('gigue', AIR, { sourceUrl: 'javascript:x', artwork: null, later: 1 });
    const body = [gigue, null, ...faults.map((fault) => recordOf('bad', AIR, fault))];
    client.getIndex = async () => ({ status: 'changed', body });
    await catalog.refresh();
    expect(now().entries).toEqual([recordOf('gigue', AIR)]);
  });

  test.each([[{ pieces: [] }], [null], [[]], [[{ id: 1 }]]])(
    'outlasts the reply %j',
    async (body) => {
      client.getIndex = async () => ({ status: 'changed', body });
      await catalog.refresh();
      expect(ids()).toEqual(['air']);
      catalog = await launch();
      expect(ids()).toEqual(['air']);
    },
  );

  test('yields no id or address that leaves its folder, whatever a record holds', async () => {
    const risky = fc.string({ unit: fc.constantFrom(...'a./\\%2e:?#@\n') });
    const field = fc.constantFrom(...Object.keys(SAMPLE_RECORD));
    const check = async (name, value) => {
      const body = [recordOf('air', AIR), { ...SAMPLE_RECORD, [name]: value }];
      for (const { catalogId, fileUrl } of await readIndex(body, clock)) {
        expect(new URL(catalogId, 'file:///in/').href).toBe(`file:///in/${catalogId}`);
        expect(catalogId).not.toContain('/');
        expect(new URL(fileUrl, 'https://a.test/in/').href).toBe(`https://a.test/in/${fileUrl}`);
      }
    };
    await fc.assert(fc.asyncProperty(field, fc.oneof(risky, fc.jsonValue()), check), seeded(300));
  });
});

describe('offline', () => {
  test('with no cache there are no entries until the backend is back', async () => {
    files.contents.clear();
    client.offline = true;
    catalog = await launch();
    await expect(catalog.download('air')).rejects.toMatchObject({ reason: 'offline' });
    expect(now()).toMatchObject({ entries: [], backend: 'offline' });
    client.offline = false;
    await clock.advance(5000);
    expect(ids()).toEqual(['air']);
    expect(clock.timerCount).toBe(0);
  });

  test('a download notices it, and any answer ends it', async () => {
    client.offline = true;
    await expect(catalog.download('air')).rejects.toMatchObject({ reason: 'offline' });
    expect(now().backend).toBe('offline');
    Object.assign(client, { offline: false, forbidden: true });
    await expect(catalog.download('air')).rejects.toThrow('Piece unavailable');
    expect(now().backend).toBe('online');
    expect(client.requests).toEqual([AIR_FILE, INDEX, AIR_FILE]);
  });

  test('asking slows to once a minute, and stops on closing', async () => {
    client.offline = true;
    await catalog.refresh();
    await clock.advance(75_000);
    expect(client.requests).toHaveLength(5);
    await clock.advance(600_000);
    expect(client.requests).toHaveLength(15);
    catalog.close();
    expect(clock.timerCount).toBe(0);
  });
});

describe('a download', () => {
  test('of a record with no hash gives the hash of what came', async () => {
    const bytes = new Uint8Array(SAMPLE_RECORD.sizeBytes);
    client.addPiece(SAMPLE_RECORD.catalogId, bytes, { ...SAMPLE_RECORD, sha256: undefined });
    const piece = await catalog.download(SAMPLE_RECORD.catalogId);
    expect(piece).toEqual({ entry: SAMPLE_RECORD, bytes, sha256: await sha256(bytes) });
  });

  test('that is corrupt is tried again', async () => {
    client.corruptDownloads = 1;
    expect((await catalog.download('air')).bytes).toEqual(AIR);
  });

  test('that is corrupt twice fails', async () => {
    client.corruptDownloads = 2;
    await expect(catalog.download('air')).rejects.toMatchObject({ reason: 'download-damaged' });
    expect(client.requests).toEqual([AIR_FILE, INDEX, AIR_FILE]);
  });

  test.each([4, 5])('of a piece published anew in %i bytes gets the new version', async (size) => {
    const bytes = new Uint8Array(size);
    client.addPiece('air', bytes);
    expect(await catalog.download('air')).toMatchObject({ bytes, entry: { version: 2 } });
  });

  test('of a piece that the index lacks is unavailable', async () => {
    await expect(catalog.download('gone')).rejects.toThrow('Piece unavailable');
  });

  test('is refused unless there is room for it', async () => {
    files.freeBytes = async () => AIR.length - 1;
    await expect(catalog.download('air')).rejects.toThrow('Not enough storage');
    expect(client.requests).toEqual([]);
    files.freeBytes = async () => AIR.length;
    expect((await catalog.download('air')).bytes).toEqual(AIR);
  });

  test.each([
    ['on its way', () => (client.downloadMs = 1000)],
    ['before its retry', () => Object.assign(client, { corruptDownloads: 1, getIndex: never })],
  ])('cancelled %s ends at once', async (_, delay) => {
    delay();
    const listener = new AbortController();
    const download = catalog.download('air', { signal: listener.signal });
    await clock.advance(300);
    listener.abort();
    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
    expect(now().backend).toBe('online');
  });
});

test('offline, a piece that is newer than the cached index is not called unavailable', async () => {
  client.offline = true;
  await expect(catalog.download('from-a-backup')).rejects.toMatchObject({ reason: 'offline' });
});
