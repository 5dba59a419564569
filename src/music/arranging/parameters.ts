import {
  BANK_SELECT,
  BANK_SELECT_FINE,
  CONTROL_CHANGE,
  controlChange,
  keyOf,
  kindOf,
  type Message,
  RESET_CONTROLLERS,
} from '../message';

// Beyond its controllers, a channel has numbered parameters, such as its bend range. A file chooses
// one with two controllers, and then sets it with the controllers for data entry.

export const DATA_ENTRY = 6;
export const DATA_ENTRY_FINE = 38;
// Each of these gives the coarse half of a number, and the controller below it the fine half.
const MAKERS_PARAMETER = 99;
const REGISTERED_PARAMETER = 101;

/** A parameter in one number: choosing controller << 14 | coarse number << 7 | fine number. */
export type Parameter = number;

const registered = (number: number): Parameter => (REGISTERED_PARAMETER << 14) | number;
export const BEND_RANGE = registered(0);
export const FINE_TUNING = registered(1);
export const COARSE_TUNING = registered(2);
export const NO_PARAMETER = registered(0x3fff);
/** The value of either tuning that leaves the pitch as it is. */
export const IN_TUNE = 64;

export const entersData = (controller: number): boolean =>
  controller === DATA_ENTRY || controller === DATA_ENTRY_FINE;

export const choosesParameter = (controller: number): boolean =>
  controller >= MAKERS_PARAMETER - 1 && controller <= REGISTERED_PARAMETER;

/** Whether a message is a bank, a parameter or a reset, whose effect depends on its neighbours. */
export function dependsOnOrder(message: Message): boolean {
  const controller = kindOf(message) === CONTROL_CHANGE ? keyOf(message) : -1;
  const others = [BANK_SELECT, BANK_SELECT_FINE, RESET_CONTROLLERS];
  return entersData(controller) || choosesParameter(controller) || others.includes(controller);
}

/** The parameter that is chosen after this control change. */
export function chosenAfter(parameter: Parameter, controller: number, value: number): Parameter {
  if (controller === RESET_CONTROLLERS) return NO_PARAMETER;
  if (!choosesParameter(controller)) return parameter;
  const chooser = controller | 1;
  const number =
    controller === chooser ? (value << 7) | (parameter & 0x7f) : (parameter & 0x3f80) | value;
  return (chooser << 14) | number;
}

/** The two messages that choose a parameter. */
export function choiceOf(channel: number, parameter: Parameter): Message[] {
  const chooser = parameter >> 14;
  return [
    controlChange(channel, chooser, (parameter >> 7) & 0x7f),
    controlChange(channel, chooser - 1, parameter & 0x7f),
  ];
}

/** A number that two messages share if the later one overwrites what the earlier one set. */
export function settingOf(message: Message, chosen: Parameter): number {
  if (message >= 0xc00000) return message & 0xff0000;
  const isData = message >= 0xb00000 && entersData((message >> 8) & 0x7f);
  return (message & 0xffff00) + (isData ? chosen * 0x1000000 : 0);
}
