import { barsOf, metreAt, quartersAt } from '../../src/music/beats';
import { readScore } from '../../src/music/read-score';
import type { Score, TimedText } from '../../src/music/score';
import { hymnOf, verseDetailsOf } from '../../src/music/verses/hymn';
import { markerOf } from '../../src/music/verses/sections';
import type { VerseDetails } from '../../src/music/verses/verse-choice';
import { writeOutVerses } from '../../src/music/verses/with-verses';
import { clamp } from '../../src/runtime/clamp';
import { atOnce } from '../../src/runtime/steps';
import { writeScore } from '../midi/write-score';
import { lastPhraseOf } from './last-phrase';
import type { CatalogPiece } from './write-catalog';

const WORDLESS_TUNE_MS = 120_000;
const MOST_WORDLESS_VERSES = 8;
/** These are filed among the hymns, but are sung only once. */
const SUNG_ONCE =
  /^(Gloria Patri|Magnificat|The Lord Bless You|Receive the Body|The Wise Thief|O How Amiable)/i;

export interface FileInVerses {
  readonly midi: Uint8Array;
  readonly verses: VerseDetails;
}

/** How many verses of a tune with no words make about two minutes. */
export const wordlessVerses = (verseMs: number): number =>
  clamp(Math.round(WORDLESS_TUNE_MS / verseMs), 1, MOST_WORDLESS_VERSES);

/**
 * Writes out `count` verses of a score whose first verse is marked. Where no introduction is marked,
 * the tune's last phrase serves.
 */
export function inVerses(score: Score, count: number): FileInVerses {
  const marked = hymnOf(score)!;
  const hymn = { ...marked, introduction: marked.introduction ?? lastPhraseOf(marked.verse) };
  const midi = writeScore(atOnce(writeOutVerses(score, hymn, { verses: count })));
  return { midi, verses: verseDetailsOf(readScore(midi))! };
}

/** Marks the whole of a score, from its first note, as the first verse. */
function asOneVerse(score: Score): Score {
  const marker: TimedText = {
    atMs: score.firstNoteMs,
    kind: 'marker',
    track: 0,
    text: markerOf(1),
  };
  // The verse may begin in the middle of a bar, so the next bar line is stated.
  const start = quartersAt(score, score.firstNoteMs);
  const atQuarters = barsOf(score).find((bar) => bar.atQuarters >= start)?.atQuarters ?? start;
  const metres = [...score.metres, { ...metreAt(score, atQuarters), atQuarters }];
  return {
    ...score,
    texts: [marker, ...score.texts.filter(({ kind }) => kind === 'lyric')],
    metres: metres.sort((a, b) => a.atQuarters - b.atQuarters),
  };
}

/** Repeats a hymn or a carol whose source has its tune only once. Any other piece stays as it is. */
export function withTuneRepeated(piece: CatalogPiece): CatalogPiece {
  const isCarol = piece.genre === 'Folk' && piece.tags?.includes('christmas');
  if (piece.verses || SUNG_ONCE.test(piece.title)) return piece;
  if (piece.genre !== 'Hymns' && piece.period !== 'hymn' && !isCarol) return piece;
  const score = readScore(piece.midi);
  const speed = (piece.suggestedTempoPct ?? 100) / 100;
  const count = wordlessVerses((score.durationMs - score.firstNoteMs) / speed);
  // Creative Commons licenses require any change to be stated.
  const attribution = piece.attribution?.replace(/( License: .*)?$/, ' Set out in verses.$1');
  return { ...piece, ...inVerses(asOneVerse(score), count), attribution };
}
