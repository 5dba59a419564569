import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seeded } from '../support/seeded';
import { deleteForGood, incoming, livedIn, tune } from './install';
import { expectWhole } from './whole';

const evening = ({ library }) => library.playlists.all()[0].id;

const COMMANDS = {
  import: (install) => install.import(incoming('Air.mid', tune(0))),
  restore: (install, backup) => install.import(backup),
  delete: ({ library, air }) => deleteForGood(library, air),
  deleteAndUndo: async ({ library, air, etude }) =>
    (await library.deleteSongs([air, etude])).undo?.(),
  move: ({ library, air, etude }) => library.moveSongs([air, etude], 'Moved'),
  rename: ({ library, air }) => library.editSong(air, { title: 'Aria' }),
  play: ({ library, air }) => library.fetch(air).then(() => library.history.record(air, 'usb')),
  favorite: ({ library, air }) => library.favorites.setAll([air], !library.favorites.has(air)),
  list: (install) => install.library.playlists.add(evening(install), [install.air]),
  unlistAndUndo: async (install) =>
    (await install.library.playlists.removeAt(evening(install), [0]))(),
  download: ({ library }) => library.fetch('catalog-waltz'),
  replay: ({ library }) => library.fetch('catalog-study'),
  clearDownloads: ({ library }) => library.clearDownloads(),
};

async function turns(count) {
  for (let turn = 0; turn < count; turn++) await new Promise((next) => setImmediate(next));
}

test('however commands overlap, the library is whole, and a relaunch shows the same', async () => {
  const command = fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(12));
  const property = fc.asyncProperty(
    fc.array(command, { minLength: 2, maxLength: 12, size: 'max' }),
    fc.array(fc.nat(3), { minLength: 1 }),
    async (commands, diskTurns) => {
      const install = await livedIn();
      const backup = await install.backup();
      let calls = 0;
      const waitForDisk = () => turns(diskTurns[calls++ % diskTurns.length]);
      const read = install.files.read.bind(install.files);
      install.files.read = (path) => waitForDisk().then(() => read(path).finally(waitForDisk));
      install.beforeWrite = waitForDisk;

      const outcomes = await Promise.allSettled(
        commands.map(([name, after]) => turns(after).then(() => COMMANDS[name](install, backup))),
      );
      for (const { reason: failure } of outcomes) {
        if (failure) expect(failure.reason).toBe('no-longer-there');
      }
      const shown = await install.contents();
      await expectWhole(install);
      expect(await (await install.launch()).contents()).toEqual(shown);
    },
  );
  await fc.assert(property, seeded(10));
});
