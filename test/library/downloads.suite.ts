import { expect, test, vi } from 'vitest';
import { failure, Install, livedIn, tune } from './install';
import { expectWhole } from './whole';

const WALTZ = 'catalog-waltz';
const ABORTED = expect.objectContaining({ name: 'AbortError' });
const downloadsOf = ({ backend }, name) => backend.requests.filter((path) => path.includes(name));

test('a piece is downloaded once for all who ask, and then plays offline', async () => {
  const install = await livedIn();
  const { library, backend, clock } = install;
  backend.downloadMs = 400;
  const onProgress = vi.fn();
  const fetches = Promise.all([library.fetch(WALTZ), library.fetch(WALTZ, { onProgress })]);
  await clock.advance(200);
  expect(library.song(WALTZ).downloadState).toBe('downloading');
  expect(onProgress).toHaveBeenLastCalledWith(0.5);
  await clock.advance(200);
  expect(await fetches).toEqual([tune(901), tune(901)]);
  expect(downloadsOf(install, 'waltz')).toHaveLength(1);
  expect(library.downloaded()).toEqual({
    songIds: ['catalog-study', WALTZ],
    sizeBytes: 2 * tune(901).length,
  });
  backend.offline = true;
  expect(await (await install.launch()).library.fetch(WALTZ)).toEqual(tune(901));
});

test('a download goes on while anyone still wants it', async () => {
  const { library, backend, clock } = await livedIn();
  backend.downloadMs = 400;
  const skip = new AbortController();
  const [skipped, wanted] = [library.fetch(WALTZ, { signal: skip.signal }), library.fetch(WALTZ)];
  await clock.advance(100);
  skip.abort();
  await expect(skipped).rejects.toEqual(ABORTED);
  await clock.advance(300);
  expect(await wanted).toEqual(tune(901));
});

test('a download that nobody wants stops, and can be started again at once', async () => {
  const { library, backend, clock } = await livedIn();
  backend.downloadMs = 400;
  const skip = new AbortController();
  const skipped = library.fetch(WALTZ, { signal: skip.signal });
  await clock.advance(100);
  skip.abort();
  expect(library.song(WALTZ).downloadState).toBe('none');
  const again = library.fetch(WALTZ);
  await expect(skipped).rejects.toEqual(ABORTED);
  await clock.advance(350);
  expect(library.song(WALTZ).downloadState).toBe('downloading');
  await clock.advance(50);
  expect(await again).toEqual(tune(901));
});

test('a quit in mid-download leaves nothing behind', async () => {
  const install = await livedIn();
  install.backend.downloadMs = 400;
  void install.library.fetch(WALTZ);
  await install.clock.advance(200);
  await expectWhole(await install.launch());
  expect(install.library.song(WALTZ).downloadState).toBe('none');
});

test('a kept file with the wrong hash is deleted and fetched again', async () => {
  const { library, backend, files } = await livedIn();
  const { fileUri } = library.song('catalog-study');
  await files.write(fileUri, tune(5));
  expect(await library.fetch('catalog-study')).toEqual(tune(900));
  await files.write(fileUri, tune(5));
  backend.corruptDownloads = 2;
  await expect(library.fetch('catalog-study')).rejects.toEqual(failure('download-damaged'));
  expect(library.song('catalog-study').downloadState).toBe('failed');
  expect(await files.list('downloads')).toEqual([]);
});

test.each([
  [
    'piece-unavailable',
    ({ backend }) => (backend.forbidden = true),
    { downloadState: 'failed', problem: 'piece-unavailable' },
  ],
  ['not-enough-storage', ({ files }) => (files.capacityBytes = 1), { downloadState: 'failed' }],
  ['offline', ({ backend }) => (backend.offline = true), { downloadState: 'none' }],
])('after %s, the piece says so and can be tried again', async (reason, cause, shown) => {
  const install = await livedIn();
  const { library, backend, files } = install;
  cause(install);
  await expect(library.fetch(WALTZ)).rejects.toEqual(failure(reason));
  expect(library.song(WALTZ)).toMatchObject(shown);
  backend.forbidden = backend.offline = false;
  files.capacityBytes = 1e9;
  await library.fetch(WALTZ);
  expect(library.song(WALTZ).downloadState).toBe('downloaded');
  expect(library.song(WALTZ).problem).toBeUndefined();
});

test('a record with no hash keeps that of its first download', async () => {
  const install = new Install();
  install.backend.addPiece('waltz', tune(1), { sha256: undefined });
  const { library, files, backend } = await install.launch();
  await library.fetch(WALTZ);
  await files.write(library.song(WALTZ).fileUri, tune(2));
  backend.offline = true;
  await expect(library.fetch(WALTZ)).rejects.toEqual(failure('offline'));
});

