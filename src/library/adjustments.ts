import { speedOf, sameAdjustments, startingAdjustments } from '../music/arrangement';
import type { SavedAdjustments } from '../storage/records';
import type { Library } from './library';
import type { ListContext, SongList } from './list-context';

export type Adjustments = Library['adjustments'] &
  SongList & {
    /** Takes those of songs that have none yet. */
    merge(adjustments: readonly SavedAdjustments[]): Promise<void>;
  };

export async function openAdjustments(context: ListContext): Promise<Adjustments> {
  const { songs, inTurn, changed } = context;
  const table = context.database.adjustments;
  const saved = new Map((await table.all()).map(({ id, ...adjustments }) => [id, adjustments]));

  const of = (id: string) => saved.get(id) ?? startingAdjustments(songs.get(id));

  async function save(records: readonly SavedAdjustments[]): Promise<void> {
    const kept = records.filter(({ id }) => songs.get(id));
    await table.put(kept);
    for (const { id, ...adjustments } of kept) saved.set(id, adjustments);
    changed();
  }

  /** With no record, the song follows whatever the catalog suggests later. */
  async function reset(id: string): Promise<void> {
    await table.remove([id]);
    if (saved.delete(id)) changed();
  }

  return {
    of,
    heardMs: (id) => (songs.get(id)?.durationMs ?? 0) / speedOf(of(id)),
    set(id, adjustments) {
      const isReset = sameAdjustments(adjustments, startingAdjustments(songs.get(id)));
      return inTurn(() => (isReset ? reset(id) : save([{ ...adjustments, id }])));
    },
    merge: (others) => inTurn(() => save(others.filter(({ id }) => !saved.has(id)))),
    async forget(id) {
      saved.delete(id);
      await table.remove([id]);
    },
  };
}
