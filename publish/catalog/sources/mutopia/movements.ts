import { unzipSync } from 'fflate';
import { sortKey } from '../../../../src/catalog/order';
import type { Score } from '../../../../src/music/score';
import { ascending } from '../../../../src/runtime/grouping';
import { liesWithin, opensAlike, type Notes } from './likeness';
import { spellFileName, spellTitle } from './spelling';

/** The dances of a Baroque suite, and what else files are named after, in playing order. */
const SUITE = [
  'Prelude',
  'Allemande',
  'Courante',
  'Sarabande',
  'Gavotte',
  'Polonaise',
  'Bourrée',
  'Loure',
  'Menuet',
  'Passepied',
  'Gigue',
  'Fugue',
  'Rectus',
  'Inversus',
];
const ONE_PLAYER =
  /(?<![a-z])(violin[oi]?|viola|(violon)?cello|bass|basso|continuo|flute|oboe|clarinet|horn|trumpet|trombone|tuba|soprano|alto|tenor|satb|primo|secondo)(?![a-z])/i;

export interface MidiFile {
  /** Its path within the zip, without the extension. */
  readonly name: string;
  readonly midi: Uint8Array;
}

export interface Candidate extends MidiFile {
  readonly score: Score;
  readonly notes: Notes;
}

export function midiFilesIn(zip: Uint8Array): MidiFile[] {
  // A leading dot marks what macOS adds to a zip.
  const members = unzipSync(zip, { filter: ({ name }) => /(^|\/)[^./][^/]*\.midi?$/i.test(name) });
  return Object.entries(members).map(([member, midi]) => ({
    name: member.replace(/\.\w+$/, ''),
    midi,
  }));
}

/** The place in a suite of the movement whose name ends the text, or -1 if no such name does. */
const placeInSuite = (text: string): number =>
  SUITE.findIndex((movement) => sortKey(text).endsWith(sortKey(movement)));

/**
 * Sorts files by name, which puts `x` before `x-1` and `x-2` before `x-10`. If every name is that
 * of a dance, they take the order of a suite instead.
 */
function inPlayingOrder<File extends MidiFile>(files: readonly File[]): File[] {
  const byName = files.toSorted((a, b) => ascending(sortKey(a.name), sortKey(b.name)));
  const numberings = new Set(files.map((file) => file.name.replace(/\D/g, '')));
  if (numberings.size > 1 || files.some((file) => placeInSuite(file.name) < 0)) return byName;
  return byName.sort((a, b) => placeInSuite(a.name) - placeInSuite(b.name));
}

/** Parts add up to their score, whereas a variation has notes that no other file has. */
function isSplitUp(whole: Notes, files: readonly Candidate[]): boolean {
  const parts = files.filter(({ notes }) => notes !== whole && liesWithin(notes, whole));
  return liesWithin(whole, new Set(parts.flatMap(({ notes }) => [...notes])));
}

/** The movements among a zip's files, in order: no copies, other scorings or single parts. */
export function movementsAmong<File extends Candidate>(
  files: readonly File[],
  pieceName: string,
): File[] {
  const ordered = inPlayingOrder(files);
  const players = files.map((file) => ONE_PLAYER.exec(file.name)?.[0]);
  // An instrument in every name, as in "cello-suite-2", belongs to the title.
  const hasParts = new Set(players).size > 1;
  const kept: File[] = [];
  for (const file of ordered.toSorted((a, b) => b.notes.size - a.notes.size)) {
    // The file that is named after the piece is its full score, whatever instruments that name has.
    const isWhole = file.name.toLowerCase() === pieceName.toLowerCase();
    if (hasParts && !isWhole && ONE_PLAYER.test(file.name)) continue;
    const repeats = ({ notes }: File): boolean =>
      opensAlike(file.notes, notes) || (liesWithin(file.notes, notes) && isSplitUp(notes, files));
    if (!kept.some(repeats)) kept.push(file);
  }
  return ordered.filter((file) => kept.includes(file));
}

const sequenceNameOf = ({ score }: Candidate): string =>
  score.trackNames[0]!.replace(/^.*: /, '').trim();

export interface Label {
  readonly number: number;
  readonly name?: string;
}

/** Reads names such as `op42-les03-air`, which share a start and go on with a number. */
function numberedLabels(files: readonly MidiFile[]): Label[] | undefined {
  let start = files[0]!.name;
  while (/\d$/.test(start) || !files.every(({ name }) => name.startsWith(start))) {
    start = start.slice(0, -1);
  }
  const labels = files.map(({ name }) => {
    const [, number, words = ''] = /^(\d{1,2})(?:[-_ ](.+))?$/.exec(name.slice(start.length)) ?? [];
    return { number: Number(number), name: spellFileName(words) || undefined };
  });
  const numbers = [...new Set(labels.map(({ number }) => number))];
  return numbers.length > 1 && numbers.every((number) => number > 0) ? labels : undefined;
}

/** The best that the files' names, or the names inside them, say of each movement. */
export function labelsOf(files: readonly Candidate[]): Label[] {
  const dances = files.map((file) => SUITE[placeInSuite(file.name)] ?? '');
  const names = [dances, files.map(sequenceNameOf).map(spellTitle)].find(
    (names) => names.every(Boolean) && new Set(names).size === files.length,
  );
  const numbered = numberedLabels(files);
  return files.map((_, index) => ({
    number: numbered?.[index]?.number ?? index + 1,
    name: names?.[index] ?? numbered?.[index]?.name,
  }));
}
