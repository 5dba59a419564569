import { useCallback, useMemo } from 'react';
import { INTRODUCTION, markerOf, sectionAt, sectionsOf } from '../../../music/verses/sections';
import { afterMs } from '../follow-position';
import { useCurrentSong, usePlayer } from '../use-player';
import { usePlaceInScore } from './use-place-in-score';

const FOUR_TIMES_A_SECOND = afterMs(250);

/**
 * Gives "Introduction" or "Verse 2 of 4". It is undefined for a piece that is not played in verses.
 */
export function useVerse(isVisible: boolean): string | undefined {
  const isInVerses = useCurrentSong()?.verses !== undefined;
  const score = usePlayer((now) => now.score);
  const sections = useMemo(
    () => (score && isInVerses ? sectionsOf(score) : []),
    [score, isInVerses],
  );
  const verseAt = useCallback((scoreMs: number) => sectionAt(sections, scoreMs)?.verse, [sections]);
  const verse = usePlaceInScore(verseAt, FOUR_TIMES_A_SECOND, isVisible && isInVerses);
  if (verse === undefined) return undefined;
  return markerOf(verse) + (verse === INTRODUCTION ? '' : ` of ${sections.at(-1)!.verse}`);
}
