import type { System } from '../../application/ports';
import { LONGEST_STALL_MS } from '../../playback/output';
import { every } from '../../runtime/clock';
import type { BrowserClock } from './clock';
import { runAlone } from './one-tab';
import { enterFullScreen, stayAwake } from './screen';

/**
 * A heartbeat keeps tasks coming while the music waits, so that a quiet spell is not taken for a
 * sleep.
 */
const HEARTBEAT_MS = 5000;

export function browserSystem(clock: BrowserClock): System {
  return {
    runAlone,

    onLifecycle(listener) {
      const subscription = new AbortController();
      // The listener captures, since `freeze` is sent to the document and does not bubble.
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

    stayAwake,
    enterFullScreen,

    // RxDB's Dexie storage remembers a failed open for the life of the page.
    restart: () => location.reload(),
  };
}
