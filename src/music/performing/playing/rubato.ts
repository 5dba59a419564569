import { clamp } from '../../../runtime/clamp';
import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { closingOf } from './closing';
import { phrasePulses } from './phrasing';
import type { Plan } from './plan';

// A stretch is the logarithm of how much longer something takes than it is written.

const MOST_STRETCH = 0.45;
const MOST_FINAL_STRETCH = 0.6;
const MOST_HASTE = 0.15;
/** A pulse's stretch stays this close to the mean of its two neighbours'. */
const MOST_LURCH = 0.11;
/** The most by which the stretch grows from the start of a pulse to its end. */
const MOST_SLOPE = 0.12;
const CLOSING_UNDER_WAY = 0.1;

/** The stretch of each chord's gap. */
export function* planRubato(plan: Plan): Steps<number[]> {
  const { piece, amount } = plan;
  const byPulse = (yield* phrasePulses(plan)).map((stretch) =>
    clamp(stretch, -MOST_HASTE, MOST_STRETCH),
  );
  // Each pass moves a pulse's neighbours too, so it takes a few before all have settled.
  for (const distance of [2, 1, 2, 1, 1]) yield* smoothLurches(byPulse, distance);

  const stretches: number[] = [];
  const closingAt = closingOf(plan);
  let stretch = 0;
  yield* forEach(piece.pulses, ({ chords, atMs, lengthMs }, index) => {
    // A change of pace comes on over the pulse, and not all at once at its start.
    const slope =
      index > 0 ? clamp(byPulse[index]! - byPulse[index - 1]!, -MOST_SLOPE / 2, MOST_SLOPE) : 0;
    for (const chord of chords) {
      const within =
        slope * ((chord.atMs + chord.gapMs / 2 - atMs - lengthMs / 2) / (lengthMs + 1));
      const closing = closingAt(chord);
      // Once the closing ritardando is well under way, the music does not pick up again.
      stretch = Math.max(
        byPulse[index]! + closing,
        closing > CLOSING_UNDER_WAY ? stretch : -Infinity,
      );
      stretches.push(amount * (Math.min(stretch, MOST_FINAL_STRETCH) + within));
    }
  });
  return stretches;
}

/** Slow beats are divided into pulses, so a pulse is also compared with those two away. */
function smoothLurches(stretches: number[], distance: number): Steps {
  const most = MOST_LURCH * Math.sqrt(distance);
  return forEach(stretches, (stretch, index) => {
    if (index < distance || index + distance >= stretches.length) return;
    const lurch = stretch - (stretches[index - distance]! + stretches[index + distance]!) / 2;
    if (lurch <= most && lurch >= -most) return;
    const excess = lurch - clamp(lurch, -most, most);
    stretches[index]! -= (2 * excess) / 3;
    stretches[index - distance]! += excess / 3;
    stretches[index + distance]! += excess / 3;
  });
}
