import type { Term } from './query';
import { standardWord } from './search-words';
import type { WordMatch } from './word-matches';

/** What is known of each song, by its number. */
export interface RankedSongs {
  readonly ids: string[];
  /** The words of all its names and labels, with a bar before and after each: `| air | j s bach |`. */
  readonly texts: string[];
  readonly popularity: number[];
  readonly workIds: (string | undefined)[];
}

/** A song whose text has this phrase gains these points. */
interface Phrase {
  readonly text: string;
  readonly points: number;
}

const POINTS = {
  word: 40,
  /** A word gains this for each halving of the number of songs that have it. */
  rarity: 4,
  neighbours: 24,
  wholeName: 14,
  /** This is added where the whole name is the song's own title, with which its text begins. */
  ownTitle: 4,
  impliedMajor: 14,
  popularity: 10,
};

/** Movements are put back in their own order among this many of the first results. */
const MOST_IN_WORK_ORDER = 200;

/** The points for having a word of the query, which are more for a rare one. */
export function weightOf(matches: readonly WordMatch[], songCount: number): number {
  const matching = matches.reduce((count, { entry }) => count + entry.songs.length, 1);
  return POINTS.word + POINTS.rarity * Math.max(0, Math.log2(songCount / matching));
}

/** Words that stand together in the query should do so in the song: "No. 2", "E minor". */
export function phrasesOf(terms: readonly Term[], matches: readonly WordMatch[][]): Phrase[] {
  // A misspelled or half-typed word stands for the word that it most likely means.
  const words = terms.map(({ word, need, isLast }, at) => {
    const meant = need === 'linking' ? undefined : matches[at]![0]?.entry.word;
    if (isLast && meant !== word && meant?.startsWith(word)) return word;
    return `${meant ?? standardWord(word)} `;
  });
  const phrases = words
    .slice(1)
    .map((word, at) => ({ text: ` ${words[at]}${word}`, points: POINTS.neighbours }))
    // Whether "in" follows "prelude" tells nothing, as titles put the key in different places.
    .filter((_, at) => terms[at + 1]!.need !== 'linking');
  if (words.join('').length > 3)
    phrases.push({ text: `| ${words.join('')}|`, points: POINTS.wholeName });
  const bareKey = /\bin ([a-g] (flat |sharp )?)(?!flat|sharp|major|minor)/.exec(words.join(''));
  if (bareKey) phrases.push({ text: ` ${bareKey[1]}major `, points: POINTS.impliedMajor });
  return phrases;
}

/** The ids of `found`, the best first. Equals keep their order. */
export function rank(
  found: readonly number[],
  wordPoints: Uint16Array,
  phrases: readonly Phrase[],
  { ids, texts, popularity, workIds }: RankedSongs,
): string[] {
  const count = found.length;
  for (const { text, points } of phrases) {
    for (let index = 0; index < count; index++) {
      const at = texts[found[index]!]!.indexOf(text);
      if (at >= 0) wordPoints[found[index]!]! += at === 0 ? points + POINTS.ownTitle : points;
    }
  }

  // Sorting with a comparison would take a phone too long, so each number of points has a bucket.
  const buckets: (number[] | undefined)[] = [];
  const perPopularity = POINTS.popularity;
  for (let index = 0; index < count; index++) {
    const song = found[index]!;
    (buckets[wordPoints[song]! + perPopularity * popularity[song]!] ??= []).push(song);
  }
  const ranked = ([] as number[]).concat(...buckets.filter((bucket) => !!bucket).reverse());

  // Play on a row queues the rest of the list, so a sonata's movements must not go by their fame.
  const isSameWork = (a: number, b: number): boolean =>
    workIds[a] !== undefined && workIds[a] === workIds[b] && wordPoints[a] === wordPoints[b];
  for (let from = 0, to = 1; from < Math.min(count, MOST_IN_WORK_ORDER); from = to++) {
    while (to < count && isSameWork(ranked[from]!, ranked[to]!)) to++;
    if (to > from + 1)
      ranked.splice(from, to - from, ...ranked.slice(from, to).sort((a, b) => a - b));
  }
  return ranked.map((song) => ids[song]!);
}
