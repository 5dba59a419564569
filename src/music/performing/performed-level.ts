import { atOnce } from '../../runtime/steps';
import { foldVolume } from '../fold-volume';
import type { Score } from '../score';
import { analyseRhythm } from './analysis/analyse';
import type { Period } from './period';
import { marksOf } from './playing/marks';
import { pieceLevelOf } from './playing/piece-level';
import { sectionFrom } from './sections';
import { strikesOf } from './strikes';
import { STYLES } from './styles';
import { whatIsWritten } from './written';

/**
 * The mean velocity that performing aims for, found in a fraction of the time that performing takes.
 * It is undefined for a file that keeps its own level.
 */
export function performedLevel(file: Score, period: Period, speed: number): number | undefined {
  const { hasShapedVelocities, isBand, isOffGrid } = whatIsWritten(file);
  if (hasShapedVelocities || isBand) return undefined;
  const score = atOnce(foldVolume(file));
  const section = atOnce(sectionFrom(0, score, atOnce(strikesOf(score)).strikes, speed));
  if (section.notes.length === 0) return undefined;
  const piece = atOnce(analyseRhythm(score, section, { speed, isOffGrid }));
  return atOnce(pieceLevelOf(piece, STYLES[period], atOnce(marksOf(piece.notes))));
}
