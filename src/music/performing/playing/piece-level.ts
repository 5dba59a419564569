import { clamp } from '../../../runtime/clamp';
import type { Steps } from '../../../runtime/steps';
import { USUAL_VELOCITY } from '../../velocity-curve';
import type { Piece, Pulse } from '../analysis/piece';
import { meanOver } from '../for-each';
import type { Style } from '../styles';
import type { Marks } from './marks';
import { ramp } from './plan';

/** The mean velocity of a piece that has eight notes in five chords each second. */
export const USUAL_LEVEL = 57;
const USUAL_NOTES_PER_SECOND = 8;
const USUAL_CHORDS_PER_SECOND = 5;
/** The velocity that is added for twice as many notes, and again for twice as many chords. */
const PER_DOUBLING = 5.5;
/** Music with many octaves is this much above the usual level, and music with none this much below. */
const BY_OCTAVES = 5;
const QUIETEST = 40;
const LOUDEST = 72;

/** The piece's mean velocity. Busy music and music in octaves is louder than slow, thin music. */
export function* pieceLevelOf(piece: Piece, style: Style, marks: Marks): Steps<number> {
  // Programs differ in the velocities that they give to each mark, so the marks count only half.
  const byMarks = (marks.fullness * clamp(marks.meanVelocity - USUAL_VELOCITY, -20, 10)) / 2;
  const doublings = yield* meanOver(piece.pulses, doublingsIn, ({ lengthMs }) => lengthMs);
  const byOctaves = BY_OCTAVES * (2 * ramp(piece.texture.octaveShare, 0, 0.12) - 1);
  const level = USUAL_LEVEL + style.loudness + PER_DOUBLING * doublings + byOctaves + byMarks;
  return clamp(level, QUIETEST, LOUDEST);
}

function doublingsIn({ chords, lengthMs }: Pulse): number {
  const seconds = (lengthMs + 1) / 1000;
  const notes = chords.reduce((sum, chord) => sum + chord.notes.length, 0);
  return (
    Math.log2(notes / seconds / USUAL_NOTES_PER_SECOND) +
    Math.log2(chords.length / seconds / USUAL_CHORDS_PER_SECOND)
  );
}
