import { createStore } from 'zustand/vanilla';
import type { Library } from '../library/library';
import type { SongAdjustments } from '../music/arrangement';
import { readScoreInSteps } from '../music/read-score';
import { Player } from '../playback/player';
import { Queue, type QueueEntry } from '../playback/queue';
import { sleep, type Clock } from '../runtime/clock';
import { asFailure, Failure, type FailureReason } from '../runtime/failure';
import { pacer, untilAborted } from '../runtime/pacer';
import type { State } from '../runtime/state';
import { atPace } from '../runtime/steps';
import type { Settings } from '../storage/records';
import type { Notices } from './app';
import { stopsTheRest } from './download-all';
import { NotesFirst } from './notes-first';

/** What is happening to the current song while it does not sound. */
export type Cue =
  | { readonly status: 'ready' | 'between-pieces' | 'stopped' }
  | { readonly status: 'downloading'; readonly pct: number }
  | { readonly status: 'failed'; readonly message: string };

export interface ConductorPorts {
  readonly clock: Clock;
  readonly library: Pick<Library, 'song' | 'fetch' | 'adjustments'>;
  readonly settings: State<Settings>;
  readonly notices: Notices;
  isOffline(): boolean;
  /** The song has begun to sound, as against resuming. */
  onStart(songId: string): void;
}

const noFailures = () => ({ entries: new Set<QueueEntry>(), reasons: new Set<FailureReason>() });

/** Keeps the player on the queue's current song: fetches it, and moves on when it ends or fails. */
export class Conductor {
  private readonly store = createStore<Cue>(() => ({ status: 'ready' }));
  readonly state: State<Cue> = this.store;
  readonly player: Player;
  readonly queue: Queue;
  readonly notesFirst: NotesFirst;
  private loading?: AbortController;
  /** Since music last sounded or the listener last chose. */
  private failed = noFailures();

  constructor(private readonly ports: ConductorPorts) {
    this.queue = new Queue((songId) => ports.library.song(songId)?.workId);
    this.player = new Player(ports.clock, {
      onEnd: () => this.pieceEnded(),
      onError: (error) => {
        const failure = asFailure(error, 'sound-failed');
        ports.notices.post({ tone: 'error', text: failure.message });
        this.halt(failure);
      },
    });
    this.notesFirst = new NotesFirst(ports.clock, [this.player.state, this.state], () => {
      const { wanted, sounding } = this.player.state.getState();
      return wanted && !sounding && this.state.getState().status === 'ready';
    });
    this.player.state.subscribe((now, before) => {
      const entry = this.queue.current();
      if (!entry || !now.underway || before.underway) return;
      this.failed = noFailures();
      ports.onStart(entry.songId);
    });
  }

  play(): void {
    if (!this.queue.current()) return;
    this.notesFirst.hold();
    this.failed = noFailures();
    const { status } = this.store.getState();
    // Whoever presses Play does not want to sit out the rest of the pause.
    if (status === 'between-pieces') this.abandonLoad();
    if (status !== 'downloading') this.enter({ status: 'ready' });
    this.player.play();
    if (!this.loading && !this.player.state.getState().piece) this.load(0);
  }

  seek(positionMs: number): void {
    if (!this.queue.current()) return;
    this.notesFirst.hold();
    this.player.seek(positionMs);
  }

  stop(): void {
    this.abandonLoad();
    this.player.stop();
    this.enter({ status: 'stopped' });
  }

  /** Falls silent, lets `move` change the queue, and takes up whichever song is then current. */
  change(move: () => void, { positionMs = 0, pauseMs = 0 } = {}): void {
    this.notesFirst.hold();
    this.abandonLoad();
    this.player.unload(positionMs);
    this.enter({ status: 'ready' });
    move();
    const entry = this.queue.current();
    if (!entry) return this.player.pause();
    // While paused, only a song on the device is loaded: its roll shows, and nothing downloads.
    if (this.player.state.getState().wanted || this.isOnDevice(entry.songId)) this.load(pauseMs);
  }

  /** Past the end of a queue that does not repeat, it stops at the top. */
  next(pauseMs = 0): void {
    const index = this.playableIndex(1);
    if (index !== undefined) return this.change(() => this.queue.goTo(index), { pauseMs });
    this.change(() => {
      this.stop();
      this.queue.goTo(0);
    });
  }

  previous(): void {
    const index = this.playableIndex(-1);
    if (index === undefined) this.seek(0);
    else this.change(() => this.queue.goTo(index));
  }

