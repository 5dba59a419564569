import { EDITABLE_FIELDS } from '../songs/song-edits';
import type { BackedUp } from './backup';
import type { Manifest } from './backup-manifest';
import { mergedDevices, mergedSong, type Kept } from './merging';

/** What a backup brought besides the files of its songs. */
export interface Restored {
  /** The songs that were here already, and got the backup's title, composer or folder. */
  songDetails: number;
  playlists: number;
  favorites: number;
  instruments: number;
  readonly kept: Kept[];
  /** The titles of the songs that the backup lists, but whose files it lacks. */
  readonly withoutFiles: string[];
}

export const nothingRestored = (): Restored => ({
  songDetails: 0,
  playlists: 0,
  favorites: 0,
  instruments: 0,
  kept: [],
  withoutFiles: [],
});

async function restoreSongDetails(library: BackedUp, manifest: Manifest, restored: Restored) {
  const { jobs, saved } = library;
  const backedUp = new Map(manifest.imports.map((song) => [song.id, song]));
  await jobs.run('saving', saved.byPage([...backedUp.keys()]), (ids) =>
    saved.update(ids, (ours, id) => {
      const song = ours && mergedSong(ours, backedUp.get(id)!, restored.kept);
      if (EDITABLE_FIELDS.some((field) => song?.[field] !== ours?.[field])) restored.songDetails++;
      return song;
    }),
  );
}

/**
 * Merges in the rest of a backup once the songs in `arrived` are in, and counts it in `restored`.
 * Songs go before the lists that name them, so a restore that was cut off can simply be run again.
 */
export async function restore(
  library: BackedUp,
  manifest: Manifest,
  arrived: ReadonlySet<string>,
  restored: Restored,
): Promise<void> {
  const { imports, instruments } = library;
  const { kept } = restored;
  const fileless = manifest.imports.filter(({ id }) => !arrived.has(id));
  for (const { title } of await imports.addWithoutFiles(fileless))
    restored.withoutFiles.push(title);
  await restoreSongDetails(library, manifest, restored);
  await library.saved.add(manifest.pieces);
  await library.neverPlay.merge(manifest.neverPlay.map(({ id }) => id));
  await library.adjustments.merge(manifest.adjustments, kept);
  restored.playlists += await library.playlists.merge(manifest.playlists, kept);
  restored.favorites += await library.favorites.merge(manifest.favorites);
  const defaultVolumePct = instruments.defaultVolumePct();
  const devices = mergedDevices(instruments.all(), manifest.instruments, defaultVolumePct, kept);
  await instruments.merge(devices);
  restored.instruments += devices.length;
}
