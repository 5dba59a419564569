import type { QueueState } from '../../../playback/queue';

/**
 * Played entries are folded away, so that the current one is right under the player even when it is
 * thousands down. A fold is made at the entry that was then current.
 */
export interface Fold {
  readonly index: number;
  readonly key: number | undefined;
  /** How many entries at the top of the queue are out of sight. */
  readonly hidden: number;
}

/** The current entry moves no further than this when rows near it are rearranged. */
const NEARBY_ROWS = 5;
const FIRST_UNFOLDING = 10;

export const foldAt = (index: number, key: Fold['key']): Fold => ({
  index,
  key,
  hidden: Math.max(0, index),
});

/** Follows the current entry, but not while the listener is down in the list, where rows would jump. */
export function refold(fold: Fold, index: number, key: Fold['key'], atTop: boolean): Fold {
  const movedOn = key !== fold.key || Math.abs(index - fold.index) > NEARBY_ROWS;
  const hidesCurrent = Math.max(0, index) < fold.hidden;
  return hidesCurrent || (atTop && movedOn) ? foldAt(index, key) : fold;
}

/** Shows ten times as many each time, so that a few presses reach the top of any queue. */
export function unfolded(fold: Fold): Fold {
  const shown = Math.max(FIRST_UNFOLDING, (fold.index - fold.hidden) * 10);
  return { ...fold, hidden: Math.max(0, fold.index - shown) };
}

/** The queue was replaced, and not only edited: neither state holds the other's current entry. */
export function isNewQueue(now: QueueState, before: QueueState): boolean {
  const holdsCurrentOf = (one: QueueState, other: QueueState): boolean =>
    one.entries.includes(other.entries[other.currentIndex]!);
  return !holdsCurrentOf(now, before) && !holdsCurrentOf(before, now);
}
