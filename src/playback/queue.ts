import { createStore } from 'zustand/vanilla';
import { groupBy } from '../runtime/grouping';
import { RemovedItems } from '../runtime/removed-items';
import type { State } from '../runtime/state';
import type { Repeat } from '../storage/records';

export interface QueueEntry {
  /** It is unique in the queue, which may hold a song twice. */
  readonly key: number;
  readonly songId: string;
}

export interface QueueState {
  /** The entries, in playing order. */
  readonly entries: readonly QueueEntry[];
  /** It is -1 when the queue is empty. */
  readonly currentIndex: number;
  readonly shuffle: boolean;
  /** While shuffled, this is the order to go back to. Otherwise it is empty. */
  readonly unshuffled: readonly QueueEntry[];
  readonly repeat: Repeat;
  /** The listener has added or moved entries since the queue was last replaced. */
  readonly isHandBuilt: boolean;
  /** The station that keeps the queue topped up, if one does. */
  readonly station?: string;
}

export const EMPTY_QUEUE: QueueState = {
  entries: [],
  currentIndex: -1,
  shuffle: false,
  unshuffled: [],
  repeat: 'off',
  isHandBuilt: false,
};

/** What plays next. It holds the order and the cursor, and plays nothing itself. */
export class Queue {
  private readonly store = createStore<QueueState>(() => EMPTY_QUEUE);
  readonly state: State<QueueState> = this.store;
  private nextKey = 0;
  private readonly removed = new RemovedItems<QueueEntry>();
  private readonly removedFromShuffled = new RemovedItems<QueueEntry>();

  /**
   * `workOf` names the work that a song is a movement of, so that shuffling keeps it whole.
   * `isReachable` is false for a song that needs a download while the app is offline.
   */
  constructor(
    private readonly workOf: (songId: string) => string | undefined,
    private readonly isReachable: (songId: string) => boolean = () => true,
  ) {}

  current(): QueueEntry | undefined {
    const { entries, currentIndex } = this.store.getState();
    return entries[currentIndex];
  }

  /** The index of the next or previous entry. A farther one is preferred if only that is reachable. */
  neighbour(step: 1 | -1): number | undefined {
    const { entries, currentIndex, repeat } = this.store.getState();
    const toEdge = step === 1 ? entries.length - 1 - currentIndex : currentIndex;
    const farthest = repeat === 'off' ? toEdge : entries.length;
    const indexAt = (distance: number): number =>
      (currentIndex + step * distance + entries.length) % entries.length;
    for (let distance = 1; distance <= farthest; distance++) {
      if (this.isReachable(entries[indexAt(distance)]!.songId)) return indexAt(distance);
    }
    return farthest > 0 ? indexAt(1) : undefined;
  }

  newEntries(songIds: readonly string[]): QueueEntry[] {
    return songIds.map((songId) => ({ key: this.nextKey++, songId }));
  }

  restore(state: QueueState): void {
    for (const { key } of state.entries) this.nextKey = Math.max(this.nextKey, key + 1);
    this.store.setState(state, true);
  }

  /** With no `startIndex`, a shuffled queue starts anywhere. */
  replace(songIds: readonly string[], shuffle: boolean, startIndex?: number): void {
    const entries = this.newEntries(songIds);
    this.store.setState({ isHandBuilt: false, station: undefined });
    this.order(entries, shuffle, entries[startIndex ?? -1]);
    if (startIndex === undefined) this.skipUnreachable();
  }

  setShuffle(shuffle: boolean): void {
    if (shuffle === this.store.getState().shuffle) return;
    this.order(this.listOrder(), shuffle, this.current());
  }

  setRepeat(repeat: Repeat): void {
    this.store.setState({ repeat });
  }

  setStation(station: string | undefined): void {
    this.store.setState({ station });
  }

  /** An index past either end wraps around. */
  goTo(index: number): void {
    const { length } = this.store.getState().entries;
    if (length > 0) this.store.setState({ currentIndex: (index + length) % length });
  }

  /**
   * Adds new entries, or moves ones other than the current. At `current` they go just before the
   * current entry, and the cursor moves to the first of them.
   */
  place(placed: readonly QueueEntry[], where: 'current' | 'next' | 'last', byHand = true): void {
    const { entries, unshuffled, shuffle, isHandBuilt } = this.store.getState();
    const current = this.current();
    const moved = new Set(placed);
    const withPlaced = (list: readonly QueueEntry[]): QueueEntry[] => {
      const others = list.filter((entry) => !moved.has(entry));
      const index = current ? others.indexOf(current) : 0;
      const indexes = { current: index, next: index + 1, last: others.length };
      return inserted(others, indexes[where], placed);
    };
    this.put(withPlaced(entries), where === 'current' ? placed[0] : current, {
      unshuffled: shuffle ? withPlaced(unshuffled) : unshuffled,
      isHandBuilt: isHandBuilt || byHand,
    });
  }

  move(from: number, to: number): void {
    const { entries } = this.store.getState();
    const moved = entries[from];
    if (!moved || !entries[to]) return;
    const others = entries.filter((entry) => entry !== moved);
    this.put(inserted(others, to, [moved]), this.current(), { isHandBuilt: true });
  }

  /** The cursor moves on from a removed entry. Returns true if nothing was left to move on to. */
  remove(leaving: readonly QueueEntry[]): boolean {
    const { entries, currentIndex, shuffle, repeat } = this.store.getState();
    const gone = new Set(leaving);
    const before = this.current();
    const current = entries.slice(currentIndex).find((entry) => !gone.has(entry));
    // Both orders remember the entries, as shuffle may be switched before they are put back.
    const listed = this.removed.remove(this.listOrder(), leaving);
    const playing = this.removedFromShuffled.remove(entries, leaving);
    this.put(playing, current, { unshuffled: shuffle ? listed : [] });
    if (current !== before) this.skipUnreachable();
    return playing.length === 0 || (!current && repeat === 'off');
  }

  /** Returns removed entries to their places. The cursor stays on its entry. */
  putBack(returning: readonly QueueEntry[]): void {
    const { entries, shuffle } = this.store.getState();
    const listed = this.removed.putBack(this.listOrder(), returning);
    const shuffled = this.removedFromShuffled.putBack(entries, returning);
    this.put(shuffle ? shuffled : listed, this.current(), { unshuffled: shuffle ? listed : [] });
  }

  private listOrder(): readonly QueueEntry[] {
    const { entries, unshuffled, shuffle } = this.store.getState();
    return shuffle ? unshuffled : entries;
  }

  private skipUnreachable(): void {
    const canPlay = (entry?: QueueEntry): boolean => !!entry && this.isReachable(entry.songId);
    const index = canPlay(this.current()) ? -1 : (this.neighbour(1) ?? -1);
    if (canPlay(this.store.getState().entries[index])) this.goTo(index);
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

  /** Puts the works in random order, with that of `first` leading. */
  private shuffled(entries: readonly QueueEntry[], first?: QueueEntry): QueueEntry[] {
    const workOf = ({ songId, key }: QueueEntry) => this.workOf(songId) ?? key;
    const byWork = groupBy(entries, workOf);
    const leading = (first && byWork.get(workOf(first))) ?? [];
    const works = [...byWork.values()].filter((work) => work !== leading);
    for (let last = works.length - 1; last > 0; last--) {
      const pick = Math.floor(Math.random() * (last + 1));
      [works[last], works[pick]] = [works[pick]!, works[last]!];
    }
    return [leading, ...works].flat();
  }
}

function inserted<T>(items: readonly T[], index: number, added: readonly T[]): T[] {
  return [...items.slice(0, index), ...added, ...items.slice(index)];
}
