import { writeTracks } from './midi-chunks';

// Builds MIDI files in which one tick is one millisecond. Channels count from 0, as on the wire.
//
//   midiFile(pedalDown(), chord('C4 E4 G4', { forMs: 2000 }), pedalUp({ atMs: 2500 }))
//   midiFile(track(trackName('Right'), note('C5')), track(note('C3', { channel: 1 })))

const TICKS_PER_QUARTER = 500;
const SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };

/** The number of a key such as 'C4', 'F#2' or 'Bb5'. A number stays as it is. */
export function keyNumber(key) {
  if (typeof key === 'number') return key;
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(-?\d)$/.exec(key);
  return 12 * (Number(octave) + 1) + SEMITONES[letter] + { '#': 1, b: -1, '': 0 }[accidental];
}

/** Any event that the `midi-file` package can write. */
export const event = (fields, { atMs = 0, channel = 0 } = {}) => ({ atMs, channel, ...fields });

export const keyDown = (key, { velocity = 64, ...where } = {}) =>
  event({ type: 'noteOn', noteNumber: keyNumber(key), velocity }, where);

export const keyUp = (key, where = {}) =>
  event({ type: 'noteOff', noteNumber: keyNumber(key), velocity: 0 }, where);

export const note = (key, { atMs = 0, forMs = 500, velocity = 64, channel = 0 } = {}) => [
  keyDown(key, { atMs, velocity, channel }),
  keyUp(key, { atMs: atMs + forMs, channel }),
];

const keysOf = (keys) => (typeof keys === 'string' ? keys.split(' ') : keys);

export const chord = (keys, options = {}) => keysOf(keys).map((key) => note(key, options));

/** One note after another, `everyMs` apart. */
export const melody = (keys, { atMs = 0, everyMs = 500, forMs = everyMs, ...rest } = {}) =>
  keysOf(keys).map((key, index) => note(key, { atMs: atMs + index * everyMs, forMs, ...rest }));

export const controller = (controllerType, value, where = {}) =>
  event({ type: 'controller', controllerType, value }, where);

export const pedalDown = ({ pedal = 64, value = 127, ...where } = {}) =>
  controller(pedal, value, where);

export const pedalUp = ({ pedal = 64, ...where } = {}) => controller(pedal, 0, where);

export const program = (programNumber, where = {}) =>
  event({ type: 'programChange', programNumber }, where);

/** From -8192 to 8191. */
export const pitchBend = (value, where = {}) => event({ type: 'pitchBend', value }, where);

/** From here on a tick lasts 120 ÷ `bpm` milliseconds, and `atMs` and `forMs` count ticks. */
export const tempo = (bpm, where = {}) =>
  event({ type: 'setTempo', microsecondsPerBeat: Math.round(60e6 / bpm) }, where);

/** Takes text, which is written as UTF-8, or the bytes of some other encoding. */
export function trackName(name) {
  const bytes = typeof name === 'string' ? new TextEncoder().encode(name) : name;
  return event({ type: 'trackName', text: String.fromCharCode(...bytes) });
}

export const track = (...events) => ({ events });

/** Events outside any `track` form the first track. One track gives format 0, and more format 1. */
export function midiFile(...contents) {
  const items = contents.flat(Infinity);
  const loose = items.filter((item) => !item.events);
  const tracks = items.filter((item) => item.events).map(({ events }) => events.flat(Infinity));
  if (loose.length > 0 || tracks.length === 0) tracks.unshift(loose);
  return writeTracks(tracks.map(withDeltas), TICKS_PER_QUARTER);
}

function withDeltas(events) {
  const inOrder = [...events].sort((a, b) => a.atMs - b.atMs);
  return inOrder.map(({ atMs, ...fields }, index) => ({
    ...fields,
    deltaTime: Math.round(atMs) - Math.round(inOrder[index - 1]?.atMs ?? 0),
  }));
}
