// These are stored formats, like those in records.ts. Both are rows of the `history` collection.

/** The pieces that the listener has told stations never to play. */
export interface SavedNeverPlay {
  readonly id: 'never-play';
  /** The pieces, newest first. */
  readonly songIds: readonly string[];
}

/** The pieces that stations have played lately, and will not play again until they run out. */
export interface SavedStationPlays {
  readonly id: 'station-plays';
  readonly songIds: readonly string[];
  readonly updatedAt: string;
}
