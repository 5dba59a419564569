import { describe, expect, test } from 'vitest';
import { midiFile, trackName } from '../support/midi-file';
import { archiveFiles, buildMutopia, tune } from './archive';
import { scratch } from '../support/scratch';

const build = (...pieces) => buildMutopia({ from: scratch(archiveFiles(pieces)), out: scratch() });
const titlesOf = ({ entries }) => entries.map((entry) => entry.title);
const membersOf = ({ entries }) =>
  entries.map((entry) => entry.catalogId.replace('mutopia-1-', ''));
const zipOf = (names) =>
  Object.fromEntries(names.map((name, index) => [`${name}.mid`, midiFile(tune(index + 1))]));

test.each([
  [{ for: 'Harpsichord,Clavichord' }, 'Baroque'],
  [{ for: 'Piano Duet', style: 'Classical' }, 'Baroque'],
  [{ composer: 'Late', style: 'Classical' }, 'Romantic'],
  [{ composer: 'Rag', style: 'Jazz' }, 'Ragtime'],
  [{ for: 'Voice (SATB)', style: 'Hymn' }, 'Hymns'],
  [{ composer: 'Traditional', for: 'Koto', style: 'Folk' }, 'Folk'],
])('%j is filed under %s', async (piece, genre) => {
  expect((await build(piece)).entries).toMatchObject([{ genre }]);
});

test.each([
  [{ for: 'Voice and Piano' }, 'not-for-piano'],
  [{ for: 'Organ' }, 'not-for-piano'],
  [{ licence: 'Creative Commons Attribution-NonCommercial 3.0' }, 'unknown-license'],
  [{ licence: '' }, 'unknown-license'],
  [{ licence: 'CC-BY-4.0', maintainer: 'ty@x.test' }, 'no-typesetter'],
  [{ midFile: 'empty' }, 'no-midi'],
  [{ midFile: '../piece1/piece1.mid' }, 'no-midi'],
  [{ midi: 'Not music' }, 'unreadable-midi'],
  [{ title: 'Air 1', midi: midiFile(tune(1, { velocity: 90 })) }, 'same-music'],
])('piece %# is left out, and the rest published', async (piece, reason) => {
  expect(await build({}, piece)).toMatchObject({
    entries: [{ catalogId: 'mutopia-1' }],
    leftOut: [{ leftOut: 'Early/piece2', reason }],
  });
});

test('an entry credits its makers, says what was changed, and holds no e-mail address', async () => {
  const { entries } = await build({
    title: 'Thème &amp; Fugue &#233;trange ',
    composer: 'Late',
    licence: 'CC-BY-SA-4.0',
    maintainer: 'Ty Setter &lt;ty@x.test&gt;',
    arranger: 'arr. R. Anger',
  });
  expect(entries[0]).toMatchObject({
    title: 'Thème & Fugue étrange',
    composer: 'Z. Laté',
    durationMs: 8000,
    license: 'Creative Commons Attribution-ShareAlike 4.0',
    attribution:
      'Arranged by R. Anger. Typeset by Ty Setter for the Mutopia Project. Key velocities adapted for player pianos. License: https://creativecommons.org/licenses/by-sa/4.0/',
    sourceUrl: 'https://www.mutopiaproject.org/cgibin/piece-info.cgi?id=1',
  });
});

test('namesakes are told apart, and only other scorings count as versions', async () => {
  const hymn = { title: 'Evening', style: 'Hymn' };
  const scorings = [
    { ...hymn, for: 'Guitar' },
    { ...hymn, for: 'Voice (SATB)' },
  ];
  const { entries } = await build({ title: 'Air' }, { title: 'air ' }, ...scorings);
  expect(entries.map(({ title, versionOf }) => [title, versionOf])).toEqual([
    ['Air', undefined],
    ['Air (2)', undefined],
    ['Evening', undefined],
    ['Evening (for guitar)', 'mutopia-4'],
  ]);
});

