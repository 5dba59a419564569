import type { Cancel, Clock } from '../../runtime/clock';

// A hidden tab's own timers fire once a second or less. A worker's are not held back.
const WORKER_SOURCE = `
const timers = new Map();
onmessage = ({ data: { id, delayMs } }) => {
  clearTimeout(timers.get(id));
  timers.delete(id);
  const fire = () => timers.delete(id) && postMessage(id);
  if (delayMs !== undefined) timers.set(id, setTimeout(fire, delayMs));
};`;

export interface BrowserClock extends Clock {
  /** `check` runs ahead of every task, and may cancel it. */
  beforeEachTask(check: () => void): Cancel;
}

/** Its time is `performance.now()`, in which Web MIDI takes its timestamps. */
export function browserClock(): BrowserClock {
  const source = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(source));
  const tasks = new Map<number, () => void>();
  const checks = new Set<() => void>();
  let lastId = 0;

  worker.onmessage = ({ data: id }: MessageEvent<number>) => {
    for (const check of checks) check();
    const task = tasks.get(id);
    tasks.delete(id);
    task?.();
  };

  return {
    nowMs: () => performance.now(),
    after(delayMs, task) {
      const id = ++lastId;
      tasks.set(id, task);
      worker.postMessage({ id, delayMs: Math.ceil(delayMs) });
      return () => {
        if (tasks.delete(id)) worker.postMessage({ id });
      };
    },
    beforeEachTask(check) {
      checks.add(check);
      return () => checks.delete(check);
    },
  };
}
