import type { Steps } from '../../../runtime/steps';
import { type Chord, LEFT } from '../analysis/piece';
import { forEach } from '../for-each';
import type { Style } from '../styles';
import { type Plan, ramp } from './plan';

/** A pianist treats a whole passage alike, so each chord also goes by this many on either side. */
const CHORDS_AROUND = 12;
/** Loud passages take more pedal than soft ones. */
const PER_VELOCITY = 0.008;
/**
 * Scores each chord by how much it would gain from the pedal, which is used from a score of 0 up.
 */
export function* pedalScoresOf({
  piece,
  predictions: { pedal, level },
  style,
}: Plan): Steps<number[]> {
  const sums = [0];
  yield* forEach(pedal, (chance, index) => sums.push(sums[index]! + chance));
  const slowness = 0.2 * ramp(piece.texture.chordsPerSecond, 4, 2);

  const pedalScores: number[] = [];
  yield* forEach(piece.pulses, ({ chords }, pulse) => {
    const byPassage = slowness + PER_VELOCITY * level[pulse]! - style.pedalFrom;
    for (const chord of chords) {
      const from = Math.max(0, chord.index - CHORDS_AROUND);
      const to = Math.min(pedal.length, chord.index + CHORDS_AROUND + 1);
      const chance = (pedal[chord.index]! + (sums[to]! - sums[from]!) / (to - from)) / 2;
      pedalScores.push(chance + byPassage + resonanceOf(chord));
    }
  });
  return pedalScores;
}

/** Full chords, and long notes in the melody and the bass, sing with the pedal down. */
function resonanceOf({ sounding }: Chord): number {
  const longNotes =
    ramp(sounding[0]!.lengthMs, 300, 600) + ramp(sounding[sounding.length - 1]!.lengthMs, 300, 600);
  return 0.08 * longNotes + 0.12 * (ramp(sounding.length, 1, 4) - 0.5);
}

export function wantsPedal(
  span: readonly Chord[],
  pedalScores: readonly number[],
  style: Style,
): boolean {
  const total = span.reduce((sum, { index }) => sum + pedalScores[index]!, 0);
  return total >= 0 || (!style.isContrapuntal && isSpreadChord(span));
}

/** Whether single notes rise at an easy pace from a bass note, further than a hand can hold. */
function isSpreadChord(span: readonly Chord[]): boolean {
  const bass = span[0]!.hands[LEFT];
  const second = bass?.next;
  const third = second?.next;
  if (!bass || !second || !third || !span.includes(third.chord)) return false;
  const flows = bass.gapMs > 130 && bass.restMs + second.restMs < 1 && second.notes.length === 1;
  return flows && second.lowest - bass.lowest >= 7 && third.lowest - second.lowest > 2;
}
