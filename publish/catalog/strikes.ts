import { quartersAt } from '../../src/music/beats';
import { isStrike, type Message } from '../../src/music/message';
import type { Score } from '../../src/music/score';

/** A key that is pressed more slowly than this may make no sound on a player piano. */
export const SOFTEST_VELOCITY = 28;
/** A harder strike than this is too loud for a living room. */
export const LOUDEST_VELOCITY = 100;

export interface Placed {
  readonly message: Message;
  readonly atQuarters: number;
}

/** A time in quarter notes, without the rounding error that the tempo map leaves. */
export const quartersOnTick = (score: Score, timeMs: number): number =>
  Math.round(quartersAt(score, timeMs) * score.ticksPerQuarter) / score.ticksPerQuarter;

/** The messages that pass a test, in playing order, each with its position in the music. */
export function placedMessages(score: Score, isWanted: (message: Message) => boolean): Placed[] {
  const placed: Placed[] = [];
  score.messages.forEach((message, index) => {
    if (isWanted(message)) {
      placed.push({ message, atQuarters: quartersOnTick(score, score.timesMs[index]!) });
    }
  });
  return placed;
}

export const placedStrikes = (score: Score): Placed[] => placedMessages(score, isStrike);
