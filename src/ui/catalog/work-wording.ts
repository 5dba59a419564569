import type { Work } from '../../library/browse/works';
import { formatCount } from '../../runtime/counting';

/** With more than this many missing, "3 of 24 movements" says enough. */
const MOST_NAMED = 4;

/** For example, "3 movements", or "2 of 3 movements" when the catalog lacks some. */
export function describeMovements({ songIds, movementCount, isAlbum }: Work): string {
  const all = formatCount(movementCount, isAlbum ? 'piece' : 'movement');
  return songIds.length < movementCount ? `${songIds.length} of ${all}` : all;
}

/** For example, "Movements 2 and 4 are missing". It is undefined for a complete work. */
export function describeMissing({ songIds, movementCount, missing }: Work): string | undefined {
  const count = movementCount - songIds.length;
  if (count === 0) return undefined;
  if (missing.length !== count || count > MOST_NAMED) {
    return count === 1 ? 'One is missing' : 'The others are missing';
  }
  if (count === 1) return `Movement ${missing[0]} is missing`;
  return `Movements ${missing.slice(0, -1).join(', ')} and ${missing[count - 1]} are missing`;
}
