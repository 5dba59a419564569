import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { type Chord, LEFT, MID_BAR, ON_BAR_LINE, ON_BEAT, RIGHT } from './piece';
import { intervalUp } from './pitch-classes';

const FIFTH = 7;
/** The dominant's bass note is looked for this far before the arrival. */
const APPROACH_MS = 900;

/** Marks each chord on which a dominant resolves, by how much it sounds like a close. */
export function findCadences(chords: readonly Chord[]): Steps {
  return forEach(chords, (chord, index) => {
    const before = chords[index - 1];
    const bass = chord.hands[LEFT]?.lowest;
    if (!before || before.harmony === chord.harmony || bass === undefined) return;
    const { root, kind } = chord.harmony;
    if (
      chord.beatStrength < ON_BEAT ||
      (kind !== 'major' && kind !== 'minor') ||
      bass % 12 !== root
    )
      return;

    const bassFalls = intervalUp(root, bassBefore(chords, index)) === FIFTH;
    const isDominant =
      before.harmony.kind !== 'minor' && intervalUp(root, before.harmony.root) === FIFTH;
    if (!bassFalls && !isDominant) return;

    const top = chord.sounding[chord.sounding.length - 1]!;
    const melody = chord.hands[RIGHT];
    const comesToRest = top.lengthMs > 1.4 * before.gapMs || (melody?.restMs ?? 0) > 1;
    const arrivesByStep = top.previous && Math.abs(top.previous.key - top.key) <= 2;
    chord.cadence =
      (bassFalls ? 1 : 0.4) *
      (isDominant ? 1 : 0.6) *
      (top.key % 12 === root ? 1 : 0.55) *
      (root === chord.tonality.tonic || root === before.tonality.tonic ? 1 : 0.6) *
      (chord.beatStrength === ON_BAR_LINE ? 1 : chord.beatStrength === MID_BAR ? 0.8 : 0.5) *
      (comesToRest ? 1 : 0.8) *
      (arrivesByStep ? 1 : 0.8);
  });
}

/** The lowest key of the harmony that leads to a chord. */
function bassBefore(chords: readonly Chord[], index: number): number {
  const { harmony, sounding } = chords[index - 1]!;
  const fromMs = Math.max(harmony.fromMs, chords[index]!.atMs - APPROACH_MS);
  let lowest = sounding[0]!.key;
  if (intervalUp(chords[index]!.harmony.root, lowest) === FIFTH && sounding[0]!.lengthMs > 200) {
    return lowest;
  }
  for (let earlier = index - 2; earlier >= 0 && chords[earlier]!.atMs >= fromMs; earlier--) {
    lowest = Math.min(lowest, chords[earlier]!.sounding[0]!.key);
  }
  return lowest;
}
