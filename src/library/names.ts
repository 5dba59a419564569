import * as v from 'valibot';
import { Failure } from '../runtime/failure';

function nameOfAtMost(limit: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(1, 'Enter a name'),
    // Counted in characters, as an emoji takes two of a string's units.
    v.check((name) => [...name].length <= limit, `Use at most ${limit} characters`),
  );
}

export const playlistName = nameOfAtMost(60);
export const LONGEST_TITLE = 200;
export const songTitle = nameOfAtMost(LONGEST_TITLE);

export type NameRule = typeof songTitle;

/** What to tell someone who typed this, if it will not do. */
export const problemWith = (rule: NameRule, typed: string): string | undefined =>
  v.safeParse(rule, typed).issues?.[0].message;

/** The name as it is to be stored. */
export function checkedName(rule: NameRule, typed: string): string {
  const checked = v.safeParse(rule, typed);
  if (!checked.success) throw new Failure('invalid-name');
  return checked.output;
}