test('a hymn tune goes by the words that it is known by', async () => {
  const pieces = [
    { title: 'Eventide (hymntune)', style: 'Hymn', composer: 'MonkWH' },
    { title: 'Eventide', style: 'Hymn' },
  ];
  expect(titlesOf(await build(...pieces))).toEqual(['Eventide', 'Abide with Me (Eventide)']);
});

test('movements that the archive holds apart are one work', async () => {
  const titles = ['Sonata (2nd Movement)', 'Sonata (1st Movement)'];
  expect((await build(...titles.map((title) => ({ title })))).entries).toMatchObject([
    { catalogId: 'mutopia-2', workId: 'early-sonata', movement: 1 },
    { catalogId: 'mutopia-1', workId: 'early-sonata', movement: 2 },
  ]);
});

describe('a zip', () => {
  test('opens with the bare name, and has 2 before 10', async () => {
    const { entries } = await build({ title: 'Suite', zip: zipOf(['op3-10', 'op3-2', 'op3']) });
    expect(entries).toMatchObject([
      {
        catalogId: 'mutopia-1-op3',
        title: 'Suite: Movement I',
        workId: 'early-suite',
        movement: 1,
      },
      { catalogId: 'mutopia-1-op3-2', title: 'Suite: Movement II', movement: 2 },
      { catalogId: 'mutopia-1-op3-10', title: 'Suite: Movement III', movement: 3 },
    ]);
  });

  test("of dances is in a suite's order", async () => {
    const zip = zipOf(['s-gigue', 's-bourree', 's-sarabande', '__MACOSX/._s-gigue']);
    expect(titlesOf(await build({ title: 'Suite', zip }))).toEqual([
      'Suite: I. Sarabande',
      'Suite: II. Bourrée',
      'Suite: III. Gigue',
    ]);
  });

  test('takes the names of movements from its files', async () => {
    const inside = {
      'a1.mid': midiFile(trackName('Album: Rêverie'), tune(8)),
      'a2.mid': midiFile(trackName('Finale'), tune(9)),
    };
    const outside = zipOf(['les02-prel-besmaj', 'les05-air-v2']);
    expect(
      titlesOf(await build({ title: 'A', zip: inside }, { title: 'B', zip: outside })),
    ).toEqual([
      'A: I. Rêverie',
      'A: II. Finale',
      'B: II. Prelude in B-flat major',
      'B: V. Air Variation 2',
    ]);
  });

  test("loses its copies and its players' parts", async () => {
    const [upper, lower] = [tune(1), tune(2, { atMs: 250 })];
    const zip = {
      'duet.mid': midiFile(upper, lower),
      'duet-1.mid': midiFile(tune(3)),
      'hands1.mid': midiFile(upper),
      'hands2.mid': midiFile(lower),
      'other-name.mid': midiFile(tune(3, { velocity: 90 })),
      'violin1.mid': midiFile(tune(4)),
    };
    expect(membersOf(await build({ zip }))).toEqual(['duet', 'duet-1']);
  });

  test('keeps the full score although its name lists instruments', async () => {
    const zip = {
      'trio_for_violin.mid': midiFile(tune(1), tune(2, { atMs: 250 })),
      'cellopart.mid': midiFile(tune(1)),
      'violin_part.mid': midiFile(tune(2, { atMs: 250 })),
    };
    const piece = { zip, midFile: 'Trio_for_Violin-mids.zip' };
    expect(membersOf(await build(piece))).toEqual(['trio_for_violin']);
  });

  test('keeps a theme that its variation only adds to', async () => {
    const zip = {
      'a.mid': midiFile(tune(1)),
      'a-1.mid': midiFile(tune(1), tune(2, { atMs: 250 })),
    };
    expect(membersOf(await build({ zip }))).toEqual(['a', 'a-1']);
  });

  test('gives files whose names are nearly alike an id each', async () => {
    const { entries } = await build({ zip: zipOf(['one/a', 'two/a', 'b c', 'b-c', 'ля', 'ми']) });
    expect(entries).toHaveLength(6);
  });
});
