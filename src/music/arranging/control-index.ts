import { indexAt } from '../../runtime/index-at';
import { inSteps, type Steps } from '../../runtime/steps';
import type { Arrangement } from '../arrangement';
import {
  ALL_SOUND_OFF,
  CHANNEL_COUNT,
  channelOf,
  isPedal,
  type Message,
  RESET_CONTROLLERS,
  valueOf,
} from '../message';
import {
  choiceOf,
  chosenAfter,
  DATA_ENTRY,
  DATA_ENTRY_FINE,
  NO_PARAMETER,
  type Parameter,
  settingOf,
} from './parameters';

const DATA_INCREMENT = 96;
const DATA_DECREMENT = 97;
/**
 * This is well above what sixteen channels use. It bounds the work of a seek in a file that sets
 * every parameter.
 */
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
      // Data entry means nothing without the choice of parameter before it.
      if (parameter !== undefined) controls.push(...choiceOf(channelOf(message), parameter));
      if (!isPedal(message) || valueOf(message) > 0) controls.push(message);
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
          id = settingOf(message, parameter);
        } else if (controller >= DATA_INCREMENT) {
          if (isMomentary(controller)) continue;
          chosen[channel] = chosenAfter(chosen[channel]!, controller, message & 0x7f);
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
