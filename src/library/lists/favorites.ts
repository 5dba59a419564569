import { ascending } from '../../runtime/grouping';
import { slicesOf } from '../../runtime/slices';
import { ROWS_AT_ONCE } from '../../storage/database';
import type { Favorite } from '../../storage/records';
import type { Library, Undo } from '../library';
import { timestamp } from '../timestamp';
import { extract, type ListContext, type SongList } from './list-context';

export type Favorites = Library['favorites'] &
  SongList & {
    records(): Favorite[];
    /** Returns how many were new. */
    merge(favorites: readonly Favorite[]): Promise<number>;
  };

export async function openFavorites(context: ListContext): Promise<Favorites> {
  const { songs, jobs, inTurn } = context;
  const table = context.database.favorites;
  const favorites = new Map((await table.all()).map((favorite) => [favorite.id, favorite]));
  let songIds: readonly string[] | undefined;

  function changed(): void {
    songIds = undefined;
    context.changed();
  }

  const newestFirst = (): Favorite[] =>
    [...favorites.values()].sort(
      (a, b) => ascending(b.addedAt, a.addedAt) || ascending(a.id, b.id),
    );

  async function add(others: readonly Favorite[]): Promise<number> {
    const added = others.filter(({ id }) => !favorites.has(id) && songs.get(id));
    const saving = jobs.run('saving', slicesOf(added, ROWS_AT_ONCE), async (some) => {
      await songs.keep(some.map(({ id }) => id));
      await table.put(some);
      for (const favorite of some) favorites.set(favorite.id, favorite);
    });
    await saving.finally(changed);
    return added.length;
  }

  function remove(ids: readonly string[]): Promise<void> {
    const saving = jobs.run('saving', slicesOf(ids, ROWS_AT_ONCE), async (some) => {
      await table.remove(some);
      for (const id of some) favorites.delete(id);
    });
    return saving.finally(changed);
  }

  const setAll = (ids: readonly string[], isFavorite: boolean): Promise<Undo> =>
    inTurn(async () => {
      const differing = [...new Set(ids)].filter((id) => favorites.has(id) !== isFavorite);
      if (isFavorite) {
        // The first is stamped last, so that Favorites lists them in the order given.
        const added = songs.stillThere(differing).reverse();
        await add(added.map((id) => ({ id, addedAt: timestamp() })));
        return () => inTurn(() => remove(added.filter((id) => favorites.has(id))));
      }
      const removed = differing.map((id) => favorites.get(id)!);
      await remove(differing);
      return async () => void (await inTurn(() => add(removed)));
    });

  return {
    songIds: () => (songIds ??= newestFirst().map(({ id }) => id)),
    has: (songId) => favorites.has(songId),
    records: () => newestFirst().reverse(),
    setAll,
    merge: (others) => inTurn(() => add(others)),
    takeOut(ids) {
      const taken = extract(favorites, ids);
      if (taken.size > 0) songIds = undefined;
      return {
        async putBack() {
          const back = [...taken.values()].filter(({ id }) => songs.get(id));
          for (const favorite of back) favorites.set(favorite.id, favorite);
          changed();
          await table.put(back);
        },
        erase: (gone) =>
          jobs.run(
            'saving',
            slicesOf(
              gone.filter((id) => taken.has(id)),
              ROWS_AT_ONCE,
            ),
            (ids) => table.remove(ids),
          ),
      };
    },
  };
}
