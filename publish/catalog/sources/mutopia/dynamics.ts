import { parseMidi } from 'midi-file';
import {
  CHANNEL_VOLUME,
  channelOf,
  CONTROL_CHANGE,
  keyOf,
  kindOf,
  valueOf,
  type Message,
} from '../../../../src/music/message';
import { readScore } from '../../../../src/music/read-score';
import type { Score } from '../../../../src/music/score';
import { USUAL_VELOCITY } from '../../../../src/music/velocity-curve';
import { clamp } from '../../../../src/runtime/clamp';
import { writeMidiFile } from '../../../midi/write-midi-file';
import {
  LOUDEST_VELOCITY,
  placedMessages,
  SOFTEST_VELOCITY,
  placedStrikes,
  type Placed,
} from '../../strikes';
import { withVelocities } from './with-velocities';

// LilyPond, which made the archive's files, gives each dynamic mark a level: 69 for p, 86 for mf,
// 101 for ff. Up to version 2.12 it sent that as channel volume and struck every key at 127; since
// then the level is the velocity. Either way it is far above where pianists play. The levels
// are absolute marks that one staff may hold for both, so the app's `foldVolume` cannot read them.

const UNMARKED_LEVEL = 90;
/** What LilyPond adds for staccato, staccatissimo, an accent, both, and marcato up to 127. */
const ARTICULATIONS = [0, 4, 6, 20, 24, 37];
/** A piece with dynamics of its own is not made softer if it averages no more than this. */
const GENTLE_VELOCITY = 72;
const INTRODUCTION_QUARTERS = 16;

const isVolume = (message: Message): boolean =>
  kindOf(message) === CONTROL_CHANGE && keyOf(message) === CHANNEL_VOLUME;

const varies = (values: readonly number[]): boolean => values.some((value) => value !== values[0]);

/**
 * The level in force at each strike. A piano score prints a mark once for both hands, yet the file
 * gives it to one staff's channel only, so a hand without a mark as recent follows the other.
 */
function levelsUnder(marks: readonly Placed[], strikes: readonly Placed[]): number[] {
  const ownMarks = new Map<number, Placed>();
  let passed = 0;
  return strikes.map(({ atQuarters, message }) => {
    for (let mark = marks[passed]; mark && mark.atQuarters <= atQuarters; mark = marks[++passed]) {
      ownMarks.set(channelOf(mark.message), mark);
    }
    const latest = marks[passed - 1];
    const own = ownMarks.get(channelOf(message));
    if (!latest) return UNMARKED_LEVEL;
    return valueOf((own && latest.atQuarters - own.atQuarters <= 1 ? own : latest).message);
  });
}

/**
 * Velocities as written, but a hand or a voice without marks follows those that have them, and an
 * introduction of a few bars is no louder than the first mark.
 */
function levelsOfVelocities(strikes: readonly Placed[], marksFromQuarters: number): number[] {
  const markedChannels = new Set<number>();
  const marked = strikes.filter(({ atQuarters, message }) => {
    if (atQuarters < marksFromQuarters) return false;
    const aboveUnmarked = valueOf(message) - UNMARKED_LEVEL;
    if (!ARTICULATIONS.includes(aboveUnmarked)) markedChannels.add(channelOf(message));
    return markedChannels.has(channelOf(message)) && aboveUnmarked !== 0;
  });
  const asWritten = new Set(marked);
  const opening = marked
    .slice(0, 1)
    .filter(({ atQuarters }) => atQuarters <= marksFromQuarters + INTRODUCTION_QUARTERS)
    .filter(({ message }) => valueOf(message) < UNMARKED_LEVEL)
    .map(({ message }) => ({ message, atQuarters: 0 }));
  return levelsUnder([...opening, ...marked], strikes).map((level, index) => {
    const strike = strikes[index]!;
    return valueOf(strike.message) + (asWritten.has(strike) ? 0 : level - UNMARKED_LEVEL);
  });
}

function velocitiesFor(
  score: Score,
  strikes: readonly Placed[],
  marksFromQuarters: number,
): number[] {
  const written = strikes.map(({ message }) => valueOf(message));
  const levels = varies(written)
    ? levelsOfVelocities(strikes, marksFromQuarters)
    : levelsUnder(placedMessages(score, isVolume), strikes);
  if (!varies(written) && !varies(levels)) return levels.map(() => USUAL_VELOCITY);
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  // Where unmarked notes show that the scale is LilyPond's own, a soft piece stays softer than one
  // with no marks. A piece that is marked loud throughout always stays louder.
  const isUsualScale = varies(written) && written.includes(UNMARKED_LEVEL);
  const usualLevel = isUsualScale ? UNMARKED_LEVEL : Math.min(mean, UNMARKED_LEVEL);
  const scale = usualLevel <= GENTLE_VELOCITY ? 1 : USUAL_VELOCITY / usualLevel;
  // LilyPond lets a diminuendo run down to 0, and stays at 127 from a sforzando to the next mark.
  return levels.map((level) =>
    clamp(Math.round(level * scale), SOFTEST_VELOCITY, LOUDEST_VELOCITY),
  );
}

/** The file with velocities fit for a real piano, or undefined if it has them already. */
export function adaptDynamics(bytes: Uint8Array, marksFromQuarters = 0): Uint8Array | undefined {
  const score = readScore(bytes);
  const strikes = placedStrikes(score);
  const velocities = velocitiesFor(score, strikes, marksFromQuarters);
  const isFit = strikes.every(({ message }, index) => valueOf(message) === velocities[index]);
  return isFit ? undefined : writeMidiFile(withVelocities(parseMidi(bytes), score, velocities));
}
