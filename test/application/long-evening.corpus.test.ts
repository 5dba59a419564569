import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
import { seededRandom } from '../../dev/tools/station/simulate';
import { THEME_NAMES } from '../../src/library/browse/themes';
import { builtCatalog } from '../support/built-catalog';
import { seeded } from '../support/seeded';
import { TestDevice } from '../support/test-app';

const HOUR_MS = 3_600_000;

function heapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed;
}

async function during(device, ms, set) {
  set(true);
  await device.wait(ms);
  set(false);
}

/** The music stops if a piece that the listener chose fails, or if three in a row do. */
async function playOn(device, failuresToStop) {
  for (let tries = 0; tries < 60 && device.nowPlaying().status !== 'playing'; tries++) {
    if (device.nowPlaying().status === 'error') {
      expect(device.toasts.length, device.nowPlaying().statusLine).toBeGreaterThanOrEqual(
        failuresToStop,
      );
      device.app.player.next();
      device.app.player.play();
    }
    await device.wait(500);
  }
}

const previous = ({ app }) => app.player.previous();

/** Each is given the device and a number from 0 to 1. */
const MISHAPS = [
  (device, n) => during(device, n * 110_000, (off) => device.instrument.setPower(!off)),
  ({ appClock }, n) => appClock.stall(n * 8000),
  (device, n) => during(device, n * 200_000, (on) => (device.backend.offline = on)),
  ({ backend }, n) => (backend.corruptDownloads = Math.ceil(n * 5)),
  ({ backend }, n) => backend.files.delete([...backend.files.keys()].at(n * 900)),
  ({ app }) => app.player.next(),
  previous,
  ({ app }, n) => app.player.seek(n * app.player.state.getState().durationMs),
  ({ app }, n) => app.outputs.setPianoVolume(PIANO.id, n * 150),
  ({ app }, n) => app.player.adjust({ tempoPct: Math.round(50 + n * 150) }),
  ({ app }, n) => app.player.adjust({ expression: n < 0.5 ? 'light' : 'full' }),
  ({ app }, n) => app.stations.play(THEME_NAMES[Math.round(n * (THEME_NAMES.length - 1))]),
  async (device, n) => {
    device.app.outputs.selectDeviceSound('builtin');
    await device.wait(n * 20_000);
    await device.connectPiano();
  },
];

test('24 hours of performed stations through mishaps: nothing left down, no lasting stop, flat memory', async () => {
  const device = new TestDevice();
  // RxDB remembers each write for a minute by the date. A spy would itself remember every call.
  const realNow = Date.now;
  Date.now = () => realNow() + Math.round(device.clock.nowMs());
  onTestFinished(() => void (Date.now = realNow));
  const realRandom = Math.random;
  Math.random = seededRandom(seeded().seed);
  onTestFinished(() => void (Math.random = realRandom));
  for (const { record, bytes } of await builtCatalog()) {
    device.backend.addPiece(record.catalogId, bytes, record);
  }
  device.backend.downloadMs = 400;
  const app = await device.launch();
  await device.connectPiano();
  app.stations.play(THEME_NAMES[0]);

  const step = fc.tuple(fc.nat(120_000), fc.constantFrom(...MISHAPS), fc.nat(1000));
  const steps = fc.sample(fc.noBias(step), { ...seeded(), numRuns: 5000 });
  const heaps = [];
  let performedCount = 0;
  for (let hour = 1; hour <= 24; hour++) {
    while (device.clock.nowMs() < hour * HOUR_MS) {
      const [quietMs, mishap, amount] = steps.pop();
      await device.wait(quietMs);
      if (device.nowPlaying().status === 'error') await playOn(device, 3);
      await mishap(device, amount / 1000);
      await device.wait(10_000);
      await playOn(device, mishap === previous ? 1 : 3);
      expect(device.nowPlaying().statusLine, `after ${mishap}`).toBe('Playing on Piano');
      expect(app.stations.state.getState().name, `after ${mishap}`).toBeDefined();
      if (device.nowPlaying().isPerformed) performedCount++;

      app.player.pause();
      await device.wait(100);
      expect(device.piano.held(), `after ${mishap}`).toEqual([]);
      for (const record of [device.instrument.log, device.mixer.commands, device.toasts]) {
        record.length = 0;
      }
      app.player.play();
    }
    heaps.push(heapBytes());
  }
  const megabytes = heaps.map((bytes) => (bytes / 1e6).toFixed(1));
  const mishapCount = 5000 - steps.length;
  console.log(`${mishapCount} mishaps, ${performedCount} of them in performed pieces.`);
  console.log('Heap each hour, in MB:', megabytes.join(' '));
  // The other pieces are performances already.
  expect(performedCount).toBeGreaterThan(mishapCount / 3);
  expect(device.queued().length).toBeLessThan(120);
  expect(device.clock.timerCount).toBeLessThan(10);
  // The first hours fill caches. After them only new downloads and adjustments are meant to stay.
  expect(heaps.at(-1) - heaps[11]).toBeLessThan(1.5e6);
});
