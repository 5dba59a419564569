import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { MANIFEST_NAME } from '../../src/library/backup/backup-manifest';
import { ZipWriter } from '../../src/library/backup/zip-writer';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { seeded } from '../support/seeded';
import { damage } from './damage';
import {
  deleteForGood,
  bytesOf,
  failure,
  incoming,
  launched,
  livedIn,
  PIANO,
  tune,
  zipOf,
} from './install';
import { expectNoDanglingIds } from './whole';

const unpackedBackup = async (install) => unzipSync(await bytesOf(install.exports.backup()));

async function backupWith(install, edit) {
  const files = await unpackedBackup(install);
  return zipOf({ ...files, [MANIFEST_NAME]: strToU8(edit(strFromU8(files[MANIFEST_NAME]))) });
}

test('a backup restores identically into an empty install that has never seen the catalog', async () => {
  const old = await livedIn();
  const [contents, backup] = [await old.contents(), await old.backup()];
  const fresh = await launched();
  expect(await fresh.import(backup)).toMatchObject({
    imported: { length: 3 },
    refused: [],
    restored: { playlists: 2, favorites: 3, instruments: 1 },
  });
  expect(await fresh.contents()).toEqual(contents);
  await fresh.launch();
  expect(await fresh.contents()).toEqual(contents);
  expect(fresh.library.song('catalog-study')).toMatchObject({
    title: 'Study in C',
    downloadState: 'none',
  });

  expect(await fresh.import(backup)).toMatchObject({
    imported: [],
    alreadyThere: 3,
    restored: { playlists: 0, favorites: 0, instruments: 0 },
  });
  expect(await fresh.contents()).toEqual(contents);
});

test('merging keeps every later change, and brings back what has gone', async () => {
  const install = await livedIn();
  const { library, database, air, twoStep } = install;
  const backup = await install.backup();
  const [newer] = await install.importTitles('Newer');
  const morning = library.playlists.all()[1].id;
  await library.playlists.add(morning, [newer]);
  await library.playlists.rename(morning, 'Noon');
  await library.editSong(air, { title: 'Aria' });
  await library.adjustments.set(air, { tempoPct: 120, transpose: 0, mutedParts: [] });
  await deleteForGood(library, twoStep);

  await install.import(backup);
  expect(library.playlists.all()[1]).toMatchObject({
    name: 'Noon',
    songIds: [twoStep, air, newer],
  });
  expect(install.titles()).toEqual(['Aria', 'Étude 🎹', 'Newer', 'Two-Step "in F"']);
  expect(await database.adjustments.get(air)).toMatchObject({ tempoPct: 120 });
});

test('a song deleted while the rest of a backup comes in stays deleted', async () => {
  const install = await livedIn();
  const others = Array.from({ length: 64 }, (_, at) => incoming('a.mid', tune(100 + at)));
  const read = () => deleteForGood(install.library, install.air).then(() => tune(200));
  await install.import(await install.backup(), ...others, incoming('z.mid', tune(200), { read }));
  expect(install.library.song(install.air)).toBeUndefined();
  await expectNoDanglingIds(install);
});

test('a backup is an ordinary zip with readable names, and still restores once unpacked', async () => {
  const old = await livedIn();
  const [contents, files] = [await old.contents(), await unpackedBackup(old)];
  expect(Object.keys(files)).toEqual([
    MANIFEST_NAME,
    'Air.mid',
    'Rags/Slow/Étude 🎹.mid',
    'Rags/Two-Step -in F-.mid',
  ]);
  const fresh = await launched();
  const dropped = Object.entries(files).map(([path, bytes]) =>
    incoming(path.split('/').pop(), bytes, { folder: 'Unpacked' }),
  );
  await fresh.import(...dropped.reverse());
  expect(await fresh.contents()).toEqual(contents);
});

const AWKWARD = [
  'Für Élise 🎹👩‍👩‍👧',
  '月光 · Лунная · ضوء القمر',
  `"Rag" 'n' roll; DROP TABLE documents`,
  'AC/DC \\ live',
  '../../outside',
  '..',
  '._hidden',
  '<b onclick="x()">bold</b> &amp;',
  '__proto__',
  'CON',
  'Same',
  'same',
  'Same (2)',
  '🎼'.repeat(60),
];

