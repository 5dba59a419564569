import { clamp } from '../../../runtime/clamp';
import type { Steps } from '../../../runtime/steps';
import { metreAt } from '../../beats';
import type { Score } from '../../score';
import { forEach, meanOver } from '../for-each';
import { levelsOf, ON_TIME_QUARTERS } from './metre';
import { type Chord, ON_BAR_LINE, type Pulse } from './piece';

/** Shorter beats are felt in groups, and longer ones are subdivided. */
const SHORTEST_PULSE_MS = 320;
/** Thin music is felt in longer beats, which hold about this many notes, up to a limit. */
const NOTES_PER_PULSE = 3.3;
const SHORTEST_THIN_PULSE_MS = 900;

/** Groups the chords, which have been placed in their bars, into the beats that a listener feels. */
export function* findPulses(
  chords: readonly Chord[],
  score: Pick<Score, 'metres'>,
): Steps<Pulse[]> {
  const meanGapMs = yield* meanOver(chords, ({ gapMs }) => gapMs);
  const msPerNote = meanGapMs / (yield* meanOver(chords, ({ notes }) => notes.length));
  const shortestMs = clamp(NOTES_PER_PULSE * msPerNote, SHORTEST_PULSE_MS, SHORTEST_THIN_PULSE_MS);
  const pulses: Pulse[] = [];
  let untilQuarters = -Infinity;

  yield* forEach(chords, (chord, index) => {
    const { atMs, atQuarters, gapMs, sounding } = chord;
    if (chord.beatStrength === ON_BAR_LINE || atQuarters > untilQuarters - ON_TIME_QUARTERS) {
      pulses.push({ chords: [], atMs, lengthMs: 0, top: 0, bottom: 127 });
      const quarterMs = gapMs / ((chords[index + 1] ?? chord).atQuarters - atQuarters);
      untilQuarters = endOfBeat(chord, score, shortestMs / quarterMs);
    }
    const pulse = pulses[pulses.length - 1]!;
    pulse.chords.push(chord);
    pulse.lengthMs += gapMs;
    pulse.top = Math.max(pulse.top, sounding[sounding.length - 1]!.key);
    pulse.bottom = Math.min(pulse.bottom, sounding[0]!.key);
  });
  return pulses;
}

/** Where a chord's beat ends, on the shortest level of the metre that is long enough. */
function endOfBeat(
  { atQuarters, placeInBar }: Chord,
  score: Pick<Score, 'metres'>,
  leastQuarters: number,
): number {
  const levels = levelsOf(metreAt(score, atQuarters));
  const length = levels.find((level) => level >= leastQuarters) ?? levels[ON_BAR_LINE];
  const inBar = placeInBar * levels[ON_BAR_LINE];
  return atQuarters - inBar + length * (Math.floor((inBar + ON_TIME_QUARTERS) / length) + 1);
}
