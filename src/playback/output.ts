import type { Arrangement } from '../music/arrangement';
import type { Message } from '../music/message';

/** An event is committed to the instrument at most this long before it is due. */
export const LOOK_AHEAD_MS = 100;
/** Rather than send an event later than this, a queue shifts its timeline. */
export const LATE_LIMIT_MS = 30;
/** After a longer freeze, such as a sleeping computer's, nobody expects the piano to start again. */
export const LONGEST_STALL_MS = 30_000;

export interface TimedMessage {
  /** The time at which the message is due, on the queue's own clock. */
  readonly atMs: number;
  readonly message: Message;
}

export interface Batch {
  /** The events are in time order, and no earlier than those already queued. A rest has none. */
  readonly events: readonly TimedMessage[];
  /** The scheduler promises another call before this time. */
  readonly fedUntilMs: number;
  /**
   * The release for everything that is sounding or queued. The queue sends it by itself, once, if
   * `fedUntilMs` passes or the app is ended. The next batch replaces it; `release` disarms it.
   */
  readonly failsafe: readonly Message[];
}

/** Holds seconds of music that can still be taken back, and commits it just ahead of time. */
export interface TimedQueue {
  /**
   * The time of what is heard now. A queue whose next strike is over `LATE_LIMIT_MS` late sets this
   * clock back, so the music resumes in time and not in a burst. Every event that is due earlier
   * than that has been committed, or will be by the next `enqueue`.
   */
  nowMs(): number;
  enqueue(batch: Batch): void;
  /** Commits what is due without waiting for a wake-up. A queue with its own thread needs none. */
  sendDue?(): void;
  /**
   * Drops the uncommitted events. Returns how many of those enqueued since the last `cancel` were
   * committed. Events of one batch that are due at the same time are committed together.
   */
  cancel(): number;
  /**
   * Commits `messages` at once, after everything committed so far; no `cancel` takes them back.
   * Called only with nothing queued. Returns the time at which they are due.
   */
  release(messages: readonly Message[]): number;
}

/** Where music goes: an instrument, or the device's own sound. */
export interface Output extends TimedQueue {
  /** An event enqueued now is on time if it is due at least this long after `nowMs()`. */
  readonly leadMs: number;
  /** How long a piece's last notes need to die away, where the release would cut them short. */
  readonly ringOutMs?: number;
  /**
   * Resolves when the clock runs and the music from `fromMs` on can be enqueued. Called before
   * every start, seek and change of arrangement, so it is quick when there is nothing to do.
   */
  prepare(arrangement: Arrangement, fromMs: number): Promise<void>;
  /**
   * Called when the music is paused at `fromMs`. The output may do work that shortens the next
   * `prepare`, but starts nothing.
   */
  preload?(arrangement: Arrangement, fromMs: number): void;
}
