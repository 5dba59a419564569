import { createStore } from 'zustand/vanilla';
import { arrange, arrangeInSteps } from '../music/arrange';
import { arrangeOpening, isLong } from '../music/arrange-opening';
import { indexAt, type Arrangement, type SongAdjustments } from '../music/arrangement';
import { CABLE_MS_PER_MESSAGE, type Message } from '../music/message';
import { DEVICE_SOUND_PROFILE } from '../music/profile';
import type { Score } from '../music/score';
import { clamp } from '../runtime/clamp';
import { sleep, type Cancel, type Clock } from '../runtime/clock';
import { pacer, untilAborted } from '../runtime/pacer';
import type { State } from '../runtime/state';
import { atPace } from '../runtime/steps';
import { Feed } from './feed';
import { releaseOf } from './note-ledger';
import { LONGEST_STALL_MS, type Output } from './output';
import {
  openingMs,
  renditionOf,
  type Loudness,
  type Piece,
  type Rendition,
  type Route,
} from './rendition';
import type { Music } from './splice';

const WAKE_EVERY_MS = 250;
/** With less than this arranged ahead, the music waits for the rest before it starts. */
const HEAD_START_MS = 5000;

export interface Playback {
  /** The listener wants music. It sounds whenever there are also a piece and a route. */
  readonly wanted: boolean;
  readonly sounding: boolean;
  /** The piece has sounded, and has neither ended nor been stopped. */
  readonly underway: boolean;
  readonly piece?: Piece;
  /** Where the music last started, stopped or was sent. */
  readonly positionMs: number;
}

export interface PlayerEvents {
  /** The piece's end has been heard. The music is still wanted: load, `play` again, or stop. */
  onEnd(): void;
  /** The music or its output could not be made ready, and the player has paused. */
  onError(error: unknown): void;
}

/** Plays one piece on one output. Every command is safe to repeat, at any moment. */
export class Player {
  private readonly store = createStore<Playback>(() => ({
    wanted: false,
    sounding: false,
    underway: false,
    positionMs: 0,
  }));
  readonly state: State<Playback> = this.store;
  /** The time on the clock by which the last release will have passed through a MIDI cable. */
  drainedAtMs = -Infinity;

  private route?: Route;
  private profile = DEVICE_SOUND_PROFILE;
  private loudness: Loudness = { evenedOut: false, fade: 1 };
  /** Carries the piece while `sounding`, and otherwise an audition. */
  private feed?: Feed;
  /** The run that Pause ended. It may turn out to have been playing into a dead link. */
  private pausedFeed?: Feed;
  private cancelWake?: Cancel;
  private arranging?: AbortController;
  /** Raised to void a preparation that is still under way. */
  private turn = 0;

  constructor(
    private readonly clock: Clock,
    private readonly events: PlayerEvents,
  ) {}

  /** What is heard now. */
  positionMs(): number {
    return (
      this.soundingFeed()?.positionMs(this.profile.delayMs) ?? this.store.getState().positionMs
    );
  }

  /** How far into the music that is, not counting an opening silence that is skipped. */
  playedMs(): number {
    const { piece } = this.store.getState();
    return this.positionMs() - (piece ? openingMs(piece.arrangement) : 0);
  }

  /** Falls silent and waits, at `positionMs`, for `load`. */
  unload(positionMs = 0): void {
    this.arranging?.abort();
    this.restart({ piece: undefined, underway: false, positionMs });
  }

  /** A long score is arranged between the notes, and starts or plays on meanwhile. */
  load(score: Score, adjustments: SongAdjustments): void {
    this.arranging?.abort();
    const { clock, profile } = this;
    const take = (arrangement: Arrangement): void => {
      this.store.setState({ piece: { score, adjustments, arrangement } });
      this.refresh();
    };
    if (!isLong(score)) return take(arrange(score, profile, adjustments));

    this.arranging = new AbortController();
    const { signal } = this.arranging;
    const { piece, sounding } = this.store.getState();
    if (piece?.score !== score) take(arrangeOpening(score, profile, adjustments));
    else if (sounding) take(piece.arrangement);
    // It may be meant for another instrument, so it stays only for the roll to show.
    else take({ ...piece.arrangement, unfinishedFromMs: 0, channels: [] });
    const steps = arrangeInSteps(score, profile, adjustments);
    sleep(clock, 0)
      .then(() => atPace(steps, untilAborted(signal, pacer(clock))))
      .then((whole) => signal.aborted || take(whole))
      .catch((error: unknown) => {
        if (signal.aborted) return;
        this.fail(error);
        // Or the next Play would wait for the rest for good.
        this.unload(this.positionMs());
      });
  }

  play(): void {
    if (!this.store.getState().sounding) this.restart({ wanted: true });
  }

  pause(): void {
    const feed = this.soundingFeed() ?? this.pausedFeed;
    this.restart({ wanted: false });
    this.pausedFeed = feed;
  }

  /** Sends the release even when nothing is playing, so that Stop is also a panic button. */
  stop(): void {
    if (!this.feed && this.route && !this.isDraining()) {
      this.release(this.route.output, releaseOf([], []));
    }
    this.restart({ wanted: false, underway: false, positionMs: 0 });
  }

