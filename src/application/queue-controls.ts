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
    else conductor.passOverMissing();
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

  /** A queue that was empty gains a current song, for the player to take up. */
  function grow(add: () => void): void {
    if (queue.current()) add();
    else conductor.change(add);
  }

  /** Returns the Undo, which keeps whatever else has changed by then. */
  function remove(goes: (entry: QueueEntry) => boolean): () => void {
    const before = queue.state.getState();
    const interrupted = queue.current();
    const positionMs = player.positionMs();
    removeFromQueue(conductor, goes);
    const successor = queue.current();
    return () => {
      const goesBack = successor !== interrupted && queue.current() === successor;
      grow(() =>
        queue.putBack(before, (entry) => goes(entry) && library.song(entry.songId) !== undefined),
      );
      const index = queue.state.getState().entries.findIndex((entry) => entry === interrupted);
      if (goesBack && index >= 0) conductor.change(() => queue.goTo(index), { positionMs });
    };
  }

  return {
    state: conductor.notesFirst.delaying(queue.state),
    playAt: (index) => startPiece(conductor, link, () => queue.goTo(index)),
    playNext(songId) {
      grow(() => queue.insert(songId, queue.state.getState().currentIndex + 1));
      tell(`Playing next: ${titleOf(songId)}`);
    },
    add(songId) {
      grow(() => queue.insert(songId, queue.state.getState().entries.length));
      tell(`Added ${titleOf(songId)} to the queue`);
    },
    move: (from, to) => queue.move(from, to),
    removeAt(index) {
      const removed = queue.state.getState().entries[index];
      if (!removed) return;
      const undo = remove((entry) => entry === removed);
      tell(`Removed ${titleOf(removed.songId)} from the queue`, undo);
    },
    clear() {
      if (!queue.current()) return;
      const undo = remove(() => true);
      tell('Cleared the queue', undo);
    },
    setShuffle: (shuffle) => queue.setShuffle(shuffle),
    setRepeat: (repeat) => queue.setRepeat(repeat),
  };
}
