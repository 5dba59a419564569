import type { Steps } from '../../../runtime/steps';
import { metreAt } from '../../beats';
import type { Metre, Score } from '../../score';
import { forEach } from '../for-each';
import { accentOf } from './accents';
import { BestPath } from './best-path';
import { isMultiple, levelsOf } from './metre';
import { type Chord, LEFT, ON_BAR_LINE } from './piece';

/** Bar lines are looked for at every sixteenth note. */
const STEP_QUARTERS = 0.25;
const MOST_STEPS = 64;
/** How much an accent counts on a division of the beat, a beat, the middle of a bar and a bar line. */
const LEVEL_WEIGHTS = [0, 0.15, 0.4, 0.65, 1];
// These are in units of a typical accent. The file's own bar lines get a small bonus for every bar.
const TRUST = 2;
const TRUST_PER_BAR = 0.06;
const CHANGE_COST = 4;

interface UnderMetre {
  readonly metre: Metre;
  readonly chords: Chord[];
}

/**
 * For each chord, how many quarter notes after the file's bar lines the real ones lie. LilyPond
 * writes an upbeat as the start of the first bar, and a short bar at a repeat moves the bar lines
 * again. So they are put where the bass notes, the long notes and the full chords fall.
 */
export function* findBarShifts(
  chords: readonly Chord[],
  score: Pick<Score, 'metres'>,
): Steps<Float64Array> {
  const underMetres: UnderMetre[] = [];
  yield* forEach(chords, (chord) => {
    const metre = metreAt(score, chord.atQuarters);
    const last = underMetres[underMetres.length - 1];
    if (last?.metre === metre) last.chords.push(chord);
    else underMetres.push({ metre, chords: [chord] });
  });
  const shifts = new Float64Array(chords.length);
  for (const under of underMetres) yield* findShiftsUnder(under, chords, shifts);
  return shifts;
}

function* findShiftsUnder(
  { metre, chords }: UnderMetre,
  all: readonly Chord[],
  shifts: Float64Array,
): Steps {
  const levels = levelsOf(metre);
  const steps = levels[ON_BAR_LINE] / STEP_QUARTERS;
  if (!Number.isInteger(steps) || steps > MOST_STEPS || chords.length < 8) return;
  const weights = Array.from({ length: steps }, (_, step) =>
    Math.max(
      ...levels.map((level, strength) =>
        isMultiple(step * STEP_QUARTERS, level) ? LEVEL_WEIGHTS[strength]! : 0,
      ),
    ),
  );
  const drift = driftOf(chords, metre);

  const bars: Chord[][] = [];
  const stepOf = ({ atQuarters }: Chord): number =>
    (atQuarters - metre.atQuarters - drift) / STEP_QUARTERS;
  const barOf = (chord: Chord): number => Math.floor((stepOf(chord) + 0.1) / steps);
  yield* forEach(chords, (chord, index) => {
    if (index > 0 && barOf(chords[index - 1]!) === barOf(chord)) bars[bars.length - 1]!.push(chord);
    else bars.push([chord]);
  });

  // A file that opens with a rest has filled up its first bar, and later signatures are on bar
  // lines. Otherwise the first bar line is likely to be where the left hand comes in.
  const headStarts = weights.map((): number => 0);
  const firstBass = chords.find(({ hands }) => hands[LEFT]) ?? chords[0]!;
  if (chords[0]!.atQuarters > STEP_QUARTERS / 2) headStarts[0] = 2 * CHANGE_COST;
  else headStarts[(steps + Math.round(stepOf(firstBass))) % steps] = TRUST;
  const path = new BestPath(headStarts);
  const addBar = (bar: Chord[]): void => {
    const fits = weights.map((_, shift): number => (shift > 0 ? 0 : TRUST_PER_BAR));
    for (const chord of bar) {
      const step = Math.round(stepOf(chord));
      if (Math.abs(step - stepOf(chord)) > 0.1) continue;
      const accent = accentOf(all, chord, levels[ON_BAR_LINE] / 2);
      for (let shift = 0; shift < steps; shift++)
        fits[shift]! += accent * weights[(step + 2 * steps - shift) % steps]!;
    }
    path.add(fits, CHANGE_COST);
  };
  yield* forEach(bars, addBar, 64);
  for (const { state, from, to } of path.runs()) {
    const end = bars[to]?.[0]!.index ?? chords[chords.length - 1]!.index + 1;
    shifts.fill(drift + state * STEP_QUARTERS, bars[from]![0]!.index, end);
  }
}

/** An opening grace note makes everything after it late by its own odd length. */
function driftOf(chords: readonly Chord[], metre: Metre): number {
  const slots = 24;
  const counts = new Array<number>(slots).fill(0);
  for (const { atQuarters, notes } of chords.slice(0, 200)) {
    counts[Math.round(((atQuarters - metre.atQuarters) / STEP_QUARTERS) * slots) % slots]! +=
      notes.length;
  }
  const most = Math.max(...counts);
  return most > 3 * counts[0]! ? (STEP_QUARTERS * counts.indexOf(most)) / slots : 0;
}
