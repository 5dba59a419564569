import { XMLParser } from 'fast-xml-parser';
import type { Archive } from '../../archive';

export const MUTOPIA_SITE = 'https://www.mutopiaproject.org';
const PIECE_LIST = 'datafiles/musiccache.dat';

/** The line of a record that holds each field that the job uses, counted from 0. */
const LINES = {
  midFile: 4,
  title: 12,
  /** Initials, surname and years, such as "J. S. Bach (1685–1750)". */
  composer: 13,
  opus: 14,
  /** The instruments, as free text. */
  for: 16,
  date: 17,
  style: 18,
  arranger: 20,
  licence: 22,
  id: 23,
  /** The typesetter. */
  maintainer: 24,
};
/** Every record ends with a LilyPond version on this line, and then only lines that may be blank. */
const LAST_FILLED_LINE = 28;

export type Description = Readonly<Record<keyof typeof LINES, string>> & {
  readonly number: number;
  /** The path below `ftp/`, such as `BachJS/BWV772/bach-invention-01`. */
  readonly folder: string;
  /** The first folder of that path, which stands for the composer. */
  readonly composerCode: string;
};

/** Names come from the site and go into paths, so none may climb out of its folder. */
export const isPlainName = (name: string): boolean => /^[^./\\][^/\\]*$/.test(name);

const xml = new XMLParser({ parseTagValue: false, htmlEntities: true });

/** Some of the list's text is escaped as XML. */
const tidy = (text: string): string =>
  text
    .replace(/&#?\w+;/g, (entity) => (xml.parse(`<a>${entity}</a>`) as { a: string }).a)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

function descriptionOf(record: string, index: number): Description {
  const lines = record.trim().split('\n').map(tidy);
  const [number = '', parent = '', name = ''] = lines;
  const folders = (parent + name).split('/');
  // The id ends with the number, which shows that the lines between them have not moved.
  const isWhole = lines.length > LAST_FILLED_LINE && lines[LINES.id]!.endsWith(`-${number}`);
  if (!isWhole || !/^\d+$/.test(number) || !folders.every(isPlainName)) {
    throw new Error(`Record ${index + 1} of ${PIECE_LIST} is damaged or has a new layout.`);
  }
  const fields = Object.entries(LINES).map(([field, line]) => [field, lines[line]]);
  return {
    ...(Object.fromEntries(fields) as Record<keyof typeof LINES, string>),
    number: Number(number),
    folder: folders.join('/'),
    composerCode: folders[0]!,
  };
}

/** Reads the site's list of all its pieces, and gives the oldest first. */
export async function listPieces(archive: Archive): Promise<Description[]> {
  const bytes = await archive.read(PIECE_LIST);
  if (!bytes) {
    throw new Error(
      `It has no ${PIECE_LIST}. Either --from is not its root, or its layout is new.`,
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const [offsetTable = '', ...records] = text.split(/^\*{10}[ \t]*$/m);
  if (records.length === 0) throw new Error(`${PIECE_LIST} lists no pieces, or is not in UTF-8.`);
  const pieces = records.map(descriptionOf);
  if (pieces.some(({ title, composer }) => (title + composer).includes('\uFFFD'))) {
    throw new Error(`${PIECE_LIST} is not in UTF-8.`);
  }

  // The list opens with the offset of each piece's record, so it says which record comes last.
  const offsets = [...offsetTable.matchAll(/^(\d+):(\d+)/gm)];
  const last = offsets.sort((a, b) => Number(a[2]) - Number(b[2])).at(-1);
  if (last && !pieces.some(({ number }) => number === Number(last[1]))) {
    throw new Error(
      `${PIECE_LIST} is cut off after ${pieces.length} of ${offsets.length} records.`,
    );
  }
  return pieces.sort((a, b) => a.number - b.number);
}

/** Splits "J. S. Bach (1685–1750)". Years that the archive does not know are left out. */
export function composerOf({ composer }: Description) {
  const [, name = composer, life = ''] = /^(.+) \(([^(]*[\d?][^(]*)\)$/.exec(composer) ?? [];
  const [bornIn, diedIn] = life
    .split(/[–-]/)
    .map((year) => Number(/\d{3,4}/.exec(year)) || undefined);
  const years = life.replace('-', '–').replaceAll(/c\. ?/g, 'c. ');
  const partly = bornIn ? `born ${bornIn}` : diedIn ? `died ${diedIn}` : undefined;
  return { name, bornIn, diedIn, years: bornIn && diedIn ? years : partly };
}

/** Typesetters also give the date of their edition, so a year after the composer's death is left out. */
export function yearOf(piece: Description): string | undefined {
  const year = Number(/\b\d{4}\b/.exec(piece.date.replace(/^c(?=\d)/, 'c. ')));
  const { bornIn = 0, diedIn = Infinity } = composerOf(piece);
  if (year <= bornIn || year > diedIn || piece.date.startsWith('?')) return undefined;
  return /^c|around|\?|\d[-/]\d| or /.test(piece.date) ? `c. ${year}` : String(year);
}
