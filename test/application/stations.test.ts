import { afterEach, expect, test, vi } from 'vitest';
import { Failure } from '../../src/runtime/failure';
import { melody, midiFile } from '../support/midi-file';
import { TestDevice } from '../support/test-app';

const PIECE_MS = 2000;
const tune = midiFile(melody('C4 D4 E4 F4', { forMs: 400, velocity: 50 }));

/** An app on a piano, whose catalog has `count` gentle pieces from p0 on, and these others. */
async function withPieces(count, others = {}) {
  const device = new TestDevice();
  const gentle = Array.from({ length: count }, (_, at) => [`p${at}`, { composer: `C${at % 5}` }]);
  for (const [catalogId, fields] of [...gentle, ...Object.entries(others)]) {
    device.backend.addPiece(catalogId, tune, { notesPerSecond: 3, ...fields });
  }
  await device.launch();
  await device.connectPiano();
  return device;
}

async function playingDinner(count, others) {
  const device = await withPieces(count, others);
  device.app.stations.play('dinner');
  await device.wait(500);
  return device;
}

/** The titles of the current piece and of those that Next leads to. */
async function skipThrough(device, count) {
  const titles = [];
  for (let at = 0; at < count; at++) {
    titles.push(device.nowPlaying().title);
    device.app.player.next();
    await device.wait(100);
  }
  return titles;
}

const stationOf = (device) => device.app.stations.state.getState().name;
const upcoming = (device) =>
  device.queued().slice(device.app.queue.state.getState().currentIndex + 1);
const download = (device, id) => device.finish(device.app.library.fetch(`catalog-${id}`));

async function undo(device) {
  device.toasts.at(-1).action.run();
  await device.wait(200);
}

afterEach(() => vi.restoreAllMocks());

test('one command plays without end, four pieces ahead, at the velocities of the files', async () => {
  const device = await playingDinner(10, { drill: { genre: 'Studies' } });
  expect(upcoming(device)).toHaveLength(4);
  await device.wait(30 * PIECE_MS);
  const played = device.app.library.history.plays().map(({ songId }) => device.titleOf(songId));
  expect(played.length).toBeGreaterThan(20);
  expect(new Set(played.slice(-10)).size).toBe(10);
  expect(played).not.toContain('drill');
  expect(upcoming(device)).toHaveLength(4);
  expect(new Set(device.piano.strikes().map(({ velocity }) => velocity))).toEqual(new Set([50]));
});

test('starting the station that is on changes nothing, except to end a pause', async () => {
  const device = await playingDinner(10);
  const queued = device.queued();
  device.app.player.pause();
  device.app.stations.play('dinner');
  await device.wait(200);
  expect(device.queued()).toEqual(queued);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: queued[0] });
});

test('a relaunch brings the station back paused, and it still repeats nothing', async () => {
  // The queue keeps only the last hundred pieces, so it cannot be what remembers them.
  const device = await playingDinner(150);
  const titles = await skipThrough(device, 120);
  expect(device.queued()).toHaveLength(105);
  await device.launch();
  expect([stationOf(device), device.nowPlaying().status]).toEqual(['dinner', 'paused']);
  titles.push(...(await skipThrough(device, 30)));
  expect(new Set(titles).size).toBe(150);
});

test('a station that is left and started again goes on with what was not heard', async () => {
  const device = await playingDinner(12, { rag: { notesPerSecond: 12 } });
  const titles = await skipThrough(device, 3);
  titles.push(device.nowPlaying().title);
  device.app.player.playList(['catalog-rag'], { startIndex: 0 });
  await device.wait(100);
  expect([stationOf(device), device.queued()]).toEqual([undefined, ['rag']]);
  device.app.stations.play('dinner');
  await device.wait(100);
  titles.push(...(await skipThrough(device, 8)));
  expect(new Set(titles).size).toBe(12);
});

test('on another day, a station opens with its famous piece again', async () => {
  const device = await playingDinner(8, { elise: { fame: 3 } });
  await skipThrough(device, 2);
  await device.launch();
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 3_600_000);
  device.app.stations.play('dinner');
  expect(device.nowPlaying().title).toBe('elise');
});

