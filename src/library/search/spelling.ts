/** Spellings that sound alike. Each is replaced by one letter, so that choosing wrongly is no error. */
// prettier-ignore
const SOUNDS: Readonly<Record<string, string>> = {
  tsch: 'c', tch: 'c', sch: 'c', ch: 'c', sh: 'c', ph: 'f', ck: 'k', c: 'k', q: 'k', tz: 's',
  z: 's', w: 'v', y: 'i', ae: 'a', oe: 'o', ue: 'u', ight: 'ite',
};
const SOUND = new RegExp(Object.keys(SOUNDS).join('|'), 'g');

/** A word as it sounds, roughly: "Tschaikowsky" and "Chaikovski" come out the same. */
export const soundOf = (word: string): string =>
  word.replace(SOUND, (letters) => SOUNDS[letters]!).replace(/(.)\1+/g, '$1');

/** One bit for each letter that the word has. It rules most words out before they are compared. */
export function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << word.charCodeAt(at);
  return letters;
}

/** How many errors are forgiven in a word of this many sounds. */
export const errorsForgivenIn = (length: number): number => (length < 3 ? 0 : length < 5 ? 1 : 2);

export interface Errors {
  /** The errors that turn the typed word into the other. */
  readonly inWhole: number;
  /** The errors that turn it into the start of the other, as while it is still being typed. */
  readonly inStart: number;
}

/**
 * Counts the errors between two words, or gives undefined if there are more than `most`. An error
 * is a letter that is added, left out or wrong, or two neighbours that changed places.
 */
export function errorsBetween(typed: string, word: string, most: number): Errors | undefined {
  const width = Math.min(word.length, typed.length + most);
  let twoAbove: number[] = [];
  let above: number[] = [];
  for (let column = 0; column <= width; column++) above.push(column);
  let least = 0;
  for (let line = 1; line <= typed.length; line++) {
    const row = [line];
    const letter = typed[line - 1];
    least = line;
    for (let column = 1; column <= width; column++) {
      let errors = above[column - 1]!;
      if (letter !== word[column - 1]) {
        const isSwap = letter === word[column - 2] && typed[line - 2] === word[column - 1];
        if (isSwap) errors = twoAbove[column - 2]!;
        errors = 1 + Math.min(errors, above[column]!, row[column - 1]!);
      }
      row.push(errors);
      if (errors < least) least = errors;
    }
    if (least > most) return undefined;
    twoAbove = above;
    above = row;
  }
  return { inWhole: above[word.length] ?? Infinity, inStart: least };
}
