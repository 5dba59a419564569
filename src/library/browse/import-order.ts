import { sortKey } from '../../catalog/order';
import { ascending, groupBy } from '../../runtime/grouping';
import type { SongRecord } from '../../storage/records';

/** This is room for the 48 preludes and fugues. A longer run of files is a collection, not a work. */
const MOST_MOVEMENTS = 60;
/** A file that is named like a track of an album, as in "03 Gnomus". */
const TRACK_NUMBER = /^\d{1,2}[\s._-]+\D/;
const LAST_NUMBER = /^(.*\D)?\d+\D*$/;
const MOVEMENT_WORD =
  /^(allegr|adagi|andant|larg[oh]|lento|prest[oi]|vivace|moderato|grave$|scherzo|m[ei]nuet|rondo|finale|allemande|courante|sarabande|gigue|variation|movement|satz)/;
const COMMON_WORD = /^(the|and|major|minor)$/;
/** Words that number a work's files: the months, and the dances of a suite in their usual order. */
const SEQUENCES = [
  `january|januar|janvier february|februar|fevrier|février march|märz|maerz|mars april|avril may|mai
   june|juni|juin july|juli|juillet august|aout|août september|septembre october|oktober|octobre
   november|novembre december|dezember|decembre|décembre`,
  `prelude|prélude|praeludium allemande courante|corrente sarabande gavotte polonaise bourree|bourrée
   menuet|minuet loure passepied gigue|giga`,
];
const NUMBER_OF_WORD = new Map(
  SEQUENCES.flatMap((sequence) =>
    sequence
      .split(/\s+/)
      .flatMap((words, at) => words.split('|').map((word) => [word, at + 1] as const)),
  ),
);

export interface ListedImport {
  readonly id: string;
  readonly title: string;
  readonly composer?: string;
  readonly fileName?: string;
  readonly subtitle?: string;
  readonly performer?: string;
  readonly folder: string;
  readonly importedAt: string;
  readonly titleKey: string;
  /** Its file's name, with a number in the place of a closing month or dance. */
  readonly name: string;
  /** The sort key of `name`. Most songs never need one, so it is made when it is first compared. */
  nameKey?: string;
  /** Its folder and the letters that its name opens with. The files of one work all share this. */
  readonly family: string;
  /** What it is sorted by: its own title, or the one title that stands for its whole work. */
  readonly key: string;
}

function withNumberForWord(name: string): string {
  const at = Math.max(name.lastIndexOf(' '), name.lastIndexOf('_'), name.lastIndexOf('-')) + 1;
  const number = at > 0 && NUMBER_OF_WORD.get(name.slice(at).toLowerCase());
  return number ? name.slice(0, at) + number : name;
}

export function listedImportOf(song: SongRecord): ListedImport {
  const { id, title, composer, fileName, subtitle, performer, folder = '', importedAt = '' } = song;
  const titleKey = sortKey(title);
  const name = withNumberForWord(fileName ?? title);
  return {
    id,
    title,
    composer,
    fileName,
    subtitle,
    performer,
    folder,
    importedAt,
    titleKey,
    name,
    nameKey: undefined,
    family: `${folder}\n${/^[^\d-]*/.exec(name)![0].toLowerCase()}`,
    key: titleKey,
  };
}

const nameKeyOf = (song: ListedImport): string => (song.nameKey ??= sortKey(song.name));

export const byTitle = (a: ListedImport, b: ListedImport): number =>
  ascending(a.key, b.key) ||
  ascending(nameKeyOf(a), nameKeyOf(b)) ||
  ascending(a.titleKey, b.titleKey) ||
  ascending(a.importedAt, b.importedAt) ||
  ascending(a.id, b.id);

/** Whether most of the titles have a word in common. All names of movements count as one word. */
function areAlike(titleKeys: readonly string[]): boolean {
  const words = titleKeys.flatMap((key) => {
    const telling = key.split(' ').filter((word) => word.length > 2 && !COMMON_WORD.test(word));
    return [...new Set(telling.map((word) => (MOVEMENT_WORD.test(word) ? 'movement' : word)))];
  });
  const uses = [...groupBy(words, (word) => word).values()];
  return uses.some(({ length }) => length > titleKeys.length / 2);
}

/** The title that a series of files is sorted by, if the series is one work. */
function keyOfWork(series: readonly ListedImport[]): string | undefined {
  if (series.length < 2 || series.length > MOST_MOVEMENTS) return undefined;
  // Files that all have one name, such as "attachment", have no order to keep.
  if (series.every(({ name }) => name === series[0]!.name)) return undefined;
  const titled = series.filter(({ title, name }) => title !== name);
  const titleKeys = titled.map(({ titleKey }) => titleKey).sort();
  const isWork = TRACK_NUMBER.test(series[0]!.name) || areAlike(titleKeys);
  // The middle title is the least likely to be an odd one out.
  return isWork ? titleKeys[(titleKeys.length - 1) >> 1] : undefined;
}

/** Splits a family into the files that are named alike up to a number. */
function seriesIn(family: ListedImport[]): Iterable<ListedImport[]> {
  if (family.length === 1) return [family];
  const names = new Map(family.map((song) => [song, song.name.toLowerCase()]));
  const stemOf = (name: string) =>
    TRACK_NUMBER.test(name) ? '0' : name.replace(LAST_NUMBER, '$1');
  const stems = new Map(Array.from(names, ([song, name]) => [song, stemOf(name)]));
  const used = new Set(stems.values());
  return groupBy(family, (song) => {
    // LilyPond leaves the first file of a work unnumbered: "suite", "suite-1", "suite-2".
    const opened = `${names.get(song)}-`;
    return used.has(opened) ? opened : stems.get(song);
  }).values();
}

/**
 * The titles of a work's movements are often worded unevenly, and sorting by them would scatter the
 * work. So its files all get the same key, which leaves them in the order of their names. Given
 * whole families, this returns the songs whose key has to change, with their new keys.
 */
export function withNewKeys(songs: readonly ListedImport[]): ListedImport[] {
  const changed: ListedImport[] = [];
  for (const family of groupBy(songs, (song) => song.family).values()) {
    for (const series of seriesIn(family)) {
      const workKey = keyOfWork(series);
      for (const song of series) {
        const key = workKey ?? song.titleKey;
        if (key !== song.key) changed.push({ ...song, key });
      }
    }
  }
  return changed;
}
