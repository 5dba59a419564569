import type { MidiEvent } from 'midi-file';
import { writeTracks } from './midi-chunks';

// Builds MIDI files in which one tick is one millisecond. Channels count from 0, as on the wire.
//
//   midiFile(pedalDown(), chord('C4 E4 G4', { forMs: 2000 }), pedalUp({ atMs: 2500 }))
//   midiFile(track(trackName('Right'), note('C5')), track(note('C3', { channel: 1 })))

type Key = string | number;
type Options = Partial<
  Record<'atMs' | 'forMs' | 'everyMs' | 'velocity' | 'channel' | 'pedal' | 'value', number>
>;
interface TimedEvent {
  readonly atMs: number;
}
interface Track {
  readonly events: TimedEvent[];
}
type Nested<Item> = Item | Nested<Item>[];

const TICKS_PER_QUARTER = 500;
const LETTERS_BY_SEMITONE = 'C D EF G A B';

/** The number of a key such as 'C4', 'F#2' or 'Bb5'. A number stays as it is. */
export function keyNumber(key: Key): number {
  if (typeof key === 'number') return key;
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(-?\d)$/.exec(key)!;
  const shift = accidental === '#' ? 1 : accidental === 'b' ? -1 : 0;
  return 12 * (Number(octave) + 1) + LETTERS_BY_SEMITONE.indexOf(letter!) + shift;
}

/** Any event that the `midi-file` package can write. */
export const event = (fields: object, { atMs = 0, channel = 0 }: Options = {}) => ({
  atMs,
  channel,
  ...fields,
});

export const keyDown = (key: Key, { velocity = 64, ...where }: Options = {}) =>
  event({ type: 'noteOn', noteNumber: keyNumber(key), velocity }, where);

export const keyUp = (key: Key, where?: Options) =>
  event({ type: 'noteOff', noteNumber: keyNumber(key), velocity: 0 }, where);

export const note = (key: Key, { atMs = 0, forMs = 500, ...rest }: Options = {}) => [
  keyDown(key, { atMs, ...rest }),
  keyUp(key, { atMs: atMs + forMs, ...rest }),
];

const keysOf = (keys: string | Key[]) => (typeof keys === 'string' ? keys.split(' ') : keys);

export const chord = (keys: string | Key[], options?: Options) =>
  keysOf(keys).map((key) => note(key, options));

/** One note after another, `everyMs` apart. */
export const melody = (keys: string | Key[], { atMs = 0, everyMs = 500, ...rest }: Options = {}) =>
  keysOf(keys).map((key, index) =>
    note(key, { atMs: atMs + index * everyMs, ...rest, forMs: rest.forMs ?? everyMs }),
  );

export const controller = (controllerType: number, value: number, where?: Options) =>
  event({ type: 'controller', controllerType, value }, where);

export const pedalDown = ({ pedal = 64, value = 127, ...where }: Options = {}) =>
  controller(pedal, value, where);

export const pedalUp = ({ pedal = 64, ...where }: Options = {}) => controller(pedal, 0, where);

export const program = (programNumber: number, where?: Options) =>
  event({ type: 'programChange', programNumber }, where);

/** From -8192 to 8191. */
export const pitchBend = (value: number, where?: Options) =>
  event({ type: 'pitchBend', value }, where);

/** From here on a tick lasts 120 ÷ `bpm` milliseconds, and `atMs` and `forMs` count ticks. */
export const tempo = (bpm: number, where?: Options) =>
  event({ type: 'setTempo', microsecondsPerBeat: Math.round(60e6 / bpm) }, where);

/** Takes text, which is written as UTF-8, or the bytes of some other encoding. */
export function trackName(name: string | Iterable<number>) {
  const bytes = typeof name === 'string' ? new TextEncoder().encode(name) : name;
  return event({ type: 'trackName', text: String.fromCharCode(...bytes) });
}

const flatten = <Item>(items: Nested<Item>[]) => (items as unknown[]).flat(Infinity) as Item[];

export const track = (...events: Nested<TimedEvent>[]): Track => ({
  events: flatten<TimedEvent>(events),
});

/** Events outside any `track` form the first track. One track gives format 0, and more format 1. */
export function midiFile(...contents: Nested<TimedEvent | Track>[]): Uint8Array {
  const items = flatten<TimedEvent | Track>(contents);
  const loose = items.filter((item) => 'atMs' in item);
  const tracks = items.filter((item) => 'events' in item).map(({ events }) => events);
  if (loose.length > 0 || tracks.length === 0) tracks.unshift(loose);
  return writeTracks(tracks.map(withDeltas), TICKS_PER_QUARTER);
}

function withDeltas(events: TimedEvent[]): MidiEvent[] {
  const inOrder = [...events].sort((a, b) => a.atMs - b.atMs);
  return inOrder.map(({ atMs, ...fields }, index) => {
    const deltaTime = Math.round(atMs) - Math.round(inOrder[index - 1]?.atMs ?? 0);
    return { ...fields, deltaTime } as MidiEvent;
  });
}
