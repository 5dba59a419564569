import { isNumber, ROMAN_NUMERALS, wordsOf } from './search-words';

/** More words than this are a paste by mistake, and the rest are left out. */
const MOST_WORDS = 16;

const setOf = (words: string) => new Set(words.split(' '));

/** People type these whether or not the title has them, as in "the nocturne by chopin". */
const LINKING_WORDS = setOf('the a an by in of and from to on at for with');
/** They do the same with these beside a number, so "No. 5", "number 5" and "5" are all 5. */
const COUNTING_WORDS = setOf('no nr number op opus');
const PART_WORDS = /^(mov\w*|mvt?|mvmt|book|part)$/;
/** These are true of nearly everything here. A title that has one only ranks a little higher. */
const GENERAL_WORDS = setOf(
  'piano music song songs piece pieces tune tunes theme solo play some movement mov mvt mvmt',
);
/** This also takes the "t" of a "5th" that is still being typed. */
const ORDINAL_ENDING = /(\d)(st?|nd?|rd?|th?)\b/gi;

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine ten'.split(' ');

/** One word of a query. */
export interface Term {
  readonly word: string;
  /** A song must have a required word. A linking one counts only as part of a phrase. */
  readonly need: 'required' | 'general' | 'linking';
  /** It may still be being typed. */
  readonly isLast: boolean;
  /** The other ways to write a number, such as "5" and "v" for "fifth". */
  readonly sameNumbers: readonly string[];
  /** The numeral that a title has for it, if it is the number of a movement or a book. */
  readonly partNumeral?: string;
}

function formsOfNumber(word: string): string[] {
  const place = isNumber(word)
    ? Number(word) - 1
    : Math.max(ORDINALS.indexOf(word), CARDINALS.indexOf(word));
  const numeral = ROMAN_NUMERALS[place];
  return numeral ? [numeral, String(place + 1), ORDINALS[place]!, CARDINALS[place]!] : [];
}

export function termsOf(query: string): Term[] {
  const words = wordsOf(query.replace(ORDINAL_ENDING, '$1')).slice(0, MOST_WORDS);
  const terms = words.map((word, at): Term => {
    const [before = '', after = ''] = [words[at - 1], words[at + 1]];
    const isLinking =
      LINKING_WORDS.has(word) || (COUNTING_WORDS.has(word) && (at > 0 || isNumber(after)));
    const need = isLinking ? 'linking' : GENERAL_WORDS.has(word) ? 'general' : 'required';
    const isCounted = COUNTING_WORDS.has(before);
    const sameNumbers = isCounted && isNumber(word) ? [] : formsOfNumber(word);
    const numbersPart =
      PART_WORDS.test(before) || (PART_WORDS.test(after) && !isNumber(words[at + 2]));
    const partNumeral = numbersPart ? sameNumbers[0] : undefined;
    return { word, need, isLast: at === words.length - 1, sameNumbers, partNumeral };
  });
  if (terms.some(({ need }) => need === 'required')) return terms;
  // A query such as "the piano" has nothing else to go by.
  return terms.map((term) => (term.isLast ? { ...term, need: 'required' } : term));
}
