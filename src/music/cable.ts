import type { Message } from './message';

/** A MIDI cable carries 3,125 bytes a second. */
export const CABLE_MS_PER_MESSAGE = 3 / 3.125;

/** An instrument is never sent more than its cable can carry within this time. */
export const LONGEST_BACKLOG_MS = 95;

/** Program changes and channel pressure have two bytes, and all other messages have three. */
const cableMsOf = (message: Message): number =>
  message >= 0xc00000 && message < 0xe00000 ? (2 / 3) * CABLE_MS_PER_MESSAGE : CABLE_MS_PER_MESSAGE;

/** A model of a MIDI cable that counts on no running status. Its times are real ones. */
export class Cable {
  /** The time by which the cable will have carried all that it was given. */
  freeAtMs = -Infinity;

  backlogMs(nowMs: number): number {
    return Math.max(this.freeAtMs - nowMs, 0);
  }

  /** Takes a message, and says when to send it: when it is due, unless the backlog is too long. */
  carry(message: Message, dueMs: number): number {
    this.freeAtMs = Math.max(this.freeAtMs, dueMs) + cableMsOf(message);
    return Math.max(dueMs, this.freeAtMs - LONGEST_BACKLOG_MS);
  }
}
