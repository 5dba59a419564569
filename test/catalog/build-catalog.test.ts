import { readFileSync, rmSync, statSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { midiFile } from '../support/midi-file';
import { archiveFiles, serveArchive, tune } from './archive';
import { contentsOf, scratch, writeFiles } from '../support/scratch';

const PIECE_LIST = 'datafiles/musiccache.dat';
const REVISION = { 'ftp/All/piece1/piece1.mid': midiFile(tune(50), tune(51)) };

let folder, out, cacheDir;
const build = (from = folder) => buildCatalog({ from, out, cacheDir, firstRetryMs: 1 });
const versionsOf = ({ entries }) => entries.map((entry) => entry.version).join('');

beforeEach(() => {
  folder = scratch(archiveFiles(Array(8).fill({})));
  [out, cacheDir] = [scratch(), scratch()];
});

test('a second run touches nothing', async () => {
  await build();
  const { ino, mtimeMs } = statSync(`${out}/catalog/index.json`);
  expect(await build()).toMatchObject({ added: 0, changed: 0, removed: 0 });
  expect(statSync(`${out}/catalog/index.json`)).toMatchObject({ ino, mtimeMs });
});

test('a version rises with the bytes alone, and a piece that is gone takes its file', async () => {
  await build();
  writeFiles(folder, { ...archiveFiles([{}, { title: 'Renamed' }]), ...REVISION });
  const second = await build();
  expect(second).toMatchObject({ added: 0, changed: 1, removed: 6 });
  expect(versionsOf(second)).toBe('21');
  expect(Object.keys(contentsOf(out)).sort()).toEqual([
    'catalog/index.json',
    'catalog/midi/mutopia-1.mid',
    'catalog/midi/mutopia-2.mid',
  ]);
});

test('every id stays when the archive gains a namesake, an edition or a movement', async () => {
  const idsOf = ({ entries }) => entries.map(({ catalogId, sha256 }) => `${catalogId} ${sha256}`);
  const before = idsOf(await build());
  const zip = { 'piece1.mid': midiFile(tune(1)), 'piece1-1.mid': midiFile(tune(50)) };
  const gained = [{ title: 'Air 2' }, { title: 'Air 3', midi: midiFile(tune(3)) }];
  writeFiles(folder, archiveFiles([{ zip }, ...Array(7).fill({}), ...gained]));
  const after = await build();
  expect(after).toMatchObject({ added: 2, changed: 0, removed: 0 });
  expect(idsOf(after)).toEqual(expect.arrayContaining(before));
});

test('pieces that are not for the piano do not hide how many of the rest are damaged', async () => {
  const [damaged, unwanted] = [Array(6).fill({ midi: 'No' }), Array(60).fill({ for: 'Tuba' })];
  writeFiles(folder, archiveFiles([{}, ...damaged, ...unwanted]));
  await expect(build()).rejects.toThrow(/6 of 7 pieces/);
});

test.each([
  ['no piece list', () => rmSync(`${folder}/${PIECE_LIST}`), /has no datafiles/],
  [
    'a piece list cut short',
    () =>
      writeFiles(folder, {
        [PIECE_LIST]: readFileSync(`${folder}/${PIECE_LIST}`).subarray(0, -30),
      }),
    /Record 8 .* is damaged/,
  ],
  [
    'an empty composer list',
    () => writeFiles(folder, { 'datafiles/composers.dat': '' }),
    /lacks the composers of 8 pieces/,
  ],
  [
    'most descriptions gone',
    () => [2, 3, 4, 5, 6, 7].forEach((n) => rmSync(`${folder}/ftp/All/piece${n}/piece${n}.rdf`)),
    /6 of 8 pieces/,
  ],
  [
    'an index that cannot be written',
    () => writeFiles(out, { 'catalog/.staging/index.json/in-the-way': '' }),
    /EISDIR/,
  ],
])('with %s the run fails and the catalog stays whole', async (_, harm, message) => {
  await build();
  const published = contentsOf(out);
  writeFiles(folder, REVISION);
  harm();
  await expect(build()).rejects.toThrow(message);
  expect(contentsOf(out)).toEqual(published);
});

test('a damaged index is not replaced unasked, as it holds the versions', async () => {
  writeFiles(out, { 'catalog/index.json': '[{' });
  await expect(build()).rejects.toThrow(/is not a catalog index/);
});

describe('over HTTP', () => {
  test('a rerun fetches only what changed, a few files at once', async () => {
    const site = await serveArchive(folder);
    await build(site.url);
    writeFiles(folder, REVISION);
    site.sent = [];
    expect(versionsOf(await build(site.url))).toBe('21111111');
    expect(site.sent).toEqual(['/ftp/All/piece1/piece1.mid']);
    expect(site.mostAtOnce).toBeLessThanOrEqual(4);
  });

  const FAULTS = [
    ['503', (response) => response.writeHead(503).end()],
    ['a web page', (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end()],
    ['a dropped connection', (response) => response.destroy()],
  ];

  test.each(FAULTS)('%s is retried, and fails the run if it lasts', async (_, fault) => {
    const site = await serveArchive(folder);
    let faultsLeft = 2;
    site.fault = ({ url }, response) =>
      url.endsWith('piece8.mid') && faultsLeft-- > 0 && fault(response);
    expect((await build(site.url)).entries).toHaveLength(8);
    const published = contentsOf(out);
    writeFiles(folder, REVISION);
    faultsLeft = Infinity;
    await expect(build(site.url)).rejects.toThrow(/Could not fetch .*piece8.mid/);
    expect(contentsOf(out)).toEqual(published);
  });
});
