import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { launched, PIANO as SAVED_PIANO } from '../library/install';
import { bytesOf, incoming } from '../support/launch-library';
import { TestDevice } from '../support/test-app';
import { watchedStorage } from '../support/watched-writes';
import { tune } from './three-pieces';

const NOT_MIDI = new TextEncoder().encode('Ring the tuner.');

/** A launched app with the imports A to F, all in the playlist Evening. */
async function withSixImports() {
  const device = new TestDevice();
  device.ports.storage = watchedStorage(device.ports.storage, () => device.beforeWrite?.());
  const { library } = await device.launch();
  for (const name of 'ABCDEF') await device.share(`${name}.mid`, tune(`${name}4`));
  const ids = library.myMidiWithin('title', '');
  const evening = await device.finish(library.playlists.create('Evening', ids));
  const listed = () => library.playlists.all()[0]?.songIds.map(device.titleOf).join('');
  async function toastOf(act) {
    const count = device.toasts.length;
    act(device.app.bulk);
    while (device.toasts.length === count) await device.wait(10);
    return device.toasts.at(-1);
  }
  async function undo(toast) {
    toast.action.run();
    toast.onGone?.();
    await device.wait(100);
  }
  return { device, ids, evening: evening.id, listed, toastOf, undo };
}

test('B and D, removed from a playlist and undone in that order, return to their places', async () => {
  const { evening, listed, toastOf, undo } = await withSixImports();
  const toasts = [
    await toastOf((bulk) => bulk.removeFromPlaylist(evening, [1])),
    await toastOf((bulk) => bulk.removeFromPlaylist(evening, [2])),
  ];
  expect(toasts.map(({ text }) => text)).toEqual([
    'Removed B from Evening',
    'Removed D from Evening',
  ]);
  for (const toast of toasts) await undo(toast);
  expect(listed()).toBe('ABCDEF');
});

test('deleted songs leave the queue and the playlist at once, and Undo brings them back', async () => {
  const { device, ids, listed, toastOf, undo } = await withSixImports();
  await device.connectPiano();
  device.app.player.playList(ids, { startIndex: 1 });
  await device.wait(1210);
  const toast = await toastOf((bulk) => bulk.deleteSongs([ids[1], ids[3]]));
  await device.wait(300);
  expect([toast.text, listed(), device.queued().join('')]).toEqual([
    'Deleted 2 songs',
    'ACEF',
    'ACEF',
  ]);
  expect(device.nowPlaying()).toMatchObject({ title: 'C', status: 'playing' });
  expect(device.piano.held()).not.toContain('B4');

  await undo(toast);
  expect([listed(), device.queued().join('')]).toEqual(['ABCDEF', 'ABCDEF']);
  expect(await device.files.list('imports')).toHaveLength(6);
});

test('an Undo that a full disk refused takes effect once there is room, though its toast has gone', async () => {
  const { device, ids, toastOf, undo } = await withSixImports();
  const toast = await toastOf((bulk) => bulk.deleteSongs([ids[0]]));
  device.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
  await undo(toast);
  expect(device.toasts.at(-1)).toMatchObject({ tone: 'error', action: { label: 'Try Again' } });
  await device.wait(60_000);
  device.beforeWrite = undefined;
  await device.wait(5000);
  expect((await device.launch()).library.playlists.all()[0].songIds).toEqual(ids);
});

test('queueing 10,000 songs, stopped at any write, leaves the queue as it was or whole', async () => {
  const lengths = new Set();
  for (const goodWrites of [0, 1, 2, 3]) {
    const { device, ids } = await withSixImports();
    const many = Array.from({ length: 10_000 }, (_, at) => ids[at % ids.length]);
    device.app.player.playList(ids, { startIndex: 2 });
    await device.wait(100);
    let left = goodWrites;
    device.beforeWrite = () => left-- <= 0 && Promise.reject(new Error('The app was stopped'));
    device.app.queue.playNext(many);
    await device.finish(device.app.close());
    device.app = device.beforeWrite = undefined;

    const { entries, currentIndex } = (await device.launch()).queue.state.getState();
    const expected = entries.length > ids.length ? ids.toSpliced(3, 0, ...many) : ids;
    expect([currentIndex, entries.map(({ songId }) => songId)]).toEqual([2, expected]);
    lengths.add(entries.length);
  }
  expect([...lengths]).toEqual([6, 10_006]);
});

