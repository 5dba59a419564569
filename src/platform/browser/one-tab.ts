import type { System } from '../../application/ports';

const ONE_TAB = 'midi-piano-player';
/** A running tab makes way within a moment. One that has not by now is frozen or stuck. */
const MAKE_WAY_MS = 4000;

const databases = new Set<{ close(): void }>();

/**
 * A tab that was taken over while frozen runs on for a moment when it wakes. Closing its databases
 * keeps its unfinished work, such as a delete, from overwriting what the other tab has saved since.
 */
export function closeWhenTakenOver(database: { close(): void }): void {
  databases.add(database);
}

/** One tab at a time holds a lock, and with it the library and the piano. */
export const runAlone: System['runAlone'] = (onWait) =>
  new Promise((resolve, reject) => {
    // Without a secure address, a browser has neither locks nor hashes.
    if (!isSecureContext) throw new Error('This app needs an address that begins with https://');
    const otherTabs = new BroadcastChannel(ONE_TAB);
    // Reloading releases the keys and the lock, and puts this tab behind the one that asked.
    otherTabs.onmessage = () => location.reload();
    // A page back from the back-forward cache cannot be sure that it has been alone meanwhile.
    addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

    const waiting = new AbortController();
    let hasLock = false;

    function request(options: LockOptions): void {
      navigator.locks.request(ONE_TAB, options, holdOrWait).catch((error: unknown) => {
        if (options.signal?.aborted) return;
        if (!hasLock) return reject(error);
        // A tab that loses the lock was frozen, and another tab has taken over meanwhile.
        location.reload();
        for (const database of databases) database.close();
      });
    }

    async function holdOrWait(lock: Lock | null): Promise<void> {
      if (!lock) {
        request({ signal: waiting.signal });
        return onWait(takeOver);
      }
      hasLock = true;
      resolve();
      await new Promise(() => undefined);
    }

    function takeOver(): void {
      otherTabs.postMessage('make way');
      setTimeout(() => {
        if (hasLock || waiting.signal.aborted) return;
        waiting.abort();
        request({ steal: true });
      }, MAKE_WAY_MS);
    }

    request({ ifAvailable: true });
  });
