import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Catalog } from '../catalog/catalog';
import { cancelled } from '../catalog/catalog-client';
import type { Clock } from '../runtime/clock';
import { pacer } from '../runtime/pacer';
import type { Database, Sha256 } from '../storage/database';
import type { FileStore } from '../storage/file-store';
import { openAdjustments } from './adjustments';
import type { RememberedInstruments } from './backup';
import { CatalogSongs } from './catalog-songs';
import { createImporter } from './create-importer';
import { createDownloads } from './downloads';
import { createExports, type Exports } from './exports';
import { openFavorites } from './favorites';
import { openHistory } from './history';
import { ImportedSongs } from './imported-songs';
import type { Importer } from './importer';
import type { Library } from './library';
import { MyMidi } from './my-midi';
import { openPlaylists } from './playlists';
import { SavedSongs, type SongChange } from './saved-songs';
import { Search } from './search';
import { catalogIdOf } from './song-id';
import { Songs } from './songs';

const SHORTEST_QUERY = 2;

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
  /** Cancels imports and downloads, and waits for the writes under way. Call before the database's. */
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

  const saved = new SavedSongs(database.songs, await database.songs.all(), (songChanges) => {
    for (const change of songChanges) {
      songs.recordChanged(change.id);
      catalogSongs.apply(change);
      myMidi.apply(change);
    }
    // An import tells of the rest of its songs when it ends.
    if (!songChanges.every(isNewImport) || myMidi.hasManyUnlisted()) changed();
  });
  const catalogSongs: CatalogSongs = new CatalogSongs(saved);
  const songs: Songs = new Songs(saved, catalogSongs, changed);
  const myMidi: MyMidi = new MyMidi(() => saved.all('imported'));

  const context = { database, files, sha256, saved, songs, changed, inTurn: pLimit(1) };
  const lists = await Promise.all([
    openPlaylists(context),
    openFavorites(context),
    openHistory(context),
    openAdjustments(context),
  ]);
  const [playlists, favorites, history, adjustments] = lists;
  const imports = new ImportedSongs(context, lists);
  const downloads = createDownloads(context, catalog);
  await imports.finishCutOffDeletes();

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
  });

  const catalogSearch = new Search(() => catalogSongs.listed(), clock, changed);
  const myMidiSearch = new Search(() => myMidi.listed(), clock, changed);

  const library: Library = {
    changes,
    song: (songId) => songs.get(songId),
    genres: () => catalogSongs.genres(),
    myMidi: (order, folder) => myMidi.folder(order, folder),
    myMidiWithin: (order, folder) => myMidi.within(order, folder),
    downloaded: () => catalogSongs.downloaded(),
    search(query) {
      const upToDate = [catalogSearch.prepare(), myMidiSearch.prepare()].every(Boolean);
      if ([...query.trim()].length < SHORTEST_QUERY) return undefined;
      const stillThere = (ids: string[]) => (upToDate ? ids : ids.filter((id) => songs.get(id)));
      return {
        catalog: stillThere(catalogSearch.find(query)),
        myMidi: stillThere(myMidiSearch.find(query)),
      };
    },
    async fetch(songId, transfer = {}) {
      if (transfer.signal?.aborted) throw cancelled();
      const catalogId = catalogIdOf(songId);
      const bytes = await (catalogId ? downloads.fetch(catalogId, transfer) : imports.read(songId));
      if (transfer.signal?.aborted) throw cancelled();
      return bytes;
    },
    renameSong: (songId, title) => imports.rename(songId, title),
    deleteSong: (songId) => imports.delete(songId),
    clearDownloads: downloads.clear,
    adjustments,
    favorites,
    playlists,
    history,
  };

  const backedUp = { ...context, imports, playlists, favorites, adjustments, instruments };
  const importer = createImporter(backedUp, clock);
  return {
    library,
    importer,
    exports: createExports(backedUp, clock),
    async close() {
      stopFollowingCatalog();
      importer.cancel();
      await Promise.all([importer.settled(), downloads.close()]);
      await imports.settled();
    },
  };
}
