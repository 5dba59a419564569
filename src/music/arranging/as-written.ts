import { inSteps, type Steps } from '../../runtime/steps';
import { EventWriter } from '../events';
import {
  CHANNEL_COUNT,
  controlChange,
  DRUM_CHANNEL,
  endsAllNotes,
  KEY_COUNT,
  noteOff,
  PEDALS,
  RESET_CONTROLLERS,
  SUSTAIN_PEDAL,
} from '../message';
import type { Score } from '../score';
import { type Cast, MUTED, PITCHED } from './cast';
import { withDefaults } from './channel-defaults';
import { indexControls } from './control-index';
import { keyMap } from './key-range';
import { NO_NOTE, type Draft, roomForNotes } from './notes';

/**
 * For General MIDI: the file's channel messages, less the muted parts' notes, with all but the
 * drums transposed. Whatever the file leaves down, or ends only by a channel-wide message, gets a
 * release of its own, so that what is sounding can always be told from notes and pedals alone.
 */
export function* asWritten(score: Score, { roles }: Cast, transpose: number): Steps<Draft> {
  const { timesMs, messages, tracks, durationMs } = score;
  const length = messages.length;
  const events = new EventWriter(length + CHANNEL_COUNT * (KEY_COUNT + PEDALS.length));
  const notes = roomForNotes(score.noteOns);
  const { startsMs, endsMs, keys, velocities } = notes;
  const landings = keyMap(transpose, { lowestKey: 0, highestKey: KEY_COUNT - 1 });
  // By 128 × channel + key or controller.
  const sounding = new Int32Array(CHANNEL_COUNT * KEY_COUNT).fill(NO_NOTE);
  const depths = new Uint8Array(CHANNEL_COUNT * KEY_COUNT);
  let usedChannels = 0;
  let struckChannels = 0;

  function releaseKeys(channel: number, timeMs: number): void {
    if ((struckChannels & (1 << channel)) === 0) return;
    struckChannels &= ~(1 << channel);
    for (let key = 0; key < KEY_COUNT; key++) {
      const note = sounding[(channel << 7) | key]!;
      if (note < 0) continue;
      endsMs[note] = timeMs;
      sounding[(channel << 7) | key] = NO_NOTE;
      events.add(timeMs, noteOff(channel, key));
    }
  }

  function liftPedals(channel: number, timeMs: number): void {
    for (const pedal of PEDALS) {
      if (depths[(channel << 7) | pedal]! > 0) events.add(timeMs, controlChange(channel, pedal, 0));
      depths[(channel << 7) | pedal] = 0;
    }
  }

  yield* inSteps(length, (from, to) => {
    for (let index = from; index < to; index++) {
      let message = messages[index]!;
      const kind = message >> 20;
      const channel = (message >> 16) & 0x0f;
      let key = (message >> 8) & 0x7f;
      const timeMs = timesMs[index]!;
      if (timeMs > durationMs) break;

      // Note-off, note-on and key pressure all name a key.
      if (kind <= 0xa) {
        const role = roles[(tracks[index]! << 4) | channel];
        if (role === MUTED) continue;
        if (transpose !== 0 && role === PITCHED && channel !== DRUM_CHANNEL) {
          key = landings[key]!;
          message = (message & 0xff00ff) | (key << 8);
        }
      }

      if (kind <= 0x9) {
        const slot = (channel << 7) | key;
        const earlier = sounding[slot]!;
        if (earlier >= 0) endsMs[earlier] = timeMs;
        if (kind === 0x9 && (message & 0x7f) > 0) {
          const note = (sounding[slot] = notes.count++);
          startsMs[note] = timeMs;
          keys[note] = key;
          velocities[note] = message & 0x7f;
          usedChannels |= 1 << channel;
          struckChannels |= 1 << channel;
        } else {
          sounding[slot] = NO_NOTE;
        }
      } else if (kind === 0xb && key >= SUSTAIN_PEDAL) {
        if (key === SUSTAIN_PEDAL || PEDALS.includes(key)) {
          depths[(channel << 7) | key] = message & 0x7f;
          if (message & 0x7f) usedChannels |= 1 << channel;
        } else if (key === RESET_CONTROLLERS) {
          liftPedals(channel, timeMs);
        } else if (endsAllNotes(key)) {
          releaseKeys(channel, timeMs);
        }
      }
      events.add(timeMs, message);
    }
  });

  const channels: number[] = [];
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    if (usedChannels & (1 << channel)) channels.push(channel);
    releaseKeys(channel, durationMs);
    liftPedals(channel, durationMs);
  }
  const written = events.finish();
  const controlsAt = yield* withDefaults(yield* indexControls(written.messages), written.messages);
  return { events: written, notes, channels, controlsAt };
}
