import {
  ALL_NOTES_OFF,
  CHANNEL_PRESSURE,
  channelOf,
  CONTROL_CHANGE,
  isNoteOff,
  keyOf,
  kindOf,
  NOTE_ON,
  PEDALS,
  PITCH_BEND,
  PROGRAM_CHANGE,
  SOFT_PEDAL,
  SOSTENUTO_PEDAL,
  SUSTAIN_PEDAL,
  valueOf,
  type Message,
} from '../../src/music/message';
import { keyName } from '../../src/music/names/key-names';
import type { PianoState } from './virtual-piano';

const CONTROLLER_NAMES: Readonly<Record<number, string>> = {
  [SUSTAIN_PEDAL]: 'Sustain',
  [SOSTENUTO_PEDAL]: 'Sostenuto',
  [SOFT_PEDAL]: 'Soft',
  [ALL_NOTES_OFF]: 'All Notes Off',
};
const UNBENT = 0x2000;

function action(message: Message): string {
  const [key, value] = [keyOf(message), valueOf(message)];
  if (isNoteOff(message)) return `Note off ${keyName(key)}`;
  switch (kindOf(message)) {
    case NOTE_ON:
      return `Note on ${keyName(key)} velocity ${value}`;
    case CONTROL_CHANGE:
      return `${CONTROLLER_NAMES[key] ?? 'Controller'} (CC${key}) ${value}`;
    case PROGRAM_CHANGE:
      return `Program ${key + 1}`;
    case CHANNEL_PRESSURE:
      return `Channel pressure ${key}`;
    case PITCH_BEND:
      return `Pitch bend ${((value << 7) | key) - UNBENT}`;
    default:
      return `Key pressure ${keyName(key)} ${value}`;
  }
}

/** For example, "Note on C4 velocity 50 · ch 1". */
export const describeMessage = (message: Message): string =>
  `${action(message)} · ch ${channelOf(message) + 1}`;

/** For example, "Keys down: C4, E4. Pedals down: none." */
export function describeHeld({
  keysDown,
  pedals,
}: Pick<PianoState, 'keysDown' | 'pedals'>): string {
  const list = (names: unknown[]) => names.join(', ') || 'none';
  const pedalsDown = PEDALS.filter((pedal) => pedals[pedal]).map((pedal) =>
    CONTROLLER_NAMES[pedal]!.toLowerCase(),
  );
  return `Keys down: ${list(keysDown.map(keyName))}. Pedals down: ${list(pedalsDown)}.`;
}
