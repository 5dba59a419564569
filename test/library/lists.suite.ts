import { describe, expect, test } from 'vitest';
import { deleteForGood, failure, incoming, launched, livedIn, tune } from './install';
import { expectWhole } from './whole';

describe('My MIDI', () => {
  test('sorts by title as people would, or newest first, across renames and relaunches', async () => {
    const install = await launched();
    const [, , zebra] = await install.importTitles('No. 10', 'no. 2', 'Zebra');
    await install.importTitles('Waltz', 'Étude');
    expect(install.titles(install.library.myMidi('title', '').songIds)).toEqual([
      'Étude',
      'no. 2',
      'No. 10',
      'Waltz',
      'Zebra',
    ]);
    await install.library.editSong(zebra, { title: '  Air ' });
    const orders = () =>
      ['title', 'date-added'].map((order) =>
        install.titles(install.library.myMidi(order, '').songIds),
      );
    const expected = [
      ['Air', 'Étude', 'no. 2', 'No. 10', 'Waltz'],
      ['Étude', 'Waltz', 'Air', 'no. 2', 'No. 10'],
    ];
    expect(orders()).toEqual(expected);
    await install.launch();
    expect(orders()).toEqual(expected);
  });

  test('a library of several pages of songs keeps every change, in whichever page', async () => {
    const install = await launched();
    const numbers = Array.from({ length: 400 }, (_, at) => String(at));
    const ids = await install.importTitles(...numbers.slice(0, 300));
    await deleteForGood(install.library, ids[0]);
    await install.library.editSong(ids[200], { title: '200 b' });
    await install.launch();
    await install.import(
      ...numbers.slice(300).map((at) => incoming(`${at}.mid`, tune(Number(at)))),
    );
    await install.launch();
    expect(install.titles()).toEqual(numbers.with(200, '200 b').slice(1));
    const sizes = (await install.database.songs.all()).map(({ songs }) => songs.length);
    expect(sizes).toEqual([127, 128, 108, 36]);
  });

  test('deleting a song takes it out of everything', async () => {
    const install = await livedIn();
    const { library, air, etude, twoStep } = install;
    await deleteForGood(library, air);
    expect(library.song(air)).toBeUndefined();
    expect(library.playlists.all().map(({ songIds }) => songIds)).toEqual([
      ['catalog-study', etude],
      [twoStep],
    ]);
    expect(library.favorites.songIds()).toEqual([etude, 'catalog-waltz']);
    expect(library.history.plays()).toMatchObject([{ songId: 'catalog-study' }]);
    await expectWhole(install);
  });

  test('deleting songs makes room on a disk too full to record it', async () => {
    const install = await livedIn();
    const { library, files, air, twoStep } = install;
    const fileCountWithRoom = files.contents.size - 2;
    install.beforeWrite = (target) => {
      const isFull = files.contents.size > fileCountWithRoom;
      if (isFull && !files.contents.has(target)) throw new Error('database or disk is full');
    };
    await expect(deleteForGood(library, air)).rejects.toEqual(failure('not-enough-storage'));
    expect(library.song(air).problem).toBe('file-missing');
    for (const id of [twoStep, air]) await deleteForGood(library, id);
    expect((await install.launch()).titles()).toEqual(['Étude 🎹']);
    await expectWhole(install);
  });

  test('commands that race a delete leave a whole library', async () => {
    const install = await livedIn();
    const { library, air, twoStep } = install;
    await Promise.allSettled([
      deleteForGood(library, twoStep),
      library.favorites.setAll([twoStep], true),
      library.playlists.create('Late', [twoStep]),
      library.editSong(twoStep, { title: 'Late' }),
      library.history.record(twoStep, 'builtin'),
      deleteForGood(library, air),
      install.import(incoming('Air.mid', tune(0))),
    ]);
    await expectWhole(await install.launch());
    expect(install.titles()).toEqual(['Air', 'Étude 🎹']);
  });
});

