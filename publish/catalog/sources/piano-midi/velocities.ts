import { foldVolume } from '../../../../src/music/fold-volume';
import { isStrike, valueOf, withValue } from '../../../../src/music/message';
import { readScore } from '../../../../src/music/read-score';
import { atOnce } from '../../../../src/runtime/steps';
import { writeScore } from '../../../midi/write-score';
import { LOUDEST_VELOCITY, SOFTEST_VELOCITY } from '../../strikes';

/** Velocities from the first of these to the second stay exactly as they were played. */
const KEPT_FROM = 48;
const KEPT_UP_TO = 90;

/** Follows the velocity at `knee`, and bends along a parabola until it is level at `limit`. */
function bent(velocity: number, knee: number, limit: number): number {
  const beyond = Math.min(1, (velocity - knee) / (2 * (limit - knee)));
  return Math.round(limit + (knee - limit) * (1 - beyond) ** 2);
}

/**
 * Brings a velocity within a player piano's range. Two thirds of a soft piece can lie below that
 * range, so cutting off at the limit would leave its melody no louder than its accompaniment.
 */
export function withinRange(velocity: number): number {
  if (velocity < KEPT_FROM) return bent(velocity, KEPT_FROM, SOFTEST_VELOCITY);
  return velocity > KEPT_UP_TO ? bent(velocity, KEPT_UP_TO, LOUDEST_VELOCITY) : velocity;
}

/** Some text holds an e-mail address, which is not ours to publish, and some is not in UTF-8. */
const isFitToPublish = (text: string): boolean => !/[@\uFFFD]/.test(text);

/** The performance with velocities that a player piano can play. Its timing and pedal are untouched. */
export function adaptPerformance(bytes: Uint8Array, credit: string): Uint8Array {
  const score = atOnce(foldVolume(readScore(bytes)));
  return writeScore({
    ...score,
    messages: score.messages.map((message) =>
      isStrike(message) ? withValue(message, withinRange(valueOf(message))) : message,
    ),
    trackNames: score.trackNames.map((name) => (isFitToPublish(name) ? name : '')),
    texts: [
      { atMs: 0, track: 0, kind: 'copyright', text: credit },
      ...score.texts.filter(({ text }) => isFitToPublish(text)),
    ],
  });
}
