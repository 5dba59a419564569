import { indexAt } from '../music/arrangement';
import { isNoteOff, isStrike, valueOf, withValue, type Message } from '../music/message';
import { clamp } from '../runtime/clamp';
import { NoteLedger } from './note-ledger';
import { LOOK_AHEAD_MS, type Output, type TimedMessage } from './output';
import type { Rendition } from './rendition';
import { splice } from './splice';

/** The JavaScript thread can be held for nearly this long before a note suffers. */
const FEED_AHEAD_MS = 4000;
/** Moves a position just past the events at that time. */
const HAIR_MS = 1e-6;

interface FedEvent extends TimedMessage {
  /** Its place in the music. A message that restores or splices has none. */
  readonly index?: number;
}

/** One unbroken run of music into one output. Positions are times in the file. */
export class Feed {
  /** The output's time at which a position is heard. */
  private anchor: { readonly atMs: number; readonly positionMs: number };
  private fedUntilMs = Infinity;
  private nextIndex: number;
  /** Enqueued, and not yet known to be committed. */
  private inFlight: FedEvent[] = [];
  /** How many events have left `inFlight` since the output's last cancel. */
  private settledCount = 0;
  private committed = new NoteLedger();
  private lastCommittedAtMs = -Infinity;
  /** Every event before this position is committed, and none from it on. */
  private unplayedFromMs: number;
  /** No event from this position on has been fed. */
  private unfedFromMs = Infinity;
  private fed = new NoteLedger();

  constructor(
    readonly output: Output,
    private rendition: Rendition,
    private readonly fromMs: number,
    startAtMs: number,
  ) {
    this.anchor = { atMs: startAtMs, positionMs: fromMs };
    this.unplayedFromMs = fromMs;
    this.nextIndex = indexAt(rendition.music.timesMs, fromMs);
    this.feed(rendition.music.controlsAt(this.nextIndex), startAtMs);
  }

  /** The position that reached the instrument this long ago. */
  positionMs(agoMs: number): number {
    const atMs = Math.min(this.output.nowMs() - agoMs, this.fedUntilMs);
    return clamp(this.positionAt(atMs), this.fromMs, this.rendition.music.durationMs);
  }

  untilEndMs(): number {
    return this.timeOf(this.rendition.music.durationMs) - this.output.nowMs();
  }

  /** The output has played all it was given and has lifted the keys by itself. */
  hasRunDry(): boolean {
    return this.output.nowMs() >= this.fedUntilMs;
  }

  topUp(): void {
    const surelyCommittedMs = this.output.nowMs() - LOOK_AHEAD_MS;
    const count = this.inFlight.findIndex((event) => event.atMs >= surelyCommittedMs);
    this.settle(count < 0 ? this.inFlight.length : count);
    this.feed([], 0);
  }

  /** Swaps what is not yet committed. Held notes keep their note-offs, and nothing is released. */
  replace(rendition: Rendition): void {
    const earliestMs = this.output.nowMs() + this.output.leadMs;
    const takenBack = this.takeBack();
    const from = { music: this.rendition.music, index: this.nextIndex };
    const atMs = Math.max(
      Math.min(earliestMs, takenBack[0]?.atMs ?? Infinity),
      this.lastCommittedAtMs,
      this.anchor.atMs,
    );
    this.passOver(this.positionAt(atMs), takenBack);
    if (rendition.speed !== this.rendition.speed) {
      this.anchor = { atMs, positionMs: this.positionAt(atMs) };
    }
    this.rendition = rendition;
    this.nextIndex = indexAt(rendition.music.timesMs, this.unplayedFromMs);

    const owed = takenBack.filter((e) => e.index === undefined).map((event) => event.message);
    if (rendition.music !== from.music) {
      const down = this.committed.copy();
      for (const message of owed) down.record(message);
      owed.push(...splice(down, from, { music: rendition.music, index: this.nextIndex }));
    }
    this.fed = this.committed.copy();
    this.feed(owed, atMs);
  }

  /** Ends the run. The caller sends `release`; playing from `resumeMs` loses and repeats no note. */
  end(): { release: Message[]; resumeMs: number; sentAnything: boolean } {
    // First, as a queue that is asked the time commits whatever has fallen due.
    const takenBack = this.takeBack();
    this.passOver(this.positionMs(0), takenBack);
    return {
      release: this.committed.release(),
      resumeMs: this.unplayedFromMs,
      sentAnything: this.lastCommittedAtMs > -Infinity,
    };
  }

  private positionAt(atMs: number): number {
    return this.anchor.positionMs + (atMs - this.anchor.atMs) * this.rendition.speed;
  }

  private timeOf(positionMs: number): number {
    return this.anchor.atMs + (positionMs - this.anchor.positionMs) / this.rendition.speed;
  }

  private takeBack(): FedEvent[] {
    this.settle(this.output.cancel() - this.settledCount);
    this.settledCount = 0;
    this.nextIndex = indexAt(this.rendition.music.timesMs, this.unplayedFromMs);
    return this.inFlight.splice(0);
  }

  /** Counts the silence up to `positionMs` as played, but no event that was taken back or never fed. */
  private passOver(positionMs: number, takenBack: FedEvent[]): void {
    const index = takenBack.find((event) => event.index !== undefined)?.index;
    const limitMs = index === undefined ? this.unfedFromMs : this.rendition.music.timesMs[index]!;
    this.unplayedFromMs = clamp(positionMs, this.unplayedFromMs, limitMs);
  }

  private settle(count: number): void {
    const { timesMs } = this.rendition.music;
    for (const { atMs, message, index } of this.inFlight.splice(0, count)) {
      this.committed.record(message);
      this.lastCommittedAtMs = atMs;
      if (index !== undefined) this.unplayedFromMs = timesMs[index]! + HAIR_MS;
    }
    this.settledCount += count;
  }

  private feed(first: readonly Message[], firstAtMs: number): void {
    const { music, velocityOf } = this.rendition;
    const { unfinishedFromMs = Infinity } = music;
    const events: FedEvent[] = first.map((message) => ({ atMs: firstAtMs, message }));
    for (const message of first) this.fed.record(message);

    this.fedUntilMs = Math.min(
      Math.max(this.output.nowMs(), this.anchor.atMs) + FEED_AHEAD_MS,
      this.timeOf(unfinishedFromMs),
    );
    for (; this.nextIndex < music.timesMs.length; this.nextIndex++) {
      const atMs = this.timeOf(music.timesMs[this.nextIndex]!);
      if (atMs >= this.fedUntilMs) break;
      let message = music.messages[this.nextIndex]!;
      if (isStrike(message)) message = withValue(message, velocityOf(valueOf(message)));
      // Its strike lies before the place where this run began.
      else if (isNoteOff(message) && !this.fed.holds(message)) continue;
      this.fed.record(message);
      // Rounding must not put the music before the messages that lead into it.
      events.push({
        atMs: Math.max(atMs, events[0]?.atMs ?? atMs),
        message,
        index: this.nextIndex,
      });
    }
    this.unfedFromMs = Math.min(music.timesMs[this.nextIndex] ?? Infinity, unfinishedFromMs);
    this.inFlight = this.inFlight.concat(events);
    this.output.enqueue({ events, fedUntilMs: this.fedUntilMs, failsafe: this.failsafe() });
  }

  /** Lifts whatever may be down, wherever in what was fed the output stops. */
  private failsafe(): Message[] {
    const everDown = this.committed.copy();
    for (const { message } of this.inFlight) {
      if (valueOf(message) > 0 && !isNoteOff(message)) everDown.record(message);
    }
    return everDown.release();
  }
}
