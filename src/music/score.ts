import type { Events } from './events';

/** A file's channel messages, from all its tracks, in playing order. */
export interface TrackEvents extends Events {
  /** The track that each message came from, counted from 0. */
  readonly tracks: Uint16Array;
}

export const roomForEvents = (count: number): TrackEvents => ({
  timesMs: new Float64Array(count),
  messages: new Uint32Array(count),
  tracks: new Uint16Array(count),
});

/** A tempo, which holds until the next one. Positions "in quarters" count quarter notes from 0. */
export interface Tempo {
  readonly atMs: number;
  readonly atQuarters: number;
  /** The length of a quarter note. It is always above 0. */
  readonly quarterMs: number;
}

/** A time signature. A new bar begins where it takes effect. */
export interface Metre {
  readonly atQuarters: number;
  /** The upper number: 6 in 6/8. */
  readonly beats: number;
  /** The lower number: 8 in 6/8. */
  readonly beatUnit: number;
}

export interface KeySignature {
  readonly atQuarters: number;
  /** From -7 to 7. Flats count below zero. */
  readonly sharps: number;
  readonly isMinor: boolean;
}

/** One track's notes on one channel. */
export interface Part {
  /** The id is 16 × track + channel. It is stable for a file, so it can be stored. */
  readonly id: number;
  // These three count from 0. The program is the one in force at the part's first note.
  readonly track: number;
  readonly channel: number;
  readonly program: number;
  /** A name that is fit to show. It is the track's name, or else that of its instrument. */
  readonly name: string;
  /** Whatever has no pitch counts as drums, so woodblocks and sound effects do too. */
  readonly kind: 'piano' | 'drums' | 'other';
  /** It is drums of the sort that General MIDI plays on channel 10, with one drum to each key. */
  readonly isKit: boolean;
  readonly noteCount: number;
}

export interface TimedText {
  readonly atMs: number;
  /** A `name` is a further name of the first track, after the one in `trackNames`. */
  readonly kind: 'lyric' | 'text' | 'marker' | 'copyright' | 'name';
  readonly track: number;
  /** Decoded as UTF-8 and not trimmed. A byte that is not UTF-8 has become U+FFFD. */
  readonly text: string;
}

/**
 * A MIDI file, with ticks and tempo resolved into milliseconds from its start. `beats.ts` converts
 * between those and quarter notes, and `edit-score.ts` makes one score from another.
 */
export interface Score extends TrackEvents {
  readonly format: 0 | 1;
  /** A file that is timed in SMPTE frames has no beats, so it counts half a second as a quarter. */
  readonly ticksPerQuarter: number;
  /** The tempos are in order, with no two at one position. The first is at 0. */
  readonly tempos: readonly Tempo[];
  /** The metres are in order, with no two at one position. A file that gives none is in 4/4. */
  readonly metres: readonly Metre[];
  /** The key signatures are in order, with no two at one position. A file may give none. */
  readonly keySignatures: readonly KeySignature[];
  /** The texts are in playing order. */
  readonly texts: readonly TimedText[];
  /**
   * Each track's name, which is empty if it has none. Not all are fit to show: see `isCleanText`.
   */
  readonly trackNames: readonly string[];
  /** Each track's port, below `PORT_COUNT`. Every port has sixteen channels of its own. */
  readonly trackPorts: Uint8Array;
  readonly parts: Part[];
  /** Note-ons with a velocity above 0, on all channels, before any merging or filtering. */
  readonly noteOns: number;
  readonly firstNoteMs: number;
  readonly lastNoteOnMs: number;
  /** The time until the last key or pedal is released. It is not rounded. */
  readonly durationMs: number;
}

export const PORT_COUNT = 16;

/** 16 × port + channel. The tracks that share this number share a program and controllers. */
export const portChannelOf = (
  { trackPorts }: Pick<Score, 'trackPorts'>,
  track: number,
  channel: number,
): number => (trackPorts[track]! << 4) | channel;