test('Play Next comes next, and the station goes on after it', async () => {
  const device = await playingDinner(10, { rag: { notesPerSecond: 12 } });
  const [current, next] = device.queued();
  device.app.queue.playNext(['catalog-rag']);
  expect(await skipThrough(device, 3)).toEqual([current, 'rag', next]);
  expect([stationOf(device), upcoming(device).length]).toEqual(['dinner', 4]);
});

test('Repeat One, left on from before, does not hold a station on its first piece', async () => {
  const device = await withPieces(10);
  device.app.queue.setRepeat('one');
  device.app.stations.play('dinner');
  await device.wait(2 * PIECE_MS);
  expect(device.app.queue.state.getState().currentIndex).toBeGreaterThan(0);
});

test('when the backend goes, a station plays on with what is downloaded, in any version', async () => {
  const device = await withPieces(20, { lesser: { versionOf: 'p7' } });
  await download(device, 'p3');
  await download(device, 'lesser');
  device.backend.offline = true;
  device.app.stations.play('dinner');
  await device.wait(8 * PIECE_MS);
  const played = device.app.library.history.plays().map(({ songId }) => device.titleOf(songId));
  expect(played.length).toBeGreaterThan(5);
  expect(new Set(played)).toEqual(new Set(['p3', 'lesser']));
});

test('offline, a station that was left on a piece that is not downloaded still starts', async () => {
  const device = await playingDinner(10);
  const { title } = device.nowPlaying();
  device.app.player.pause();
  await skipThrough(device, 1);
  device.backend.offline = true;
  await device.launch();
  device.app.stations.play('dinner');
  await device.wait(500);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title });
});

test('a station with nothing to play says so, and leaves the queue alone', async () => {
  const device = await playingDinner(10);
  device.app.stations.play('christmas');
  expect(device.toasts.at(-1).text).toBe('This station has nothing to play');
  expect(stationOf(device)).toBe('dinner');
});

test('Never Play skips the piece, and Undo brings it back', async () => {
  const device = await playingDinner(10);
  const [current, next] = device.queued();
  device.app.stations.neverPlay(`catalog-${current}`);
  await device.wait(200);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: next });
  await undo(device);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: current });
  expect(device.app.library.neverPlay.songIds()).toEqual([]);
});

test('Never Play holds for every version, and after a relaunch, until it is taken back', async () => {
  const device = await withPieces(4, { lesser: { versionOf: 'p1' } });
  device.app.stations.neverPlay('catalog-lesser');
  await device.wait(100);
  await device.launch();
  device.app.stations.play('dinner');
  await device.wait(100);
  expect(await skipThrough(device, 12)).not.toContain('p1');
  device.app.stations.allow('catalog-p1');
  await device.wait(100);
  expect(await skipThrough(device, 12)).toContain('p1');
});

test('Clear ends a station, and its Undo brings the station back', async () => {
  const device = await playingDinner(10);
  device.app.queue.clear();
  await device.wait(100);
  expect([stationOf(device), device.queued()]).toEqual([undefined, []]);
  await undo(device);
  expect(new Set(await skipThrough(device, 10)).size).toBe(10);
});

test('a station that is ended plays out its queue and stops', async () => {
  const device = await playingDinner(10);
  device.app.stations.end();
  await device.wait(8 * PIECE_MS);
  expect([device.queued().length, device.nowPlaying().status]).toEqual([5, 'stopped']);
});

test('Sleep at the end of the piece pauses a station, which goes on with Play', async () => {
  const device = await playingDinner(20);
  const [next] = upcoming(device);
  device.app.sleepTimer.set({ kind: 'end-of-piece' });
  await device.wait(10 * PIECE_MS);
  expect(device.nowPlaying()).toMatchObject({ status: 'paused', title: next });
  expect(device.piano.strikes()).toHaveLength(4);
  device.app.player.play();
  await device.wait(10 * PIECE_MS);
  expect([stationOf(device), device.nowPlaying().playWhenReady]).toEqual(['dinner', true]);
});

test('a station whose first piece fails at once goes on to its second', async () => {
  const device = await withPieces(12);
  vi.spyOn(device.backend, 'getPiece').mockRejectedValueOnce(new Failure('piece-unavailable'));
  device.app.stations.play('dinner');
  await device.wait(1000);
  expect([device.nowPlaying().status, device.toasts.length]).toEqual(['playing', 1]);
});
