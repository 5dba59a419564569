import type { Steps } from '../../../runtime/steps';
import type { Chord, Piece } from '../analysis/piece';
import { forEach } from '../for-each';
import { wantsPedal, pedalScoresOf } from './pedal-scores';
import { findPedalSpans } from './pedal-spans';
import type { Plan } from './plan';

/** At a change the pedal stays up this long, so that the dampers fall and still the strings. */
export const DAMPING_MS = 80;
/** The lift comes this long after the new chord is struck, so that no silence comes between. */
const LIFT_LAG_MS = 20;
/** A shorter press would be all noise from the mechanism. */
const SHORTEST_PRESS_MS = 140;
const LONGEST_PRESS_MS = 7500;
/** A key stays down this long after the pedal is pressed, so that the pedal catches its damper. */
export const CATCH_MS = 40;

export interface PedalPress {
  readonly downMs: number;
  readonly upMs: number;
}

/** Lifts the pedal as a new harmony is struck and presses it again just after, as pianists do. */
export function* addPedal(plan: Plan): Steps<PedalPress[]> {
  const presses: PedalPress[] = [];
  const pedalScores = yield* pedalScoresOf(plan);
  yield* forEach(yield* findPedalSpans(plan.piece.chords, plan.style.blur), (span) => {
    const [first, last] = [span[0]!, span[span.length - 1]!];
    if (first.pedal !== 'up' || !wantsPedal(span, pedalScores, plan.style)) return;
    const downMs = first.playedMs + LIFT_LAG_MS + DAMPING_MS;
    const upMs = Math.min(liftAfter(last, plan.piece), downMs + LONGEST_PRESS_MS);
    if (upMs - downMs < SHORTEST_PRESS_MS) return;

    presses.push({ downMs, upMs });
    for (const chord of span) {
      chord.pedal = 'added';
      if (chord.playedMs > downMs) continue;
      for (const note of chord.notes) note.releaseMs = Math.max(note.releaseMs, downMs + CATCH_MS);
    }
  });
  return presses;
}

/** A written rest is heard as one, and a written pedal finds the dampers down. */
function liftAfter({ index, playedMs, playedGapMs, gapMs, restMs }: Chord, piece: Piece): number {
  const next = piece.chords[index + 1];
  const endMs = playedMs + playedGapMs;
  const latestMs = !next || next.pedal === 'written' ? endMs - DAMPING_MS : endMs + LIFT_LAG_MS;
  return restMs > 1 ? Math.min(latestMs, endMs - (playedGapMs * restMs) / gapMs) : latestMs;
}
