// A piece as the performer sees it. Times are in milliseconds as they would be heard if the file
// were played as written. The analysis fills in the fields one step at a time, and the steps in
// `playing/` then fill in how each note is played.

export const RIGHT = 0;
export const LEFT = 1;
export type Hand = typeof RIGHT | typeof LEFT;

// How strong a place in the bar is. The division of a beat has 1, and any weaker place has 0.
export const ON_BEAT = 2;
export const MID_BAR = 3;
export const ON_BAR_LINE = 4;

/** A note as the file has it. */
export interface WrittenNote {
  /** The note's index among the score's strikes. */
  readonly strike: number;
  readonly part: number;
  readonly key: number;
  readonly velocity: number;
  readonly startMs: number;
  readonly endMs: number;
  hand: Hand;
}

/** One key going down, for one part or for several in unison. */
export interface Note {
  /** The file's notes that this one plays, longest first. */
  readonly written: WrittenNote[];
  readonly key: number;
  readonly chord: Chord;
  readonly handChord: HandChord;
  /**
   * The length as it would be printed. Notation programs write notes a little shorter than that.
   */
  lengthMs: number;
  /** Its neighbours in its own voice. */
  previous: Note | undefined;
  next: Note | undefined;
  /** How many notes sound above and below it as it is struck, held ones included. */
  above: number;
  below: number;
  /** What it belongs to: an entry of a fugue's subject, or the singer's line in a song. */
  lead: 'subject' | 'solo' | undefined;

  velocity: number;
  /** How long after its chord it is struck. */
  delayMs: number;
  /** When its key is released in the performance. */
  releaseMs: number;
}

/** The one or more notes that one hand strikes together. */
export interface HandChord {
  readonly hand: Hand;
  readonly chord: Chord;
  /** The notes, from the lowest up. */
  readonly notes: Note[];
  readonly lowest: number;
  highest: number;
  previous: HandChord | undefined;
  next: HandChord | undefined;
  /** The time until this hand strikes again or, if it never does, until its notes end. */
  gapMs: number;
  /** How much of that gap the hand rests for. */
  restMs: number;
}

/** The one or more notes that begin together, in both hands. */
export interface Chord {
  readonly index: number;
  readonly atMs: number;
  /** The notes, from the lowest up. */
  readonly notes: Note[];
  readonly hands: [HandChord | undefined, HandChord | undefined];
  /** The time until the next chord or, for the last chord, until the end. */
  gapMs: number;
  /** How much of that gap is silent. */
  restMs: number;
  /** Its own notes and those still held from earlier chords, from the lowest up. */
  sounding: readonly Note[];
  /** A bit for each pitch class in `sounding`. */
  pitchClasses: number;

  /** The position in quarter notes from the start of the file. */
  readonly atQuarters: number;
  bar: number;
  /** It runs from 0 on the bar line to just under 1 at the end of the bar. */
  placeInBar: number;
  /** How strong its place in the bar is, from 0 to `ON_BAR_LINE`. */
  beatStrength: number;

  harmony: Harmony;
  tonality: Tonality;
  /** From 0 to 1: how fully a cadence arrives on this chord. */
  cadence: number;
  phrase: Phrase;
  /** How long ago the melody last went as it does from here, or 0 if it is new. */
  repeatsAfterMs: number;
  /** If a repeated passage begins at this chord, this is how long it lasts. */
  repeatLengthMs: number;

  /** When it is struck in the performance, and how long its gap lasts there. */
  playedMs: number;
  playedGapMs: number;
  /** Whether the sustain pedal is down in its gap, and whose pedal that is. */
  pedal: 'up' | 'added' | 'written';
}

export type ChordKind = 'major' | 'minor' | 'dominant' | 'half-diminished' | 'diminished';

/** A span of chords under one harmony. They all share the one object. */
export interface Harmony {
  readonly root: number;
  readonly kind: ChordKind;
  readonly pitchClasses: number;
  readonly fromMs: number;
  readonly toMs: number;
}

export interface Tonality {
  readonly tonic: number;
  readonly isMinor: boolean;
  /** A bit for each pitch class of its scale. */
  readonly scale: number;
}

/** The chords of one felt beat, which lasts until the next such beat on which something is struck. */
export interface Pulse {
  readonly chords: Chord[];
  readonly atMs: number;
  lengthMs: number;
  /** The highest and the lowest key that sound in it. */
  top: number;
  bottom: number;
}

export interface Phrase {
  readonly fromMs: number;
  readonly toMs: number;
  /** From 0 to 1: how clearly it begins and ends. */
  readonly opening: number;
  readonly closure: number;
}

/** How the piece is written as a whole. Shares are of its chords, unless they say otherwise. */
export interface Texture {
  readonly notesPerSecond: number;
  readonly chordsPerSecond: number;
  readonly lowestKey: number;
  readonly highestKey: number;
  /** The share in which a hand spans an octave. */
  readonly octaveShare: number;
  /** The share in which both hands strike together, with three or more notes in all. */
  readonly blockChordShare: number;
  /** The share of either hand's strikes that have three or more notes. */
  readonly fullHandShare: number;
  /** The share of the left hand's lowest notes that are reached by step. */
  readonly bassStepShare: number;
  /** The share in which the right hand holds a note over a stronger beat. */
  readonly syncopationShare: number;
  /** The share whose top note is a black key. */
  readonly blackKeyShare: number;
}

export interface Piece {
  readonly notes: readonly Note[];
  readonly chords: readonly Chord[];
  readonly pulses: readonly Pulse[];
  readonly texture: Texture;
  readonly startMs: number;
  readonly endMs: number;
  /** The time of the final chord. It is infinite in all but the last section of a very long file. */
  readonly finalChordMs: number;
}
