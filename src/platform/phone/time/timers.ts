import { every, type Cancel, type Clock } from '../../../runtime/clock';

/** This is far above the ids that React Native gave to the timers set before now. */
const FIRST_ID = 2 ** 30;

type Handler = (...args: unknown[]) => void;

/**
 * Puts the global timers on `clock`, for the sake of libraries. RxDB waits on `setTimeout` when a
 * write lands during a query, which on a locked Android phone would be until it is unlocked.
 */
export function routeGlobalTimers(clock: Clock): void {
  const clearEarlier = globalThis.clearTimeout;
  const cancels = new Map<number, Cancel>();
  let nextId = FIRST_ID;

  function setTimeout(handler: Handler, delayMs?: number, ...args: unknown[]): number {
    const id = nextId++;
    const cancel = clock.after(Number(delayMs) || 0, () => {
      cancels.delete(id);
      handler(...args);
    });
    cancels.set(id, cancel);
    return id;
  }

  function setInterval(handler: Handler, periodMs?: number, ...args: unknown[]): number {
    const cancel = every(clock, Number(periodMs) || 0, () => handler(...args));
    cancels.set(nextId, cancel);
    return nextId++;
  }

  function clear(id: number): void {
    cancels.get(id)?.();
    if (!cancels.delete(id)) clearEarlier(id);
  }

  Object.assign(globalThis, { setTimeout, setInterval, clearTimeout: clear, clearInterval: clear });
}
