import { indexAt } from '../../runtime/index-at';
import { inSteps, type Steps } from '../../runtime/steps';
import { LOWEST_MUSICAL_KEY } from '../message';
import { PROGRAM_NAMES } from '../names/program-names';
import type { Band } from '../profile';
import type { Part, Score } from '../score';

/** Strikes that are this close together are one chord, and a syllable this close is sung to them. */
const TOGETHER_MS = 40;
/** Tunes lie around the C above middle C, and seldom much more than an octave from it. */
const TUNE_KEY = 72;
const TUNE_SPREAD_BELOW = 11;
const TUNE_SPREAD_ABOVE = 20;
const BASS_FAMILY = 4;
/** A part counts as playing for this long after each of its notes begins. */
const PLAYING_MS = 1000;
const NAMES_MELODY =
  /melod|vocal|\bvox\b|\bvoice\b|\blead\b|\bsolo\b|sopran|\btune\b|canto|gesang/i;
const NAMES_BACKING = /back|harmon|counter|\bbg|echo|\b(2|ii|2nd)\b/i;

interface Line {
  readonly part: Part;
  noteCount: number;
  chordCount: number;
  /** How many of its chords or single notes fall on a syllable of the lyrics. */
  sungCount: number;
  /** How often it moves by one or two semitones, as tunes do and accompaniments seldom do. */
  stepCount: number;
  keySum: number;
  velocitySum: number;
  playingMs: number;
  lastKey: number;
  lastMs: number;
}

/**
 * The parts that stay on the keys when the band goes elsewhere: the piano's, or else the melody.
 * The score's channel volumes must have been folded in, so that a silenced guide is passed over.
 */
export function* leadPartsOf(score: Score, band: Band): Steps<Part['id'][]> {
  const pitched = score.parts.filter(({ kind, noteCount }) => kind !== 'drums' && noteCount > 0);
  const pianos = pitched.filter(({ kind }) => kind === 'piano');
  // Music for one instrument, such as an organ or a choir, has no band that could be left out.
  const isSolo = score.parts.every(
    ({ kind, program }) => kind !== 'drums' && program === pitched[0]?.program,
  );
  if (band === 'keys' || (band === 'off' && isSolo)) return pitched.map(({ id }) => id);
  if (pianos.length > 0) return pianos.map(({ id }) => id);

  const lines = yield* linesOf(score, pitched);
  const ranked = lines.map((line) => ({ id: line.part.id, likeness: likenessToMelody(line) }));
  return ranked
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, 1)
    .map(({ id }) => id);
}

function* linesOf(score: Score, parts: readonly Part[]): Steps<Line[]> {
  const { timesMs, messages, tracks, texts } = score;
  const syllablesMs = texts
    .filter(({ kind, atMs }) => kind === 'lyric' || (kind === 'text' && atMs > 0))
    .map(({ atMs }) => atMs);
  const lines = new Map(parts.map((part) => [part.id, emptyLine(part)]));

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const key = (message >> 8) & 0x7f;
      if (message >> 20 !== 0x9 || (message & 0x7f) === 0 || key < LOWEST_MUSICAL_KEY) continue;
      const line = lines.get((tracks[index]! << 4) | ((message >> 16) & 0x0f));
      if (!line) continue;
      line.noteCount++;
      line.keySum += key;
      line.velocitySum += message & 0x7f;

      const timeMs = timesMs[index]!;
      if (timeMs - line.lastMs < TOGETHER_MS) continue;
      const interval = Math.abs(key - line.lastKey);
      const syllableMs = syllablesMs[indexAt(syllablesMs, timeMs - TOGETHER_MS)] ?? Infinity;
      line.chordCount++;
      if (interval === 1 || interval === 2) line.stepCount++;
      if (syllableMs < timeMs + TOGETHER_MS) line.sungCount++;
      line.playingMs += Math.min(timeMs - line.lastMs, PLAYING_MS);
      line.lastKey = key;
      line.lastMs = timeMs;
    }
  });
  return [...lines.values()].filter(({ noteCount }) => noteCount > 0);
}

const emptyLine = (part: Part): Line => ({
  part,
  noteCount: 0,
  chordCount: 0,
  sungCount: 0,
  stepCount: 0,
  keySum: 0,
  velocitySum: 0,
  playingMs: 0,
  lastKey: -Infinity,
  lastMs: -Infinity,
});

/** A melody is one note at a time, in a singer's range, loud, mostly by step, and seldom absent. */
function likenessToMelody(line: Line): number {
  const { part, noteCount, chordCount } = line;
  const distance = line.keySum / noteCount - TUNE_KEY;
  const spread = distance < 0 ? TUNE_SPREAD_BELOW : TUNE_SPREAD_ABOVE;
  return (
    (chordCount / noteCount) ** 2 *
    Math.exp(-((distance / spread) ** 2)) *
    (line.velocitySum / noteCount) *
    (1 + (3 * line.stepCount) / chordCount) *
    line.playingMs *
    (1 + 8 * (line.sungCount / chordCount) ** 4) *
    (NAMES_MELODY.test(part.name) && !NAMES_BACKING.test(part.name) && !isGeneric(part) ? 5 : 1) *
    (part.program >> 3 === BASS_FAMILY ? 0.1 : 1)
  );
}

/** "Voice Oohs" and "Square Lead" are only the names of programs. */
const isGeneric = ({ name, program }: Part): boolean => name.startsWith(PROGRAM_NAMES[program]!);
