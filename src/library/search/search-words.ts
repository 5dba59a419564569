import { plainText } from '../../catalog/order';

/** Digits and letters make separate words, so "bwv772" and "BWV 772" are the same two words. */
const WORD = /[1-9]\d*|0(?!\d)|[^\d ]+/g;

// prettier-ignore
export const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** Each word in a group finds the songs that have any word of that group. */
// prettier-ignore
const SYNONYMS = [
  'o oh', 'ye you', 'st saint', 'op opus', 'k kv', 'no nr number', 'major dur', 'minor moll',
  'christmas xmas', 'waltz valse walzer', 'minuet menuet menuetto minuetto', 'etude study',
  'etudes studies', 'fantasy fantasia fantasie fantaisie', 'prelude praeludium preludio',
  'fugue fuga fuge', 'march marche marcia marsch', 'sonata sonate', 'sonatina sonatine',
  'lullaby berceuse wiegenlied', 'nocturne notturno', 'gigue jig', 'rondo rondeau',
  'tchaikovsky tschaikowsky',
].map((group) => group.split(' '));
const GROUPS = new Map(SYNONYMS.flatMap((group) => group.map((word) => [word, group] as const)));

/** The word itself and its synonyms, with the one that stands for them all first. */
export const synonymsOf = (word: string): readonly string[] => GROUPS.get(word) ?? [word];
export const standardWord = (word: string): string => GROUPS.get(word)?.[0] ?? word;

export const isNumber = (word = ''): boolean => word.charCodeAt(0) <= 57;

function withSignsSpelled(text: string): string {
  if (!/[#♯♭]/.test(text)) return text;
  // After anything but a note's name, "#" means "number".
  return text.replace(/((?:^|[^a-z])[a-g])[#♯]/gi, '$1 sharp ').replace(/♭/g, ' flat ');
}

/** The words of a title or a query, in lower case and with no accents. */
export function wordsOf(text: string): string[] {
  return plainText(withSignsSpelled(text)).match(WORD) ?? [];
}

/** The short forms by which people also look for these words: "Eb", and the "JS" of "J. S. Bach". */
export function abbreviationsOf(phrase: string): string[] {
  const initials = /^(?:[a-z] ){2,}/.exec(phrase)?.[0];
  const flatNote = phrase.includes(' flat') && /\b([abdeg]) flat/.exec(phrase)?.[1];
  return [...(initials ? [initials.replace(/ /g, '')] : []), ...(flatNote ? [`${flatNote}b`] : [])];
}

/** A title's "Ab" is indexed as "A flat". */
export const withFlatsSpelled = (phrase: string): string =>
  phrase.replace(/\b([abdeg])b\b/g, '$1 flat');
