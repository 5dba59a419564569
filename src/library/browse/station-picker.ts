import { coalesce } from '../../runtime/coalesce';
import type { Database } from '../../storage/database';
import type { SavedStationPlays } from '../../storage/station-records';
import type { Library } from '../library';
import { catalogIdOf } from '../songs/song-id';
import { chooseNext, type EarlierPiece } from './choose-next';
import { playableVersions } from './playable';

/** After a break this long, stations start afresh, so each evening has the well-known pieces. */
const FORGET_AFTER_MS = 12 * 60 * 60 * 1000;

/** Chooses the stations' pieces, and remembers them across launches so that none comes back soon. */
export interface StationPicker {
  /** Call this when a station is asked for. It returns true if the stations have started afresh. */
  resetIfStale(): boolean;
  /** The songs to put after `earlier` so that `wanted` are ahead, where `ahead` are already. */
  pick(name: string, earlier: readonly string[], ahead: number, wanted: number): string[];
  /** A piece that counts as heard is not picked until its station has nothing else. */
  setHeard(songId: string, isHeard: boolean): void;
}

export function createStationPicker(
  library: Pick<Library, 'song' | 'browse' | 'neverPlay' | 'isDownloaded'>,
  isOffline: () => boolean,
  database: Database,
  saved: SavedStationPlays | undefined,
): StationPicker {
  /** The pieces that any station has played or queued, by the ids of their best versions. */
  const heard = new Set(saved?.songIds);
  let heardAtMs = saved ? Date.parse(saved.updatedAt) : 0;
  const bestOf = (songId: string): string => library.browse().versions.bestOf(songId);
  const save = coalesce(() => {
    const updatedAt = new Date(heardAtMs).toISOString();
    return database.history.put([{ id: 'station-plays', songIds: [...heard], updatedAt }]);
  });

  return {
    resetIfStale() {
      const isNewDay = Date.now() - heardAtMs > FORGET_AFTER_MS;
      if (isNewDay) heard.clear();
      heardAtMs = Date.now();
      return isNewDay;
    },
    pick(name, earlierIds, ahead, wanted) {
      if (ahead >= wanted) return [];
      const versionOf = playableVersions(library, isOffline());
      const candidates = library.browse().station(name)?.candidates().filter(versionOf) ?? [];
      const earlier = earlierIds.map((id): EarlierPiece => ({
        ...library.song(id),
        id: bestOf(id),
      }));
      const songIds: string[] = [];
      // A station with few pieces keeps fewer ahead, so that none of them is listed twice.
      while (ahead + songIds.length < Math.min(wanted, Math.ceil(candidates.length / 2))) {
        const next = chooseNext(candidates, heard, earlier, Math.random)!;
        earlier.push(next.piece);
        songIds.push(versionOf(next)!);
      }
      if (songIds.length > 0) {
        heardAtMs = Date.now();
        // Nobody asked for this write, and losing it costs no more than an early repeat.
        save().catch(() => undefined);
      }
      return songIds;
    },
    setHeard(songId, isHeard) {
      if (!isHeard) heard.delete(bestOf(songId));
      else if (catalogIdOf(songId)) heard.add(bestOf(songId));
    },
  };
}
