import type { SongAdjustments } from '../music/arrangement';
import type { InstrumentProfile } from '../music/profile';

/** `midi` is a destination whose kind of link the system does not tell, as in every browser. */
export type Transport = 'bluetooth' | 'usb' | 'network' | 'midi';
export type DeviceSoundId = 'builtin' | 'grand';
export type Repeat = 'off' | 'all' | 'one';

// These are the stored format: read docs/storage.md before changing one.
// Dates are ISO 8601 strings.

export interface Song {
  readonly id: string;
  readonly source: 'catalog' | 'imported';
  readonly catalogId?: string;
  readonly title: string;
  readonly composer?: string;
  readonly genre?: string;
  readonly durationMs: number;
  /** A path in the file store. */
  readonly fileUri?: string;
  readonly fileSizeBytes: number;
  readonly sha256: string;
  readonly license?: string;
  readonly attribution?: string;
  readonly sourceUrl?: string;
  readonly downloadState: 'none' | 'downloading' | 'downloaded' | 'failed';
  /** Why the song did not play when it was last tried. */
  readonly problem?: 'piece-unavailable' | 'file-missing';
  readonly importedAt?: string;
  readonly lastPlayedAt?: string;
  /** As `artworkOf` encodes it. */
  readonly artwork?: string;
  /** The folders that held it in an imported zip, joined by `/`. Only ever shown, never a path. */
  readonly folder?: string;
  /** What an import was called, without its extension, if its title came from a track instead. */
  readonly fileName?: string;
  /** Shared by the movements of one work, which `movement` numbers from 1. */
  readonly workId?: string;
  readonly movement?: number;
  /** The catalog's, as a percentage of the file's own tempo. `durationMs` takes no account of it. */
  readonly suggestedTempoPct?: number;
}

export interface SavedSong extends Song {
  /** Its delete has begun. If that is cut off, the next launch finishes it. */
  readonly deleting?: true;
}

/** Songs are stored many to a row, since the time to read them goes by the number of rows. */
export interface SongPage {
  readonly id: string;
  readonly songs: readonly SavedSong[];
}

/** The songs whose files an import is writing, so that a file found alone gets its name back. */
export interface Arrivals {
  readonly id: 'arrivals';
  readonly songs: readonly Song[];
}

/** Keyed by the song's id. */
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
  /** Newest first. */
  readonly plays: readonly Play[];
}

/** A remembered instrument. Forgetting it removes the record. */
export interface OutputDevice {
  readonly id: string;
  readonly name: string;
  readonly transport: Transport;
  readonly lastConnectedAt: string;
  /** From 10 to 150. */
  readonly pianoVolumePct: number;
  readonly profile: InstrumentProfile;
  /** The channels, from 0, on which a crash or a drop may have left keys down. */
  readonly channelsUsed: readonly number[];
}

export interface SavedQueue {
  readonly id: 'queue';
  /** In playing order. `keys` runs beside it and tells apart two entries of one song. */
  readonly songIds: readonly string[];
  readonly keys: readonly number[];
  /** While shuffled, the keys in the order to go back to. */
  readonly unshuffledKeys?: readonly number[];
}

/** Kept apart from the queue, so that playing never rewrites the list. */
export interface SavedCursor {
  readonly id: 'cursor';
  readonly currentKey?: number;
  readonly positionMs: number;
  readonly repeat: Repeat;
}

export interface Settings {
  /** The Piano Volume that a new instrument starts with. */
  readonly defaultPianoVolumePct: number;
  readonly autoReconnect: boolean;
  readonly analytics: boolean;
  readonly deviceSound: DeviceSoundId;
  readonly pauseBetweenMs: number;
  readonly evenOutLoudness: boolean;
  readonly myMidiOrder: 'title' | 'date-added';
}

export interface SavedSettings extends Settings {
  readonly id: 'settings';
  readonly installId: string;
}

/** Keyed by the song's id. */
export interface SavedAdjustments extends SongAdjustments {
  readonly id: string;
}
