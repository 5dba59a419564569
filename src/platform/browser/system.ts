import type { System } from '../../application/ports';
import { LONGEST_STALL_MS } from '../../playback/output';
import { every } from '../../runtime/clock';
import type { BrowserClock } from './clock';

const ONE_TAB = 'midi-piano-player';
/** Keeps tasks coming while the music waits, so that a quiet spell is not taken for a sleep. */
const HEARTBEAT_MS = 5000;

export function browserSystem(clock: BrowserClock): System {
  return {
    runAlone: (onWait) =>
      new Promise((resolve, reject) => {
        // Without one, a browser has neither locks nor hashes.
        if (!isSecureContext)
          throw new Error('This app needs an address that begins with https://');
        const otherTabs = new BroadcastChannel(ONE_TAB);
        // Reloading releases the keys and the lock, and puts this tab behind the one that asked.
        otherTabs.onmessage = () => location.reload();
        // A page back from the back-forward cache cannot be sure that it has been alone meanwhile.
        addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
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
      // Capturing, since `freeze` is sent to the document and does not bubble.
      const on = (name: string, handler: () => void): void =>
        addEventListener(name, handler, { capture: true, signal: subscription.signal });
      on('pagehide', () => listener('terminating'));
      on('freeze', () => listener('terminating'));
      on('online', () => listener('network-changed'));
      on('offline', () => listener('network-changed'));
      on('visibilitychange', () => document.hidden || listener('foreground'));
      return () => subscription.abort();
    },

    watchForSleep(onWoke) {
      // Only the date shows a sleep: on most systems `performance.now()` stands still through it.
      let awakeAt = Date.now();
      const stopBeating = every(clock, HEARTBEAT_MS, () => undefined);
      const stopChecking = clock.beforeEachTask(() => {
        if (Date.now() - awakeAt > LONGEST_STALL_MS) onWoke();
        awakeAt = Date.now();
      });
      return () => {
        stopBeating();
        stopChecking();
      };
    },

    // RxDB's Dexie storage remembers a failed open for the life of the page.
    restart: () => location.reload(),
  };
}
