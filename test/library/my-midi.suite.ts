import { describe, expect, test } from 'vitest';
import { event, midiFile, note, track, trackName } from '../support/midi-file';
import { deleteForGood, failure, incoming, launched, tune, zipOf } from './install';

/** A zip of different tunes. Each is given as its path, or as its path and track name. */
function zipWith(files, first = 0) {
  const entries = files.map((file, at) => {
    const [path, title] = [file].flat();
    return [`${path}.mid`, tune(first + at, title)];
  });
  return zipOf(Object.fromEntries(entries));
}

async function libraryWith(...files) {
  const install = await launched();
  const { newSongIds } = await install.import(zipWith(files));
  return Object.assign(install, { ids: newSongIds });
}

const playOrder = ({ library }, order = 'title') =>
  library.myMidiWithin(order, '').map((id) => library.song(id));
const titlesIn = (install, order) => playOrder(install, order).map(({ title }) => title);
const pathsIn = (install) =>
  playOrder(install).map(({ folder, title }) => (folder ? `${folder}/${title}` : title));

describe('songs that share a title', () => {
  test('differ by their file names and follow them, even if imported one at a time', async () => {
    const install = await launched();
    await install.import(incoming('scene_10.mid', tune(10, 'Scenes')));
    expect(titlesIn(install)).toEqual(['Scenes']);
    for (const at of [2, 1]) await install.import(incoming(`scene_${at}.mid`, tune(at, 'Scenes')));
    const expected = ['Scenes – scene_1', 'Scenes – scene_2', 'Scenes – scene_10'];
    expect(titlesIn(install)).toEqual(expected);
    expect(titlesIn(await install.launch())).toEqual(expected);
    const [{ songs }] = await install.database.songs.all();
    expect(songs.map(({ title }) => title)).toEqual(['Scenes', 'Scenes', 'Scenes']);
  });

  test('follow Roman numerals in their file names', async () => {
    const install = await libraryWith(
      ...['IX', 'V', 'IV'].map((number) => [`Dance ${number}`, 'Dance']),
    );
    expect(titlesIn(install)).toEqual(['Dance IV', 'Dance V', 'Dance IX']);
  });

  test('differ by the names of their movements where the files give them', async () => {
    const install = await launched();
    const movement = (name) => midiFile(trackName('Suite'), trackName(name), note('C4'));
    await install.import(zipOf({ 's1.mid': movement('Granada'), 's2.mid': movement('Cadiz') }));
    expect(titlesIn(install)).toEqual(['Suite – Granada', 'Suite – Cadiz']);
    expect(install.titles(install.library.search('cadiz').myMidi)).toEqual(['Suite – Cadiz']);
  });

  test('differ by a number if their files share a name too, until one goes', async () => {
    const install = await libraryWith('Air');
    await install.import(zipWith(['Air', 'Elsewhere/Air'], 1));
    expect(pathsIn(install)).toEqual(['Elsewhere/Air', 'Air', 'Air – version 2']);
    await deleteForGood(install.library, install.ids[0]);
    expect(pathsIn(install)).toEqual(['Elsewhere/Air', 'Air']);
  });
});

describe('by title', () => {
  test.each([
    ['unevenly worded titles', 'op1_', ['Sonate in C Opus 1', 'Sonate 2. Satz', 'Brahms: Sonate']],
    ['only tempos for titles', 'mvt', ['Presto', 'Adagio', 'Allegretto']],
  ])('a work whose files have %s stays in order', async (_, stem, titles) => {
    const work = titles.map((title, at) => [`${stem}${at + 1}`, title]);
    const install = await libraryWith('Aaron', ...work, 'Waltz');
    expect(titlesIn(install)).toEqual(['Aaron', ...titles, 'Waltz']);
  });

  test.each([
    ['months', ['ty_januar', 'ty_maerz', 'ty_april', 'ty_august']],
    [
      'the dances of a suite',
      ['suite-5-courante', 'suite-5-sarabande', 'suite-5-bourrée', 'suite-5-gigue'],
    ],
    ['numbers, all but the first', ['suite-3', 'suite-3-1', 'suite-3-2', 'suite-3-3']],
  ])(
    'a work whose files end in %s stays in order, though they come one by one',
    async (_, names) => {
      const install = await launched();
      const titles = ['D', 'C', 'B', 'A'].map((letter) => `Album ${letter}`);
      for (const at of [2, 0, 3, 1]) {
        await install.import(incoming(`${names[at]}.mid`, tune(at, titles[at])));
        expect(titlesIn(install)).toContain(titles[at]);
      }
      expect(titlesIn(install)).toEqual(titles);
    },
  );

  test('files that begin with a track number stay in order', async () => {
    const install = await libraryWith(['01 a', 'Promenade'], ['02 b', 'Gnomus']);
    expect(titlesIn(install)).toEqual(['Promenade', 'Gnomus']);
  });

  test('numbered files of unrelated songs go by their titles', async () => {
    const install = await libraryWith(
      ['roll1', 'The Sting'],
      ['roll2', 'Solace'],
      ['roll3', 'The Cascades'],
    );
    expect(titlesIn(install)).toEqual(['Solace', 'The Cascades', 'The Sting']);
  });

  test('Play All takes one folder after another, as the list shows them', async () => {
    const paths = ['Sonata 8/1', 'Sonata 8/2', 'Sonata 14/1', 'Sonata 14/2', 'Bagatelle'];
    expect(pathsIn(await libraryWith(...paths.toReversed()))).toEqual(paths);
  });
});

