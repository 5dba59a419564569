import { hasMechanism, type InstrumentKind, type InstrumentProfile } from '../music/profile';
import { FIRST_SOFTEST, STARTING_POINTS } from '../music/starting-points';
import type { OutputDevice } from '../storage/records';

type Instrument = Pick<OutputDevice, 'profile' | 'softestStep'>;

/**
 * At this Piano Volume and below, the quiet notes of an ordinary piece are softer than many
 * mechanisms can strike.
 */
const WELL_DOWN_PCT = 60;
const STRIKES_TO_TRY = [1, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];

/**
 * Whether a player piano is still sent velocities down to 1, though nobody has checked that they
 * sound.
 */
function lacksSoftest({ profile, softestStep }: Instrument): boolean {
  return hasMechanism(profile.kind) && profile.softest === 1 && softestStep !== 'done';
}

/** A new instrument counts as a player piano, but that is not a make that its owner chose. */
export function chosenMakeOf(instrument: Instrument): InstrumentKind | undefined {
  const { kind } = instrument.profile;
  return kind === 'player-piano' && lacksSoftest(instrument) ? undefined : kind;
}

/** The saved softest strike, or a likely one if there is none yet. */
export function softestToStartFrom(instrument: Instrument): number {
  const { softest, loudest } = instrument.profile;
  return Math.min(lacksSoftest(instrument) ? FIRST_SOFTEST : softest, loudest);
}

/** The strikes that the set-up steps through, softest first. None is above the loudest strike. */
export function strikesToTry(instrument: Instrument): number[] {
  const strikes = [...STRIKES_TO_TRY, softestToStartFrom(instrument)];
  const allowed = strikes.map((velocity) => Math.min(velocity, instrument.profile.loudest));
  return [...new Set(allowed)].sort((a, b) => a - b);
}

/** Another make replaces every setting but the channel. The same one keeps what the owner has set. */
export function profileForMake(instrument: Instrument, kind: InstrumentKind): InstrumentProfile {
  const { profile } = instrument;
  return kind === profile.kind
    ? { ...profile, softest: softestToStartFrom(instrument) }
    : { ...STARTING_POINTS[kind].profile, channel: profile.channel };
}

/** Takes back the change from `before` to `after`, but keeps each setting that was changed since. */
export function withChangeUndone(
  now: InstrumentProfile,
  { before, after }: Record<'before' | 'after', InstrumentProfile>,
): InstrumentProfile {
  const changedSince = Object.entries(now).filter(
    ([name, value]) => value !== after[name as keyof InstrumentProfile],
  );
  const undone: InstrumentProfile = { ...before, ...Object.fromEntries(changedSince) };
  return { ...undone, softest: Math.min(undone.softest, undone.loudest) };
}

/** Whether this change of Piano Volume is the moment to offer the softest-note step. */
export function callsForSoftestStep(before: OutputDevice, now: OutputDevice): boolean {
  const turnedDown = now.pianoVolumePct < before.pianoVolumePct;
  return turnedDown && now.pianoVolumePct <= WELL_DOWN_PCT && lacksSoftest(now) && !now.softestStep;
}
