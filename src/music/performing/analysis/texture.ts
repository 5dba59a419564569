import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { type Chord, type HandChord, LEFT, RIGHT, type Texture } from './piece';
import { bitOf, setOf } from './pitch-classes';
import { movesByStep } from './voices';

export const isOctave = (struck: HandChord | undefined): boolean =>
  struck !== undefined && struck.highest - struck.lowest === 12;

const BLACK_KEYS = setOf(0, [1, 3, 6, 8, 10]);

export function* textureOf(chords: readonly Chord[], endMs: number): Steps<Texture> {
  const counts = { notes: 0, octaves: 0, blocks: 0, blackKeys: 0, syncopations: 0 };
  const hands = { right: 0, left: 0, full: 0, bassSteps: 0 };
  let lowestKey = 127;
  let highestKey = 0;
  yield* forEach(chords, (chord, index) => {
    const { notes } = chord;
    const left = chord.hands[LEFT];
    const right = chord.hands[RIGHT];
    const top = notes[notes.length - 1]!.key;
    if (notes[0]!.key < lowestKey) lowestKey = notes[0]!.key;
    if (top > highestKey) highestKey = top;
    counts.notes += notes.length;
    if (isOctave(left) || isOctave(right)) counts.octaves++;
    if (left && right && notes.length >= 3) counts.blocks++;
    if (BLACK_KEYS & bitOf(top)) counts.blackKeys++;
    if (right) {
      hands.right++;
      if (right.notes.length >= 3) hands.full++;
      if (isHeldOverBeat(right, chords[index + 1])) counts.syncopations++;
    }
    if (left) {
      hands.left++;
      if (left.notes.length >= 3) hands.full++;
      const { previous } = left.notes[0]!;
      if (previous && movesByStep(previous)) hands.bassSteps++;
    }
  });

  const seconds = Math.max(1, (endMs - chords[0]!.atMs) / 1000);
  return {
    notesPerSecond: counts.notes / seconds,
    chordsPerSecond: chords.length / seconds,
    lowestKey,
    highestKey,
    octaveShare: counts.octaves / chords.length,
    blockChordShare: counts.blocks / chords.length,
    fullHandShare: hands.full / (hands.right + hands.left),
    bassStepShare: hands.bassSteps / Math.max(1, hands.left),
    syncopationShare: counts.syncopations / chords.length,
    blackKeyShare: counts.blackKeys / chords.length,
  };
}

function isHeldOverBeat({ chord, hand, restMs }: HandChord, next: Chord | undefined): boolean {
  return (
    next !== undefined && !next.hands[hand] && next.beatStrength > chord.beatStrength && restMs < 1
  );
}
