import type { HandChord, Note } from '../analysis/piece';
import { bitOf } from '../analysis/pitch-classes';
import { NONE } from './chord-features';
import type { Model } from './model';

const NEIGHBOURS = 4;

/** What a hand plays in its few strikes before and after one. */
export interface Surroundings {
  readonly meanKey: number;
  readonly highest: number;
  readonly meanGapMs: number;
  readonly meanSize: number;
  readonly meanMove: number;
  /** How often its top note comes again. A note that keeps coming back is seldom the melody. */
  readonly recurrences: number;
}

export function surroundingsOf(struck: HandChord): Surroundings {
  let from = struck;
  let count = NEIGHBOURS + 1;
  for (; count <= 2 * NEIGHBOURS && from.previous; count++) from = from.previous;

  const ownTop = struck.highest;
  let seen = 0;
  let keys = 0;
  let highest = 0;
  let gapsMs = 0;
  let sizes = 0;
  let moves = 0;
  let recurrences = 0;
  for (let near: HandChord | undefined = from; near && seen < count; near = near.next) {
    const top = near.highest;
    seen++;
    keys += top + near.lowest;
    gapsMs += near.gapMs;
    sizes += near.notes.length;
    const move = (near.next ?? near).highest - top;
    moves += move < 0 ? -move : move;
    if (near === struck) continue;
    if (top > highest) highest = top;
    if (top === ownTop) recurrences++;
  }
  return {
    meanKey: keys / seen / 2,
    highest,
    recurrences,
    meanGapMs: gapsMs / seen + 1,
    meanSize: sizes / seen,
    meanMove: moves / seen,
  };
}

/**
 * `own` and `other` describe what the note's hand and the other hand are doing. After any change
 * here, the models must be fitted again.
 */
export function askAboutNote(
  model: Model,
  context: readonly number[],
  note: Note,
  own: Surroundings,
  other: Surroundings | undefined,
): number {
  const { key, lengthMs, chord, handChord, previous, next } = note;
  const { sounding, harmony } = chord;
  const top = sounding[sounding.length - 1]!;
  const before = handChord.previous;
  const after = handChord.next;
  return model(
    context,
    handChord.hand,
    key,
    // Its length, against those around it.
    lengthMs,
    lengthMs / (handChord.gapMs + 1),
    lengthMs / (chord.gapMs + 1),
    lengthMs / top.lengthMs,
    // Its place in the chord and in the hand.
    note.above,
    note.below,
    top.key - key,
    key - sounding[0]!.key,
    chord.notes.length,
    handChord.notes.length,
    handChord.highest - key,
    key - handChord.lowest,
    handChord.highest - handChord.lowest,
    // Its place in the bar.
    chord.beatStrength,
    chord.placeInBar,
    after ? after.chord.beatStrength - chord.beatStrength : NONE,
    // How its voice moves.
    previous ? key - previous.key : NONE,
    next ? next.key - key : NONE,
    next ? Math.abs(next.key - key) : NONE,
    next?.next ? next.next.key - key : NONE,
    previous ? previous.lengthMs / lengthMs : NONE,
    next ? next.lengthMs / lengthMs : NONE,
    // What its hand plays around it.
    before ? before.gapMs : NONE,
    before ? key - before.highest : NONE,
    after ? key - after.highest : NONE,
    key - own.meanKey,
    key - own.highest,
    lengthMs / own.meanGapMs,
    handChord.notes.length - own.meanSize,
    own.meanMove,
    // What the other hand plays.
    other ? own.meanGapMs / other.meanGapMs : NONE,
    other ? other.meanSize : NONE,
    other ? other.meanMove : NONE,
    other ? key - other.meanKey : NONE,
    // Whether it is a mere chord note or a recurring one, and its place in harmony and phrase.
    harmony.pitchClasses & bitOf(key) ? 1 : 0,
    key === handChord.highest ? own.recurrences : NONE,
    other ? other.recurrences : NONE,
    chord.atMs - harmony.fromMs,
    chord.phrase.toMs - chord.atMs - handChord.gapMs,
  );
}
