import type { SongAdjustments } from '../music/adjustments';
import type { ExpressionSettings } from '../music/expression';
import type { InstrumentProfile } from '../music/profile';
import type { PieceDetails } from './piece-details';

/** `midi` is a destination whose kind of link the system does not tell, as in every browser. */
export type Transport = 'bluetooth' | 'usb' | 'network' | 'midi';
export type DeviceSoundId = 'builtin' | 'grand';
export type Repeat = 'off' | 'all' | 'one';
export type EditableField = 'title' | 'composer' | 'folder';

// These are the stored format: read docs/storage.md before changing one.
// Dates are ISO 8601 strings.

/**
 * Every import has a record, and so has each catalog piece that was downloaded or put in a list. A
 * piece's record holds a copy of its details, so that it outlives its entry in the index.
 */
export interface SongRecord extends Partial<PieceDetails> {
  readonly id: string;
  readonly source: 'catalog' | 'imported';
  readonly title: string;
  readonly durationMs: number;
  /** A path in the file store. */
  readonly fileUri?: string;
  readonly fileSizeBytes: number;
  readonly sha256: string;
  /** The `version` that the index gave a piece's file. A record from 1.1.0 or earlier has none. */
  readonly version?: number;
  readonly downloadState: 'none' | 'downloaded';
  readonly importedAt?: string;
  readonly lastPlayedAt?: string;
  /** Its folders in My MIDI, joined by `/`. This is only ever shown, and is never a file's path. */
  readonly folder?: string;
  /** What an import was called, without its extension, if that is not its title. */
  readonly fileName?: string;
  /** A second name that an import's first track gives itself, which is usually the movement's. */
  readonly subtitle?: string;
  readonly performer?: string;
  /** The fields of an import that its owner has set. A record from 1.1.0 or earlier has none. */
  readonly edited?: readonly EditableField[];
}

export interface SavedSong extends SongRecord {
  /** Versions up to 1.1.0 marked a song so when its delete began. A launch finishes the delete. */
  readonly deleting?: true;
}

/** Songs are stored many to a row, since the time to read them goes by the number of rows. */
export interface SongPage {
  readonly id: string;
  readonly songs: readonly SavedSong[];
}

/** The songs whose files an import is writing, so that a file found alone gets its name back. */
export interface PendingImports {
  readonly id: 'arrivals';
  readonly songs: readonly SongRecord[];
}

/** Songs that have been deleted, but whose files and records may still be there. */
export interface PendingDelete {
  readonly id: `delete-${string}`;
  readonly songIds: readonly string[];
}

/** An import that has begun. If it is found at a launch, the import was cut off. */
export interface RunningImport {
  readonly id: `import-${string}`;
  /** The name of the first file or folder that was handed in. */
  readonly name: string;
  readonly isRestore: boolean;
}

/** Work that the next launch must finish or report, if this run does not. */
export type PendingWork = PendingImports | PendingDelete | RunningImport;

/** A favorite's `id` is that of its song. */
export interface Favorite {
  readonly id: string;
  readonly addedAt: string;
}

export interface Playlist {
  readonly id: string;
  readonly name: string;
  readonly songIds: readonly string[];
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface Play {
  readonly id: string;
  readonly songId: string;
  readonly playedAt: string;
  readonly outputKind: Transport | DeviceSoundId;
}

export interface SavedHistory {
  readonly id: 'history';
  /** The plays, newest first. */
  readonly plays: readonly Play[];
}

/** A remembered instrument. Forgetting it removes the record. */
export interface OutputDevice {
  readonly id: string;
  readonly name: string;
  readonly transport: Transport;
  readonly lastConnectedAt: string;
  /** The Piano Volume, from 10 to 150. */
  readonly pianoVolumePct: number;
  readonly profile: InstrumentProfile;
  /** The set-up's softest-note step was completed, or was offered to someone who had skipped it. */
  readonly softestStep?: 'offered' | 'done';
  /** It came from a backup and has not been connected since, so its id may be another device's. */
  readonly isFromBackup?: true;
  /** The channels, from 0, on which a crash or a drop may have left keys down. */
  readonly channelsUsed: readonly number[];
}

export interface SavedQueue {
  readonly id: 'queue';
  /**
   * The songs in playing order. `keys` has the same order, and tells apart two entries of one song.
   */
  readonly songIds: readonly string[];
  readonly keys: readonly number[];
  /** While shuffled, the keys in the order to go back to. */
  readonly unshuffledKeys?: readonly number[];
  /** The listener added or moved entries, so replacing the queue offers Undo. */
  readonly isHandBuilt?: boolean;
  readonly station?: string;
}

/** The cursor is stored apart from the queue, so that playing never rewrites the list. */
export interface SavedCursor {
  readonly id: 'cursor';
  readonly currentKey?: number;
  readonly positionMs: number;
  /** The current piece has been heard, so going on with it does not count as another play. */
  readonly hasStarted?: boolean;
  readonly repeat: Repeat;
}

export interface Settings extends ExpressionSettings {
  /** The Piano Volume that a new instrument starts with. */
  readonly defaultPianoVolumePct: number;
  readonly autoReconnect: boolean;
  readonly analytics: boolean;
  /** No analytics are sent until the listener has been told of them. */
  readonly analyticsNoticeSeen: boolean;
  readonly deviceSound: DeviceSoundId;
  /** The listener chose the device sound, so it stays the output though a piano is connected. */
  readonly prefersDeviceSound: boolean;
  readonly pauseBetweenMs: number;
  readonly evenOutLoudness: boolean;
  readonly myMidiOrder: 'title' | 'date-added';
  /** The searches, newest first. */
  readonly recentSearches: readonly string[];
  /** A song that has words shows them in place of the roll. */
  readonly showWords: boolean;
  readonly pianoInvitationDismissed: boolean;
  /** When a backup was last handed to the system, as an ISO date. */
  readonly lastBackupAt?: string;
  readonly storageWarningDismissedAt?: string;
}

export interface SavedSettings extends Settings {
  readonly id: 'settings';
  readonly installId: string;
}

/** The `id` of these adjustments is that of their song. */
export interface SavedAdjustments extends SongAdjustments {
  readonly id: string;
}
