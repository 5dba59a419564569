import { plainText } from '../../catalog/order';

const MOST_SEARCHES = 5;
const LONGEST_SEARCH = 100;

/** The list with `query` at its head, and without the searches that it repeats or continues. */
export function withRecentSearch(recent: readonly string[], query: string): readonly string[] {
  const typed = query.trim().replace(/\s+/g, ' ');
  if (typed === '' || typed.length > LONGEST_SEARCH) return recent;
  const others = recent.filter((search) => !plainText(typed).startsWith(plainText(search)));
  return [typed, ...others].slice(0, MOST_SEARCHES);
}
