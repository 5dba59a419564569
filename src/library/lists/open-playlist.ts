import { RemovedItems } from '../../runtime/removed-items';
import type { Playlist } from '../../storage/records';

/** One place in a playlist. Its identity tells two entries of the same song apart. */
export interface Entry {
  readonly songId: string;
}

/** A playlist in memory, with what Undo needs. A deleted one is kept until the app closes. */
export interface OpenPlaylist {
  record: Playlist;
  entries: readonly Entry[];
  /**
   * The entries that each removal took, until it is undone. An entry that was removed, and whose
   * song was then deleted, is in two of them, and comes back when both are undone.
   */
  removals: readonly ReadonlySet<Entry>[];
  readonly places: RemovedItems<Entry>;
  isDeleted?: boolean;
}

export type Change = Partial<Pick<OpenPlaylist, 'entries' | 'removals'>>;

export const entriesFor = (songIds: readonly string[]): Entry[] =>
  songIds.map((songId) => ({ songId }));

export const opened = (record: Playlist): OpenPlaylist => ({
  record,
  entries: entriesFor(record.songIds),
  removals: [],
  places: new RemovedItems(),
});

export const removedFrom = ({ removals }: OpenPlaylist): Entry[] =>
  removals.flatMap((removal) => [...removal]);

export function withChange(
  list: OpenPlaylist,
  change: Change,
  fields?: Partial<Playlist>,
): OpenPlaylist {
  const next = { ...list, ...change };
  if (change.removals) {
    const whole = list.places.putBack(next.entries, removedFrom(list));
    next.entries = list.places.remove(whole, removedFrom(next));
  }
  next.record = { ...list.record, ...fields, songIds: next.entries.map(({ songId }) => songId) };
  return next;
}
