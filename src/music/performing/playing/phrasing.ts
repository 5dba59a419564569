import { clamp } from '../../../runtime/clamp';
import { indexAt } from '../../../runtime/index-at';
import type { Steps } from '../../../runtime/steps';
import { hasBassNote } from '../analysis/chords';
import { type Chord, MID_BAR, type Note, type Piece, type Pulse } from '../analysis/piece';
import { forEach } from '../for-each';
import { type Plan, ramp } from './plan';

/** A pianist begins to slow this long before the end of a phrase or the return of the theme. */
const APPROACH_MS = 1500;
/** Where the model is this sure of a slowing, pianists slow by twice as much as it adds. */
const CLEAR_SLOWING = 0.03;
// Each of these is multiplied by the style's gain on rubato, as the model's stretch is.
const BEFORE_THEME = 0.06;
const BEFORE_HUSH = 0.004;
const ON_NEW_HARMONY = 0.015;
const BROADENING = 0.012;
/** Full chords take time, and a single line moves on. */
const PER_DOUBLED_NOTES = 0.008;
const BEFORE_LONG_NOTE = 0.02;
const ON_BASS_NOTE = 0.015;

/**
 * For each pulse, the logarithm of how much longer than written it should take. To the model's
 * answer this adds the habits that concert pianists show more strongly than the fitting data does.
 */
export function* phrasePulses({ piece, predictions, style }: Plan): Steps<number[]> {
  const returnsMs = piece.chords
    .filter((chord) => bringsBackTheme(chord, piece))
    .map(({ atMs }) => atMs);
  // The same change of pace is far more noticeable when the notes are few.
  const gain = style.rubato * (0.65 + 0.35 * ramp(piece.texture.chordsPerSecond, 2.5, 4.5));
  const stretches: number[] = [];
  yield* forEach(piece.pulses, (pulse, index) => {
    const { atMs, lengthMs } = pulse;
    const { phrase, harmony, sounding } = pulse.chords[0]!;
    const nearness = (timeMs = Infinity): number =>
      ramp(timeMs - atMs - lengthMs, APPROACH_MS, 0) ** 2;
    const stretch =
      predictions.tempo[index]! +
      Math.max(0, predictions.tempo[index]! - CLEAR_SLOWING) +
      BEFORE_THEME * nearness(returnsMs[indexAt(returnsMs, atMs + 1)]) +
      BEFORE_HUSH * fallAfter(predictions.level, index) +
      (harmony.fromMs === atMs ? ON_NEW_HARMONY * ramp(harmony.toMs - atMs, 1000, 4000) : 0) +
      BROADENING * breadthOf(pulse, piece) +
      PER_DOUBLED_NOTES * Math.log2(sounding.length / 2) +
      BEFORE_LONG_NOTE * longNotesAfter(pulse, piece) +
      (!style.isContrapuntal && leansOnBass(pulse) ? ON_BASS_NOTE : 0);
    stretches.push(gain * stretch + style.breath * phrase.closure * nearness(phrase.toMs));
  });
  return stretches;
}

function bringsBackTheme(
  { atMs, repeatLengthMs, repeatsAfterMs }: Chord,
  { startMs }: Piece,
): boolean {
  return repeatLengthMs > 1000 && repeatsAfterMs > 8000 && atMs - repeatsAfterMs < startMs + 4000;
}

/** By how much the level falls from the three pulses up to this one to the three after it. */
function fallAfter(levels: readonly number[], index: number): number {
  if (index < 2 || index + 3 >= levels.length) return 0;
  let fall = 0;
  for (let step = 0; step < 3; step++)
    fall += (levels[index - step]! - levels[index + 1 + step]!) / 3;
  return Math.max(0, fall);
}

/**
 * In a quick piece, passages in long notes are taken more broadly and runs press on. In a slow one
 * it is the runs that take time.
 */
function breadthOf({ chords, lengthMs }: Pulse, { texture: { chordsPerSecond } }: Piece): number {
  const usualCount = (chordsPerSecond * lengthMs) / 1000;
  return (
    (2 * ramp(chordsPerSecond, 2, 4.5) - 1) * clamp(Math.log2(usualCount / chords.length), -1, 2)
  );
}

/** How many of the two outer voices arrive on a long note next. A pianist places such a note. */
function longNotesAfter({ chords }: Pulse, piece: Piece): number {
  const { sounding, index } = chords[chords.length - 1]!;
  const coming = piece.chords[index + 1]?.notes;
  if (!coming) return 0;
  return (
    arrival(sounding[0]!, coming[0]!) +
    arrival(sounding[sounding.length - 1]!, coming[coming.length - 1]!)
  );
}

const arrival = (from: Note, to: Note): number =>
  to.lengthMs > 700 && to.lengthMs > 2.5 * from.lengthMs ? 1 : 0;

/** Whether the pulse begins on a strong beat with the low note of a broken chord. */
function leansOnBass({ chords }: Pulse): boolean {
  return chords.length > 1 && chords[0]!.beatStrength >= MID_BAR && hasBassNote(chords[0]!);
}
