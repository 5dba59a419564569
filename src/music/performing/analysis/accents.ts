import { clamp } from '../../../runtime/clamp';
import { hasBassNote } from './chords';
import { type Chord, type HandChord, LEFT, RIGHT } from './piece';
import { sizeOf } from './pitch-classes';

const MOST_CHORDS_AROUND = 8;

/**
 * How much a chord sounds like the start of a bar, judged without the file's bar lines. The harmony
 * is compared over `spanQuarters` before and after it.
 */
export function accentOf(chords: readonly Chord[], chord: Chord, spanQuarters: number): number {
  const { hands, notes, sounding } = chord;
  const left = hands[LEFT];
  const right = hands[RIGHT];
  let accent = 0.2 + 0.9 * harmonicChangeAt(chords, chord, spanQuarters);
  if (sounding.length > notes.length) accent -= 0.3;
  if (left) {
    accent += 0.1 + 0.05 * clamp((left.next ?? left).lowest - left.lowest, -7, 7);
    if (hasBassNote(chord)) accent += 0.3;
    accent += 0.25 * lengthening(left, notes[0]!.lengthMs);
    if (hasNewBass(left)) accent += 0.45;
  }
  if (right) accent += 0.2 + 0.25 * lengthening(right, notes[notes.length - 1]!.lengthMs);
  return accent;
}

const lengthening = ({ gapMs, previous }: HandChord, lengthMs: number): number =>
  previous ? clamp(Math.log2(Math.max(lengthMs, gapMs) / previous.gapMs), -1, 2) : 0;

/** The share of the pitch classes around a chord that are heard on only one side of it. */
function harmonicChangeAt(
  chords: readonly Chord[],
  { index, atQuarters }: Chord,
  spanQuarters: number,
): number {
  let before = 0;
  let after = 0;
  for (let distance = 0; distance < MOST_CHORDS_AROUND; distance++) {
    const earlier = index > distance ? chords[index - distance - 1] : undefined;
    const later = chords[index + distance];
    if (earlier && atQuarters - earlier.atQuarters < spanQuarters + 0.01)
      before |= earlier.pitchClasses;
    if (later && later.atQuarters - atQuarters < spanQuarters - 0.01) after |= later.pitchClasses;
  }
  return sizeOf(before ^ after) / sizeOf(before | after);
}

/** Whether the lowest note differs in pitch class from those of the hand's last four chords. */
function hasNewBass({ lowest, previous }: HandChord): boolean {
  for (let back = 0, earlier = previous; back < 4 && earlier; back++, earlier = earlier.previous) {
    if (earlier.lowest % 12 === lowest % 12) return false;
  }
  return true;
}
