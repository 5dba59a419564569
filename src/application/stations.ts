import type { CatalogState } from '../catalog/catalog';
import type { Library } from '../library/library';
import type { Queue, QueueEntry, QueueState } from '../playback/queue';
import type { Cancel, Clock } from '../runtime/clock';
import { derive, type State } from '../runtime/state';
import type { Notices, PlayerControls, QueueControls } from './app';

const PIECES_AHEAD = 4;
/** Older entries are dropped, so that a station which plays for days does not grow the queue. */
const PIECES_BEHIND = 100;

export interface StationControls {
  /** `name` is that of the station that is filling the queue, if one is. */
  readonly state: State<{ readonly name?: string }>;
  /** `name` is a theme's or a composer's. If that station is on already, it only plays on. */
  play(name: string): void;
  /** Adds no more pieces, and leaves the queue as it is. */
  end(): void;
  /** Keeps the piece out of every station. If one is playing it, it skips on. Offers Undo. */
  neverPlay(songId: string): void;
  allow(songId: string): void;
}

interface StationPorts {
  readonly clock: Clock;
  readonly library: Library;
  readonly catalog: { readonly state: State<CatalogState> };
  readonly notices: Notices;
  readonly queue: Queue;
  readonly controls: Pick<PlayerControls, 'play' | 'playList'> & Pick<QueueControls, 'removeSongs'>;
}

const upcomingIn = ({ entries, currentIndex }: QueueState) => entries.slice(currentIndex + 1);

/** A station is a queue that never runs out: this keeps a few of its pieces ahead of the current one. */
export function createStations(ports: StationPorts): StationControls & { close(): void } {
  const { clock, library, catalog, notices, queue, controls } = ports;
  const picker = library.stationPicker;
  const state = derive([queue.state], () => ({ name: queue.state.getState().station }));
  /** The entries whose pieces the picker counts as heard. */
  const counted = new WeakSet<QueueEntry>();
  let cancelFill: Cancel | undefined;

  const canPlay = ({ songId }: QueueEntry): boolean => library.isReachable(songId);
  const titleOf = (songId: string): string => library.song(songId)?.title ?? 'this piece';

  function fill(): void {
    const now = queue.state.getState();
    if (!now.station) return;
    if (now.entries.length === 0) return queue.setStation(undefined);
    const uncounted = now.entries.slice(now.currentIndex).filter((entry) => !counted.has(entry));
    for (const { songId } of uncounted) picker.setHeard(songId, true);

    // Offline, the queue passes over what is not downloaded, so that does not count as ahead.
    const ahead = upcomingIn(now).filter(canPlay).length;
    const earlier = now.entries.slice(-PIECES_BEHIND).map(({ songId }) => songId);
    const added = queue.newEntries(picker.pick(now.station, earlier, ahead, PIECES_AHEAD));
    for (const entry of [...uncounted, ...added]) counted.add(entry);
    if (added.length === 0) return;

    queue.place(added, 'last', false);
    const excess = now.currentIndex - PIECES_BEHIND;
    if (excess > 0) queue.remove(now.entries.slice(0, excess));
  }

  /** The pieces that a station had queued but never reached may be chosen again. */
  function release(entries: readonly QueueEntry[]): void {
    for (const entry of entries) if (counted.delete(entry)) picker.setHeard(entry.songId, false);
  }

  const stopFollowingQueue = queue.state.subscribe((now, before) => {
    if (before.station && now.station !== before.station) release(upcomingIn(before));
    cancelFill?.();
    // The command that changed the queue finishes first, and starts its piece.
    if (now.station) cancelFill = clock.after(0, fill);
  });
  // This runs at once, so that a failed download finds a downloaded piece to move on to.
  const stopFollowingCatalog = catalog.state.subscribe(fill);

  const setNeverPlay = (songId: string, never: boolean, then?: () => void): void =>
    notices.report(library.neverPlay.set(songId, never).then(then));

  return {
    state,
    play(name) {
      const isNewDay = picker.resetIfStale();
      const current = state.getState().name === name && queue.current();
      if (current && canPlay(current) && !isNewDay) return controls.play();
      const first = picker.pick(name, [], 0, 1);
      if (first.length === 0) return notices.tell('This station has nothing to play');
      if (queue.state.getState().repeat === 'one') queue.setRepeat('off');
      controls.playList(first, { station: name });
      // If the first piece fails at once, the queue must already have another to go on to.
      fill();
    },
    end() {
      if (!state.getState().name) return;
      queue.setStation(undefined);
      notices.tell('The music will stop at the end of the queue');
    },
    neverPlay: (songId) =>
      setNeverPlay(songId, true, () => {
        const isOn = state.getState().name !== undefined;
        const putBack = controls.removeSongs(isOn ? library.browse().versions.of(songId) : []);
        const undo = () => setNeverPlay(songId, false, putBack);
        notices.tell(`Stations will never play ${titleOf(songId)}`, undo);
      }),
    allow: (songId) =>
      setNeverPlay(songId, false, () =>
        notices.tell(`Stations may play ${titleOf(songId)} again`, () =>
          setNeverPlay(songId, true),
        ),
      ),
    close() {
      stopFollowingQueue();
      stopFollowingCatalog();
      cancelFill?.();
    },
  };
}
