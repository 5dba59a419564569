import type { Library } from '../library';
import type { ListContext } from './list-context';

export type NeverPlay = Library['neverPlay'] & {
  /** Adds those of a backup that are not there yet. */
  merge(songIds: readonly string[]): Promise<void>;
};

export async function openNeverPlay(
  context: ListContext,
  versionsOf: (songId: string) => readonly string[],
): Promise<NeverPlay> {
  const { database, songs, inTurn, changed } = context;
  let songIds = (await database.history.get('never-play'))?.songIds ?? [];

  const has = (songId: string) => versionsOf(songId).some((id) => songIds.includes(id));

  async function save(next: readonly string[]): Promise<void> {
    if (next.length === songIds.length) return;
    await database.history.put([{ id: 'never-play', songIds: next }]);
    songIds = next;
    changed();
  }

  async function add(ids: readonly string[]): Promise<void> {
    const added = ids.filter((id) => !has(id));
    await songs.keep(added);
    await save([...added, ...songIds]);
  }

  return {
    songIds: () => songIds,
    has,
    set: (songId, never) =>
      inTurn(() => {
        if (never) return add([songId]);
        const versions = versionsOf(songId);
        return save(songIds.filter((id) => !versions.includes(id)));
      }),
    merge: (others) => inTurn(() => add(others.filter((id) => songs.get(id)))),
  };
}
