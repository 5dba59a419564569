import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seeded } from '../support/seeded';
import { deleteForGood, failure, launched, livedIn } from './install';
import { expectWhole } from './whole';

describe('a playlist', () => {
  test('removals undone in any order give its first order back', async () => {
    const install = await launched();
    const { library } = install;
    const ids = await install.importTitles(...'ABCDEF');
    const removal = fc.record({
      places: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
      deletesTheSongs: fc.boolean(),
      undoneAt: fc.nat(),
    });
    const property = fc.asyncProperty(
      fc.array(fc.constantFrom(...ids), { minLength: 2, maxLength: 12, size: 'max' }),
      fc.array(removal, { minLength: 2, maxLength: 6 }),
      async (songIds, removals) => {
        const { id } = await library.playlists.create('Evening', songIds);
        const shown = () => library.playlists.all()[0].songIds;
        const undos = [];
        for (const { places, deletesTheSongs, undoneAt } of removals) {
          const before = shown();
          if (before.length === 0) break;
          const indexes = places.map((place) => place % before.length);
          const undo = deletesTheSongs
            ? (await library.deleteSongs(indexes.map((index) => before[index]))).undo
            : await library.playlists.removeAt(id, indexes);
          expect(shown().length).toBeLessThan(before.length);
          undos.push({ undo, undoneAt });
        }
        for (const { undo } of undos.sort((a, b) => a.undoneAt - b.undoneAt)) await undo();
        expect(shown()).toEqual(songIds);
        expect((await install.database.playlists.get(id)).songIds).toEqual(songIds);
        await library.playlists.delete(id);
      },
    );
    await fc.assert(property, seeded(100));
  });

  test('an Undo that cannot be saved can be tried again', async () => {
    const install = await livedIn();
    const { playlists } = install.library;
    const { id, songIds } = playlists.all()[0];
    const undo = await playlists.removeAt(id, [1, 2]);
    install.beforeWrite = () => Promise.reject(new Error());
    await expect(undo()).rejects.toEqual(failure('save-failed'));
    install.beforeWrite = () => undefined;
    await undo();
    expect(playlists.all()[0].songIds).toEqual(songIds);
  });

  test('Undo of an addition takes out only the entries that it added', async () => {
    const { library, air, etude } = await livedIn();
    const { id, songIds } = library.playlists.all()[0];
    const undo = await library.playlists.add(id, [air, etude]);
    await library.playlists.move(id, 4, 1);
    await undo();
    expect(library.playlists.all()[0].songIds).toEqual(songIds);
  });

  test('comes back from a delete, without a song that has gone for good since', async () => {
    const install = await livedIn();
    const { library, air, etude } = install;
    const undo = await library.playlists.delete(library.playlists.all()[0].id);
    expect(library.playlists.all()).toMatchObject([{ name: 'Morning' }]);
    await deleteForGood(library, air);
    await undo();
    await expectWhole(await install.launch());
    expect(install.library.playlists.all()[0].songIds).toEqual(['catalog-study', etude]);
  });
});

test('Undo puts favorites back in their places, and takes out only those that were new', async () => {
  const { library, air, etude, twoStep } = await livedIn();
  const { favorites } = library;
  const before = favorites.songIds();
  const undoAdding = await favorites.setAll([twoStep, air, 'catalog-study'], true);
  expect(favorites.songIds()).toEqual([twoStep, 'catalog-study', ...before]);
  const undoRemoving = await favorites.setAll([air, etude], false);
  await undoAdding();
  await undoRemoving();
  expect(favorites.songIds()).toEqual(before);
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'three moves undone in the order %s give the first folder back',
  async (order) => {
    const { library, etude } = await livedIn();
    const undos = [
      await library.moveFolder('Rags', 'Ragtime'),
      await library.moveSongs([etude], 'Studies'),
      await library.moveFolder('Studies', 'Old/Studies'),
    ];
    for (const at of order) await undos[at]();
    expect(library.song(etude).folder).toBe('Rags/Slow');
  },
);
