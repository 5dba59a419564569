import { createStore } from 'zustand/vanilla';
import type { Clock } from '../runtime/clock';
import { pacer } from '../runtime/pacer';
import type { State } from '../runtime/state';

/** Each report redraws the screen, which costs more than a slice of the work. */
export const REPORT_EVERY_MS = 100;

export interface JobProgress {
  readonly job: 'saving' | 'moving' | 'deleting';
  readonly done: number;
  readonly total: number;
}

/** Runs commands on many songs a slice at a time, so that notes and taps can go in between. */
export class LongJobs {
  private readonly store = createStore<{ progress?: JobProgress }>(() => ({}));
  private readonly running = new Map<unknown, JobProgress>();
  /** The progress of the oldest job that is running. A job of one slice is too short to show. */
  readonly state: State<{ readonly progress?: JobProgress }> = this.store;

  /** `catchUp` has the slow steps that come between a long job and the redraw that `onEnd` causes. */
  constructor(
    private readonly clock: Clock,
    private readonly catchUp: readonly (() => unknown)[],
    private readonly onEnd: () => void,
  ) {}

  isBusy(): boolean {
    return this.running.size > 0;
  }

  /** Stops at the first slice that fails. */
  async run<Item>(
    job: JobProgress['job'],
    slices: readonly Item[][],
    work: (slice: Item[]) => Promise<unknown>,
  ): Promise<void> {
    const pace = pacer(this.clock);
    const total = slices.reduce((sum, slice) => sum + slice.length, 0);
    let done = 0;
    let reportAtMs = slices.length > 1 ? -Infinity : Infinity;
    try {
      for (const slice of slices) {
        if (this.clock.nowMs() >= reportAtMs) {
          reportAtMs = this.clock.nowMs() + REPORT_EVERY_MS;
          this.running.set(slices, { job, done, total });
          this.report();
        }
        await pace();
        await work(slice);
        done += slice.length;
      }
      for (const step of slices.length > 1 ? this.catchUp : []) {
        step();
        await pace();
      }
    } finally {
      if (this.running.delete(slices)) this.report();
      this.onEnd();
    }
  }

  private report(): void {
    this.store.setState({ progress: this.running.values().next().value });
  }
}
