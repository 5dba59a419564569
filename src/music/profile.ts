import { HIGHEST_PIANO_KEY, LOWEST_PIANO_KEY } from './message';

export type InstrumentKind =
  'player-piano' | 'disklavier' | 'pianodisc' | 'qrs' | 'digital-piano' | 'general-midi';

/** Where a part is played: on a piano's keys, nowhere, or by the instrument's own speakers. */
export const BANDS = ['keys', 'off', 'speakers'] as const;
export type Band = (typeof BANDS)[number];

/** What one instrument can take. */
export interface InstrumentProfile {
  readonly kind: InstrumentKind;
  /** From 1 to 16. General MIDI keeps the file's channels. */
  readonly channel: number;
  /** The velocities that 1 and 127 become, after Piano Volume. */
  readonly softest: number;
  readonly loudest: number;
  readonly pedal: 'half' | 'on-off';
  /** Where the parts other than the piano's go. Without it, they go to the keys. */
  readonly band?: Band;
  /** The make and keys' channel with which each of the band's channels was heard and moved no key. */
  readonly bandTest?: { readonly kind: InstrumentKind; readonly channel: number };
  /** How long the piano waits before it plays what it receives. */
  readonly delayMs: number;
  /** Notes beyond these keys are folded in by octaves. */
  readonly lowestKey: number;
  readonly highestKey: number;
  // The limits of a mechanism, which apply only where `hasMechanism` says so.
  readonly repeatGapMs: number;
  readonly keysAtOnce: number;
  readonly longestHoldMs: number;
}

export function hasMechanism(kind: InstrumentKind): boolean {
  return kind !== 'digital-piano' && kind !== 'general-midi';
}

export function hasTestedSpeakers({ kind, channel, bandTest }: InstrumentProfile): boolean {
  return bandTest?.kind === kind && bandTest.channel === channel;
}

/** Some pianos send every channel to their keys, drums too, so untested speakers are never used. */
export function withSafeBand(profile: InstrumentProfile): InstrumentProfile {
  const isUntested = profile.band === 'speakers' && !hasTestedSpeakers(profile);
  return isUntested ? { ...profile, band: 'keys' } : profile;
}

/** A new instrument counts as a player piano. */
export const DEFAULT_PROFILE: InstrumentProfile = {
  kind: 'player-piano',
  channel: 1,
  softest: 1,
  loudest: 127,
  pedal: 'half',
  delayMs: 0,
  lowestKey: LOWEST_PIANO_KEY,
  highestKey: HIGHEST_PIANO_KEY,
  repeatGapMs: 80,
  keysAtOnce: 32,
  longestHoldMs: 30_000,
};

export const DEVICE_SOUND_PROFILE: InstrumentProfile = {
  ...DEFAULT_PROFILE,
  kind: 'digital-piano',
};

/** The values that a setting may take, and how far one tap on − or + moves it. */
export interface Limits {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

/** The two ends of the key range stay an octave apart, so that every note can be folded in. */
export const PROFILE_LIMITS = {
  channel: { min: 1, max: 16, step: 1 },
  softest: { min: 1, max: 127, step: 1 },
  loudest: { min: 1, max: 127, step: 1 },
  delayMs: { min: 0, max: 500, step: 500 },
  lowestKey: { min: 0, max: 60, step: 1 },
  highestKey: { min: 71, max: 127, step: 1 },
  repeatGapMs: { min: 0, max: 500, step: 10 },
  keysAtOnce: { min: 1, max: 88, step: 1 },
  longestHoldMs: { min: 1000, max: 120_000, step: 1000 },
} satisfies Record<
  Exclude<keyof InstrumentProfile, 'kind' | 'pedal' | 'band' | 'bandTest'>,
  Limits
>;

export const PIANO_VOLUME_LIMITS: Limits = { min: 10, max: 150, step: 5 };
