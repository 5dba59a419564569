import type { Metre, Score, Tempo } from './score';

type TempoMap = Pick<Score, 'tempos'>;

/** What MIDI assumes until a file gives a time signature. */
const COMMON_TIME: Metre = { atQuarters: 0, beats: 4, beatUnit: 4 };
/** This is far less than a tick, and far more than the error of a conversion from milliseconds. */
const TOLERANCE_QUARTERS = 1e-6;
/** Only a damaged file has more, and its bars must not fill the memory. */
const MOST_BARS = 100_000;

export interface Bar extends Metre {
  /** It is less than the metre's own length where the next time signature cuts the bar short. */
  readonly lengthQuarters: number;
}

/**
 * Converts a time to quarter notes from the start. Multiplied by `ticksPerQuarter`, the result
 * rounds to the file's tick.
 */
export function quartersAt({ tempos }: TempoMap, timeMs: number): number {
  const tempo = inForce(tempos, 'atMs', timeMs) ?? tempos[0]!;
  return tempo.atQuarters + (timeMs - tempo.atMs) / tempo.quarterMs;
}

export function msAt({ tempos }: TempoMap, quarters: number): number {
  const tempo = inForce(tempos, 'atQuarters', quarters) ?? tempos[0]!;
  return tempo.atMs + (quarters - tempo.atQuarters) * tempo.quarterMs;
}

export function metreAt({ metres }: Pick<Score, 'metres'>, quarters: number): Metre {
  return inForce(metres, 'atQuarters', quarters + TOLERANCE_QUARTERS) ?? COMMON_TIME;
}

/**
 * The bars from the start of the file to the end of the music, as its time signatures give them.
 * Many files begin with an upbeat and do not say so, and then the printed bar lines lie elsewhere.
 */
export function barsOf(score: Pick<Score, 'tempos' | 'metres' | 'durationMs'>): Bar[] {
  const endQuarters = quartersAt(score, score.durationMs);
  const metres = score.metres[0]?.atQuarters === 0 ? score.metres : [COMMON_TIME, ...score.metres];
  const bars: Bar[] = [];
  metres.forEach(({ atQuarters: from, beats, beatUnit }, index) => {
    const until = metres[index + 1]?.atQuarters ?? Infinity;
    const stop = Math.min(until, endQuarters) - TOLERANCE_QUARTERS;
    const length = (4 * beats) / beatUnit;
    for (let at = from; at < stop && bars.length < MOST_BARS; at += length) {
      bars.push({ atQuarters: at, beats, beatUnit, lengthQuarters: Math.min(length, until - at) });
    }
  });
  return bars;
}

/** Makes a tempo map from changes that are in order and begin at 0 quarters. */
export function tempoMapOf(changes: readonly Omit<Tempo, 'atMs'>[]): Tempo[] {
  let last: Tempo = { atMs: 0, atQuarters: 0, quarterMs: 0 };
  return changes.map(({ atQuarters, quarterMs }) => {
    const atMs = last.atMs + (atQuarters - last.atQuarters) * last.quarterMs;
    return (last = { atMs, atQuarters, quarterMs });
  });
}

/** The last of the changes that is at or before a position. */
function inForce<Field extends string, Change extends Record<Field, number>>(
  changes: readonly Change[],
  field: Field,
  position: number,
): Change | undefined {
  let low = 0;
  let high = changes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (changes[middle]![field] <= position) low = middle + 1;
    else high = middle;
  }
  return changes[low - 1];
}
