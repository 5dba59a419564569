import { createStore } from 'zustand/vanilla';
import type { Destination, MidiPort } from '../../src/instruments/midi-port';
import {
  CHANNEL_COUNT,
  channelOf,
  isNoteOff,
  isPedal,
  isStrike,
  keyOf,
  liftOf,
  type Message,
  valueOf,
} from '../../src/music/message';
import type { TimedMessage } from '../../src/playback/output';
import type { Clock } from '../../src/runtime/clock';
import { derive, type State } from '../../src/runtime/state';
import type { Mixer } from '../../src/sampler/mixer';
import { SimulatedInstrument } from '../simulation/simulated-instrument';
import { createStrings } from './strings';

const DESTINATION: Destination = { id: 'virtual-piano', name: 'Virtual Piano', transport: 'midi' };
const KEPT_MESSAGES = 500;
/** Messages are shown in batches, so that dense music costs no more redraws than sparse music. */
const SHOW_EVERY_MS = 30;

export interface PianoState {
  readonly powered: boolean;
  /** The keys that are down, lowest first. */
  readonly keysDown: readonly number[];
  /** How far down each pedal is, from 0 to 127, by its controller. */
  readonly pedals: Readonly<Record<number, number>>;
  /** The note-off that each note on the speakers is waiting for. */
  readonly speakerNotes: readonly Message[];
  readonly hasUsedSpeakers: boolean;
  /** The latest messages, obeyed or not, and how many there have ever been. */
  readonly received: readonly Message[];
  readonly receivedCount: number;
}

export interface VirtualPiano {
  readonly state: State<PianoState>;
  setPower(powered: boolean): void;
  clearMonitor(): void;
}

/** The virtual piano is as strict as the strictest real one, so it ignores even All Notes Off. */
export const obeys = (message: Message): boolean =>
  channelOf(message) === 0 && (isStrike(message) || isNoteOff(message) || isPedal(message));

/**
 * As on a Disklavier, notes on any channel but that of the keys go to the speakers. These channels
 * count from 0.
 */
export const SPEAKER_CHANNELS = Array.from({ length: CHANNEL_COUNT - 1 }, (_, index) => index + 1);

export const soundsOnSpeakers = (message: Message): boolean =>
  channelOf(message) > 0 && isStrike(message);

export const soundingChannels = ({ speakerNotes }: PianoState): number[] =>
  SPEAKER_CHANNELS.filter((channel) => speakerNotes.some((note) => channelOf(note) === channel));

function speakersAfter(before: PianoState, messages: readonly Message[]): Partial<PianoState> {
  const notes = new Set(before.speakerNotes);
  for (const message of messages) {
    const ending = liftOf(message);
    if (soundsOnSpeakers(message)) notes.add(ending);
    else if (isNoteOff(message)) notes.delete(ending);
  }
  return {
    speakerNotes: [...notes],
    hasUsedSpeakers: before.hasUsedSpeakers || messages.some(soundsOnSpeakers),
  };
}

function after(before: PianoState, messages: readonly Message[]): Partial<PianoState> {
  const keys = new Set(before.keysDown);
  const pedals = { ...before.pedals };
  for (const message of messages.filter(obeys)) {
    if (isPedal(message)) pedals[keyOf(message)] = valueOf(message);
    else if (isStrike(message)) keys.add(keyOf(message));
    else keys.delete(keyOf(message));
  }
  return {
    keysDown: [...keys].sort((a, b) => a - b),
    pedals,
    ...speakersAfter(before, messages),
    received: before.received.concat(messages).slice(-KEPT_MESSAGES),
    receivedCount: before.receivedCount + messages.length,
  };
}

/** Lists a player piano that lives in the page beside the destinations of `midi`. */
export function withVirtualPiano(
  midi: MidiPort,
  clock: Clock,
  mixer: Mixer,
): { midi: MidiPort; piano: VirtualPiano } {
  const state = createStore<PianoState>(() => ({
    powered: true,
    keysDown: [],
    pedals: {},
    speakerNotes: [],
    hasUsedSpeakers: false,
    received: [],
    receivedCount: 0,
  }));
  const strings = createStrings(mixer, clock);
  /** These messages were committed early, and are not yet due. */
  let onTheWay: TimedMessage[] = [];
  let showing = false;

  function showDue(): void {
    const nowMs = clock.nowMs();
    const due = onTheWay.filter(({ atMs }) => atMs <= nowMs).map(({ message }) => message);
    onTheWay = onTheWay.filter(({ atMs }) => atMs > nowMs);
    if (due.length > 0) state.setState((before) => after(before, due));
  }

  function keepShowing(): void {
    if (showing || onTheWay.length === 0) return;
    showing = true;
    clock.after(SHOW_EVERY_MS, () => {
      showing = false;
      showDue();
      keepShowing();
    });
  }

  const instrument = new SimulatedInstrument(DESTINATION, clock, (message, atMs) => {
    if (obeys(message)) strings.play({ message, atMs });
    onTheWay.push({ message, atMs });
    keepShowing();
  });

  const piano: VirtualPiano = {
    state,
    setPower(powered) {
      if (powered === instrument.powered) return;
      showDue();
      onTheWay = [];
      strings.silence();
      state.setState({ powered, keysDown: [], pedals: {}, speakerNotes: [] });
      instrument.setPower(powered);
    },
    clearMonitor: () => state.setState({ received: [] }),
  };

  return {
    piano,
    midi: {
      searchable: midi.searchable,
      discovery: derive([midi.discovery, instrument.discovery], () => {
        const { destinations, problems } = midi.discovery.getState();
        return {
          problems,
          destinations: [...destinations, ...instrument.discovery.getState().destinations],
        };
      }),
      open: () => midi.open(),
      search: (transport) => midi.search(transport),
      connect(destination, options) {
        if (destination.id !== DESTINATION.id) return midi.connect(destination, options);
        if (instrument.powered) strings.load();
        return instrument.connect(destination, options);
      },
    },
  };
}
