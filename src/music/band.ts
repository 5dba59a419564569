import { CHANNEL_COUNT, DRUM_CHANNEL } from './message';
import type { Band, InstrumentProfile } from './profile';
import type { Part } from './score';

/** A Disklavier can take the left hand on the channel after its own, and the pedals on the next. */
const KEYS_CHANNEL_COUNT = 3;

/** What the listener has chosen for one song's parts. No part is in more than one list. */
export interface PartChoices {
  readonly mutedParts: readonly Part['id'][];
  /** These play on the keys, wherever the instrument puts its band. */
  readonly keyParts?: readonly Part['id'][];
  /** These play through the speakers, but only of an instrument that puts its band there. */
  readonly speakerParts?: readonly Part['id'][];
  /** It leaves out the other instruments, and the lists above hold again once it is off. */
  readonly pianoPartsOnly?: boolean;
}

type BandProfile = Pick<InstrumentProfile, 'kind' | 'channel' | 'band'>;

/** A General MIDI instrument has no keys to move, so all that it plays goes to its speakers. */
export const bandOf = ({ kind, band = 'keys' }: BandProfile): Band =>
  kind === 'general-midi' ? 'speakers' : band;

/**
 * The channels that the band may use on a piano's speakers, counted from 0: all but the keys'
 * channel and the two after it. If channel 10 is one of those three, the band has no drums.
 */
export function bandChannels({ channel }: Pick<InstrumentProfile, 'channel'>): number[] {
  return Array.from({ length: CHANNEL_COUNT }, (_, other) => other).filter(
    (other) => (other - (channel - 1) + CHANNEL_COUNT) % CHANNEL_COUNT >= KEYS_CHANNEL_COUNT,
  );
}

/** Where this instrument can play a part. It is empty for drums that have only keys to go to. */
export function possiblePlaces(part: Part, profile: BandProfile): Band[] {
  if (profile.kind === 'general-midi') return ['speakers'];
  const places: Band[] = part.kind === 'drums' ? [] : ['keys'];
  if (
    profile.band === 'speakers' &&
    (!part.isKit || bandChannels(profile).includes(DRUM_CHANNEL))
  ) {
    places.push('speakers');
  }
  return places;
}

/** Which parts "Piano parts only" leaves out. Where no part is for a piano, that is just the drums. */
export function leftOutByPianoOnly(parts: readonly Part[]): (part: Part) => boolean {
  const kept = (['piano', 'other'] as const).find((kind) => parts.some((p) => p.kind === kind));
  return ({ kind }) => kept !== undefined && kind !== kept;
}

/**
 * Says where each part of a song goes. `leadParts` are those that take the keys when the band does
 * not: see `leadPartsOf`.
 */
export function placesOf(
  parts: readonly Part[],
  leadParts: readonly Part['id'][],
  profile: BandProfile,
  choices: PartChoices,
): (part: Part) => Band {
  const leads = new Set(leadParts);
  const chosen = new Map<Part['id'], Band>();
  for (const id of choices.keyParts ?? []) chosen.set(id, 'keys');
  for (const id of choices.speakerParts ?? []) chosen.set(id, 'speakers');
  for (const id of choices.mutedParts) chosen.set(id, 'off');
  const isLeftOut = choices.pianoPartsOnly ? leftOutByPianoOnly(parts) : () => false;

  return (part) => {
    const choice = chosen.get(part.id);
    if (choice === 'off' || isLeftOut(part)) return 'off';
    const possible = possiblePlaces(part, profile);
    const preferred = [choice, leads.has(part.id) ? 'keys' : undefined, bandOf(profile)] as const;
    return preferred.find((place) => place && possible.includes(place)) ?? 'off';
  };
}

/** The choices with one part sent to `place`, or left to the instrument if there is none. */
export function withPlace(choices: PartChoices, id: Part['id'], place?: Band): PartChoices {
  const listFor = (own: Band, ids: readonly Part['id'][] = []): Part['id'][] => [
    ...ids.filter((other) => other !== id),
    ...(own === place ? [id] : []),
  ];
  return {
    pianoPartsOnly: choices.pianoPartsOnly ?? false,
    mutedParts: listFor('off', choices.mutedParts),
    keyParts: listFor('keys', choices.keyParts),
    speakerParts: listFor('speakers', choices.speakerParts),
  };
}

export const samePartChoices = (a: PartChoices, b: PartChoices): boolean =>
  !a.pianoPartsOnly === !b.pianoPartsOnly &&
  (['mutedParts', 'keyParts', 'speakerParts'] as const).every(
    (list) => (a[list] ?? []).join() === (b[list] ?? []).join(),
  );
