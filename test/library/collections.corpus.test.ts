import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { groupBy } from '../../src/runtime/grouping';
import { outsideData } from '../support/outside-data';
import { launched, zipOf } from './install';

/** Zips a collection with all of its files, imports the zip, and lists it as Play All plays it. */
async function importedAsZip(name) {
  const root = outsideData(name);
  const files = readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((file) => [path.relative(root, file), readFileSync(file)]);
  const install = await launched();
  const summary = await install.import(zipOf(Object.fromEntries(files.reverse()), { level: 0 }));
  const { library } = await install.launch();
  const songs = library.myMidiWithin('title', '').map((id) => library.song(id));
  return { summary, songs };
}

/** The works whose files end in the numbers of their movements, each in playing order. */
function numberedWorks(songs) {
  const numbered = songs.flatMap(({ folder, title, fileName = title }, place) => {
    const [, stem, number] = /^(.*\D)(\d\d?)$/.exec(fileName) ?? [];
    // Mutopia's "violin1" and "violin2" are parts, and the five "xmas" pieces are by five composers.
    return stem && !/(violin|xmas)$/.test(stem)
      ? [{ work: `${folder}/${stem}`, number: Number(number), place }]
      : [];
  });
  return [...groupBy(numbered, ({ work }) => work).values()].filter(({ length }) => length > 1);
}

const isInOrder = (movements) =>
  movements.every(
    ({ number, place }, at) =>
      at === 0 || (number >= movements[at - 1].number && place === movements[at - 1].place + 1),
  );

test.each([
  ['piano-midi', 337, 50],
  ['mutopia', 1000, 40],
])(
  '%s, imported as a zip, has rows that differ and works in order',
  async (name, songCount, workCount) => {
    const { summary, songs } = await importedAsZip(name);
    expect(songs.length).toBeGreaterThanOrEqual(songCount);
    expect(summary.passedOver).toContain('README.md');
    const rows = songs.map(({ folder, title }) => `${folder}/${title}`.toLowerCase());
    expect(new Set(rows).size).toBe(rows.length);
    const works = numberedWorks(songs);
    expect(works.length).toBeGreaterThanOrEqual(workCount);
    expect(works.filter((work) => !isInOrder(work)).map(([{ work }]) => work)).toEqual([]);
  },
);

test('the composers read from piano-midi are those of its folders, and never its sequencer', async () => {
  const credited = (await importedAsZip('piano-midi')).songs.filter(({ composer }) => composer);
  expect(credited.length).toBeGreaterThan(180);
  // The files spell some names the German way, as in "Tschaikowsky", so initials are compared.
  const strangers = credited.filter(
    ({ folder, composer }) => composer.split(' ').pop()[0] !== path.basename(folder)[0],
  );
  expect(strangers).toEqual([]);
});

test.each([
  ['piano-midi', /^ty_(.{3})/, 'jan feb mae apr mai jun jul aug sep okt nov dez'],
  ['mutopia', /^french-suite-5-(.{3})/, 'all cou sar gav bou lou gig'],
])(
  'a work in %s whose files are named by words plays in order',
  async (name, pattern, expected) => {
    const { songs } = await importedAsZip(name);
    expect(songs.flatMap(({ fileName }) => pattern.exec(fileName)?.[1] ?? []).join(' ')).toBe(
      expected,
    );
  },
);

test('the scans of piano rolls name their composer and their pianist', async () => {
  const { songs } = await importedAsZip('midi-corpus');
  const rolls = songs.filter(({ folder }) => folder === 'supra');
  expect(rolls.map(({ composer }) => composer)).toEqual(Array(4).fill('Frédéric Chopin'));
  expect(rolls.map(({ performer }) => performer)).toContain('Vladimir de Pachmann');
});
