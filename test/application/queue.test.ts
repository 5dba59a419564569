import { expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { melody, midiFile } from '../support/midi-file';
import { playingThreePieces, tune, withThreePieces } from './three-pieces';

test('the queue plays through, records each play, and stops at the top', async () => {
  const device = await playingThreePieces();
  await device.wait(60_000);
  expect(device.piano.struck().join('')).toBe(['C4', 'D4', 'E4'].map((k) => k.repeat(20)).join(''));
  expect(device.nowPlaying()).toMatchObject({
    status: 'stopped',
    title: 'C',
    playWhenReady: false,
  });
  const plays = device.app.library.history.plays();
  expect(plays.map(({ songId, outputKind }) => device.titleOf(songId) + outputKind)).toEqual([
    'Eusb',
    'Dusb',
    'Cusb',
  ]);
});

test.each([
  ['one', 12_000, 'C'],
  ['all', 30_000, 'C'],
  ['off', 12_000, 'D'],
])('with repeat %s, %i ms later %s is playing', async (repeat, waitMs, title) => {
  const device = await playingThreePieces();
  device.app.queue.setRepeat(repeat);
  await device.wait(waitMs);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title });
});

test('Previous restarts a piece that is over 3 s in, and otherwise goes back', async () => {
  const device = await playingThreePieces();
  device.app.player.next();
  await device.wait(4000);
  device.app.player.previous();
  expect(device.nowPlaying()).toMatchObject({ title: 'D', positionMs: 0 });
  await device.wait(1000);
  device.app.player.previous();
  expect(device.nowPlaying().title).toBe('C');
});

test('adding, moving and removing other entries leave the music alone', async () => {
  const device = await playingThreePieces();
  const { queue } = device.app;
  const [c, , e] = device.catalogIds();
  queue.playNext([e]);
  queue.add([c]);
  queue.move(0, 2);
  device.unqueue(1);
  expect(device.queued()).toEqual(['E', 'C', 'E', 'C']);
  device.toasts.at(-1).action.run();
  expect(device.queued()).toEqual(['E', 'D', 'C', 'E', 'C']);
  expect(queue.state.getState().currentIndex).toBe(2);
  expect(device.app.player.positionMs()).toBe(1200);
});

test('Clear falls silent, and Undo brings back the queue, playing from the same place', async () => {
  const device = await playingThreePieces();
  device.app.queue.clear();
  expect([device.nowPlaying().status, device.piano.held(), device.lockScreen]).toEqual([
    'idle',
    [],
    undefined,
  ]);
  device.toasts.at(-1).action.run();
  await device.wait(100);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'C', positionMs: 1200 });
});

test("shuffle keeps a work's movements together, and turning it off restores the order", async () => {
  const device = await withThreePieces();
  for (const work of 'FGHIJKLMNOPQRSTU') {
    for (const movement of [1, 2, 3]) {
      const title = `${work}${movement}`;
      device.backend.addPiece(title.toLowerCase(), tune('C4'), {
        title,
        workId: work.toLowerCase(),
        movement,
      });
    }
  }
  await device.finish(device.app.catalog.refresh());
  device.app.player.playList(device.catalogIds(), { startIndex: 10 });
  const [inOrder, { title }] = [device.queued(), device.nowPlaying()];
  device.app.queue.setShuffle(true);
  expect(device.queued()).not.toEqual(inOrder);
  expect(
    device
      .queued()
      .join('')
      .match(/(\w)1\1[2]\1[3]/g),
  ).toHaveLength(16);
  device.app.queue.setShuffle(false);
  expect([device.queued(), device.nowPlaying().title]).toEqual([inOrder, title]);
});

test('skipping quickly through undownloaded pieces plays only the last', async () => {
  const device = await withThreePieces();
  await device.connectPiano();
  device.backend.downloadMs = 1000;
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(600);
  expect(device.nowPlaying().statusLine).toBe('Downloading 50%');
  device.app.player.next();
  await device.wait(600);
  device.app.player.next();
  await device.wait(3000);
  expect(new Set(device.piano.struck())).toEqual(new Set(['E4']));
  const states = device.catalogIds().map((id) => device.app.library.song(id).downloadState);
  expect(states).toEqual(['none', 'none', 'downloaded']);
});

test('a piece that fails is skipped with a toast', async () => {
  const device = await playingThreePieces();
  device.backend.files.delete('catalog/midi/d.mid');
  await device.wait(10_000);
  expect(device.toasts).toEqual([{ tone: 'error', text: 'D: Piece unavailable' }]);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'E' });
});

test('a repeating queue of nothing but failures stops', async () => {
  const device = await withThreePieces();
  device.backend.forbidden = true;
  device.app.queue.setRepeat('all');
  device.app.player.playList(device.catalogIds(), { shuffle: false });
  await device.wait(10_000);
  expect(device.nowPlaying()).toMatchObject({ status: 'error', statusLine: 'Piece unavailable' });
  expect(device.backend.requests.filter((path) => path.endsWith('.mid'))).toHaveLength(3);
});

test('offline, the queue passes over what is not downloaded', async () => {
  const device = await playingThreePieces();
  await device.app.library.fetch(device.catalogIds()[2]);
  device.backend.offline = true;
  device.signal('network-changed');
  await device.wait(10_000);
  expect([device.nowPlaying().title, device.toasts]).toEqual(['E', []]);
});

test('a file of nothing but drums says why the piano is silent', async () => {
  const device = await withThreePieces();
  await device.share('Beat.mid', midiFile(melody('C2 D2', { channel: 9 })));
  device.app.player.playList(device.app.library.myMidiWithin('title', ''), { startIndex: 0 });
  await device.wait(100);
  expect(device.nowPlaying().statusLine).toMatch(/only drums/);
});

test('drums that were paused on a General MIDI instrument go on there after a relaunch', async () => {
  const device = await playingThreePieces();
  device.app.outputs.setProfile(PIANO.id, STARTING_POINTS['general-midi'].profile);
  await device.share('Beat.mid', midiFile(melody('C2 D2 E2', { channel: 9 })));
  device.app.player.playList(device.app.library.myMidiWithin('title', ''), { startIndex: 0 });
  await device.wait(800);
  await device.launch();
  expect(device.nowPlaying().status).toBe('paused');
  device.app.player.play();
  await device.wait(1000);
  expect(device.piano.struck().slice(-3)).toEqual(['C2', 'D2', 'E2']);
});

test('deleting the song that plays skips to the next first', async () => {
  const device = await playingThreePieces();
  await device.share('Mine.mid', tune('A4'));
  const [mine] = device.app.library.myMidiWithin('title', '');
  device.app.player.playList([mine, device.catalogIds()[1], mine], { startIndex: 0 });
  await device.wait(200);
  device.app.bulk.deleteSongs([mine]);
  await device.wait(10);
  await device.wait(200);
  expect([device.queued(), device.piano.held()]).toEqual([['D'], ['D4']]);
});

test('the chosen pause comes between pieces, with the app kept awake, but not after Next', async () => {
  const device = await playingThreePieces();
  device.app.settings.update({ pauseBetweenMs: 5000 });
  await device.wait(13_000);
  expect([device.piano.struck().at(-1), device.lockScreen.activity]).toEqual(['C4', 'waiting']);
  await device.wait(1000);
  expect(device.piano.struck().at(-1)).toBe('D4');
  device.press({ kind: 'next' });
  await device.wait(200);
  expect(device.piano.struck().at(-1)).toBe('E4');
});
