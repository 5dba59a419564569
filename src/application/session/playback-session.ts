import { createStore } from 'zustand/vanilla';
import type { TestNotes } from '../../instruments/test-notes';
import { type SongAdjustments, speedOf } from '../../music/adjustments';
import { isOnlyDrums, openingMs } from '../../music/piece';
import { Player, type HaltReason } from '../../playback/player';
import type { Queue, QueueEntry } from '../../playback/queue';
import { clamp } from '../../runtime/clamp';
import type { Cancel } from '../../runtime/clock';
import { asFailure, Failure } from '../../runtime/failure';
import type { State } from '../../runtime/state';
import { CurrentPiece, type PiecePorts } from './current-piece';
import { OutputRouter, type Route, type RouterPorts } from './output-router';
import { phaseOnNewRoute, playsWhenReady, restarted } from './session-state';
import type { Interruption, Phase, SessionState, StartCause } from './session-state';

/** A start that takes longer than this shows as loading. */
const SLOW_START_MS = 150;
/** Later into a piece than this, Previous restarts it. */
const RESTART_AFTER_MS = 3000;
const MOST_FAILURES_IN_A_ROW = 3;

export interface SessionPorts extends RouterPorts, PiecePorts {
  readonly queue: Queue;
  /** The song has begun to sound. It is not called when a song is resumed. */
  onStart(songId: string): void;
}

/**
 * The one owner of playback: nothing else starts, pauses or routes the music. Each command and event
 * enters a phase, and `refresh` brings the player into line. Every command is safe at any moment.
 */
export class PlaybackSession {
  private readonly store = createStore<SessionState>(() => ({
    phase: { status: 'idle' },
    cause: 'reached',
    positionMs: 0,
    fade: 1,
  }));
  readonly state: State<SessionState> = this.store;
  readonly router: OutputRouter;
  readonly current: CurrentPiece;
  private readonly player: Player;
  /** The entries that have failed since music last played or the listener last started it. */
  private readonly failed = new Set<QueueEntry>();
  /** The entry has been heard since the session moved to it, and not merely in an earlier run. */
  private hasStarted = false;
  private refreshing?: AbortController;
  private cancelPhaseTimer?: Cancel;

  constructor(private readonly ports: SessionPorts) {
    this.player = new Player(ports.clock, (reason) => this.onHalt(reason));
    this.router = new OutputRouter(ports);
    this.current = new CurrentPiece(ports, this.store, this.router, this.player);
    this.router.state.subscribe((now, before) => this.onRouteChange(now, before));
    ports.link.state.subscribe(() => this.returnToInstrumentIfIdle());
    ports.settings.state.subscribe(() => this.refresh());
  }

  get phase(): Phase {
    return this.store.getState().phase;
  }

  get playWhenReady(): boolean {
    return playsWhenReady(this.phase);
  }

  /** What is heard now, as a time in the file. */
  positionMs(): number {
    return this.player.positionMs();
  }

  play(): void {
    const { entry, cause } = this.store.getState();
    if (!entry || this.phase.status === 'playing') return;
    this.failed.clear();
    this.router.retryLostInstrument();
    this.enter({ status: 'starting' }, { cause: cause === 'resumed' ? cause : 'chosen' });
  }

  /** Plays the entry that the listener has just made current in the queue. */
  playCurrent(cause: StartCause, positionMs = 0): void {
    this.failed.clear();
    this.router.retryLostInstrument();
    this.router.returnToInstrumentIfBack();
    this.open({ status: 'starting' }, cause, positionMs);
  }

  /** Call this after editing the queue. If the current entry has changed, the session moves to it. */
  followQueue(cause: StartCause = 'reached', positionMs = 0): void {
    if (this.ports.queue.current() === this.store.getState().entry) return;
    this.open(this.playWhenReady ? restarted(this.phase) : { status: 'paused' }, cause, positionMs);
  }

  /** Nothing is left to play, so the session stops at the top of the queue. */
  endQueue(): void {
    this.ports.queue.goTo(0);
    this.open({ status: 'stopped' }, 'reached');
  }

