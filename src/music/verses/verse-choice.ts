/** The last of several verses takes this much longer than the others. */
export const LAST_VERSE_STRETCH = 1.08;

export const VERSE_LIMITS = { min: 1, max: 30, step: 1 } as const;
/** A listener's own hymn book may have more verses than the file has words for. */
const ALWAYS_OFFERED = 8;

/** What the catalog says of a piece that is played in verses. Times are at the file's own tempo. */
export interface VerseDetails {
  /** How many verses the file plays as it stands. */
  readonly count: number;
  /** How many verses have words, which may be more or fewer than it plays. */
  readonly withWords: number;
  readonly verseMs: number;
  /** The silence between two verses. */
  readonly breathMs: number;
  /** It includes the silence after the introduction, and is 0 if there is no introduction. */
  readonly introductionMs: number;
}

/** What the listener has chosen. Whatever is undefined plays as the file has it. */
export interface VerseChoice {
  readonly verses?: number;
  readonly introduction?: boolean;
}

export const mostVerses = ({ count, withWords }: VerseDetails): number =>
  Math.min(Math.max(count, withWords, ALWAYS_OFFERED), VERSE_LIMITS.max);

function versesMs({ verseMs, breathMs }: VerseDetails, count: number): number {
  return (count - 1) * (verseMs + breathMs) + verseMs * (count > 1 ? LAST_VERSE_STRETCH : 1);
}

/** How long a piece lasts with the chosen verses, at the file's own tempo. It needs no file. */
export function lengthWithVersesMs(
  { durationMs, verses }: { readonly durationMs: number; readonly verses?: VerseDetails },
  choice: VerseChoice,
): number {
  if (!verses) return durationMs;
  const addedMs = versesMs(verses, choice.verses ?? verses.count) - versesMs(verses, verses.count);
  return durationMs + addedMs - (choice.introduction === false ? verses.introductionMs : 0);
}
