import type { ListedPiece } from '../songs/catalog-songs';
import { isStudy } from './character';
import { candidateOf, type Candidate } from './station';

/** Music for a wedding is played on other days too, but guests at a table would remark on it. */
const suitsAnyEvening = ({ piece, forOccasion, tags }: Candidate): boolean =>
  !forOccasion && piece.genre !== 'Hymns' && !tags.includes('wedding');

const ROUSING = new Set(['dramatic', 'march', 'halloween']);

/** Whether guests can talk over the piece. */
const isGentle = (it: Candidate, mostNotesPerSecond: number, loudest: number): boolean =>
  it.notesPerSecond <= mostNotesPerSecond &&
  (it.piece.loudness ?? 0) <= loudest &&
  it.seconds <= 600 &&
  it.piece.genre !== 'Marches and Dances' &&
  !it.tags.some((tag) => ROUSING.has(tag)) &&
  suitsAnyEvening(it);

/** A hymn with a `fame` of 2 is known in churches, but not to the usual guest. */
const isFamiliar = ({ piece }: Candidate): boolean =>
  (piece.fame ?? 0) >= (piece.genre === 'Hymns' ? 3 : 2);

const isSombre = ({ tags }: Candidate): boolean => tags.includes('sombre');

/** The stations that open the Catalog, in the order in which they are shown. */
export const THEMES = {
  dinner: { title: 'Dinner', takes: (it) => isGentle(it, 8.5, 70) && !isSombre(it) },
  familiar: { title: 'Familiar', takes: (it) => isFamiliar(it) && !it.forOccasion },
  quiet: {
    title: 'Quiet',
    takes: (it) => isGentle(it, 5.5, 60) && (isFamiliar(it) || !isSombre(it)),
  },
  lively: {
    title: 'Lively',
    takes: (it) => it.notesPerSecond >= 9 && suitsAnyEvening(it) && !isSombre(it),
  },
  christmas: { title: 'Christmas', takes: (it) => it.tags.includes('christmas') },
  hymns: { title: 'Hymns', takes: (it) => it.piece.genre === 'Hymns' && !it.forOccasion },
  ragtime: {
    title: 'Ragtime',
    takes: (it) => it.piece.genre === 'Ragtime' || it.tags.includes('ragtime'),
  },
} satisfies Record<string, { title: string; takes(candidate: Candidate): boolean }>;

export type Theme = keyof typeof THEMES;
export const THEME_NAMES = Object.keys(THEMES) as Theme[];
export const isTheme = (name: string): name is Theme => THEME_NAMES.includes(name as Theme);

/** The stations that would play this piece. */
export function themesOf(piece: ListedPiece): Theme[] {
  const candidate = candidateOf(piece);
  return isStudy(piece) ? [] : THEME_NAMES.filter((name) => THEMES[name].takes(candidate));
}
