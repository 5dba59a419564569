import { Cable } from '../music/cable';
import { isStrike, type Message } from '../music/message';
import type { Cancel, Clock } from '../runtime/clock';
import {
  LATE_LIMIT_MS,
  LONGEST_STALL_MS,
  LOOK_AHEAD_MS,
  type Batch,
  type TimedMessage,
  type TimedQueue,
} from './output';

/** Dense music is committed a few events at a time. */
const SHORTEST_SLEEP_MS = 4;
/** This gives the player time to notice a freeze and pause, before another key is struck. */
const WAIT_AFTER_FREEZE_MS = 500;

/**
 * A timed queue on the JavaScript thread, for a system that takes timestamps but cannot take a
 * message back, as Web MIDI cannot. `send` gets times on `clock`, and they never decrease.
 */
export function createTimedQueue(
  clock: Clock,
  send: (message: Message, atMs: number) => void,
): TimedQueue {
  const cable = new Cable();
  let pending: TimedMessage[] = [];
  let committedCount = 0;
  let lastBatch: Omit<Batch, 'events'> | undefined;
  /** How far the timeline has been set back. */
  let shiftMs = 0;
  let lastStampMs = -Infinity;
  let cancelWake: Cancel | undefined;

  function commit(message: Message, atMs: number): void {
    // Music is arranged to fit a cable, but a release may come on top of its densest moment.
    lastStampMs = cable.carry(message, Math.max(lastStampMs, atMs + shiftMs));
    send(message, lastStampMs);
  }

  function release(messages: readonly Message[]): number {
    lastBatch = undefined;
    cancelWake?.();
    const atMs = Math.max(lastStampMs, clock.nowMs()) - shiftMs;
    for (const message of messages) commit(message, atMs);
    return atMs;
  }

  function countDueBy(timeMs: number): number {
    const count = pending.findIndex((event) => event.atMs > timeMs);
    return count < 0 ? pending.length : count;
  }

  /** The time on a timeline that is set back to the first unsent event, if a strike is overdue. */
  function timeAt(clockMs: number): number {
    const nowMs = clockMs - shiftMs;
    const late = pending.slice(0, countDueBy(nowMs - LATE_LIMIT_MS));
    if (!late.some((event) => isStrike(event.message))) return nowMs;
    const { atMs } = late[0]!;
    return nowMs - atMs > LONGEST_STALL_MS ? atMs - WAIT_AFTER_FREEZE_MS : atMs;
  }

  /** Commits all that is due, and returns the time. */
  function sendDue(): number {
    const clockMs = clock.nowMs();
    const nowMs = timeAt(clockMs);
    if (nowMs < clockMs - shiftMs) shiftMs = clockMs - nowMs;
    const due = pending.splice(0, countDueBy(nowMs + LOOK_AHEAD_MS));
    committedCount += due.length;
    for (const event of due) commit(event.message, event.atMs);
    if (lastBatch && nowMs >= lastBatch.fedUntilMs) release(lastBatch.failsafe);
    return nowMs;
  }

  function wake(): void {
    cancelWake?.();
    const nowMs = sendDue();
    const nextMs = pending[0] ? pending[0].atMs - LOOK_AHEAD_MS : lastBatch?.fedUntilMs;
    if (nextMs === undefined) return;
    cancelWake = clock.after(Math.max(SHORTEST_SLEEP_MS, nextMs - nowMs), wake);
  }

  return {
    nowMs: () => timeAt(clock.nowMs()),
    sendDue,
    enqueue({ events, ...rest }) {
      pending = pending.concat(events);
      lastBatch = rest;
      wake();
    },
    cancel() {
      const count = committedCount;
      pending = [];
      committedCount = 0;
      return count;
    },
    release,
  };
}
