import type { Steps } from '../../../runtime/steps';
import { metreAt } from '../../beats';
import type { Metre, Score } from '../../score';
import { forEach } from '../for-each';
import { type Chord, ON_BAR_LINE } from './piece';

/** A chord this close to a place in the bar is on it. */
export const ON_TIME_QUARTERS = 0.02;

/** The lengths in quarter notes of a metre's levels, by `Chord.beatStrength`. */
export function levelsOf({ beats, beatUnit }: Metre): [number, number, number, number, number] {
  const unit = 4 / beatUnit;
  const bar = beats * unit;
  const isCompound = beats > 3 && beats % 3 === 0;
  const beat = isCompound ? 3 * unit : unit;
  const division = isCompound ? unit : unit / 2;
  return [division / 2, division, beat, (bar / beat) % 2 === 0 ? bar / 2 : bar, bar];
}

export const isMultiple = (quarters: number, step: number): boolean =>
  Math.abs(quarters - step * Math.round(quarters / step)) < ON_TIME_QUARTERS;

/** `shifts` has for each chord how many quarter notes after the file's bar lines the real ones lie. */
export function placeInBars(
  chords: readonly Chord[],
  score: Pick<Score, 'metres'>,
  shifts: ArrayLike<number>,
): Steps {
  let metre: Metre | undefined;
  let levels: number[] = [];
  let lastBarLine = -Infinity;
  let bar = -1;

  return forEach(chords, (chord, index) => {
    const current = metreAt(score, chord.atQuarters);
    if (current !== metre) levels = levelsOf((metre = current));
    const barLength = levels[ON_BAR_LINE]!;
    const firstBarLine = metre.atQuarters + shifts[index]!;
    const wholeBars = Math.floor((chord.atQuarters - firstBarLine + ON_TIME_QUARTERS) / barLength);
    const barLine = firstBarLine + wholeBars * barLength;
    const inBar = chord.atQuarters - barLine;
    if (barLine > lastBarLine + ON_TIME_QUARTERS) {
      // An upbeat is not counted, so that the first whole bar is bar 0.
      if (index > 0) bar += Math.max(1, Math.round((barLine - lastBarLine) / barLength));
      else if (inBar < barLength / 2) bar = 0;
      lastBarLine = barLine;
    }

    let strength = ON_BAR_LINE;
    while (strength > 0 && !isMultiple(inBar, levels[strength]!)) strength--;
    chord.bar = bar;
    chord.placeInBar = Math.max(0, inBar / barLength);
    chord.beatStrength = strength;
  });
}
