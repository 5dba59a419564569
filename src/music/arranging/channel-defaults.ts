import { inSteps, type Steps } from '../../runtime/steps';
import type { Arrangement } from '../arrangement';
import {
  BANK_SELECT,
  BANK_SELECT_FINE,
  CHANNEL_COUNT,
  CHANNEL_VOLUME,
  channelOf,
  CONTROL_CHANGE,
  controlChange,
  DEFAULT_EXPRESSION,
  DEFAULT_VOLUME,
  DRUM_CHANNEL,
  EXPRESSION,
  keyOf,
  kindOf,
  type Message,
  MODULATION,
  PITCH_BEND,
  PROGRAM_CHANGE,
  valueOf,
} from '../message';
import {
  BEND_RANGE,
  choiceOf,
  chosenAfter,
  COARSE_TUNING,
  DATA_ENTRY,
  FINE_TUNING,
  IN_TUNE,
  NO_PARAMETER,
  type Parameter,
  settingOf,
} from './parameters';

const PAN = 10;
const CENTRE = 64;
const DEFAULT_BEND_SEMITONES = 2;

/** A message that puts something back where General MIDI starts it. */
interface Default {
  readonly message: Message;
  readonly parameter: Parameter;
}

/**
 * An instrument keeps the programs, bends, tunings and fades of an earlier piece, or of a later part
 * of this one. This puts them back on each channel that plays, unless the file sets them before the
 * channel's first note. A piano's keys take nothing of the sort, so `keysChannel` is left alone.
 */
export function* withDefaults(
  controlsAt: Arrangement['controlsAt'],
  messages: Uint32Array,
  keysChannel: number | undefined,
): Steps<Arrangement['controlsAt']> {
  const { firstStrikes, bentChannels } = yield* usesOfChannels(messages);
  const unsetByChannel: Default[][] = [];
  for (const index of firstStrikes) {
    const channel = channelOf(messages[index]!);
    if (channel === keysChannel) continue;
    const defaults = defaultsOf(channel, (bentChannels & (1 << channel)) !== 0);
    unsetByChannel.push(defaults.filter(isUnsetBy(controlsAt(index))));
  }
  return (index) => {
    const controls = controlsAt(index);
    const isUnset = isUnsetBy(controls);
    return [...unsetByChannel.flatMap((unset) => messagesOf(unset.filter(isUnset))), ...controls];
  };
}

function defaultsOf(channel: number, isBent: boolean): Default[] {
  const plain = (message: Message): Default => ({ message, parameter: NO_PARAMETER });
  const control = (number: number, value: number) => plain(controlChange(channel, number, value));
  const data = (parameter: Parameter, value: number) => ({
    ...control(DATA_ENTRY, value),
    parameter,
  });
  const isPitched = channel !== DRUM_CHANNEL;
  return [
    // On a Yamaha, bank 0 would turn the drum channel into a melodic one.
    ...(isPitched ? [control(BANK_SELECT, 0), control(BANK_SELECT_FINE, 0)] : []),
    plain((PROGRAM_CHANGE | channel) << 16),
    plain(((PITCH_BEND | channel) << 16) | CENTRE),
    control(MODULATION, 0),
    control(CHANNEL_VOLUME, DEFAULT_VOLUME),
    control(PAN, CENTRE),
    control(EXPRESSION, DEFAULT_EXPRESSION),
    ...(isBent ? [data(BEND_RANGE, DEFAULT_BEND_SEMITONES)] : []),
    ...(isPitched ? [data(FINE_TUNING, IN_TUNE), data(COARSE_TUNING, IN_TUNE)] : []),
  ];
}

/** The messages for one channel's defaults. They leave no parameter chosen for a stray data entry. */
function messagesOf(defaults: readonly Default[]): Message[] {
  const messages = defaults.flatMap(({ message, parameter }) =>
    parameter === NO_PARAMETER ? [message] : [...choiceOf(channelOf(message), parameter), message],
  );
  const choseAny = messages.length > defaults.length;
  return choseAny ? [...messages, ...choiceOf(channelOf(messages[0]!), NO_PARAMETER)] : messages;
}

function isUnsetBy(controls: readonly Message[]): (setting: Default) => boolean {
  const chosen = new Int32Array(CHANNEL_COUNT).fill(NO_PARAMETER);
  const settings = new Set<number>();
  for (const message of controls) {
    const channel = channelOf(message);
    settings.add(settingOf(message, chosen[channel]!));
    if (kindOf(message) !== CONTROL_CHANGE) continue;
    chosen[channel] = chosenAfter(chosen[channel]!, keyOf(message), valueOf(message));
  }
  return ({ message, parameter }) => !settings.has(settingOf(message, parameter));
}

/** The index of each channel's first strike, and a bit for each channel whose pitch is ever bent. */
function* usesOfChannels(
  messages: Uint32Array,
): Steps<{ firstStrikes: number[]; bentChannels: number }> {
  const firstStrikes: number[] = [];
  let struckChannels = 0;
  let bentChannels = 0;
  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const channelBit = 1 << ((message >> 16) & 0x0f);
      if (message >= 0xe00000 && (message & 0xffff) !== CENTRE) bentChannels |= channelBit;
      if (struckChannels & channelBit || message >> 20 !== 0x9 || (message & 0x7f) === 0) continue;
      struckChannels |= channelBit;
      firstStrikes.push(index);
    }
  });
  return { firstStrikes, bentChannels };
}
