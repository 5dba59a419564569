import { afterEach, expect, test, vi } from 'vitest';
import { browserSystem } from '../../src/platform/browser/system';
import { withThreePieces } from './three-pieces';

afterEach(() => {
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

/** The app with the browser's system port, just over a second into C on the piano. */
async function playingInPage() {
  const page = new EventTarget();
  vi.stubGlobal('addEventListener', page.addEventListener.bind(page));
  const device = await withThreePieces();
  const checks = new Set();
  const clock = {
    nowMs: () => device.clock.nowMs(),
    after(delayMs, task) {
      const steps = [() => checks.forEach((check) => check()), task];
      const cancels = steps.map((step) => device.clock.after(delayMs, step));
      return () => cancels.forEach((cancel) => cancel());
    },
    beforeEachTask(check) {
      checks.add(check);
      return () => checks.delete(check);
    },
  };
  Object.assign(device.ports, { clock, system: browserSystem(clock) });
  device.instrument.clock = clock;
  await device.launch();
  await device.connectPiano();
  device.app.player.playList(device.catalogIds(), { startIndex: 0 });
  await device.wait(1300);
  return { device, page };
}

/** The date moves on, and the clock does not. */
const sleepAnHour = () => vi.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 3_600_000);

test.each(['pagehide', 'freeze'])('%s lifts the keys at once', async (name) => {
  const { device, page } = await playingInPage();
  expect(device.piano.held()).toEqual(['C4']);
  page.dispatchEvent(new Event(name));
  expect([device.piano.held(), device.nowPlaying().status]).toEqual([[], 'paused']);
});

test('a computer that wakes strikes not one more key', async () => {
  const { device } = await playingInPage();
  await device.wait(105);
  sleepAnHour();
  await device.wait(5000);
  expect([device.piano.struck().length, device.piano.held()]).toEqual([3, []]);
});

test('a piano that was dropped before a sleep does not resume after it', async () => {
  const { device } = await playingInPage();
  device.instrument.setPower(false);
  await device.wait(1000);
  sleepAnHour();
  device.instrument.setPower(true);
  await device.wait(5000);
  expect([device.piano.struck().length, device.nowPlaying().status]).toEqual([3, 'paused']);
});

test('a paused app asks for no wake-ups, and Play works after a sleep', async () => {
  const { device } = await playingInPage();
  device.app.player.pause();
  expect(device.clock.timerCount).toBe(0);
  sleepAnHour();
  device.app.player.play();
  await device.wait(1000);
  expect(device.nowPlaying().status).toBe('playing');
});
