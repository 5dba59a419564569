import { nanoid } from 'nanoid/non-secure';
import { ascending } from '../../runtime/grouping';
import type { Play } from '../../storage/records';
import type { Library } from '../library';
import type { ListContext, SongList } from './list-context';
import { timestamp } from '../timestamp';

const PLAYS_KEPT = 100;

const newestFirst = (plays: readonly Play[]): Play[] =>
  [...new Set(plays)].sort((a, b) => ascending(b.playedAt, a.playedAt));

export async function openHistory(context: ListContext): Promise<Library['history'] & SongList> {
  const { database, songs, inTurn, changed } = context;
  let plays = (await database.history.get('history'))?.plays ?? [];
  /** The plays of songs that are being deleted, until they are erased or put back. */
  const unerased = new Set<Play>();
  let clearedAt = '';

  async function save(next: readonly Play[]): Promise<void> {
    const stored = unerased.size > 0 ? newestFirst([...next, ...unerased]) : next;
    await database.history.put([{ id: 'history', plays: stored }]);
    plays = next;
    changed();
  }

  return {
    plays: () => plays,
    record: (songId, outputKind) =>
      inTurn(async () => {
        if (!songs.get(songId)) return;
        const playedAt = timestamp();
        await songs.keep([songId], { lastPlayedAt: playedAt });
        await save([{ id: nanoid(), songId, playedAt, outputKind }, ...plays].slice(0, PLAYS_KEPT));
      }),
    clear: () =>
      inTurn(async () => {
        unerased.clear();
        await save([]);
        clearedAt = timestamp();
      }),
    takeOut(songIds) {
      const taken = plays.filter(({ songId }) => songIds.has(songId));
      if (taken.length > 0) plays = plays.filter(({ songId }) => !songIds.has(songId));
      for (const play of taken) unerased.add(play);
      return {
        async putBack() {
          const back = taken.filter((play) => play.playedAt > clearedAt && songs.get(play.songId));
          if (back.length === 0) return;
          plays = newestFirst([...plays, ...back]).slice(0, PLAYS_KEPT);
          for (const play of back) unerased.delete(play);
          await save(plays);
        },
        async erase(gone) {
          for (const play of taken) if (gone.includes(play.songId)) unerased.delete(play);
          if (taken.length > 0) await save(plays);
        },
      };
    },
  };
}
