import type { Steps } from '../../../runtime/steps';
import { spellsNewChord } from '../analysis/chord-changes';
import { hasBassNote, isHeldAt } from '../analysis/chords';
import { type Chord, LEFT, MID_BAR, type Note, ON_BAR_LINE, ON_BEAT } from '../analysis/piece';
import { bitOf } from '../analysis/pitch-classes';
import { forEach } from '../for-each';
import { ramp } from './plan';

/** Even under one harmony the pedal is changed after this long, at the next strong beat. */
const REFRESH_MS = 4000;
const LONGEST_SPAN_MS = 6000;
/** The pedal is lifted for a rest as long as this. */
const HEARD_REST_MS = 200;
/** Below middle C, neighbouring keys that ring together sound muddy. */
const MUDDY_BELOW = 60;

/** Divides the chords into the longest runs that one press of the pedal could hold cleanly. */
export function* findPedalSpans(chords: readonly Chord[], mostBlur: number): Steps<Chord[][]> {
  const spans: Chord[][] = [];
  let span: PedalSpan | undefined;
  yield* forEach(chords, (chord) => {
    if (!span?.canHold(chord, mostBlur) || isPassingChord(chords, chord)) {
      span = new PedalSpan(chord);
      spans.push(span.chords);
    }
    span.add(chord);
  });
  return spans;
}

/** A change is looked for only where one is likely: on a beat, at a full chord or at a bass note. */
function isPassingChord(chords: readonly Chord[], chord: Chord): boolean {
  const mayChange = chord.beatStrength >= ON_BEAT || chord.notes.length >= 3 || hasBassNote(chord);
  return mayChange && spellsNewChord(chords, chord.index);
}

class PedalSpan {
  readonly chords: Chord[] = [];
  private readonly first: Chord;
  private readonly ringing = new Set<number>();
  private bass: Note;
  private blur = 0;

  constructor(first: Chord) {
    this.first = first;
    this.bass = first.sounding[0]!;
    for (const { key } of first.sounding) this.ringing.add(key);
  }

  add(chord: Chord): void {
    this.chords.push(chord);
    for (const { key } of chord.notes) this.ringing.add(key);
    if (chord.notes[0]!.key <= this.bass.key) this.bass = chord.notes[0]!;
  }

  /** Also counts the chord's clashes towards the blur, so it is asked once for each chord. */
  canHold(chord: Chord, mostBlur: number): boolean {
    const { first, bass } = this;
    const heldMs = chord.playedMs - first.playedMs;
    if (chord.harmony !== first.harmony || chord.pedal !== first.pedal) return false;
    if (heldMs > (chord.beatStrength >= MID_BAR ? REFRESH_MS : LONGEST_SPAN_MS)) return false;
    if (this.chords[this.chords.length - 1]!.restMs > HEARD_REST_MS) return false;
    if (this.isNewBass(chord)) return false;
    for (const note of chord.notes) this.blur += this.clashOf(note);
    // A change would lose a bass note that only the pedal still holds, so more blur is borne then.
    const keepsBass = isHeldAt(bass, chord.atMs) || chord.notes[0]!.key <= bass.key;
    return this.blur <= (keepsBass ? mostBlur : 2 * mostBlur);
  }

  /** Whether the bass moves on under the same harmony. A higher low note is part of its figure. */
  private isNewBass(chord: Chord): boolean {
    const heldMs = chord.playedMs - this.first.playedMs;
    if (chord.beatStrength < ON_BEAT || heldMs < 400 || !hasBassNote(chord)) return false;
    const rise = chord.hands[LEFT]!.lowest - this.bass.key;
    return rise % 12 !== 0 && rise < (chord.beatStrength === ON_BAR_LINE ? 12 : 7);
  }

  /** How badly a note sounds against its neighbours that ring on only because of the pedal. */
  private clashOf({ key, chord, previous }: Note): number {
    let clash = 0;
    for (let other = key - 2; other <= key + 2; other++) {
      if (other === key || !this.ringing.has(other)) continue;
      if (isWrittenToSound(other, chord)) continue;
      const isSemitone = Math.abs(other - key) === 1;
      const areChordTones = ((bitOf(key) | bitOf(other)) & ~chord.harmony.pitchClasses) === 0;
      if (areChordTones && (key >= MUDDY_BELOW || previous?.key !== other)) continue;
      if (key < MUDDY_BELOW && (isSemitone || previous?.key === other)) return Infinity;
      clash += (isSemitone ? 1 : 0.5) * (0.25 + 0.75 * ramp(key, 88, 64));
    }
    return clash;
  }
}

const isWrittenToSound = (key: number, { sounding }: Chord): boolean =>
  sounding.some((note) => note.key === key);
