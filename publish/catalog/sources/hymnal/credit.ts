import type { AbcFile } from '../../abc/abc-file';
import type { CatalogPiece } from '../../write-catalog';

/** The hymnal files these names under the wrong part, or spells them in its own way. */
const NAMES = new Map([
  ['Williams, Ralph Vaughan', 'Vaughan Williams, Ralph'],
  ['Handel, George Frederick', 'Handel, George Frideric'],
  ['Nicolai, Phillipp', 'Nicolai, Philipp'],
  ['von Weber, Carl Maria Friedrich Ernst', 'von Weber, Carl Maria'],
  ['Wood, Mrs. James W.', 'Wood, Mrs. J. W.'],
]);

export const creditsOf = (file: AbcFile): string => file.field('C').join(' ').replace(/\s+/g, ' ');

/** True only if the words, the tune and the setting are all declared to be in the public domain. */
export function isPublicDomain(file: AbcFile): boolean {
  const [before, after] = creditsOf(file).split('copyright: public domain.');
  const isDeclared = file.field('C').some((line) => line.startsWith('copyright: public domain.'));
  return isDeclared && !/copyright|©|rights reserved|may be freely/i.test(`${before} ${after}`);
}

export function attributionOf(file: AbcFile): string {
  const makers = creditsOf(file).split('copyright:')[0]!.trim().replaceAll('`', '’');
  return `${makers} From the Open Hymnal Project, edited by Brian J. Dumont.`.trim();
}

/** The hymnal gives "Surname, Given Names (years)", a nation, or the book that first had the tune. */
export function composerOf(
  file: AbcFile,
): Pick<CatalogPiece, 'composer' | 'composerName' | 'composerYears'> {
  const makers = (file.field('OHCOMPOSER')[0] ?? '').split(';');
  for (const maker of makers) {
    const [, name, life = ''] = /^(?!from )([^,\d]+, [^,(\d]+?) *(\(.*\))?$/.exec(maker) ?? [];
    if (!name) continue;
    const [surname, given = ''] = (NAMES.get(name) ?? name).split(', ');
    const initials = given.replace(/(?!Mrs)(\p{Lu})\p{Ll}+/gu, '$1.');
    const [, circa, born, died] = /(circa )?(\d{4})-(\d{4})/.exec(life) ?? [];
    return {
      composer: `${initials} ${surname}`,
      composerName: `${given} ${surname}`,
      composerYears: born && `${circa ? 'c. ' : ''}${born}–${died}`,
    };
  }
  return { composer: /^from |\d|^$/.test(makers[0]!) ? 'Anonymous' : 'Traditional' };
}
