import { describe, expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { routeGlobalTimers } from '../../src/platform/phone/time/timers';
import { every } from '../../src/runtime/clock';
import { clockContract } from '../contracts/clock';
import { lockedPhone } from './locked-phone';

vi.mock('../../modules/sampler', () => import('../support/fake-sampler-module'));

const finishingBy = (wait) => (work) => wait(1000).then(() => work);

describe.each(clockContract)('$name', ({ run }) => {
  test('on the manual clock', () => {
    const clock = new ManualClock();
    return run({ clock, finish: finishingBy((ms) => clock.advance(ms)) });
  });

  test('on a phone whose timers are frozen', () => {
    const { clock, wait } = lockedPhone();
    return run({ clock, finish: finishingBy(wait) });
  });
});

describe('the phone clock', () => {
  test('wakes the player on time with the timers frozen', async () => {
    const { clock, wait } = lockedPhone();
    const wokenAtMs = [];
    every(clock, 250, () => wokenAtMs.push(clock.nowMs()));
    await wait(1000);
    expect(wokenAtMs).toEqual([250, 500, 750, 1000]);
  });

  test('runs a task once, whether the timer or the tick comes first', async () => {
    const { clock, wait } = lockedPhone();
    const task = vi.fn();
    clock.after(100, task);
    vi.advanceTimersByTime(100);
    expect(task).toHaveBeenCalledTimes(1);
    clock.after(100, task);
    await wait(1000);
    vi.runAllTimers();
    expect(task).toHaveBeenCalledTimes(2);
  });

  test('goes on after a task throws', async () => {
    const { clock, wait } = lockedPhone();
    const next = vi.fn();
    clock.after(10, () => JSON.parse('{'));
    clock.after(20, next);
    await expect(wait(10)).rejects.toThrow(SyntaxError);
    await wait(10);
    expect(next).toHaveBeenCalledOnce();
  });

  test('asks again after a tick that comes early, and for none when nothing waits', async () => {
    const { clock, native, wait } = lockedPhone();
    const task = vi.fn();
    clock.after(100, task);
    native.tickAfter(99);
    await wait(99);
    expect(task).not.toHaveBeenCalled();
    const tickAfter = vi.spyOn(native, 'tickAfter');
    await wait(60_000);
    expect(task).toHaveBeenCalledOnce();
    expect(tickAfter).not.toHaveBeenCalled();
  });
});

describe('global timers on the phone clock', () => {
  test('fire, with their arguments, where the real ones stay frozen', async () => {
    const { clock, wait } = lockedPhone();
    const fired = [];
    const fire = (name) => fired.push(`${name} at ${clock.nowMs()}`);
    setTimeout(fire, 1, 'real');
    routeGlobalTimers(clock);
    setTimeout(fire, 20, 'timeout');
    setTimeout(fire, undefined, 'soon');
    clearTimeout(setTimeout(fire, 5, 'cleared'));
    const interval = setInterval(fire, 30, 'interval');
    await wait(70);
    clearInterval(interval);
    await wait(100);
    expect(fired).toEqual(['soon at 0', 'timeout at 20', 'interval at 30', 'interval at 60']);
  });

  test('still clear a timer that was set before', () => {
    const { clock } = lockedPhone();
    const earlier = setTimeout(() => undefined, 10);
    routeGlobalTimers(clock);
    clearTimeout(earlier);
    expect(vi.getTimerCount()).toBe(0);
  });
});
