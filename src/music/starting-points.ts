import { DEFAULT_PROFILE, type InstrumentKind, type InstrumentProfile } from './profile';

export interface StartingPoint {
  readonly label: string;
  readonly profile: InstrumentProfile;
}

/** From manuals and owners' reports. None has been tried on the instrument that it names. */
export const STARTING_POINTS: Record<InstrumentKind, StartingPoint> = {
  'player-piano': { label: 'Player piano', profile: DEFAULT_PROFILE },
  disklavier: {
    label: 'Disklavier',
    // Early models may stay silent below velocity 25, and move 16 keys at once.
    profile: {
      ...DEFAULT_PROFILE,
      kind: 'disklavier',
      softest: 25,
      loudest: 105,
      delayMs: 500,
      repeatGapMs: 100,
      keysAtOnce: 16,
    },
  },
  pianodisc: {
    label: 'PianoDisc',
    // A Prodigy II plays worse under a stream of controllers.
    profile: { ...DEFAULT_PROFILE, kind: 'pianodisc', pedal: 'on-off' },
  },
  qrs: {
    label: 'QRS',
    // The settings of one PNOmation 3.
    profile: {
      ...DEFAULT_PROFILE,
      kind: 'qrs',
      delayMs: 500,
      lowestKey: 25,
      highestKey: 104,
      keysAtOnce: 16,
      longestHoldMs: 16_000,
    },
  },
  'digital-piano': {
    label: 'Digital piano',
    profile: { ...DEFAULT_PROFILE, kind: 'digital-piano' },
  },
  'general-midi': { label: 'General MIDI', profile: { ...DEFAULT_PROFILE, kind: 'general-midi' } },
};
