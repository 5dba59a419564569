import type { Cancel, Clock } from '../../src/runtime/clock';

interface Timer {
  readonly dueMs: number;
  readonly task: () => void;
}

const promisesSettled = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** A clock that moves only when told to, so that an hour of music takes no time. */
export class ManualClock implements Clock {
  private timeMs = 0;
  /** The pending timers, soonest first. */
  private timers: Timer[] = [];

  nowMs(): number {
    return this.timeMs;
  }

  after(delayMs: number, task: () => void): Cancel {
    const timer = { dueMs: this.timeMs + Math.max(0, delayMs), task };
    const later = this.timers.findIndex((other) => other.dueMs > timer.dueMs);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  get timerCount(): number {
    return this.timers.length;
  }

  /** Runs each timer that falls due, and lets the promises that it settles run before the next. */
  async advance(spanMs: number): Promise<void> {
    const untilMs = this.timeMs + spanMs;
    await promisesSettled();
    for (let timer = this.timers[0]; timer && timer.dueMs <= untilMs; timer = this.timers[0]) {
      this.timers.shift();
      this.timeMs = timer.dueMs;
      timer.task();
      await promisesSettled();
    }
    this.timeMs = untilMs;
  }
}
