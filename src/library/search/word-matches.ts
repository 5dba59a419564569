import type { Term } from './query';
import { isNumber } from './search-words';
import type { Vocabulary, WordEntry } from './vocabulary';

/** A word of the songs that a word of the query may mean. */
export interface WordMatch {
  readonly entry: WordEntry;
  /** How likely it is to be meant, from 0 to 1. */
  readonly quality: number;
  readonly isMisspelled?: true;
}

const QUALITY = {
  whole: 1,
  otherNumberForm: 0.8,
  start: 0.75,
  /** Each error takes `perError` from this. */
  misspelled: 0.85,
  misspelledStart: 0.6,
  perError: 0.15,
  inside: 0.45,
  startOfNumber: 0.3,
};

/**
 * Gives "nocturne" for "nocturnes", "waltz" for "waltzes" and "chopin" for "chopin's". A singular
 * gives its plural.
 */
function otherFormOf(word: string): string {
  const singular = word.replace(/ies$/, 'y').replace(/(ch|z)es$|s$/, '$1');
  return singular === word ? `${word}s` : singular;
}

/** Only the nearest spellings count, so that "motzart" finds Mozart and nothing more. */
function misspellingsOf(word: string, vocabulary: Vocabulary): WordMatch[] {
  const matches = vocabulary
    .resembling(word)
    .filter(({ entry }) => !entry.word.includes(word))
    .map(({ entry, inWhole, inStart }) => ({
      entry,
      isMisspelled: true as const,
      quality: Math.max(
        QUALITY.misspelled - inWhole * QUALITY.perError,
        QUALITY.misspelledStart - inStart * QUALITY.perError,
      ),
    }));
  const best = matches.reduce((most, { quality }) => Math.max(most, quality), 0);
  return matches.filter(({ quality }) => quality > best - QUALITY.perError / 2);
}

/**
 * What a term may mean, the likeliest first. Strictly, numbers and single letters are whole words,
 * so "op 10 no 1" is not No. 12, and "c major" is not Chopin's D major.
 */
export function matchesOf(term: Term, vocabulary: Vocabulary, forgiving: boolean): WordMatch[] {
  const { word, partNumeral } = term;
  const matches: WordMatch[] = [];
  const add = (entries: readonly (WordEntry | undefined)[], quality: number): void => {
    for (const entry of entries) if (entry) matches.push({ entry, quality });
  };
  const whole = vocabulary.get(word);
  const others = (entries: WordEntry[]) => entries.filter((entry) => entry !== whole);

  if (term.need === 'linking') {
    // The "in" of "bach in" may be on its way to "invention".
    if (term.isLast && word.length > 1) add(others(vocabulary.startingWith(word)), QUALITY.inside);
    return matches;
  }
  if (partNumeral) add([vocabulary.get(partNumeral)], QUALITY.whole);
  add([whole], partNumeral ? QUALITY.startOfNumber : QUALITY.whole);
  add(
    term.sameNumbers.map((form) => vocabulary.get(form)),
    partNumeral ? QUALITY.startOfNumber : QUALITY.otherNumberForm,
  );

  const isLatin = word.charCodeAt(0) < 128;
  if (isNumber(word) || (isLatin && word.length === 1)) {
    const mayBeStart = forgiving && (term.isLast || !isNumber(word));
    if (mayBeStart) add(others(vocabulary.startingWith(word)), QUALITY.startOfNumber);
  } else {
    if (word.length > 2) add([vocabulary.get(otherFormOf(word))], QUALITY.whole);
    // Two letters occur inside too many words to mean anything there.
    const { atStart, inside } =
      word.length > 2 || !isLatin
        ? vocabulary.containing(word)
        : { atStart: vocabulary.startingWith(word), inside: [] };
    add(others(atStart), QUALITY.start);
    add(inside, QUALITY.inside);
    const isUnknown = matches.length === 0;
    if (term.need === 'required' && (forgiving || isUnknown)) {
      matches.push(...misspellingsOf(word, vocabulary));
    }
  }
  return matches.sort((a, b) => b.quality - a.quality);
}
