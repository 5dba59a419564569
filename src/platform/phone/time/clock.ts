import { PianoSampler } from '../../../../modules/sampler';
import { clamp } from '../../../runtime/clamp';
import type { Clock } from '../../../runtime/clock';

/** A delay of days, or an infinite one, is cut to this so that native timers can count it. */
const LONGEST_TICK_MS = 3_600_000;

interface Timer {
  readonly dueMs: number;
  readonly fire: () => void;
}

/**
 * Android freezes JavaScript's timers whenever the app is in the background. So each wake-up is asked of
 * both a timer and the native tick, and the first to come serves. An app has one such clock.
 */
export function phoneClock(): Clock {
  // The real timers are captured now, as `routeGlobalTimers` later replaces them with this clock.
  const { setTimeout, clearTimeout } = globalThis;
  const nowMs = (): number => performance.now();
  const timers = new Set<Timer>();
  let tickAtMs = Infinity;

  function tickBy(dueMs: number): void {
    if (dueMs >= tickAtMs) return;
    tickAtMs = dueMs;
    PianoSampler.tickAfter(clamp(Math.ceil(dueMs - nowMs()), 0, LONGEST_TICK_MS));
  }

  function soonest(): Timer | undefined {
    let found: Timer | undefined;
    for (const timer of timers) if (!found || timer.dueMs < found.dueMs) found = timer;
    return found;
  }

  // One task for each tick, so that its promises run before the next task, as with real timers.
  PianoSampler.addListener('samplerTick', () => {
    tickAtMs = Infinity;
    try {
      const timer = soonest();
      if (timer && timer.dueMs <= nowMs()) timer.fire();
    } finally {
      tickBy(soonest()?.dueMs ?? Infinity);
    }
  });

  return {
    nowMs,
    after(delayMs, task) {
      const cancel = (): void => {
        timers.delete(timer);
        clearTimeout(timeout);
      };
      const fire = (): void => {
        cancel();
        task();
      };
      const timer = { dueMs: nowMs() + Math.max(0, delayMs), fire };
      const timeout = setTimeout(fire, delayMs);
      timers.add(timer);
      tickBy(timer.dueMs);
      return cancel;
    },
  };
}