test('awkward names stay text through a relaunch and a backup, and never become paths', async () => {
  const old = await launched();
  const ids = await old.importTitles(...AWKWARD);
  for (const name of AWKWARD) await old.library.playlists.create(name);
  await old.import(zipOf({ '../../__proto__/<i>/x.mid': tune(99) }));
  await old.launch();
  expect(old.titles(ids)).toEqual(AWKWARD);
  expect(
    old.library.playlists
      .all()
      .map(({ name }) => name)
      .sort(),
  ).toEqual([...AWKWARD].sort());
  expect(old.library.myMidi('title', '../../__proto__').folders).toMatchObject([{ name: '<i>' }]);
  for (const path of await old.files.list('imports'))
    expect(path).toMatch(/^imports\/[0-9a-f]+\.mid$/);
  for (const id of ids) expect(old.exports.song(id).name).toMatch(/^[^./\\<>"][^/\\<>"]*\.mid$/);

  const paths = Object.keys(await unpackedBackup(old));
  expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(AWKWARD.length + 2);
  expect(paths.filter((path) => /(^|\/)[./]/.test(path))).toEqual([]);
  const [contents, backup] = [await old.contents(), await old.backup()];
  const fresh = await launched();
  await fresh.import(backup);
  expect(await fresh.contents()).toEqual(contents);
});

test('the settings of every kind of instrument travel', async () => {
  const old = await launched();
  const devices = Object.values(STARTING_POINTS).map(({ profile }) => ({
    ...PIANO,
    id: profile.kind,
    profile,
  }));
  await old.instruments.merge(devices);
  const backup = await old.backup();
  const fresh = await launched();
  await fresh.import(backup);
  expect((await fresh.contents()).instruments).toEqual(devices);
});

test('a song whose file is gone keeps its place in the lists of a backup', async () => {
  const old = await livedIn();
  await old.files.remove(old.library.song(old.air).fileUri);
  await old.launch();
  await expect(bytesOf(old.exports.song(old.air))).rejects.toEqual(failure('file-missing'));
  const [contents, backup] = [await old.contents(), await old.backup()];
  const fresh = await launched();
  await fresh.import(backup);
  expect(await fresh.contents()).toEqual(contents);
});

test('a song is shared under its title, byte for byte', async () => {
  const { exports, etude } = await livedIn();
  expect(exports.song(etude)).toMatchObject({ name: 'Étude 🎹.mid', mimeType: 'audio/midi' });
  expect(await bytesOf(exports.song(etude))).toEqual(tune(1));
});

test('a backup that cannot be written out says so', async () => {
  const { exports } = await livedIn();
  const writing = exports.backup().writeTo(() => {
    throw new Error('No space left');
  });
  await expect(writing).rejects.toThrow('No space left');
});

test('a zip is not written past the size at which it could be read back', async () => {
  const zip = new ZipWriter(vi.fn(), vi.fn(), 100);
  await zip.add('a.mid', [tune(1)]);
  expect(() => zip.end()).toThrow(failure('backup-too-large'));
});

test('a backup from a newer version is refused whole', async () => {
  const backup = await backupWith(await livedIn(), (text) =>
    text.replace('Version":1', 'Version":2'),
  );
  const summary = await (await launched()).import(backup);
  expect(summary).toMatchObject({ imported: [], refused: [{ reason: 'backup-too-new' }] });
});

test('a bad record is reported and costs only itself, and no path is taken on trust', async () => {
  const backup = await backupWith(await livedIn(), (text) =>
    text.replace('"channel":1', '"channel":99').replaceAll('imports/', '../'),
  );
  const fresh = await launched();
  expect(await fresh.import(backup)).toMatchObject({
    refused: [{ reason: 'backup-damaged' }],
    restored: { playlists: 2, instruments: 0 },
  });
  expect(await fresh.files.list('imports')).toHaveLength(3);
});

test('whatever is wrong with the list in a backup, its songs come in and no id dangles', async () => {
  const files = await unpackedBackup(await livedIn());
  const text = strFromU8(files[MANIFEST_NAME]);
  const values = [...text.matchAll(/(?<=[:,[])("[^"]*"|\d+)(?=[,\]}])/g)].slice(1);
  const wrongValue = fc
    .tuple(
      fc.constantFrom(...values),
      fc.oneof(fc.json(), fc.constantFrom(...values.map(([it]) => it))),
    )
    .map(([{ 0: old, index }, json]) =>
      strToU8(text.slice(0, index) + json + text.slice(index + old.length)),
    );
  const property = fc.asyncProperty(
    fc.oneof(damage(files[MANIFEST_NAME]), wrongValue),
    async (manifest) => {
      const fresh = await launched();
      const { imported, refused } = await fresh.import(
        zipOf({ ...files, [MANIFEST_NAME]: manifest }),
      );
      expect(imported).toHaveLength(refused[0]?.reason === 'backup-too-new' ? 0 : 3);
      for (const { reason } of refused) expect(reason).toMatch(/^backup-/);
      await expectNoDanglingIds(await fresh.launch());
    },
  );
  await fc.assert(property, seeded(15));
});