  pause(): void {
    const isActive = this.playWhenReady || this.phase.status === 'paused';
    this.enter(isActive ? { status: 'paused' } : this.phase);
  }

  /** Stop is also the panic button. General MIDI obeys All Notes Off, but many pianos do not. */
  stop(): void {
    const link = this.ports.link.state.getState();
    if (link.status === 'connected') {
      const { kind, channel } = this.ports.remembered.profileOf(link.instrument.id);
      this.player.panic(link.output, kind === 'general-midi' ? [] : [channel - 1]);
    }
    this.open({ status: 'stopped' }, 'chosen');
  }

  seek(positionMs: number): void {
    const { entry, piece } = this.store.getState();
    if (!entry || !Number.isFinite(positionMs)) return;
    this.player.seek(clamp(positionMs, 0, piece?.arrangement.durationMs ?? Infinity));
    this.enter(restarted(this.phase));
  }

  next(): void {
    this.router.returnToInstrumentIfBack();
    this.advance({ status: this.playWhenReady ? 'starting' : 'paused' });
  }

  previous(): void {
    this.router.returnToInstrumentIfBack();
    const { piece } = this.store.getState();
    const playedMs = this.positionMs() - (piece ? openingMs(piece) : 0);
    const restarts = playedMs / speedOf(this.current.adjustments()) > RESTART_AFTER_MS;
    const index = restarts ? undefined : this.ports.queue.neighbour(-1);
    if (index === undefined) return this.seek(0);
    this.ports.queue.goTo(index);
    this.open({ status: this.playWhenReady ? 'starting' : 'paused' }, 'chosen');
  }

  adjust(change?: Partial<SongAdjustments>): void {
    this.current.adjust(change);
    this.refresh();
  }

  setFade(fade: number): void {
    if (fade === this.store.getState().fade) return;
    this.store.setState({ fade });
    this.refresh();
  }

  setPausesAtEnd(pausesAtEnd: boolean): void {
    this.store.setState({ pausesAtEnd });
  }

  /** Plays on, if it was this and not the listener that paused the music. */
  resumeAfter(interruption: Interruption): void {
    if (this.phase.status === 'paused' && this.phase.interruption === interruption) this.play();
  }

  forgetInstrument(deviceId: string): void {
    const { link } = this.router.route;
    if (link.status !== 'none' && link.instrument.id === deviceId) this.pause();
    this.ports.link.forget(deviceId);
  }

  playTestNotes(notes: TestNotes): void {
    const { link } = this.router.route;
    if (link.status !== 'connected') return;
    if (this.playWhenReady) this.pause();
    this.ports.remembered.addChannelsUsed(link.instrument.id, notes.channels);
    this.player.playTest(link.output, notes);
  }

  close(): void {
    this.enter({ status: 'idle' });
    this.current.unload();
    this.ports.link.disconnect();
  }

  private onHalt(reason: HaltReason): void {
    if (reason === 'freeze') return this.pause();
    if (reason === 'underrun') return this.enter({ status: 'starting' });
    const phase = this.phaseAfterPiece();
    if (this.ports.queue.state.getState().repeat === 'one') this.open(phase, 'reached');
    else this.advance(phase);
    if (phase.status === 'paused') this.setPausesAtEnd(false);
  }

  private phaseAfterPiece(): Phase {
    if (this.store.getState().pausesAtEnd) return { status: 'paused' };
    const { pauseBetweenMs } = this.ports.settings.state.getState();
    const untilMs = this.ports.clock.nowMs() + pauseBetweenMs;
    return pauseBetweenMs > 0 ? { status: 'between-pieces', untilMs } : { status: 'starting' };
  }

  private onRouteChange(now: Route, before: Route): void {
    if (now.link === before.link && now.output === before.output) return this.refresh();
    const hasDropped = before.link.status === 'connected' && 'silentForMs' in now.link;
    if (hasDropped) this.player.rewindAfterDrop(now.link.silentForMs);
    this.enter(phaseOnNewRoute(this.phase, now));
  }

