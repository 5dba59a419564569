import { type Arrangement, indexAt } from '../arrangement';
import {
  ALL_SOUND_OFF,
  CHANNEL_COUNT,
  channelOf,
  CONTROL_CHANGE,
  controlChange,
  isPedal,
  keyOf,
  kindOf,
  type Message,
  PITCH_BEND,
  RESET_CONTROLLERS,
  valueOf,
  withValue,
} from '../message';

const DATA_ENTRY = 6;
const DATA_ENTRY_FINE = 38;
const DATA_INCREMENT = 96;
const DATA_DECREMENT = 97;
// A parameter is chosen by one of these controllers and the one below it.
const MAKERS_PARAMETER = 99;
const REGISTERED_PARAMETER = 101;

/** Bank, modulation, volume, pan, expression, fine bank and portamento, as General MIDI starts. */
const CONTROLLER_DEFAULTS: Record<number, number> = {
  0: 0,
  1: 0,
  7: 100,
  10: 64,
  11: 127,
  32: 0,
  65: 0,
};

/** The parameter that data entry sets: choosing controller << 14 | coarse << 7 | fine number. */
type Parameter = number;
const NO_PARAMETER: Parameter = (REGISTERED_PARAMETER << 14) | 0x3fff;
/** Bend range, fine tuning and coarse tuning, by their registered numbers. */
const PARAMETER_DEFAULTS = [2, 64, 64];
/** Well above what sixteen channels use. It bounds a seek in a file that sets every parameter. */
const MOST_SETTINGS = 4096;

/** Something that an instrument remembers on one channel, and the events that change it. */
interface Setting {
  readonly parameter: Parameter | undefined;
  readonly changes: number[];
}

export function indexControls(messages: Uint32Array): Arrangement['controlsAt'] {
  const settings = findSettings(messages);

  return (index, reachedIndex = index > 0 ? messages.length : 0) => {
    const controls: Message[] = [];
    const inForce: { change: number; parameter: Parameter | undefined }[] = [];
    for (const { changes, parameter } of settings) {
      const change = changes[indexAt(changes, index) - 1];
      if (change !== undefined) {
        inForce.push({ change, parameter });
      } else if (changes[0]! < reachedIndex) {
        const initial = defaultOf(messages[changes[0]!]!, parameter);
        if (initial !== undefined) controls.push(...addressed(initial, parameter));
      }
    }
    // In the file's order, a bank comes before its program, and a reset before what outlasts it.
    for (const { change, parameter } of inForce.sort((a, b) => a.change - b.change)) {
      const message = messages[change]!;
      if (!isPedal(message) || valueOf(message) > 0)
        controls.push(...addressed(message, parameter));
    }
    return controls;
  };
}

function findSettings(messages: Uint32Array): Setting[] {
  const settings = new Map<number, Setting>();
  const chosen = new Int32Array(CHANNEL_COUNT).fill(NO_PARAMETER);
  // Changes to one setting come in runs, which spares most of the look-ups.
  let lastId = -1;
  let changes: number[] = [];

  for (let index = 0, count = messages.length; index < count; index++) {
    const message = messages[index]!;
    if (message < 0xb00000) continue;

    let id = message & 0xff0000;
    let parameter: Parameter | undefined = undefined;
    if (message < 0xc00000) {
      id = message & 0xffff00;
      const channel = (message >> 16) & 0x0f;
      const controller = (message >> 8) & 0x7f;
      if (controller === DATA_ENTRY || controller === DATA_ENTRY_FINE) {
        parameter = chosen[channel]!;
        id += parameter * 0x1000000;
      } else if (controller >= DATA_INCREMENT) {
        if (isMomentary(controller)) continue;
        chosen[channel] = choose(chosen[channel]!, controller, message & 0x7f);
      }
    }

    if (id !== lastId) {
      let setting = settings.get(id);
      if (!setting) {
        if (parameter !== undefined && settings.size >= MOST_SETTINGS) continue;
        settings.set(id, (setting = { parameter, changes: [] }));
      }
      lastId = id;
      changes = setting.changes;
    }
    changes.push(index);
  }
  return [...settings.values()];
}

function isMomentary(controller: number): boolean {
  if (controller >= ALL_SOUND_OFF) return controller !== RESET_CONTROLLERS;
  return controller === DATA_INCREMENT || controller === DATA_DECREMENT;
}

/** The parameter that is chosen after this control change. */
function choose(parameter: Parameter, controller: number, value: number): Parameter {
  if (controller === RESET_CONTROLLERS) return NO_PARAMETER;
  const chooser = controller | 1;
  if (chooser !== MAKERS_PARAMETER && chooser !== REGISTERED_PARAMETER) return parameter;
  const number =
    controller === chooser ? (value << 7) | (parameter & 0x7f) : (parameter & 0x3f80) | value;
  return (chooser << 14) | number;
}

/** Data entry means nothing without the choice of parameter before it. */
function addressed(message: Message, parameter: Parameter | undefined): Message[] {
  if (parameter === undefined) return [message];
  const chooser = parameter >> 14;
  return [
    controlChange(channelOf(message), chooser, (parameter >> 7) & 0x7f),
    controlChange(channelOf(message), chooser - 1, parameter & 0x7f),
    message,
  ];
}

/** The message that undoes this one, where its default is the same on every instrument. */
function defaultOf(message: Message, parameter: Parameter | undefined): Message | undefined {
  if (kindOf(message) !== CONTROL_CHANGE) {
    return withValue(message & 0xff0000, kindOf(message) === PITCH_BEND ? 64 : 0);
  }
  let value = CONTROLLER_DEFAULTS[keyOf(message)];
  if (parameter !== undefined) {
    value = PARAMETER_DEFAULTS[parameter - (REGISTERED_PARAMETER << 14)];
    if (value !== undefined && keyOf(message) === DATA_ENTRY_FINE) value = 0;
  }
  return value === undefined ? undefined : withValue(message, value);
}
