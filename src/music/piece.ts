import type { Steps } from '../runtime/steps';
import { sameAdjustments, type SongAdjustments, speedOf } from './adjustments';
import { arrangeInSteps } from './arrange';
import type { Arrangement } from './arrangement';
import type { Expression } from './expression';
import { performInSteps } from './performing/perform';
import type { Period } from './performing/period';
import type { InstrumentProfile } from './profile';
import type { Score } from './score';
import { withVerses } from './verses/with-verses';

const LONG_OPENING_SILENCE_MS = 2000;
const KEPT_OPENING_SILENCE_MS = 500;

/** Everything beside the score that decides which messages a piece sends. */
export interface PieceOptions {
  readonly profile: InstrumentProfile;
  readonly adjustments: SongAdjustments;
  /**
   * The expression in force, as `expressionOf` gives it. Without one, the piece plays as written.
   */
  readonly expression?: Expression;
  readonly period?: Period;
}

/** A score that is ready to be played on one instrument, with the result of each step on the way. */
export interface Piece extends PieceOptions {
  /** The file as it was read. */
  readonly score: Score;
  /** The score with the chosen verses. */
  readonly written: Score;
  /** It is the same object as `written` unless the app has added expression. */
  readonly performed: Score;
  readonly arrangement: Arrangement;
}

export const sameOptions = (a: PieceOptions, b: PieceOptions): boolean =>
  a.profile === b.profile && sameAdjustments(a.adjustments, b.adjustments) && samePerformance(a, b);

export const sameVerses = ({ adjustments: a }: PieceOptions, { adjustments: b }: PieceOptions) =>
  a.verses === b.verses && a.introduction === b.introduction;

const samePerformance = (a: PieceOptions, b: PieceOptions): boolean =>
  sameVerses(a, b) &&
  a.expression === b.expression &&
  a.period === b.period &&
  a.adjustments.tempoPct === b.adjustments.tempoPct;

/** Performing is the slow step, so the performance of an `earlier` piece is reused if it fits. */
export function* prepareInSteps(
  score: Score,
  options: PieceOptions,
  earlier?: Piece,
): Steps<Piece> {
  const { written, performed } =
    earlier?.score === score && samePerformance(earlier, options)
      ? earlier
      : yield* performanceOf(score, options);
  const arrangement = yield* arrangeInSteps(performed, options.profile, options.adjustments);
  return { ...options, score, written, performed, arrangement };
}

function* performanceOf(
  score: Score,
  { adjustments, expression = 'as-written', period }: PieceOptions,
): Steps<Pick<Piece, 'written' | 'performed'>> {
  const written = yield* withVerses(score, adjustments);
  if (expression === 'as-written') return { written, performed: written };
  const speed = speedOf(adjustments);
  return { written, performed: yield* performInSteps(written, { period, expression, speed }) };
}

/** Where a piece starts. With every part muted it keeps its length, leaving time to unmute one. */
export function openingMs({ arrangement: { firstStrikeMs, durationMs } }: Piece): number {
  const skips = firstStrikeMs > LONG_OPENING_SILENCE_MS && firstStrikeMs < durationMs;
  return skips ? firstStrikeMs - KEPT_OPENING_SILENCE_MS : 0;
}

/** Whether the piece is silent because it has only drums, which its instrument lacks. */
export function isOnlyDrums({ score, arrangement }: Piece): boolean {
  const isSilent = arrangement.firstStrikeMs === arrangement.durationMs;
  return isSilent && score.parts.every((part) => part.kind === 'drums');
}
