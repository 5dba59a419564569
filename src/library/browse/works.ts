import { groupBy } from '../../runtime/grouping';
import type { PieceDetails } from '../../storage/piece-details';
import type { ListedPiece } from '../songs/catalog-songs';
import type { Versions } from './versions';

/** A work in several movements, such as a sonata, or an album of pieces that are played apart. */
export interface Work {
  readonly title: string;
  readonly isAlbum: boolean;
  /** The movements that the catalog has, in order, each in its best version. */
  readonly songIds: readonly string[];
  /** How many movements the composer wrote, as far as the index tells. */
  readonly movementCount: number;
  /** The numbers of the movements that the catalog lacks. */
  readonly missing: readonly number[];
}

/** No work has more movements than this, so a greater number in an index is a mistake. */
const MOST_MOVEMENTS = 500;

/** An index from 1.1.0 has no `workTitle`, but its movements are titled "work: movement". */
const workTitleOf = (piece: Pick<PieceDetails, 'title' | 'workTitle'>): string =>
  piece.workTitle ?? piece.title.split(': ')[0]!;

/** What a row under its work's title shows, such as "II. Allegretto". */
export function movementTitleOf(piece: Pick<PieceDetails, 'title' | 'workTitle'>): string {
  const workTitle = workTitleOf(piece);
  if (!piece.title.startsWith(workTitle)) return piece.title;
  return piece.title.slice(workTitle.length).replace(/^[\s:,–-]+/, '') || piece.title;
}

export type InWork = Partial<Pick<PieceDetails, 'workId' | 'workTitle' | 'composer'>>;

/** The pieces of one work share this. Those of an album have a `workTitle`, but no `workId`. */
export const workKeyOf = ({ workId, workTitle, composer }: InWork): string | undefined =>
  workId ?? (workTitle && `${composer}\n${workTitle}`);

/** The works by their keys. A piece that is the only movement of its work belongs to none. */
export function worksOf(pieces: readonly ListedPiece[], versions: Versions): Map<string, Work> {
  const works = new Map<string, Work>();
  groupBy(pieces, workKeyOf).forEach((movements, key) => {
    if (!key) return;
    const first = movements.sort((a, b) => (a.movement ?? 0) - (b.movement ?? 0))[0]!;
    const songIds = [...new Set(movements.map((piece) => versions.bestOf(piece.id)))];
    const written = Math.min(first.movementCount ?? 0, MOST_MOVEMENTS);
    const movementCount = Math.max(written, songIds.length);
    if (movementCount < 2) return;
    const missing = songIds.length < written ? missingFrom(movements, written) : [];
    const isAlbum = !first.workId;
    works.set(key, { title: workTitleOf(first), isAlbum, songIds, movementCount, missing });
  });
  return works;
}

function missingFrom(movements: readonly ListedPiece[], written: number): number[] {
  const present = new Set(movements.map((piece) => piece.movement));
  // Without every number, there is no telling which of the movements are missing.
  if (present.has(undefined)) return [];
  return Array.from({ length: written }, (_, at) => at + 1).filter((at) => !present.has(at));
}
