import type { MidiEvent } from 'midi-file';
import { quartersAt } from '../../src/music/beats';
import {
  CHANNEL_PRESSURE,
  channelOf,
  CONTROL_CHANGE,
  keyOf,
  kindOf,
  type Message,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  PROGRAM_CHANGE,
  valueOf,
} from '../../src/music/message';
import type { Score, TimedText } from '../../src/music/score';
import { clamp } from '../../src/runtime/clamp';
import { type TickEvent, trackOf, type Untimed, writeMidiFile } from './write-midi-file';

/** A tempo is written in three bytes. */
const MOST_MICROSECONDS = 0xffffff;
const TEXT_TYPES = {
  lyric: 'lyrics',
  text: 'text',
  marker: 'marker',
  copyright: 'copyrightNotice',
  name: 'trackName',
} as const satisfies Record<TimedText['kind'], MidiEvent['type']>;

/** A reader works these out, so they need not be written. */
type Counted = 'parts' | 'noteOns' | 'firstNoteMs' | 'lastNoteOnMs' | 'durationMs';

/** A MIDI file that reads back as this score, with each time rounded to the nearest tick. */
export function writeScore(score: Omit<Score, Counted>): Uint8Array {
  const tracks = score.trackNames.map((): TickEvent[] => []);
  const add = (track: number, quarters: number, event: Untimed): void => {
    tracks[track]!.push({ tick: Math.round(quarters * score.ticksPerQuarter), event });
  };

  score.trackNames.forEach((name, track) => {
    if (name) add(track, 0, { type: 'trackName', text: asUtf8(name) });
  });
  for (const { atQuarters, beats, beatUnit } of score.metres) {
    const signature = { numerator: beats, denominator: beatUnit, metronome: 24, thirtyseconds: 8 };
    add(0, atQuarters, { type: 'timeSignature', ...signature });
  }
  for (const { atQuarters, sharps, isMinor } of score.keySignatures) {
    add(0, atQuarters, { type: 'keySignature', key: sharps, scale: Number(isMinor) });
  }
  for (const { atQuarters, quarterMs } of score.tempos) {
    const microsecondsPerBeat = clamp(Math.round(quarterMs * 1000), 1, MOST_MICROSECONDS);
    add(0, atQuarters, { type: 'setTempo', microsecondsPerBeat });
  }
  for (const { atMs, kind, track, text } of score.texts) {
    add(track, quartersAt(score, atMs), { type: TEXT_TYPES[kind], text: asUtf8(text) });
  }
  score.messages.forEach((message, index) => {
    add(score.tracks[index]!, quartersAt(score, score.timesMs[index]!), eventOf(message));
  });

  return writeMidiFile({
    header: { format: score.format, numTracks: tracks.length, ticksPerBeat: score.ticksPerQuarter },
    tracks: tracks.map(trackOf),
  });
}

/** `midi-file` writes one byte for each character. */
const asUtf8 = (text: string): string => Buffer.from(text).toString('latin1');

function eventOf(message: Message): Untimed {
  const [channel, number, value] = [channelOf(message), keyOf(message), valueOf(message)];
  switch (kindOf(message)) {
    case NOTE_ON:
      return { type: 'noteOn', channel, noteNumber: number, velocity: value };
    case NOTE_OFF:
      return { type: 'noteOff', channel, noteNumber: number, velocity: value };
    case CONTROL_CHANGE:
      return { type: 'controller', channel, controllerType: number, value };
    case PROGRAM_CHANGE:
      return { type: 'programChange', channel, programNumber: number };
    case CHANNEL_PRESSURE:
      return { type: 'channelAftertouch', channel, amount: number };
    case PITCH_BEND:
      return { type: 'pitchBend', channel, value: ((value << 7) | number) - 0x2000 };
    default:
      return { type: 'noteAftertouch', channel, noteNumber: number, amount: value };
  }
}