describe('playlists', () => {
  test('take a song twice, reorder, remove with Undo, and are there after a relaunch', async () => {
    const install = await launched();
    const [a, b] = await install.importTitles('A', 'B');
    const { playlists } = install.library;
    const { id } = await playlists.create(' Evening ', [a, b]);
    await playlists.add(id, [a]);
    const moving = playlists.move(id, 1, 2);
    expect(playlists.all()[0].songIds).toEqual([a, a, b]);
    await moving;
    const undo = await playlists.removeAt(id, [1]);
    expect(playlists.all()[0].songIds).toEqual([a, b]);
    await undo();
    await playlists.delete((await playlists.create('Brief')).id);
    expect((await install.launch()).library.playlists.all()).toMatchObject([
      { name: 'Evening', songIds: [a, a, b] },
    ]);
  });

  test('lose only the song that was shown, when Remove is pressed twice', async () => {
    const install = await launched();
    const [a, b, c] = await install.importTitles('A', 'B', 'C');
    const { playlists } = install.library;
    const { id } = await playlists.create('Evening', [a, b, c]);
    await Promise.allSettled([
      playlists.move(id, 2, 0),
      playlists.removeAt(id, [0]),
      playlists.removeAt(id, [0]),
    ]);
    expect(playlists.all()[0].songIds).toEqual([a, b]);
  });

  test.each(['', '   ', 'x'.repeat(61)])('cannot be named %j', async (name) => {
    const { library } = await launched();
    await expect(library.playlists.create(name)).rejects.toEqual(failure('invalid-name'));
  });
});

test('history keeps the last 100 plays, newest first, until it is cleared', async () => {
  const install = await launched();
  const [a, b] = await install.importTitles('A', 'B');
  for (let play = 0; play < 100; play++) await install.library.history.record(a, 'builtin');
  await install.library.history.record(b, 'usb');
  const { library } = await install.launch();
  expect(library.history.plays()).toHaveLength(100);
  expect(library.history.plays()[0]).toMatchObject({
    songId: b,
    outputKind: 'usb',
    playedAt: library.song(b).lastPlayedAt,
  });
  await library.history.clear();
  expect((await install.launch()).library.history.plays()).toEqual([]);
});

test('a command that cannot be saved says so and changes nothing', async () => {
  const install = await livedIn();
  const { library, air, twoStep } = install;
  const { id } = library.playlists.all()[0];
  const before = await install.contents();
  install.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
  const outcomes = await Promise.allSettled([
    library.editSong(air, { title: 'Other' }),
    deleteForGood(library, air),
    library.favorites.setAll([air], false),
    library.favorites.setAll([twoStep], true),
    library.playlists.create('Other'),
    library.playlists.rename(id, 'Other'),
    library.playlists.add(id, [air]),
    library.playlists.removeAt(id, [0]),
    library.playlists.move(id, 0, 1),
    library.playlists.delete(id),
    library.history.record(air, 'usb'),
    library.history.clear(),
    library.clearDownloads(),
  ]);
  for (const { reason } of outcomes) expect(reason).toEqual(failure('not-enough-storage'));
  expect(await install.contents()).toEqual(before);
  expect(library.history.plays()).toHaveLength(3);
});

test('readers return the same objects until what they describe changes', async () => {
  const { library, air, twoStep } = await livedIn();
  const read = () => [
    library.song(air),
    library.song('catalog-waltz'),
    library.genres(),
    library.downloaded(),
    library.myMidi('date-added', 'Rags'),
    library.myMidiWithin('title', ''),
    library.playlists.all(),
  ];
  const before = read();
  const { revision } = library.changes.getState();
  await library.favorites.setAll([twoStep], true);
  await library.history.record(twoStep, 'builtin');
  await library.fetch(air);
  read().forEach((answer, at) => expect(answer).toBe(before[at]));
  expect(library.changes.getState().revision).toBeGreaterThan(revision);
});