test('a download stays playable, and a favorite named, when the index changes or drops them', async () => {
  const install = await livedIn();
  const { library, backend, catalog } = install;
  backend.addPiece('study', tune(5), { title: 'Study, revised', version: 1 });
  await catalog.refresh();
  expect(library.song('catalog-study').title).toBe('Study, revised');
  expect(await library.fetch('catalog-study')).toEqual(tune(900));

  backend.removePiece('study');
  backend.removePiece('waltz');
  backend.addPiece('last', tune(6), { composer: 'Z. Zelter' });
  await expectWhole(await install.launch());
  expect(install.library.genres()).toMatchObject([
    { name: 'Baroque', pieces: [{ id: 'catalog-study' }, { id: 'catalog-last' }] },
  ]);
  expect(install.library.song(WALTZ).title).toBe('Waltz');
});

const STUDY = 'catalog-study';

async function withNewStudy() {
  const install = await livedIn();
  install.backend.addPiece('study', tune(5), { durationMs: 505 });
  await install.catalog.refresh();
  return install;
}

test('a higher version replaces a download before its next play, once', async () => {
  const install = await withNewStudy();
  expect(await install.library.fetch(STUDY)).toEqual(tune(5));
  await expectWhole(await install.launch());
  expect(await install.library.fetch(STUDY)).toEqual(tune(5));
  expect(install.library.song(STUDY).durationMs).toBe(505);
  expect(downloadsOf(install, 'study')).toHaveLength(2);
  expect(await install.files.list('downloads')).toHaveLength(1);
});

test.each([
  ['is gone', ({ backend }) => (backend.offline = true)],
  ['refuses it', ({ backend }) => (backend.forbidden = true)],
  ['sends it damaged', ({ backend }) => (backend.corruptDownloads = 2)],
  ['is slow', ({ backend }) => (backend.downloadMs = 60_000)],
  [
    'sends it to a disk that is too full for its record',
    (install) =>
      (install.beforeWrite = (target) =>
        target === 'songs' && Promise.reject(new Error('disk is full'))),
  ],
])('the old version plays within a second, and is kept, if the backend %s', async (_, cause) => {
  const install = await withNewStudy();
  cause(install);
  const [bytes] = await Promise.all([install.library.fetch(STUDY), install.clock.advance(1100)]);
  expect(bytes).toEqual(tune(900));
  install.beforeWrite = () => undefined;
  install.backend.offline = true;
  expect(await (await install.launch()).library.fetch(STUDY)).toEqual(tune(900));
});

test.each([
  ['the Catalog is opened', ({ catalog }) => catalog.refresh()],
  ['half a minute has passed', ({ clock }) => clock.advance(30_000)],
  ['one of them has played', ({ library }) => library.fetch(STUDY)],
])('pieces that were unavailable are ordinary rows once %s', async (_, recover) => {
  const install = await livedIn();
  const { library, backend } = install;
  await library.clearDownloads();
  backend.forbidden = true;
  await Promise.allSettled([library.fetch(WALTZ), library.fetch(STUDY)]);
  expect(library.song(WALTZ).problem).toBe('piece-unavailable');
  backend.forbidden = false;
  await recover(install);
  expect(library.song(WALTZ)).not.toHaveProperty('problem');
  expect(library.song(WALTZ).downloadState).toBe('none');
});

test('Clear Downloads works on a full disk, and spares imports, playlists and favorites', async () => {
  const install = await livedIn();
  const before = await install.contents();
  install.beforeWrite = async (target) => {
    const isFull = (await install.files.list('downloads')).length > 0;
    if (isFull && target === 'songs') throw new Error('database or disk is full');
  };
  await install.library.clearDownloads();
  expect(install.library.downloaded()).toEqual({ songIds: [], sizeBytes: 0 });
  expect(await install.files.list('downloads')).toEqual([]);
  expect(await install.contents()).toEqual(before);
});

test('genres come in the order of a history of music, then by name', async () => {
  const install = new Install();
  for (const genre of ['Modern', 'Ragtime', 'Jazz', 'Romantic', 'Baroque']) {
    install.backend.addPiece(genre, tune(1), { genre });
  }
  const names = (await install.launch()).library.genres().map(({ name }) => name);
  expect(names).toEqual(['Baroque', 'Romantic', 'Ragtime', 'Jazz', 'Modern']);
});
