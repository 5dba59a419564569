import type { OutputDevice } from '../../storage/records';
import type { Adjustments } from '../lists/adjustments';
import type { Manifest } from './backup-manifest';
import { withoutDownload } from '../songs/catalog-songs';
import type { Deletes } from '../songs/deletes';
import type { Favorites } from '../lists/favorites';
import type { ImportedSongs } from '../songs/imported-songs';
import type { ListContext } from '../lists/list-context';
import type { NeverPlay } from '../lists/never-play';
import type { Playlists } from '../lists/playlists';
import type { SongFiles } from '../songs/song-files';

/** The remembered instruments, whose settings travel in a backup. */
export interface RememberedInstruments {
  all(): readonly OutputDevice[];
  /** The Piano Volume that a new instrument starts with. */
  defaultVolumePct(): number;
  /** Adds the instruments, or replaces those that have the same ids. */
  merge(devices: readonly OutputDevice[]): Promise<void>;
}

/** All that a backup is taken from and merged into. */
export interface BackedUp extends ListContext, SongFiles {
  readonly imports: ImportedSongs;
  readonly deletes: Deletes;
  readonly playlists: Playlists;
  readonly favorites: Favorites;
  readonly neverPlay: NeverPlay;
  readonly adjustments: Adjustments;
  readonly instruments: RememberedInstruments;
}

export function manifestOf(library: BackedUp): Manifest {
  const adjustments = library.adjustments.records();
  const playlists = [...library.playlists.all()];
  const favorites = library.favorites.records();
  const neverPlay = library.neverPlay.songIds().map((id) => ({ id }));
  const named = new Set(playlists.flatMap(({ songIds }) => songIds));
  for (const { id } of [...favorites, ...neverPlay, ...adjustments]) named.add(id);
  return {
    imports: library.saved.all('imported'),
    pieces: library.saved
      .all('catalog')
      .filter(({ id }) => named.has(id))
      .map(withoutDownload),
    playlists,
    favorites,
    neverPlay,
    adjustments,
    instruments: [...library.instruments.all()],
  };
}
