import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';
import { linesOf } from '../../src/runtime/lines';
import type { Archive } from './archive';

export const MUTOPIA_SITE = 'https://www.mutopiaproject.org';
const PIECE_LIST = 'datafiles/musiccache.dat';
export const COMPOSER_LIST = 'datafiles/composers.dat';
/** A record of the piece list holds at least the lines up to the piece's id. */
const LINES_A_RECORD = 24;

export interface Listed {
  readonly number: number;
  /** Below `ftp/`, such as `BachJS/BWV772/bach-invention-01`. */
  readonly folder: string;
  /** What the piece's description may be called, the likeliest first. */
  readonly rdfNames: readonly string[];
}

export interface Composer {
  readonly name: string;
  readonly bornIn?: number;
}

/** Names come from the site and go into paths, so none may climb out of its folder. */
export const isPlainName = (name: string): boolean => /^[^./\\][^/\\]*$/.test(name);

async function readList(archive: Archive, file: string): Promise<string[]> {
  const bytes = await archive(file);
  if (!bytes) throw new Error(`The archive has no ${file}. --from must name the site's root.`);
  return [...linesOf(bytes)];
}

/** Oldest first. */
export async function listPieces(archive: Archive): Promise<Listed[]> {
  const records = (await readList(archive, PIECE_LIST))
    .join('\n')
    .split(/^\*{10}$/m)
    .slice(1);
  if (records.length === 0) throw new Error(`${PIECE_LIST} lists no pieces.`);
  const pieces = records.map((record, index) => {
    const lines = record.trim().split('\n');
    const [number = '', parent = '', name = '', lyFile = ''] = lines;
    const folder = parent + name;
    const whole = lines.length >= LINES_A_RECORD && /^\d+$/.test(number);
    if (!whole || !folder.split('/').every(isPlainName)) {
      throw new Error(`Record ${index + 1} of ${PIECE_LIST} is damaged.`);
    }
    const stems = new Set([lyFile.replace(/(-lys\.zip|\.ly)$/, ''), name]);
    const rdfNames = [...stems].filter(isPlainName).map((stem) => `${stem}.rdf`);
    return { number: Number(number), folder, rdfNames };
  });
  return pieces.sort((a, b) => a.number - b.number);
}

/** By the code that descriptions and folders use, such as `BachJS`. */
export async function listComposers(archive: Archive): Promise<Map<string, Composer>> {
  const lines = (await readList(archive, COMPOSER_LIST)).filter(Boolean);
  const composers = new Map<string, Composer>();
  for (let line = 0; line + 1 < lines.length; line += 2) {
    const [name = '', years = ''] = lines[line + 1]!.split(/ \((?=[^(]*[\d?][^(]*$)/);
    const bornIn = /^[^–-]*?(\d{3,4})/.exec(years)?.[1];
    composers.set(lines[line]!, { name, bornIn: bornIn ? Number(bornIn) : undefined });
  }
  return composers;
}

const xml = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });

/** The site's older RDF writer escaped its text twice. */
const tidy = (text: string): string =>
  text
    .replace(/&#?\w+;/g, (entity) => (xml.parse(`<a>${entity}</a>`) as { a: string }).a)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

const field = v.pipe(v.optional(v.string(), ''), v.transform(tidy));
const descriptionSchema = v.object({
  title: field,
  composer: field,
  opus: field,
  /** The instruments, as free text. */
  for: field,
  style: field,
  arranger: field,
  licence: field,
  midFile: field,
  /** The typesetter. */
  maintainer: field,
});
const rdfSchema = v.object({ RDF: v.object({ Description: descriptionSchema }) });

export type Description = v.InferOutput<typeof descriptionSchema>;

/** Undefined unless the bytes are a whole piece description in UTF-8. */
export function readDescription(rdf: Uint8Array): Description | undefined {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(rdf).trim();
    if (XMLValidator.validate(text) !== true) return undefined;
    const description = v.parse(rdfSchema, xml.parse(text)).RDF.Description;
    return description.title && description.composer ? description : undefined;
  } catch {
    return undefined;
  }
}
