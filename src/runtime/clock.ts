/** Ends a timer or a subscription. Safe to call twice. */
export type Cancel = () => void;

/** Time and wake-ups that keep coming in a hidden tab and on a locked phone. */
export interface Clock {
  /** Milliseconds from an arbitrary start. Never runs backwards. */
  nowMs(): number;
  after(delayMs: number, task: () => void): Cancel;
}

/** With a delay of 0, this lets waiting work, such as notes that are due, run first. */
export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

export function every(clock: Clock, periodMs: number, task: () => void): Cancel {
  const run = (): void => {
    cancel = clock.after(periodMs, run);
    task();
  };
  let cancel = clock.after(periodMs, run);
  return () => cancel();
}
