import { inSteps, type Steps } from '../../../runtime/steps';
import type { Events } from '../../events';
import {
  channelOf,
  keyOf,
  type Message,
  PEDAL_DOWN_FROM,
  SUSTAIN_PEDAL,
  valueOf,
  withValue,
} from '../../message';
import type { Chord } from '../analysis/piece';
import { forEach } from '../for-each';
import { DAMPING_MS, type PedalPress } from './pedal';

/**
 * A gap in a file's pedalling that is shorter than this is deliberate. A longer one is left to the
 * pianist, as scores often mark the pedal for a few bars and expect it to go on in the same way.
 */
const MEANT_GAP_MS = 12_000;

/** The spans of time, as heard, in which the file's own sustain pedal is in charge. */
export function* writtenPedalSpans(
  { timesMs, messages }: Events,
  speed: number,
): Steps<PedalPress[]> {
  const spans: { downMs: number; upMs: number }[] = [];
  let downChannels = 0;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      if (keyOf(message) !== SUSTAIN_PEDAL) continue;
      const timeMs = timesMs[index]! / speed;
      const last = spans[spans.length - 1];
      if (valueOf(message) >= PEDAL_DOWN_FROM) {
        downChannels |= 1 << channelOf(message);
        if (last && timeMs - last.upMs < MEANT_GAP_MS) last.upMs = Infinity;
        else spans.push({ downMs: timeMs, upMs: Infinity });
      } else if (downChannels !== 0) {
        downChannels &= ~(1 << channelOf(message));
        if (downChannels === 0) last!.upMs = timeMs;
      }
    }
  });
  return spans;
}

export function markWrittenPedal(chords: readonly Chord[], spans: readonly PedalPress[]): Steps {
  let next = 0;
  return forEach(chords, (chord) => {
    while (next < spans.length && spans[next]!.upMs <= chord.atMs + 1) next++;
    if (next < spans.length && spans[next]!.downMs < chord.atMs + chord.gapMs - 1)
      chord.pedal = 'written';
  });
}

/** Follows the file's own pedals through a performance. */
export class WrittenPedals {
  /** For each pedal that is down on a channel, the message that would lift it, and its track. */
  readonly lifts = new Map<number, { message: Message; track: number }>();
  private readonly dampingMs: number;
  private readonly latestMs = new Map<number, number>();
  private liftedMs = -Infinity;

  constructor(speed: number) {
    this.dampingMs = DAMPING_MS * speed;
  }

  /** Notation programs lift and press on one tick, so a press waits for the dampers to fall. */
  timeOf(message: Message, track: number, channel: number, dueMs: number): number {
    const lane = (channel << 7) | keyOf(message);
    const isSustain = keyOf(message) === SUSTAIN_PEDAL;
    let timeMs = Math.max(dueMs, this.latestMs.get(lane) ?? 0);
    if (valueOf(message) < PEDAL_DOWN_FROM) {
      // The lift counts from when it was due, so that very quick changes cannot fall ever further
      // behind.
      if (this.lifts.delete(lane) && isSustain) this.liftedMs = dueMs;
    } else if (!this.lifts.has(lane)) {
      if (isSustain) timeMs = Math.max(timeMs, this.liftedMs + this.dampingMs);
      this.lifts.set(lane, { message: withValue(message, 0), track });
    }
    this.latestMs.set(lane, timeMs);
    return timeMs;
  }
}
