import { expect, test, vi } from 'vitest';
import { SAMPLE_RATE } from '../../src/sampler/pack';
import { melody, midiFile } from '../support/midi-file';
import { playingThreePieces, tune, withThreePieces } from './three-pieces';

async function goOffline(device) {
  device.backend.offline = true;
  await device.finish(device.app.catalog.refresh());
}

/** A second into the five-second pause that follows the piece at `index`. */
async function justAfterPiece(index) {
  const device = await playingThreePieces();
  device.app.settings.update({ pauseBetweenMs: 5000 });
  device.app.queue.playAt(index);
  await device.wait(11_000);
  return device;
}

test('no pause follows the last piece: the queue stops, and Play starts at once', async () => {
  const device = await justAfterPiece(2);
  expect(device.nowPlaying().status).toBe('stopped');
  device.app.player.play();
  await device.wait(200);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'C' });
});

test('Pause and then Play between two pieces starts the next at once', async () => {
  const device = await justAfterPiece(0);
  device.app.player.pause();
  device.app.player.play();
  await device.wait(200);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'D' });
});

test('a queue that is started again as it stops is paused by Pause', async () => {
  const device = await playingThreePieces();
  device.app.queue.playAt(2);
  device.app.player.next();
  device.app.player.play();
  await device.wait(1000);
  device.app.player.pause();
  expect(device.nowPlaying().statusLine).toBe('Paused on Piano');
});

test('the offer of the built-in sound plays on after a drop between two pieces', async () => {
  const device = await justAfterPiece(0);
  device.instrument.setPower(false);
  await device.wait(121_000);
  device.app.outputs.continueOnDevice();
  await device.wait(200);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'D' });
});

test('the last chord rings out on the device sound before the release', async () => {
  const device = await withThreePieces();
  device.app.player.playList(device.catalogIds().slice(0, 1), { startIndex: 0 });
  await device.wait(12_000);
  const frames = device.mixer.silences.at(-1) - device.mixer.commands.at(-1).atFrame;
  expect(frames / SAMPLE_RATE).toBeCloseTo(0.8, 1);
});

test('Previous does not count a skipped opening silence as time played', async () => {
  const device = await playingThreePieces();
  await device.share('Late.mid', midiFile(melody('A4 B4', { atMs: 8000 })));
  device.app.queue.playNext([device.app.library.myMidiWithin('title', '')[0]]);
  device.app.player.next();
  await device.wait(700);
  device.app.player.previous();
  expect(device.nowPlaying().title).toBe('C');
});

test('a repeating piece with every part muted does not spin through its end', async () => {
  const device = await playingThreePieces();
  device.app.queue.setRepeat('one');
  device.app.player.adjust({ mutedParts: device.nowPlaying().parts.map(({ id }) => id) });
  await device.wait(15_000);
  expect(device.app.library.history.plays()).toHaveLength(2);
});

test('offline, Play All starts at the first downloaded piece, with no toast', async () => {
  const device = await withThreePieces();
  await device.app.library.fetch(device.catalogIds()[1]);
  await goOffline(device);
  device.app.player.playList(device.catalogIds(), { shuffle: false });
  await device.wait(200);
  expect([device.nowPlaying().title, device.toasts]).toEqual(['D', []]);
});

test('offline, a repeating queue tries its one broken song only once', async () => {
  const device = await withThreePieces();
  await device.share('Mine.mid', tune('A4'));
  await goOffline(device);
  const read = vi.spyOn(device.files, 'read').mockResolvedValue(undefined);
  const songIds = [...device.app.library.myMidiWithin('title', ''), ...device.catalogIds()];
  device.app.queue.setRepeat('all');
  device.app.player.playList(songIds, { startIndex: 0 });
  await device.wait(1000);
  expect([device.nowPlaying().status, read.mock.calls.length]).toEqual(['error', 1]);
});

test('Pause and Play during the next download start the piece as soon as it is there', async () => {
  const device = await playingThreePieces();
  device.app.settings.update({ pauseBetweenMs: 30_000 });
  device.backend.downloadMs = 2000;
  await device.wait(9500);
  device.app.player.pause();
  device.app.player.play();
  await device.wait(1400);
  expect(device.nowPlaying()).toMatchObject({ status: 'playing', title: 'D' });
});

test('the pause is kept when the next piece fails and is skipped', async () => {
  const device = await playingThreePieces();
  device.app.settings.update({ pauseBetweenMs: 5000 });
  device.backend.files.delete('catalog/midi/d.mid');
  await device.wait(15_000);
  const [last, first] = device.piano.strikes().slice(19);
  expect([first.key, Math.round((first.atMs - last.atMs) / 100)]).toEqual(['E4', 54]);
});
