import type { Message } from './message';
import type { Limits } from './profile';

/** One track's notes on one channel. */
export interface Part {
  /** Stable for a file, so it can be stored. */
  readonly id: number;
  /** Fit to show: the track's name, else its instrument. */
  readonly name: string;
  readonly kind: 'piano' | 'drums' | 'other';
  readonly noteCount: number;
}

/** How the listener wants one song played. */
export interface SongAdjustments {
  /** Of the file's own tempo, whatever the catalog suggests. */
  readonly tempoPct: number;
  /** In semitones, from -12 to 12. */
  readonly transpose: number;
  readonly mutedParts: readonly Part['id'][];
}

export const AS_WRITTEN: SongAdjustments = { tempoPct: 100, transpose: 0, mutedParts: [] };

/** How a song plays until the listener adjusts it. */
export function startingAdjustments(song?: {
  readonly suggestedTempoPct?: number;
}): SongAdjustments {
  return song?.suggestedTempoPct ? { ...AS_WRITTEN, tempoPct: song.suggestedTempoPct } : AS_WRITTEN;
}

export const sameAdjustments = (a: SongAdjustments, b: SongAdjustments): boolean =>
  a.tempoPct === b.tempoPct &&
  a.transpose === b.transpose &&
  a.mutedParts.join() === b.mutedParts.join();

/** How many of the file's milliseconds pass in one that is heard. */
export const speedOf = ({ tempoPct }: SongAdjustments): number => tempoPct / 100;

export const ADJUSTMENT_LIMITS = {
  tempoPct: { min: 50, max: 400, step: 5 },
  transpose: { min: -12, max: 12, step: 1 },
} satisfies Record<Exclude<keyof SongAdjustments, 'mutedParts'>, Limits>;

export interface Note {
  readonly key: number;
  readonly startMs: number;
  readonly endMs: number;
}

/**
 * A piece as one instrument is to receive it, in sending order. Times are those of the file, and
 * velocities are as written: the feed applies tempo and volume. Every strike has a later note-off.
 */
export interface Arrangement {
  readonly timesMs: Float64Array;
  readonly messages: Uint32Array;
  /** No event comes after this. */
  readonly durationMs: number;
  /** Equal to `durationMs` when nothing is struck. */
  readonly firstStrikeMs: number;
  /** Set while only the opening has been arranged. Nothing from here on may be sent. */
  readonly unfinishedFromMs?: number;
  readonly meanVelocity: number;
  /** The channels that carry notes or pedals, counted from 0. */
  readonly channels: readonly number[];
  /**
   * What to send to a released instrument before playing from event `index`: the pedals then down
   * and, for General MIDI, programs and controllers. Its cost does not grow with the piece.
   *
   * On General MIDI, what the file has not set by then goes back to its default, so that no bend
   * or fade outlasts a seek backwards or an earlier piece.
   */
  controlsAt(index: number): Message[];
  /** The notes that sound at any time in this span. Its cost does not grow with the piece. */
  notesBetween(fromMs: number, toMs: number): Note[];
}

/** The index of the first time at or after `timeMs`, or the length if there is none. */
export function indexAt(timesMs: ArrayLike<number>, timeMs: number): number {
  let low = 0;
  let high = timesMs.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timesMs[middle]! < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}