  /** A move for `change`: offline, goes on from a song that is not downloaded to one that is. */
  passOverMissing(): void {
    const { entries, currentIndex } = this.queue.state.getState();
    const canPlay = (entry?: QueueEntry): boolean => !!entry && this.isOnDevice(entry.songId);
    if (!this.ports.isOffline() || canPlay(entries[currentIndex])) return;
    const index = this.playableIndex(1) ?? currentIndex;
    if (canPlay(entries[index])) this.queue.goTo(index);
  }

  adjust(change: Partial<SongAdjustments>): void {
    const { piece } = this.player.state.getState();
    const entry = this.queue.current();
    if (!piece || !entry) return;
    const adjustments = { ...piece.adjustments, ...change };
    this.player.adjust(adjustments);
    this.ports.notices.report(this.ports.library.adjustments.set(entry.songId, adjustments));
  }

  private pieceEnded(): void {
    const pauseMs = this.ports.settings.getState().pauseBetweenMs;
    if (this.queue.state.getState().repeat === 'one') this.change(() => undefined, { pauseMs });
    else this.next(pauseMs);
  }

  private isOnDevice(songId: string): boolean {
    return this.ports.library.song(songId)?.downloadState === 'downloaded';
  }

  /** The neighbouring entry. Offline, a farther one is preferred if only that one can play. */
  private playableIndex(step: 1 | -1): number | undefined {
    const { entries, currentIndex, repeat } = this.queue.state.getState();
    const toEdge = step === 1 ? entries.length - 1 - currentIndex : currentIndex;
    const reach = repeat === 'off' ? toEdge : entries.length;
    const indexAt = (distance: number): number =>
      (currentIndex + step * distance + entries.length) % entries.length;
    for (let distance = 1; this.ports.isOffline() && distance <= reach; distance++) {
      if (this.isOnDevice(entries[indexAt(distance)]!.songId)) return indexAt(distance);
    }
    return reach > 0 ? indexAt(1) : undefined;
  }

  private enter(cue: Cue): void {
    this.store.setState(cue, true);
  }

  private abandonLoad(): void {
    this.loading?.abort();
    this.loading = undefined;
  }

  private load(pauseMs: number): void {
    const entry = this.queue.current()!;
    this.loading = new AbortController();
    const { signal } = this.loading;
    this.fetchAndLoad(entry.songId, pauseMs, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      this.loading = undefined;
      this.skipFailed(entry, asFailure(error, 'file-unreadable'));
    });
  }

  private async fetchAndLoad(songId: string, pauseMs: number, signal: AbortSignal): Promise<void> {
    const { library, clock } = this.ports;
    const startAtMs = clock.nowMs() + pauseMs;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) this.enter({ status: 'downloading', pct: Math.floor(fraction * 100) });
    };
    if (library.song(songId)?.source === 'catalog' && !this.isOnDevice(songId)) onProgress(0);
    const bytes = await library.fetch(songId, { signal, onProgress });
    const score = await atPace(readScoreInSteps(bytes), untilAborted(signal, pacer(clock)));
    if (signal.aborted) return;
    if (clock.nowMs() < startAtMs) {
      this.enter({ status: 'between-pieces' });
      await sleep(clock, startAtMs - clock.nowMs());
      if (signal.aborted) return;
    }
    this.loading = undefined;
    if (this.store.getState().status !== 'stopped') this.enter({ status: 'ready' });
    this.player.load(score, library.adjustments.of(songId));
    const { firstStrikeMs, durationMs } = this.player.state.getState().piece!.arrangement;
    if (firstStrikeMs === durationMs && score.parts.every((part) => part.kind === 'drums')) {
      // While paused it is no failure yet: an instrument that has drums may be there by Play.
      const { wanted, positionMs } = this.player.state.getState();
      this.player.unload(positionMs);
      if (wanted) throw new Failure('only-drums');
    }
  }

  private skipFailed(entry: QueueEntry, failure: Failure): void {
    // A long run of failures with one cause is one piece of news.
    if (!this.failed.reasons.has(failure.reason)) {
      const title = this.ports.library.song(entry.songId)?.title;
      const text = title ? `${title}: ${failure.message}` : failure.message;
      this.ports.notices.post({ tone: 'error', text });
    }
    this.failed.reasons.add(failure.reason);
    this.failed.entries.add(entry);
    const { entries } = this.queue.state.getState();
    const next = entries[this.playableIndex(1) ?? -1];
    const wouldFailToo = stopsTheRest(failure) && next && !this.isOnDevice(next.songId);
    const goOn = next && !wouldFailToo && !this.failed.entries.has(next);
    if (goOn && this.player.state.getState().wanted) this.next();
    else this.halt(failure);
  }

  private halt({ message }: Failure): void {
    this.player.pause();
    this.enter({ status: 'failed', message });
  }
}
