import { describe, expect, test } from 'vitest';
import { deleteForGood, incoming, launched, livedIn, tune, zipOf } from './install';
import { expectWhole } from './whole';

describe.each([
  ['the app stops at', (write, faulty) => write >= faulty],
  ['the disk fails just once, at', (write, faulty) => write === faulty],
])('when %s any write', (_, fails) => {
  /** Runs `action` with a fault at each of its writes in turn, and checks after a relaunch. */
  async function atEveryWrite(prepare, action, check) {
    for (let faulty = 0; ; faulty++) {
      const install = await prepare();
      let writes = 0;
      install.beforeWrite = () => {
        if (fails(writes++, faulty)) throw new Error('Stopped');
      };
      const [{ value: answer, status }] = await Promise.allSettled([action(install)]);
      const importedFiles = await install.files.list('imports');
      install.beforeWrite = () => undefined;
      await expectWhole(await install.launch());
      await check(install, { answer, succeeded: status === 'fulfilled', importedFiles });
      if (writes <= faulty) return expect(writes).toBeGreaterThan(1);
    }
  }

  test('of an import, no stored file is lost, nor its title and folder', async () => {
    const zip = zipOf({
      'New/One.mid': tune(11),
      'New/Three.mid': tune(13),
      'New/Two.mid': tune(12),
    });
    await atEveryWrite(
      livedIn,
      (install) => install.import(zip),
      async (install, { answer, importedFiles }) => {
        expect(await install.files.list('imports')).toEqual(importedFiles);
        expect(answer.imported.length + answer.refused.length).toBe(3);
        for (const song of answer.imported) expect(install.library.song(song.id)).toEqual(song);
        await install.import(zip);
        expect(install.titles(install.library.myMidiWithin('title', 'New'))).toEqual([
          'One',
          'Three',
          'Two',
        ]);
      },
    );
  });

  test('of a delete, the song is wholly there or wholly gone', async () => {
    let before;
    await atEveryWrite(
      livedIn,
      async (install) => {
        before = await install.contents();
        await deleteForGood(install.library, install.air);
      },
      async (install, { succeeded }) => {
        if (!succeeded) return expect(await install.contents()).toEqual(before);
        expect(install.titles()).toEqual(['Étude 🎹', 'Two-Step "in F"']);
        expect(install.library.playlists.all()[0].songIds).toEqual([
          'catalog-study',
          install.etude,
        ]);
      },
    );
  });

  test('of the Undo of a delete, the songs are wholly back or wholly gone', async () => {
    let before;
    await atEveryWrite(
      livedIn,
      async (install) => {
        before = await install.contents();
        await (await install.library.deleteSongs([install.air, install.etude])).undo();
      },
      async (install) => {
        if (install.titles().length > 1) expect(await install.contents()).toEqual(before);
      },
    );
  });

  test('of an Undo after the lists were saved without the songs, none loses its place', async () => {
    const placesIn = ({ library }) => ({
      playlists: library.playlists.all().map(({ songIds }) => songIds),
      plays: library.history.plays().map(({ songId }) => songId),
    });
    await atEveryWrite(
      async () => {
        const install = await livedIn();
        const { library, air, etude, twoStep } = install;
        const [evening, morning] = library.playlists.all();
        const { undo } = await library.deleteSongs([air, etude]);
        await library.playlists.add(evening.id, [twoStep]);
        await (
          await library.playlists.delete(morning.id)
        )();
        await library.history.record(twoStep, 'usb');
        return Object.assign(install, { undo });
      },
      ({ undo }) => undo(),
      (install) => {
        const { air, etude, twoStep } = install;
        const isThere = (id) => install.library.song(id) !== undefined;
        expect(placesIn(install)).toEqual({
          playlists: [
            [air, 'catalog-study', etude, air, twoStep].filter(isThere),
            [twoStep, air].filter(isThere),
          ],
          plays: [twoStep, air, 'catalog-study', air].filter(isThere),
        });
      },
    );
  });

  test('of a download, the piece is kept whole or not at all', async () => {
    await atEveryWrite(
      livedIn,
      ({ library }) => library.fetch('catalog-waltz'),
      async ({ library }, { succeeded }) => {
        expect(library.song('catalog-waltz').downloadState).toBe(succeeded ? 'downloaded' : 'none');
        expect(await library.fetch('catalog-waltz')).toEqual(tune(901));
      },
    );
  });

  test('of Clear Downloads, the imports are untouched', async () => {
    await atEveryWrite(
      livedIn,
      ({ library }) => library.clearDownloads(),
      (install) => expect(install.titles()).toHaveLength(3),
    );
  });

  test('of a restore, running it again completes it', async () => {
    const old = await livedIn();
    const [contents, backup] = [await old.contents(), await old.backup()];
    await atEveryWrite(
      launched,
      (install) => install.import(backup),
      async (install, { answer }) => {
        if (answer.refused.length > 0) await install.import(backup);
        expect(await install.contents()).toEqual(contents);
      },
    );
  });
});

/** Runs `action` until `count` writes to `target` are done. Returns the progress that was on show. */
async function stoppedAfter(install, count, target, action) {
  let progress;
  install.beforeWrite = (name) => {
    if (count === 0) throw new Error('Stopped');
    if (name.startsWith(target)) count--;
    progress = install.library.jobs.getState().progress;
  };
  await Promise.allSettled([action(install)]);
  install.beforeWrite = () => undefined;
  await expectWhole(await install.launch());
  return progress;
}

test.each([
  [false, () => zipOf({ 'a.mid': tune(1), 'b.mid': tune(2) })],
  [true, async () => (await livedIn()).backup()],
])(
  'each launch tells of a cut-off import until it is forgotten (restore: %s)',
  async (isRestore, make) => {
    const file = await make();
    const install = await launched();
    await stoppedAfter(install, 1, 'imports/', () => install.import(file));
    const { importer } = await install.launch();
    expect(importer.cutOff).toMatchObject([{ name: file.name, isRestore }]);
    await importer.forget(importer.cutOff[0]);
    await install.import(file);
    expect((await install.launch()).importer.cutOff).toEqual([]);
  },
);

test('10,000 songs, stopped half-way through a move, a favorite and a delete, stay a whole library', async () => {
  const install = await launched();
  const files = Array.from({ length: 10_001 }, (_, at) => incoming(`${at}.mid`, tune(at)));
  const [spared, ...ids] = (await install.import(...files)).newSongIds;
  await install.library.playlists.create('All', [...ids, spared]);

  const move = ({ library }) => library.moveSongs(ids, 'Moved');
  expect(await stoppedAfter(install, 78, 'songs', move)).toMatchObject({
    job: 'moving',
    total: 10_000,
  });
  expect(install.library.myMidiWithin('title', 'Moved').length).toBeCloseTo(5000, -3);
  expect(install.library.myMidiWithin('title', '')).toHaveLength(10_001);

  const favorite = ({ library }) => library.favorites.setAll(ids, true);
  expect(await stoppedAfter(install, 50, 'favorites', favorite)).toMatchObject({ total: 10_000 });
  expect(install.library.favorites.songIds()).toHaveLength(5000);

  const remove = ({ library }) => deleteForGood(library, ...ids);
  expect(await stoppedAfter(install, 5000, 'imports/', remove)).toMatchObject({
    job: 'deleting',
    total: 10_000,
  });
  expect(install.titles()).toEqual(['0']);
  expect(install.library.playlists.all()[0].songIds).toEqual([spared]);
});
