import type { Steps } from '../../../runtime/steps';
import { KEY_COUNT } from '../../message';
import { forEach } from '../for-each';
import { QUICK_GAP_MS, QUICK_REPEAT_MS } from './chord-times';
import { type Plan, ramp } from './plan';

/** A note that is this much softer than its chord's loudest gets the longest delay. */
const FULL_DIFFERENCE = 28;

/**
 * A pianist's fingers reach the keys together, but a softer note's hammer travels more slowly. So
 * the melody sounds first and the rest of its chord a few hundredths of a second later.
 */
export function spreadChords({ piece: { chords }, style, amount }: Plan): Steps {
  const nextStrikesMs = new Array<number>(KEY_COUNT).fill(Infinity);
  // This goes backwards, so that a note is never delayed into its key's next strike.
  return forEach(chords, (_, step) => {
    const { index, notes, playedMs, playedGapMs } = chords[chords.length - 1 - step]!;
    const followsAtOnce = index > 0 && chords[index - 1]!.gapMs <= QUICK_GAP_MS;
    const spreadMs = followsAtOnce ? 0 : amount * style.spreadMs;
    let loudest = -Infinity;
    for (const { velocity } of notes) if (velocity > loudest) loudest = velocity;
    for (const note of notes) {
      const wantedMs = spreadMs * ramp(loudest - note.velocity, 0, FULL_DIFFERENCE);
      const spareMs = nextStrikesMs[note.key]! - playedMs - QUICK_REPEAT_MS;
      note.delayMs = Math.max(0, Math.min(wantedMs, playedGapMs / 5, spareMs));
      nextStrikesMs[note.key] = playedMs + note.delayMs;
    }
  });
}
