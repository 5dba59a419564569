import type { Message } from './message';
import type { Part } from './score';

export interface Note {
  readonly key: number;
  readonly startMs: number;
  readonly endMs: number;
}

/**
 * A piece as one instrument is to receive it, in sending order. Times are those of the file, and
 * velocities are as written: the scheduler applies tempo and volume. Every strike has a later note-off.
 */
export interface Arrangement {
  readonly timesMs: Float64Array;
  readonly messages: Uint32Array;
  /** No event comes after this. */
  readonly durationMs: number;
  /** It equals `durationMs` if no note is struck. */
  readonly firstStrikeMs: number;
  readonly meanVelocity: number;
  /** The parts that a piano's keys play unless the listener says otherwise. See `placesOf`. */
  readonly leadParts: readonly Part['id'][];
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
  /**
   * The notes that sound at any time in this span, less those of a band on a piano's speakers. Its
   * cost does not grow with the piece.
   */
  notesBetween(fromMs: number, toMs: number): Note[];
}
