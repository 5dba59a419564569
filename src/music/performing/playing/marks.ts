import type { Steps } from '../../../runtime/steps';
import type { Note } from '../analysis/piece';
import { meanOver } from '../for-each';
import { ramp } from './plan';

/** The standard deviations of velocity that a few accents give, and that full dynamic marks give. */
const BY_ACCENTS = 2;
const BY_MARKS = 7;

/** A piece's written dynamics. */
export interface Marks {
  readonly meanVelocity: number;
  /** From 0 for one level throughout, to 1 for a score with all its dynamic marks. */
  readonly fullness: number;
}

export const writtenVelocityOf = ({ written }: Note): number => written[0]!.velocity;

export function* marksOf(notes: readonly Note[]): Steps<Marks> {
  const meanVelocity = yield* meanOver(notes, writtenVelocityOf);
  const variance = yield* meanOver(notes, (note) => {
    const deviation = writtenVelocityOf(note) - meanVelocity;
    return deviation * deviation;
  });
  return { meanVelocity, fullness: ramp(Math.sqrt(variance), BY_ACCENTS, BY_MARKS) };
}
