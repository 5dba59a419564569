import { inSteps, type Steps } from '../../runtime/steps';
import type { Events } from '../events';
import {
  isStrike,
  keyOf,
  type Message,
  PEDAL_DOWN_FROM,
  SOSTENUTO_PEDAL,
  valueOf,
} from '../message';

/** Merges other events into the keys'. `goesFirst` decides between two that are at the same time. */
export function* interleave(
  keys: Events,
  others: Events,
  goesFirst: (other: Message, key: Message) => boolean,
): Steps<Events> {
  const { timesMs: keyTimesMs, messages: keyMessages } = keys;
  const keyCount = keyMessages.length;
  const otherCount = others.messages.length;
  if (otherCount === 0) return keys;

  const timesMs = new Float64Array(keyCount + otherCount);
  const messages = new Uint32Array(keyCount + otherCount);
  let key = 0;
  function place(from: number, to: number): void {
    for (let other = from; other < to; other++) {
      const otherMs = others.timesMs[other]!;
      const otherMessage = others.messages[other]!;
      for (; key < keyCount; key++) {
        const keyMs = keyTimesMs[key]!;
        if (keyMs > otherMs) break;
        const keyMessage = keyMessages[key]!;
        if (keyMs === otherMs && goesFirst(otherMessage, keyMessage)) break;
        timesMs[key + other] = keyMs;
        messages[key + other] = keyMessage;
      }
      timesMs[key + other] = otherMs;
      messages[key + other] = otherMessage;
    }
  }
  yield* inSteps(otherCount, place, keyCount);
  timesMs.set(keyTimesMs.subarray(key), key + otherCount);
  messages.set(keyMessages.subarray(key), key + otherCount);
  return { timesMs, messages };
}

/**
 * A pedal written on a change of chord belongs to the new one: it follows the note-offs and leads
 * the strikes. The sostenuto catches only keys that are down already, so it waits for them.
 */
export function pedalGoesFirst(pedal: Message, key: Message): boolean {
  const catchesKeys = keyOf(pedal) === SOSTENUTO_PEDAL && valueOf(pedal) >= PEDAL_DOWN_FROM;
  return isStrike(key) && !catchesKeys;
}
