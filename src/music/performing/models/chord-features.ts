import { endOf } from '../analysis/chords';
import { type Chord, type HandChord, LEFT, RIGHT } from '../analysis/piece';
import { semitonesIn } from '../analysis/pitch-classes';

/** Stands for a value that does not exist, such as the move to a note that never comes. */
export const NONE = -99;
const HAND_AT_REST = [NONE, NONE, NONE, NONE, NONE, NONE, NONE, NONE];

/**
 * `latest` has what each hand struck last, at this chord or before it. After any change here, the
 * models must be fitted again.
 */
export function chordFeatures(
  context: readonly number[],
  chords: readonly Chord[],
  index: number,
  latest: readonly (HandChord | undefined)[],
): number[] {
  const chord = chords[index]!;
  const { atMs, gapMs, sounding, harmony, phrase, pitchClasses } = chord;
  const previous = chords[index - 1] ?? chord;
  const next = chords[index + 1] ?? chord;
  const afterNext = chords[index + 2] ?? next;
  const bass = sounding[0]!;
  const top = sounding[sounding.length - 1]!;
  const around = previous.pitchClasses | pitchClasses | next.pitchClasses | afterNext.pitchClasses;
  const own = [
    // The rhythm.
    gapMs,
    chord.restMs / (gapMs + 1),
    previous.gapMs / (gapMs + 1),
    next.gapMs / (gapMs + 1),
    chord.beatStrength,
    next.beatStrength,
    // The outer voices.
    sounding.length,
    bass.key,
    top.key,
    bass.lengthMs,
    top.lengthMs,
    endOf(bass) - atMs - gapMs,
    endOf(top) - atMs - gapMs,
    next.sounding[0]!.key - bass.key,
    next.notes[next.notes.length - 1]!.lengthMs / (gapMs + 1),
    // The harmony and the phrase.
    harmony.toMs - atMs - gapMs,
    harmony.toMs - harmony.fromMs,
    semitonesIn(around),
    phrase.toMs - atMs - gapMs,
  ];
  return context.concat(own, handFeatures(latest[RIGHT]), handFeatures(latest[LEFT]));
}

function handFeatures(struck: HandChord | undefined): number[] {
  if (!struck) return HAND_AT_REST;
  const { previous, next, gapMs } = struck;
  const key = outerKey(struck);
  return [
    gapMs,
    struck.restMs / (gapMs + 1),
    struck.highest - struck.lowest,
    previous ? previous.gapMs / (gapMs + 1) : NONE,
    next ? next.gapMs / (gapMs + 1) : NONE,
    previous ? Math.abs(key - outerKey(previous)) : NONE,
    next ? Math.abs(outerKey(next) - key) : NONE,
    next?.next ? Math.abs(outerKey(next.next) - key) : NONE,
  ];
}

/** The right hand's highest key, or the left hand's lowest. */
const outerKey = ({ hand, highest, lowest }: HandChord): number =>
  hand === RIGHT ? highest : lowest;
