import { expect, test } from 'vitest';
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
  ['Clear', (queue) => queue.clear()],
  ['Remove', (queue) => queue.removeAt(3)],
])('Undo of %s does not bring back a song that was deleted since', async (_, remove) => {
  const device = await playingThreePieces();
  await device.share('Mine.mid', tune('A4'));
  const [mine] = device.app.library.myMidiWithin('title', '');
  device.app.queue.add(mine);
  remove(device.app.queue);
  await device.finish(device.app.library.deleteSong(mine));
  undoOf(device)();
  expect(device.queued()).toEqual(['C', 'D', 'E']);
});

test('Undo of removing the piece that plays goes back to its place', async () => {
  const device = await playingThreePieces();
  device.app.queue.removeAt(0);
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
  queue.removeAt(2);
  undoOf(device)();
  expect(device.queued()).toEqual(shuffled);
  queue.setShuffle(false);
  expect(device.queued()).toEqual(['C', 'D', 'E']);
});
