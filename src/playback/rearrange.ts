import { arrangeInSteps } from '../music/arrange';
import type { Arrangement } from '../music/arrangement';
import type { Score } from '../music/score';
import type { Cancel, Clock } from '../runtime/clock';

/** About 100 KB of a file. Arranging more in one go could make a note late. */
const LONG_FROM_EVENTS = 32_768;

export const isLong = (score: Score): boolean => score.messages.length >= LONG_FROM_EVENTS;

/** Arranges one step at a time, and lets the notes that are due go out in between. */
export function arrangeBetweenNotes(
  clock: Clock,
  onDone: (arrangement: Arrangement) => void,
  ...request: Parameters<typeof arrangeInSteps>
): Cancel {
  const steps = arrangeInSteps(...request);
  function takeStep(): void {
    const step = steps.next();
    if (step.done) onDone(step.value);
    else cancel = clock.after(0, takeStep);
  }
  let cancel = clock.after(0, takeStep);
  return () => cancel();
}
