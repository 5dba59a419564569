import { ascending } from '../runtime/grouping';

const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not take apart into a plain letter and an accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ',
};
const APOSTROPHES = /['’‘ʼ´`]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~¡«»¿\u2010-\u2027]+/g;
/**
 * This matches a Roman numeral only where it numbers something, as in "Fugue IX" and "Suite: IV.
 * Gigue", but not in "When I Survey".
 */
const ROMAN_NUMERAL = /\s(?=[IVX])(X{0,3})(IX|IV|V?I{0,3})(?=[.,:)]|$|\sin\s|\s[-–(])/g;
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

const inDigits = (_: string, tens: string, units: string): string =>
  ` ${tens.length * 10 + ROMAN_UNITS.indexOf(units)}`;

/** A longer number is a larger one, so its length goes first. */
const withLength = (_: string, digits: string): string =>
  String.fromCharCode(48 + Math.min(digits.length, 40)) + digits;

/** Words in lower case with one space between them, and no accents or punctuation. */
export function plainText(text: string): string {
  const joined = text.replace(APOSTROPHES, '');
  const letters = BEYOND_ASCII.test(joined)
    ? joined
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]!)
    : joined.toLowerCase();
  return letters.replace(PUNCTUATION, ' ').trim();
}

/**
 * Makes a key that `<` puts in the order that a listener expects: No. 2 before No. 10, whatever the
 * case, accents and punctuation. Callers make one key for each item and sort by it, because
 * `Intl.Collator` is far too slow on phones.
 */
export function sortKey(text: string): string {
  return plainText(text.replace(ROMAN_NUMERAL, inDigits)).replace(/0*(\d+)/g, withLength);
}

const AFTER_THE_NAME = /(,.*| \(.*| (Jr|Sr)\.?| II?)$/;
const INITIALS = /^(\S{1,2}\.[ -]?)+((van|von|de|di|du) )?/;

/**
 * Finds the surname in names such as "R. Vaughan Williams", "L. van Beethoven", "Scott Joplin" and
 * "Bach, J. S.".
 */
export function surnameOf(composer: string): string {
  const name = composer.trim().replace(/\s+/g, ' ').replace(AFTER_THE_NAME, '');
  return INITIALS.test(name) ? name.replace(INITIALS, '') : name.slice(name.lastIndexOf(' ') + 1);
}

interface Named {
  readonly composer: string;
  readonly title: string;
}

/** Takes pieces one at a time, so that a caller can pause, and lists them by surname, then title. */
export class CatalogOrder<Piece extends Named> {
  private readonly composerKeys = new Map<string, string>();
  private readonly rows: { readonly key: string; readonly piece: Piece }[] = [];
  private inOrder = true;

  add(piece: Piece): void {
    let composerKey = this.composerKeys.get(piece.composer);
    if (composerKey === undefined) {
      composerKey = `${sortKey(surnameOf(piece.composer))}\n${sortKey(piece.composer)}\n`;
      this.composerKeys.set(piece.composer, composerKey);
    }
    const key = composerKey + sortKey(piece.title);
    if (key < (this.rows[this.rows.length - 1]?.key ?? '')) this.inOrder = false;
    this.rows.push({ key, piece });
  }

  sorted(): Piece[] {
    // The published index is in order already, and a sort is the one step that cannot pause.
    if (!this.inOrder) this.rows.sort((a, b) => ascending(a.key, b.key));
    return this.rows.map((row) => row.piece);
  }
}
