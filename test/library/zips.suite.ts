import { buf as crc32 } from 'crc-32';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { MANIFEST_NAME } from '../../src/library/backup/backup-manifest';
import { collectionsOf } from '../../src/library/import/collections';
import { MAX_ZIP_BYTES, MAX_ZIP_FILES } from '../../src/library/import/zipped-files';
import { MAX_FILE_BYTES } from '../../src/music/read-score';
import { wordingOf } from '../../src/runtime/failure';
import { seeded } from '../support/seeded';
import { damage } from './damage';
import { incoming, launched, tune, zipOf } from './install';

const DIRECTORY_HEADER = 'PK\x01\x02';

/** A zip in which `edit` has changed each header of the directory. */
function edited(contents, edit) {
  const zip = Buffer.from(zipSync(contents));
  for (
    let at = zip.indexOf(DIRECTORY_HEADER);
    at >= 0;
    at = zip.indexOf(DIRECTORY_HEADER, at + 1)
  ) {
    edit(zip.subarray(at));
  }
  return incoming('music.zip', new Uint8Array(zip));
}

const numbered = (count, content) =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`${at}.mid`, content(at)]));

async function opened(file) {
  const reasons = [];
  const collections = await collectionsOf([file], async () => undefined, {
    refuse: (_, reason) => reasons.push(reason),
    passOver: () => undefined,
  });
  return { files: collections.flat(), reasons };
}

test('folders are kept, other files are counted as passed over, and macOS litter is ignored', async () => {
  const install = await launched();
  const summary = await install.import(
    zipOf({
      'Top.MID': tune(0),
      Joplin: {
        'Rag.mid': tune(1),
        'Bad.mid': strToU8('no'),
        Late: { 'Waltz.kar': [tune(2), { level: 0 }] },
      },
      'Joplin\\Windows.mid': tune(3),
      'Joplin/notes.txt': strToU8('hello'),
      'Joplin/.DS_Store': strToU8('x'),
      'Joplin/._Rag.mid': strToU8('x'),
      '__MACOSX/Joplin/._Rag.mid': strToU8('x'),
    }),
  );
  expect(summary.refused).toEqual([{ name: 'Joplin/Bad.mid', reason: 'not-midi' }]);
  expect(summary.passedOver).toEqual(['Joplin/notes.txt']);
  const { library } = install;
  expect(library.myMidi('title', '').folders).toEqual([
    { name: 'Joplin', path: 'Joplin', songCount: 3, before: 0 },
  ]);
  const joplin = library.myMidi('title', 'Joplin');
  expect(joplin.folders).toEqual([{ name: 'Late', path: 'Joplin/Late', songCount: 1, before: 0 }]);
  expect(install.titles(joplin.songIds)).toEqual(['Rag', 'Windows']);
  expect(install.titles(library.myMidiWithin('title', 'Joplin'))).toEqual([
    'Waltz',
    'Rag',
    'Windows',
  ]);
});

const UNUSUALLY_NAMED = {
  'a.smf': tune(1),
  Nocturne: tune(2),
  'Sonata No. 8': tune(3),
  README: strToU8('Recorded in 1994'),
  'old.bak': tune(4),
};

test.each([
  ['a zip', [zipOf({ Disk: UNUSUALLY_NAMED })]],
  [
    'a folder',
    Object.entries(UNUSUALLY_NAMED).map(([name, bytes]) =>
      incoming(name, bytes, { folder: 'Disk' }),
    ),
  ],
])('MIDI files in %s that end in .smf or have no extension are imported', async (_, files) => {
  expect(await (await launched()).import(...files)).toMatchObject({
    imported: [{ title: 'a' }, { title: 'Nocturne' }, { title: 'Sonata No. 8' }],
    passedOver: expect.toSatisfy((names) => names.toSorted().join() === 'Disk/README,Disk/old.bak'),
    refused: [],
  });
});

test('a dropped folder is treated as a zip is, and a zip in it is opened', async () => {
  const install = await launched();
  const { imported, refused } = await install.import(
    incoming('a.mid', tune(1), { folder: 'Mine/Old' }),
    incoming('cover.jpg', strToU8('x'), { folder: 'Mine' }),
    { ...zipOf({ 'In/b.mid': tune(2) }), folder: 'Mine' },
    incoming('cat.jpg', strToU8('x'), { folder: 'Photos' }),
  );
  expect(imported.map(({ folder }) => folder).sort()).toEqual(['Mine/In', 'Mine/Old']);
  expect(refused).toEqual([{ name: 'Photos', reason: 'no-midi-inside' }]);
});

test('zips in a zip, as a cloud drive sends a folder of them, are opened, but no deeper', async () => {
  const install = await launched();
  const deeper = zipSync({ 'c.mid': tune(3) });
  const { imported, refused } = await install.import(
    zipOf({
      'Drive/Rags.zip': zipSync({ 'Rags/a.mid': tune(1), 'Deeper.zip': deeper }),
      'Drive/Cut.zip': deeper.slice(0, -30),
      'Drive/b.mid': tune(2),
    }),
  );
  expect(imported).toMatchObject([{ folder: 'Drive/Rags', title: 'a' }, { title: 'b' }]);
  expect(refused).toEqual([
    { name: 'Drive/Deeper.zip', reason: 'zip-in-zip' },
    { name: 'Drive/Cut.zip', reason: 'zip-damaged' },
  ]);
});

