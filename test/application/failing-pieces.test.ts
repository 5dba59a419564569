import { describe, expect, test, vi } from 'vitest';
import { sleep } from '../../src/runtime/clock';
import { Failure } from '../../src/runtime/failure';
import { playingThreePieces, tune, withThreePieces } from './three-pieces';

/** Each breaks the backend, and returns the function that mends it. */
const FAULTS = {
  hangs({ backend, clock }) {
    const timeOut = () => sleep(clock, 15_000).then(() => Promise.reject(new Failure('offline')));
    const spy = vi.spyOn(backend, 'getPiece').mockImplementation(timeOut);
    return () => spy.mockRestore();
  },
  'answers 404'({ backend }) {
    backend.forbidden = true;
    return () => (backend.forbidden = false);
  },
  'sends wrong bytes'({ backend }) {
    backend.corruptDownloads = 1000;
    return () => (backend.corruptDownloads = 0);
  },
};

describe.each(Object.entries(FAULTS))('when the backend %s', (_, fault) => {
  test('a tapped piece says why it fails, no other starts, and Play tries it again', async () => {
    const device = await withThreePieces();
    await device.connectPiano();
    await device.app.library.fetch(device.catalogIds()[2]);
    const mend = fault(device);
    device.app.player.playList(device.catalogIds(), { startIndex: 0 });
    await device.wait(60_000);
    const { status, title, statusLine } = device.nowPlaying();
    expect([status, title, device.piano.struck()]).toEqual(['error', 'C', []]);
    expect(device.toasts).toEqual([{ tone: 'error', text: `C: ${statusLine}` }]);
    mend();
    device.app.player.play();
    await device.wait(200);
    expect(device.piano.struck()).toEqual(['C4']);
  });
});

test('three pieces in a row that the queue reaches and cannot play stop the music', async () => {
  const device = await withThreePieces();
  for (const title of 'FG') device.backend.addPiece(title, tune(`${title}4`), { title });
  await device.launch();
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(1000);
  device.backend.forbidden = true;
  await device.wait(60_000);
  expect(device.toasts.map(({ text }) => text[0])).toEqual(['D', 'E', 'F']);
  expect(device.nowPlaying()).toMatchObject({ status: 'error', title: 'F' });
});

test('a device sound that fails to load skips no piece', async () => {
  const device = await withThreePieces();
  device.mixer.failsToLoad = true;
  device.app.player.playList(device.catalogIds(), { shuffle: false });
  await device.wait(1000);
  expect(device.nowPlaying()).toMatchObject({ status: 'error', title: 'C' });
  expect(device.toasts).toEqual([{ tone: 'error', text: "The piano sound couldn't be loaded" }]);
});

test('a start that takes over 150 ms shows Loading', async () => {
  const device = await playingThreePieces();
  vi.spyOn(device.files, 'read').mockReturnValue(new Promise(() => {}));
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(149);
  expect(device.nowPlaying().statusLine).toBe('Starting on Piano');
  await device.wait(1);
  expect(device.nowPlaying().statusLine).toBe('Loading…');
});
