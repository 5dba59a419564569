import type { Part } from './arrangement';
import type { Events } from './events';

/** A file's channel messages, from all its tracks, in playing order. */
export interface TrackEvents extends Events {
  /** The track that each message came from, counted from 0. */
  readonly tracks: Uint16Array;
}

/** A MIDI file, with ticks and tempo resolved into milliseconds from its start. */
export interface Score extends TrackEvents {
  readonly format: 0 | 1;
  /** One for each track, empty where it has none. Not all are fit to show: see `isCleanText`. */
  readonly trackNames: readonly string[];
  readonly parts: Part[];
  /** Note-ons with a velocity above 0, on all channels, before any merging or filtering. */
  readonly noteOns: number;
  readonly firstNoteMs: number;
  readonly lastNoteOnMs: number;
  /** Until the last key or pedal is released. Not rounded. */
  readonly durationMs: number;
}
