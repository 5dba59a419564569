import type { Library, Undo } from '../library/library';
import { folderLabel, parentOf } from '../library/songs/folder-path';
import type { Cancel, Clock } from '../runtime/clock';
import { formatCount } from '../runtime/counting';
import { asFailure } from '../runtime/failure';
import type { Notice, Notices } from './app';

const RETRY_UNDO_AFTER_MS = 3000;

/**
 * Changes to the library, for one song or for thousands. Each posts a notice that offers Undo, or
 * one that says why it failed. Moving and deleting pass over catalog pieces.
 */
export interface BulkActions {
  setFavorite(songIds: readonly string[], favorite: boolean): void;
  addToPlaylist(playlistId: string, songIds: readonly string[]): void;
  removeFromPlaylist(playlistId: string, indexes: readonly number[]): void;
  deletePlaylist(playlistId: string): void;
  /** The top of My MIDI is `''`. Songs in folders below `from` take those folders with them. */
  moveToFolder(songIds: readonly string[], folder: string, from?: string): void;
  /** Gives a folder a new path, which renames it or moves it with all that it holds. */
  moveFolder(folder: string, newPath: string): void;
  /** The player first skips past the songs. Their files are removed when the notice has gone. */
  deleteSongs(songIds: readonly string[]): void;
}

export interface BulkParts {
  readonly library: Library;
  readonly notices: Notices;
  readonly clock: Clock;
  /** Returns the function that puts the entries back. */
  removeFromQueue(songIds: ReadonlySet<string>): () => void;
}

export function createBulkActions(parts: BulkParts): BulkActions {
  const { library, notices, clock, removeFromQueue } = parts;
  const { favorites, playlists } = library;
  const playlistOf = (playlistId: string) => playlists.all().find(({ id }) => id === playlistId);
  const nameOf = (playlistId: string) => playlistOf(playlistId)?.name ?? 'the playlist';
  const described = (songIds: readonly string[]): string =>
    (songIds.length === 1 && library.song(songIds[0]!)?.title) ||
    formatCount(songIds.length, 'song');

  function actionFor(undo: Undo, label = 'Undo'): Notice['action'] {
    function offerAgain(error: unknown): void {
      const { reason, message } = asFailure(error, 'save-failed');
      const action = reason === 'no-longer-there' ? undefined : actionFor(undo, 'Try Again');
      notices.post({ tone: 'error', text: message, action });
    }
    return { label, run: () => void undo().catch(offerAgain) };
  }

  function announce(text: string, work: Promise<Undo>): void {
    notices.report(
      work.then((undo) => notices.post({ tone: 'info', text, action: actionFor(undo) })),
    );
  }

  const importsAmong = (songIds: readonly string[]): string[] =>
    library.importsAmong(songIds).map(({ id }) => id);

  async function deleteSongs(songIds: readonly string[]): Promise<void> {
    const text = `Deleted ${described(songIds)}`;
    const requeue = removeFromQueue(new Set(songIds));
    const { count, undo, finish } = await library.deleteSongs(songIds).catch((error: unknown) => {
      requeue();
      throw error;
    });
    if (count === 0) return;
    let isWantedBack = false;
    let cancelRetry: Cancel | undefined;
    async function bringBack(): Promise<void> {
      isWantedBack = true;
      cancelRetry?.();
      await undo!().catch((error: unknown) => {
        // The next launch would finish the delete, and freeing a full disk takes longer than a toast stays.
        cancelRetry = clock.after(
          RETRY_UNDO_AFTER_MS,
          () => void Promise.allSettled([bringBack()]),
        );
        throw error;
      });
      requeue();
    }
    const onGone = (): void => void (isWantedBack || finish());
    notices.post({ tone: 'info', text, action: undo && actionFor(bringBack), onGone });
  }

  return {
    setFavorite: (songIds, favorite) =>
      announce(
        favorite
          ? `Added ${described(songIds)} to Favorites`
          : `Removed ${described(songIds)} from Favorites`,
        favorites.setAll(songIds, favorite),
      ),
    addToPlaylist: (id, songIds) =>
      announce(`Added ${described(songIds)} to ${nameOf(id)}`, playlists.add(id, songIds)),
    removeFromPlaylist(id, indexes) {
      const { songIds = [] } = playlistOf(id) ?? {};
      const removed = indexes.map((index) => songIds[index] ?? '');
      announce(`Removed ${described(removed)} from ${nameOf(id)}`, playlists.removeAt(id, indexes));
    },
    deletePlaylist: (id) => announce(`Deleted ${nameOf(id)}`, playlists.delete(id)),
    moveToFolder(songIds, folder, from) {
      const imports = importsAmong(songIds);
      const text = `Moved ${described(imports)} to ${folderLabel(folder)}`;
      if (imports.length > 0) announce(text, library.moveSongs(imports, folder, from));
    },
    moveFolder(folder, newPath) {
      if (newPath === folder) return;
      const text =
        parentOf(folder) === parentOf(newPath)
          ? `Renamed ${folderLabel(folder)} to ${folderLabel(newPath)}`
          : `Moved ${folderLabel(folder)} to ${folderLabel(parentOf(newPath))}`;
      announce(text, library.moveFolder(folder, newPath));
    },
    deleteSongs: (songIds) => notices.report(deleteSongs(importsAmong(songIds))),
  };
}
