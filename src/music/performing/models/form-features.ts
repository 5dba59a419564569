import { indexAt } from '../../../runtime/index-at';
import type { Steps } from '../../../runtime/steps';
import { type HandChord, LEFT, type Piece, type Pulse, RIGHT } from '../analysis/piece';
import { forEach } from '../for-each';

/** Distances are capped, or else a model would learn to recognize the pieces by their lengths. */
export const FAR_MS = 20_000;
const LONG_REPEAT_MS = 5000;
const PLACES_PER_BAR = 48;

/** Gives for each pulse how far off the next landmarks are, and how it compares with nearby bars. */
export function* formOf({ pulses, chords }: Piece): Steps<(pulse: number) => number[]> {
  const repeatsMs: number[] = [];
  const stopsMs: number[] = [];
  yield* forEach(chords, ({ atMs, repeatLengthMs, hands }) => {
    if (repeatLengthMs > LONG_REPEAT_MS) repeatsMs.push(atMs);
    if (hands[RIGHT] && isStop(hands[RIGHT])) stopsMs.push(atMs);
  });

  const rhythms: number[] = [];
  const byPlace = new Map<number, number>();
  const placeOf = ({ chords }: Pulse): number =>
    Math.round(PLACES_PER_BAR * (chords[0]!.bar + chords[0]!.placeInBar));
  yield* forEach(pulses, (pulse, index) => {
    rhythms[index] = rhythmOf(pulse);
    byPlace.set(placeOf(pulse), index);
  });

  return (index) => {
    const pulse = pulses[index]!;
    const untilMs = pulse.atMs + pulse.lengthMs;
    const place = placeOf(pulse);
    const barBefore = byPlace.get(place - PLACES_PER_BAR) ?? index;
    const barAfter = byPlace.get(place + PLACES_PER_BAR) ?? index;
    const twoBarsAfter = byPlace.get(place + 2 * PLACES_PER_BAR) ?? index;
    const isAlike = (other: number): number =>
      other !== index && rhythms[other] === rhythms[index] ? 1 : 0;
    return [
      distanceTo(repeatsMs, untilMs),
      distanceTo(stopsMs, untilMs),
      pulses[barBefore]!.top - pulse.top,
      pulses[barBefore]!.bottom - pulse.bottom,
      pulses[barAfter]!.bottom - pulse.bottom,
      pulses[twoBarsAfter]!.top - pulse.top,
      isAlike(barAfter),
      isAlike(twoBarsAfter),
    ];
  };
}

const distanceTo = (landmarksMs: readonly number[], timeMs: number): number =>
  Math.min((landmarksMs[indexAt(landmarksMs, timeMs - 1)] ?? Infinity) - timeMs, FAR_MS);

/** A hash of how many notes each hand strikes in each of the pulse's chords. */
function rhythmOf({ chords }: Pulse): number {
  let hash = 0;
  for (const { hands } of chords) {
    hash =
      (hash * 31 + (hands[RIGHT]?.notes.length ?? 0) + 5 * (hands[LEFT]?.notes.length ?? 0)) | 0;
  }
  return hash;
}

/** Whether a hand that has been moving comes to a long note or a rest. */
function isStop({ gapMs, restMs, previous }: HandChord): boolean {
  return gapMs > 400 && (restMs > 250 || gapMs > 2.5 * (previous?.gapMs ?? gapMs));
}