test("a deleted song's file goes when its toast does", async () => {
  const { device, ids, toastOf } = await withSixImports();
  const toast = await toastOf((bulk) => bulk.deleteSongs([ids[0]]));
  expect(await device.files.list('imports')).toHaveLength(6);
  toast.onGone();
  await device.wait(100);
  expect(await device.files.list('imports')).toHaveLength(5);
});

test('a second import during a first leaves both summaries, one after the other', async () => {
  const device = new TestDevice();
  const { files } = await device.launch();
  device.receive([incoming('a.zip', zipSync({ 'A.mid': tune('A4'), 'Bad.mid': NOT_MIDI }))]);
  device.receive([incoming('B.mid', tune('B4')), incoming('C.mid', tune('C4'))]);
  await device.share('D.mid', tune('D4'));
  const { report: first } = files.state.getState();
  expect(first.summary).toMatchObject({ imported: { length: 1 }, refused: [{ name: 'Bad.mid' }] });
  files.dismiss(first);
  files.dismiss(first);
  expect(files.state.getState().report.summary.imported).toHaveLength(2);
});

test('an import that closing the app ends is reported at the next launch, until it is dismissed', async () => {
  const device = new TestDevice();
  await device.launch();
  const slowly = () => new Promise((done) => device.clock.after(500, () => done(tune('A4'))));
  device.receive([incoming('A.mid', tune('A4'), { read: slowly }), incoming('B.mid', tune('B4'))]);
  const { files } = await device.launch();
  const { report } = files.state.getState();
  expect(report).toMatchObject({ kind: 'cut-off', cutOff: { name: 'A.mid' } });
  files.dismiss(report);
  expect((await device.launch()).files.state.getState().report).toBeUndefined();
});

test('a backup reports a missing file, and its restore reaches the piano that is connected', async () => {
  const { device: old, ids } = await withSixImports();
  await old.connectPiano();
  old.app.outputs.setPianoVolume(PIANO.id, 50);
  await old.files.remove(old.app.library.song(ids[5]).fileUri);
  let backup;
  old.ports.documents.share = async (file) => void (backup = await bytesOf(file));
  old.app.files.exportBackup();
  while (!old.app.files.state.getState().report) await old.wait(10);
  expect(old.app.files.state.getState().report).toMatchObject({ withoutFiles: ['F'] });

  const device = new TestDevice();
  const { files, player } = await device.launch();
  await device.connectPiano();
  device.receive([incoming('backup.zip', backup)]);
  while (!files.state.getState().report) await device.wait(10);
  player.playList(ids, { startIndex: 0 });
  await device.wait(1210);
  expect(device.piano.strikes()[0]).toMatchObject({ velocity: 50 });
});

test('a piano that is connected after the restore, under another id, has its settings', async () => {
  const old = await launched();
  await old.instruments.merge([{ ...SAVED_PIANO, name: PIANO.name }]);
  const device = new TestDevice();
  const { files } = await device.launch();
  device.receive([await old.backup()]);
  while (!files.state.getState().report) await device.wait(10);

  const { outputs } = await device.launch();
  expect(await device.finish(outputs.connect(PIANO))).toBe('known');
  await device.wait(100);
  const { remembered } = (await device.launch()).outputs.state.getState();
  const { pianoVolumePct, profile } = SAVED_PIANO;
  expect(remembered).toMatchObject([{ id: PIANO.id, pianoVolumePct, profile }]);
  expect(remembered[0].isFromBackup).toBeUndefined();
});
