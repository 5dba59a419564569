import { plainText, surnameOf } from '../../../src/catalog/order';
import { isNamedBy } from '../title';
import type { CatalogPiece } from '../write-catalog';
import { BAROQUE_AND_CLASSICAL } from './tables/baroque-and-classical';
import type { Facts, FactsByComposer } from './tables/facts';
import { LATER } from './tables/later';
import { ROMANTIC } from './tables/romantic';
import { SONGS } from './tables/songs';
import { OTHER_WORDS } from './tables/other-words';

export const FACTS: FactsByComposer = { ...BAROQUE_AND_CLASSICAL, ...ROMANTIC, ...LATER };

/** Sources disagree about who wrote a hymn or a folk song, so it is known by its title alone. */
export const isSong = ({ genre }: Pick<CatalogPiece, 'genre'>): boolean =>
  genre === 'Hymns' || genre === 'Folk';

/** Joins lists without repeats. An empty list is left out of the index. */
export function joined(...lists: readonly (readonly string[] | undefined)[]): string[] | undefined {
  const items = new Map<string, string>();
  for (const item of lists.flatMap((list) => list ?? [])) {
    if (!items.has(plainText(item))) items.set(plainText(item), item);
  }
  return items.size > 0 ? [...items.values()] : undefined;
}

function linesFor(piece: CatalogPiece): Facts[] {
  const tables = [FACTS[surnameOf(piece.composer)], isSong(piece) && SONGS, OTHER_WORDS];
  return tables
    .flatMap((table) => Object.entries(table || {}))
    .filter(([words]) => words === '' || isNamedBy(piece.title, words))
    .map(([, facts]) => facts);
}

/** Applies every line of the tables that names the piece. */
export function withFacts(piece: CatalogPiece): CatalogPiece {
  const told = linesFor(piece).reduce<CatalogPiece>(
    (known, { aliases, tags, ...facts }) => ({
      ...known,
      ...facts,
      aliases: joined(known.aliases, aliases?.split('; ')),
      tags: joined(known.tags, tags?.split(' ')),
    }),
    piece,
  );
  // A line for a whole work or composer must not lower what a source says of one piece.
  return { ...told, fame: Math.max(told.fame ?? 0, piece.fame ?? 0) };
}
