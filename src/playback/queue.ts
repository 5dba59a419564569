import { createStore } from 'zustand/vanilla';
import { groupBy } from '../runtime/grouping';
import type { State } from '../runtime/state';
import type { Repeat } from '../storage/records';

export interface QueueEntry {
  /** Unique in the queue, which may hold a song twice. */
  readonly key: number;
  readonly songId: string;
}

export interface QueueState {
  /** In playing order. */
  readonly entries: readonly QueueEntry[];
  /** -1 when the queue is empty. */
  readonly currentIndex: number;
  readonly shuffle: boolean;
  /** While shuffled, the order to go back to; otherwise empty. */
  readonly unshuffled: readonly QueueEntry[];
  readonly repeat: Repeat;
}

export const EMPTY_QUEUE: QueueState = {
  entries: [],
  currentIndex: -1,
  shuffle: false,
  unshuffled: [],
  repeat: 'off',
};

/** What plays next. It holds the order and the cursor, and plays nothing itself. */
export class Queue {
  private readonly store = createStore<QueueState>(() => EMPTY_QUEUE);
  readonly state: State<QueueState> = this.store;
  private nextKey = 0;

  /** `workOf` names the work that a song is a movement of, so that shuffling keeps it whole. */
  constructor(
    private readonly workOf: (songId: string) => string | undefined,
    private readonly random: () => number = Math.random,
  ) {}

  current(): QueueEntry | undefined {
    const { entries, currentIndex } = this.store.getState();
    return entries[currentIndex];
  }

  restore(state: QueueState): void {
    for (const { key } of state.entries) this.nextKey = Math.max(this.nextKey, key + 1);
    this.store.setState(state);
  }

  /** With no `startIndex`, a shuffled queue starts anywhere. */
  replace(songIds: readonly string[], shuffle: boolean, startIndex?: number): void {
    const entries = songIds.map((songId) => this.entryOf(songId));
    this.order(entries, shuffle, startIndex === undefined ? undefined : entries[startIndex]);
  }

  setShuffle(shuffle: boolean): void {
    const state = this.store.getState();
    if (shuffle === state.shuffle) return;
    this.order(shuffle ? state.entries : state.unshuffled, shuffle, this.current());
  }

  setRepeat(repeat: Repeat): void {
    this.store.setState({ repeat });
  }

  /** An index past either end wraps around. */
  goTo(index: number): void {
    const { length } = this.store.getState().entries;
    if (length > 0) this.store.setState({ currentIndex: (index + length) % length });
  }

  insert(songId: string, index: number): void {
    const { entries, unshuffled, shuffle } = this.store.getState();
    const entry = this.entryOf(songId);
    // Unshuffled, it stays last if it was put last, and otherwise follows the same neighbour.
    const home =
      index >= entries.length ? unshuffled.length : unshuffled.indexOf(entries[index - 1]!) + 1;
    this.put(inserted(entries, index, [entry]), this.current(), {
      unshuffled: shuffle ? inserted(unshuffled, home, [entry]) : unshuffled,
    });
  }

  move(from: number, to: number): void {
    const { entries } = this.store.getState();
    const moved = entries[from];
    if (!moved || !entries[to]) return;
    const others = entries.filter((entry) => entry !== moved);
    this.put(inserted(others, to, [moved]), this.current());
  }

  /** The cursor moves on from a removed entry. Returns whether that took it past the end. */
  remove(goes: (entry: QueueEntry) => boolean): boolean {
    const { entries, currentIndex, unshuffled } = this.store.getState();
    const stays = (entry: QueueEntry): boolean => !goes(entry);
    if (entries.every(stays)) return false;
    const current = entries.slice(currentIndex).find(stays);
    this.put(entries.filter(stays), current, { unshuffled: unshuffled.filter(stays) });
    return current === undefined;
  }

  /** Returns removed entries to the places that they had in `before`. The cursor stays where it is. */
  putBack(before: QueueState, returns: (entry: QueueEntry) => boolean): void {
    const { entries, unshuffled, shuffle } = this.store.getState();
    const present = new Set(entries);
    const isMissing = (entry: QueueEntry): boolean => returns(entry) && !present.has(entry);
    const mended = (now: readonly QueueEntry[], then: readonly QueueEntry[]): QueueEntry[] =>
      inserted(now, then.findIndex(isMissing), then.filter(isMissing));
    this.put(mended(entries, before.entries), this.current(), {
      unshuffled: shuffle
        ? mended(unshuffled, before.shuffle ? before.unshuffled : before.entries)
        : [],
    });
  }

  private entryOf(songId: string): QueueEntry {
    return { key: this.nextKey++, songId };
  }

  private order(entries: readonly QueueEntry[], shuffle: boolean, current?: QueueEntry): void {
    this.put(shuffle ? this.shuffled(entries, current) : entries, current, {
      shuffle,
      unshuffled: shuffle ? entries : [],
    });
  }

  private put(entries: readonly QueueEntry[], current?: QueueEntry, rest?: Partial<QueueState>) {
    const firstIndex = entries.length > 0 ? 0 : -1;
    const currentIndex = current ? entries.indexOf(current) : firstIndex;
    this.store.setState({ entries, currentIndex, ...rest });
  }

  /** Works in random order, that of `first` leading. */
  private shuffled(entries: readonly QueueEntry[], first?: QueueEntry): QueueEntry[] {
    const workOf = ({ songId, key }: QueueEntry) => this.workOf(songId) ?? key;
    const byWork = groupBy(entries, workOf);
    const leading = (first && byWork.get(workOf(first))) ?? [];
    const works = [...byWork.values()].filter((work) => work !== leading);
    for (let last = works.length - 1; last > 0; last--) {
      const pick = Math.floor(this.random() * (last + 1));
      [works[last], works[pick]] = [works[pick]!, works[last]!];
    }
    return [leading, ...works].flat();
  }
}

function inserted<T>(items: readonly T[], index: number, added: readonly T[]): T[] {
  return [...items.slice(0, index), ...added, ...items.slice(index)];
}
