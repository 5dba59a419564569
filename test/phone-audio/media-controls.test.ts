import { describe, expect, test, vi } from 'vitest';
import { DRAIN_MS, LINGER_MS } from '../../src/platform/phone/sound/mixer-engine';
import { sleep } from '../../src/runtime/clock';
import { mediaControlsContract } from '../contracts/media-controls';
import { lockedPhone } from './locked-phone';

vi.mock('../../modules/sampler', () => import('../support/fake-sampler-module'));

test.each(mediaControlsContract)('$name', ({ run }) => {
  const { controls, native, wait } = lockedPhone();
  return run({
    controls,
    shown: () => wait(0).then(() => native.nowPlaying),
    press: ({ kind, positionMs }) => native.press(kind, positionMs),
  });
});

async function phoneThatIs(activity) {
  const phone = lockedPhone();
  const commands = [];
  phone.controls.onCommand(({ kind }) => commands.push(kind));
  function become(next, thenWaitMs = 0) {
    phone.controls.show({
      title: 'Rag',
      durationMs: 9e4,
      positionMs: 0,
      activity: next,
    });
    return phone.wait(thenWaitMs);
  }
  await become(activity);
  return { ...phone, commands, become };
}

describe('the engine', () => {
  test('runs through a two-minute wait, in which the position stands still', async () => {
    const { native, become } = await phoneThatIs('playing');
    expect(native).toMatchObject({ engineRunning: true, nowPlaying: { rate: 1 } });
    await become('waiting', 120_000);
    expect(native).toMatchObject({ engineRunning: true, nowPlaying: { rate: 0, paused: false } });
  });

  test('outlasts a pause by over a second, and the session by ten minutes', async () => {
    const { native, become, wait } = await phoneThatIs('playing');
    await become('paused', 1100);
    expect(native).toMatchObject({ engineRunning: true, nowPlaying: { rate: 0 } });
    await wait(DRAIN_MS);
    expect(native).toMatchObject({ engineRunning: false, sessionOpen: true });
    await wait(LINGER_MS);
    expect(native.sessionOpen).toBe(false);
  });

  test('is not stopped by a pause that has been overtaken', async () => {
    const { native, become } = await phoneThatIs('playing');
    await become('paused', 10);
    await become('playing', LINGER_MS * 2);
    expect(native).toMatchObject({ engineRunning: true, sessionOpen: true });
  });

  test('starts again for a Play straight after the system has stopped it', async () => {
    const { native, become, commands } = await phoneThatIs('playing');
    native.unplugHeadphones();
    expect(commands).toEqual(['pause']);
    await become('paused', 10);
    await become('playing');
    expect(native.engineRunning).toBe(true);
  });

  test('does not start for a piece that is only shown as paused', async () => {
    const { native } = await phoneThatIs('paused');
    expect(native).toMatchObject({ engineRunning: false, sessionOpen: false });
  });

  test('is refused during a call, which pauses the music, and starts after it', async () => {
    const { native, become, commands } = await phoneThatIs('paused');
    vi.spyOn(console, 'warn').mockReturnValue();
    native.inCall = true;
    await become('waiting');
    expect(commands).toEqual(['pause']);
    await become('paused');
    native.inCall = false;
    await become('playing');
    expect(native.engineRunning).toBe(true);
  });

  test('is stopped only after a slow start has ended', async () => {
    const { native, clock, become } = await phoneThatIs('paused');
    const startEngine = native.startEngine.bind(native);
    native.startEngine = () => sleep(clock, 5000).then(startEngine);
    await become('playing');
    await become('paused', 6000);
    expect(native).toMatchObject({ engineRunning: false, sessionOpen: true });
  });

  test.each(['playing', 'paused'])('ends with a swipe from Recents while %s', async (activity) => {
    const { native, become, wait, commands } = await phoneThatIs('playing');
    await become(activity, 5000);
    native.press('dismiss');
    await wait(DRAIN_MS);
    expect(commands).toEqual(['pause']);
    expect(native).toMatchObject({ engineRunning: false, sessionOpen: false });
  });

  test('lets a release drain when the queue is cleared, and then ends', async () => {
    const { native, controls, wait } = await phoneThatIs('playing');
    controls.show(undefined);
    await wait(1100);
    expect(native.engineRunning).toBe(true);
    await wait(DRAIN_MS);
    expect(native).toMatchObject({ engineRunning: false, sessionOpen: false });
  });
});
