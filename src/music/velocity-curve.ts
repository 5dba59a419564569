import { clamp } from '../runtime/clamp';
import { DEFAULT_PROFILE, type InstrumentProfile } from './profile';

export interface VelocityCurve {
  /** The Piano Volume setting. */
  readonly volumePct: number;
  readonly softest: number;
  readonly loudest: number;
}

/** Recorded performances have a mean velocity near this. */
export const USUAL_VELOCITY = 64;

/** Files give this velocity to notes that are not meant to be heard, so no floor raises it. */
export const SILENT_VELOCITY = 1;

/** Applies Piano Volume, then maps 1–127 evenly onto the instrument's range. 0 stays a note-off. */
export function strikeVelocity(
  velocity: number,
  { volumePct, softest, loudest }: VelocityCurve,
): number {
  if (velocity === 0) return 0;
  const scaled = clamp(Math.round((velocity * volumePct) / 100), 1, 127);
  if (velocity === SILENT_VELOCITY) return Math.min(scaled, loudest);
  // Should the two ends cross, the ceiling wins: it is there to spare the instrument.
  const floor = Math.min(softest, loudest);
  return Math.round(floor + ((scaled - 1) * (loudest - floor)) / 126);
}

/**
 * Gives the velocity to send for a written one, on a channel that counts from 0. Piano Volume takes a
 * piano's band along, but the softest and loudest strike belong to its keys alone.
 */
export function velocitiesFor(
  profile: InstrumentProfile,
  volumePct: number,
): (written: number, channel: number) => number {
  const own = { ...profile, volumePct };
  const band = profile.kind === 'general-midi' ? own : { ...DEFAULT_PROFILE, volumePct };
  return (written, channel) =>
    strikeVelocity(written, channel === profile.channel - 1 ? own : band);
}

/**
 * The percentage that brings a piece to the usual level. It is limited, so that a very quiet piece
 * stays quieter than a very loud one.
 */
export function evenLoudnessPct(meanVelocity: number): number {
  return meanVelocity > 0 ? clamp(Math.round((100 * USUAL_VELOCITY) / meanVelocity), 50, 150) : 100;
}