test('a zip with no name and a generic type is known by its bytes', async () => {
  const file = { ...zipOf({ 'a.mid': tune(1) }), name: '', mimeType: 'application/octet-stream' };
  expect((await opened(file)).files).toMatchObject([{ name: 'a.mid' }]);
});

test('names from macOS, which sets no UTF-8 flag and splits off accents, show as typed', async () => {
  const install = await launched();
  const fromMac = edited({ ['Dvořák/Étude.mid'.normalize('NFD')]: tune(1) }, (header) => {
    header[5] = 3;
    header.writeUInt16LE(0, 8);
  });
  expect((await install.import(fromMac)).imported).toMatchObject([
    { title: 'Étude', folder: 'Dvořák' },
  ]);
});

test('names from current Windows, in UTF-8 with its flag, show as typed', async () => {
  expect((await opened(zipOf({ 'Études/Für Elise.mid': tune(1) }))).files).toMatchObject([
    { name: 'Für Elise.mid', folder: 'Études' },
  ]);
});

/** "Вальс" as Russian Windows writes it. */
const IN_CODE_PAGE_866 = Buffer.from('\x82\xa0\xab\xec\xe1.mid', 'latin1');

function fromRussia({ system = 0, extra = {} } = {}) {
  return edited({ '_____.mid': [tune(1), { extra }], 'Plain.mid': tune(2) }, (header) => {
    header[5] = system;
    if (header[46] === '_'.charCodeAt(0)) IN_CODE_PAGE_866.copy(header, 46);
  });
}

function unicodePathField(legacyName, name) {
  const field = Buffer.from([1, 0, 0, 0, 0, ...strToU8(name)]);
  field.writeInt32LE(crc32(legacyName), 1);
  return { 0x7075: field };
}

test.each([
  ['Windows', 0],
  ['Unix', 3],
])('a name from %s in a code page that the zip does not give is pointed out', async (_, system) => {
  expect(await (await launched()).import(fromRussia({ system }))).toMatchObject({
    imported: { length: 2 },
    unreadableNames: [expect.not.stringContaining('Plain')],
  });
});

test('a Unicode name beside a legacy one is the one used, unless the file was renamed since', async () => {
  const extra = unicodePathField(IN_CODE_PAGE_866, 'Вальс.mid');
  expect(await (await launched()).import(fromRussia({ extra }))).toMatchObject({
    imported: [{ title: 'Вальс' }, { title: 'Plain' }],
    unreadableNames: [],
  });
  const { files } = await opened(zipOf({ 'Waltz.mid': [tune(1), { extra }] }));
  expect(files).toMatchObject([{ name: 'Waltz.mid' }]);
});

test('sizes in a Zip64 field are read', async () => {
  const sizes = Buffer.alloc(16);
  sizes.writeUInt32LE(tune(1).length, 0);
  sizes.writeUInt32LE(tune(1).length, 8);
  const zip = edited({ 'a.mid': [tune(1), { level: 0, extra: { 2: sizes } }] }, (header) => {
    header.fill(0xff, 20, 28).writeUInt16LE(1, 46 + 'a.mid'.length);
  });
  const [file] = (await opened(zip)).files;
  expect(await file.read(0, file.sizeBytes)).toEqual(tune(1));
});

const ONE = { 'a.mid': tune(1) };

test.each([
  ['a password', edited(ONE, (header) => (header[8] |= 1)), 'zip-encrypted'],
  ['LZMA', edited(ONE, (header) => (header[10] = 14)), 'zip-method'],
  ['a wrong checksum', edited(ONE, (header) => (header[16] ^= 1)), 'zip-damaged'],
  ['its end cut off', incoming('a.zip', zipSync(ONE).slice(0, -30)), 'zip-damaged'],
  ['no bytes', incoming('a.zip', new Uint8Array()), 'zip-damaged'],
  ['no entries', zipOf({}), 'no-midi-inside'],
  ['only a text with no extension', zipOf({ README: strToU8('Hello') }), 'no-midi-inside'],
  [
    'a file that claims 4 GB',
    edited(ONE, (header) => header.writeUInt32LE(4e9, 24)),
    'file-too-large',
  ],
  [
    'a file larger than it claims',
    edited({ 'a.mid': new Uint8Array(1e6) }, (header) => header.writeUInt32LE(50, 24)),
    'zip-damaged',
  ],
  [
    'a long file larger than it claims',
    edited({ 'a.mid': new Uint8Array(1e6) }, (header) => header.writeUInt32LE(1e5, 24)),
    'zip-damaged',
  ],
])('a zip with %s is refused for that', async (_, file, reason) => {
  const install = await launched();
  expect(await install.import(file)).toMatchObject({ imported: [], refused: [{ reason }] });
});

