import { msAt, quartersAt } from '../beats';
import type { Score } from '../score';

/** The number that stands for the introduction among the verses, which count from 1. */
export const INTRODUCTION = 0;

/** The introduction or one verse. A marker in the file begins it, and the next marker ends it. */
export interface Section {
  readonly verse: number;
  readonly atMs: number;
}

export const markerOf = (verse: number): string =>
  verse === INTRODUCTION ? 'Introduction' : `Verse ${verse}`;

export function sectionsOf({ texts }: Pick<Score, 'texts'>): Section[] {
  return texts.flatMap(({ kind, text, atMs }) => {
    const match = kind === 'marker' && /^(?:Introduction|Verse (\d+))$/.exec(text);
    return match ? [{ verse: Number(match[1] ?? INTRODUCTION), atMs }] : [];
  });
}

export function sectionAt(sections: readonly Section[], positionMs: number): Section | undefined {
  return sections.filter(({ atMs }) => atMs <= positionMs).pop() ?? sections[0];
}

type Timing = Pick<Score, 'texts' | 'tempos'>;

/**
 * Finds a position again after the verses have been changed. A verse that is no longer played goes
 * on as the last verse, and an introduction that is no longer played gives way to the first.
 * It is undefined if the piece is not in verses.
 */
export function samePlaceInVerses(
  from: Timing,
  to: Timing,
  positionMs: number,
): number | undefined {
  const was = sectionAt(sectionsOf(from), positionMs);
  const sections = sectionsOf(to);
  if (!was || sections.length === 0) return undefined;
  const now = sections.filter(({ verse }) => verse <= was.verse).pop();
  if (!now || positionMs === 0) return 0;
  const quartersIn = quartersAt(from, positionMs) - quartersAt(from, was.atMs);
  return Math.max(0, msAt(to, quartersAt(to, now.atMs) + quartersIn));
}
