import { inSteps, type Steps } from '../runtime/steps';
import { ScoreStats } from './reading/score-stats';
import type { Score, TrackEvents } from './score';

/**
 * The score with other events, which must be in playing order and strike notes only in the score's
 * own parts. The counts of notes, the times of the first and last, and the length follow from them.
 */
export function* withEvents(score: Score, events: TrackEvents): Steps<Score> {
  const { timesMs, messages, tracks } = events;
  const stats = new ScoreStats(events, score);
  yield* inSteps(messages.length, (_, to) => stats.advanceTo(to));
  const parts = score.parts.map((part) => ({ ...part, noteCount: stats.noteCountOf(part.id) }));
  return { ...score, timesMs, messages, tracks, parts, ...stats.totals() };
}
