import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Catalog } from '../catalog/catalog';
import { cancelled } from '../catalog/catalog-client';
import type { Clock } from '../runtime/clock';
import { pacer } from '../runtime/pacer';
import type { Database, Sha256 } from '../storage/database';
import type { FileStore } from '../storage/file-store';
import { openAdjustments } from './lists/adjustments';
import type { RememberedInstruments } from './backup/backup';
import { CatalogSongs } from './songs/catalog-songs';
import { createImporter } from './import/create-importer';
import { Deletes } from './songs/deletes';
import { createDownloadAll } from './songs/download-all';
import { createDownloads } from './songs/downloads';
import { createExports, type Exports } from './backup/exports';
import { openFavorites } from './lists/favorites';
import { openHistory } from './lists/history';
import { ImportedSongs } from './songs/imported-songs';
import type { Importer } from './import/importer';
import type { Library } from './library';
import { LongJobs } from './long-jobs';
import { MyMidi } from './browse/my-midi';
import { createStationPicker } from './browse/station-picker';
import { openNeverPlay } from './lists/never-play';
import { openPlaylists } from './lists/playlists';
import { SavedSongs, type SongChange } from './songs/saved-songs';
import { createSearch } from './search/search';
import { catalogIdOf } from './songs/song-id';
import { Songs } from './songs/songs';

export interface LibraryPorts {
  readonly database: Database;
  readonly files: FileStore;
  readonly sha256: Sha256;
  readonly catalog: Catalog;
  readonly clock: Clock;
  readonly instruments: RememberedInstruments;
}

export interface OpenLibrary {
  readonly library: Library;
  readonly importer: Importer;
  readonly exports: Exports;
  /**
   * Cancels imports and downloads, and waits for the writes under way. Call it before closing the
   * database.
   */
  close(): Promise<void>;
}

const isNewImport = ({ before, after }: SongChange) => !before && after?.source === 'imported';

