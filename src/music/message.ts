/**
 * A MIDI channel message in one number: status << 16 | first data byte << 8 | second data byte.
 * Loops over a whole piece unpack it in place, as a call costs more than the work without a JIT.
 */
export type Message = number;

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const PITCH_BEND = 0xe0;

export const BANK_SELECT = 0;
export const MODULATION = 1;
export const CHANNEL_VOLUME = 7;
export const EXPRESSION = 11;
export const BANK_SELECT_FINE = 32;
/** Where General MIDI starts each channel's volume and expression. */
export const DEFAULT_VOLUME = 100;
export const DEFAULT_EXPRESSION = 127;

export const SUSTAIN_PEDAL = 64;
export const SOSTENUTO_PEDAL = 66;
export const SOFT_PEDAL = 67;
export const PEDALS: readonly number[] = [SUSTAIN_PEDAL, SOSTENUTO_PEDAL, SOFT_PEDAL];
/** An on/off pedal is down from this value up. */
export const PEDAL_DOWN_FROM = 64;
/** A recorded pedal seldom comes back to 0. Below a quarter of its travel it holds nothing. */
export const PEDAL_HOLDS_FROM = 32;
export const ALL_SOUND_OFF = 120;
export const RESET_CONTROLLERS = 121;
export const ALL_NOTES_OFF = 123;

/** The four changes of mode, above All Notes Off, end a channel's notes as well. */
export const endsAllNotes = (controller: number): boolean =>
  controller === ALL_SOUND_OFF || controller >= ALL_NOTES_OFF;

export const CHANNEL_COUNT = 16;
export const DRUM_CHANNEL = 9;
export const KEY_COUNT = 128;
/** Lower notes are keyswitches, which tell a sample library how to play and make no sound. */
export const LOWEST_MUSICAL_KEY = 12;
export const LOWEST_PIANO_KEY = 21;
export const HIGHEST_PIANO_KEY = 108;

// Channels count from 0 here, as on the wire. Settings, which people read, count from 1.
export const noteOn = (channel: number, key: number, velocity: number): Message =>
  ((NOTE_ON | channel) << 16) | (key << 8) | velocity;
export const noteOff = (channel: number, key: number): Message =>
  ((NOTE_OFF | channel) << 16) | (key << 8);
export const controlChange = (channel: number, controller: number, value: number): Message =>
  ((CONTROL_CHANGE | channel) << 16) | (controller << 8) | value;

export const kindOf = (message: Message): number => (message >> 16) & 0xf0;
export const channelOf = (message: Message): number => (message >> 16) & 0x0f;
/** The key of a note, or the number of a controller. */
export const keyOf = (message: Message): number => (message >> 8) & 0x7f;
/** The velocity of a note, or the value of a controller. */
export const valueOf = (message: Message): number => message & 0x7f;
export const withValue = (message: Message, value: number): Message => (message & ~0xff) | value;

/** The note-off for a note's key and channel. */
export const liftOf = (note: Message): Message => noteOff(channelOf(note), keyOf(note));

export const isStrike = (message: Message): boolean =>
  kindOf(message) === NOTE_ON && valueOf(message) > 0;
export const isNoteOff = (message: Message): boolean =>
  kindOf(message) === NOTE_OFF || (kindOf(message) === NOTE_ON && valueOf(message) === 0);
export const isPedal = (message: Message): boolean =>
  kindOf(message) === CONTROL_CHANGE && PEDALS.includes(keyOf(message));

export function bytesOf(message: Message): number[] {
  const status = (message >> 16) & 0xff;
  const kind = kindOf(message);
  return kind === PROGRAM_CHANGE || kind === CHANNEL_PRESSURE
    ? [status, keyOf(message)]
    : [status, keyOf(message), valueOf(message)];
}
