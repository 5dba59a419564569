import * as z from 'zod/mini';

function nameOfAtMost(limit: number) {
  return z.string().check(
    z.trim(),
    z.minLength(1, 'Enter a name'),
    // Counted in characters, as an emoji takes two of a string's units.
    z.refine((name) => [...name].length <= limit, `Use at most ${limit} characters`),
  );
}

export const playlistName = nameOfAtMost(60);
export const songTitle = nameOfAtMost(200);
