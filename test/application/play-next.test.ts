import { expect, test } from 'vitest';
import { playingThreePieces } from './three-pieces';

/** The pieces that the piano has played, in order, once the queue has run out. */
async function heard(device) {
  await device.wait(100_000);
  const plays = device.app.library.history.plays();
  return plays
    .map(({ songId }) => device.titleOf(songId))
    .reverse()
    .join('');
}

test('after the queue has ended, Play Next is what Play starts', async () => {
  const device = await playingThreePieces();
  await device.wait(40_000);
  device.app.queue.playNext([device.catalogIds()[1]]);
  await device.wait(1000);
  expect(device.nowPlaying()).toMatchObject({ title: 'D', playWhenReady: false });
  device.app.player.play();
  await device.wait(200);
  expect(device.piano.struck().slice(60)).toEqual(['D4']);
});

test('in the pause between pieces, Play Next is heard when the pause is over', async () => {
  const device = await playingThreePieces();
  device.app.settings.update({ pauseBetweenMs: 5000 });
  await device.wait(10_000);
  device.app.queue.playNext([device.catalogIds()[2]]);
  await device.wait(3000);
  expect(device.nowPlaying().statusLine).toBe('Pausing between pieces');
  expect(await heard(device)).toBe('CEDE');
});

test.each([
  ['moved to the top of the queue', (queue) => queue.move(2, 0)],
  ['given Play Next', (queue) => queue.moveNext([queue.state.getState().entries[2].key])],
])('an upcoming entry that is %s plays next, once', async (_, act) => {
  const device = await playingThreePieces();
  act(device.app.queue);
  expect(await heard(device)).toBe('CED');
});

test('Play Next on the piece that is playing plays it once more', async () => {
  const device = await playingThreePieces();
  const { queue } = device.app;
  queue.moveNext([queue.state.getState().entries[0].key]);
  expect(await heard(device)).toBe('CCDE');
});

test('10,000 songs are queued, removed and put back in one change each', async () => {
  const device = await playingThreePieces();
  const { queue } = device.app;
  const [, d, e] = device.catalogIds();
  const lengths = [];
  queue.setShuffle(true);
  queue.state.subscribe(({ entries }) => lengths.push(entries.length));
  queue.playNext(Array(10_000).fill(d));
  queue.add(Array(10_000).fill(e));
  const { entries } = queue.state.getState();
  queue.removeSongs([d])();
  expect(lengths).toEqual([10_003, 20_003, 10_002, 20_003]);
  expect(queue.state.getState().entries).toEqual(entries);
  expect(device.toasts.map(({ text }) => text)).toEqual([
    'Playing next: 10,000 songs',
    'Added 10,000 songs to the queue',
  ]);
});
