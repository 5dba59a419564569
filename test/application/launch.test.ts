import { afterEach, expect, test, vi } from 'vitest';
import { createApp } from '../../src/application/create-app';
import { openDatabase } from '../../src/storage/open-database';
import { TestDevice } from '../support/test-app';
import { playingThreePieces, tune, withThreePieces } from './three-pieces';

afterEach(() => vi.unstubAllGlobals());

test('ending the app releases the keys; a relaunch restores everything, paused', async () => {
  const device = await playingThreePieces();
  device.app.queue.setShuffle(true);
  device.app.queue.setRepeat('all');
  device.app.player.adjust({ transpose: 2 });
  await device.wait(500);
  const queued = device.queued();
  device.signal('terminating');
  await device.wait(100);
  expect(device.piano.held()).toEqual([]);

  const app = await device.launch();
  expect(device.nowPlaying()).toMatchObject({ statusLine: 'Paused on Piano', positionMs: 1700 });
  expect(app.queue.state.getState()).toMatchObject({ shuffle: true, repeat: 'all' });
  expect([device.queued(), device.lockScreen]).toEqual([queued, undefined]);
  app.player.play();
  await device.wait(400);
  expect(device.piano.struck()).toEqual(['C4', 'C4', 'C4', 'D4', 'D4']);
  expect(app.library.history.plays()).toHaveLength(1);
});

test('after a relaunch, Play on the built-in sound waits for no sample', async () => {
  const device = await withThreePieces();
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(1210);
  device.signal('terminating');
  await device.wait(100);

  const app = await device.launch();
  await device.wait(1000);
  expect(device.nowPlaying().status).toBe('paused');
  device.ports.mixer.loadMs = 500;
  app.player.play();
  await device.wait(10);
  expect(device.nowPlaying().status).toBe('playing');
});

test('a database that will not open is reported, and can be tried again', async () => {
  const { ports } = new TestDevice();
  vi.spyOn(ports.storage, 'createStorageInstance').mockRejectedValueOnce(new Error('Disk error'));
  const launch = createApp(ports);
  await vi.waitUntil(() => launch.getState().status === 'failed', 20_000);
  expect(launch.getState().detail).toMatch(/Disk error/);
  launch.getState().retry();
  await vi.waitUntil(() => launch.getState().status === 'ready', 20_000);
});

test('analytics carry the install id and an event name, and stop at once on opting out', async () => {
  const fetch = vi.fn().mockRejectedValue(new TypeError('Network down'));
  vi.stubGlobal('fetch', fetch);
  const device = await withThreePieces({ analyticsUrl: '/analytics' });
  device.app.settings.update({ analyticsNoticeSeen: true });
  await device.connectPiano();
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(1210);
  await device.share('Private title.mid', tune('A4'));
  device.app.settings.update({ analytics: false });
  await device.wait(30_000);

  const { installId } = device.app.settings;
  expect(fetch.mock.calls.map(([url, { body }]) => [url, body])).toEqual(
    ['output_connected', 'play_started', 'import_done'].map((event) => [
      `/analytics?install=${installId}&event=${event}`,
      undefined,
    ]),
  );
  expect(device.toasts).toEqual([{ tone: 'info', text: 'Imported Private title' }]);
});

test('nothing is sent until the listener has seen the notice, also with settings from 1.1.0', async () => {
  const fetch = vi.fn();
  vi.stubGlobal('fetch', fetch);
  const device = await playingThreePieces({ analyticsUrl: '/analytics' });
  await device.finish(device.app.close());
  const database = await device.finish(openDatabase(device.ports));
  await device.finish(
    database.settings.put([{ id: 'settings', installId: 'old', analytics: true }]),
  );
  await device.finish(database.close());
  await device.launch();
  await device.share('Private title.mid', tune('A4'));
  expect([device.app.settings.installId, fetch.mock.calls]).toEqual(['old', []]);
});

test('with no address for analytics, nothing is sent', async () => {
  const fetch = vi.fn();
  vi.stubGlobal('fetch', fetch);
  await playingThreePieces();
  expect(fetch).not.toHaveBeenCalled();
});

test('the queue outlasts a launch with no cached catalog', async () => {
  const device = await playingThreePieces();
  await device.files.remove('catalog/index.jsonl');
  device.backend.offline = true;
  const app = await device.launch();
  device.backend.offline = false;
  await device.finish(app.catalog.refresh());
  expect(device.queued()).toEqual(['C', 'D', 'E']);
});

test.each([0, 2000])('resuming at %i ms after a relaunch is not another play', async (atMs) => {
  const device = await playingThreePieces();
  device.app.player.pause();
  device.app.player.seek(atMs);
  await device.wait(100);
  const app = await device.launch();
  app.player.play();
  await device.wait(1000);
  expect([device.nowPlaying().status, app.library.history.plays().length]).toEqual(['playing', 1]);
});
