import { isPerformance } from '../../../src/music/performing/perform';
import type { Period } from '../../../src/music/performing/period';
import type { Score } from '../../../src/music/score';
import type { CatalogPiece } from '../write-catalog';

const BY_GENRE: Readonly<Record<string, Period>> = {
  Renaissance: 'baroque',
  Baroque: 'baroque',
  Classical: 'classical',
  Studies: 'classical',
  Ragtime: 'ragtime',
  'Marches and Dances': 'march',
  Hymns: 'hymn',
  Folk: 'folk',
};

/** How the app is to perform the piece. A file that is already a performance gets no period. */
export function periodOf(piece: CatalogPiece, score: Score): Period | undefined {
  if (isPerformance(score)) return undefined;
  if (piece.period) return piece.period;
  if (piece.tags?.includes('ragtime')) return 'ragtime';
  if (piece.tags?.includes('march') && !piece.tags.includes('funeral')) return 'march';
  return BY_GENRE[piece.genre] ?? 'romantic';
}
