import { nanoid } from 'nanoid/non-secure';
import { Failure } from '../../runtime/failure';
import type { Playlist } from '../../storage/records';
import { mergedEntries, type Kept } from '../backup/merging';
import type { Library } from '../library';
import type { ListContext, SongList } from './list-context';
import { byName, checkedName, playlistName } from '../names';
import {
  entriesFor,
  opened,
  removedFrom,
  withChange,
  type Change,
  type Entry,
  type OpenPlaylist,
} from './open-playlist';
import { timestamp } from '../timestamp';

export type Playlists = Library['playlists'] &
  SongList & {
    /**
     * A playlist that is here already gains the entries that it lacks. Returns how many were new or
     * grew.
     */
    merge(playlists: readonly Playlist[], kept: Kept[]): Promise<number>;
  };

interface Move {
  readonly playlistId: string;
  readonly from: number;
  readonly to: number;
}

function withMove(list: OpenPlaylist, { playlistId, from, to }: Move): OpenPlaylist {
  if (list.record.id !== playlistId || !list.entries[from] || to < 0) return list;
  const entries = [...list.entries];
  entries.splice(to, 0, ...entries.splice(from, 1));
  return withChange(list, { entries });
}

export async function openPlaylists(context: ListContext): Promise<Playlists> {
  const { songs, inTurn } = context;
  const table = context.database.playlists;
  const lists = new Map((await table.all()).map((record) => [record.id, opened(record)]));
  /** Moves are shown before they are saved, or a dragged row would jump back for a moment. */
  const unsavedMoves = new Set<Move>();
  /** For each removal that a delete has made, the songs whose entries are not erased yet. */
  const unerased = new WeakMap<ReadonlySet<Entry>, ReadonlySet<string>>();
  let shown: readonly Playlist[] | undefined;

  function changed(): void {
    shown = undefined;
    context.changed();
  }

  const command = <Result>(work: () => Promise<Result>): Promise<Result> =>
    inTurn(work).finally(changed);

  function existing(playlistId: string): OpenPlaylist {
    const list = lists.get(playlistId);
    if (!list || list.isDeleted) throw new Failure('no-longer-there');
    return list;
  }

  const asShown = (list: OpenPlaylist) => [...unsavedMoves].reduce(withMove, list);
  const undeleted = (some: Iterable<OpenPlaylist>) => [...some].filter((list) => !list.isDeleted);
  const write = (some: OpenPlaylist[]) => table.put(undeleted(some).map(asStored));

  function asStored({ record, entries, removals, places }: OpenPlaylist): Playlist {
    const gone = new Set(
      removals.flatMap((removal) =>
        [...removal].filter(({ songId }) => !unerased.get(removal)?.has(songId)),
      ),
    );
    const stored = places.withRemoved(entries).filter((entry) => !gone.has(entry));
    return { ...record, songIds: stored.map(({ songId }) => songId) };
  }

  async function edit(list: OpenPlaylist, change: Change, fields?: Partial<Playlist>) {
    const next = withChange(list, change, { updatedAt: timestamp(), ...fields });
    await write([next]).catch((error: unknown) => {
      // The entries that were coming back keep their places for another try.
      list.places.remove(next.entries, removedFrom(list));
      throw error;
    });
    Object.assign(list, next);
  }

  async function insert(record: Playlist): Promise<Playlist> {
    await songs.keep(record.songIds);
    await table.put([record]);
    lists.set(record.id, opened(record));
    return record;
  }

  async function mergeOne(other: Playlist, kept: Kept[]): Promise<boolean> {
    const ours = lists.get(other.id);
    const songIds = other.songIds.filter((id) => songs.get(id));
    if (!ours || ours.isDeleted) return !!(await insert({ ...other, songIds }));
    const subject = ours.record.name;
    const { entries, isReordered } = mergedEntries(ours.entries, entriesFor(songIds));
    if (other.name !== subject) kept.push({ subject, what: 'name', inBackup: other.name });
    if (isReordered) kept.push({ subject, what: 'order' });
    if (entries.length === ours.entries.length) return false;
    await songs.keep(songIds);
    await edit(ours, { entries });
    return true;
  }

  return {
    all: () =>
      (shown ??= byName(
        undeleted(lists.values()).map((list) => asShown(list).record),
        ({ createdAt }) => createdAt,
      )),
    create: (typedName, wanted = []) =>
      command(() => {
        const name = checkedName(playlistName, typedName);
        const [songIds, now] = [songs.stillThere(wanted), timestamp()];
        return insert({ id: nanoid(), name, songIds, createdAt: now, updatedAt: now });
      }),
    rename: (id, name) =>
      command(() => edit(existing(id), {}, { name: checkedName(playlistName, name) })),
    delete: (id) =>
      command(async () => {
        const list = existing(id);
        await table.remove([id]);
        list.isDeleted = true;
        return () =>
          command(async () => {
            await table.put([asStored(list)]);
            list.isDeleted = false;
            lists.set(id, list);
          });
      }),
    add: (id, wanted) =>
      command(async () => {
        const list = existing(id);
        const songIds = songs.stillThere(wanted);
        const added = entriesFor(songIds);
        await songs.keep(songIds);
        await edit(list, { entries: list.entries.concat(added) });
        return () => command(() => edit(list, { removals: [...list.removals, new Set(added)] }));
      }),
    move(playlistId, from, to) {
      const move = { playlistId, from, to };
      unsavedMoves.add(move);
      changed();
      return command(async () => {
        try {
          const list = existing(playlistId);
          await edit(list, { entries: withMove(list, move).entries });
        } finally {
          unsavedMoves.delete(move);
        }
      });
    },
    async removeAt(id, indexes) {
      // These are the entries on screen. A change that is still being saved may shift their places.
      const onScreen = asShown(existing(id)).entries;
      const wanted = new Set(indexes.map((index) => onScreen[index]));
      return command(async () => {
        const list = existing(id);
        const removal = new Set(list.entries.filter((entry) => wanted.has(entry)));
        if (removal.size === 0) throw new Failure('no-longer-there');
        await edit(list, { removals: [...list.removals, removal] });
        return () =>
          command(() => edit(list, { removals: list.removals.filter((each) => each !== removal) }));
      });
    },
    merge: (others, kept) =>
      command(async () => {
        let count = 0;
        for (const other of others) if (await mergeOne(other, kept)) count++;
        return count;
      }),
    takeOut(songIds) {
      const removals = new Map<OpenPlaylist, Set<Entry>>();
      const stillStored = new Set(songIds);
      for (const list of lists.values()) {
        const everyEntry = list.entries.concat(removedFrom(list));
        const removal = new Set(everyEntry.filter(({ songId }) => songIds.has(songId)));
        if (removal.size === 0) continue;
        removals.set(list, removal);
        unerased.set(removal, stillStored);
        Object.assign(list, withChange(list, { removals: [...list.removals, removal] }));
        shown = undefined;
      }
      return {
        async putBack() {
          for (const [list, removal] of removals) {
            // A song that came in again may have been put back already, as by a restore.
            const listed = new Set(list.record.songIds);
            const stillGone = new Set(
              [...removal].filter(({ songId }) => listed.has(songId) || !songs.get(songId)),
            );
            const left = list.removals.map((each) => (each === removal ? stillGone : each));
            Object.assign(list, withChange(list, { removals: left }));
            removals.set(list, stillGone);
          }
          changed();
          await write([...removals.keys()]);
        },
        erase(gone) {
          for (const songId of gone) stillStored.delete(songId);
          return write([...removals.keys()]);
        },
      };
    },
  };
}
