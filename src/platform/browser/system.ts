import type { System } from '../../application/ports';
import { every, type Clock } from '../../runtime/clock';

const ONE_TAB = 'midi-piano-player';
const SLEEP_CHECK_MS = 200;
/** A longer gap between two checks means that the computer slept, or the tab was frozen. */
const SLEPT_AFTER_MS = 30_000;

export function browserSystem(clock: Clock): System {
  return {
    runAlone: (onWait) =>
      new Promise((resolve, reject) => {
        const otherTabs = new BroadcastChannel(ONE_TAB);
        // Reloading releases the keys and the lock, and puts this tab behind the one that asked.
        otherTabs.onmessage = () => location.reload();
        const holdUntilClosed = (): Promise<never> => {
          resolve();
          return new Promise(() => undefined);
        };
        navigator.locks
          .request(ONE_TAB, { ifAvailable: true }, (lock) => {
            if (lock) return holdUntilClosed();
            onWait(() => otherTabs.postMessage('make way'));
            return navigator.locks.request(ONE_TAB, holdUntilClosed);
          })
          .catch(reject);
      }),

    onLifecycle(listener) {
      const subscription = new AbortController();
      const on = (name: string, handler: () => void): void =>
        addEventListener(name, handler, { signal: subscription.signal });
      on('pagehide', () => listener('terminating'));
      on('online', () => listener('network-changed'));
      on('offline', () => listener('network-changed'));
      on('visibilitychange', () => document.hidden || listener('foreground'));

      // Only the date shows a sleep: on most systems `performance.now()` stands still through it.
      let checkedAt = Date.now();
      const stopChecking = every(clock, SLEEP_CHECK_MS, () => {
        if (Date.now() - checkedAt > SLEPT_AFTER_MS) listener('woke');
        checkedAt = Date.now();
      });

      return () => {
        subscription.abort();
        stopChecking();
      };
    },
  };
}
