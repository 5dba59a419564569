import type { Steps } from '../../../runtime/steps';
import { quartersAt } from '../../beats';
import type { Score } from '../../score';
import type { Section } from '../sections';
import { findBarShifts } from './bar-lines';
import { findCadences } from './cadences';
import { groupIntoChords } from './chords';
import { assignHands } from './hands';
import { findHarmonies } from './harmony';
import { placeInBars } from './metre';
import { findPhrases } from './phrases';
import type { Piece } from './piece';
import { findPulses } from './pulses';
import { findRepeats } from './repeats';
import { findSolo } from './solo';
import { findSubject } from './subject';
import { textureOf } from './texture';
import { findTonalities } from './tonality';
import { linkVoices } from './voices';

const WRITTEN_TOGETHER_MS = 12;
const PLAYED_TOGETHER_MS = 45;

interface Reading {
  readonly speed: number;
  readonly isOffGrid: boolean;
}

/** Reads a section as a pianist would before playing it. Each step builds on those before it. */
export function* analyse(score: Score, section: Section, reading: Reading): Steps<Piece> {
  const piece = yield* analyseRhythm(score, section, reading);
  const { chords, notes, endMs } = piece;
  yield* findHarmonies(chords);
  yield* findTonalities(chords);
  yield* findCadences(chords);
  yield* findRepeats(chords);
  yield* findSubject(chords);
  yield* findSolo(notes);
  yield* findPhrases(chords, endMs);
  return piece;
}

/** The first half of the analysis: hands, chords, voices and beats, but no harmony or phrases yet. */
export function* analyseRhythm(
  score: Score,
  section: Section,
  { speed, isOffGrid }: Reading,
): Steps<Piece> {
  const { endMs } = section;
  yield* assignHands(section.notes);
  const { chords, notes } = yield* groupIntoChords(section.notes, {
    togetherMs: isOffGrid ? PLAYED_TOGETHER_MS : WRITTEN_TOGETHER_MS,
    endMs,
    quartersAt: (timeMs) => quartersAt(score, timeMs * speed),
  });
  yield* linkVoices(chords);
  yield* placeInBars(chords, score, yield* findBarShifts(chords, score));
  const pulses = yield* findPulses(chords, score);
  const texture = yield* textureOf(chords, endMs);
  const finalChordMs = section.isLast ? chords[chords.length - 1]!.atMs : Infinity;
  return { notes, chords, pulses, texture, startMs: chords[0]!.atMs, endMs, finalChordMs };
}
