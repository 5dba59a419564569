import type { Steps } from '../../../runtime/steps';
import type { Chord } from '../analysis/piece';
import { forEach, meanOver } from '../for-each';
import { emphasisOfNote, emphasisOfPulse } from './emphasis';
import { marksOf, writtenVelocityOf } from './marks';
import { pieceLevelOf, USUAL_LEVEL } from './piece-level';
import { type Plan, ramp } from './plan';

/** In a fully marked score, the model's loud and soft passages count for only this much. */
const BESIDE_MARKS = 0.45;

/**
 * Sets each note's velocity from the piece's level, its passage's, its marks and its voice.
 * With `keepsLevel` the piece stays as loud as it is written, as it must beside drums.
 */
export function* shapeDynamics(plan: Plan, keepsLevel: boolean): Steps {
  const { piece, predictions, style, amount } = plan;
  const { notes, pulses } = piece;
  const marks = yield* marksOf(notes);
  const passageGain = style.dynamics * (1 - (1 - BESIDE_MARKS) * marks.fullness);

  const { level: levels, voicing } = predictions;
  const fittedLevel = yield* meanOver(levels, (level) => level);
  const pieceLevel = keepsLevel ? marks.meanVelocity : yield* pieceLevelOf(piece, style, marks);
  // A quiet piece moves within a narrower range, and its climaxes stay well short of loud.
  const gain = amount * Math.min(1, pieceLevel / USUAL_LEVEL);
  const mostSwell = 10 + 20 * ramp(pieceLevel, 40, 60) + 8 * marks.fullness;

  let count = 0;
  yield* forEach(pulses, ({ chords }, index) => {
    const own = levels[index]!;
    const smooth =
      ((index > 0 ? levels[index - 1]! : own) + 4 * own + (levels[index + 1] ?? own)) / 6;
    const written = meanWrittenVelocityOf(chords);
    const swell =
      written -
      marks.meanVelocity +
      gain * passageGain * (smooth - fittedLevel + emphasisOfPulse(index, plan));
    const level = pieceLevel + (swell > 0 ? mostSwell * Math.tanh(swell / mostSwell) : swell);
    for (const chord of chords) {
      for (const note of chord.notes) {
        const balance = style.voicing * (voicing[count++]! + emphasisOfNote(note, style));
        note.velocity = level + buildOn(writtenVelocityOf(note) - written, gain * balance);
      }
    }
  });
}

/** Where a file already brings a note out or keeps it back, the two are not simply added up. */
function buildOn(written: number, ours: number): number {
  if (written * ours <= 0) return written + ours;
  return written / ours > 1 ? written + ours / 4 : ours + written / 4;
}

function meanWrittenVelocityOf(chords: readonly Chord[]): number {
  let sum = 0;
  let count = 0;
  for (const { notes } of chords) {
    for (const note of notes) sum += writtenVelocityOf(note);
    count += notes.length;
  }
  return sum / count;
}
