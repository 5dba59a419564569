import type { FailureReason } from '../runtime/failure';
import type { State } from '../runtime/state';
import type { Song } from '../storage/records';

/** A file from the picker, a share, "open in" or a drop. */
export interface IncomingFile {
  /** Empty when the sender gave none. */
  readonly name: string;
  /** The folders that hold it in a zip or a dropped folder, joined by `/`. */
  readonly folder?: string;
  /** Its zip does not say how the letters of its name or folder are to be read. */
  readonly pathIsUnsure?: boolean;
  readonly mimeType?: string;
  readonly sizeBytes: number;
  /** The bytes from `start` up to `end`, so that a large zip is never in memory whole. */
  read(start: number, end: number): Promise<Uint8Array>;
  /** Called once when the import is done with the file, to remove a temporary copy. */
  dispose?(): void;
}

export interface ImportSummary {
  readonly imported: readonly Song[];
  /** The paths of those imported whose names may be misspelled, for want of a code page. */
  readonly unsureNames: readonly string[];
  readonly alreadyThere: number;
  readonly refused: readonly { readonly name: string; readonly reason: FailureReason }[];
  /** What a backup among the files brought besides its songs. */
  readonly restored?: {
    readonly playlists: number;
    readonly favorites: number;
    readonly instruments: number;
  };
  readonly cancelled: boolean;
}

export interface Importer {
  readonly state: State<{ readonly progress?: { readonly done: number; readonly total: number } }>;
  /** Takes MIDI files, zips of them and backups, after any import in progress. Never rejects. */
  importFiles(files: readonly IncomingFile[]): Promise<ImportSummary>;
  /** Keeps what is already in. */
  cancel(): void;
}
