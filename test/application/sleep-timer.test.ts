import { afterEach, expect, test, vi } from 'vitest';
import { playingThreePieces } from './three-pieces';

const MINUTE_MS = 60_000;
const END_OF_PIECE = { kind: 'end-of-piece' };

afterEach(() => vi.restoreAllMocks());

/** The date follows the simulated clock, and `device.dateMs` can be moved as a sleep would move it. */
async function playingWithDate() {
  const device = await playingThreePieces();
  device.dateMs = Date.now();
  vi.spyOn(Date, 'now').mockImplementation(() => Math.round(device.dateMs + device.clock.nowMs()));
  device.app.queue.setRepeat('all');
  return device;
}

const choiceOn = (device) => device.app.sleepTimer.state.getState().choice;

test('the sleep timer fades, releases and pauses, and Play is then at full strength', async () => {
  const device = await playingThreePieces();
  device.app.queue.setRepeat('all');
  device.app.sleepTimer.set({ kind: 'length', minutes: 1 });
  await device.wait(61_000);
  const velocities = device.piano.strikes().map(({ velocity }) => velocity);
  expect(velocities).toEqual([...velocities].sort((a, b) => b - a));
  expect([velocities[55], velocities.at(-1) < 10]).toEqual([100, true]);
  expect([device.nowPlaying().status, device.piano.held()]).toEqual(['paused', []]);
  device.app.player.play();
  await device.wait(1000);
  expect(device.piano.strikes().at(-1).velocity).toBe(100);
});

test('a time of day pauses the music at that time', async () => {
  const device = await playingWithDate();
  device.app.sleepTimer.set({ kind: 'time-of-day', atMs: Date.now() + 3 * MINUTE_MS });
  await device.wait(3 * MINUTE_MS - 100);
  expect(device.nowPlaying().playWhenReady).toBe(true);
  await device.wait(500);
  expect([device.nowPlaying().status, device.piano.held()]).toEqual(['paused', []]);
  expect(choiceOn(device)).toBeUndefined();
});

test('the time that a paused device sleeps counts', async () => {
  const device = await playingWithDate();
  device.app.sleepTimer.set({ kind: 'length', minutes: 240 });
  device.app.player.pause();
  device.dateMs += 240 * MINUTE_MS - 40_000;
  device.app.player.play();
  await device.wait(39_000);
  expect(device.nowPlaying().playWhenReady).toBe(true);
  await device.wait(2000);
  expect(device.nowPlaying().status).toBe('paused');
});

test('a timer that ran out overnight leaves the morning’s music alone', async () => {
  const device = await playingWithDate();
  device.app.sleepTimer.set({ kind: 'length', minutes: 1 });
  await device.wait(45_000);
  device.app.player.pause();
  device.dateMs += 600 * MINUTE_MS;
  device.app.player.play();
  await device.wait(MINUTE_MS);
  expect([device.nowPlaying().playWhenReady, choiceOn(device)]).toEqual([true, undefined]);
  expect(device.piano.strikes().at(-1).velocity).toBe(100);
});

test.each([
  ['by itself', () => undefined, ['paused', 'D']],
  ['with one piece repeating', ({ queue }) => queue.setRepeat('one'), ['paused', 'C']],
  [
    'with a pause between pieces',
    (app) => app.settings.update({ pauseBetweenMs: 5000 }),
    ['paused', 'D'],
  ],
  [
    'at the end of the queue',
    ({ queue }, ids) => queue.removeSongs(ids.slice(1)),
    ['stopped', 'C'],
  ],
])(
  'the end of the piece, %s, plays all of it unfaded and nothing more',
  async (_, setUp, after) => {
    const device = await playingThreePieces();
    setUp(device.app, device.catalogIds());
    device.app.sleepTimer.set(END_OF_PIECE);
    await device.wait(MINUTE_MS);
    expect(device.piano.strikes().map(({ velocity }) => velocity)).toEqual(Array(20).fill(100));
    expect([device.nowPlaying().status, device.nowPlaying().title]).toEqual(after);
    expect([choiceOn(device), device.piano.held()]).toEqual([undefined, []]);
  },
);

test('after Next it waits for the end of the new piece, and it acts only once', async () => {
  const device = await playingThreePieces();
  device.app.queue.setRepeat('all');
  device.app.sleepTimer.set(END_OF_PIECE);
  device.app.player.next();
  await device.wait(MINUTE_MS);
  expect(device.nowPlaying()).toMatchObject({ status: 'paused', title: 'E' });
  device.app.player.play();
  await device.wait(15_000);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'C' });
});

test('set between two pieces, it plays the one whose title is showing', async () => {
  const device = await playingThreePieces();
  device.app.settings.update({ pauseBetweenMs: 10_000 });
  await device.wait(12_000);
  expect(device.nowPlaying()).toMatchObject({ statusLine: 'Pausing between pieces', title: 'D' });
  device.app.sleepTimer.set(END_OF_PIECE);
  await device.wait(MINUTE_MS);
  expect(device.nowPlaying()).toMatchObject({ status: 'paused', title: 'E' });
});

test.each([undefined, { kind: 'length', minutes: 15 }])(
  'choosing %o instead lets the next piece play',
  async (choice) => {
    const device = await playingThreePieces();
    device.app.sleepTimer.set(END_OF_PIECE);
    device.app.sleepTimer.set(choice);
    await device.wait(15_000);
    expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'D' });
    expect(choiceOn(device)).toEqual(choice);
  },
);
