import { createStore } from 'zustand/vanilla';
import type { Cancel, Clock } from '../runtime/clock';
import type { State } from '../runtime/state';

/** Leaves the screens time to answer a tap within 100 ms. */
export const LONGEST_HOLD_MS = 50;

/**
 * Drawing the screens and saving the queue take longer than starting most pieces, on the same
 * thread. So they hear of a start once its first notes are on their way, and then only once.
 */
export class NotesFirst {
  private readonly holding = createStore(() => false);
  private cancelLimit?: Cancel;

  /** `isStarting` is asked again whenever one of `sources` changes. */
  constructor(
    private readonly clock: Clock,
    sources: readonly State<unknown>[],
    private readonly isStarting: () => boolean,
  ) {
    for (const source of sources) source.subscribe(() => this.review());
  }

  /** Called just before a command that may start a piece. */
  hold(): void {
    if (this.holding.getState()) return;
    this.holding.setState(true);
    this.cancelLimit = this.clock.after(LONGEST_HOLD_MS, () => this.letGo());
    this.review();
  }

  /** `source`, for followers that can wait. Whoever asks is still told how things stand. */
  delaying<T>(source: State<T>): State<T> {
    const told = createStore(() => source.getState());
    const tell = (): void => {
      if (!this.holding.getState()) told.setState(source.getState(), true);
    };
    source.subscribe(tell);
    this.holding.subscribe(tell);
    return { ...source, subscribe: told.subscribe };
  }

  private review(): void {
    // Not at once, as a command passes through other states on its way.
    if (this.holding.getState()) queueMicrotask(() => this.isStarting() || this.letGo());
  }

  private letGo(): void {
    this.cancelLimit?.();
    this.holding.setState(false);
  }
}
