import { Cable } from '../cable';
import type { EventWriter } from '../events';
import {
  ALL_SOUND_OFF,
  BANK_SELECT,
  BANK_SELECT_FINE,
  CHANNEL_COUNT,
  CHANNEL_PRESSURE,
  channelOf,
  CONTROL_CHANGE,
  controlChange,
  endsAllNotes,
  EXPRESSION,
  keyOf,
  kindOf,
  type Message,
  MODULATION,
  PEDAL_DOWN_FROM,
  PEDALS,
  PITCH_BEND,
  PROGRAM_CHANGE,
  RESET_CONTROLLERS,
  valueOf,
} from '../message';
import {
  choiceOf,
  choosesParameter,
  chosenAfter,
  entersData,
  NO_PARAMETER,
  type Parameter,
  settingOf,
} from './parameters';

/** A control waits while the cable is further behind than this, so no flood of them delays a note. */
const CONTROL_BACKLOG_MS = 8;
/** This key stands in `waiting` for the messages that leave no parameter chosen. */
const END_OF_DATA = -1;

/** What is still to be sent for one setting: a choice of parameter, a message, or both. */
interface Waiting {
  readonly parameter?: Parameter;
  readonly message?: Message;
}

interface Channel {
  readonly number: number;
  /**
   * What is still to be sent, keyed by setting and oldest first. A newer value takes the place of
   * the older one.
   */
  readonly waiting: Map<number, Waiting>;
  chosenInFile: Parameter;
  chosenOnInstrument: Parameter;
}

/**
 * Writes messages onto a cable that cannot carry all of them. A bend, pressure or controller waits
 * for room, and is dropped only when a newer value overtakes it.
 */
export class ControlQueue {
  readonly cable = new Cable();
  private readonly channels = Array.from({ length: CHANNEL_COUNT }, (_, number): Channel => ({
    number,
    waiting: new Map(),
    chosenInFile: NO_PARAMETER,
    chosenOnInstrument: NO_PARAMETER,
  }));
  /** The channels that have something waiting. They take turns. */
  private readonly waitingChannels = new Set<Channel>();
  /** The urgent settings that have gone ahead of the queue since `startWindow`. */
  private readonly hurried = new Set<number>();
  private nowMs = 0;
  private nowInFileMs = 0;
  private lastWrittenMs = 0;

  /** `speed` is 1 at the file's own tempo. The times written to `events` are those of the file. */
  constructor(
    private readonly events: EventWriter,
    private readonly speed: number,
  ) {}

  startWindow(): void {
    this.hurried.clear();
  }

  /** Runs the cable up to this time in the file, and sends what waits wherever there is room. */
  advanceTo(timeMs: number): void {
    const untilMs = timeMs / this.speed;
    while (this.waitingChannels.size > 0 && this.cable.freeAtMs - CONTROL_BACKLOG_MS < untilMs) {
      const roomAtMs = this.cable.freeAtMs - CONTROL_BACKLOG_MS;
      if (roomAtMs > this.nowMs) this.nowInFileMs = Math.min(roomAtMs * this.speed, timeMs);
      this.nowMs = Math.max(this.nowMs, roomAtMs);
      this.sendOldest(this.waitingChannels.values().next().value!);
    }
    this.nowMs = untilMs;
    this.nowInFileMs = timeMs;
  }

  send(message: Message): void {
    const delayMs = this.cable.carry(message, this.nowMs) - this.nowMs;
    this.lastWrittenMs = Math.max(this.lastWrittenMs, this.nowInFileMs + delayMs * this.speed);
    this.events.add(this.lastWrittenMs, message);
  }

  /** Sends what waits on one channel, within about `roomMs` of cable time. Returns the room left. */
  catchUp(channelNumber: number, roomMs: number): number {
    const channel = this.channels[channelNumber]!;
    const limitMs = this.cable.backlogMs(this.nowMs) + roomMs;
    while (channel.waiting.size > 0 && this.cable.backlogMs(this.nowMs) < limitMs) {
      this.sendOldest(channel);
    }
    return limitMs - this.cable.backlogMs(this.nowMs);
  }

  /** Takes any message but a strike or a note-off. An urgent one skips the queue if `mayHurry`. */
  add(message: Message, mayHurry: boolean): void {
    const channel = this.channels[channelOf(message)]!;
    const { waiting } = channel;
    const controller = kindOf(message) === CONTROL_CHANGE ? keyOf(message) : -1;
    channel.chosenInFile = chosenAfter(channel.chosenInFile, controller, valueOf(message));
    const setting = settingOf(message, channel.chosenInFile);
    if (controller === RESET_CONTROLLERS) forgetWhatIsReset(channel);

    if (choosesParameter(controller)) {
      // Each data entry brings its own choice along.
      waiting.delete(END_OF_DATA);
      if (channel.chosenInFile === NO_PARAMETER)
        waiting.set(END_OF_DATA, { parameter: NO_PARAMETER });
    } else if (mayHurry && isUrgent(message) && this.isFirstInWindow(setting, message)) {
      waiting.delete(setting);
      this.deliver(channel, { message });
    } else if (!endsAllNotes(controller)) {
      // All Notes Off never waits: every note has its own note-off, and a late one would cut others.
      const parameter = entersData(controller) ? channel.chosenInFile : undefined;
      waiting.set(setting, { parameter, message });
    }

    if (waiting.size === 0) this.waitingChannels.delete(channel);
    else this.waitingChannels.add(channel);
    this.advanceTo(this.nowInFileMs);
  }

  /** A pedal's lift and its press count apart, so that a change of pedal goes through whole. */
  private isFirstInWindow(setting: number, message: Message): boolean {
    const id = setting | (message & PEDAL_DOWN_FROM);
    if (this.hurried.has(id)) return false;
    this.hurried.add(id);
    return true;
  }

  private sendOldest(channel: Channel): void {
    const [setting, oldest] = channel.waiting.entries().next().value!;
    channel.waiting.delete(setting);
    this.waitingChannels.delete(channel);
    if (channel.waiting.size > 0) this.waitingChannels.add(channel);
    this.deliver(channel, oldest);
  }

  private deliver(channel: Channel, { parameter, message }: Waiting): void {
    if (parameter !== undefined && parameter !== channel.chosenOnInstrument) {
      channel.chosenOnInstrument = parameter;
      for (const choice of choiceOf(channel.number, parameter)) this.send(choice);
    }
    if (message === undefined) return;
    if (message >> 8 === controlChange(channel.number, RESET_CONTROLLERS, 0) >> 8) {
      channel.chosenOnInstrument = NO_PARAMETER;
    }
    this.send(message);
  }
}

/**
 * Programs, banks, pedals and channel modes decide which sound a note has and whether it rings on,
 * so they keep their place among the notes if they can.
 */
export function isUrgent(message: Message): boolean {
  if (kindOf(message) !== CONTROL_CHANGE) return kindOf(message) === PROGRAM_CHANGE;
  const controller = keyOf(message);
  const selectsBank = controller === BANK_SELECT || controller === BANK_SELECT_FINE;
  return selectsBank || controller >= ALL_SOUND_OFF || PEDALS.includes(controller);
}

/**
 * A value that was written before Reset All Controllers must not arrive after it. A pedal's lift
 * stays in the queue, as many pianos ignore the reset.
 */
function forgetWhatIsReset({ number, waiting }: Channel): void {
  for (const kind of [PITCH_BEND, CHANNEL_PRESSURE]) waiting.delete((kind | number) << 16);
  for (const controller of [MODULATION, EXPRESSION]) {
    waiting.delete(controlChange(number, controller, 0));
  }
}
