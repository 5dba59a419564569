import { DEFAULT_PROFILE, type InstrumentKind, type InstrumentProfile } from './profile';

export interface StartingPoint {
  readonly label: string;
  readonly profile: InstrumentProfile;
}

/** Player pianos are reported to stay silent below this velocity. */
export const FIRST_SOFTEST = 25;

const PLAYER_PIANO: InstrumentProfile = { ...DEFAULT_PROFILE, softest: FIRST_SOFTEST };

/**
 * These settings come from manuals and owners' reports. None has been tried on the instrument that
 * it names.
 */
export const STARTING_POINTS: Record<InstrumentKind, StartingPoint> = {
  disklavier: {
    label: 'Disklavier',
    // Early models move 16 keys at once.
    profile: {
      ...PLAYER_PIANO,
      kind: 'disklavier',
      loudest: 105,
      delayMs: 500,
      repeatGapMs: 100,
      keysAtOnce: 16,
    },
  },
  pianodisc: {
    label: 'PianoDisc',
    // A Prodigy II plays worse under a stream of controllers.
    profile: { ...PLAYER_PIANO, kind: 'pianodisc', pedal: 'on-off' },
  },
  qrs: {
    label: 'QRS',
    // The settings of one PNOmation 3.
    profile: {
      ...PLAYER_PIANO,
      kind: 'qrs',
      delayMs: 500,
      lowestKey: 25,
      highestKey: 104,
      keysAtOnce: 16,
      longestHoldMs: 16_000,
    },
  },
  'player-piano': { label: 'Player piano', profile: PLAYER_PIANO },
  'digital-piano': {
    label: 'Digital piano',
    profile: { ...DEFAULT_PROFILE, kind: 'digital-piano' },
  },
  'general-midi': { label: 'General MIDI', profile: { ...DEFAULT_PROFILE, kind: 'general-midi' } },
};
