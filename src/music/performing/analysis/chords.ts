import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import {
  type Chord,
  type HandChord,
  type Harmony,
  LEFT,
  type Note,
  type Phrase,
  type Tonality,
  type WrittenNote,
} from './piece';
import { bitOf } from './pitch-classes';

/** A note that fills this much of its gap, or overshoots it by little, is printed as filling it. */
const FULL_FROM = 0.78;
const FULL_UNTIL = 1.22;
/** A note that ends within this share of its length after a chord does not count as held. */
const OVERLAP = 0.1;
const MOST_OVERLAP_MS = 40;
/** Bounds the work for a file that never releases its notes. */
const MOST_HELD = 16;

const UNKNOWN_HARMONY: Harmony = { root: 0, kind: 'major', pitchClasses: 0, fromMs: 0, toMs: 0 };
const UNKNOWN_TONALITY: Tonality = { tonic: 0, isMinor: false, scale: 0 };
const UNKNOWN_PHRASE: Phrase = { fromMs: 0, toMs: 0, opening: 0, closure: 0 };

interface Grouping {
  /** Notes that begin within this time of a chord's first belong to it. */
  readonly togetherMs: number;
  readonly endMs: number;
  readonly quartersAt: (timeMs: number) => number;
}

/** Groups the notes into chords, and finds the gaps, the rests and what is held at each chord. */
export function* groupIntoChords(
  written: readonly WrittenNote[],
  { togetherMs, endMs, quartersAt }: Grouping,
): Steps<{ chords: Chord[]; notes: Note[] }> {
  const groups: WrittenNote[][] = [];
  yield* forEach(written, (note) => {
    const group = groups[groups.length - 1];
    if (group && note.startMs - group[0]!.startMs < togetherMs) group.push(note);
    else groups.push([note]);
  });

  settleShapes(written[0]!);
  const chords: Chord[] = [];
  const notes: Note[] = [];
  yield* forEach(groups, (group, index) => {
    const atMs = group[0]!.startMs;
    const gapMs = (groups[index + 1]?.[0]!.startMs ?? endMs) - atMs;
    const chord = emptyChord(index, atMs, gapMs, quartersAt(atMs));
    if (group.length > 1) group.sort((a, b) => a.key - b.key || b.endMs - a.endMs);
    let below: Note | undefined;
    for (const member of group) {
      if (below?.key === member.key) below.written.push(member);
      else notes.push((below = addNote(chord, member)));
    }
    chords.push(chord);
  });

  yield* linkHandChords(chords);
  yield* findWhatSounds(chords);
  return { chords, notes };
}

function emptyChord(index: number, atMs: number, gapMs: number, atQuarters: number): Chord {
  return {
    index,
    atMs,
    notes: [],
    hands: [undefined, undefined],
    gapMs,
    restMs: 0,
    sounding: [],
    pitchClasses: 0,
    atQuarters,
    bar: 0,
    placeInBar: 0,
    beatStrength: 0,
    harmony: UNKNOWN_HARMONY,
    tonality: UNKNOWN_TONALITY,
    cadence: 0,
    phrase: UNKNOWN_PHRASE,
    repeatsAfterMs: 0,
    repeatLengthMs: 0,
    playedMs: atMs,
    playedGapMs: gapMs,
    pedal: 'up',
  };
}

function addNote(chord: Chord, written: WrittenNote): Note {
  const { hand, key } = written;
  const lengthMs = Math.max(1, written.endMs - chord.atMs);
  const handChord = (chord.hands[hand] ??= {
    hand,
    chord,
    notes: [],
    lowest: key,
    highest: key,
    previous: undefined,
    next: undefined,
    gapMs: 0,
    restMs: 0,
  });
  const note: Note = {
    written: [written],
    key,
    chord,
    handChord,
    lengthMs,
    previous: undefined,
    next: undefined,
    above: 0,
    below: 0,
    lead: undefined,
    velocity: written.velocity,
    delayMs: 0,
    releaseMs: written.endMs,
  };
  handChord.highest = key;
  if (lengthMs > handChord.gapMs) handChord.gapMs = lengthMs;
  handChord.notes.push(note);
  chord.notes.push(note);
  return note;
}

