import { expect, test, vi } from 'vitest';
import { songsToTakeBack } from '../../src/library/import/importer';
import { bytesOf, failure, incoming, launched, livedIn, tune, zipOf } from './install';
import { expectWhole } from './whole';

const everything = async (install) => ({
  ...(await install.contents()),
  plays: install.library.history.plays(),
});

async function afterDeleting() {
  const install = await livedIn();
  const before = await everything(install);
  const deleted = await install.library.deleteSongs([
    install.air,
    install.twoStep,
    'catalog-study',
  ]);
  return { install, before, ...deleted };
}

test('are out of every list at once, and their files stay until the delete is finished', async () => {
  const { install, count, finish, undo } = await afterDeleting();
  const { library, air, etude } = install;
  expect(count).toBe(2);
  expect(library.playlists.all().map(({ songIds }) => songIds)).toEqual([
    ['catalog-study', etude],
    [],
  ]);
  expect(library.favorites.has(air)).toBe(false);
  expect(library.history.plays()).toMatchObject([{ songId: 'catalog-study' }]);
  expect(library.search('air').myMidi).toEqual([]);
  await expect(library.fetch(air)).rejects.toEqual(failure('no-longer-there'));
  expect(await install.files.list('imports')).toHaveLength(3);
  await finish();
  await expectWhole(install);
  await expect(undo()).rejects.toEqual(failure('no-longer-there'));
});

test('come back with Undo to every list, though the lists were saved meanwhile', async () => {
  const { install, before, undo, finish } = await afterDeleting();
  await install.library.playlists.rename(before.playlists[0].id, 'Evening');
  await undo();
  await finish();
  const expected = {
    ...before,
    playlists: before.playlists.map((each) => ({ ...each, updatedAt: expect.any(String) })),
  };
  expect(await everything(install)).toEqual(expected);
  expect(await everything(await install.launch())).toEqual(expected);
});

test.each(['arrivals', 'adjustments', 'favorites'])(
  'come back at a second try if Undo could not write %s',
  async (table) => {
    const { install, before, undo } = await afterDeleting();
    install.beforeWrite = (target) => target === table && Promise.reject(new Error());
    await expect(undo()).rejects.toEqual(failure('save-failed'));
    install.beforeWrite = () => undefined;
    await undo();
    expect(await everything(install)).toEqual(before);
    expect(install.library.adjustments.of(install.air).tempoPct).toBe(80);
  },
);

test.each(['adjustments', 'favorites', 'history', 'playlists'])(
  'that are deleted again after Undo could not write %s can still be undone, or wholly removed',
  async (table) => {
    for (const end of ['undo', 'finish']) {
      const { install, before, undo } = await afterDeleting();
      install.beforeWrite = (target) => target === table && Promise.reject(new Error());
      await expect(undo()).rejects.toEqual(failure('save-failed'));
      install.beforeWrite = () => undefined;
      const again = await install.library.deleteSongs([install.air]);
      await undo();
      await again[end]();
      if (end === 'undo') expect(await everything(install)).toEqual(before);
      await install.library.history.record(install.etude, 'usb');
      await expectWhole(await install.launch());
    }
  },
);

test('lose their files at the next launch if the app stops first', async () => {
  const { install } = await afterDeleting();
  await expectWhole(await install.launch());
  expect(install.titles()).toEqual(['Étude 🎹']);
  expect(await install.database.arrivals.all()).toMatchObject([{ id: 'arrivals' }]);
});

test('that version 1.1.0 had marked when it stopped are gone after the next launch', async () => {
  const install = await livedIn();
  const marked = (song) => (song.id === install.air ? { ...song, deleting: true } : song);
  const pages = await install.database.songs.all();
  await install.database.songs.put(
    pages.map((page) => ({ ...page, songs: page.songs.map(marked) })),
  );
  await expectWhole(await install.launch());
  expect(install.titles()).toEqual(['Étude 🎹', 'Two-Step "in F"']);
});

test.each([
  ['the delete is finished', ({ finish }) => finish()],
  ['the app stops', () => undefined],
])('that are imported again stay, as new songs, when %s', async (_, end) => {
  const deleted = await afterDeleting();
  const { install } = deleted;
  expect((await install.import(incoming('Air.mid', tune(0)))).newSongIds).toEqual([install.air]);
  await end(deleted);
  await expectWhole(await install.launch());
  expect(install.titles()).toEqual(['Air', 'Étude 🎹']);
  expect(install.library.favorites.has(install.air)).toBe(false);
  expect(install.library.playlists.all()[1].songIds).toEqual([]);
});