/** Rejects if the records cannot be read, and then has changed nothing. */
export async function openLibrary(ports: LibraryPorts): Promise<OpenLibrary> {
  const { database, files, sha256, catalog, clock, instruments } = ports;
  const changes = createStore(() => ({ revision: 0, loaded: false }));
  let recovered = false;
  const changed = (): void =>
    changes.setState(({ revision }) => ({
      revision: revision + 1,
      loaded: recovered && !catalog.state.getState().restoring,
    }));

  const jobs = new LongJobs(clock, [() => myMidi.listed(), () => myMidi.folders()], changed);
  const [pages, pendingWork] = await Promise.all([database.songs.all(), database.arrivals.all()]);
  const saved = new SavedSongs(database.songs, pages, (songChanges) => {
    for (const change of songChanges) {
      songs.apply(change);
      catalogSongs.apply(change);
      myMidi.apply(change);
    }
    // Redrawing a long list is slow, so a long job or an import reports the rest when it ends.
    if (jobs.isBusy()) return;
    if (!songChanges.every(isNewImport) || myMidi.hasManyUnlisted()) changed();
  });
  const catalogSongs: CatalogSongs = new CatalogSongs(saved);
  const songs: Songs = new Songs(saved, catalogSongs, changed);
  const myMidi: MyMidi = new MyMidi(() => saved.all('imported'));

  // These are two locks. `inFilesTurn` is held while files and records may disagree, and `inTurn`
  // while a list changes. Whoever needs both takes `inFilesTurn` first.
  const turns = { inFilesTurn: pLimit(1), inTurn: pLimit(1) };
  const context = { database, files, sha256, saved, songs, jobs, changed, ...turns };
  const [stationPlays, neverPlay, ...lists] = await Promise.all([
    database.history.get('station-plays'),
    openNeverPlay(context, (songId) => catalogSongs.browse().versions.of(songId)),
    openPlaylists(context),
    openFavorites(context),
    openHistory(context),
    openAdjustments(context),
  ]);
  const [playlists, favorites, history, adjustments] = lists;
  const deletes = new Deletes(context, lists);
  const imports = new ImportedSongs(context, deletes);
  const downloads = createDownloads(context, catalog, clock);
  const finishCutOffDeletes = deletes.resume(pendingWork.filter((work) => 'songIds' in work));

  catalogSongs.setEntries(catalog.state.getState().entries);
  const stopFollowingCatalog = catalog.state.subscribe(({ entries, restoring }, before) => {
    if (entries === before.entries && restoring === before.restoring) return;
    catalogSongs.setEntries(entries);
    songs.indexChanged();
    changed();
  });

  // What cannot be put right now is left as it is for the next launch.
  void Promise.allSettled([imports.recover(pacer(clock)), downloads.recover()]).then(() => {
    recovered = true;
    changed();
    return myMidi.prepare(clock);
  });
  void finishCutOffDeletes();

  const isOffline = (): boolean => catalog.state.getState().backend === 'offline';
  const isDownloaded = (songId: string) => saved.get(songId)?.downloadState === 'downloaded';
  const search = createSearch(
    {
      pieces: () => catalogSongs.listed(),
      versions: () => catalogSongs.browse().versions,
      imports: () => myMidi.listed(),
      exists: (songId) => songs.get(songId) !== undefined,
      isOffline,
      isDownloaded,
    },
    clock,
    changed,
  );

  const access: Pick<Library, 'song' | 'isDownloaded' | 'browse' | 'fetch'> = {
    song: (songId) => songs.get(songId),
    isDownloaded,
    browse: () => catalogSongs.browse(),
    async fetch(songId, transfer = {}) {
      if (transfer.signal?.aborted) throw cancelled();
      const catalogId = catalogIdOf(songId);
      const bytes = await (catalogId ? downloads.fetch(catalogId, transfer) : imports.read(songId));
      if (transfer.signal?.aborted) throw cancelled();
      return bytes;
    },
  };
  const downloadAll = createDownloadAll(access);

  const library: Library = {
    ...access,
    isReachable: (songId) => !isOffline() || isDownloaded(songId),
    isGone: (songId) =>
      (!catalogIdOf(songId) || catalog.state.getState().entries.length > 0) && !songs.get(songId),
    stationPicker: createStationPicker({ ...access, neverPlay }, isOffline, database, stationPlays),
    changes,
    jobs: jobs.state,
    importsAmong: (songIds) => saved.importsAmong(songIds).map(({ id }) => songs.get(id)!),
    genres: () => catalogSongs.browse().genres(),
    myMidi: (order, folder) => myMidi.folders().folder(order, folder),
    myMidiWithin: (order, folder) => myMidi.folders().within(order, folder),
    recentlyAdded: () => myMidi.folders().recentlyAdded(),
    downloaded: () => catalogSongs.downloaded(),
    search,
    editSong: (songId, edit) => imports.edit(songId, edit),
    moveSongs: (songIds, folder, from) => imports.move(songIds, folder, from),
    moveFolder: (path, newPath) =>
      imports.move(myMidi.folders().within('title', path), newPath, path),
    deleteSongs: (songIds) => deletes.begin(songIds),
    downloadAll,
    clearDownloads() {
      downloadAll.cancel();
      return downloads.clear();
    },
    adjustments,
    favorites,
    neverPlay,
    playlists,
    history,
  };

  const choices = { playlists, favorites, neverPlay, adjustments };
  const backedUp = { ...context, ...choices, imports, deletes, instruments };
  const importer = createImporter(
    backedUp,
    clock,
    pendingWork.filter((work) => 'isRestore' in work),
  );
  return {
    library,
    importer,
    exports: createExports(backedUp, clock),
    async close() {
      stopFollowingCatalog();
      downloadAll.cancel();
      await Promise.all([importer.close(), downloads.close()]);
      await imports.settled();
    },
  };
}
