import { plainText, surnameOf } from '../../catalog/order';
import { groupBy } from '../../runtime/grouping';
import type { ListedPiece } from '../songs/catalog-songs';
import { fameWeightOf } from './fame';
import type { Versions } from './versions';

export interface Composer {
  /** The name as a row shows it, such as "J. S. Bach". It also names the composer's station. */
  readonly name: string;
  /** The full name if the index has it, and otherwise `name`. */
  readonly fullName: string;
  readonly years?: string;
  /** Each piece once, by title. */
  readonly pieces: readonly ListedPiece[];
  /** It grows with the number and the fame of the composer's known pieces, and is 0 with none. */
  readonly renown: number;
}

const NO_PERSON = /^(anonymous|traditional)\b/i;

/** `pieces` are in the catalog's order, so the composers come by surname. */
export function composersOf(pieces: readonly ListedPiece[], versions: Versions): Composer[] {
  return [...groupBy(pieces, (piece) => piece.composer)].map(([name, all]) => {
    const best = all.filter(({ id }) => versions.bestOf(id) === id);
    const known = NO_PERSON.test(name) ? [] : best.filter((piece) => piece.fame);
    return {
      name,
      fullName: all.find((piece) => piece.composerName)?.composerName ?? name,
      years: all.find((piece) => piece.composerYears)?.composerYears,
      // The better versions may be credited to someone else, and this composer still needs a page.
      pieces: best.length > 0 ? best : all,
      renown: known.reduce((sum, piece) => sum + fameWeightOf(piece), 0),
    };
  });
}

/** The best known come first. An index without `fame` can tell only by the number of pieces. */
export const byRenown = (a: Composer, b: Composer): number =>
  b.renown - a.renown || b.pieces.length - a.pieces.length;

export const bestKnownComposers = (composers: readonly Composer[], count: number): Composer[] =>
  composers
    .filter(({ renown }) => renown > 0)
    .sort(byRenown)
    .slice(0, count);

/** The letter under which the composer is listed. */
export const initialOf = ({ name }: Pick<Composer, 'name'>): string =>
  plainText(surnameOf(name)).charAt(0).toUpperCase();

/**
 * The composers whose names have a word that begins with each word of `typed`, in the order given.
 */
export function composersMatching(composers: readonly Composer[], typed: string): Composer[] {
  const words = plainText(typed).split(' ');
  return composers.filter(({ name, fullName }) => {
    // People write initials both apart and together: "J. S. Bach" and "JS Bach".
    const joined = name.replace(/\. (?=\S\.)/g, '');
    const names = ` ${plainText(`${name} ${joined} ${fullName}`)}`;
    return words.every((word) => names.includes(` ${word}`));
  });
}
