import { termsOf, type Term } from './query';
import { phrasesOf, rank, weightOf, type RankedSongs } from './ranking';
import { abbreviationsOf, standardWord, withFlatsSpelled, wordsOf } from './search-words';
import { Vocabulary, type WordEntry } from './vocabulary';
import { matchesOf, type WordMatch } from './word-matches';

/** What a song can be found by. */
export interface Searchable {
  readonly id: string;
  /** Its title, and whatever else it is called. */
  readonly names: readonly (string | undefined)[];
  /** The forms of its composer's name. */
  readonly composers: readonly (string | undefined)[];
  /** What it has in common with many others, such as its genre, key, season or folder. */
  readonly labels: readonly (string | undefined)[];
  /** From 0 to 4. Of songs that match equally well, the more popular comes first. */
  readonly popularity: number;
  readonly workId?: string;
}

export interface Found {
  /** The best match comes first. */
  readonly ids: readonly string[];
  /** How many of the query's words these songs lack. No song lacks fewer. */
  readonly missingWords: number;
  /** They have every word, and none was taken for a misspelling. */
  readonly isExact: boolean;
}

export const NOTHING_FOUND: Found = { ids: [], missingWords: Infinity, isExact: false };

/** "mozart" means the composer before it means Clementi's "Mozart Waltz". */
const COMPOSER_FACTOR = 1.5;
const GENERAL_WORD_FACTOR = 0.2;
const SHORTEST_JOINED_WORD = 3;

function placesOf(value: number, values: Uint8Array): number[] {
  const places: number[] = [];
  for (let at = values.indexOf(value); at >= 0; at = values.indexOf(value, at + 1)) places.push(at);
  return places;
}

/** Finds songs by the words of a query, in any order, and ranks them. */
export class SearchIndex {
  private readonly vocabulary = new Vocabulary();
  private readonly songs: RankedSongs = { ids: [], texts: [], popularity: [], workIds: [] };
  /** Composers and labels come again and again, so each is split into words only once. */
  private readonly commonTexts = new Map<string, ReturnType<SearchIndex['read']>>();

  /** A screen asks again whenever the library changes, and a typed space changes no word. */
  private last?: { readonly words: string; readonly found: Found };

  add({ id, names, composers, labels, popularity, workId }: Searchable): void {
    const { songs, commonTexts } = this;
    const song = songs.ids.push(id) - 1;
    this.last = undefined;
    let phrases = '|';
    const note = (list: number[]) => list[list.length - 1] === song || list.push(song);
    for (const texts of [names, composers, labels]) {
      for (const text of texts) {
        if (!text) continue;
        const read = commonTexts.get(text) ?? this.read(text);
        if (texts !== names) commonTexts.set(text, read);
        phrases += ` ${read.phrase} |`;
        for (const entry of read.entries) {
          note(entry.songs);
          if (texts === composers) note(entry.composerOf);
        }
      }
    }
    songs.texts.push(phrases);
    songs.popularity.push(popularity);
    songs.workIds.push(workId);
  }

  /** Only if no song has every word does it take real words for misspellings, or leave words out. */
  find(query: string): Found {
    const terms = termsOf(query);
    if (terms.length === 0) return NOTHING_FOUND;
    const words = terms.map(({ word }) => word).join(' ');
    if (this.last?.words !== words) {
      const strict = this.findTerms(terms, false);
      this.last = {
        words,
        found: strict.missingWords === 0 ? strict : this.findTerms(terms, true),
      };
    }
    return this.last.found;
  }

  private read(text: string): { phrase: string; entries: WordEntry[] } {
    const phrase = withFlatsSpelled(wordsOf(text).map(standardWord).join(' '));
    const words = phrase ? phrase.split(' ').concat(abbreviationsOf(phrase)) : [];
    return { phrase, entries: words.map((word) => this.vocabulary.getOrAdd(word)) };
  }

  private findTerms(terms: readonly Term[], forgiving: boolean): Found {
    const songCount = this.songs.ids.length;
    const points = new Uint16Array(songCount);
    const wordCounts = new Uint8Array(songCount);
    const lastTermOf = new Uint8Array(songCount);

    const matchesByTerm = terms.map((term) => this.matchesOf(term, forgiving));
    matchesByTerm.forEach((matches, at) => {
      const { need } = terms[at]!;
      const weight = weightOf(matches, songCount) * (need === 'general' ? GENERAL_WORD_FACTOR : 1);
      const isRequired = need === 'required';
      // A song gets a term's points once, for the likeliest match that it has.
      const credit = (songs: readonly number[], gain: number): void => {
        for (let index = 0, end = songs.length; index < end; index++) {
          const song = songs[index]!;
          if (lastTermOf[song]! > at) continue;
          lastTermOf[song] = at + 1;
          points[song]! += gain;
          if (isRequired) wordCounts[song]!++;
        }
      };
      for (const { entry, quality } of matches) {
        const isName = entry.word.length > 1;
        if (isName) credit(entry.composerOf, Math.round(weight * quality * COMPOSER_FACTOR));
        credit(entry.songs, Math.round(weight * quality));
      }
    });

    const required = terms.filter(({ need }) => need === 'required').length;
    const fewest = forgiving ? Math.max(1, Math.floor(required / 2)) : required;
    for (let count = required; count >= fewest; count--) {
      const found = placesOf(count, wordCounts);
      if (found.length === 0) continue;
      const ids = rank(found, points, phrasesOf(terms, matchesByTerm), this.songs);
      const isExact = count === required && !matchesByTerm.some(([best]) => best?.isMisspelled);
      return { ids, missingWords: required - count, isExact };
    }
    return NOTHING_FOUND;
  }

  private matchesOf(term: Term, forgiving: boolean): WordMatch[] {
    const matches = matchesOf(term, this.vocabulary, forgiving);
    const isKnown = term.need !== 'required' || matches[0]?.entry.word.includes(term.word);
    const songs = isKnown ? [] : this.withWordsJoinedAs(term.word);
    if (songs.length === 0) return matches;
    return [{ entry: { word: term.word, songs, composerOf: [] }, quality: 1 }, ...matches];
  }

  /** The songs with words that give `typed` when run together, as in "jinglebells". */
  private withWordsJoinedAs(typed: string): number[] {
    const found: number[] = [];
    for (let length = SHORTEST_JOINED_WORD; length < typed.length; length++) {
      const opening = `${typed.slice(0, length)} ${typed[length]}`;
      for (const song of this.vocabulary.get(typed.slice(0, length))?.songs ?? []) {
        const text = this.songs.texts[song]!;
        if (text.includes(opening) && text.replace(/ /g, '').includes(typed)) found.push(song);
      }
    }
    return found;
  }
}
