import { keyName } from '../../music/key-names';
import type { InstrumentKind } from '../../music/profile';

export const KIND_DETAILS: Record<InstrumentKind, string> = {
  'player-piano': 'Any piano whose keys move by themselves',
  disklavier: "Yamaha's player piano, with its input delay on",
  pianodisc: 'Prodigy and other systems that take MIDI',
  qrs: 'PNOmation, which moves 80 of the keys',
  'digital-piano': 'Plays through speakers; no keys to move',
  'general-midi': 'A keyboard or sound module that plays a whole band',
};

export const NUMBER_SETTINGS = {
  channel: {
    label: 'Channel',
    hint: 'The keys move only on the channel that the piano itself is set to. Most use 1.',
    valueText: String,
  },
  softest: {
    label: 'Softest strike',
    hint: 'Raise it if quiet notes go missing. Soft playing keeps its shading.',
    valueText: String,
  },
  loudest: {
    label: 'Loudest strike',
    hint: 'Lower it to spare the hammers, and the room.',
    valueText: String,
  },
  lowestKey: {
    label: 'Lowest key',
    hint: 'Lower notes move up by octaves. A full keyboard starts at A0.',
    valueText: keyName,
  },
  highestKey: {
    label: 'Highest key',
    hint: 'Higher notes move down by octaves. A full keyboard ends at C8.',
    valueText: keyName,
  },
  repeatGapMs: {
    label: 'Gap before a repeat',
    hint: 'The time a key needs to rise. Lengthen it if repeated notes are swallowed.',
    valueText: (ms: number) => `${ms} ms`,
  },
  keysAtOnce: {
    label: 'Keys down at once',
    hint: 'Past this many, the key held longest is let go. Lower it if big chords lose notes.',
    valueText: String,
  },
  longestHoldMs: {
    label: 'Longest hold',
    hint: 'A key is let go after this long, to rest the mechanism.',
    valueText: (ms: number) => `${ms / 1000} s`,
  },
};
