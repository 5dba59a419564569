/** Long, to spare the tests most of the roll's frames. */
const FRAME_MS = 100;

/** JavaScript's timers on a hand-driven clock. While frozen, those that fall due wait. */
export class JsTimers {
  frozen = false;
  overdue = [];
  cancels = new Map();
  lastId = 0;

  constructor(clock) {
    this.clock = clock;
  }

  start(id, delayMs, task) {
    const run = () => this.cancels.delete(id) && task();
    const fire = () => (this.frozen ? this.overdue.push(run) : run());
    this.cancels.set(id, this.clock.after(delayMs ?? 0, fire));
    return id;
  }

  repeat(id, periodMs, task) {
    return this.start(id, periodMs, () => {
      this.repeat(id, periodMs, task);
      task();
    });
  }

  clear = (id) => {
    this.cancels.get(id)?.();
    this.cancels.delete(id);
  };

  thaw() {
    this.frozen = false;
    for (const run of this.overdue.splice(0)) run();
  }

  /** As in a process that has just started. */
  install() {
    for (const id of this.cancels.keys()) this.clear(id);
    performance.now = () => this.clock.nowMs();
    Object.assign(globalThis, {
      setTimeout: (task, ms, ...args) => this.start(++this.lastId, ms, () => task(...args)),
      setInterval: (task, ms) => this.repeat(++this.lastId, ms, task),
      requestAnimationFrame: (task) =>
        this.start(++this.lastId, FRAME_MS, () => task(performance.now())),
      clearTimeout: this.clear,
      clearInterval: this.clear,
      cancelAnimationFrame: this.clear,
    });
  }
}
