import { shallow } from 'zustand/vanilla/shallow';
import { EMPTY_QUEUE, type Queue, type QueueState } from '../playback/queue';
import { every, type Cancel, type Clock } from '../runtime/clock';
import { coalesce } from '../runtime/coalesce';
import type { Database } from '../storage/database';
import type { SavedCursor, SavedQueue } from '../storage/records';
import type { Notices } from './app';
import type { PlaybackSession } from './session/playback-session';

/** How much of the position a crash can lose. */
const SAVE_POSITION_EVERY_MS = 3000;

export const readLastRun = (database: Database) =>
  Promise.all([database.queue.get('queue'), database.cursor.get('cursor')]);

/** Brings back the queue and position of the last run, paused, and saves them from then on. */
export function keepQueueSaved(
  queue: Queue,
  session: PlaybackSession,
  [list, cursor]: [SavedQueue | undefined, SavedCursor | undefined],
  database: Database,
  clock: Clock,
  notices: Notices,
): void {
  queue.restore(queueOf(list, cursor));
  const place = queue.current()?.key === cursor?.currentKey ? cursor : undefined;
  const { positionMs = 0, hasStarted = positionMs > 0 } = place ?? {};
  session.followQueue(hasStarted ? 'resumed' : 'reached', positionMs);

  let savedCursor = cursor;
  const saveList = coalesce(() => database.queue.put([recordOf(queue.state.getState())]));
  const writeCursor = coalesce(async () => {
    const { entry, cause } = session.state.getState();
    const now: SavedCursor = {
      id: 'cursor',
      currentKey: entry?.key,
      // It is not rounded, as it lies between the last note played and the next.
      positionMs: session.positionMs(),
      hasStarted: cause === 'resumed',
      repeat: queue.state.getState().repeat,
    };
    if (shallow(now, savedCursor)) return;
    await database.cursor.put([now]);
    savedCursor = now;
  });
  // Nobody asked for this write, and on a full disk a toast every few seconds would help no one.
  const saveCursor = (): void => void writeCursor().catch(() => undefined);

  queue.state.subscribe((now, before) => {
    if (now.entries !== before.entries || now.station !== before.station)
      notices.report(saveList());
    if (now.repeat !== before.repeat) saveCursor();
  });
  let stopSaving: Cancel | undefined;
  session.state.subscribe(({ phase }) => {
    stopSaving?.();
    if (phase.status === 'playing') stopSaving = every(clock, SAVE_POSITION_EVERY_MS, saveCursor);
    saveCursor();
  });
}

function recordOf({ entries, shuffle, unshuffled, isHandBuilt, station }: QueueState): SavedQueue {
  return {
    id: 'queue',
    songIds: entries.map(({ songId }) => songId),
    keys: entries.map(({ key }) => key),
    isHandBuilt,
    station,
    ...(shuffle && { unshuffledKeys: unshuffled.map(({ key }) => key) }),
  };
}

function queueOf(list: SavedQueue | undefined, cursor: SavedCursor | undefined): QueueState {
  const repeat = cursor?.repeat ?? 'off';
  if (!list) return { ...EMPTY_QUEUE, repeat };
  const entries = list.keys.map((key, index) => ({ key, songId: list.songIds[index]! }));
  const byKey = new Map(list.unshuffledKeys && entries.map((entry) => [entry.key, entry]));
  const cursorIndex = entries.findIndex(({ key }) => key === cursor?.currentKey);
  return {
    entries,
    currentIndex: entries.length > 0 ? Math.max(0, cursorIndex) : -1,
    shuffle: list.unshuffledKeys !== undefined,
    unshuffled: list.unshuffledKeys?.map((key) => byKey.get(key)!) ?? [],
    repeat,
    isHandBuilt: list.isHandBuilt ?? false,
    station: list.station,
  };
}
