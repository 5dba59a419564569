import { expect, test } from 'vitest';
import { sleep } from '../../src/runtime/clock';
import { tinyPack } from '../support/fake-mixer';
import { tune, withThreePieces } from './three-pieces';

const SLOW_MS = 60_000;

async function slowDevice() {
  const device = await withThreePieces();
  const { backend, ports } = device;
  backend.addSoundPack(tinyPack());
  backend.downloadMs = SLOW_MS;
  ports.system.stayAwake = () => {
    device.holdCount++;
    return () => device.holdCount--;
  };
  return Object.assign(device, { holdCount: 0 });
}

function importSlowly({ clock, receive }) {
  const bytes = tune('F4');
  const read = (from, to) => sleep(clock, SLOW_MS).then(() => bytes.slice(from, to));
  receive([{ name: 'Slow.mid', sizeBytes: bytes.length, read }]);
}

test.each([
  ["the Concert Grand's download", ({ app }) => app.grand.download()],
  ['Download All', (device) => device.app.downloadAll.start(device.catalogIds())],
  ['an import', importSlowly],
])('the screen stays on through %s, and no longer', async (_, start) => {
  const device = await slowDevice();
  start(device);
  await device.wait(SLOW_MS - 1);
  expect(device.holdCount).toBe(1);
  await device.wait(3 * SLOW_MS);
  await expect
    .poll(() => device.wait(10).then(() => device.holdCount), { timeout: 30_000 })
    .toBe(0);
});

test('a download that fails lets the screen lock', async () => {
  const device = await slowDevice();
  const download = device.app.grand.download();
  await device.wait(1000);
  device.backend.offline = true;
  expect(device.holdCount).toBe(1);
  await device.finish(download);
  expect([device.app.grand.state.getState().state, device.holdCount]).toEqual(['failed', 0]);
});
