import { CABLE_MS_PER_MESSAGE } from '../music/cable';
import {
  channelOf,
  isNoteOff,
  isStrike,
  type Message,
  PEDALS,
  valueOf,
  withValue,
} from '../music/message';
import type { Place } from '../music/same-place';
import { clamp } from '../runtime/clamp';
import { indexAt } from '../runtime/index-at';
import { NoteLedger } from './note-ledger';
import { LATE_LIMIT_MS, LOOK_AHEAD_MS, type Output, type TimedMessage } from './output';
import type { PlaybackParams } from './playback-params';
import { splice } from './splice';

/** The JavaScript thread can be blocked for nearly this long before a note is late. */
const SCHEDULE_AHEAD_MS = 4000;
/** Adding this moves a position just past the events at that time. */
const EPSILON_MS = 1e-6;

interface ScheduledEvent extends TimedMessage {
  /** Its index in the music. A message that restores a pedal or joins two arrangements has none. */
  readonly index?: number;
}

/** Spaces messages as a cable carries them, but puts none later than `untilMs`. */
const paced = (messages: readonly Message[], fromMs: number, untilMs: number): TimedMessage[] =>
  messages.map((message, index) => ({
    atMs: Math.min(fromMs + index * CABLE_MS_PER_MESSAGE, untilMs),
    message,
  }));

/** Schedules one unbroken run of music on one output. Positions are times in the file. */
export class Scheduler {
  /** The output's time at which a position is heard. */
  private anchor: { readonly atMs: number; readonly positionMs: number };
  private fedUntilMs = Infinity;
  private nextIndex: number;
  /** The events that are enqueued, and not yet known to be committed. */
  private inFlight: ScheduledEvent[] = [];
  /** How many events have left `inFlight` since the output's last cancel. */
  private committedCount = 0;
  private readonly committed = new NoteLedger();
  private lastCommittedAtMs = -Infinity;
  /** Every event before this position is committed, and none from it on. */
  private unplayedFromMs: number;
  private enqueued = new NoteLedger();

  constructor(
    readonly output: Output,
    private params: PlaybackParams,
    private fromMs: number,
    startAtMs: number,
  ) {
    this.unplayedFromMs = fromMs;
    this.nextIndex = indexAt(params.music.timesMs, fromMs);
    const leadIn = params.music.controlsAt(this.nextIndex);
    // A piano's three pedals go with the first notes. A band's programs need time to get through.
    const waitMs = Math.max(leadIn.length - PEDALS.length, 0) * CABLE_MS_PER_MESSAGE;
    this.anchor = { atMs: startAtMs + waitMs, positionMs: fromMs };
    this.enqueue(paced(leadIn, startAtMs, this.anchor.atMs));
  }

  /** The position that reached the instrument this long ago. By default it is the one heard now. */
  positionMs(agoMs = this.params.delayMs): number {
    const atMs = Math.min(this.output.nowMs() - agoMs, this.fedUntilMs);
    return clamp(this.positionAt(atMs), this.fromMs, this.params.music.durationMs);
  }

  untilEndIsHeardMs(): number {
    const { music, delayMs } = this.params;
    const endMs = this.timeOf(music.durationMs) + delayMs + (this.output.ringOutMs ?? 0);
    return endMs - this.output.nowMs();
  }

  /** The output has played all that it was given, and has lifted the keys by itself. */
  hasUnderrun(): boolean {
    return this.output.nowMs() >= this.fedUntilMs;
  }

  topUp(): void {
    const surelyCommittedMs = this.output.nowMs() - LOOK_AHEAD_MS;
    const count = this.inFlight.findIndex((event) => event.atMs >= surelyCommittedMs);
    this.markCommitted(count < 0 ? this.inFlight.length : count);
    this.enqueue([]);
  }

