import {
  CONTROL_CHANGE,
  isNoteOff,
  isStrike,
  keyOf,
  kindOf,
  liftOf,
  type Message,
  PEDAL_DOWN_FROM,
  PITCH_BEND,
  SOSTENUTO_PEDAL,
  valueOf,
  withValue,
} from '../../music/message';
import { LASTING_CONTROLLERS } from './journal';

const TICK_MS = 50;
/**
 * A message is repeated after each of these numbers of ticks. Six repeats fall within the first
 * second, so with a tenth of all packets lost, one key in ten million stays down longer. The later
 * ones cover any outage that is too short to count as a drop.
 */
const DELAYS = [1, 2, 4, 8, 13, 18, 40, 80, 130];
const LONGEST_DELAY = Math.max(...DELAYS);
/** A connection opens by lifting every key. Repeating all that in full would choke a MIDI cable. */
const OPENING_DELAYS = [2, 8, 18];
const OPENING_MESSAGES_PER_TICK = 4;

interface Change {
  readonly message: Message;
  readonly subject: number;
  readonly delays: readonly number[];
}

/** Gives the same number for all messages about one key, controller or pitch wheel. */
function subjectOf(message: Message): number | undefined {
  if (isStrike(message) || isNoteOff(message)) return liftOf(message);
  if (kindOf(message) === PITCH_BEND) return message & ~0xffff;
  const lasts = kindOf(message) === CONTROL_CHANGE && LASTING_CONTROLLERS.includes(keyOf(message));
  return lasts ? withValue(message, 0) : undefined;
}

/** Pressing the sostenuto pedal again would catch the keys that have gone down since. */
const isSafeToRepeat = (message: Message): boolean =>
  kindOf(message) === CONTROL_CHANGE
    ? keyOf(message) !== SOSTENUTO_PEDAL || valueOf(message) < PEDAL_DOWN_FROM
    : !isStrike(message);

/**
 * Decides which messages to send again, and when, as many instruments ignore the recovery journal.
 */
export class Repeats {
  private latest = new Map<number, Change>();
  /** The changes, keyed by the tick from which their delays count. */
  private changes = new Map<number, readonly Change[]>();
  private nextOpeningTick = 0;
  private lastTick = -Infinity;

  copy(): Repeats {
    return Object.assign(new Repeats(), this, {
      latest: new Map(this.latest),
      changes: new Map(this.changes),
    });
  }

  record(message: Message, atMs: number): void {
    const subject = subjectOf(message);
    if (subject === undefined) return;
    const before = this.latest.get(subject);
    if (before?.message === message) return;

    const isOpening = !before && valueOf(message) === 0;
    const change = { message, subject, delays: isOpening ? OPENING_DELAYS : DELAYS };
    this.latest.set(subject, change);
    if (!isSafeToRepeat(message)) return;

    let tick = Math.floor(atMs / TICK_MS);
    if (isOpening) {
      this.nextOpeningTick = Math.max(this.nextOpeningTick, tick) + 1 / OPENING_MESSAGES_PER_TICK;
      tick = Math.floor(this.nextOpeningTick);
    }
    this.changes.set(tick, (this.changes.get(tick) ?? []).concat(change));
    this.lastTick = Math.max(this.lastTick, tick + LONGEST_DELAY);
  }

  forgetBefore(timeMs: number): void {
    this.changes.forEach((_, tick) => {
      if ((tick + LONGEST_DELAY) * TICK_MS < timeMs) this.changes.delete(tick);
    });
  }

  /** Leaves out whatever has changed again, so a repeated note-off never cuts a later note. */
  between(fromMs: number, untilMs: number): { atMs: number; messages: Message[] }[] {
    const repeats = [];
    const lastTick = Math.min(this.lastTick, Math.ceil(untilMs / TICK_MS) - 1);
    for (let tick = Math.ceil(fromMs / TICK_MS); tick <= lastTick; tick++) {
      const messages: Message[] = [];
      for (const delay of DELAYS) {
        const changes = this.changes.get(tick - delay);
        if (!changes) continue;
        for (const change of changes) {
          const stands = this.latest.get(change.subject) === change;
          if (stands && change.delays.includes(delay)) messages.push(change.message);
        }
      }
      if (messages.length > 0) repeats.push({ atMs: tick * TICK_MS, messages });
    }
    return repeats;
  }
}
