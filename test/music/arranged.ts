import { AS_WRITTEN } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { bytesOf } from '../../src/music/message';
import { keyName } from '../../src/music/names/key-names';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { cableBacklogMs } from '../support/cable';

const PEDAL_NAMES = { 64: 'sustain', 66: 'sostenuto', 67: 'soft' };

/** `settings` overrides fields of the default profile and of the song's adjustments. */
export const arranged = (bytes, settings = {}) =>
  arrange(readScore(bytes), { ...DEFAULT_PROFILE, ...settings }, { ...AS_WRITTEN, ...settings });

/** Such as "C4 down", "sustain 127" or "c1 28". A channel other than 1 shows as "@2". */
export function inWords(message) {
  const bytes = bytesOf(message);
  const [status, key, value] = bytes;
  const channel = status & 0x0f ? ` @${(status & 0x0f) + 1}` : '';
  if (status < 0xa0) return `${keyName(key)} ${status >= 0x90 && value ? 'down' : 'up'}${channel}`;
  if (status >> 4 === 0xb && PEDAL_NAMES[key]) return `${PEDAL_NAMES[key]} ${value}${channel}`;
  return [status.toString(16), ...bytes.slice(1)].join(' ');
}

/** What the instrument receives, a line to a message. */
export function sent(bytes, settings = {}) {
  const { timesMs, messages } = arranged(bytes, settings);
  return [...messages].map((message, index) => `${+timesMs[index].toFixed(2)} ${inWords(message)}`);
}

/** Plays an arrangement through, and lists each promise that it breaks. */
export function faultsOf({ timesMs, messages, durationMs }, profile) {
  const keyLimit = profile.kind === 'digital-piano' ? Infinity : profile.keysAtOnce;
  const keysDown = new Set();
  const faults = new Set();
  const struckAtMs = new Map();
  const pedals = new Set();

  messages.forEach((message, index) => {
    const [status, key, value] = bytesOf(message);
    const timeMs = timesMs[index];
    const slot = (status & 0x0f) * 128 + key;
    if (!(timeMs >= (timesMs[index - 1] ?? 0) && timeMs <= durationMs)) faults.add('out of order');
    const fromKeys = ((status & 0x0f) + 17 - profile.channel) % 16;
    const isPiano =
      profile.kind !== 'general-midi' && (profile.band !== 'speakers' || fromKeys < 3);
    if (isPiano && fromKeys > 0) faults.add('on another channel');

    if (status >> 4 === 0x9 && value > 0) {
      if (isPiano && struckAtMs.has(slot)) faults.add('struck while down');
      if (isPiano && (key < profile.lowestKey || key > profile.highestKey))
        faults.add('no such key');
      struckAtMs.set(slot, timeMs);
      if (isPiano && keysDown.add(slot).size > keyLimit) faults.add('too many keys');
    } else if (status < 0xa0) {
      if (isPiano && !(status < 0x90 && struckAtMs.get(slot) < timeMs)) faults.add('bad note-off');
      struckAtMs.delete(slot);
      keysDown.delete(slot);
    } else if (status >> 4 === 0xb && PEDAL_NAMES[key]) {
      pedals[value > 0 ? 'add' : 'delete'](slot);
    } else if (isPiano) {
      faults.add('neither note nor pedal');
    }
  });
  if (struckAtMs.size + pedals.size > 0) faults.add('left down');
  const log = Array.from(messages, (message, index) => ({
    message,
    atMs: (100 * timesMs[index]) / (profile.tempoPct ?? 100),
  }));
  if (cableBacklogMs(log) >= 100) faults.add('outruns the cable');
  return [...faults];
}
