import type { Steps } from '../../../runtime/steps';
import { type ChordKind, LEFT, type Piece, type Pulse, RIGHT } from '../analysis/piece';
import { sizeOf } from '../analysis/pitch-classes';
import { isOctave } from '../analysis/texture';
import { forEach } from '../for-each';

const TENSIONS: Record<ChordKind, number> = {
  major: 0,
  minor: 1,
  dominant: 2,
  'half-diminished': 3,
  diminished: 4,
};

const NEAR_MS = 1500;
const WIDE_MS = 5000;
const CONTRAST_MS = 2000;
const QUALITIES = 14;
/**
 * The first seven of a pulse's qualities matter from one pulse to the next, and the rest only over
 * whole passages. For each of the seven, this is a change that a listener would notice.
 */
const USUAL_CHANGES = [0.7, 0.5, 2.5, 2, 8, 8, 0.8];
const LOCAL_QUALITIES = USUAL_CHANGES.length;

/**
 * Gives for each pulse how the music's density, register and tension there compare with the
 * seconds around it and with the whole piece, and which way they are going. The result is written
 * over by the next call.
 */
export function* trendsOf({ pulses, endMs }: Piece): Steps<(pulse: number) => number[]> {
  const startsMs = pulses.map(({ atMs }) => atMs).concat(endMs + 1);
  const values: number[][] = [];
  // Sums over time from the start, so that a mean over any span takes one subtraction.
  const sums = [new Array<number>(QUALITIES).fill(0)];
  const addPulse = (pulse: Pulse, index: number): void => {
    const qualities = (values[index] = qualitiesOf(pulse));
    const sum = (sums[index + 1] = sums[index]!.slice());
    const lengthMs = startsMs[index + 1]! - pulse.atMs;
    for (let quality = 0; quality < QUALITIES; quality++)
      sum[quality]! += qualities[quality]! * lengthMs;
  };
  yield* forEach(pulses, addPulse, 256);
  const whole = sums[pulses.length]!.map((sum) => sum / (endMs + 1 - startsMs[0]!));

  const spanOf = (from: number, to: number): Span => ({
    start: sums[from]!,
    end: sums[to]!,
    lengthMs: startsMs[to]! - startsMs[from]!,
  });
  const trends: number[] = [];

  return (index) => {
    const own = values[index]!;
    const previous = index > 0 ? values[index - 1]! : own;
    const next = values[index + 1] ?? own;
    const near = spanOf(reachBack(startsMs, index, NEAR_MS), reachOn(startsMs, index + 1, NEAR_MS));
    const before = spanOf(reachBack(startsMs, index, WIDE_MS), index + 1);
    const after = spanOf(index, reachOn(startsMs, index + 1, WIDE_MS));
    const following = Math.min(index + 1, pulses.length - 1);
    const ending = spanOf(reachBack(startsMs, index, CONTRAST_MS), index + 1);
    const coming = spanOf(following, reachOn(startsMs, following + 1, CONTRAST_MS));

    let count = 0;
    let contrast = 0;
    for (let quality = 0; quality < QUALITIES; quality++) {
      const value = own[quality]!;
      const usual = whole[quality]!;
      const meanNear = meanOf(near, quality);
      const meanBefore = meanOf(before, quality);
      const meanAfter = meanOf(after, quality);
      trends[count++] = meanNear - usual;
      trends[count++] = (meanBefore + meanAfter) / 2 - usual;
      trends[count++] = value - usual;
      if (quality >= LOCAL_QUALITIES) continue;
      const change = (meanOf(coming, quality) - meanOf(ending, quality)) / USUAL_CHANGES[quality]!;
      contrast += change < 0 ? -change : change;
      trends[count++] = value;
      trends[count++] = value - meanNear;
      trends[count++] = previous[quality]! - value;
      trends[count++] = next[quality]! - value;
      trends[count++] = meanAfter - meanBefore;
    }
    trends[count] = contrast;
    return trends;
  };
}

interface Span {
  readonly start: readonly number[];
  readonly end: readonly number[];
  readonly lengthMs: number;
}

function meanOf({ start, end, lengthMs }: Span, quality: number): number {
  return (end[quality]! - start[quality]!) / lengthMs;
}

/** Bounds the search in a file whose bars are absurdly short. */
const MOST_PULSES = 16;

function reachBack(timesMs: readonly number[], index: number, spanMs: number): number {
  const fromMs = timesMs[index]! - spanMs;
  let from = index;
  while (from > 0 && from > index - MOST_PULSES && timesMs[from - 1]! >= fromMs) from--;
  return from;
}

function reachOn(timesMs: readonly number[], index: number, spanMs: number): number {
  const toMs = timesMs[index]! + spanMs;
  let to = index;
  while (to < index + MOST_PULSES && timesMs[to + 1]! <= toMs) to++;
  return to;
}

function qualitiesOf({ chords, lengthMs, top, bottom }: Pulse): number[] {
  let notes = 0;
  let melodyNotes = 0;
  let bassNotes = 0;
  let sounding = 0;
  let tension = 0;
  let octaves = 0;
  let restMs = 0;
  let changes = 0;
  let unisons = 0;
  let fullest = 0;
  for (const chord of chords) {
    const right = chord.hands[RIGHT];
    const left = chord.hands[LEFT];
    notes += chord.notes.length;
    if (right) melodyNotes++;
    if (left) bassNotes++;
    sounding += chord.sounding.length;
    tension +=
      TENSIONS[chord.harmony.kind] + 2 * sizeOf(chord.pitchClasses & ~chord.tonality.scale);
    octaves |= (isOctave(left) ? 2 : 0) | (isOctave(right) ? 1 : 0);
    restMs += chord.restMs;
    if (left && right && sizeOf(chord.pitchClasses) === 1) unisons++;
    if (right && right.notes.length > fullest) fullest = right.notes.length;
    if (chord.harmony.fromMs === chord.atMs) changes++;
  }
  const seconds = Math.max(0.1, lengthMs / 1000);
  return [
    Math.log2(notes / seconds),
    Math.log2(chords.length / seconds),
    melodyNotes / seconds,
    bassNotes / seconds,
    top,
    bottom,
    sounding / chords.length,
    top - bottom,
    tension / chords.length,
    octaves,
    restMs / 1000 / seconds,
    changes / seconds,
    unisons / chords.length,
    fullest,
  ];
}
