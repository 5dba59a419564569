import { inSteps, type Steps } from '../../runtime/steps';
import type { Events } from '../events';
import { CHANNEL_COUNT, isPedal, KEY_COUNT } from '../message';
import { NO_NOTE, type Notes, roomForNotes } from './notes';

/** The notes that arranged events play, on one channel or on all. `capacity` is at least their number. */
export function* notesIn(events: Events, capacity: number, onChannel?: number): Steps<Notes> {
  const { timesMs, messages } = events;
  const notes = roomForNotes(capacity);
  const { startsMs, endsMs, keys, velocities } = notes;
  const sounding = new Int32Array(CHANNEL_COUNT * KEY_COUNT).fill(NO_NOTE);

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const channel = (message >> 16) & 0x0f;
      if (message >= 0xa00000 || channel !== (onChannel ?? channel)) continue;
      const slot = (channel << 7) | ((message >> 8) & 0x7f);
      const earlier = sounding[slot]!;
      if (earlier >= 0) endsMs[earlier] = timesMs[index]!;
      if (message >= 0x900000 && message & 0x7f) {
        const note = (sounding[slot] = notes.count++);
        startsMs[note] = timesMs[index]!;
        keys[note] = slot & 0x7f;
        velocities[note] = message & 0x7f;
      } else {
        sounding[slot] = NO_NOTE;
      }
    }
  });
  return notes;
}

/** The channels on which a note is struck or a pedal is pressed. */
export function* channelsIn({ messages }: Events): Steps<number[]> {
  let used = 0;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const channelBit = 1 << ((message >> 16) & 0x0f);
      if (used & channelBit || (message & 0x7f) === 0) continue;
      if (message >> 20 === 0x9 || isPedal(message)) used |= channelBit;
    }
  });
  const all = Array.from({ length: CHANNEL_COUNT }, (_, channel) => channel);
  return all.filter((channel) => used & (1 << channel));
}

/** The time of the first strike, if there is one. */
export function* firstStrikeIn({ timesMs, messages }: Events): Steps<number | undefined> {
  let firstMs: number | undefined;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to && firstMs === undefined; index++) {
      if (messages[index]! >> 20 === 0x9 && messages[index]! & 0x7f) firstMs = timesMs[index];
    }
  });
  return firstMs;
}
