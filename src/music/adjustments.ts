import { type PartChoices, samePartChoices } from './band';
import type { Expression } from './expression';
import type { Limits } from './profile';
import type { VerseChoice } from './verses/verse-choice';

/** How the listener wants one song played. */
export interface SongAdjustments extends PartChoices, VerseChoice {
  /** The tempo as a percentage of the file's own, whatever the catalog suggests. */
  readonly tempoPct: number;
  /** The transposition in semitones, from -12 to 12. */
  readonly transpose: number;
  /** If this is not set, the song follows the settings, as `expressionOf` describes. */
  readonly expression?: Expression;
}

export const AS_WRITTEN: SongAdjustments = {
  tempoPct: 100,
  transpose: 0,
  mutedParts: [],
  keyParts: [],
  speakerParts: [],
  pianoPartsOnly: false,
};

/** How a song plays until the listener adjusts it. */
export function startingAdjustments(song?: {
  readonly suggestedTempoPct?: number;
}): SongAdjustments {
  return song?.suggestedTempoPct ? { ...AS_WRITTEN, tempoPct: song.suggestedTempoPct } : AS_WRITTEN;
}

export const sameAdjustments = (a: SongAdjustments, b: SongAdjustments): boolean =>
  a.tempoPct === b.tempoPct &&
  a.transpose === b.transpose &&
  a.expression === b.expression &&
  a.verses === b.verses &&
  a.introduction === b.introduction &&
  samePartChoices(a, b);

/** How many of the file's milliseconds pass in one that is heard. */
export const speedOf = ({ tempoPct }: SongAdjustments): number => tempoPct / 100;

export const ADJUSTMENT_LIMITS = {
  tempoPct: { min: 50, max: 400, step: 5 },
  transpose: { min: -12, max: 12, step: 1 },
} satisfies Partial<Record<keyof SongAdjustments, Limits>>;