test.each([0, 32 * 1024, 32 * 1024 + 1, 300_000])(
  'a file of %i bytes is unpacked whole',
  async (length) => {
    const content = new Uint8Array(length).map((_, at) => (at * at) % 9973);
    const [file] = (await opened(zipOf({ 'a.mid': content }))).files;
    expect(Buffer.compare(await file.read(0, length), content)).toBe(0);
  },
);

test('a zip is read in ranges, and about once', async () => {
  const zip = zipOf(
    numbered(40, () => new Uint8Array(100_000)),
    { level: 0 },
  );
  const read = vi.spyOn(zip, 'read');
  for (const file of (await opened(zip)).files) await file.read(0, file.sizeBytes);
  const lengths = read.mock.calls.map(([start, end]) => end - start);
  expect(Math.max(...lengths)).toBeLessThan(zip.sizeBytes / 4);
  expect(lengths.reduce((a, b) => a + b)).toBeLessThan(1.25 * zip.sizeBytes);
});

const HEADING = { [MANIFEST_NAME]: strToU8('{"backupVersion":1}') };

test('a zip past the limit on size is refused, but not a backup', async () => {
  // The same zip lies at both ends of a gigabyte of nothing.
  function huge(contents) {
    const zip = zipSync(contents);
    const sizeBytes = MAX_ZIP_BYTES + 1;
    const byteAt = (at) => zip[at] ?? zip[at - sizeBytes + zip.length] ?? 0;
    const read = vi.fn(async (start, end) =>
      new Uint8Array(end - start).map((_, at) => byteAt(start + at)),
    );
    return { name: 'a.zip', sizeBytes, read };
  }
  const plain = huge(ONE);
  expect((await opened(plain)).reasons).toEqual(['zip-too-large']);
  expect(plain.read).toHaveBeenCalledOnce();
  expect((await opened(huge({ ...HEADING, ...ONE }))).files).toHaveLength(2);
});

test('a zip that would unpack past the limit is refused, but not a backup', async () => {
  const songs = numbered(205, tune);
  const claim = (header) => header.writeUInt32LE(MAX_FILE_BYTES, 24);
  expect((await opened(edited(songs, claim))).reasons).toEqual(['zip-too-large']);
  expect((await opened(edited({ ...HEADING, ...songs }, claim))).reasons).toEqual([]);
});

test('zips in a zip count toward its limits, and a large one is not unpacked', async () => {
  const claiming = (sizeBytes) => (header) => header.writeUInt32LE(sizeBytes, 24);
  const half = await edited(
    { ...HEADING, ...numbered(110, tune) },
    claiming(MAX_FILE_BYTES),
  ).read();
  const { files, reasons } = await opened(zipOf({ 'a.zip': half, 'b.zip': half }));
  expect([files.length, reasons]).toEqual([111, ['zip-too-large']]);
  expect((await opened(edited({ 'a.zip': half }, claiming(1e8)))).reasons).toEqual(['zip-in-zip']);
});

test('a zip with too many files is refused, but not a backup', async () => {
  const empty = new Uint8Array();
  const backup = zipSync({ ...HEADING, ...numbered(MAX_ZIP_FILES, () => empty) }, { level: 0 });
  expect((await opened(incoming('a.zip', backup))).files.length).toBe(MAX_ZIP_FILES + 1);
  const firstName = 30;
  backup[firstName]++;
  expect((await opened(incoming('a.zip', backup))).reasons).toEqual(['zip-too-many']);
});

test('a zip with too many entries of any kind is refused for that', async () => {
  const zip = Buffer.from(zipSync({ 'a.txt': new Uint8Array() }));
  const [directoryAt, endAt] = [zip.indexOf(DIRECTORY_HEADER), zip.length - 22];
  const directory = Buffer.alloc(200_001 * (endAt - directoryAt), zip.subarray(directoryAt, endAt));
  zip.writeUInt32LE(directory.length, endAt + 12);
  const long = Buffer.concat([zip.subarray(0, directoryAt), directory, zip.subarray(endAt)]);
  const { reasons } = await opened(incoming('a.zip', new Uint8Array(long)));
  expect(reasons.map(wordingOf)).toEqual([expect.stringContaining('200,000 files and folders')]);
});

test('a damaged zip gives each file exactly or refuses it', async () => {
  const songs = {
    'a.mid': tune(1, 'la '.repeat(40)),
    'x/b.mid': tune(2),
    'long.mid': tune(3, 'la '.repeat(12_000)),
  };
  const zip = zipSync(
    { ...songs, 'c.mid': [tune(2), { level: 0 }] },
    { mtime: '2027-01-01T12:00' },
  );
  const hexOf = (bytes) => Buffer.from(bytes).toString('hex');
  const property = fc.asyncProperty(damage(zip), async (bytes) => {
    for (const file of (await opened(incoming('a.zip', bytes))).files) {
      if (file.sizeBytes > MAX_FILE_BYTES) continue;
      await file.read(0, file.sizeBytes).then(
        (content) =>
          content.length > 0 && expect(Object.values(songs).map(hexOf)).toContain(hexOf(content)),
        (error) => expect(error.reason).toMatch(/^zip-/),
      );
    }
  });
  await fc.assert(property, seeded(300));
});
