import type { Transfer } from '../catalog/catalog-client';
import type { SongAdjustments } from '../music/adjustments';
import type { State } from '../runtime/state';
import type { Play, Playlist, Settings } from '../storage/records';
import type { CatalogBrowser } from './browse/catalog-browser';
import type { Genre } from './browse/genres';
import type { StationPicker } from './browse/station-picker';
import type { JobProgress } from './long-jobs';
import type { SearchResults } from './search/search';
import type { DownloadAll } from './songs/download-all';
import type { Song } from './songs/song';

export interface Subfolder {
  readonly name: string;
  readonly path: string;
  /** The songs in it and in every folder below it. */
  readonly songCount: number;
  /** The index in its parent's `songIds` of the song that follows its row. */
  readonly before: number;
}

/** One level of My MIDI. */
export interface Folder {
  readonly folders: readonly Subfolder[];
  readonly songIds: readonly string[];
}

/** Takes a command back, and keeps whatever else has changed since. */
export type Undo = () => Promise<void>;

export interface DeletedSongs {
  readonly count: number;
  /** It works until `finish` is called. There is none if a full disk made the files go first. */
  readonly undo?: Undo;
  /** Removes the files for good, unless the delete was undone. Otherwise the next launch does. */
  finish(): Promise<void>;
}

/**
 * Every song, and the listener's lists of them. The readers answer from memory and return the same
 * object until what they describe changes, so each can be a selector: `useStore(changes, reader)`.
 * Commands reject with a `Failure`, and then change nothing. The exceptions are moving and
 * favoriting many songs, which keep what they had saved by then.
 */
export interface Library {
  /**
   * Imports and lists can be read at once. `loaded` turns true when the cached catalog is in too,
   * and whatever an earlier run left half done has been put right.
   */
  readonly changes: State<{ readonly revision: number; readonly loaded: boolean }>;
  /** How far a command on many songs has got. */
  readonly jobs: State<{ readonly progress?: JobProgress }>;

  song(songId: string): Song | undefined;
  /** The imported songs among these, each once, in a new array. */
  importsAmong(songIds: readonly string[]): Song[];
  /** Whether the song's file is on the device, as every import's is. */
  readonly isDownloaded: (songId: string) => boolean;
  /** It is false for a song that needs a download while the app is offline. */
  readonly isReachable: (songId: string) => boolean;
  /** The song is surely no longer there. With no cached catalog, an unknown piece may yet turn up. */
  readonly isGone: (songId: string) => boolean;
  genres(): readonly Genre[];
  /** The catalog's composers, works, versions and stations. */
  browse(): CatalogBrowser;
  readonly stationPicker: StationPicker;
  /** `folder` is a `Folder` path; the top is `''`. */
  myMidi(order: Settings['myMidiOrder'], folder: string): Folder;
  /** The songs in `folder` and below it, in the order of the list, one folder after another. */
  myMidiWithin(order: Settings['myMidiOrder'], folder: string): readonly string[];
  /** The songs of the latest imports, newest import first. */
  recentlyAdded(): readonly string[];
  downloaded(): { readonly songIds: readonly string[]; readonly sizeBytes: number };
  /**
   * Returns a new object each time, or undefined for a query of under two characters. Any call
   * starts the indexing of a large library, and `revision` rises when there is a better answer to
   * ask for.
   */
  search(query: string): SearchResults | undefined;

  /**
   * The song's verified bytes, downloaded and kept first if need be. Works before `loaded`.
   * Once aborted, it rejects with `cancelled()`.
   */
  fetch(songId: string, transfer?: Transfer): Promise<Uint8Array>;
  /** A field that is left out stays as it is, and an empty composer removes the song's composer. */
  editSong(songId: string, edit: { title?: string; composer?: string }): Promise<void>;
  /** Songs in folders below `from` take those folders with them. */
  moveSongs(songIds: readonly string[], folder: string, from?: string): Promise<Undo>;
  /** Renames or moves a folder with all that it holds. It joins any folder that is at `newPath`. */
  moveFolder(folder: string, newPath: string): Promise<Undo>;
  /**
   * Takes the imported songs among these out of the library, its playlists, favorites and history.
   * On a full disk their files may go even though this rejects.
   */
  deleteSongs(songIds: readonly string[]): Promise<DeletedSongs>;
  readonly downloadAll: DownloadAll;
  /** It also stops Download All. */
  clearDownloads(): Promise<void>;

  readonly adjustments: {
    /**
     * The listener's adjustments, or else the song's starting ones, which may be a new object each
     * time.
     */
    of(songId: string): SongAdjustments;
    /** How long the song lasts at that tempo. */
    heardMs(songId: string): number;
    set(songId: string, adjustments: SongAdjustments): Promise<void>;
  };
  readonly favorites: {
    /** The favorites, newest first. */
    songIds(): readonly string[];
    has(songId: string): boolean;
    setAll(songIds: readonly string[], favorite: boolean): Promise<Undo>;
  };
  /** The pieces that stations and Surprise Me leave out. It holds for every version of a piece. */
  readonly neverPlay: {
    /** The excluded pieces, newest first. */
    songIds(): readonly string[];
    has(songId: string): boolean;
    set(songId: string, never: boolean): Promise<void>;
  };
  readonly playlists: {
    /** The playlists, by name. */
    all(): readonly Playlist[];
    create(name: string, songIds?: readonly string[]): Promise<Playlist>;
    rename(playlistId: string, name: string): Promise<void>;
    delete(playlistId: string): Promise<Undo>;
    add(playlistId: string, songIds: readonly string[]): Promise<Undo>;
    move(playlistId: string, from: number, to: number): Promise<void>;
    removeAt(playlistId: string, indexes: readonly number[]): Promise<Undo>;
  };
  readonly history: {
    /** The last 100 plays, newest first. */
    plays(): readonly Play[];
    record(songId: string, outputKind: Play['outputKind']): Promise<void>;
    clear(): Promise<void>;
  };
}
