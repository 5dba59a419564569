import { describe, expect, test } from 'vitest';
import { launched, livedIn, tune, zipOf } from './install';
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
        await install.library.deleteSong(install.air);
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
