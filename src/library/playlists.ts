import { nanoid } from 'nanoid/non-secure';
import { Failure } from '../runtime/failure';
import type { Playlist } from '../storage/records';
import type { Library } from './library';
import type { ListContext, SongList } from './list-context';
import { byName, checkedName, playlistName } from './names';
import { timestamp } from './timestamp';

export type Playlists = Library['playlists'] &
  SongList & {
    /** One that is here already gains the songs that it lacks. Returns how many were new or grew. */
    merge(playlists: readonly Playlist[]): Promise<number>;
  };

interface Move {
  readonly playlistId: string;
  readonly from: number;
  readonly to: number;
}

const withoutAt = (songIds: readonly string[], index: number): string[] =>
  songIds.filter((_, at) => at !== index);

const withAt = (songIds: readonly string[], index: number, songId: string): string[] =>
  songIds.slice(0, index).concat(songId, songIds.slice(index));

function moved(playlist: Playlist, { playlistId, from, to }: Move): Playlist {
  const songId = playlist.songIds[from];
  if (playlist.id !== playlistId || songId === undefined || to < 0) return playlist;
  return { ...playlist, songIds: withAt(withoutAt(playlist.songIds, from), to, songId) };
}

export async function openPlaylists(context: ListContext): Promise<Playlists> {
  const { songs, inTurn } = context;
  const table = context.database.playlists;
  const saved = new Map((await table.all()).map((playlist) => [playlist.id, playlist]));
  /** Shown before they are saved, or a dragged row would jump back for a moment. */
  const unsavedMoves = new Set<Move>();
  let shown: readonly Playlist[] | undefined;

  function changed(): void {
    shown = undefined;
    context.changed();
  }

  function existing(playlistId: string): Playlist {
    const playlist = saved.get(playlistId);
    if (!playlist) throw new Failure('no-longer-there');
    return playlist;
  }

  async function save(playlist: Playlist): Promise<Playlist> {
    await table.put([playlist]);
    saved.set(playlist.id, playlist);
    return playlist;
  }

  async function edit(id: string, change: (playlist: Playlist) => Partial<Playlist>) {
    await save({ ...existing(id), ...change(existing(id)), updatedAt: timestamp() });
  }

  const command = <Result>(work: () => Promise<Result>): Promise<Result> =>
    inTurn(work).finally(changed);

  async function mergeOne(other: Playlist): Promise<boolean> {
    const ours = saved.get(other.id);
    const present = new Set(ours?.songIds);
    const lacking = other.songIds.filter((id) => !present.has(id) && songs.get(id));
    if (ours && lacking.length === 0) return false;
    await songs.keep(lacking);
    await save({ ...(ours ?? other), songIds: (ours?.songIds ?? []).concat(lacking) });
    return true;
  }

  const all = (): readonly Playlist[] =>
    (shown ??= byName(saved.values(), ({ createdAt }) => createdAt).map((playlist) =>
      [...unsavedMoves].reduce(moved, playlist),
    ));

  const insert = (id: string, index: number, songId: string): Promise<void> =>
    command(async () => {
      await songs.keep([songId]);
      await edit(id, ({ songIds }) => ({ songIds: withAt(songIds, index, songId) }));
    });

  return {
    all,
    create: (typedName, songIds = []) =>
      command(async () => {
        const name = checkedName(playlistName, typedName);
        const now = timestamp();
        await songs.keep(songIds);
        return save({ id: nanoid(), name, songIds: [...songIds], createdAt: now, updatedAt: now });
      }),
    rename: (id, name) =>
      command(() => edit(id, () => ({ name: checkedName(playlistName, name) }))),
    delete: (id) =>
      command(async () => {
        await table.remove([id]);
        saved.delete(id);
      }),
    add: (id, songId) => insert(id, Infinity, songId),
    move(playlistId, from, to) {
      const move = { playlistId, from, to };
      unsavedMoves.add(move);
      changed();
      return command(() =>
        edit(playlistId, (playlist) => moved(playlist, move)).finally(() =>
          unsavedMoves.delete(move),
        ),
      );
    },
    removeAt(id, index) {
      // A removal that is still being saved may bring another song to this place.
      const songId = all().find((playlist) => playlist.id === id)?.songIds[index];
      return command(async () => {
        if (!songId || existing(id).songIds[index] !== songId) throw new Failure('no-longer-there');
        await edit(id, ({ songIds }) => ({ songIds: withoutAt(songIds, index) }));
        return () => insert(id, index, songId);
      });
    },
    merge: (others) =>
      command(async () => {
        let count = 0;
        for (const other of others) if (await mergeOne(other)) count++;
        return count;
      }),
    async forget(songId) {
      const shortened = [...saved.values()]
        .filter(({ songIds }) => songIds.includes(songId))
        .map((playlist) => ({
          ...playlist,
          songIds: playlist.songIds.filter((id) => id !== songId),
        }));
      if (shortened.length === 0) return;
      for (const playlist of shortened) saved.set(playlist.id, playlist);
      changed();
      await table.put(shortened);
    },
  };
}
