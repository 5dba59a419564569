import { inSteps, type Steps } from '../../runtime/steps';
import { type Arrangement, indexAt } from '../arrangement';
import {
  ALL_SOUND_OFF,
  CHANNEL_COUNT,
  channelOf,
  controlChange,
  isPedal,
  type Message,
  RESET_CONTROLLERS,
  valueOf,
} from '../message';

const DATA_ENTRY = 6;
const DATA_ENTRY_FINE = 38;
const DATA_INCREMENT = 96;
const DATA_DECREMENT = 97;
// A parameter is chosen by one of these controllers and the one below it.
const MAKERS_PARAMETER = 99;
const REGISTERED_PARAMETER = 101;

/** The parameter that data entry sets: choosing controller << 14 | coarse << 7 | fine number. */
type Parameter = number;
const NO_PARAMETER: Parameter = (REGISTERED_PARAMETER << 14) | 0x3fff;
/** Well above what sixteen channels use. It bounds a seek in a file that sets every parameter. */
const MOST_SETTINGS = 4096;

/** Something that an instrument remembers on one channel, and the events that change it. */
interface Setting {
  readonly parameter: Parameter | undefined;
  readonly changes: number[];
}

/** Gives the last message before an index for each thing that an instrument remembers. */
export function* indexControls(messages: Uint32Array): Steps<Arrangement['controlsAt']> {
  const settings = yield* findSettings(messages);

  return (index) => {
    const controls: Message[] = [];
    const inForce: { change: number; parameter: Parameter | undefined }[] = [];
    for (const { changes, parameter } of settings) {
      const change = changes[indexAt(changes, index) - 1];
      if (change !== undefined) inForce.push({ change, parameter });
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

function* findSettings(messages: Uint32Array): Steps<Setting[]> {
  const settings = new Map<number, Setting>();
  const chosen = new Int32Array(CHANNEL_COUNT).fill(NO_PARAMETER);
  // Changes to one setting come in runs, which spares most of the look-ups.
  let lastId = -1;
  let changes: number[] = [];

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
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
  });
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
