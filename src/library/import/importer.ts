import type { FailureReason } from '../../runtime/failure';
import type { State } from '../../runtime/state';
import type { RunningImport, SongRecord } from '../../storage/records';
import type { Restored } from '../backup/restore';
import type { Library } from '../library';

/** A file from the picker, a share, "open in" or a drop. */
export interface IncomingFile {
  /** The name is empty if the sender gave none. */
  readonly name: string;
  /** The folders that hold it in a zip or a dropped folder, joined by `/`. */
  readonly folder?: string;
  readonly mimeType?: string;
  readonly sizeBytes: number;
  /** The bytes from `start` up to `end`, so that a large zip is never in memory whole. */
  read(start: number, end: number): Promise<Uint8Array>;
  /** Called once when the import is done with the file, to remove a temporary copy. */
  dispose?(): void;
}

export interface ImportSummary {
  readonly imported: readonly SongRecord[];
  /** The ids of those imported that are new. The others are a backup's, or were here without their files. */
  readonly newSongIds: readonly string[];
  /** The paths of those imported whose names have letters that could not be read. */
  readonly unreadableNames: readonly string[];
  /** The paths of the files in a zip or a folder that are not music. */
  readonly passedOver: readonly string[];
  readonly alreadyThere: number;
  readonly refused: readonly { readonly name: string; readonly reason: FailureReason }[];
  /** It is there if a backup was among the files. */
  readonly restored?: Readonly<Restored>;
  readonly cancelled: boolean;
}

/**
 * The songs that Undo Import deletes. A restore, or the Undo of a delete, may since have shown that
 * the owner had one of the new songs before. That gives it its earlier date, and it stays.
 */
export function songsToTakeBack(
  { imported, newSongIds }: ImportSummary,
  library: Pick<Library, 'song'>,
): string[] {
  const dates = new Map(imported.map(({ id, importedAt }) => [id, importedAt]));
  return newSongIds.filter((id) => library.song(id)?.importedAt === dates.get(id));
}

/** With these, a file was lost on its way in. With any other, the file itself was not fit to import. */
const LOSSES: readonly FailureReason[] = [
  'not-enough-storage',
  'save-failed',
  'file-unreadable',
  'zip-damaged',
  'backup-damaged',
  'backup-too-new',
];

export function outcomeOf({
  cancelled,
  refused,
  restored,
}: ImportSummary): 'finished' | 'incomplete' | 'cancelled' {
  if (cancelled) return 'cancelled';
  const hasLosses = refused.some(({ reason }) => LOSSES.includes(reason));
  return hasLosses || restored?.withoutFiles.length ? 'incomplete' : 'finished';
}

export interface Importer {
  readonly state: State<{ readonly progress?: { readonly done: number; readonly total: number } }>;
  /** Takes MIDI files, zips of them and backups, after any import in progress. Never rejects. */
  importFiles(files: readonly IncomingFile[]): Promise<ImportSummary>;
  /** Keeps what is already in. */
  cancel(): void;
  /** The imports that earlier runs began and never ended. Every launch lists one until it is forgotten. */
  readonly cutOff: readonly RunningImport[];
  forget(cutOff: RunningImport): Promise<void>;
}
