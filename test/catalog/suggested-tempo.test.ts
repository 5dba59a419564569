import { beforeEach, expect, test } from 'vitest';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { tune, withThreePieces } from '../application/three-pieces';
import { Install, launched } from '../library/install';
import { melody, midiFile } from '../support/midi-file';

const C = 'catalog-c';
const FILE_MS = 9900;

let device;
const play = async () => {
  device.app.player.playList([C], { startIndex: 0 });
  await device.wait(1010);
};
const tempoPct = () => device.nowPlaying().adjustments.tempoPct;
const lengthsMs = () => [
  device.app.library.adjustments.heardMs(C),
  device.nowPlaying().durationMs,
  device.lockScreen.durationMs,
];

function publish(fields, bytes = tune('C4')) {
  device.backend.addPiece('c', bytes, { durationMs: FILE_MS, ...fields });
  return device.finish(device.app.catalog.refresh());
}

beforeEach(async () => {
  device = await withThreePieces();
  await device.connectPiano();
});

test('a piece starts at the suggested tempo, and every time shown is the time heard', async () => {
  await publish({ suggestedTempoPct: 250 });
  await play();
  const [first, second] = device.piano.strikes();
  expect(second.atMs - first.atMs).toBeCloseTo(200);
  expect(device.app.player.positionMs()).toBeCloseTo(device.clock.nowMs() - first.atMs);
  expect(lengthsMs()).toEqual([3960, 3960, 3960]);

  device.press({ kind: 'seek', positionMs: 3000 });
  await device.wait(0);
  expect(device.lockScreen.positionMs).toBe(3000);
  await device.wait(900);
  expect(device.nowPlaying().status).toBe('playing');
  await device.wait(400);
  expect(device.nowPlaying().status).toBe('stopped');
});

test.each([100, 150])(
  'a tempo of %i percent that the listener set outlasts any suggestion',
  async (pct) => {
    await publish({ suggestedTempoPct: 250 });
    await play();
    device.app.player.adjust({ tempoPct: pct });
    await publish({ suggestedTempoPct: 300 });
    await device.launch();
    await play();
    expect(tempoPct()).toBe(pct);
    expect(lengthsMs()).toEqual(Array(3).fill((FILE_MS * 100) / pct));
  },
);

test('a piece that is set back to the suggestion follows a later one', async () => {
  await publish({ suggestedTempoPct: 250 });
  await play();
  device.app.player.adjust({ tempoPct: 100 });
  device.app.player.adjust({ tempoPct: 250 });
  await publish({ suggestedTempoPct: 200 });
  await play();
  expect(tempoPct()).toBe(200);
});

test('an earlier download takes up a suggestion, and keeps it when the index drops it', async () => {
  await play();
  await publish({ suggestedTempoPct: 250 });
  await play();
  expect(tempoPct()).toBe(250);
  device.backend.removePiece('c');
  await device.launch();
  await play();
  expect(tempoPct()).toBe(250);
});

test('a download keeps its own suggestion until a new edition that needs none replaces it', async () => {
  await publish({ suggestedTempoPct: 250 });
  await play();
  await publish({ durationMs: 1000 }, midiFile(melody('C4 C4')));
  device.backend.offline = true;
  await play();
  expect(tempoPct()).toBe(250);
  device.backend.offline = false;
  await device.finish(device.app.catalog.refresh());
  device.app.player.playList([C], { startIndex: 0 });
  await device.wait(100);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', adjustments: AS_WRITTEN });
  expect(device.app.library.adjustments.heardMs(C)).toBe(1000);
});

test('a backup carries the suggestion, and a tempo of over 200%', async () => {
  const install = new Install();
  install.backend.addPiece('c', tune('C4'), { suggestedTempoPct: 250 });
  const { library } = await install.launch();
  await library.fetch(C);
  await library.adjustments.set(C, { ...AS_WRITTEN, tempoPct: 300 });
  const backup = await install.backup();
  const fresh = await launched();
  await fresh.import(backup);
  expect(fresh.library.song(C).suggestedTempoPct).toBe(250);
  expect(fresh.library.adjustments.of(C).tempoPct).toBe(300);
});
