import type { Transfer } from '../catalog/catalog-client';
import type { SongAdjustments } from '../music/arrangement';
import type { State } from '../runtime/state';
import type { Play, Playlist, Settings, Song } from '../storage/records';

export interface Genre {
  readonly name: string;
  /** By composer, then title. */
  readonly songIds: readonly string[];
}

/** One level of My MIDI. */
export interface Folder {
  readonly folders: readonly {
    readonly name: string;
    readonly path: string;
    readonly songCount: number;
  }[];
  readonly songIds: readonly string[];
}

export interface SearchResults {
  readonly catalog: readonly string[];
  readonly myMidi: readonly string[];
}

/** Puts back what a command removed. */
export type Undo = () => Promise<void>;

/**
 * Every song, and the listener's lists of them. The readers answer from memory and return the same
 * object until what they describe changes, so each can be a selector: `useStore(changes, reader)`.
 * Commands reject with a `Failure`, and then change nothing.
 */
export interface Library {
  /**
   * Imports and lists can be read at once. `loaded` turns true when the cached catalog is in too,
   * and whatever an earlier run left half done has been put right.
   */
  readonly changes: State<{ readonly revision: number; readonly loaded: boolean }>;

  song(songId: string): Song | undefined;
  genres(): readonly Genre[];
  /** `folder` is a `Folder` path; the top is `''`. */
  myMidi(order: Settings['myMidiOrder'], folder: string): Folder;
  /** The songs in `folder` and in every folder below it. */
  myMidiWithin(order: Settings['myMidiOrder'], folder: string): readonly string[];
  downloaded(): { readonly songIds: readonly string[]; readonly sizeBytes: number };
  /**
   * A new object each time. Undefined for a query of under two characters. Any call starts the
   * indexing of a large library, and `revision` rises when there is a better answer to ask for.
   */
  search(query: string): SearchResults | undefined;

  /**
   * The song's verified bytes, downloaded and kept first if need be. Works before `loaded`.
   * Once aborted, it rejects with `cancelled()`.
   */
  fetch(songId: string, transfer?: Transfer): Promise<Uint8Array>;
  renameSong(songId: string, title: string): Promise<void>;
  /**
   * Removes an imported song, its file, and its place in playlists, favorites and history. On a
   * full disk the file may go even though this rejects.
   */
  deleteSong(songId: string): Promise<void>;
  clearDownloads(): Promise<void>;

  readonly adjustments: {
    /** The listener's, or else the song's starting ones, which may be a new object each time. */
    of(songId: string): SongAdjustments;
    /** How long the song lasts at that tempo. */
    heardMs(songId: string): number;
    set(songId: string, adjustments: SongAdjustments): Promise<void>;
  };
  readonly favorites: {
    /** Newest first. */
    songIds(): readonly string[];
    has(songId: string): boolean;
    set(songId: string, favorite: boolean): Promise<void>;
  };
  readonly playlists: {
    /** By name. */
    all(): readonly Playlist[];
    create(name: string, songIds?: readonly string[]): Promise<Playlist>;
    rename(playlistId: string, name: string): Promise<void>;
    delete(playlistId: string): Promise<void>;
    add(playlistId: string, songId: string): Promise<void>;
    move(playlistId: string, from: number, to: number): Promise<void>;
    removeAt(playlistId: string, index: number): Promise<Undo>;
  };
  readonly history: {
    /** The last 100, newest first. */
    plays(): readonly Play[];
    record(songId: string, outputKind: Play['outputKind']): Promise<void>;
    clear(): Promise<void>;
  };
}
