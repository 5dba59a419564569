import { clamp } from '../runtime/clamp';

export interface Touch {
  /** Piano Volume. */
  readonly volumePct: number;
  readonly softest: number;
  readonly loudest: number;
}

/** Near where recorded performances sit. */
export const USUAL_VELOCITY = 64;

/** Applies Piano Volume, then maps 1–127 evenly onto the instrument's range. 0 stays a note-off. */
export function strikeVelocity(velocity: number, { volumePct, softest, loudest }: Touch): number {
  if (velocity === 0) return 0;
  const scaled = clamp(Math.round((velocity * volumePct) / 100), 1, 127);
  // Should the two ends cross, the ceiling wins: it is there to spare the instrument.
  const floor = Math.min(softest, loudest);
  return Math.round(floor + ((scaled - 1) * (loudest - floor)) / 126);
}

/** The percentage that brings a piece to the usual level, short of making a lullaby a march. */
export function evenLoudnessPct(meanVelocity: number): number {
  return meanVelocity > 0 ? clamp(Math.round((100 * USUAL_VELOCITY) / meanVelocity), 50, 150) : 100;
}
