import type { Events } from '../events';
import {
  isStrike,
  KEY_COUNT,
  keyOf,
  type Message,
  noteOff,
  noteOn,
  PEDAL_DOWN_FROM,
  SOSTENUTO_PEDAL,
  valueOf,
} from '../message';
import type { Notes } from './notes';

/** Strikes and note-offs in sending order: at any one time, keys rise before others go down. */
export function keyEvents(notes: Notes, channel: number): Events {
  const { count, startsMs, endsMs, keys, velocities } = notes;
  const timesMs = new Float64Array(2 * count);
  const messages = new Uint32Array(2 * count);
  const strike = noteOn(channel, 0, 0);
  const release = noteOff(channel, 0);
  // The notes that are down, with the next to end last. No two share a key.
  const held = new Int32Array(KEY_COUNT);
  let heldCount = 0;
  let written = 0;

  for (let note = 0; note <= count; note++) {
    const startMs = note < count ? startsMs[note]! : Infinity;
    for (; heldCount > 0; heldCount--) {
      const ending = held[heldCount - 1]!;
      const endingMs = endsMs[ending]!;
      if (endingMs > startMs) break;
      timesMs[written] = endingMs;
      messages[written++] = release | (keys[ending]! << 8);
    }
    if (note === count) break;

    timesMs[written] = startMs;
    messages[written++] = strike | (keys[note]! << 8) | velocities[note]!;

    const endMs = endsMs[note]!;
    let place = heldCount++;
    for (; place > 0; place--) {
      const other = held[place - 1]!;
      if (endsMs[other]! > endMs) break;
      held[place] = other;
    }
    held[place] = note;
  }
  return { timesMs, messages };
}

export function interleave(keys: Events, pedals: Events): Events {
  const { timesMs: keyTimesMs, messages: keyMessages } = keys;
  const keyCount = keyMessages.length;
  const pedalCount = pedals.messages.length;
  if (pedalCount === 0) return keys;

  const timesMs = new Float64Array(keyCount + pedalCount);
  const messages = new Uint32Array(keyCount + pedalCount);
  let key = 0;
  for (let pedal = 0; pedal < pedalCount; pedal++) {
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
