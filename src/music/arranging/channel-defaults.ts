import { inSteps, type Steps } from '../../runtime/steps';
import type { Arrangement } from '../arrangement';
import {
  channelOf,
  CONTROL_CHANGE,
  controlChange,
  DRUM_CHANNEL,
  kindOf,
  type Message,
  PITCH_BEND,
  PROGRAM_CHANGE,
} from '../message';

/** Controllers and the values that General MIDI starts them at. */
const BANK = { 0: 0, 32: 0 };
const MODULATION_VOLUME_PAN_EXPRESSION = { 1: 0, 7: 100, 10: 64, 11: 127 };
const BEND_CENTRE = 64;

/**
 * An instrument keeps the programs, bends and fades of an earlier piece, or of a later part of
 * this one. This puts them back on each channel that plays, unless the file sees to them in time.
 */
export function* withDefaults(
  controlsAt: Arrangement['controlsAt'],
  messages: Uint32Array,
): Steps<Arrangement['controlsAt']> {
  const neglected = (yield* firstStrikes(messages)).flatMap((index) =>
    notSetBy(controlsAt(index), defaultsOf(channelOf(messages[index]!))),
  );
  return (index) => {
    const controls = controlsAt(index);
    return [...notSetBy(controls, neglected), ...controls];
  };
}

function defaultsOf(channel: number): Message[] {
  const controls = (values: Record<number, number>): Message[] =>
    Object.entries(values).map(([number, value]) => controlChange(channel, Number(number), value));
  return [
    // On a Yamaha, bank 0 would turn the drum channel into a melodic one.
    ...(channel === DRUM_CHANNEL ? [] : controls(BANK)),
    (PROGRAM_CHANGE | channel) << 16,
    ((PITCH_BEND | channel) << 16) | BEND_CENTRE,
    ...controls(MODULATION_VOLUME_PAN_EXPRESSION),
  ];
}

function notSetBy(controls: Message[], defaults: Message[]): Message[] {
  const settings = new Set(controls.map(settingOf));
  return defaults.filter((message) => !settings.has(settingOf(message)));
}

function settingOf(message: Message): number {
  return message & (kindOf(message) === CONTROL_CHANGE ? 0xffff00 : 0xff0000);
}

/** The index of each channel's first strike. */
function* firstStrikes(messages: Uint32Array): Steps<number[]> {
  const indexes: number[] = [];
  let seenChannels = 0;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const channelBit = 1 << ((message >> 16) & 0x0f);
      if (seenChannels & channelBit || message >> 20 !== 0x9 || (message & 0x7f) === 0) continue;
      seenChannels |= channelBit;
      indexes.push(index);
    }
  });
  return indexes;
}