  /** Only a piece that the queue reached is skipped. The session stays on any other and says why. */
  private onFailure(entry: QueueEntry, failure: Failure): void {
    const { reason, message } = failure;
    const { notices, queue } = this.ports;
    const isOfPiece = reason !== 'sound-failed' && reason !== 'no-speaker';
    const title = isOfPiece && this.current.song()?.title;
    notices.post({ tone: 'error', text: title ? `${title}: ${message}` : message });
    this.failed.add(entry);
    this.current.unload();

    const maySkip = isOfPiece && this.playWhenReady && this.store.getState().cause === 'reached';
    const next = queue.state.getState().entries[queue.neighbour(1) ?? -1];
    const canGoOn = next && !this.failed.has(next) && this.failed.size < MOST_FAILURES_IN_A_ROW;
    if (maySkip && canGoOn) this.advance(this.phase);
    else this.enter({ status: 'failed', failure });
  }

  private advance(phase: Phase): void {
    const index = this.ports.queue.neighbour(1);
    if (index === undefined) return this.endQueue();
    this.ports.queue.goTo(index);
    this.open(phase, 'reached');
  }

  /** Falls silent and moves to the queue's current entry. */
  private open(phase: Phase, cause: StartCause, positionMs = 0): void {
    const entry = this.ports.queue.current();
    const before = this.store.getState();
    const isLoaded = entry === before.entry && before.piece !== undefined;
    this.player.seek(positionMs);
    this.hasStarted = false;
    if (!isLoaded) this.current.unload();
    const unloaded = isLoaded ? {} : { piece: undefined, adjustments: undefined };
    this.enter(entry ? phase : { status: 'idle' }, { entry, cause, ...unloaded });
  }

  private enter(phase: Phase, change?: Partial<SessionState>): void {
    const { clock, link } = this.ports;
    if (phase.status !== 'playing') this.player.pause();
    this.cancelPhaseTimer?.();
    if (phase.status === 'between-pieces') {
      const start = () => this.enter({ status: 'starting' });
      this.cancelPhaseTimer = clock.after(phase.untilMs - clock.nowMs(), start);
    } else if (phase.status === 'starting' && !phase.isSlow) {
      const showLoading = () => this.store.setState({ phase: { ...phase, isSlow: true } });
      this.cancelPhaseTimer = clock.after(SLOW_START_MS, showLoading);
    }
    this.store.setState({ phase, positionMs: this.positionMs(), ...change });
    link.setPlayWhenReady(this.playWhenReady);
    this.returnToInstrumentIfIdle();
    if (phase.status !== 'playing') this.refresh();
  }

  /** A queue that merely runs on stays on the device sound, since a piano never starts by itself. */
  private returnToInstrumentIfIdle(): void {
    if (!this.playWhenReady && !this.hasStarted) this.router.returnToInstrumentIfBack();
  }

  /** Brings the player into line with the state. It replaces any refresh that is still waiting. */
  private refresh(): void {
    this.refreshing?.abort();
    this.refreshing = new AbortController();
    const { signal } = this.refreshing;
    const { phase, entry } = this.store.getState();
    if (!entry || phase.status === 'idle' || phase.status === 'failed') return;
    this.loadAndPlay(entry.songId, signal).catch((error: unknown) => {
      if (!signal.aborted) this.onFailure(entry, asFailure(error, 'file-unreadable'));
    });
  }

  private async loadAndPlay(songId: string, signal: AbortSignal): Promise<void> {
    const piece = await this.current.update(songId, signal);
    const { output } = this.router.route;
    if (signal.aborted || !piece || !output || this.phase.status === 'playing') return;
    if (this.playWhenReady && isOnlyDrums(piece)) throw new Failure('only-drums');
    const fromMs = this.positionMs() || openingMs(piece);
    if (this.phase.status !== 'starting') return output.preload?.(piece.arrangement, fromMs);
    await this.router.prepare(piece.arrangement, fromMs);
    if (signal.aborted) return;

    const { cause } = this.store.getState();
    this.player.play(output, this.current.paramsFor(piece), fromMs);
    this.failed.clear();
    this.hasStarted = true;
    this.enter({ status: 'playing' }, { cause: 'resumed' });
    if (cause !== 'resumed') this.ports.onStart(songId);
  }
}
