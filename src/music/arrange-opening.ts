import { arrange } from './arrange';
import type { Arrangement, SongAdjustments } from './arrangement';
import type { InstrumentProfile } from './profile';
import type { Score } from './score';

/** About 12 KB of a file: a minute or two of ordinary music. */
const OPENING_EVENTS = 4096;

/** Whether arranging all of it would keep the listener waiting, or make a note late. */
export const isLong = (score: Score): boolean => score.messages.length > 2 * OPENING_EVENTS;

/** All of a short score. Of a long one, enough to play while the whole is being arranged. */
export function arrangeOpening(
  score: Score,
  profile: InstrumentProfile,
  adjustments: SongAdjustments,
): Arrangement {
  if (!isLong(score)) return arrange(score, profile, adjustments);
  const { durationMs } = score;
  const cutMs = Math.min(score.timesMs[OPENING_EVENTS]!, durationMs);
  const messages = score.messages.subarray(0, OPENING_EVENTS);
  const cutScore = { ...score, messages, noteOns: OPENING_EVENTS, durationMs: cutMs };
  const opening = arrange(cutScore, profile, adjustments);
  // Without a strike, it is not known how much silence to skip.
  return opening.firstStrikeMs < cutMs
    ? { ...opening, durationMs, unfinishedFromMs: cutMs }
    : { ...opening, durationMs, firstStrikeMs: durationMs, unfinishedFromMs: 0 };
}
