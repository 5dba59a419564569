import type { Score } from '../../../music/score';
import { readableWordsOf, type Line } from '../../../music/words/words';
import { useSetting } from '../../app-context';
import { useCurrentSong, usePlayer } from '../use-player';

const NO_LINES: readonly Line[] = [];
/** Several views ask for the same song's words, which are read only once. */
const linesByScore = new WeakMap<Score, readonly Line[]>();

function linesOf(score: Score | undefined): readonly Line[] {
  if (!score) return NO_LINES;
  if (!linesByScore.has(score)) linesByScore.set(score, readableWordsOf(score));
  return linesByScore.get(score)!;
}

/** The current song's words, and whether they take the roll's place. */
export function useWords() {
  const score = usePlayer((now) => now.score);
  const lines = linesOf(score);
  const song = useCurrentSong();
  // While a carol loads, its record says what to expect, so the roll does not flash up first.
  const hasWords = score ? lines.length > 0 : !!song?.verses?.withWords;
  const showWords = useSetting('showWords');
  return { lines, hasWords, areShown: showWords && hasWords };
}
