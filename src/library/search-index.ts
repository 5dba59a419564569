import {
  AGAIN,
  isNumber,
  NUMERALS,
  singularOf,
  withNumerals,
  wordsToFind,
  wordsToIndex,
} from './search-words';

const SHORTEST_STEM = 5;

const isShort = (word: string): boolean => word.length <= 2 && word.charCodeAt(0) < 128;

/** One bit for each song, in the order in which they were added. */
type Matches = Int32Array;

/**
 * Finds the songs that have every word of a query, in any order. A query's word is looked for in
 * one string of all distinct words, where the engine's own `indexOf` does the scanning.
 */
export class SearchIndex {
  private readonly ids: string[] = [];
  private readonly songsByWord = new Map<string, number[]>();
  private readonly songsByWordEnd = new Map<number, number[]>();
  /** Each word between two line breaks. Joined when it is first needed. */
  private vocabulary?: string;
  private vocabularyLength = 0;

  add(id: string, ...texts: (string | undefined)[]): void {
    const song = this.ids.push(id) - 1;
    for (const word of texts.flatMap((text) => (text ? wordsToIndex(text) : []))) {
      const songs = this.songsByWord.get(word);
      if (songs) songs.push(song);
      else this.addWord(word, [song]);
    }
  }

  find(query: string): string[] {
    const found = this.withAll(wordsToFind(query));
    if (found.length > 0) return found;
    const reworded = withNumerals(query);
    return reworded === query ? found : this.withAll(wordsToFind(reworded));
  }

  /**
   * Numbers and single letters are taken as whole words: "op 10 no 1" is not No. 12, nor "c major"
   * Chopin's D major. Only if that finds nothing are they taken as words still being typed.
   */
  private withAll(words: readonly string[]): string[] {
    const exact = words.filter(
      (word) => isNumber(word) || NUMERALS.includes(word) || (isShort(word) && word.length === 1),
    );
    let sure: Matches | undefined;
    for (const word of words) {
      if (!exact.includes(word)) sure = this.narrow(sure, this.songsLike(word));
    }

    const whole = exact.map((word) => this.songsByWord.get(word) ?? []);
    const found = this.idsOf(whole.reduce((soFar, songs) => this.narrow(soFar, [songs]), sure));
    if (found.length > 0) return found;

    const begun = exact.map((word, at) => {
      if (isNumber(word) && word !== words[words.length - 1]) return [whole[at]!];
      // The "2" of "op 27 no 2" must not be satisfied by the 27.
      const others = whole.filter((songs) => songs !== whole[at]);
      return this.lookUp(`\n${word.replace(AGAIN, '')}`).filter((songs) => !others.includes(songs));
    });
    return this.idsOf(begun.reduce((soFar, lists) => this.narrow(soFar, lists), sure));
  }

  private addWord(word: string, songs: number[]): void {
    this.vocabulary = undefined;
    this.vocabularyLength += word.length + 1;
    this.songsByWord.set(word, songs);
    this.songsByWordEnd.set(this.vocabularyLength, songs);
  }

  private songsLike(word: string): number[][] {
    // Two letters occur inside too many words to mean anything there.
    if (isShort(word)) return this.lookUp(`\n${word}`);
    const lists = this.lookUp(word);
    const singular =
      word.length > 3 && word.endsWith('s') && this.songsByWord.get(singularOf(word));
    if (singular) lists.push(singular);
    if (lists.length > 0 || word.length <= SHORTEST_STEM) return lists;
    // No song has the word, so it may have another ending: "Rachmaninov", "Claire de Lune".
    return this.lookUp(`\n${word.slice(0, Math.max(SHORTEST_STEM, word.length - 2))}`);
  }

  /** The songs of each word that holds `fragment`. */
  private lookUp(fragment: string): number[][] {
    const vocabulary = (this.vocabulary ??= `\n${[...this.songsByWord.keys()].join('\n')}\n`);
    const lists: number[][] = [];
    for (let at = vocabulary.indexOf(fragment); at >= 0; at = vocabulary.indexOf(fragment, at)) {
      at = vocabulary.indexOf('\n', at + 1);
      lists.push(this.songsByWordEnd.get(at)!);
    }
    return lists;
  }

  /** Those of `soFar` that are in any of the lists. */
  private narrow(soFar: Matches | undefined, lists: readonly number[][]): Matches {
    const matches = new Int32Array((this.ids.length + 31) >> 5);
    for (const songs of lists) {
      for (let at = songs.length - 1; at >= 0; at--) {
        const song = songs[at]!;
        matches[song >> 5]! |= 1 << song;
      }
    }
    if (soFar) for (let at = matches.length - 1; at >= 0; at--) matches[at]! &= soFar[at]!;
    return matches;
  }

  private idsOf(matches: Matches = new Int32Array()): string[] {
    const { ids } = this;
    const found: string[] = [];
    for (let at = 0, end = matches.length; at < end; at++) {
      for (let bits = matches[at]!, song = at << 5; bits !== 0; bits >>>= 1, song++) {
        if (bits & 1) found.push(ids[song]!);
      }
    }
    return found;
  }
}
