import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../../dev/backend';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { trace } from '../../dev/trace/trace';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { MISSING_TEMPOS, WRONG_TEMPOS } from '../../publish/catalog/known-tempos';
import { midiFilesIn } from '../../publish/catalog/movements';
import { isNamedBy, motionOf } from '../../publish/catalog/tempo';
import { httpCatalogClient } from '../../src/catalog/http-catalog-client';
import { openCatalog } from '../../src/catalog/open-catalog';
import { plainText, surnameOf } from '../../src/catalog/order';
import { AS_WRITTEN, startingAdjustments } from '../../src/music/arrangement';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { soundedStrikes } from '../playback/solenoid-piano';
import { MemoryFileStore, sha256 } from '../support/memory-file-store';
import { outsideData } from '../support/outside-data';
import { pianoOf } from '../support/piano';
import { serveArchive } from './archive';
import { allButDynamics, velocitiesOf } from './measure';
import { contentsOf, scratch } from '../support/scratch';

const mirror = outsideData('mutopia');
const out = scratch();
const command = ['run', '-s', 'catalog', '--', '--from', mirror, '--out', out];
const printed = execFileSync('npm', command, { encoding: 'utf8', stdio: 'pipe' });
const entries = JSON.parse(readFileSync(`${out}/catalog/index.json`, 'utf8'));
const midiOf = (entry) => readFileSync(`${out}/${entry.fileUrl}`);

test('the mirror gives a thousand entries, in every genre, and a reason for the rest', () => {
  const lines = printed
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { genres, ...summary } = lines.pop();
  expect(entries.length).toBeGreaterThanOrEqual(1000);
  expect(summary.entries).toBe(entries.length);
  for (const genre of ['Baroque', 'Classical', 'Romantic', 'Folk', 'Hymns', 'Ragtime']) {
    expect(genres[genre], genre).toBeGreaterThanOrEqual(20);
  }
  expect(new Set(lines.map((line) => line.reason))).toEqual(
    new Set(['not-for-piano', 'part-or-copy', 'no-midi', 'same-music']),
  );
});

test('every entry has a name of its own and its credit, and no file an e-mail address', () => {
  const names = entries.map((entry) => plainText(`${entry.composer} ${entry.title}`));
  expect(new Set(names).size).toBe(entries.length);
  for (const entry of entries) {
    expect(entry.title).not.toMatch(/&amp;|undefined|hymntune|-(dur|moll)|Opus|\s\s|[#_]|\s$/i);
    expect(entry.license).toMatch(/^(Public Domain|Creative Commons Attribution)/);
    expect(entry.attribution).toMatch(/Typeset by \S/);
    expect(entry.sourceUrl).toMatch(/^https:\/\/www\.mutopiaproject\.org\/.*=\d+$/);
  }
  for (const [name, text] of Object.entries(contentsOf(out))) {
    expect(/\w@[a-z0-9-]+\.[a-z]{2}/.exec(text)?.[0], name).toBeUndefined();
  }
});

test.each([
  [
    'BWV 816',
    'I. Allemande, II. Courante, III. Sarabande, IV. Gavotte, V. Bourrée, VI. Loure, VII. Gigue',
  ],
  ['BWV 825', 'I. Praeludium, II. Allemande, III. Corrente, IV. Sarabande, V. Menuets, VI. Gigue'],
  ['“Moonlight”', 'I. Adagio sostenuto, II. Allegretto, III. Presto agitato'],
  ['K. 401', 'Fugue in G minor, K. 401/375e'],
])('%s has its movements once each, in order', (work, movements) => {
  const titles = entries.map((entry) => entry.title).filter((title) => title.includes(work));
  expect(titles.map((title) => title.split(': ').at(-1)).join(', ')).toBe(movements);
});

test("every entry has an archive file's pitches and times, and a pianist's touch", async () => {
  const originals = Object.entries(contentsOf(`${mirror}/ftp`)).flatMap(([name, text]) => {
    const bytes = Buffer.from(text, 'latin1');
    if (name.endsWith('.zip')) return midiFilesIn(bytes).map((file) => file.midi);
    return name.endsWith('.mid') ? [bytes] : [];
  });
  const known = new Set(await Promise.all(originals.map((midi) => sha256(allButDynamics(midi)))));
  for (const entry of entries) {
    expect(known.has(await sha256(allButDynamics(midiOf(entry)))), entry.title).toBe(true);
    const velocities = velocitiesOf(midiOf(entry));
    const mean = velocities.reduce((sum, velocity) => sum + velocity) / velocities.length;
    expect(Math.abs(mean - 64), entry.title).toBeLessThan(25);
    expect(Math.max(...velocities), entry.title).toBeLessThanOrEqual(100);
  }
});

test('each known tempo names one entry that needs it', () => {
  for (const [surname, pieces] of [MISSING_TEMPOS, WRONG_TEMPOS].flatMap(Object.entries)) {
    for (const [words, tempos] of Object.entries(pieces)) {
      const named = entries
        .filter((entry) => surnameOf(entry.composer) === surname && isNamedBy(entry.title, words))
        .filter((entry) => motionOf(midiOf(entry)).tempo === (tempos[0] ?? 60));
      expect.soft(named, `${surname}, ${words}`).toHaveLength(1);
    }
  }
});

test('a model solenoid piano keeps up with every suggested tempo', async () => {
  const profile = { ...DEFAULT_PROFILE, softest: 25, repeatGapMs: 60, keysAtOnce: 16 };
  async function sounded(entry, adjustments) {
    const options = { profile, volumePct: 40, adjustments, actions: [] };
    const log = await trace(readScore(midiOf(entry)), options);
    expect(pianoOf(log).held(), entry.title).toEqual([]);
    return soundedStrikes(log).flat().length;
  }
  const suggested = entries.filter((entry) => entry.suggestedTempoPct);
  const totals = { asWritten: 0, asSuggested: 0 };
  for (const entry of suggested) {
    const asWritten = await sounded(entry, AS_WRITTEN);
    const asSuggested = await sounded(entry, startingAdjustments(entry));
    expect.soft(asSuggested / asWritten, entry.title).toBeGreaterThan(0.99);
    totals.asWritten += asWritten;
    totals.asSuggested += asSuggested;
  }
  console.log(suggested.length, 'suggested tempos, strikes that sound:', totals);
  expect(suggested.length).toBeGreaterThan(200);
});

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

test('over HTTP the catalog is the same, and a rerun fetches nothing', async () => {
  const site = await serveArchive(mirror);
  const options = { from: site.url, out: scratch(), cacheDir: scratch() };
  await buildCatalog(options);
  expect(contentsOf(options.out)).toEqual(contentsOf(out));
  site.sent = [];
  expect(await buildCatalog(options)).toMatchObject({ added: 0, changed: 0, removed: 0 });
  expect(site.sent).toEqual([]);
});
