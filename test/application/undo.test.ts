import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seeded } from '../support/seeded';
import { playingThreePieces, tune } from './three-pieces';

const undoOf = (device) => device.toasts.at(-1).action.run;

test('Undo of Clear keeps what was started since, and does not break into it', async () => {
  const device = await playingThreePieces();
  device.app.queue.clear();
  const undo = undoOf(device);
  device.app.queue.setRepeat('all');
  device.app.player.playList([device.catalogIds()[2]], { startIndex: 0 });
  await device.wait(1000);
  undo();
  undo();
  expect(device.queued()).toEqual(['C', 'D', 'E', 'E']);
  expect(device.app.queue.state.getState()).toMatchObject({ currentIndex: 3, repeat: 'all' });
  expect(device.nowPlaying().status).toBe('playing');
});

test.each([
  ['Clear', ({ app }) => app.queue.clear()],
  ['Remove', (device) => device.unqueue(3)],
])('Undo of %s does not bring back a song that was deleted since', async (_, remove) => {
  const device = await playingThreePieces();
  await device.share('Mine.mid', tune('A4'));
  const [mine] = device.app.library.myMidiWithin('title', '');
  device.app.queue.add([mine]);
  remove(device);
  const undoClear = undoOf(device);
  device.app.bulk.deleteSongs([mine]);
  await device.wait(10);
  undoClear();
  expect(device.queued()).toEqual(['C', 'D', 'E']);
});

test('Undo of removing the piece that plays goes back to its place', async () => {
  const device = await playingThreePieces();
  device.unqueue(0);
  await device.wait(1000);
  undoOf(device)();
  await device.wait(200);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'C', positionMs: 1200 });
});

test('Undo in a shuffled queue restores both orders', async () => {
  const device = await playingThreePieces();
  const { queue } = device.app;
  queue.playAt(2);
  queue.setShuffle(true);
  const shuffled = device.queued();
  device.unqueue(2);
  undoOf(device)();
  expect(device.queued()).toEqual(shuffled);
  queue.setShuffle(false);
  expect(device.queued()).toEqual(['C', 'D', 'E']);
});

test('tapping a row offers Undo for a hand-built queue only, across a relaunch too', async () => {
  const device = await playingThreePieces();
  const [c, d] = device.catalogIds();
  device.app.player.playList([d, c], { startIndex: 0 });
  expect(device.toasts).toEqual([]);
  device.app.queue.add([d]);
  await device.launch();
  device.app.player.seek(2000);
  device.app.player.play();
  device.app.player.playList([c], { startIndex: 0 });
  device.app.player.playList([c], { startIndex: 0 });
  await device.wait(1000);
  expect(device.toasts.slice(1).map(({ text }) => text)).toEqual(['Replaced your queue']);
  undoOf(device)();
  await device.wait(200);
  expect(device.queued()).toEqual(['D', 'C', 'D']);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'D', positionMs: 2000 });
});

test.each([
  ['Clear', ({ app }) => app.queue.clear()],
  [
    'a tap on a row',
    (device) => device.app.player.playList(device.catalogIds(), { startIndex: 1 }),
  ],
])('Undo of %s comes back paused if the music was paused', async (_, act) => {
  const device = await playingThreePieces();
  device.app.queue.add([device.catalogIds()[0]]);
  device.app.player.pause();
  act(device);
  await device.wait(1000);
  undoOf(device)();
  await device.wait(1000);
  expect(device.nowPlaying()).toMatchObject({ status: 'paused', title: 'C', positionMs: 1200 });
});

test('removals undone in any order give the first order back, each toast naming its song', async () => {
  const device = await playingThreePieces();
  const { queue, player } = device.app;
  const picks = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 9, size: 'max' });
  const property = (shuffle, steps) => {
    player.playList(Array(3).fill(device.catalogIds()).flat(), { shuffle });
    const { entries, unshuffled } = queue.state.getState();
    const undos = steps.map(([pick]) => {
      const titles = device.queued();
      const index = pick % titles.length;
      device.unqueue(index);
      expect(device.toasts.at(-1).text).toBe(`Removed ${titles[index]} from the queue`);
      return undoOf(device);
    });
    for (const [, pick] of steps) undos.splice(pick % undos.length, 1)[0]();
    expect(queue.state.getState()).toMatchObject({ entries, unshuffled });
  };
  fc.assert(fc.property(fc.boolean(), picks, property), seeded(200));
});
