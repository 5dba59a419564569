import * as z from 'zod/mini';
import { Failure } from '../runtime/failure';

function nameOfAtMost(limit: number) {
  return z.string().check(
    z.trim(),
    z.minLength(1, 'Enter a name'),
    // Counted in characters, as an emoji takes two of a string's units.
    z.refine((name) => [...name].length <= limit, `Use at most ${limit} characters`),
  );
}

export const playlistName = nameOfAtMost(60);
export const LONGEST_TITLE = 200;
export const songTitle = nameOfAtMost(LONGEST_TITLE);

export type NameRule = typeof songTitle;

/** What to tell someone who typed this, if it will not do. */
export const problemWith = (rule: NameRule, typed: string): string | undefined =>
  rule.safeParse(typed).error?.issues[0]!.message;

/** The name as it is to be stored. */
export function checkedName(rule: NameRule, typed: string): string {
  const { data } = rule.safeParse(typed);
  if (data === undefined) throw new Failure('invalid-name');
  return data;
}
