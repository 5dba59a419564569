import { cpSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../../dev/backend';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { openArchive } from '../../publish/catalog/archive';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { mutopia } from '../../publish/catalog/sources/mutopia';
import { OTHER_SCORINGS } from '../../publish/catalog/sources/mutopia/other-scorings';
import { findFiles } from '../../publish/catalog/sources/piano-midi/find-files';
import { writeScore } from '../../publish/midi/write-score';
import { httpCatalogClient } from '../../src/catalog/http-catalog-client';
import { openCatalog } from '../../src/catalog/open-catalog';
import { isStrike, keyOf } from '../../src/music/message';
import { readScore } from '../../src/music/read-score';
import { withVerses } from '../../src/music/verses/with-verses';
import { atOnce } from '../../src/runtime/steps';
import { builtCatalog, builtCatalogDir, sourceCopies } from '../support/built-catalog';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';
import { contentsOf, scratch } from '../support/scratch';
import { serveArchive } from './archive';
import { allButDynamics, fingerprintsOf, velocitiesOf } from './measure';

const out = await builtCatalogDir();
const pieces = await builtCatalog();
const entries = pieces.map(({ record }) => record);
const from = (id) => pieces.filter(({ record }) => `${record.catalogId}-`.startsWith(`${id}-`));

test('every released id stays, and its notes keep their times and parts', () => {
  const byId = new Map(pieces.map((piece) => [piece.record.catalogId, piece]));
  const lines = readFileSync('test/catalog/released-ids.txt', 'utf8').trim().split('\n');
  for (const [id, opening, whole] of lines.map((line) => line.split(' '))) {
    expect(byId.has(id), id).toBe(true);
    if (!whole) continue;
    const { record, bytes } = byId.get(id);
    // A hymn has gained an introduction and verses, so only its first verse's opening is compared.
    const tune = record.verses
      ? writeScore(atOnce(withVerses(readScore(bytes), { introduction: false })))
      : bytes;
    const released = [opening, record.verses ? expect.any(String) : whole];
    expect.soft(fingerprintsOf(tune), id).toEqual(released);
  }
});

test('every strike suits a player piano, and no file holds an e-mail address', () => {
  for (const { record, bytes } of pieces) {
    const outside = velocitiesOf(bytes).filter((velocity) => velocity < 28 || velocity > 100);
    expect.soft(outside.length, record.catalogId).toBe(0);
  }
  for (const [name, text] of Object.entries(contentsOf(out))) {
    expect.soft(/\w@[a-z0-9-]+\.[a-z]{2}/.exec(text)?.[0], name).toBeUndefined();
  }
});

test('every performance is there, with its own timing and pedal, and is not performed again', async () => {
  const archive = openArchive({ from: sourceCopies()['piano-midi'] });
  const files = await findFiles(archive);
  expect(from('piano-midi')).toHaveLength(337);
  for (const { record, bytes } of from('piano-midi')) {
    const original = await archive.read(files.get(record.catalogId.replace('piano-midi-', '')));
    expect.soft(allButDynamics(bytes) === allButDynamics(original), record.catalogId).toBe(true);
    expect.soft(record.period, record.catalogId).toBeUndefined();
  }
});

test.each(Object.entries(OTHER_SCORINGS))(
  'piece %s is whole and fits one piano',
  (number, reductions) => {
    const movements = from(`mutopia-${number}`);
    expect(movements).toHaveLength(reductions.length);
    for (const { record, bytes } of movements) {
      const { messages, timesMs, parts } = readScore(bytes);
      expect(parts.map(({ kind }) => kind)).toEqual(parts.map(() => 'piano'));
      expect(record.notesPerSecond).toSatisfy((rate) => rate > 1 && rate < 20);
      const lastStruckMs = new Map();
      const unplayable = messages.filter((message, index) => {
        if (!isStrike(message)) return false;
        const key = keyOf(message);
        const gapMs = timesMs[index] - (lastStruckMs.get(key) ?? -Infinity);
        lastStruckMs.set(key, timesMs[index]);
        return key < 21 || key > 108 || gapMs < 130;
      });
      expect(unplayable).toHaveLength(0);
    }
  },
);

test('the app takes every entry, in the same order, and each passes its hash check', async () => {
  const backend = await startBackend({ dirs: [out] });
  onTestFinished(() => backend.close());
  const clock = new ManualClock();
  const catalogClient = httpCatalogClient(backend.url, clock);
  const catalog = await openCatalog({ catalogClient, files: new MemoryFileStore(), sha256, clock });
  await catalog.refresh();
  expect(catalog.state.getState().entries).toEqual(entries);
  for (const entry of entries) {
    expect((await catalog.download(entry.catalogId)).sha256).toBe(entry.sha256);
  }
});

test('a run that reads Mutopia over HTTP and names no other source changes nothing', async () => {
  const site = await serveArchive(sourceCopies().from);
  const options = { locations: { from: site.url }, out: scratch(), cacheDir: scratch() };
  cpSync(out, options.out, { recursive: true });
  await buildCatalog(options);
  const [before, after] = [out, options.out].map((folder) =>
    readFileSync(`${folder}/catalog/index.json`, 'utf8').split('\n'),
  );
  expect(after.filter((line, index) => line !== before[index])).toEqual([]);
  expect(site.sent.filter((url) => !/\.(mid|zip)$/.test(url))).toEqual([
    '/datafiles/musiccache.dat',
  ]);
  site.sent = [];
  await mutopia.read(openArchive({ ...options, from: site.url }));
  expect(site.sent).toEqual([]);
});
