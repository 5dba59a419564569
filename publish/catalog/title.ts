import { plainText } from '../../src/catalog/order';

/** It is printed as "Sonata No. 8, Op. 13: II. Adagio" or "The Seasons, Op. 37a: No. 6, June". */
export interface Title {
  readonly work: string;
  /** It is empty if there is none. */
  readonly opus: string;
  readonly part?: Part;
}

export interface Part {
  /** Movements are heard together and take Roman numerals; the pieces of a set stand alone. */
  readonly isMovement: boolean;
  readonly number?: number;
  readonly name?: string;
}

export const ROMAN = 'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI'.split(' ');

function printPart({ isMovement, number, name }: Part): string {
  if (!number) return name ?? '';
  const numeral = isMovement ? ROMAN[number - 1] : undefined;
  if (numeral) return name ? `${numeral}. ${name}` : `Movement ${numeral}`;
  return name ? `No. ${number}, ${name}` : `No. ${number}`;
}

/** "Étude, Op. 10 No. 2 in A minor" sorts by its number, and "Étude in A minor, Op. 10 No. 2" does not. */
const BEFORE_ITS_NUMBER = /(?<=^\D+)((?: in \S+ m(?:aj|in)or| “[^”]+”)+)(, Op\. \d+ No\. \d+)/;

export function printTitle({ work, opus, part }: Title): string {
  const whole = opus ? `${work}, ${opus}`.replace(BEFORE_ITS_NUMBER, '$2$1') : work;
  return part ? `${whole}: ${printPart(part)}` : whole;
}

/** Splits a printed title into that of the whole work and, if it has one, the part. */
export function splitTitle(title: string): { whole: string; part?: Part } {
  const [, whole = title, rest] = /^(.+?): (.+)$/.exec(title) ?? [];
  if (!rest) return { whole };
  const [, digits, numeral, name] =
    /^(?:No\. (\d+)\b,?|(?:Movement )?([IVX]+)(?:\.|$))? ?(.*)$/.exec(rest)!;
  const number = digits ? Number(digits) : ROMAN.indexOf(numeral ?? '') + 1;
  const isMovement = numeral !== undefined;
  return { whole, part: { isMovement, number: number || undefined, name: name || undefined } };
}

/** Tells whether a title has these whole words in a row, whatever the case, accents and punctuation. */
export const isNamedBy = (title: string, words: string): boolean =>
  ` ${plainText(title)} `.includes(` ${plainText(words)} `);