/**
 * V8 rebuilds every object of a shape when a field that has held only whole numbers first gets a
 * fraction, which would happen a dozen times to each note of the first piece. Making this one note
 * beforehand, with fractions in those fields, settles the shapes.
 */
function settleShapes(written: WrittenNote): void {
  const chord = emptyChord(0, 0.5, 0.5, 0.5);
  const note = addNote(chord, written);
  chord.restMs =
    chord.placeInBar =
    chord.cadence =
    chord.repeatsAfterMs =
    chord.repeatLengthMs =
      0.5;
  note.lengthMs = note.velocity = note.delayMs = note.releaseMs = 0.5;
  note.handChord.gapMs = note.handChord.restMs = 0.5;
}

function linkHandChords(chords: readonly Chord[]): Steps {
  const latest: (HandChord | undefined)[] = [];
  return forEach(chords, (chord) => {
    for (const handChord of chord.hands) {
      if (!handChord) continue;
      const previous = (handChord.previous = latest[handChord.hand]);
      latest[handChord.hand] = handChord;
      if (!previous) continue;
      const gapMs = (previous.gapMs = chord.atMs - previous.chord.atMs);
      previous.next = handChord;
      for (const note of previous.notes) {
        const share = note.lengthMs / gapMs;
        const restsUnderOtherHand = endOf(note) <= chords[chord.index - 1]!.atMs + 1;
        if (share >= FULL_FROM && share <= FULL_UNTIL && !restsUnderOtherHand)
          note.lengthMs = gapMs;
      }
    }
  });
}

export const endOf = (note: Note): number => note.chord.atMs + note.lengthMs;

export const isHeldAt = ({ chord: { atMs }, lengthMs }: Note, timeMs: number): boolean =>
  atMs + lengthMs - OVERLAP * lengthMs > timeMs || atMs + lengthMs - MOST_OVERLAP_MS > timeMs;

/** Whether the left hand strikes below what it plays just before and after. */
export function hasBassNote({ hands }: Chord): boolean {
  const left = hands[LEFT];
  if (!left) return false;
  return left.lowest < (left.previous?.lowest ?? 128) && left.lowest < (left.next?.lowest ?? 128);
}

/** Merges the notes of `before` that are still held into those struck. Both go from the lowest up. */
function withHeldNotes(struck: Note[], before: readonly Note[], timeMs: number): Note[] {
  let sounding: Note[] | undefined;
  let next = 0;
  for (let place = 0; place < before.length; place++) {
    const note = before[place]!;
    if (!isHeldAt(note, timeMs)) continue;
    sounding ??= [];
    while (next < struck.length && struck[next]!.key < note.key) sounding.push(struck[next++]!);
    sounding.push(note);
  }
  if (!sounding || sounding.length - next > MOST_HELD) return struck;
  while (next < struck.length) sounding.push(struck[next++]!);
  return sounding;
}

function findWhatSounds(chords: readonly Chord[]): Steps {
  let before: readonly Note[] = [];
  const soundsUntilMs = [0, 0];
  return forEach(chords, (chord) => {
    const { atMs, notes } = chord;
    const sounding = (before = chord.sounding = withHeldNotes(notes, before, atMs));
    let pitchClasses = 0;
    for (let place = 0, top = sounding.length - 1; place <= top; place++) {
      const note = sounding[place]!;
      pitchClasses |= bitOf(note.key);
      if (note.chord !== chord) continue;
      note.below = place;
      note.above = top - place;
      const { hand } = note.handChord;
      if (atMs + note.lengthMs > soundsUntilMs[hand]!) soundsUntilMs[hand] = atMs + note.lengthMs;
    }
    chord.pitchClasses = pitchClasses;

    const silentFromMs = Math.max(soundsUntilMs[0]!, soundsUntilMs[1]!);
    chord.restMs = Math.max(0, chord.atMs + chord.gapMs - silentFromMs);
    for (const struck of chord.hands) {
      if (!struck) continue;
      struck.restMs = Math.max(0, chord.atMs + struck.gapMs - soundsUntilMs[struck.hand]!);
    }
  });
}
