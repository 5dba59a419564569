import type { Hand } from '../../src/music/performing/analysis/piece';
import type { Period } from '../../src/music/performing/period';
import { readScore } from '../../src/music/read-score';
import type { Metre, Score } from '../../src/music/score';
import { type TickEvent, trackOf, type Untimed, writeMidiFile } from '../midi/write-midi-file';

export const TICKS_PER_QUARTER = 480;

/** A note as it is printed, and as it was played. Positions are in quarter notes. */
export interface ExampleNote {
  readonly at: number;
  readonly length: number;
  readonly key: number;
  readonly hand: Hand;
  readonly velocity: number;
}

/** A piece together with a performance of it. */
export interface Example {
  readonly name: string;
  /** Pieces of one group are held out together, so that no sonata is tested on its own movements. */
  readonly group: string;
  readonly period: Period;
  /** How much it counts beside others of its length. */
  readonly weight: number;
  readonly metres: readonly Metre[];
  /** The tempos that a score would give: one for each part of the piece. */
  readonly tempos: readonly { atQuarters: number; quarterMs: number }[];
  readonly notes: readonly ExampleNote[];
  playedMsAt(quarters: number): number;
  /** From 0 to 1: how many of its pianists have the pedal down there. */
  pedalAt(quarters: number): number;
}

/** The example's notes with no expression, and each hand on a channel of its own. */
export function flatScoreOf({ notes, metres, tempos }: Example): Score {
  const events: TickEvent[] = [];
  const add = (quarters: number, event: Untimed): void => {
    events.push({ tick: Math.round(quarters * TICKS_PER_QUARTER), event });
  };
  for (const { atQuarters, quarterMs } of tempos) {
    add(atQuarters, { type: 'setTempo', microsecondsPerBeat: Math.round(1000 * quarterMs) });
  }
  for (const { at, length, key, hand } of notes) {
    const note = { channel: hand, noteNumber: key, velocity: 64 };
    add(at, { ...note, type: 'noteOn' });
    add(at + length, { ...note, type: 'noteOff' });
  }
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_QUARTER } as const;
  return { ...readScore(writeMidiFile({ header, tracks: [trackOf(events)] })), metres };
}
