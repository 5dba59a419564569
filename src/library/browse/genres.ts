import { sortKey } from '../../catalog/order';
import { ascending, groupBy } from '../../runtime/grouping';
import type { ListedPiece } from '../songs/catalog-songs';

/** These genres are listed first, and any others follow by name. */
const FIRST_GENRES = ['Baroque', 'Classical', 'Romantic', 'Folk', 'Hymns', 'Ragtime'];

export interface Genre {
  readonly name: string;
  /** Each piece once, by composer and then title. */
  readonly pieces: readonly ListedPiece[];
}

function genreKey(name: string): string {
  const place = FIRST_GENRES.indexOf(name);
  return place < 0 ? `~${sortKey(name)}` : String(place);
}

export function genresOf(pieces: readonly ListedPiece[]): Genre[] {
  return [...groupBy(pieces, (piece) => piece.genre)]
    .map(([name, some]) => ({ name, pieces: some }))
    .sort((a, b) => ascending(genreKey(a.name), genreKey(b.name)));
}
