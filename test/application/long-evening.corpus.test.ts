import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { PIANO } from '../../dev/simulation/rig';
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

/** Each is given the device and a number from 0 to 1. The music must come back by itself. */
const MISHAPS = [
  (device, n) => during(device, n * 110_000, (off) => device.instrument.setPower(!off)),
  ({ appClock }, n) => appClock.stall(n * 8000),
  (device, n) => during(device, n * 200_000, (on) => (device.backend.offline = on)),
  ({ backend }, n) => (backend.corruptDownloads = Math.ceil(n * 5)),
  ({ backend }, n) => backend.files.delete([...backend.files.keys()].at(n * 900)),
  ({ app }) => app.player.next(),
  ({ app }) => app.player.previous(),
  ({ app }, n) => app.player.seek(n * app.player.state.getState().durationMs),
  ({ app }, n) => app.outputs.setPianoVolume(PIANO.id, n * 150),
  ({ app }, n) => app.player.adjust({ tempoPct: Math.round(50 + n * 150) }),
  async (device, n) => {
    device.app.outputs.selectDeviceSound('builtin');
    await device.wait(n * 20_000);
    await device.connectPiano();
  },
];

test('24 hours of shuffle through mishaps: nothing left down, no lasting stop, flat memory', async () => {
  const device = new TestDevice();
  // RxDB remembers each write for a minute by the date. A spy would itself remember every call.
  const realNow = Date.now;
  Date.now = () => realNow() + Math.round(device.clock.nowMs());
  onTestFinished(() => void (Date.now = realNow));
  for (const { record, bytes } of await builtCatalog()) {
    device.backend.addPiece(record.catalogId, bytes, record);
  }
  device.backend.downloadMs = 400;
  const app = await device.launch();
  await device.connectPiano();
  app.queue.setRepeat('all');
  app.player.playList(device.catalogIds(), { shuffle: true });

  const step = fc.tuple(fc.nat(120_000), fc.constantFrom(...MISHAPS), fc.nat(1000));
  const steps = fc.sample(fc.noBias(step), { ...seeded(), numRuns: 5000 });
  const heaps = [];
  for (let hour = 1; hour <= 24; hour++) {
    while (device.clock.nowMs() < hour * HOUR_MS) {
      const [quietMs, mishap, amount] = steps.pop();
      await device.wait(quietMs);
      await mishap(device, amount / 1000);
      await device.wait(10_000);
      for (let tries = 0; tries < 60 && device.nowPlaying().status !== 'playing'; tries++) {
        await device.wait(500);
      }
      expect(device.nowPlaying().statusLine, `after ${mishap}`).toBe('Playing on Piano');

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
  console.log(`${5000 - steps.length} mishaps. Heap each hour, in MB:`, megabytes.join(' '));
  expect(device.clock.timerCount).toBeLessThan(10);
  // The first hours fill caches. After them only new downloads and adjustments are meant to stay.
  expect(heaps.at(-1) - heaps[11]).toBeLessThan(1.5e6);
});
