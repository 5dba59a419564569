import { clamp } from '../../runtime/clamp';
import { textOf, type Syllable } from './syllables';

// These lengths are in characters.
const BEST_LENGTH = 32;
const LENGTH_TOLERANCE = 14;
const LONGEST_LINE = 60;
/** A break must have at least this much in its favour, unless the line would be too long. */
const COST_OF_BREAK = 2;
const COST_OF_BREAK_IN_WORD = 100;
/** A rest this long always ends a line. */
const INTERLUDE_MS = 6000;

/** What it costs to begin a line at each syllable. Capitals, punctuation and long notes help. */
function costsOfBreaks(syllables: readonly Syllable[]): number[] {
  const gapsMs = syllables.map(({ atMs }, index) => atMs - (syllables[index - 1]?.atMs ?? atMs));
  const usualGapMs = Math.max(1, [...gapsMs].sort((a, b) => a - b)[gapsMs.length >> 1]!);
  return syllables.map(({ text }, index) => {
    const before = syllables[index - 1]?.text ?? '';
    const gapMs = gapsMs[index]!;
    if (/[\w'’\u00c0-\u052f]$/.test(before)) return COST_OF_BREAK_IN_WORD;
    if (gapMs >= INTERLUDE_MS) return -COST_OF_BREAK_IN_WORD;
    const letter = text.replace(/^["'“‘(]+/, '').charAt(0);
    const capital = letter === letter.toLowerCase() ? 0 : 2;
    const punctuation = /[.!?;:。！？]\W*$/.test(before) ? 1.5 : /[,，、]\W*$/.test(before) ? 1 : 0;
    return COST_OF_BREAK - capital - punctuation - clamp(Math.log2(gapMs / usualGapMs), -1, 3);
  });
}

export const fitsOnOneLine = (syllables: readonly Syllable[]): boolean =>
  textOf(syllables).length <= LONGEST_LINE;

/** Divides a run of syllables into lines that read as verse. */
export function breakLines<Sung extends Syllable>(syllables: readonly Sung[]): (readonly Sung[])[] {
  const breakCosts = costsOfBreaks(syllables);
  // For the first `end` syllables: the least total cost, and where the last line then starts.
  const totals = new Float64Array(syllables.length + 1).fill(Infinity, 1);
  const starts = new Uint32Array(syllables.length + 1);
  for (let end = 1; end <= syllables.length; end++) {
    let length = 0;
    for (let start = end - 1; start >= 0; start--) {
      length += syllables[start]!.text.length;
      if (length > LONGEST_LINE && start < end - 1) break;
      const lengthCost = ((length - BEST_LENGTH) / LENGTH_TOLERANCE) ** 2;
      const total = totals[start]! + breakCosts[start]! + lengthCost;
      if (total < totals[end]!) {
        totals[end] = total;
        starts[end] = start;
      }
    }
  }
  const lines: Sung[][] = [];
  for (let end = syllables.length; end > 0; end = starts[end]!) {
    lines.push(syllables.slice(starts[end], end));
  }
  return lines.reverse();
}
