import { useStore } from 'zustand';
import { useApp } from '../../app-context';
import { formatTotalTime } from '../../format';

/** A list is added up once for each state of the library, however often it is drawn. */
const totals = new WeakMap<readonly string[], { state: object; totalMs: number }>();

/** How long the songs last together, each at the tempo at which it is heard. */
export function useTotalTime(songIds: readonly string[]): string {
  const { changes, adjustments } = useApp().library;
  const totalMs = useStore(changes, (state) => {
    if (totals.get(songIds)?.state !== state) {
      const sum = songIds.reduce((sumMs, id) => sumMs + adjustments.heardMs(id), 0);
      totals.set(songIds, { state, totalMs: sum });
    }
    return totals.get(songIds)!.totalMs;
  });
  return formatTotalTime(totalMs);
}
