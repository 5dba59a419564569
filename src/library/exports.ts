/** A file on its way to the share sheet or the browser's downloads. */
export interface OutgoingFile {
  /** Safe as a file name on every system. */
  readonly name: string;
  readonly mimeType: string;
  /** Hands over the content piece by piece, so that a large backup is never in memory whole. */
  writeTo(append: (bytes: Uint8Array) => void): Promise<void>;
}

export interface Exports {
  /** Imports, playlists, favorites and piano settings, as one ordinary zip. */
  backup(): OutgoingFile;
  song(songId: string): OutgoingFile;
}
