import type { Library } from '../library/library';
import type { Queue, QueueEntry } from '../playback/queue';
import { formatCount } from '../runtime/counting';
import type { Notices, PlayerControls, QueueControls } from './app';
import type { PlaybackSession } from './session/playback-session';

export function createQueueControls(
  queue: Queue,
  session: PlaybackSession,
  library: Library,
  notices: Notices,
): QueueControls & Pick<PlayerControls, 'playList'> {
  const entries = () => queue.state.getState().entries;
  const isInLibrary = ({ songId }: QueueEntry): boolean => library.song(songId) !== undefined;

  function nameOf(some: readonly QueueEntry[]): string {
    if (some.length > 1) return formatCount(some.length, 'song');
    return library.song(some[0]!.songId)?.title ?? 'the song';
  }

  function entriesWith<Field extends keyof QueueEntry>(
    field: Field,
    values: Iterable<QueueEntry[Field]>,
  ): QueueEntry[] {
    const sought = new Set(values);
    return entries().filter((entry) => sought.has(entry[field]));
  }

  /** A piece that the queue has reached, but that has not been heard yet, makes way for these. */
  function putNext(some: readonly QueueEntry[]): void {
    const { entry, cause } = session.state.getState();
    if (some.length === 0) return;
    const others = some.filter((other) => other !== entry);
    // The current entry cannot move. Asked for alone once it has begun, it is played again.
    const isReplay = others.length === 0 && cause !== 'reached';
    const placed = isReplay ? queue.newEntries([some[0]!.songId]) : others;
    if (placed.length > 0) queue.place(placed, cause === 'reached' ? 'current' : 'next');
    session.followQueue();
    notices.tell(`Playing next: ${nameOf(placed.length > 0 ? placed : some)}`);
  }

  /** Returns the undo, which keeps whatever else has changed by then. */
  function remove(leaving: readonly QueueEntry[]): () => void {
    if (leaving.length === 0) return () => undefined;
    const { entry: interrupted, cause } = session.state.getState();
    const [wasPlaying, positionMs] = [session.playWhenReady, session.positionMs()];
    const hasEnded = queue.remove(leaving);
    if (hasEnded) session.endQueue();
    else session.followQueue();
    const successor = queue.current();
    return () => {
      const goesBack = successor !== interrupted && queue.current() === successor;
      queue.putBack(leaving.filter(isInLibrary));
      const index = goesBack ? entries().findIndex((entry) => entry === interrupted) : -1;
      if (index < 0) return session.followQueue();
      queue.goTo(index);
      const resumes = wasPlaying && hasEnded && session.phase.status !== 'paused';
      if (resumes) session.playCurrent(cause, positionMs);
      else session.followQueue(cause, positionMs);
    };
  }

  /** Offers to bring back the queue as it is now, with its place in the music. */
  function offerToRestore(): void {
    const before = queue.state.getState();
    const { entry, cause } = session.state.getState();
    const [wasPlaying, positionMs] = [session.playWhenReady, session.positionMs()];
    notices.tell('Replaced your queue', () => {
      if (queue.current() === entry) return;
      if (!wasPlaying) session.pause();
      queue.restore({ ...before, repeat: queue.state.getState().repeat });
      session.followQueue(cause, positionMs);
      if (wasPlaying) session.play();
      remove(before.entries.filter((other) => !isInLibrary(other)));
    });
  }

  return {
    state: queue.state,
    playList(songIds, how) {
      if (songIds.length === 0) return;
      const { isHandBuilt, shuffle } = queue.state.getState();
      if (isHandBuilt && queue.current()) offerToRestore();
      if ('startIndex' in how) queue.replace(songIds, shuffle, how.startIndex);
      else queue.replace(songIds, 'shuffle' in how && how.shuffle);
      if ('station' in how) queue.setStation(how.station);
      session.playCurrent('startIndex' in how ? 'chosen' : 'reached');
    },
    nextEntry: () => entries()[queue.neighbour(1) ?? -1],
    playAt(index) {
      queue.goTo(index);
      session.playCurrent('chosen');
    },
    playNext: (songIds) => putNext(queue.newEntries(songIds)),
    moveNext: (keys) => putNext(entriesWith('key', keys)),
    add(songIds) {
      if (songIds.length === 0) return;
      const added = queue.newEntries(songIds);
      queue.place(added, 'last');
      session.followQueue();
      notices.tell(`Added ${nameOf(added)} to the queue`);
    },
    move(from, to) {
      const { currentIndex } = queue.state.getState();
      // An entry that is moved above the current one would count as played, so it plays next
      // instead.
      if (from > currentIndex && to <= currentIndex) putNext(entries().slice(from, from + 1));
      else queue.move(from, to);
    },
    remove(keys) {
      const leaving = entriesWith('key', keys);
      if (leaving.length > 0)
        notices.tell(`Removed ${nameOf(leaving)} from the queue`, remove(leaving));
    },
    removeSongs: (songIds) => remove(entriesWith('songId', songIds)),
    clear() {
      if (!queue.current()) return;
      const { station } = queue.state.getState();
      queue.setStation(undefined);
      const putBack = remove(entries());
      notices.tell('Cleared the queue', () => {
        const isStillEmpty = !queue.current();
        putBack();
        if (isStillEmpty) queue.setStation(station);
      });
    },
    setShuffle: (shuffle) => queue.setShuffle(shuffle),
    setRepeat: (repeat) => queue.setRepeat(repeat),
  };
}
