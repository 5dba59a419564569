import type { LimitFunction } from 'p-limit';
import type { Database } from '../storage/database';
import type { Songs } from './songs';

/** What playlists, favorites and history are built on. */
export interface ListContext {
  readonly database: Database;
  readonly songs: Songs;
  /** Shared with deleting, so that no list can take in a song while it is on its way out. */
  readonly inTurn: LimitFunction;
  changed(): void;
}

export interface SongList {
  /**
   * For a delete, which has the turn already. The song goes from view at once, whether or not the
   * write succeeds, as the next launch would finish the delete.
   */
  forget(songId: string): Promise<void>;
}
