import { asFailure } from '../../runtime/failure';
import type { Sha256 } from '../../storage/database';
import type { FileStore } from '../../storage/file-store';
import type { SongRecord } from '../../storage/records';
import type { SavedSongs } from './saved-songs';
import type { Songs } from './songs';

/** What imports and downloads are built on. */
export interface SongFiles {
  readonly files: FileStore;
  readonly sha256: Sha256;
  readonly saved: SavedSongs;
  readonly songs: Songs;
}

/** Resolves to undefined if the song's file is gone, or no longer has the song's hash. */
export async function verifiedBytes(
  { files, sha256 }: SongFiles,
  song: SongRecord,
): Promise<Uint8Array | undefined> {
  try {
    const bytes = song.fileUri === undefined ? undefined : await files.read(song.fileUri);
    return bytes && (await sha256(bytes)) === song.sha256 ? bytes : undefined;
  } catch (error) {
    throw asFailure(error, 'file-unreadable');
  }
}

/**
 * Finds the files in `folder` that have no record, and the records of `songs` that have no file.
 */
export async function unpaired(files: FileStore, folder: string, songs: readonly SongRecord[]) {
  const strayPaths = new Set(await files.list(folder));
  const fileless = songs.filter(({ fileUri }) => fileUri && !strayPaths.delete(fileUri));
  return { strayPaths, filelessIds: fileless.map(({ id }) => id) };
}
