import { createHash } from 'node:crypto';
import {
  CONTROL_CHANGE,
  isNoteOff,
  isStrike,
  channelOf,
  keyOf,
  kindOf,
  noteOff,
  valueOf,
  withValue,
} from '../../src/music/message';
import { readScore } from '../../src/music/read-score';

export const velocitiesOf = (midi) => [...readScore(midi).messages].filter(isStrike).map(valueOf);

/** Every message that the app reads, with its time, less velocities and channel volume. */
export function allButDynamics(midi) {
  const { messages, timesMs } = readScore(midi);
  return Array.from(messages, (message, index) => {
    if (kindOf(message) === CONTROL_CHANGE && keyOf(message) === 7) return '';
    if (isNoteOff(message)) message = noteOff(channelOf(message), keyOf(message));
    return `${timesMs[index]} ${isStrike(message) ? withValue(message, 1) : message}\n`;
  }).join('');
}

/** Fewer strikes than the shortest verse of a hymn has. */
const OPENING_STRIKES = 16;

/**
 * Short hashes of what a saved tempo and muted parts depend on: the time, part and key of each
 * strike. The first is of the opening alone, and the second of the whole piece.
 */
export function fingerprintsOf(midi) {
  const { messages, timesMs, tracks, parts, firstNoteMs } = readScore(midi);
  const strikes = Array.from(messages.keys()).filter((index) => isStrike(messages[index]));
  const hashOf = (indexes, fromMs) => {
    const lines = indexes.map((index) => [
      Math.round(timesMs[index] - fromMs + 0.001),
      tracks[index],
      withValue(messages[index], 0),
    ]);
    const text = JSON.stringify([parts.map(({ id }) => id), lines]);
    return createHash('sha256').update(text).digest('hex').slice(0, 6);
  };
  return [hashOf(strikes.slice(0, OPENING_STRIKES), firstNoteMs), hashOf(strikes, 0)];
}
