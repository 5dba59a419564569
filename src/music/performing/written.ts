import { groupBy } from '../../runtime/grouping';
import { quartersAt } from '../beats';
import { CHANNEL_COUNT, channelOf, isStrike, valueOf } from '../message';
import type { Part, Score } from '../score';

/** The expression that a file has of its own. */
export interface Written {
  /** Its velocities were set note by note. Dynamic marks alone give only steps and slopes. */
  readonly hasShapedVelocities: boolean;
  /** It was played in without regard to the file's beats, which then mean nothing. */
  readonly isOffGrid: boolean;
  /** It has rubato already, or a band keeps the time. */
  readonly hasOwnTiming: boolean;
  /** Its notes keep their lengths, and its chords stay as they are. */
  readonly hasOwnTouch: boolean;
  readonly isBand: boolean;
  readonly isPerformance: boolean;
}

/**
 * Only the start of a file is examined. That is enough to judge it, and takes a few milliseconds.
 */
const SAMPLED_STRIKES = 1500;
const SAMPLED_EVENTS = 30_000;
const SHAPED_LEVELS = 12;
/** Velocities that are set at random turn at two strikes in three. */
const SHAPED_TURNS_PER_STRIKE = 0.3;
const SHAPED_TURNS_PER_CHORD = 0.25;
const RUBATO_TURNS = 8;
const RUBATO_TURNS_PER_QUARTER = 0.2;
const NEAR_QUARTERS = 0.01;
const EXACT_QUARTERS = 0.003;
/** By chance alone, about a third of the strikes lie on the grid. */
const QUANTISED_SHARE = 0.5;
/** General MIDI has families of eight instruments. A choir with organ and piano uses three. */
const BAND_FAMILIES = 5;
const BAND_DRUM_SHARE = 0.02;

interface Strike {
  readonly part: number;
  readonly quarters: number;
  readonly velocity: number;
}

export const isPitched = ({ kind }: Part): boolean => kind !== 'drums';

/** Whether the file has all the expression that performing could add. It is then left untouched. */
export const isPerformance = (score: Score): boolean => whatIsWritten(score).isPerformance;

export function whatIsWritten(score: Score): Written {
  const strikes = openingStrikes(score);
  const isOffGrid = !isQuantised(strikes);
  const wasPlayed = isOffGrid || hasRubato(score);
  const isBand = soundsLikeBand(score);
  // A piano roll has one level for each half of the keyboard, so its velocities seldom turn.
  const hasShapedVelocities =
    new Set(strikes.map(({ velocity }) => velocity)).size >= SHAPED_LEVELS &&
    (wasPlayed || changesNoteByNote(strikes));
  const hasOwnTiming = wasPlayed || isBand;
  return {
    hasShapedVelocities,
    isOffGrid,
    hasOwnTiming,
    hasOwnTouch: isOffGrid || isBand,
    isBand,
    isPerformance: (hasShapedVelocities && hasOwnTiming) || !score.parts.some(isPitched),
  };
}

function openingStrikes(score: Score): Strike[] {
  const pitched = new Set(score.parts.filter(isPitched).map(({ id }) => id));
  const strikes: Strike[] = [];
  const events = Math.min(score.messages.length, SAMPLED_EVENTS);
  for (let index = 0; index < events && strikes.length < SAMPLED_STRIKES; index++) {
    const message = score.messages[index]!;
    if (!isStrike(message)) continue;
    const part = score.tracks[index]! * CHANNEL_COUNT + channelOf(message);
    const quarters = quartersAt(score, score.timesMs[index]!);
    if (pitched.has(part)) strikes.push({ part, quarters, velocity: valueOf(message) });
  }
  return strikes;
}

const byPart = (strikes: readonly Strike[]): Strike[][] => [
  ...groupBy(strikes, ({ part }) => part).values(),
];

/**
 * Whether most strikes lie on the grid, or else follow each other at exact note values. An opening
 * grace note can push a whole score off the grid, and quintuplets are never on it.
 */
function isQuantised(strikes: readonly Strike[]): boolean {
  const onsets = byPart(strikes).flatMap((part) => [
    ...new Set(part.map(({ quarters }) => quarters)),
  ]);
  const gaps = onsets.slice(1).map((quarters, index) => quarters - onsets[index]!);
  const onGrid = onsets.filter((quarters) => isNoteValue(quarters, NEAR_QUARTERS));
  const exactGaps = gaps.filter(
    (gap, index) =>
      isNoteValue(gap, EXACT_QUARTERS) || Math.abs(gap - (gaps[index - 1] ?? 0)) < EXACT_QUARTERS,
  );
  return Math.max(onGrid.length, exactGaps.length) >= QUANTISED_SHARE * onsets.length;
}

/** Whether a length is a whole number of thirty-second notes, or of their triplets. */
const isNoteValue = (quarters: number, tolerance: number): boolean =>
  Math.abs(quarters - Math.round(quarters * 8) / 8) < tolerance ||
  Math.abs(quarters - Math.round(quarters * 12) / 12) < tolerance;

/** Voices with marks of their own differ within each chord, but hardly from one chord to the next. */
function changesNoteByNote(strikes: readonly Strike[]): boolean {
  const parts = byPart(strikes);
  const velocities = parts.map((part) => part.map(({ velocity }) => velocity));
  return (
    turningShare(velocities) >= SHAPED_TURNS_PER_STRIKE &&
    turningShare(parts.map(loudestOfEachChord)) >= SHAPED_TURNS_PER_CHORD
  );
}

function loudestOfEachChord(part: readonly Strike[]): number[] {
  const chords = [...groupBy(part, ({ quarters }) => quarters).values()];
  return chords.map((chord) => Math.max(...chord.map(({ velocity }) => velocity)));
}

function turningShare(lines: readonly number[][]): number {
  const turns = lines.reduce((sum, line) => sum + countTurns(line, false), 0);
  return turns / lines.reduce((sum, line) => sum + line.length, 0);
}

function hasRubato(score: Score): boolean {
  const tempos = score.tempos.slice(0, SAMPLED_STRIKES);
  const endMs = score.tempos[SAMPLED_STRIKES]?.atMs ?? score.durationMs;
  const needed = Math.max(RUBATO_TURNS, RUBATO_TURNS_PER_QUARTER * quartersAt(score, endMs));
  return (
    countTurns(
      tempos.map(({ quarterMs }) => quarterMs),
      true,
    ) >= needed
  );
}

/**
 * How often a series turns from rising to falling, or the other way. Two voices with different marks
 * turn by going back and forth between two velocities, so `countsReturns` can leave those out.
 */
function countTurns(series: readonly number[], countsReturns: boolean): number {
  const values = series.filter((value, index) => value !== series[index - 1]);
  return values.filter((value, index) => {
    if (index < 2 || (!countsReturns && value === values[index - 2])) return false;
    return (value - values[index - 1]!) * (values[index - 1]! - values[index - 2]!) < 0;
  }).length;
}

function soundsLikeBand({ parts, noteOns }: Score): boolean {
  const families = new Set(parts.filter(isPitched).map(({ program }) => program >> 3));
  const drumNotes = parts.reduce((sum, part) => sum + (isPitched(part) ? 0 : part.noteCount), 0);
  return families.size >= BAND_FAMILIES || drumNotes > BAND_DRUM_SHARE * noteOns;
}
