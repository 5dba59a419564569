import { readFileSync, rmSync, statSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { midiFile } from '../support/midi-file';
import { archiveFiles, buildMutopia, serveArchive, tune } from './archive';
import { contentsOf, scratch, writeFiles } from '../support/scratch';

const PIECE_LIST = 'datafiles/musiccache.dat';
const REVISION = { 'ftp/Early/piece1/piece1.mid': midiFile(tune(50), tune(51)) };

let folder, out, cacheDir;
const build = (from = folder) => buildMutopia({ from, out, cacheDir, firstRetryMs: 1 });
const failureOf = ({ notRead }) => notRead[0].failure;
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
  writeFiles(folder, { ...archiveFiles([{}, { title: 'Renamed' }, {}]), ...REVISION });
  const second = await build();
  expect(second).toMatchObject({ added: 0, changed: 1, removed: 5 });
  expect(versionsOf(second)).toBe('211');
  expect(Object.keys(contentsOf(out)).sort()).toEqual([
    'catalog/index.json',
    'catalog/midi/mutopia-1.mid',
    'catalog/midi/mutopia-2.mid',
    'catalog/midi/mutopia-3.mid',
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

test('a piece whose file is missing or damaged keeps its entries, and the rest go on', async () => {
  const zip = { 'piece2.mid': midiFile(tune(20)), 'piece2-1.mid': midiFile(tune(21)) };
  writeFiles(folder, archiveFiles([{}, { zip }, {}]));
  await build();
  writeFiles(folder, { ...REVISION, 'ftp/Early/piece2/piece2-mids.zip': 'Not a zip' });
  rmSync(`${folder}/ftp/Early/piece3/piece3.mid`);
  const second = await build();
  expect(second).toMatchObject({ changed: 1, removed: 0, notRead: [] });
  expect(second.leftOut.map(({ reason }) => reason)).toEqual(['unreadable-midi', 'no-midi']);
  expect(Object.keys(contentsOf(out))).toHaveLength(5);
});

test('a file that is cut off, or that has another license now, does not replace its piece', async () => {
  const whole = midiFile(tune(1), tune(2));
  writeFiles(folder, archiveFiles([{ midi: whole }, {}, {}]));
  await build();
  const published = contentsOf(out);
  editList((text) => text.replace(/Public Domain(?![^]*Public Domain)/, 'All rights reserved'));
  for (const length of [whole.length - 1, whole.length - 20, midiFile(tune(1)).length]) {
    writeFiles(folder, { 'ftp/Early/piece1/piece1.mid': whole.subarray(0, length) });
    writeFiles(folder, { 'ftp/Early/piece3/piece3.mid': midiFile(tune(9)) });
    const { leftOut } = await build();
    expect(leftOut.map(({ reason }) => reason)).toEqual(['unreadable-midi', 'unknown-license']);
    expect(contentsOf(out)).toEqual(published);
  }
});

const editList = (edit) =>
  writeFiles(folder, { [PIECE_LIST]: edit(readFileSync(`${folder}/${PIECE_LIST}`, 'utf8')) });

test.each([
  ['no folder', () => rmSync(folder, { recursive: true }), /There is no folder/],
  ['no piece list', () => rmSync(`${folder}/${PIECE_LIST}`), /has no datafiles/],
  [
    'a list cut off in a record',
    () => editList((text) => text.slice(0, -30)),
    /Record 8 .* damaged/,
  ],
  [
    'a list cut off between two records',
    () => editList((text) => text.slice(0, text.lastIndexOf('**********'))),
    /cut off after 7 of 8 records/,
  ],
  [
    'a list with a new field',
    () => editList((text) => text.replaceAll('\nBaroque\n', '\nBaroque\nEasy\n')),
    /new layout/,
  ],
  ['a list in UTF-16', () => editList((text) => Buffer.from(text, 'utf16le')), /not in UTF-8/],
  [
    'most files gone',
    () => [2, 3, 4, 5, 6, 7].forEach((n) => rmSync(`${folder}/ftp/Early/piece${n}/piece${n}.mid`)),
    /6 of its 8 pieces are missing/,
  ],
  [
    'licenses under new names',
    () => editList((text) => text.replaceAll('Public Domain', 'PD')),
    /no pieces to publish/,
  ],
])('a source with %s is reported, and keeps its entries and files', async (_, harm, message) => {
  await build();
  const published = contentsOf(out);
  writeFiles(folder, REVISION);
  harm();
  expect((await build()).notRead).toEqual([
    { notRead: 'The Mutopia Project', failure: expect.stringMatching(message), kept: 8 },
  ]);
  expect(contentsOf(out)).toEqual(published);
});

test.each([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['no blank lines at its end', (text) => text.trimEnd()],
])('a piece list saved with %s gives the same catalog', async (_, edit) => {
  const { entries } = await build();
  editList(edit);
  expect(await build()).toMatchObject({ entries, notRead: [] });
});

test('if the index cannot be written, the run fails and the catalog stays whole', async () => {
  await build();
  const published = contentsOf(out);
  writeFiles(folder, REVISION);
  writeFiles(out, { 'catalog/.staging/index.json/in-the-way': '' });
  await expect(build()).rejects.toThrow(/EISDIR/);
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
    expect(site.sent).toEqual(['/ftp/Early/piece1/piece1.mid']);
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
    expect(failureOf(await build(site.url))).toMatch(/Could not fetch .*piece8.mid/);
    expect(contentsOf(out)).toEqual(published);
  });
});