  seek(positionMs: number): void {
    const durationMs = this.store.getState().piece?.arrangement.durationMs ?? Infinity;
    if (Number.isFinite(positionMs)) this.restart({ positionMs: clamp(positionMs, 0, durationMs) });
  }

  adjust(adjustments: SongAdjustments): void {
    const { piece } = this.store.getState();
    if (piece) this.load(piece.score, adjustments);
  }

  setLoudness(change: Partial<Loudness>): void {
    this.loudness = { ...this.loudness, ...change };
    this.refresh();
  }

  /** With no route the music waits where it is. */
  setRoute(route: Route | undefined): void {
    const outputChanged = route?.output !== this.route?.output;
    const profileChanged = route !== undefined && route.profile !== this.profile;
    this.route = route;
    this.profile = route?.profile ?? this.profile;
    if (outputChanged) this.store.setState(this.silence());
    const { piece } = this.store.getState();
    if (piece && profileChanged) this.load(piece.score, piece.adjustments);
    else this.refresh();
  }

  /** The route's link died this long ago, so what was sent since then is still to be played. */
  loseRoute(silentForMs: number): void {
    const placeMs = this.soundingFeed() ? Infinity : this.positionMs();
    const arrivedMs = (this.soundingFeed() ?? this.pausedFeed)?.positionMs(silentForMs);
    this.route = undefined;
    this.restart({ positionMs: Math.min(placeMs, arrivedMs ?? placeMs) });
  }

  /** Pauses the piece and plays `music` exactly as it is given. */
  audition(music: Music): void {
    this.pause();
    if (this.route) this.run(this.route.output, { music, speed: 1, velocityOf: (v) => v }, 0);
  }

  private soundingFeed(): Feed | undefined {
    return this.store.getState().sounding ? this.feed : undefined;
  }

  private restart(change: Partial<Playback>): void {
    this.store.setState({ ...this.silence(), ...change });
    this.refresh();
  }

  /** The one way to fall silent. Returns the change of state, for the caller to make. */
  private silence(): Partial<Playback> {
    const { feed } = this;
    this.turn++;
    this.feed = this.pausedFeed = undefined;
    this.cancelWake?.();
    if (!feed) return {};
    const { release, resumeMs, sentAnything } = feed.end();
    // Quick seeks would otherwise pile up releases faster than a cable can carry them.
    this.release(feed.output, sentAnything || !this.isDraining() ? release : []);
    return this.store.getState().sounding ? { sounding: false, positionMs: resumeMs } : {};
  }

  private isDraining(): boolean {
    return this.clock.nowMs() < this.drainedAtMs;
  }

  private release(output: Output, messages: Message[]): void {
    const dueAtMs = output.release(messages) - output.nowMs() + this.clock.nowMs();
    this.drainedAtMs = Math.max(this.drainedAtMs, dueAtMs) + messages.length * CABLE_MS_PER_MESSAGE;
  }

  /** Starts the music, or brings what is fed up to date with the settings. */
  private refresh(): void {
    const { wanted, sounding, piece } = this.store.getState();
    const { route } = this;
    if (!piece || !route) return;
    const fromMs = this.positionMs() || openingMs(piece.arrangement);
    const fromIndex = indexAt(piece.arrangement.timesMs, fromMs);
    if (!wanted) return route.output.anticipate?.(piece.arrangement, fromIndex);
    const turn = ++this.turn;
    const { unfinishedFromMs = Infinity } = piece.arrangement;
    if (!sounding && unfinishedFromMs - fromMs < HEAD_START_MS) return;
    route.output
      .prepare(piece.arrangement, fromIndex)
      .then(() => {
        if (turn !== this.turn) return;
        const rendition = renditionOf(piece, route, this.loudness);
        if (this.feed?.hasRunDry()) return this.restart({});
        if (this.feed) this.feed.replace(rendition);
        else this.run(route.output, rendition, fromMs);
        if (!this.store.getState().sounding) {
          this.store.setState({ sounding: true, underway: true, positionMs: fromMs });
        }
      })
      .catch((error: unknown) => turn === this.turn && this.fail(error));
  }

  private fail(error: unknown): void {
    this.pause();
    this.events.onError(error);
  }

  private run(output: Output, rendition: Rendition, fromMs: number): void {
    const waitMs = Math.max(output.leadMs, this.drainedAtMs - this.clock.nowMs());
    this.feed = new Feed(output, rendition, fromMs, output.nowMs() + waitMs);
    this.keepFeeding(this.feed);
  }

  private keepFeeding(feed: Feed): void {
    const sleptAtMs = this.clock.nowMs();
    const tailMs = this.profile.delayMs + (feed.output.ringOutMs ?? 0);
    const untilEndIsHeardMs = (): number => feed.untilEndMs() + tailMs;
    this.cancelWake = this.clock.after(clamp(untilEndIsHeardMs(), 1, WAKE_EVERY_MS), () => {
      if (this.clock.nowMs() - sleptAtMs > LONGEST_STALL_MS) return this.pause();
      if (feed.hasRunDry()) return this.restart({});
      if (untilEndIsHeardMs() <= 0) return this.finish();
      feed.topUp();
      this.keepFeeding(feed);
    });
  }

  private finish(): void {
    if (!this.store.getState().sounding) return this.pause();
    this.store.setState({ ...this.silence(), underway: false, positionMs: 0 });
    this.events.onEnd();
  }
}
