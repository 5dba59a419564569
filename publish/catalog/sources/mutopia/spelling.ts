import { ABBREVIATIONS, ENGLISH_TITLES, MISSPELLINGS } from './corrections';

type Rule = readonly [RegExp, string | ((match: string, ...groups: string[]) => string)];

export function rewrite(text: string, rules: readonly Rule[]): string {
  return rules.reduce((done, [pattern, to]) => done.replace(pattern, to as string), text);
}

/** In German, B is B-flat and H is B. */
function germanKey(_: string, letter: string, accidental: string | undefined, mode: string) {
  const note = { B: 'B-flat', H: 'B' }[letter.toUpperCase()] ?? letter.toUpperCase();
  const altered = accidental ? `${note}-${accidental === 'is' ? 'sharp' : 'flat'}` : note;
  return ` in ${altered} ${mode.toLowerCase() === 'dur' ? 'major' : 'minor'}`;
}

/** The app's typefaces have no flat or sharp sign. */
function englishKey(_: string, letter: string, accidental: string | undefined, mode: string) {
  const altered = accidental ? (/[#♯]|sharp/i.test(accidental) ? '-sharp' : '-flat') : '';
  return ` in ${letter.toUpperCase()}${altered} ${mode.toLowerCase()}`;
}

const fromCapitals = (text: string): string =>
  text.toLowerCase().replace(/(?<!\p{L})\p{L}(?=\p{L}{3})/gu, (letter) => letter.toUpperCase());

/** "O 68 n°1" and "Opus 68, Nr. 1" both become "Op. 68 No. 1". */
const NUMBERS: readonly Rule[] = [
  [/(?:№|\bN[or°º]?|\bn[or°º]|\b[Nn]umber)\.? ?(?=\d)/g, 'No. '],
  [/\b(?:Opus|Op\.) (?=WoO|KV)/gi, ''],
  [/\b(?:[Oo]pus|[Oo]p|O)\.? ?(?=\d)/g, 'Op. '],
  [/\bKV?\.? ?(?=\d)/g, 'K. '],
  [/\b(BWV|HWV|WoO)(?=\d)/g, '$1 '],
  [/\b([BDHLS])\.? ?(?=\d)/g, '$1. '],
  [/\b((?:Op|D)\. \d+)(?:[-,]|, ?No\. )(?=\d)/g, '$1 No. '],
];

const TITLE: readonly Rule[] = [
  [/ \(hymn ?tune\)/i, ''],
  [/^(?=.*\p{Lu}{5})\P{Ll}+$/u, fromCapitals],
  ...MISSPELLINGS,
  ...ENGLISH_TITLES,
  ...NUMBERS,
  [/(?:,? in)? ([A-H])(is|es|s)?[- ](dur|moll)\b/gi, germanKey],
  [/(?:,? in)? ([A-G])[- ]?([b♭#♯]|flat|sharp)? (major|minor)\b/gi, englishKey],
  [/\('([^']+)'\)|"([^"]+)"/g, '“$1$2”'],
  [/'/g, '’'],
  [/ (?=[,?!])/g, ''],
  [/,? ?\.\.\./g, '…'],
  [/\* \* \*[ *]*/, 'Untitled'],
  [/\.$/, ''],
  [/^\p{Ll}/u, (letter) => letter.toUpperCase()],
];

const OPUS: readonly Rule[] = [
  // Some typesetters put a remark here.
  [/^\D*$/, ''],
  [/^(?=\d)/, 'Op. '],
  [/\.$/, ''],
  [/(?<=\d)\. I$/, ' No. 1'],
  ...NUMBERS,
  [/^(.+) \((Op\. .+)\)$/, '$2, $1'],
  [/;/g, ','],
];

const FILE_NAME: readonly Rule[] = [
  [/[-_]+/g, ' '],
  [/\band(?=$| alleg)/, 'andante'],
  [/\bv(?:ar)?(?=\d)/g, 'variation '],
  [/\p{L}+/gu, (word) => ABBREVIATIONS.get(word) ?? word[0]!.toUpperCase() + word.slice(1)],
  // LilyPond's Dutch note names, as in "besmaj".
  [
    /\b([A-G])(is|es)?(maj|min)\b/g,
    (_, letter, accidental, mode) =>
      `in ${letter}${accidental ? (accidental === 'is' ? '-sharp' : '-flat') : ''} ${mode}or`,
  ],
];

export const spellFileName = (name: string): string => rewrite(name, FILE_NAME);
export const spellTitle = (title: string): string => rewrite(title, TITLE);
export const spellOpus = (opus: string): string => rewrite(opus, OPUS);
