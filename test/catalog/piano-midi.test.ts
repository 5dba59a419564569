import { readFileSync, rmSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { buildCatalog } from '../../publish/catalog/build-catalog';
import { mutopia } from '../../publish/catalog/sources/mutopia';
import { pianoMidi } from '../../publish/catalog/sources/piano-midi';
import { withinRange } from '../../publish/catalog/sources/piano-midi/velocities';
import {
  controller,
  midiFile,
  note,
  pedalDown,
  pedalUp,
  tempo,
  track,
  trackName,
} from '../support/midi-file';
import { contentsOf, scratch, writeFiles } from '../support/scratch';
import { archiveFiles, serveArchive, tune } from './archive';
import { allButDynamics, velocitiesOf } from './measure';

const NOTICE = '<p>Files by Bernd&nbsp;Krueger, under <b>CC-BY-SA</b>. You may adapt them.</p>';
const PRELUDES = [1, 2, 3, 4, 5, 6, 7].map((number) => `midis/chopin/chpn-p${number}.mid`);
const ELISE = 'midis/beethoven/elise.mid';

let folder, out, cacheDir;
const build = (locations) =>
  buildCatalog({ sources: [pianoMidi, mutopia], locations, out, cacheDir, firstRetryMs: 1 });

beforeEach(() => {
  [out, cacheDir] = [scratch(), scratch()];
  folder = scratch({
    'copy.htm': NOTICE,
    'beeth.htm': `<A HREF='/${ELISE}'>1</A> <a href="midis/beethoven/elise_format0.mid">0</a>`,
    'chopin.htm': [...PRELUDES, 'midis/chopin/new.mid']
      .map((file) => `<a href="${file}">`)
      .join(''),
    ...Object.fromEntries(
      [ELISE, 'midis/beethoven/elise_format0.mid', 'midis/chopin/new.mid', ...PRELUDES].map(
        (file, index) => [file, midiFile(tune(index + 1))],
      ),
    ),
  });
});

test('the site and a folder give the same titled and credited pieces', async () => {
  const site = await serveArchive(folder);
  const { entries, leftOut } = await build({ 'piano-midi': site.url });
  expect(entries).toHaveLength(8);
  expect(entries[0]).toMatchObject({
    catalogId: 'piano-midi-elise',
    title: 'Für Elise, WoO 59',
    composerName: 'Ludwig van Beethoven',
    license: 'Creative Commons Attribution-ShareAlike 3.0 Germany',
    attribution: expect.stringMatching(/Bernd Krueger.*www\.piano-midi\.de.*adapted/),
  });
  expect(leftOut).toContainEqual({ leftOut: 'midis/chopin/new.mid', reason: 'no-title' });
  expect(site.sent.filter((url) => url.endsWith('.mid'))).toHaveLength(8);
  expect((await build({ 'piano-midi': folder })).entries).toEqual(entries);
});

test('a performance keeps its timing, pedal and dynamics, with channel volume folded in', async () => {
  const played = midiFile(
    track(tempo(100), tempo(83, { atMs: 700 }), trackName('maker@x.test')),
    track(
      controller(7, 120),
      [10, 25, 60, 88, 120].map((velocity, step) =>
        note(60 + step, { atMs: step * 310, velocity }),
      ),
      pedalDown({ atMs: 20 }),
      pedalUp({ atMs: 900 }),
    ),
    track(controller(7, 90, { channel: 1 }), note('C3', { atMs: 1500, velocity: 80, channel: 1 })),
  );
  writeFiles(folder, { [ELISE]: played });
  const { entries } = await build({ 'piano-midi': folder });
  const published = readFileSync(`${out}/${entries[0].fileUrl}`);
  expect(velocitiesOf(published)).toEqual([28, 32, 60, 88, 100, 60]);
  expect(allButDynamics(published)).toBe(allButDynamics(played));
  expect(published.toString()).not.toContain('maker@');
});

test('a harder strike never comes out softer, and none leaves the range of a player piano', () => {
  const velocities = Array.from({ length: 127 }, (_, index) => withinRange(index + 1));
  expect(velocities).toEqual(velocities.toSorted((a, b) => a - b));
  expect([velocities[0], velocities.at(-1)]).toEqual([28, 100]);
});

test.each([
  ['another license', NOTICE.replace('BY-SA', 'BY-NC-SA')],
  ['a link to another license', `${NOTICE}<a href="/licenses/by-nc-sa/3.0/de/">Terms</a>`],
  ['an added condition', `${NOTICE}<p>They are not for\ncommercial use.</p>`],
  ['no license', '<p>This page has moved.</p>'],
])('if the notice has %s, nothing more is fetched from the site', async (_, notice) => {
  const site = await serveArchive(folder);
  await build({ 'piano-midi': site.url });
  const published = contentsOf(out);
  writeFiles(folder, { 'copy.htm': notice, [ELISE]: midiFile(tune(50)) });
  site.sent = [];
  const { notRead } = await build({ 'piano-midi': site.url });
  expect(notRead[0]).toMatchObject({ failure: expect.stringMatching(/license may have/), kept: 8 });
  expect(site.sent).toEqual(['/copy.htm']);
  expect(contentsOf(out)).toEqual(published);
});

test.each([
  [
    'refuses scripts',
    (site) => (site.fault = (_, response) => response.writeHead(418).end()),
    /418/,
  ],
  ['has lost its notice', () => rmSync(`${folder}/copy.htm`), /no license notice/],
  ['has moved a page', () => rmSync(`${folder}/chopin.htm`), /7 of its 8 pieces are missing/],
])('a site that %s keeps its entries, and the other sources go on', async (_, harm, message) => {
  const site = await serveArchive(folder);
  const { entries } = await build({ 'piano-midi': site.url });
  harm(site);
  const second = await build({ 'piano-midi': site.url, from: scratch(archiveFiles([{}])) });
  expect(second).toMatchObject({ added: 1, changed: 0, removed: 0 });
  expect(second.notRead).toMatchObject([{ failure: expect.stringMatching(message), kept: 8 }]);
  expect(second.entries).toEqual(expect.arrayContaining(entries));
});

test('a performance whose file is cut off keeps its entry', async () => {
  const { entries } = await build({ 'piano-midi': folder });
  writeFiles(folder, { [ELISE]: midiFile(tune(1)).subarray(0, -20) });
  expect((await build({ 'piano-midi': folder })).entries).toEqual(entries);
});

test('naming the sources one at a time gives the same catalog as naming them together', async () => {
  const from = scratch(
    archiveFiles([{ title: 'Für Elise', opus: 'WoO 59', composer: 'BeethovenLv' }]),
  );
  await build({ from });
  const { entries, notRead } = await build({ 'piano-midi': folder });
  expect(notRead).toEqual([{ notRead: 'The Mutopia Project', kept: 1 }]);
  expect(entries[1]).toMatchObject({ catalogId: 'mutopia-1', versionOf: 'piano-midi-elise' });
  const oneAtATime = contentsOf(out);
  out = scratch();
  await build({ from, 'piano-midi': folder });
  expect(contentsOf(out)).toEqual(oneAtATime);
});