  /**
   * Swaps what is not yet committed. Held notes keep their note-offs, and nothing is released.
   * `placeOf` finds a position in the new music. If it finds no exact one, the old music goes on,
   * and the result is false.
   */
  replace(next: PlaybackParams, placeOf?: (positionMs: number) => Place): boolean {
    const earliestMs = this.output.nowMs() + this.output.leadMs;
    const cancelled = this.cancel();
    const from = { music: this.params.music, index: this.nextIndex };
    const leadInAtMs = Math.max(
      Math.min(earliestMs, cancelled[0]?.atMs ?? Infinity),
      this.lastCommittedAtMs,
    );
    const atMs = Math.max(leadInAtMs, this.anchor.atMs);
    this.skipSilenceTo(this.positionAt(atMs));
    const place = placeOf?.(this.unplayedFromMs);
    const params = !place || place.isExact ? next : this.params;
    if (place?.isExact && place.positionMs !== this.unplayedFromMs) {
      this.anchor = { atMs, positionMs: place.positionMs };
      this.unplayedFromMs = place.positionMs;
      this.fromMs = Math.min(this.fromMs, place.positionMs);
    } else if (params.speed !== this.params.speed) {
      this.anchor = { atMs, positionMs: this.positionAt(atMs) };
    }
    this.params = params;
    this.nextIndex = indexAt(params.music.timesMs, this.unplayedFromMs);

    const leadIn = cancelled.filter((e) => e.index === undefined).map((event) => event.message);
    if (params.music !== from.music) {
      const down = this.committed.copy();
      for (const message of leadIn) down.record(message);
      leadIn.push(...splice(down, from, { music: params.music, index: this.nextIndex }));
    }
    this.enqueued = this.committed.copy();
    // The music waits for a whole band that joins in, as its set-up would make the next notes late.
    const throughAtMs = leadInAtMs + leadIn.length * CABLE_MS_PER_MESSAGE;
    if (throughAtMs > atMs + LATE_LIMIT_MS) {
      this.anchor = { atMs: throughAtMs, positionMs: this.positionAt(atMs) };
    }
    this.enqueue(paced(leadIn, leadInAtMs, Math.max(atMs, this.anchor.atMs)));
    return params === next;
  }

  /** Ends the run. The caller sends `release`. Playing from `resumeMs` loses and repeats no note. */
  end(): { release: Message[]; resumeMs: number; sentAnything: boolean } {
    const positionMs = this.positionMs(0);
    this.cancel();
    this.skipSilenceTo(positionMs);
    return {
      release: this.committed.release(),
      resumeMs: this.unplayedFromMs,
      sentAnything: this.lastCommittedAtMs > -Infinity,
    };
  }

  private positionAt(atMs: number): number {
    return this.anchor.positionMs + (atMs - this.anchor.atMs) * this.params.speed;
  }

  private timeOf(positionMs: number): number {
    return this.anchor.atMs + (positionMs - this.anchor.positionMs) / this.params.speed;
  }

  /** Takes the uncommitted events back from the output, and returns them. */
  private cancel(): ScheduledEvent[] {
    this.markCommitted(this.output.cancel() - this.committedCount);
    this.committedCount = 0;
    this.nextIndex = indexAt(this.params.music.timesMs, this.unplayedFromMs);
    return this.inFlight.splice(0);
  }

  /** Counts the time up to `positionMs` as played, but stops short of any uncommitted event. */
  private skipSilenceTo(positionMs: number): void {
    const nextEventMs = this.params.music.timesMs[this.nextIndex] ?? Infinity;
    this.unplayedFromMs = clamp(positionMs, this.unplayedFromMs, nextEventMs);
  }

  private markCommitted(count: number): void {
    const { timesMs } = this.params.music;
    for (const { atMs, message, index } of this.inFlight.splice(0, count)) {
      this.committed.record(message);
      this.lastCommittedAtMs = atMs;
      if (index !== undefined) this.unplayedFromMs = timesMs[index]! + EPSILON_MS;
    }
    this.committedCount += count;
  }

  private enqueue(leadIn: readonly TimedMessage[]): void {
    const { music, velocityOf } = this.params;
    const events: ScheduledEvent[] = [...leadIn];
    const leadInEndMs = leadIn[leadIn.length - 1]?.atMs ?? -Infinity;
    for (const { message } of leadIn) this.enqueued.record(message);

    this.fedUntilMs = Math.max(this.output.nowMs(), this.anchor.atMs) + SCHEDULE_AHEAD_MS;
    for (; this.nextIndex < music.timesMs.length; this.nextIndex++) {
      const atMs = this.timeOf(music.timesMs[this.nextIndex]!);
      if (atMs >= this.fedUntilMs) break;
      let message = music.messages[this.nextIndex]!;
      if (isStrike(message))
        message = withValue(message, velocityOf(valueOf(message), channelOf(message)));
      // Its strike lies before the place where this run began.
      else if (isNoteOff(message) && !this.enqueued.holds(message)) continue;
      this.enqueued.record(message);
      // Rounding must not put the music before the messages that lead into it.
      events.push({ atMs: Math.max(atMs, leadInEndMs), message, index: this.nextIndex });
    }
    this.inFlight = this.inFlight.concat(events);
    this.output.enqueue({ events, fedUntilMs: this.fedUntilMs, failsafe: this.failsafe() });
  }

  /** Lifts whatever may be down, wherever among the enqueued events the output stops. */
  private failsafe(): Message[] {
    const everDown = this.committed.copy();
    for (const { message } of this.inFlight) {
      if (valueOf(message) > 0 && !isNoteOff(message)) everDown.record(message);
    }
    return everDown.release();
  }
}
