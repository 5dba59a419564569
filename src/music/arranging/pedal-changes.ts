import { indexAt } from '../../runtime/index-at';
import { inSteps, type Steps } from '../../runtime/steps';
import { type Events, EventWriter } from '../events';
import { type Message, PEDAL_DOWN_FROM, PEDAL_HOLDS_FROM, SUSTAIN_PEDAL } from '../message';
import type { Notes } from './notes';

/** Dampers need about this long to fall and stop the strings. */
const SHORTEST_CHANGE_MS = 50;
const PRESS_DELAY_MS = 60;
/** A change that is written this little ahead of a chord belongs to that chord. */
const AHEAD_OF_CHORD_MS = 30;
/** A pianist's foot follows the chord, by this much at most. */
const BEHIND_CHORD_MS = 150;
/** A key stays down this long after the press that is to catch its note. */
const CATCH_MS = 20;
const ROUNDING_MS = 1e-6;

/** The spans of time between each written press and the delayed press that replaces it. */
interface Delays {
  readonly fromMs: number[];
  readonly toMs: number[];
}

/**
 * Notation programs lift and press the sustain pedal a few milliseconds apart, which blurs each
 * chord into the next on a real piano. This delays such a press until the dampers have fallen. A
 * note that the written press would have caught, such as a short bass note, is held until then. A
 * key of the old chord that overlaps the new one is let go in time for its damper to fall. `speed`
 * is 1 at the file's own tempo.
 */
export function* letDampersFall(moves: Events, notes: Notes, speed: number): Steps<Events> {
  const { timesMs, messages } = moves;
  const startsMs = notes.startsMs.subarray(0, notes.count);
  const changed = new EventWriter(messages.length);
  const delays: Delays = { fromMs: [], toMs: [] };
  let writtenDepth = 0;
  let isDown = false;
  let liftedAtMs = -Infinity;
  /** While a press is delayed: when it is due, and the pedal's latest move, which takes its place. */
  let delayed: { atMs: number; message: Message } | undefined;

  function endDelay({ atMs, message }: NonNullable<typeof delayed>): void {
    changed.add(atMs, message);
    isDown = writtenDepth >= PEDAL_DOWN_FROM;
    delayed = undefined;
  }

  function move(timeMs: number, message: Message): void {
    const depth = message & 0x7f;
    const rise = writtenDepth - depth;
    writtenDepth = depth;
    const isTooSoon = timeMs - liftedAtMs < SHORTEST_CHANGE_MS * speed - ROUNDING_MS;
    if (delayed && depth < PEDAL_HOLDS_FROM) {
      // The pedal is lifted again before the press was sent, so that press catches nothing.
      delayed = undefined;
      delays.fromMs.pop();
      delays.toMs.pop();
      changed.add(timeMs, message);
    } else if (delayed) {
      delayed.message = message;
    } else if (isTooSoon && rise < 0 && depth >= PEDAL_HOLDS_FROM) {
      const chordMs = startsMs[indexAt(startsMs, timeMs)] ?? Infinity;
      const fromMs = chordMs - timeMs <= AHEAD_OF_CHORD_MS ? chordMs : timeMs;
      delayed = { atMs: fromMs + PRESS_DELAY_MS * speed, message };
      delays.fromMs.push(fromMs);
      delays.toMs.push(delayed.atMs);
    } else {
      changed.add(timeMs, message);
      if (depth >= PEDAL_DOWN_FROM) {
        isDown = true;
      } else if (isDown && (depth < PEDAL_HOLDS_FROM || rise >= PEDAL_DOWN_FROM)) {
        isDown = false;
        liftedAtMs = timeMs;
      }
    }
  }

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const timeMs = timesMs[index]!;
      const message = messages[index]!;
      if (delayed && delayed.atMs < timeMs) endDelay(delayed);
      if (((message >> 8) & 0x7f) === SUSTAIN_PEDAL) move(timeMs, message);
      else changed.add(timeMs, message);
    }
  });
  if (delayed) endDelay(delayed);
  if (delays.fromMs.length > 0) yield* fitNotesToDelays(notes, delays, speed);
  return changed.finish();
}

/** Moves the end of each note that ends while a press is delayed. */
function fitNotesToDelays(notes: Notes, delays: Delays, speed: number): Steps {
  const { count, endsMs } = notes;
  const startsMs = notes.startsMs.subarray(0, count);
  return inSteps(count, (from, to) => {
    for (let note = from; note < to; note++) {
      const endMs = endsMs[note]!;
      const delay = indexAt(delays.fromMs, endMs) - 1;
      const pressMs = delays.toMs[delay] ?? -Infinity;
      if (endMs >= pressMs + CATCH_MS * speed) continue;
      const chordMs = startsMs[indexAt(startsMs, delays.fromMs[delay]! - BEHIND_CHORD_MS)];
      const isOfOldChord = chordMs !== undefined && chordMs < pressMs && startsMs[note]! < chordMs;
      endsMs[note] = isOfOldChord
        ? Math.min(endMs, pressMs - SHORTEST_CHANGE_MS * speed)
        : pressMs + CATCH_MS * speed;
    }
  });
}
