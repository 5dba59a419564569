import { textOf } from '../../../src/music/words/syllables';
import type { Verse } from './underlay';

/** People go on typing past a first line as short as "Holy, holy, holy!". */
const FEWEST_WORDS = 6;

/** The first line or lines of a song, by which people search for it. */
export function openingWordsOf(lines: readonly Verse[] = []): string {
  const words: string[] = [];
  for (const line of lines) {
    if (words.length < FEWEST_WORDS) words.push(...textOf(line).trim().split(' '));
  }
  return words.join(' ').replace(/\P{L}+$/u, '');
}
