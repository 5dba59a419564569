import { clamp } from '../../../runtime/clamp';
import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { type Chord, type HandChord, type Phrase, RIGHT } from './piece';

const SHORTEST_PHRASE_MS = 2500;
/** Weaker signs of a new phrase are ignored. */
const LEAST_EVIDENCE = 0.25;
/** A cadence speaks for a new phrase that begins within this time of it. */
const AFTER_CADENCE_MS = 2500;

/**
 * Divides the piece into phrases. One begins after a long note or a rest in the melody, after a
 * cadence, and where an earlier passage comes again.
 */
export function* findPhrases(chords: readonly Chord[], endMs: number): Steps {
  const starts = [{ chord: chords[0]!, evidence: Infinity }];
  let cadence: Chord | undefined;
  yield* forEach(chords, (chord, index) => {
    if (index === 0) return;
    const melody = chord.hands[RIGHT];
    let evidence = 0.45 * Math.min(1.5, chords[index - 1]!.restMs / 500);
    if (melody) {
      evidence += breakBefore(melody) + 0.5 * Math.min(1, chord.repeatLengthMs / 8000);
      if (cadence && chord.atMs - cadence.atMs < AFTER_CADENCE_MS)
        evidence += 0.4 * cadence.cadence;
      cadence = undefined;
    }
    // Where the music runs on through a cadence, the new phrase begins on its arrival.
    if (melody && melody.gapMs < 300) evidence += 0.5 * chord.cadence;
    else if (chord.cadence > 0) cadence = chord;
    if (evidence < LEAST_EVIDENCE || index === chords.length - 1) return;

    const rival = starts[starts.length - 1]!;
    if (chord.atMs - rival.chord.atMs >= SHORTEST_PHRASE_MS) starts.push({ chord, evidence });
    else if (evidence > rival.evidence) starts[starts.length - 1] = { chord, evidence };
  });

  yield* forEach(starts, ({ chord, evidence }, index) => {
    const next = starts[index + 1];
    const phrase: Phrase = {
      fromMs: chord.atMs,
      toMs: next?.chord.atMs ?? endMs,
      opening: Math.min(1, evidence),
      closure: Math.min(1, next?.evidence ?? 1),
    };
    const until = next?.chord.index ?? chords.length;
    for (let at = chord.index; at < until; at++) chords[at]!.phrase = phrase;
  });
}

/** How much the melody's last note stands out by its length, and by a rest after it. */
function breakBefore({ previous: last, gapMs, next }: HandChord): number {
  if (!last) return 0.6;
  if (last.gapMs < 250) return 0;
  const before = last.previous ?? last;
  const aroundMs =
    (before.gapMs + (before.previous ?? before).gapMs + gapMs + (next?.gapMs ?? gapMs)) / 4;
  const length = clamp(Math.log2(last.gapMs / aroundMs) / 2, 0, 1) * Math.min(1, last.gapMs / 900);
  return 0.5 * length + 0.25 * Math.min(1, last.restMs / 400);
}
