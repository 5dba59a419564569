import { expect, onTestFinished, test, vi } from 'vitest';
import { routeGlobalTimers } from '../../src/platform/phone/time/timers';
import { msOf } from '../support/measure-sound';
import { melody, midiFile } from '../support/midi-file';
import { TestDevice } from '../support/test-app';
import { lockedPhone } from './locked-phone';

vi.mock('../../modules/sampler', () => import('../support/fake-sampler-module'));

/** Longer than the player feeds ahead. */
const SCALE = midiFile(melody('C4 D4 E4 F4 G4 A4 B4 C5', { everyMs: 1000 }));

/** The whole app on the phone's audio ports, with two pieces that have yet to be downloaded. */
async function playingWhileLocked({ onPiano = false } = {}) {
  const device = new TestDevice();
  const { native, clock, mixer, controls } = lockedPhone({
    time: device.clock,
    files: device.files,
  });
  routeGlobalTimers(clock);
  Object.assign(device.ports, { clock, mixer, mediaControls: controls });
  device.backend.downloadMs = 3000;
  for (const id of ['first', 'second']) device.backend.addPiece(id, SCALE);
  const app = await device.launch();
  onTestFinished(() => device.finish(app.close()));
  if (onPiano) await device.connectPiano();
  app.player.playList(device.catalogIds(), { startIndex: 0 });
  const onsetsMs = () =>
    native.commands.filter(({ kind }) => kind === 'start').map(({ atFrame }) => msOf(atFrame));
  return { device, native, onsetsMs };
}

test('device sound keeps time, downloads the next piece, and rests at the end', async () => {
  const { device, native, onsetsMs } = await playingWhileLocked();
  const stopEngine = vi.spyOn(native, 'stopEngine');
  await device.wait(20_000);
  expect(native.nowPlaying).toMatchObject({ title: 'second', paused: false });
  expect(stopEngine).not.toHaveBeenCalled();
  await device.wait(20_000);
  expect(native.engineRunning).toBe(false);
  expect(onsetsMs()).toHaveLength(16);
  const [firstMs, ...laterMs] = onsetsMs().slice(8);
  laterMs.forEach((atMs, index) => expect(atMs - firstMs).toBeCloseTo((index + 1) * 1000, 1));
});

test('an unplug pauses, and Play on the lock screen loses and repeats no note', async () => {
  const { device, native, onsetsMs } = await playingWhileLocked();
  await device.wait(5500);
  native.unplugHeadphones();
  await device.wait(60_000);
  expect(native).toMatchObject({ engineRunning: false, nowPlaying: { paused: true } });
  native.press('play');
  await device.wait(40_000);
  expect(onsetsMs()).toHaveLength(16);
});

test('on a piano the engine runs too, the lock screen skips, and a call lifts every key', async () => {
  const { device, native } = await playingWhileLocked({ onPiano: true });
  await device.wait(5500);
  native.press('next');
  await device.wait(5700);
  expect(native).toMatchObject({ engineRunning: true, nowPlaying: { title: 'second' } });
  expect(device.piano.held()).not.toEqual([]);
  native.takeCall();
  await device.wait(300);
  expect(device.piano.held()).toEqual([]);
  expect(device.nowPlaying().status).toBe('paused');
});

test.each([false, true])(
  'Play during a call stays paused on its piece (piano: %s)',
  async (onPiano) => {
    const { device, native } = await playingWhileLocked({ onPiano });
    await device.wait(5500);
    native.takeCall();
    await device.wait(5000);
    device.toasts.length = 0;
    vi.spyOn(console, 'warn').mockReturnValue();
    native.press('play');
    await device.wait(5000);
    expect(device.nowPlaying()).toMatchObject({ status: 'paused', title: 'first' });
    expect(device.piano.held()).toEqual([]);
    expect(device.toasts).toEqual([]);
  },
);
