import { atOnce, type Steps } from '../../runtime/steps';
import { foldVolume } from '../fold-volume';
import type { Score } from '../score';
import { analyse } from './analysis/analyse';
import { guessPeriod } from './guess-period';
import { predict } from './models/predict';
import { Performance } from './performance';
import { performedScore } from './performed-score';
import type { Period } from './period';
import { articulate } from './playing/articulation';
import { spreadChords } from './playing/chord-spread';
import { timeChords } from './playing/chord-times';
import { shapeDynamics } from './playing/dynamics';
import { evenOutLines } from './playing/even-lines';
import { addPedal } from './playing/pedal';
import type { Plan } from './playing/plan';
import { letKeysRise } from './playing/repeated-keys';
import { planRubato } from './playing/rubato';
import { squeezeIntoRange } from './playing/velocity-range';
import { markWrittenPedal, writtenPedalSpans } from './playing/written-pedal';
import { sectionFrom } from './sections';
import { strikesOf } from './strikes';
import { STYLES } from './styles';
import { isPerformance, whatIsWritten, type Written } from './written';

export { isPerformance };

export interface PerformOptions {
  /** If no period is given, it is guessed from the notes. */
  readonly period?: Period | undefined;
  readonly expression: 'light' | 'full';
  /** How many of the file's milliseconds pass in one that is heard. */
  readonly speed: number;
}

const AMOUNTS = { light: 0.5, full: 1 };

/**
 * The score as a pianist would play it, with the same notes, parts and length. Only what the file
 * lacks is added, and a file that is already a performance is returned as it is.
 */
export function perform(score: Score, options: PerformOptions): Score {
  return atOnce(performInSteps(score, options));
}

export function* performInSteps(file: Score, options: PerformOptions): Steps<Score> {
  const written = whatIsWritten(file);
  if (written.isPerformance) return file;
  const { period, expression, speed } = options;
  // A band needs its channel volumes, but in a piano score they are dynamics to build on.
  const score = written.isBand ? file : yield* foldVolume(file);
  const { strikes, pedalMoves } = yield* strikesOf(score);
  const writtenPedal = yield* writtenPedalSpans(pedalMoves, speed);
  const performance = new Performance(score, strikes, speed);
  if (written.hasShapedVelocities || written.isBand) yield* squeezeIntoRange(strikes);

  for (let first = 0; first < strikes.count;) {
    const section = yield* sectionFrom(first, score, strikes, speed);
    first = section.nextStrike;
    if (section.notes.length === 0) continue;
    const piece = yield* analyse(score, section, { speed, isOffGrid: written.isOffGrid });
    yield* markWrittenPedal(piece.chords, writtenPedal);
    const style = STYLES[period ?? guessPeriod(piece.texture)];
    const predictions = yield* predict(piece, style.era);
    yield* play({ piece, predictions, style, amount: AMOUNTS[expression] }, written, performance);
  }
  yield* performance.moveUnplayed();
  if (!written.hasOwnTouch) yield* letKeysRise(strikes, score.parts, speed);
  return yield* performedScore(performance);
}

/** Each kind of expression is added only if the file does not have it. */
function* play(plan: Plan, written: Written, performance: Performance): Steps {
  const { piece } = plan;
  const { times, speed } = performance;
  if (!written.hasShapedVelocities) {
    yield* shapeDynamics(plan, written.isBand);
    yield* evenOutLines(plan);
    yield* performance.recordVelocities(piece.notes);
  }
  if (!written.hasOwnTiming) {
    yield* timeChords(piece, yield* planRubato(plan));
    yield* performance.recordTimes(piece);
  }
  if (!written.hasOwnTouch) {
    yield* spreadChords(plan);
    yield* articulate(plan, (timeMs) => times.at(timeMs * speed) / speed);
  }
  // This comes before the keys are recorded, as it holds some down until the pedal catches them.
  if (!written.isBand) yield* performance.recordPedal(yield* addPedal(plan));
  if (!written.hasOwnTouch) yield* performance.recordKeys(piece.notes);
}
