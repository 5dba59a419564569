import * as v from 'valibot';
import { sortKey } from '../catalog/order';
import { Failure } from '../runtime/failure';
import { ascending } from '../runtime/grouping';

function nameOfAtMost(limit: number, shortest = 1) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(shortest, 'Enter a name'),
    // Counted in characters, as an emoji takes two of a string's units.
    v.check((name) => [...name].length <= limit, `Use at most ${limit} characters`),
  );
}

export const playlistName = nameOfAtMost(60);
export const LONGEST_TITLE = 200;
export const songTitle = nameOfAtMost(LONGEST_TITLE);
export const composerName = nameOfAtMost(100, 0);
export const folderName = v.pipe(
  nameOfAtMost(LONGEST_TITLE),
  v.excludes('/', 'A folder’s name can’t have a slash in it'),
);

export type NameRule = v.GenericSchema<string>;

/** What to tell someone who typed this, if it will not do. */
export const problemWith = (rule: NameRule, typed: string): string | undefined =>
  v.safeParse(rule, typed).issues?.[0].message;

/** The name as it is to be stored. */
export function checkedName(rule: NameRule, typed: string): string {
  const checked = v.safeParse(rule, typed);
  if (!checked.success) throw new Failure('invalid-name');
  return checked.output;
}

/**
 * Sorts by name as a listener would. `tieOf` decides between names that differ only in case or
 * accents.
 */
export function byName<Item extends { readonly name: string }>(
  items: Iterable<Item>,
  tieOf: (item: Item) => string = (item) => item.name,
): Item[] {
  return Array.from(items, (item) => ({ item, key: `${sortKey(item.name)}\n${tieOf(item)}` }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ item }) => item);
}
