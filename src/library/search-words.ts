import { plainText } from '../catalog/order';

/** Digits and letters part company, so "bwv772" and "BWV 772" are the same two words. */
const WORD = /[1-9]\d*|0(?!\d)|[^\d ]+/g;
/** Marks a number that comes a second time, as in "Op. 2 No. 2". */
export const AGAIN = '+';

const FLAT_NOTES = new Set('abdeg');
/** What is indexed in a word's place. A word is also found by its start, so "opus" serves "op". */
const SPELLINGS = new Map<string, readonly string[]>([
  ['op', ['opus']],
  ['k', ['k', 'kv']],
  ['kv', ['k', 'kv']],
  ...[...FLAT_NOTES].map((note) => [`${note}b`, [`${note}b`, note, 'flat']] as const),
]);
/** People type these whether or not the title has them: "the nocturne by chopin". */
const LINKING_WORDS = new Set(['the', 'by', 'in', 'of', 'and', 'from']);
/** So too these, beside a number: "No. 5", "Nr. 5" and "5th" are all 5. */
const COUNTING_WORDS = new Set(['no', 'nr', 'number', 'st', 'nd', 'rd', 'th']);

export const isNumber = (word = ''): boolean => word.charCodeAt(0) <= 57;

function withSignsSpelled(text: string): string {
  if (!/[#♯♭]/.test(text)) return text;
  // After anything but a note's name, "#" means "number".
  return text.replace(/((?:^|[^a-z])[a-g])[#♯]/gi, '$1 sharp ').replace(/♭/g, ' flat ');
}

function wordsOf(text: string): string[] {
  const words: string[] = plainText(withSignsSpelled(text)).match(WORD) ?? [];
  return words.map((word, at) =>
    isNumber(word) && words.indexOf(word) < at ? word + AGAIN : word,
  );
}

/** All the words that are to find a title, a composer or a folder. */
export function wordsToIndex(text: string): string[] {
  return wordsOf(text).flatMap((word, at, words) =>
    words[at + 1] === 'flat' && FLAT_NOTES.has(word)
      ? [word, `${word}b`]
      : (SPELLINGS.get(word) ?? word),
  );
}

/** The words of a query that a song must have. */
export function wordsToFind(query: string): string[] {
  return wordsOf(query).filter((word, at, words) => {
    // The last word may be on its way to "invention" or "theme".
    if (LINKING_WORDS.has(word)) return at === words.length - 1;
    return !COUNTING_WORDS.has(word) || !(isNumber(words[at - 1]) || isNumber(words[at + 1]));
  });
}

/** "nocturne" for "nocturnes", "waltz" for "waltzes", and "chopin" for "chopin's". */
export const singularOf = (word: string): string => word.replace(/(ch|z)es$|s$/, '$1');

const MOVEMENTS = ['1st|first', '2nd|second', '3rd|third', '4th|fourth'].map(
  (ordinal, at) =>
    new RegExp(
      `\\b((${ordinal})( (mo?|mov\\w*|mvt?))?|(movement|mov|mvt|book)\\W*${at + 1})\\b`,
      'i',
    ),
);
export const NUMERALS = ['i', 'ii', 'iii', 'iv'];

/** The query with "2nd movement" or "movement 2" as a programme has it: "II". */
export const withNumerals = (query: string): string =>
  MOVEMENTS.reduce((text, movement, at) => text.replace(movement, NUMERALS[at]!), query);
