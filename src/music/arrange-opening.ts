import { arrange } from './arrange';
import type { Arrangement, SongAdjustments } from './arrangement';
import { castParts, PITCHED, type Cast } from './arranging/cast';
import { CHANNEL_COUNT, channelOf, isStrike, valueOf } from './message';
import type { InstrumentProfile } from './profile';
import type { Score } from './score';

/** About 12 KB of a file: a minute or two of ordinary music. */
const OPENING_EVENTS = 4096;
const SAMPLED_EVENTS = 1024;
/** Its multiples spread evenly, and fall in with no rhythm. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Whether arranging all of it would keep the listener waiting, or make a note late. */
export const isLong = (score: Score): boolean => score.messages.length > 2 * OPENING_EVENTS;

/** For evening out loudness, which would strike a quiet opening too hard if it went by that alone. */
function roughMeanVelocityOf({ messages, tracks }: Score, { roles }: Cast): number | undefined {
  let sum = 0;
  let count = 0;
  for (let sample = 0; sample < SAMPLED_EVENTS; sample++) {
    const index = Math.floor(((sample * GOLDEN_RATIO) % 1) * messages.length);
    const message = messages[index]!;
    if (!isStrike(message)) continue;
    if (roles[tracks[index]! * CHANNEL_COUNT + channelOf(message)] !== PITCHED) continue;
    sum += valueOf(message);
    count++;
  }
  return count > 0 ? sum / count : undefined;
}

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
  const meanVelocity =
    roughMeanVelocityOf(score, castParts(score, adjustments.mutedParts)) ?? opening.meanVelocity;
  // Without a strike, it is not known how much silence to skip.
  return opening.firstStrikeMs < cutMs
    ? { ...opening, durationMs, meanVelocity, unfinishedFromMs: cutMs }
    : { ...opening, durationMs, firstStrikeMs: durationMs, unfinishedFromMs: 0 };
}
