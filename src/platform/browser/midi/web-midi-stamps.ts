import {
  isNoteOff,
  isPedal,
  isStrike,
  liftOf,
  type Message,
  PEDAL_HOLDS_FROM,
  valueOf,
  withValue,
} from '../../../music/message';
import type { Clock } from '../../../runtime/clock';

const STAMP_SPACING_MS = 0.1;
/** The spread is limited, so that a flood of messages does not push the music ever later. */
const MOST_SPREAD_MS = 20;
/** Time for a message to reach the browser's MIDI thread. */
const SOONEST_MS = 3;

const inAnyOrder = (one: Message, other: Message): boolean =>
  (isStrike(one) && isStrike(other)) || (isNoteOff(one) && isNoteOff(other));

const isPress = (message: Message): boolean =>
  isStrike(message) || (isPedal(message) && valueOf(message) >= PEDAL_HOLDS_FROM);

/** Gives the same number for all messages that move one key or one pedal. */
const targetOf = (message: Message): Message =>
  isStrike(message) || isNoteOff(message) ? liftOf(message) : withValue(message, 0);

/**
 * Gives each message a timestamp that keeps it behind those sent before it.
 *
 * Browsers give each message a timer of its own. Two timers with one stamp may fire in either order,
 * and a message that is already due skips the timers, so every stamp lies ahead and apart from the
 * last. A timer may also fire up to `earlyByMs` early, so messages whose order matters lie that much
 * further apart. Even in a flood, a key or a pedal is never lifted ahead of its press.
 */
export function orderlyStamps(
  clock: Clock,
  earlyByMs: number,
): (message: Message, atMs: number) => number {
  const safeGapMs = earlyByMs + STAMP_SPACING_MS;
  const pressedAtMs = new Map<Message, number>();
  let lastMessage = 0;
  let lastMs = -Infinity;
  return (message, atMs) => {
    const dueMs = Math.max(atMs, clock.nowMs() + SOONEST_MS);
    const gapMs = inAnyOrder(lastMessage, message) ? STAMP_SPACING_MS : safeGapMs;
    lastMs = Math.max(lastMs, dueMs, Math.min(lastMs + gapMs, dueMs + MOST_SPREAD_MS));
    lastMessage = message;

    const target = targetOf(message);
    if (isPress(message)) {
      pressedAtMs.set(target, lastMs);
    } else {
      lastMs = Math.max(lastMs, (pressedAtMs.get(target) ?? -Infinity) + safeGapMs);
      pressedAtMs.delete(target);
    }
    return lastMs;
  };
}
