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