test('that are imported again get their titles and places back from Undo', async () => {
  const { install, before, undo } = await afterDeleting();
  await install.import(zipOf({ 'Elsewhere/x.mid': tune(0), 'y.mid': tune(2, 'Two-Step') }));
  await undo();
  expect(await everything(await install.launch())).toEqual(before);
});

test('come back whole with Undo, whichever write of importing them again has failed', async () => {
  for (let goodWrites = 0, isRefused = true; isRefused; goodWrites++) {
    const { install, before, undo } = await afterDeleting();
    let left = goodWrites;
    install.beforeWrite = () => left-- <= 0 && Promise.reject(new Error());
    isRefused = (await install.import(incoming('x.mid', tune(0)))).refused.length > 0;
    install.beforeWrite = () => undefined;
    await undo();
    expect(await everything(await install.launch())).toEqual(before);
  }
});

test.each(['in order', 'last first'])(
  'that are imported and deleted again come back whole when both deletes are undone %s',
  async (order) => {
    const { install, before, undo } = await afterDeleting();
    await install.import(incoming('x.mid', tune(0)));
    const undos = [undo, (await install.library.deleteSongs([install.air])).undo];
    for (const each of order === 'in order' ? undos : undos.reverse()) await each();
    expect(await everything(await install.launch())).toEqual(before);
  },
);

test('stay deleted when the Undo of an earlier delete is tried again', async () => {
  const { install, undo } = await afterDeleting();
  await undo();
  await install.library.deleteSongs([install.etude]);
  await undo();
  expect((await install.launch()).titles()).toEqual(['Air', 'Two-Step "in F"']);
});

test('that are imported again, and then get their Undo, are spared by Undo Import', async () => {
  const { install, undo } = await afterDeleting();
  await install.files.remove(install.library.song(install.etude).fileUri);
  const files = { 'Deleted.mid': tune(0), 'Mended.mid': tune(1), 'New.mid': tune(7) };
  const summary = await install.import(zipOf(files));
  await undo();
  expect(summary.imported).toHaveLength(3);
  expect(install.titles(songsToTakeBack(summary, install.library))).toEqual(['New']);
});

test('are in a backup that is asked for while their Undo is being saved', async () => {
  const { install, before, undo } = await afterDeleting();
  const [, backup] = await Promise.all([undo(), install.backup()]);
  const fresh = await launched();
  await fresh.import(backup);
  expect(await everything(fresh)).toEqual({ ...before, plays: [] });
});

test('that a restore brings back are not listed twice after Undo', async () => {
  const install = await livedIn();
  const [before, backup] = [await install.contents(), await install.backup()];
  const { undo } = await install.library.deleteSongs([install.air]);
  await install.import(backup);
  await undo();
  const songIdsOf = ({ playlists }) => playlists.map(({ songIds }) => songIds);
  expect(songIdsOf(await install.contents())).toEqual(songIdsOf(before));
});

test('are not in a backup that is made while Undo is on offer', async () => {
  const { install, finish } = await afterDeleting();
  const backup = await install.backup();
  await finish();
  const contents = await install.contents();
  const fresh = await launched();
  await fresh.import(backup);
  expect(await fresh.contents()).toEqual(contents);
});

test('keep their files for a backup that had already listed them', async () => {
  const install = await livedIn();
  let goOn;
  const slowDisk = new Promise((resolve) => (goOn = resolve));
  const read = install.files.read.bind(install.files);
  install.files.read = vi.fn((path) => slowDisk.then(() => read(path)));
  const backup = install.exports.backup();
  const writing = bytesOf(backup);
  while (install.files.read.mock.calls.length === 0) await new Promise(setImmediate);
  const finishing = (await install.library.deleteSongs([install.air])).finish();
  await install.library.deleteSongs([]);
  goOn();
  const [bytes] = await Promise.all([writing, finishing]);
  expect(backup.withoutFiles).toEqual([]);
  await expectWhole(install);
  expect((await (await launched()).import(incoming('a.zip', bytes))).imported).toHaveLength(3);
});
