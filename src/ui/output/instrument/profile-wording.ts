import { keyName } from '../../../music/names/key-names';
import type { InstrumentKind } from '../../../music/profile';

export const KIND_DETAILS: Record<InstrumentKind, string> = {
  'player-piano': 'Any other that moves its keys',
  disklavier: 'Yamaha, with input delay on',
  pianodisc: 'Such as the Prodigy II',
  qrs: 'PNOmation, on 80 keys',
  'digital-piano': 'Sounds without moving keys',
  'general-midi': 'Plays a whole band, drums too',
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
    hint: 'Lower it to spare the hammers.',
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
