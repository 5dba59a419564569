import path from 'node:path';
import { unzipSync } from 'fflate';
import { parseMidi } from 'midi-file';
import { sortKey } from '../../src/catalog/order';
import { liesWithin, opensLike, type Notes } from './likeness';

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
  /(?<![a-z])(violin[oi]?|viola|(violon)?cello|bass|basso|continuo|flute|oboe|clarinet|horn|trumpet|trombone|tuba|soprano|alto|tenor|primo|secondo)(?![a-z])/i;

export interface MidiFile {
  /** Without folder or extension. */
  readonly name: string;
  readonly midi: Uint8Array;
}

export interface Candidate extends MidiFile {
  readonly notes: Notes;
}

export function midiFilesIn(zip: Uint8Array): MidiFile[] {
  // A leading dot marks what macOS adds to a zip.
  const members = unzipSync(zip, { filter: ({ name }) => /(^|\/)[^./][^/]*\.midi?$/i.test(name) });
  return Object.entries(members).map(([member, midi]) => ({ name: path.parse(member).name, midi }));
}

/** -1 unless the text ends with the name of a suite's movement. */
const placeInSuite = (text: string): number =>
  SUITE.findIndex((movement) => sortKey(text).endsWith(sortKey(movement)));

/** By name, which puts `x` before `x-1` and `x-2` before `x-10`, unless every name is a dance's. */
function inPlayingOrder<File extends MidiFile>(files: readonly File[]): File[] {
  const byName = files.toSorted((a, b) => (sortKey(a.name) < sortKey(b.name) ? -1 : 1));
  const numberings = new Set(files.map((file) => file.name.replace(/\D/g, '')));
  if (numberings.size > 1 || files.some((file) => placeInSuite(file.name) < 0)) return byName;
  return byName.sort((a, b) => placeInSuite(a.name) - placeInSuite(b.name));
}

/** The movements among a zip's files, in order: no copies, other scorings or single parts. */
export function movementsAmong<File extends Candidate>(files: readonly File[]): File[] {
  const ordered = inPlayingOrder(files);
  const players = files.map((file) => ONE_PLAYER.exec(file.name)?.[0]);
  // An instrument in every name, as in "cello-suite-2", belongs to the title.
  const hasParts = new Set(players).size > 1;
  const kept: File[] = [];
  for (const file of ordered.toSorted((a, b) => b.notes.size - a.notes.size)) {
    if (hasParts && ONE_PLAYER.test(file.name)) continue;
    const repeats = ({ notes }: File): boolean =>
      liesWithin(file.notes, notes) || opensLike(file.notes, notes);
    if (!kept.some(repeats)) kept.push(file);
  }
  return ordered.filter((file) => kept.includes(file));
}

function sequenceNameOf({ midi }: MidiFile): string {
  const event = parseMidi(midi).tracks[0]?.find((event) => event.type === 'trackName');
  return Buffer.from(event?.text ?? '', 'latin1')
    .toString()
    .replace(/^.*: /, '')
    .trim();
}

/** Undefined unless the files' names, or the names inside them, tell every movement apart. */
export function movementNames(files: readonly MidiFile[]): string[] | undefined {
  const dances = files.map((file) => SUITE[placeInSuite(file.name)] ?? '');
  return [dances, files.map(sequenceNameOf)].find(
    (names) => names.every(Boolean) && new Set(names).size === files.length,
  );
}
