import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { seeded } from '../support/seeded';
import { playingThreePieces } from './three-pieces';

/** Each is given the device and a number from 0 to 2. Only these ask for music. */
const STARTS = {
  play: ({ app }) => app.player.play(),
  playAt: ({ app }, n) => app.queue.playAt(n),
  playAll: (device, n) => device.app.player.playList(device.catalogIds(), { shuffle: n > 0 }),
  continueOnDevice: ({ app }) => app.outputs.continueOnDevice(),
};
const OTHERS = {
  pause: ({ app }) => app.player.pause(),
  stop: ({ app }) => app.player.stop(),
  next: ({ app }) => app.player.next(),
  previous: ({ app }) => app.player.previous(),
  seek: ({ app }, n) => app.player.seek(n * 4900),
  adjust: ({ app }, n) => app.player.adjust({ tempoPct: 100 + n * 50, transpose: n }),
  remove: ({ app }, n) => app.queue.removeAt(n),
  clear: ({ app }) => app.queue.clear(),
  add: (device, n) => device.app.queue.playNext(device.catalogIds()[n]),
  undo: ({ toasts }, n) => toasts.at(-1 - n)?.action?.run(),
  shuffle: ({ app }, n) => app.queue.setShuffle(n > 0),
  repeat: ({ app }, n) => app.queue.setRepeat(['off', 'all', 'one'][n]),
  pauseBetween: ({ app }, n) => app.settings.update({ pauseBetweenMs: n * 2000 }),
  autoReconnect: ({ app }, n) => app.settings.update({ autoReconnect: n > 0 }),
  connect: ({ app }) => void app.outputs.connect(PIANO),
  forget: ({ app }) => app.outputs.forget(PIANO.id),
  deviceSound: ({ app }) => app.outputs.selectDeviceSound('builtin'),
  power: ({ instrument }, n) => instrument.setPower(n > 0),
  offline: ({ backend }, n) => (backend.offline = n === 0),
  stall: ({ appClock }, n) => appClock.stall(n * 3000),
};
const ACTS = { ...STARTS, ...OTHERS };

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
    for (const [name, amount, waitMs] of steps) {
      const mayPlay = device.nowPlaying().wantsToPlay || name in STARTS;
      ACTS[name](device, amount);
      if (waitMs !== undefined) await device.wait(waitMs);
      const { wantsToPlay, status } = device.nowPlaying();
      expect(wantsToPlay && !mayPlay).toBe(false);
      if (status !== 'reconnecting') expect(/playing|loading/.test(status)).toBe(wantsToPlay);
      const { entries, unshuffled, shuffle } = app.queue.state.getState();
      expect(new Set(unshuffled)).toEqual(new Set(shuffle ? entries : []));
    }

    const isWaiting = () => device.nowPlaying().status === 'loading';
    for (let tries = 0; tries < 200 && isWaiting(); tries++) await device.wait(100);
    expect(isWaiting()).toBe(false);
    app.player.pause();
    await device.wait(100);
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
  await fc.assert(fc.asyncProperty(steps, property), seeded(20));
});
