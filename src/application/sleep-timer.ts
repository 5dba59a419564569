import { createStore } from 'zustand/vanilla';
import { clamp } from '../runtime/clamp';
import type { Cancel, Clock } from '../runtime/clock';
import { follow, type State } from '../runtime/state';
import type { PlaybackSession } from './session/playback-session';
import { playsWhenReady } from './session/session-state';

const FADE_MS = 30_000;
const FADE_STEP_MS = 1000;
/** The date is read at least this often, in case the device has slept. */
const LONGEST_STEP_MS = 60_000;

export type SleepChoice =
  | { readonly kind: 'length'; readonly minutes: number }
  /** `atMs` is a date, counted as `Date.now()` counts. */
  | { readonly kind: 'time-of-day'; readonly atMs: number }
  | { readonly kind: 'end-of-piece' };

export interface SleepTimer {
  /** There is no choice while the timer is off. */
  readonly state: State<{ readonly choice?: SleepChoice }>;
  /** It is undefined unless the timer is set to a length or a time of day. */
  remainingMs(): number | undefined;
  /** Undefined turns the timer off. */
  set(choice: SleepChoice | undefined): void;
}

function lengthMsOf(choice: SleepChoice | undefined): number | undefined {
  if (choice?.kind === 'length') return choice.minutes * 60_000;
  return choice?.kind === 'time-of-day' ? choice.atMs - Date.now() : undefined;
}

export function createSleepTimer(session: PlaybackSession, clock: Clock): SleepTimer {
  const store = createStore<{ choice?: SleepChoice }>(() => ({}));
  // The clock stands still while a device sleeps, and the date can be set back, so both are kept.
  let deadline: { clockMs: number; dateMs: number } | undefined;
  let cancelStep: Cancel | undefined;

  function remainingMs(): number | undefined {
    if (!deadline) return undefined;
    return Math.max(0, Math.min(deadline.clockMs - clock.nowMs(), deadline.dateMs - Date.now()));
  }

  function step(): void {
    cancelStep?.();
    const leftMs = remainingMs();
    if (leftMs === undefined) return session.setFade(1);
    if (leftMs === 0) {
      session.pause();
      return set(undefined);
    }
    session.setFade(Math.min(1, leftMs / FADE_MS));
    const waitMs = clamp(leftMs - FADE_MS, FADE_STEP_MS, LONGEST_STEP_MS);
    cancelStep = clock.after(Math.min(waitMs, leftMs), step);
  }

  function set(choice: SleepChoice | undefined): void {
    const lengthMs = lengthMsOf(choice);
    deadline =
      lengthMs === undefined
        ? undefined
        : { clockMs: clock.nowMs() + lengthMs, dateMs: Date.now() + lengthMs };
    store.setState({ choice });
    session.setPausesAtEnd(choice?.kind === 'end-of-piece');
    step();
  }

  follow(session.state, 'pausesAtEnd', (pausesAtEnd) => {
    if (!pausesAtEnd && store.getState().choice?.kind === 'end-of-piece') {
      store.setState({ choice: undefined });
    }
  });
  // A timer that ran out while the device slept must not stop the music that is started afterwards.
  session.state.subscribe((now, before) => {
    if (!deadline || !playsWhenReady(now.phase) || playsWhenReady(before.phase)) return;
    if (remainingMs() === 0) set(undefined);
    else step();
  });

  return { state: store, remainingMs, set };
}
