import { nanoid } from 'nanoid/non-secure';
import type { Play } from '../storage/records';
import type { Library } from './library';
import type { ListContext, SongList } from './list-context';
import { timestamp } from './timestamp';

const PLAYS_KEPT = 100;

export async function openHistory(context: ListContext): Promise<Library['history'] & SongList> {
  const { database, songs, inTurn, changed } = context;
  let plays = (await database.history.get('history'))?.plays ?? [];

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
    clear: () => inTurn(() => save([])),
    async forget(songId) {
      if (!plays.some((play) => play.songId === songId)) return;
      plays = plays.filter((play) => play.songId !== songId);
      changed();
      await save(plays);
    },
  };
}
