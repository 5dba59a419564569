import type { SongRecord } from '../../storage/records';

/** What is happening to a song. It is never stored, so no crash can leave one at "downloading". */
export interface SongStatus {
  readonly downloadState: SongRecord['downloadState'] | 'downloading' | 'failed';
  /** Why the song did not play when it was last tried. */
  readonly problem?: 'piece-unavailable' | 'file-missing';
}

/** A song as the screens see it: its stored record, its entry in the index and its status, in one. */
export interface Song extends Omit<SongRecord, 'downloadState'>, SongStatus {}
