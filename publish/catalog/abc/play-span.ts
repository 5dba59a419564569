import type { Metre } from '../../../src/music/score';
import { TICKS_PER_QUARTER, type TuneNote } from './read-voice';
import type { Span, Tune } from './tune';

/** One level suits a living room, and the app shapes it as it plays. Written dynamics replace it. */
const UNMARKED_VELOCITY = 64;
const VELOCITIES = new Map(Object.entries({ pp: 40, p: 50, mp: 57, mf: 66, f: 76, ff: 86 }));
/** Singers hold the last chord of a verse for at least this long, however it is written. */
const LAST_CHORD_MS = 1500;

/** A part of a tune as it is played. Positions count ticks from its own start. */
export interface PlayedSpan {
  readonly length: number;
  readonly voices: readonly (readonly (TuneNote & { readonly velocity: number })[])[];
  readonly metres: readonly Metre[];
  /** Where a tick of the written tune falls once the fermatas are held. */
  placeOf(tick: number): number;
}

/** A repeat sign or the end of a line may divide a bar, and the two halves are joined again here. */
function wholeBars({ voices, metre }: Tune): number[] {
  const { barLines, length } = voices[0]!;
  const barTicks = metre && (4 * TICKS_PER_QUARTER * metre.beats) / metre.beatUnit;
  const kept: number[] = [];
  barLines.forEach((tick, index) => {
    if ((barLines[index + 1] ?? length) - (kept.at(-1) ?? NaN) !== barTicks) kept.push(tick);
  });
  return kept;
}

/** An upbeat, or a bar that a fermata lengthens, gets a time signature of its own. */
function metresOf(barLines: readonly number[], { metre }: Tune): Metre[] {
  const written = metre ?? { beats: 4, beatUnit: 4 };
  return barLines
    .map((tick, index): Metre => {
      const atQuarters = tick / TICKS_PER_QUARTER;
      if (index === barLines.length - 1) return { atQuarters, ...written };
      const wholeNotes = (barLines[index + 1]! - tick) / TICKS_PER_QUARTER / 4;
      let { beatUnit } = written;
      while (!Number.isInteger(wholeNotes * beatUnit) && beatUnit < 32) beatUnit *= 2;
      return { atQuarters, beats: Math.ceil(wholeNotes * beatUnit), beatUnit };
    })
    .filter(
      ({ beats, beatUnit }, index, all) =>
        beats !== all[index - 1]?.beats || beatUnit !== all[index - 1]?.beatUnit,
    );
}

/** Plays a span with the melody's fermatas and dynamics. */
export function playSpan(tune: Tune, span: Span, { isSung }: { isSung: boolean }): PlayedSpan {
  const { marks } = tune.voices[0]!;
  const isInSpan = ({ start, end }: Span): boolean => start < span.end && end > span.start;
  const voices = tune.voices.map(({ notes }) => notes.filter(isInSpan));
  const holds = marks
    .filter((mark) => mark.name === 'fermata' && isInSpan(mark))
    .map(({ end }) => ({ end, quarters: tune.metre?.beatUnit === 2 ? 2 : 1 }));
  const placeOf = (tick: number): number =>
    holds.reduce(
      (place, { end, quarters }) => place + (end <= tick ? quarters * TICKS_PER_QUARTER : 0),
      tick - span.start,
    );

  const lastStart = Math.max(...voices.flat().map(({ start }) => start));
  const end = Math.min(span.end, Math.max(...voices.flat().map((note) => note.end)));
  const lacking =
    (LAST_CHORD_MS / 60_000) * tune.quartersPerMinute -
    (placeOf(end) - placeOf(lastStart)) / TICKS_PER_QUARTER;
  if (isSung && lacking > 0) holds.push({ end, quarters: Math.round(lacking) });

  const dynamics = marks.filter(({ name }) => VELOCITIES.has(name));
  const velocityAt = (tick: number): number =>
    VELOCITIES.get(dynamics.findLast(({ start }) => start <= tick)?.name ?? '') ??
    UNMARKED_VELOCITY;
  const barLines = wholeBars(tune).filter((tick) => tick > span.start && tick < end);
  return {
    length: placeOf(end),
    voices: voices.map((notes) =>
      notes.map((note) => ({
        key: note.key,
        start: placeOf(Math.max(note.start, span.start)),
        end: placeOf(Math.min(note.end, end)),
        velocity: velocityAt(note.start),
      })),
    ),
    metres: metresOf([span.start, ...barLines].map(placeOf), tune),
    placeOf,
  };
}
