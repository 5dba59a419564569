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

export function* interleave(keys: Events, pedals: Events): Steps<Events> {
  const { timesMs: keyTimesMs, messages: keyMessages } = keys;
  const keyCount = keyMessages.length;
  const pedalCount = pedals.messages.length;
  if (pedalCount === 0) return keys;

  const timesMs = new Float64Array(keyCount + pedalCount);
  const messages = new Uint32Array(keyCount + pedalCount);
  let key = 0;
  function place(from: number, to: number): void {
    for (let pedal = from; pedal < to; pedal++) {
      const pedalMs = pedals.timesMs[pedal]!;
      const pedalMessage = pedals.messages[pedal]!;
      for (; key < keyCount; key++) {
        const keyMs = keyTimesMs[key]!;
        if (keyMs > pedalMs) break;
        const keyMessage = keyMessages[key]!;
        if (keyMs === pedalMs && goesFirst(pedalMessage, keyMessage)) break;
        timesMs[key + pedal] = keyMs;
        messages[key + pedal] = keyMessage;
      }
      timesMs[key + pedal] = pedalMs;
      messages[key + pedal] = pedalMessage;
    }
  }
  yield* inSteps(pedalCount, place, keyCount);
  timesMs.set(keyTimesMs.subarray(key), key + pedalCount);
  messages.set(keyMessages.subarray(key), key + pedalCount);
  return { timesMs, messages };
}

/**
 * A pedal written on a change of chord belongs to the new one: it follows the note-offs and leads
 * the strikes. The sostenuto catches only keys that are down already, so it waits for them.
 */
function goesFirst(pedal: Message, key: Message): boolean {
  const catchesKeys = keyOf(pedal) === SOSTENUTO_PEDAL && valueOf(pedal) >= PEDAL_DOWN_FROM;
  return isStrike(key) && !catchesKeys;
}
