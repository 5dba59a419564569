import type { OutputDevice } from '../storage/records';
import type { Adjustments } from './adjustments';
import type { Manifest } from './backup-manifest';
import { withoutDownload } from './catalog-songs';
import type { Favorites } from './favorites';
import type { ImportedSongs } from './imported-songs';
import type { ImportSummary } from './importer';
import type { ListContext } from './list-context';
import type { Playlists } from './playlists';
import type { SongFiles } from './song-files';

/** The remembered instruments, whose settings travel in a backup. */
export interface RememberedInstruments {
  all(): readonly OutputDevice[];
  /** Returns how many were added. */
  merge(devices: readonly OutputDevice[]): Promise<number>;
}

export type Restored = NonNullable<ImportSummary['restored']>;

/** All that a backup is taken from and merged into. */
export interface BackedUp extends ListContext, SongFiles {
  readonly imports: ImportedSongs;
  readonly playlists: Playlists;
  readonly favorites: Favorites;
  readonly adjustments: Adjustments;
  readonly instruments: RememberedInstruments;
}

export async function manifestOf(library: BackedUp): Promise<Manifest> {
  const adjustments = await library.database.adjustments.all();
  const playlists = [...library.playlists.all()];
  const favorites = library.favorites.records();
  const named = new Set(playlists.flatMap(({ songIds }) => songIds));
  for (const { id } of [...favorites, ...adjustments]) named.add(id);
  return {
    imports: library.saved.all('imported'),
    pieces: library.saved
      .all('catalog')
      .filter(({ id }) => named.has(id))
      .map(withoutDownload),
    playlists,
    favorites,
    adjustments,
    instruments: [...library.instruments.all()],
  };
}

/**
 * Merges in the rest of a backup once its imports are in. It only ever adds, songs before the lists
 * that name them, so a restore that was cut off can simply be run again.
 */
export async function restore(library: BackedUp, manifest: Manifest): Promise<Restored> {
  await library.saved.add(manifest.pieces);
  await library.adjustments.merge(manifest.adjustments);
  return {
    playlists: await library.playlists.merge(manifest.playlists),
    favorites: await library.favorites.merge(manifest.favorites),
    instruments: await library.instruments.merge(manifest.instruments),
  };
}
