import type { Steps } from '../../../runtime/steps';
import { type Piece, type Pulse, RIGHT } from '../analysis/piece';
import { bitOf, intervalUp, sizeOf } from '../analysis/pitch-classes';
import { FAR_MS, formOf } from './form-features';
import { trendsOf } from './trends';

export interface PulseFeatures {
  /** What the models for chords and notes are told about the pulse that they lie in. */
  readonly context: number[];
  /** The context and more, for the models that ask about the pulse itself. */
  readonly all: number[];
}

/** `era` is that of the playing style. After any change here, the models must be fitted again. */
export function* pulseFeaturesOf(
  piece: Piece,
  era: number,
): Steps<(index: number) => PulseFeatures> {
  const { pulses, chords, texture, startMs, endMs, finalChordMs } = piece;
  const trendsAt = yield* trendsOf(piece);
  const formAt = yield* formOf(piece);

  return (index) => {
    const pulse = pulses[index]!;
    const { atMs, lengthMs } = pulse;
    const untilMs = atMs + lengthMs;
    const first = pulse.chords[0]!;
    const last = pulse.chords[pulse.chords.length - 1]!;
    const next = chords[last.index + 1] ?? last;
    const { harmony, tonality, phrase } = first;
    const trends = trendsAt(index);

    const context = [
      era,
      Math.round(2 * Math.log2(texture.notesPerSecond)),
      // The density of notes: nearby against the whole piece, here, and here against nearby.
      trends[0]!,
      trends[3]!,
      trends[4]!,
    ].concat(contentsOf(pulse));
    const place = [
      // Its place in the bar, and in a group of four bars.
      lengthMs,
      first.beatStrength,
      first.placeInBar,
      next.beatStrength,
      (first.bar + 4 + first.placeInBar) % 4,
      // Its place in the piece.
      Math.min(finalChordMs - untilMs, FAR_MS),
      Math.round((10 * (atMs - startMs)) / (endMs - startMs + 1)),
      Math.min((finalChordMs - untilMs) * texture.chordsPerSecond, 100_000),
      // Its place in the phrase.
      atMs - phrase.fromMs,
      phrase.toMs - untilMs,
      (atMs + lengthMs / 2 - phrase.fromMs) / (phrase.toMs - phrase.fromMs + 1),
      phrase.opening / (1 + (atMs - phrase.fromMs) / 1000),
      phrase.closure / (1 + Math.max(0, phrase.toMs - untilMs) / 1000),
      // The harmony.
      next.cadence,
      tonality.isMinor ? 1 : 0,
      intervalUp(tonality.tonic, harmony.root),
      next.harmony === last.harmony ? 0 : next.harmony.toMs - next.harmony.fromMs,
      // The sizes and lengths of its first chord and of the next pulse's.
      first.notes.length,
      next.notes.length,
      last.gapMs,
      next.gapMs / (last.gapMs + 1),
      first.hands[RIGHT]?.gapMs ?? 0,
      next.hands[RIGHT]?.gapMs ?? 0,
      next.hands[RIGHT]?.previous?.gapMs ?? 0,
      first.sounding[0]!.lengthMs,
      next.notes[0]!.lengthMs,
    ];
    return { context, all: context.concat(place, formAt(index), trends) };
  };
}

/** Whether the pulse holds one harmony, a scale or leaps. */
function contentsOf({ chords }: Pulse): number[] {
  let pitchClasses = 0;
  let notes = 0;
  let steps = 0;
  let repeats = 0;
  let foreign = 0;
  let widestLeap = 0;
  for (const chord of chords) {
    pitchClasses |= chord.pitchClasses;
    for (const { key, previous } of chord.notes) {
      const move = previous ? Math.abs(key - previous.key) : 3;
      notes++;
      if (move === 0) repeats++;
      else if (move <= 2) steps++;
      if (move > widestLeap) widestLeap = move;
      if (!(chord.harmony.pitchClasses & bitOf(key))) foreign++;
    }
  }
  return [sizeOf(pitchClasses), steps / notes, repeats / notes, foreign / notes, widestLeap];
}
