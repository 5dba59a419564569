import { sameAdjustments, speedOf, startingAdjustments } from '../../music/adjustments';
import { lengthWithVersesMs } from '../../music/verses/verse-choice';
import type { SavedAdjustments } from '../../storage/records';
import type { Kept } from '../backup/merging';
import type { Library } from '../library';
import { extract, type ListContext, type SongList } from './list-context';

export type Adjustments = Library['adjustments'] &
  SongList & {
    records(): SavedAdjustments[];
    /**
     * Takes the adjustments of songs that have none yet, and notes in `kept` the others that
     * differ.
     */
    merge(adjustments: readonly SavedAdjustments[], kept: Kept[]): Promise<void>;
  };

export async function openAdjustments(context: ListContext): Promise<Adjustments> {
  const { songs, inTurn, changed } = context;
  const table = context.database.adjustments;
  const saved = new Map((await table.all()).map(({ id, ...adjustments }) => [id, adjustments]));

  const of = (id: string) => saved.get(id) ?? startingAdjustments(songs.get(id));

  const recordsIn = (some: typeof saved): SavedAdjustments[] =>
    Array.from(some, ([id, adjustments]) => ({ ...adjustments, id }));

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
    records: () => recordsIn(saved),
    heardMs(id) {
      const song = songs.get(id);
      return song ? lengthWithVersesMs(song, of(id)) / speedOf(of(id)) : 0;
    },
    set(id, adjustments) {
      const isReset = sameAdjustments(adjustments, startingAdjustments(songs.get(id)));
      return inTurn(() => (isReset ? reset(id) : save([{ ...adjustments, id }])));
    },
    merge: (others, kept) =>
      inTurn(() => {
        for (const { id, ...theirs } of others) {
          if (sameAdjustments(saved.get(id) ?? theirs, theirs)) continue;
          kept.push({ subject: songs.get(id)?.title ?? id, what: 'adjustments' });
        }
        return save(others.filter(({ id }) => !saved.has(id)));
      }),
    takeOut(songIds) {
      const taken = extract(saved, songIds);
      return {
        putBack() {
          for (const [id, adjustments] of taken) if (songs.get(id)) saved.set(id, adjustments);
          return save(recordsIn(taken));
        },
        erase: (gone) => table.remove(gone.filter((id) => taken.has(id))),
      };
    },
  };
}
