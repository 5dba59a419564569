import { ascending } from '../runtime/grouping';
import type { Favorite } from '../storage/records';
import type { Library } from './library';
import type { ListContext, SongList } from './list-context';
import { timestamp } from './timestamp';

export type Favorites = Library['favorites'] &
  SongList & {
    records(): Favorite[];
    /** Returns how many were new. */
    merge(favorites: readonly Favorite[]): Promise<number>;
  };

function oldestFirst(favorites: Favorite[]): Map<string, Favorite> {
  favorites.sort((a, b) => ascending(a.addedAt, b.addedAt));
  return new Map(favorites.map((favorite) => [favorite.id, favorite]));
}

export async function openFavorites(context: ListContext): Promise<Favorites> {
  const { songs, inTurn } = context;
  const table = context.database.favorites;
  let favorites = oldestFirst(await table.all());
  let songIds: readonly string[] | undefined;

  function changed(): void {
    songIds = undefined;
    context.changed();
  }

  return {
    songIds: () => (songIds ??= [...favorites.keys()].reverse()),
    has: (songId) => favorites.has(songId),
    records: () => [...favorites.values()],
    set: (id, isFavorite) =>
      inTurn(async () => {
        if (favorites.has(id) === isFavorite) return;
        if (isFavorite) {
          const favorite = { id, addedAt: timestamp() };
          await songs.keep([id]);
          await table.put([favorite]);
          favorites.set(id, favorite);
        } else {
          await table.remove([id]);
          favorites.delete(id);
        }
        changed();
      }),
    merge: (others) =>
      inTurn(async () => {
        const added = others.filter(({ id }) => !favorites.has(id) && songs.get(id));
        await songs.keep(added.map(({ id }) => id));
        await table.put(added);
        favorites = oldestFirst([...favorites.values(), ...added]);
        changed();
        return added.length;
      }),
    async forget(songId) {
      if (favorites.delete(songId)) changed();
      await table.remove([songId]);
    },
  };
}
