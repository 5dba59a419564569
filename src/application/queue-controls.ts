import type { InstrumentLink } from '../instruments/instrument-link';
import type { Library } from '../library/library';
import type { QueueEntry } from '../playback/queue';
import type { Notices, QueueControls } from './app';
import type { Conductor } from './conductor';
import { startPiece } from './player-controls';

/** If the current entry goes, the player skips to the next one that stays. */
export function removeFromQueue(conductor: Conductor, goes: (entry: QueueEntry) => boolean): void {
  const { queue } = conductor;
  const current = queue.current();
  if (!current || !goes(current)) return void queue.remove(goes);
  conductor.change(() => {
    const passedTheEnd = queue.remove(goes);
    if (passedTheEnd && queue.state.getState().repeat === 'off') conductor.stop();
  });
}

export function createQueueControls(
  conductor: Conductor,
  link: InstrumentLink,
  library: Library,
  notices: Notices,
): QueueControls {
  const { queue, player } = conductor;
  const titleOf = (songId: string): string => library.song(songId)?.title ?? 'the song';
  const tell = (text: string, undo?: () => void): void =>
    notices.post({ tone: 'info', text, action: undo && { label: 'Undo', run: undo } });

  function insert(songId: string, index: number): void {
    if (queue.current()) queue.insert(songId, index);
    else conductor.change(() => queue.insert(songId, 0));
  }

  return {
    state: queue.state,
    playAt: (index) => startPiece(conductor, link, () => queue.goTo(index)),
    playNext(songId) {
      insert(songId, queue.state.getState().currentIndex + 1);
      tell(`Playing next: ${titleOf(songId)}`);
    },
    add(songId) {
      insert(songId, queue.state.getState().entries.length);
      tell(`Added ${titleOf(songId)} to the queue`);
    },
    move: (from, to) => queue.move(from, to),
    removeAt(index) {
      const removed = queue.state.getState().entries[index];
      if (!removed) return;
      removeFromQueue(conductor, (entry) => entry === removed);
      tell(`Removed ${titleOf(removed.songId)} from the queue`, () =>
        insert(removed.songId, index),
      );
    },
    clear() {
      const before = queue.state.getState();
      const positionMs = player.positionMs();
      if (before.entries.length === 0) return;
      removeFromQueue(conductor, () => true);
      tell('Cleared the queue', () =>
        conductor.change(() => queue.restore(before), { positionMs }),
      );
    },
    setShuffle: (shuffle) => queue.setShuffle(shuffle),
    setRepeat: (repeat) => queue.setRepeat(repeat),
  };
}
