import { nanoid } from 'nanoid/non-secure';
import { ascending } from '../../runtime/grouping';
import type { Play } from '../../storage/records';
import type { Library } from '../library';
import type { ListContext, SongList } from './list-context';
import { timestamp } from '../timestamp';

const PLAYS_KEPT = 100;

export async function openHistory(context: ListContext): Promise<Library['history'] & SongList> {
  const { database, songs, inTurn, changed } = context;
  let plays = (await database.history.get('history'))?.plays ?? [];
  let clearedAt = '';

  async function save(next: readonly Play[]): Promise<void> {
    await database.history.put([{ id: 'history', plays: next }]);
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
        await save([]);
        clearedAt = timestamp();
      }),
    takeOut(songIds) {
      const taken = plays.filter(({ songId }) => songIds.has(songId));
      if (taken.length > 0) plays = plays.filter(({ songId }) => !songIds.has(songId));
      return {
        async putBack() {
          const back = taken.filter((play) => play.playedAt > clearedAt && songs.get(play.songId));
          if (back.length === 0) return;
          const all = [...new Set([...plays, ...back])].sort((a, b) =>
            ascending(b.playedAt, a.playedAt),
          );
          await save(all.slice(0, PLAYS_KEPT));
        },
        async erase() {
          if (taken.length > 0) await save(plays);
        },
      };
    },
  };
}
