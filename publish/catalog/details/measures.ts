import { isStrike, valueOf } from '../../../src/music/message';
import { performedLevel } from '../../../src/music/performing/performed-level';
import type { Score } from '../../../src/music/score';
import type { CatalogPiece } from '../write-catalog';

/** Measures the piece as the app plays it by default: performed, and at the suggested tempo. */
export function measuresOf({ period, suggestedTempoPct = 100 }: CatalogPiece, score: Score) {
  const speed = suggestedTempoPct / 100;
  const strikes = score.messages.filter(isStrike);
  const writtenLevel = strikes.reduce((sum, strike) => sum + valueOf(strike), 0) / strikes.length;
  const seconds = score.durationMs / 1000 / speed;
  return {
    notesPerSecond: Math.round((10 * strikes.length) / Math.max(1, seconds)) / 10,
    loudness: Math.round((period && performedLevel(score, period, speed)) ?? writtenLevel),
  };
}
