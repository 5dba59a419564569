import { indexAt } from '../../runtime/index-at';
import type { Score } from '../score';
import { breakLines, fitsOnOneLine } from './break-lines';
import { isRemark } from './remarks';
import { sungTexts } from './sung-texts';
import { hasLineMark, hasWholeWords, markedLines, textOf, type Syllable } from './syllables';

/** A line stays up this long after its last syllable, unless the next line begins sooner. */
const LAST_SYLLABLE_MS = 3000;

export interface Line {
  readonly atMs: number;
  /** When the line gives way to the next one. */
  readonly endMs: number;
  /** The texts of the syllables, joined. */
  readonly text: string;
  readonly syllables: readonly Syllable[];
}

export interface PlaceInWords {
  /** The line that is being sung or is sung next. After the last line it stays on that one. */
  readonly lineIndex: number;
  /** The syllable of that line that was begun last, or -1 before the line begins. */
  readonly syllableIndex: number;
}

/** The words of a song, in the score's own time. It is empty if the score has none. */
export function wordsOf(score: Pick<Score, 'texts' | 'firstNoteMs'>): Line[] {
  return linesOf(sungTexts(score));
}

/** It is `wordsOf`, but empty if the syllables cannot be joined into words, as in "my Sav ior". */
export function readableWordsOf(score: Pick<Score, 'texts' | 'firstNoteMs'>): Line[] {
  const events = sungTexts(score);
  return hasWholeWords(events) ? linesOf(events) : [];
}

function linesOf(events: readonly Syllable[]): Line[] {
  const marked = markedLines(events);
  const hasOwnLines = marked.length > 1 || events.some(hasLineMark);
  const lines = marked
    .flatMap((line) => (hasOwnLines && fitsOnOneLine(line) ? [line] : breakLines(line)))
    .filter((syllables) => !isRemark(textOf(syllables)));
  return lines.map((sung, index) => {
    const last = sung[sung.length - 1]!;
    const syllables = [...sung.slice(0, -1), { ...last, text: last.text.trimEnd() }];
    const nextMs = lines[index + 1]?.[0]!.atMs ?? Infinity;
    const endMs = Math.min(last.atMs + LAST_SYLLABLE_MS, nextMs);
    return { atMs: sung[0]!.atMs, endMs, text: textOf(syllables), syllables };
  });
}

/** Makes a function that finds a position among the lines, which must not be empty. */
export function followWords(lines: readonly Line[]): (positionMs: number) => PlaceInWords {
  const endsMs = lines.map((line) => line.endMs);
  return (positionMs) => {
    let lineIndex = indexAt(endsMs, positionMs);
    while (endsMs[lineIndex] === positionMs) lineIndex++;
    lineIndex = Math.min(lineIndex, lines.length - 1);
    const begun = lines[lineIndex]!.syllables.filter(({ atMs }) => atMs <= positionMs);
    return { lineIndex, syllableIndex: begun.length - 1 };
  };
}