test('by date, a folder stands where its newest song would', async () => {
  const install = await libraryWith('Archive/Old', 'Older song');
  await install.import(zipWith(['Zither/Deep/Newer'], 10));
  await install.import(zipWith(['Newest'], 20));
  expect(install.library.myMidi('date-added', '').folders).toMatchObject([
    { name: 'Zither', before: 1 },
    { name: 'Archive', before: 1 },
  ]);
  expect(titlesIn(install, 'date-added')).toEqual(['Newest', 'Newer', 'Old', 'Older song']);
});

test('Recently Added has the latest imports whole, until they come to a hundred songs', async () => {
  const install = await libraryWith('Oldest');
  const many = Array.from({ length: 120 }, (_, at) => `No. ${at}`);
  await install.import(
    zipWith(
      many.map((title) => `Studies/${title}`),
      1,
    ),
  );
  await install.import(zipWith(['Waltz'], 200));
  expect(install.titles(install.library.recentlyAdded())).toEqual(['Waltz', ...many]);
});

describe('moving', () => {
  const PATHS = ['Rags/Slow/a', 'Rags/b', 'Rags 2/c', 'd'];

  test.each([
    [
      'songs',
      ({ library, ids }) => library.moveSongs([ids[0], ids[3]], 'New'),
      ['New/a', 'New/d', 'Rags/b', 'Rags 2/c'],
    ],
    ['songs to the top', ({ library, ids }) => library.moveSongs(ids, ''), ['a', 'b', 'c', 'd']],
    [
      'a selection with folders in it',
      ({ library, ids }) => library.moveSongs(ids, 'All', ''),
      PATHS.map((path) => `All/${path}`),
    ],
    [
      'a folder',
      ({ library }) => library.moveFolder('Rags', 'Joplin'),
      ['Joplin/Slow/a', 'Joplin/b', 'Rags 2/c', 'd'],
    ],
    [
      'a folder onto another',
      ({ library }) => library.moveFolder('Rags 2', 'Rags'),
      ['Rags/Slow/a', 'Rags/b', 'Rags/c', 'd'],
    ],
  ])('%s is saved, and can be undone', async (_, move, expected) => {
    const install = await libraryWith(...PATHS);
    await (
      await move(install)
    )();
    expect(pathsIn(install)).toEqual(PATHS);
    await move(install);
    expect(pathsIn(await install.launch())).toEqual(expected);
  });
});

describe('composer and performer', () => {
  const texts = (...lines) => lines.map((text) => event({ type: 'text', meta: true, text }));

  test.each([
    [
      texts(
        '@COMPOSER: \t\tChopin, Fr&#xE9;d&#xE9;ric (1810-1849)',
        '@PERFORMER: \tKrah, Alexander ',
      ),
      { composer: 'Frédéric Chopin', performer: 'Alexander Krah' },
    ],
    [texts('@KMIDI KARAOKE FILE', '@TMusic: A. Writer (1840-1899)'), { composer: 'A. Writer' }],
    [
      texts('Composed by Scott Joplin\n', 'A rag, played by J. Doe'),
      { composer: 'Scott Joplin', performer: 'J. Doe' },
    ],
    [texts('By Erik Satie (1866-1925)'), { composer: 'Erik Satie' }],
    [
      [track(texts('Jo Typist', 'Edvard Grieg')), track(trackName('Grieg: Lyric Pieces'))],
      { composer: 'Edvard Grieg' },
    ],
    [texts('by Jo Typist', 'Jo Typist', 'Sequenced by Jo Typist', 'C:\\MUSIC\\A.MID'), {}],
    [
      texts('Composer: piece', 'Artist: <Name>', 'Generated by NoteWorthy Composer', 'Play by ear'),
      {},
    ],
  ])('are read only from a file that states them (%#)', async (events, expected) => {
    const install = await launched();
    const [{ composer, performer }] = (
      await install.import(incoming('a.mid', midiFile(events, track(note('C4')))))
    ).imported;
    expect({ composer, performer }).toEqual(expected);
  });

  test('a composer can be typed, found and removed', async () => {
    const install = await libraryWith('Solace');
    const {
      library,
      ids: [id],
    } = install;
    expect(library.search('joplin').myMidi).toEqual([]);
    await library.editSong(id, { title: 'A Mexican Serenade', composer: ' Scott Joplin ' });
    expect(library.song(id)).toMatchObject({ composer: 'Scott Joplin', fileName: 'Solace' });
    expect(library.search('joplin').myMidi).toEqual([id]);
    await expect(library.editSong(id, { title: ' ' })).rejects.toEqual(failure('invalid-name'));
    await library.editSong(id, { composer: ' ' });
    expect((await install.launch()).library.song(id)).not.toHaveProperty('composer');
  });
});

test('songs whose files had one name are in the order of their titles', async () => {
  const install = await launched();
  const titles = ['Blue Waltz', 'Minute Waltz', 'Waltz 2', 'Waltz 9', 'Waltz 10', 'Zither Waltz'];
  await install.import(
    ...titles.map((title, at) => incoming('attachment.mid', tune(at, title))),
    incoming('Nocturne.mid', tune(9)),
  );
  expect(install.titles(install.library.myMidiWithin('title', ''))).toEqual(
    titles.toSpliced(2, 0, 'Nocturne'),
  );
});
