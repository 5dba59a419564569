import { inSteps, type Steps } from '../../runtime/steps';
import { type Events, EventWriter } from '../events';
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
import { type ChannelMap, NO_CHANNEL } from './channel-map';
import { keyMap } from './key-range';
import { partRolesOf, PITCHED } from './part-roles';

/**
 * Arranges a score for General MIDI. The file's channel messages go on the channels that `map`
 * gives them, with all but the drums transposed. Whatever the file leaves down, or ends only by a
 * channel-wide message, gets a release of its own, so that what is sounding can always be told from
 * notes and pedals alone.
 */
export function* forGeneralMidi(score: Score, map: ChannelMap, transpose: number): Steps<Events> {
  const { timesMs, messages, tracks, trackPorts, durationMs } = score;
  const { notes: noteChannels, controls: controlChannels } = map;
  const { roles } = partRolesOf(score, []);
  const length = messages.length;
  const events = new EventWriter(length + CHANNEL_COUNT * (KEY_COUNT + PEDALS.length));
  const mappedKeys = keyMap(transpose, { lowestKey: 0, highestKey: KEY_COUNT - 1 });
  // These two are indexed by 128 × channel + key or controller.
  const sounding = new Uint8Array(CHANNEL_COUNT * KEY_COUNT);
  const depths = new Uint8Array(CHANNEL_COUNT * KEY_COUNT);
  let struckChannels = 0;

  function releaseKeys(channel: number, timeMs: number): void {
    if ((struckChannels & (1 << channel)) === 0) return;
    struckChannels &= ~(1 << channel);
    for (let key = 0; key < KEY_COUNT; key++) {
      if (sounding[(channel << 7) | key]) events.add(timeMs, noteOff(channel, key));
      sounding[(channel << 7) | key] = 0;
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
      const message = messages[index]!;
      const kind = message >> 20;
      const written = (message >> 16) & 0x0f;
      let key = (message >> 8) & 0x7f;
      const timeMs = timesMs[index]!;
      if (timeMs > durationMs) break;

      // Note-off, note-on and key pressure all name a key.
      const part = (tracks[index]! << 4) | written;
      const channel =
        kind <= 0xa
          ? noteChannels[part]!
          : controlChannels[(trackPorts[part >> 4]! << 4) | written]!;
      if (channel === NO_CHANNEL) continue;
      if (transpose !== 0 && kind <= 0xa && roles[part] === PITCHED && channel !== DRUM_CHANNEL) {
        key = mappedKeys[key]!;
      }

      if (kind <= 0x9) {
        sounding[(channel << 7) | key] = kind === 0x9 ? message & 0x7f : 0;
        struckChannels |= 1 << channel;
      } else if (kind === 0xb && key >= SUSTAIN_PEDAL) {
        if (key === SUSTAIN_PEDAL || PEDALS.includes(key)) {
          depths[(channel << 7) | key] = message & 0x7f;
        } else if (key === RESET_CONTROLLERS) {
          liftPedals(channel, timeMs);
        } else if (endsAllNotes(key)) {
          releaseKeys(channel, timeMs);
        }
      }
      events.add(timeMs, (message & 0xf000ff) | (channel << 16) | (key << 8));
    }
  });

  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    releaseKeys(channel, durationMs);
    liftPedals(channel, durationMs);
  }
  return events.finish();
}
