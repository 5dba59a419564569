import type { LimitFunction } from 'p-limit';
import type { Database } from '../../storage/database';
import type { LongJobs } from '../long-jobs';
import type { Songs } from '../songs/songs';

/** What playlists, favorites and history are built on. */
export interface ListContext {
  readonly database: Database;
  readonly songs: Songs;
  readonly jobs: LongJobs;
  /**
   * The lock on the lists. Deleting takes it too, so that no list can gain a song that is being
   * deleted.
   */
  readonly inTurn: LimitFunction;
  changed(): void;
}

/** What a delete has taken out of one list. The caller of either method must hold `inTurn`. */
export interface TakenOut {
  /**
   * Puts back the entries of those songs that are in the library again. They are back in memory even
   * if the write fails, so that a later delete finds them.
   */
  putBack(): Promise<void>;
  /** Removes the entries of these songs from storage too. */
  erase(songIds: readonly string[]): Promise<void>;
}

export interface SongList {
  /**
   * Takes the songs out of the list in memory. Their entries stay in storage until they are erased,
   * also if the list is saved meanwhile, so an Undo that is cut off loses none of them.
   */
  takeOut(songIds: ReadonlySet<string>): TakenOut;
}

/** Moves the entries of these songs from `records` to a new map. */
export function extract<Value>(
  records: Map<string, Value>,
  songIds: Iterable<string>,
): Map<string, Value> {
  const taken = new Map<string, Value>();
  for (const id of songIds) {
    if (records.has(id)) taken.set(id, records.get(id)!);
    records.delete(id);
  }
  return taken;
}
