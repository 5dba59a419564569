import type { Steps } from '../../../runtime/steps';
import { endOf } from '../analysis/chords';
import { LEFT, type Note } from '../analysis/piece';
import { movesByStep } from '../analysis/voices';
import { forEach } from '../for-each';
import { CATCH_MS, DAMPING_MS } from './pedal';
import { type Plan, ramp } from './plan';

/** Notes up to a fourth apart lie under the fingers, and overlap the most. */
const NEAR_OVERLAP_MS = 25;
const LEAP_OVERLAP_MS = 8;
/** In slow music the fingers hold on to the notes of a broken chord for this much longer. */
const BROKEN_CHORD_OVERLAP_MS = 60;
/** A hand cannot join notes that lie further apart than this, in semitones. */
const REACH = 12;
/** The time that a hand needs to move to another chord or to a distant key. */
const TRAVEL_MS = 70;
/** A solenoid that is let go sooner may not sound a soft note. */
const SHORTEST_HOLD_MS = 70;
/** A fully detached note loses this share of its length. */
const DETACHED_SHARE = 0.58;
/** Low strings are slow to fall silent, so the left hand lets go a little sooner. */
const LEFT_HAND_SHARE = 0.9;
const RIGHT_HAND_SHARE = 0.95;
/** A long note has died away by its end, so a pianist leaves it this much early. */
const EARLY_RELEASE = 0.1;
/** However it is articulated, a note of half a second or more keeps this share of its length. */
const LONG_NOTE_SHARE = 0.78;

/** Decides when each key is released. `playedAt` gives the performed time of a written one. */
export function articulate(plan: Plan, playedAt: (writtenMs: number) => number): Steps {
  const { piece, style, amount } = plan;
  const runningMs = 1000 / piece.texture.chordsPerSecond;
  const liveliness = ramp(piece.texture.chordsPerSecond, 2.5, 4.5);
  return forEach(piece.notes, (note) => {
    const startMs = note.chord.playedMs + note.delayMs;
    const fullMs = playedAt(endOf(note)) - startMs;
    const detached = style.detachment * detachmentOf(note, runningMs);
    const light = style.lightness * liveliness * lightnessOf(note);
    const share =
      (1 - DETACHED_SHARE * detached) *
      (note.handChord.hand === LEFT ? LEFT_HAND_SHARE : RIGHT_HAND_SHARE) *
      (1 - light) *
      (1 - EARLY_RELEASE * ramp(note.lengthMs, 400, 1200));
    const wantedMs =
      fullMs * share + (1 - detached) * Math.max(overlapOf(note, liveliness), -fullMs / 4);
    const leastShare = isSung(note) ? 1 - 0.12 * liveliness : LONG_NOTE_SHARE;
    const heldMs = Math.max(wantedMs, fullMs * leastShare * ramp(note.lengthMs, 380, 490));
    const leastMs =
      note.chord.pedal === 'written' ? Math.min(fullMs, DAMPING_MS + CATCH_MS) : SHORTEST_HOLD_MS;
    note.releaseMs = startMs + Math.max(leastMs, fullMs + amount * (heldMs - fullMs));
  });
}

/** A melody that moves by step in long notes is joined, with the pedal or without. */
const isSung = (note: Note): boolean =>
  note.above === 0 && note.handChord.restMs < 1 && movesByStep(note);

/**
 * From 0 to 1. In lively music the running notes are joined, and those of the next longer value are
 * detached, the more so where they leap.
 */
function detachmentOf(note: Note, runningMs: number): number {
  const { lengthMs } = note;
  const isWalking = ramp(lengthMs / runningMs, 1.2, 1.7) * ramp(lengthMs, 750, 420);
  return movesByStep(note) ? 0.7 * isWalking : isWalking;
}

/** From 0 to 1. Quick chords, repeated notes and accompanying notes are played from the wrist. */
function lightnessOf({ lengthMs, key, previous, next, handChord, above }: Note): number {
  const isRepeated = previous?.key === key || next?.key === key;
  const reasons =
    (handChord.notes.length > 1 ? 0.4 : 0) + (isRepeated ? 0.3 : 0) + (above > 0 ? 0.3 : 0);
  return reasons * ramp(lengthMs, 110, 200) * ramp(lengthMs, 650, 450);
}

/** How long a key stays down after its voice's next note. Below 0, it is released before it. */
function overlapOf({ next, key, chord, handChord }: Note, liveliness: number): number {
  if (!next || handChord.restMs > 1) return 0;
  const move = Math.abs(next.key - key);
  const changesChord = handChord.notes.length > 1 && next.handChord.notes.length > 1;
  if (move === 0 || move > REACH || changesChord) return -TRAVEL_MS;
  // A written pedal goes down on the beat, and would catch a note that overlaps it.
  if (next.chord.pedal === 'written') return 0;
  const isBrokenChord = move > 2 && move < 10 && next.chord.harmony === chord.harmony;
  if (isBrokenChord && liveliness < 1) {
    return NEAR_OVERLAP_MS + (1 - liveliness) * BROKEN_CHORD_OVERLAP_MS;
  }
  return move <= 5 ? NEAR_OVERLAP_MS : LEAP_OVERLAP_MS;
}
