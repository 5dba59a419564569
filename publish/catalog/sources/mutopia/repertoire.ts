import { OTHER_SCORINGS } from './other-scorings';
import type { Description } from './piece-list';

const KEYBOARD =
  /^(pianos?|pianoforte|fortepiano|harpsichords?|clavichord|[ck]lavier|cembalo|virginals?|keyboard)$/;
/** "Piano Duet", "Two Pianos", "Piano (4 hands)" and "Harpsichord or Organ" need nobody else. */
const NO_OTHER_PLAYER = /^(organ|solo|duet|or|for|two|four|left|right|hands?)$/;

/** These are taken whatever they were scored for. */
const TUNES = new Map([
  ['hymn', 'Hymns'],
  ['gospel', 'Hymns'],
  ['folk', 'Folk'],
]);
const KINDS = new Map([
  ['technique', 'Studies'],
  ['march', 'Marches and Dances'],
  ['popular / dance', 'Marches and Dances'],
]);
const PERIODS = new Map([
  ['renaissance', 'Renaissance'],
  ['baroque', 'Baroque'],
  ['romantic', 'Romantic'],
  ['modern', 'Modern'],
  ['march', 'Marches and Dances'],
]);
const PERIOD_IF_BORN_BEFORE = [
  [1560, 'Renaissance'],
  [1705, 'Baroque'],
  [1790, 'Classical'],
  [1880, 'Romantic'],
  [Infinity, 'Modern'],
] as const;

export function isForKeyboard(piece: Description): boolean {
  const words = piece.for.toLowerCase().match(/\p{L}+/gu) ?? [];
  return (
    words.some((word) => KEYBOARD.test(word)) &&
    words.every((word) => KEYBOARD.test(word) || NO_OTHER_PLAYER.test(word))
  );
}

export const isTune = (piece: Description): boolean => TUNES.has(piece.style.toLowerCase());
const isRag = (piece: Description): boolean => /\b(rags?|ragtime)\b/i.test(piece.title);

/** The catalog takes keyboard solos and duets, hymns, folk tunes, rags and some well-known others. */
export function isWanted(piece: Description): boolean {
  if (piece.number in OTHER_SCORINGS) return true;
  return isForKeyboard(piece) || isTune(piece) || isRag(piece);
}

function commonest(values: readonly string[]): string | undefined {
  const count = (value: string): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((a, b) => count(b) - count(a))[0];
}

/**
 * Typesetters file Bach, Chopin, Satie and Sousa under "Classical" in its everyday sense, so the
 * period is settled for the composer, from `allByComposer`, and not piece by piece.
 */
export function genreOf(
  piece: Description,
  bornIn: number | undefined,
  allByComposer: readonly Description[],
): string {
  const style = piece.style.toLowerCase();
  const kind = TUNES.get(style) ?? KINDS.get(style);
  if (kind) return kind;
  // The archive has no style for ragtime.
  if (style === 'jazz') return isRag(piece) || (bornIn ?? 0) < 1900 ? 'Ragtime' : 'Modern';
  if (bornIn === undefined) return PERIODS.get(style) ?? 'Classical';
  const [, byBirth] = PERIOD_IF_BORN_BEFORE.find(([year]) => bornIn < year)!;
  if (byBirth === 'Classical' || byBirth === 'Modern') return byBirth;
  const periods = allByComposer.flatMap((other) => PERIODS.get(other.style.toLowerCase()) ?? []);
  return commonest(periods) ?? byBirth;
}
