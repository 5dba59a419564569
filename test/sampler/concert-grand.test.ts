import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { expect, onTestFinished, test } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { httpCatalogClient } from '../../src/catalog/http-catalog-client';
import { sleep } from '../../src/runtime/clock';
import { openDeviceSound } from '../../src/sampler/open-device-sound';
import { readPack } from '../../src/sampler/pack';
import { FakeCatalogClient } from '../support/fake-catalog-client';
import { FakeMixer, tinyPack } from '../support/fake-mixer';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';
import { arrangementOf, strike } from './rig';

const PACK = tinyPack({ velocities: [30, 60, 90, 120] });
const { sizeBytes, decodedBytes } = readPack(PACK);
const DAMAGED = 'The download arrived damaged. Try again later';

async function launch({ files = new MemoryFileStore(), keepsDecodedCopy = false, ...ports } = {}) {
  const clock = new ManualClock();
  const mixer = Object.assign(new FakeMixer(clock, files), { keepsDecodedCopy });
  const catalogClient = new FakeCatalogClient(clock);
  catalogClient.addSoundPack(PACK, { decodedBytes });
  const sound = await openDeviceSound({ mixer, files, catalogClient, sha256, clock, ...ports });
  return { ...sound, state: sound.grand.state.getState, clock, mixer, files, catalogClient };
}

test('it shows its size, downloads with progress, and is still there after a restart', async () => {
  const { grand, state, files, catalogClient } = await launch();
  expect(catalogClient.requests).toEqual([]);
  await grand.lookUp();
  expect(state()).toEqual({ state: 'absent', sizeBytes });

  const fractions = new Set();
  grand.state.subscribe(
    ({ state, fraction }) => state === 'downloading' && fractions.add(fraction),
  );
  await Promise.all([grand.download(), grand.download()]);
  expect([...fractions]).toEqual([0, 0.25, 0.5, 0.75, 1]);
  expect(catalogClient.requests.filter((path) => path.endsWith('.pack'))).toHaveLength(1);
  expect(state()).toEqual({ state: 'installed', storedBytes: sizeBytes });
  expect((await launch({ files })).state()).toEqual(state());
});

test('removing it leaves "installed" at once, and then no file and no sound', async () => {
  const { grand, state, files, mixer, output } = await launch();
  const prepare = () => output('grand').prepare(arrangementOf([[0, strike(60)]]), 0);
  await grand.download();
  await prepare();
  expect(mixer.sound).toBe('grand');
  const removed = grand.remove();
  expect(state().state).toBe('absent');
  await removed;
  expect(files.contents.size).toBe(0);
  await expect(prepare()).rejects.toThrow("The piano sound couldn't be loaded");
});

test('where a decoded copy is kept, the free-space check and the stored size count it', async () => {
  const { grand, state, files, catalogClient } = await launch({ keepsDecodedCopy: true });
  files.capacityBytes = sizeBytes + decodedBytes - 1;
  await grand.download();
  expect(state()).toEqual({ state: 'failed', sizeBytes, message: 'Not enough storage' });
  expect(catalogClient.requests).toEqual(['sounds/grand-v1.json']);
  files.capacityBytes++;
  await grand.download();
  expect(state()).toEqual({ state: 'installed', storedBytes: sizeBytes + decodedBytes });
});

test('a disk that fills up after the check says so, and keeps nothing', async () => {
  const { grand, state, files } = await launch();
  files.capacityBytes = sizeBytes + 1;
  await grand.download();
  expect(state().message).toBe('Not enough storage');
  expect(files.contents.size).toBe(0);
});

test.each([
  ['cut off', () => new HttpResponse(PACK.slice(0, -1)), DAMAGED],
  ['corrupt', () => new HttpResponse(PACK.with(-1, 0)), DAMAGED],
  ['an HTML page', () => HttpResponse.html('<h1>Sign in to the Wi-Fi</h1>'), DAMAGED],
  ['a 404', () => new HttpResponse(null, { status: 404 }), "The Concert Grand isn't available"],
  ['lost', () => HttpResponse.error(), 'Check your connection'],
])(
  'a reply that is %s gives a message, keeps nothing, and can be retried',
  async (_, reply, message) => {
    const url = 'http://localhost/sounds/grand-v1';
    const listing = { version: 1, sizeBytes, decodedBytes, sha256: await sha256(PACK) };
    const backend = setupServer(
      http.get(`${url}.json`, () => HttpResponse.json(listing)),
      http.get(`${url}.pack`, reply),
    );
    backend.listen({ onUnhandledRequest: 'error' });
    onTestFinished(() => backend.close());

    const { grand, state, files } = await launch({
      catalogClient: httpCatalogClient('http://localhost', new ManualClock()),
    });
    await grand.download();
    expect(state().message).toContain(message);
    expect(files.contents.size).toBe(0);
    backend.use(http.get(`${url}.pack`, () => new HttpResponse(PACK.slice())));
    await grand.download();
    expect(state().state).toBe('installed');
  },
);

test.each([500, 1050, 1150])(
  'a cancel after %i ms keeps nothing, and spares the download after it',
  async (atMs) => {
    const { grand, state, files, clock, catalogClient } = await launch();
    const write = files.write.bind(files);
    files.write = (path, bytes) => sleep(clock, 100).then(() => write(path, bytes));

    for (const downloadsAgain of [false, true]) {
      catalogClient.downloadMs = 1000;
      grand.download();
      await clock.advance(atMs);
      grand.cancelDownload();
      expect(state()).toEqual({ state: 'absent', sizeBytes });
      catalogClient.downloadMs = 0;
      if (downloadsAgain) grand.download();
      await clock.advance(2000);
      expect([state().state, files.contents.size]).toEqual(
        downloadsAgain ? ['installed', 2] : ['absent', 0],
      );
    }
  },
);

test('after a quit at any write of a download or a removal, it is whole or gone', async () => {
  const outcomes = [];
  for (let writes = 0; writes <= 4; writes++) {
    const { grand, files, clock } = await launch();
    await clock.advance(0);
    let left = writes;
    for (const method of ['write', 'remove']) {
      const call = files[method].bind(files);
      files[method] = (...args) => (left-- > 0 ? call(...args) : new Promise(() => {}));
    }
    grand.download().then(grand.remove);
    await clock.advance(0);

    const next = await launch({
      files: Object.assign(new MemoryFileStore(), { contents: files.contents }),
    });
    await next.clock.advance(0);
    outcomes.push(`${next.state().state} ${files.contents.size}`);
  }
  expect(outcomes).toEqual(['absent 0', 'absent 0', 'installed 2', 'absent 0', 'absent 0']);
});

test('the launch does not wait for a sound, which opens soon after', async () => {
  const { mixer, clock } = await launch();
  expect(mixer.sound).toBeUndefined();
  await clock.advance(1000);
  expect(mixer.sound).toBe('builtin');
});
