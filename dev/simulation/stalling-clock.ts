import type { Cancel, Clock } from '../../src/runtime/clock';

/** A clock whose wake-ups can be held back, as a busy JavaScript thread holds them. */
export class StallingClock implements Clock {
  private stalledUntilMs = 0;

  constructor(private readonly clock: Clock) {}

  stall(forMs: number): void {
    this.stalledUntilMs = Math.max(this.stalledUntilMs, this.nowMs() + forMs);
  }

  nowMs(): number {
    return this.clock.nowMs();
  }

  after(delayMs: number, task: () => void): Cancel {
    const wake = (): void => {
      const stalledForMs = this.stalledUntilMs - this.nowMs();
      if (stalledForMs > 0) cancel = this.clock.after(stalledForMs, wake);
      else task();
    };
    let cancel = this.clock.after(delayMs, wake);
    return () => cancel();
  }
}
