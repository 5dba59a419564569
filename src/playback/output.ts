import type { Arrangement } from '../music/arrangement';
import type { Message } from '../music/message';

/** An event is committed to the instrument at most this long before it is due. */
export const LOOK_AHEAD_MS = 100;
/** Rather than send an event later than this, a queue shifts its timeline. */
export const LATE_LIMIT_MS = 30;
/** After a longer freeze, such as a sleeping computer's, nobody expects the piano to start again. */
export const LONGEST_STALL_MS = 30_000;

export interface TimedMessage {
  /** On the queue's own clock. */
  readonly atMs: number;
  readonly message: Message;
}

export interface Batch {
  /** In time order, and no earlier than those already queued. Empty during a rest. */
  readonly events: readonly TimedMessage[];
  /** The feeder promises another call before this time. */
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
   * The time of what is heard now. A queue that wakes to find its next event over `LATE_LIMIT_MS`
   * late sets this clock back to that event, so the music resumes in time and not in a burst. So
   * every event due more than `LATE_LIMIT_MS` before this time has been committed.
   */
  nowMs(): number;
  enqueue(batch: Batch): void;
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
   * Resolves when the clock runs and the music from event `fromIndex` on can be fed. Called before
   * every start, seek and change of arrangement, so it is quick when there is nothing to do.
   */
  prepare(arrangement: Arrangement, fromIndex: number): Promise<void>;
  /** The music is paused there. A chance to shorten the next `prepare`, without starting anything. */
  anticipate?(arrangement: Arrangement, fromIndex: number): void;
}
