import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { isStrike } from '../../src/music/message';
import { seeded } from '../support/seeded';
import { playingThreePieces } from './three-pieces';

const ABSENT = ['usb', 'bluetooth'].map((transport) => ({ id: 'organ', name: 'Organ', transport }));

/** Each is given the device and a number from 0 to 2. Only these ask for music. */
const STARTS = {
  play: ({ app }) => app.player.play(),
  playAt: ({ app }, n) => app.queue.playAt(n),
  playAll: (device, n) => device.app.player.playList(device.catalogIds(), { shuffle: n > 0 }),
  continueOnDevice: ({ app }) => app.outputs.continueOnDevice(),
  finishSetup: ({ app }) => app.outputs.finishSetup(),
  undo: ({ toasts }, n) => toasts.at(-1 - n)?.action?.run(),
};
const OTHERS = {
  pause: ({ app }) => app.player.pause(),
  stop: ({ app }) => app.player.stop(),
  next: ({ app }) => app.player.next(),
  previous: ({ app }) => app.player.previous(),
  seek: ({ app }, n) => app.player.seek(n * 4900),
  adjust: ({ app }, n) => app.player.adjust({ tempoPct: 100 + n * 50, transpose: n }),
  remove: (device, n) => device.unqueue(n),
  clear: ({ app }) => app.queue.clear(),
  add: (device, n) => device.app.queue.playNext([device.catalogIds()[n]]),
  move: ({ app }, n) => app.queue.move(n, 0),
  shuffle: ({ app }, n) => app.queue.setShuffle(n > 0),
  repeat: ({ app }, n) => app.queue.setRepeat(['off', 'all', 'one'][n]),
  pauseBetween: ({ app }, n) => app.settings.update({ pauseBetweenMs: n * 2000 }),
  autoReconnect: ({ app }, n) => app.settings.update({ autoReconnect: n > 0 }),
  connect: ({ app }) => void app.outputs.connect(PIANO),
  connectAbsent: ({ app }, n) => void app.outputs.connect(ABSENT[n % 2]),
  forget: ({ app }) => app.outputs.forget(PIANO.id),
  deviceSound: ({ app }) => app.outputs.selectDeviceSound('builtin'),
  power: ({ instrument }, n) => instrument.setPower(n > 0),
  offline: ({ backend }, n) => (backend.offline = n === 0),
  forbidden: ({ backend }, n) => (backend.forbidden = n === 0),
  wrongBytes: ({ backend }, n) => (backend.corruptDownloads = 2 * n),
  slowBackend: ({ backend }, n) => (backend.downloadMs = n * 4000),
  stall: ({ appClock }, n) => appClock.stall(n * 3000),
};
const ACTS = { ...STARTS, ...OTHERS };

/** These ask for the music where the screen then shows it. The last three only move it there. */
const ASKS = [...Object.keys(STARTS), 'next', 'previous', 'connect'];

/**
 * Counts the strikes that the piano is sent without the listener having asked for music there. A
 * request ends when the music pauses or moves to the device, and none counts while the device sound
 * is the listener's choice.
 */
function watchPiano(device) {
  const { app, instrument } = device;
  const watch = { isAsked: true, choseDevice: false, unaskedCount: 0 };
  function review() {
    const isOnDevice = app.outputs.state.getState().link.status === 'none';
    if (isOnDevice || !device.nowPlaying().playWhenReady) watch.isAsked = false;
  }
  app.player.state.subscribe(review);
  app.outputs.state.subscribe(review);
  instrument.log.push = (sent) => {
    if (isStrike(sent.message) && (!watch.isAsked || watch.choseDevice)) watch.unaskedCount++;
    return Array.prototype.push.call(instrument.log, sent);
  };
  return Object.assign(watch, {
    after(name) {
      if (name === 'deviceSound' || name === 'connect') watch.choseDevice = name !== 'connect';
      if (ASKS.includes(name)) watch.isAsked = true;
      review();
    },
  });
}

const step = fc.tuple(
  fc.constantFrom(...Object.keys(ACTS)),
  fc.nat(2),
  fc.constantFrom(undefined, 0, 20, 150, 1000, 9000),
);

test('in any order of commands and mishaps, nothing starts unasked, hangs or stays down', async () => {
  const property = async (steps) => {
    const device = await playingThreePieces();
    const { app, piano } = device;
    device.backend.downloadMs = 500;
    device.mixer.loadMs = 100;
    device.instrument.searchable = ['bluetooth'];
    const watch = watchPiano(device);
    for (const [name, amount, waitMs] of steps) {
      const mayPlay = device.nowPlaying().playWhenReady || name in STARTS;
      ACTS[name](device, amount);
      watch.after(name);
      if (waitMs !== undefined) await device.wait(waitMs);
      const { playWhenReady, status } = device.nowPlaying();
      expect(playWhenReady && !mayPlay).toBe(false);
      expect(watch.unaskedCount).toBe(0);
      if (status !== 'reconnecting') expect(/playing|loading/.test(status)).toBe(playWhenReady);
      const { entries, unshuffled, shuffle } = app.queue.state.getState();
      expect(new Set(unshuffled)).toEqual(new Set(shuffle ? entries : []));
    }

    const isWaiting = () => device.nowPlaying().status === 'loading';
    for (let tries = 0; tries < 200 && isWaiting(); tries++) await device.wait(300);
    expect(isWaiting()).toBe(false);
    app.player.pause();
    await device.wait(100);
    expect(watch.unaskedCount).toBe(0);
    if (app.outputs.state.getState().link.status === 'connected') expect(piano.held()).toEqual([]);

    const place = () => [
      device.queued(),
      device.nowPlaying().title,
      device.app.player.positionMs(),
    ];
    const left = place();
    await device.launch();
    expect(place()).toEqual(left);
  };
  const steps = fc.array(step, { maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, property), seeded(40));
});
