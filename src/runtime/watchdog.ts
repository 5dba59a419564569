import type { Cancel, Clock } from './clock';

export interface Watchdog {
  /** Starts the wait again. */
  restart(): void;
  readonly cancel: Cancel;
}

/** Calls `onSilence` once `limitMs` have passed without a restart. */
export function watchdog(clock: Clock, limitMs: number, onSilence: () => void): Watchdog {
  let cancel = clock.after(limitMs, onSilence);
  return {
    restart() {
      cancel();
      cancel = clock.after(limitMs, onSilence);
    },
    cancel: () => cancel(),
  };
}
