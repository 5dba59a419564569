import { createStore } from 'zustand/vanilla';
import { arrange } from '../music/arrange';
import { indexAt, type Arrangement, type SongAdjustments } from '../music/arrangement';
import { CABLE_MS_PER_MESSAGE, type Message } from '../music/message';
import { DEVICE_SOUND_PROFILE, type InstrumentProfile } from '../music/profile';
import type { Score } from '../music/score';
import { evenLoudnessPct, strikeVelocity } from '../music/touch';
import { clamp } from '../runtime/clamp';
import type { Cancel, Clock } from '../runtime/clock';
import type { State } from '../runtime/state';
import { Feed, type Rendition } from './feed';
import { releaseOf } from './note-ledger';
import type { Output } from './output';
import type { Music } from './splice';

const WAKE_EVERY_MS = 250;
/** After a longer freeze, such as a suspended app's, nobody expects the piano to start again. */
const LONGEST_STALL_MS = 60_000;
const LONG_OPENING_SILENCE_MS = 2000;
const KEPT_OPENING_SILENCE_MS = 500;

/** Where the music goes, and how that instrument wants it. */
export interface Route {
  readonly output: Output;
  readonly profile: InstrumentProfile;
  readonly volumePct: number;
}

export interface Piece {
  readonly score: Score;
  readonly adjustments: SongAdjustments;
  readonly arrangement: Arrangement;
}

export interface Loudness {
  readonly evenedOut: boolean;
  /** From 1 down to 0 as the sleep timer fades the music. */
  readonly fade: number;
}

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
  /** The output could not be made ready, and the player has paused. */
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
  private cancelWake?: Cancel;
  /** Raised to void a preparation that is still under way. */
  private turn = 0;

  constructor(
    private readonly clock: Clock,
    private readonly events: PlayerEvents,
  ) {}

  /** What is heard now. */
  positionMs(): number {
    const { sounding, positionMs } = this.store.getState();
    return sounding && this.feed ? this.feed.positionMs(this.profile.delayMs) : positionMs;
  }

  /** Falls silent and waits, at `positionMs`, for `load`. */
  unload(positionMs = 0): void {
    this.restart({ piece: undefined, underway: false, positionMs });
  }

  load(score: Score, adjustments: SongAdjustments): void {
    const arrangement = arrange(score, this.profile, adjustments);
    this.store.setState({ piece: { score, adjustments, arrangement } });
    this.refresh();
  }

  play(): void {
    if (!this.store.getState().sounding) this.restart({ wanted: true });
  }

  pause(): void {
    this.restart({ wanted: false });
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
    const { sounding, positionMs } = this.store.getState();
    this.route = undefined;
    this.restart({
      positionMs: sounding && this.feed ? this.feed.positionMs(silentForMs) : positionMs,
    });
  }

  /** Pauses the piece and plays `music` exactly as it is given. */
  audition(music: Music): void {
    this.pause();
    if (this.route) this.run(this.route.output, { music, rate: 1, velocityOf: (v) => v }, 0);
  }

  private restart(change: Partial<Playback>): void {
    this.store.setState({ ...this.silence(), ...change });
    this.refresh();
  }

  /** The one way to fall silent. Returns the change of state, for the caller to make. */
  private silence(): Partial<Playback> {
    const { feed } = this;
    this.turn++;
    this.feed = undefined;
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
    const { wanted, piece } = this.store.getState();
    const { route } = this;
    if (!wanted || !piece || !route) return;
    const turn = ++this.turn;
    const fromMs = this.positionMs() || openingMs(piece.arrangement);
    route.output
      .prepare(piece.arrangement, indexAt(piece.arrangement.timesMs, fromMs))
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
      .catch((error: unknown) => {
        if (turn !== this.turn) return;
        this.pause();
        this.events.onError(error);
      });
  }

  private run(output: Output, rendition: Rendition, fromMs: number): void {
    const waitMs = Math.max(output.leadMs, this.drainedAtMs - this.clock.nowMs());
    this.feed = new Feed(output, rendition, fromMs, output.nowMs() + waitMs);
    this.sleep(this.feed);
  }

  private sleep(feed: Feed): void {
    const sleptAtMs = this.clock.nowMs();
    const untilEndIsHeardMs = (): number => feed.untilEndMs() + this.profile.delayMs;
    this.cancelWake = this.clock.after(clamp(untilEndIsHeardMs(), 1, WAKE_EVERY_MS), () => {
      if (this.clock.nowMs() - sleptAtMs > LONGEST_STALL_MS) return this.pause();
      if (feed.hasRunDry()) return this.restart({});
      if (untilEndIsHeardMs() <= 0) return this.finish();
      feed.topUp();
      this.sleep(feed);
    });
  }

  private finish(): void {
    if (!this.store.getState().sounding) return this.pause();
    this.store.setState({ ...this.silence(), underway: false, positionMs: 0 });
    this.events.onEnd();
  }
}

function openingMs({ firstStrikeMs }: Arrangement): number {
  return firstStrikeMs > LONG_OPENING_SILENCE_MS ? firstStrikeMs - KEPT_OPENING_SILENCE_MS : 0;
}

function renditionOf(piece: Piece, route: Route, { evenedOut, fade }: Loudness): Rendition {
  const evenPct = evenedOut ? evenLoudnessPct(piece.arrangement.meanVelocity) : 100;
  const touch = { ...route.profile, volumePct: route.volumePct * (evenPct / 100) * fade };
  return {
    music: piece.arrangement,
    rate: piece.adjustments.tempoPct / 100,
    velocityOf: (written) => strikeVelocity(written, touch),
  };
}
