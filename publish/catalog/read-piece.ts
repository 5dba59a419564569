import path from 'node:path';
import { readScore } from '../../src/music/read-score';
import type { Archive } from './archive';
import { licenseOf, typesetterOf, type License } from './credit';
import { adaptDynamics } from './dynamics';
import { notesOf } from './likeness';
import { midiFilesIn, movementsAmong, type Candidate, type MidiFile } from './movements';
import { isPlainName, readDescription, type Description, type Listed } from './mutopia';
import { isWanted } from './repertoire';

export const REASONS = {
  'no-description': 'Its description is missing, or is not whole RDF in UTF-8',
  'not-for-piano': 'Not a keyboard solo or duet, hymn, folk tune or rag',
  'unknown-license': 'Its license is not a known one',
  'no-typesetter': 'Its license asks for credit, and it names no typesetter',
  'no-midi': 'It has no MIDI file',
  'unreadable-midi': 'The file is damaged or has no notes',
  'part-or-copy': "One player's part, or a copy of another file in the zip",
  'same-music': 'Another edition of a piece that is taken, with the same notes',
} as const;

export interface LeftOut {
  /** The piece's folder, and after it the file's name if only that file of a zip is meant. */
  readonly leftOut: string;
  readonly reason: keyof typeof REASONS;
  readonly detail?: string;
}

export interface Movement extends Candidate {
  readonly adapted: boolean;
}

export interface ArchivePiece extends Listed, Description {
  readonly license: License;
  /** In playing order. */
  readonly movements: readonly Movement[];
}

export interface Reading {
  readonly piece?: ArchivePiece;
  readonly leftOut: readonly LeftOut[];
}

function unlessDamaged<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

function movementOf({ name, midi }: MidiFile): Movement {
  const adapted = adaptDynamics(midi);
  // Throws for whatever the app would not play.
  readScore(adapted ?? midi);
  return { name, midi: adapted ?? midi, adapted: adapted !== undefined, notes: notesOf(midi) };
}

/** Fetches one piece, and says what of it is fit to publish and why the rest is not. */
export async function readPiece(archive: Archive, listed: Listed): Promise<Reading> {
  const { folder } = listed;
  const leaveOut = (reason: LeftOut['reason'], detail?: string): Reading => ({
    leftOut: [{ leftOut: folder, reason, detail }],
  });

  let rdf: Uint8Array | undefined;
  for (const name of listed.rdfNames) rdf ??= await archive(`ftp/${folder}/${name}`);
  const description = rdf && readDescription(rdf);
  if (!description) return leaveOut('no-description');
  if (!isWanted(description)) return leaveOut('not-for-piano', description.for);
  const license = licenseOf(description.licence);
  if (!license) return leaveOut('unknown-license', description.licence);
  if (license.needsCredit && !typesetterOf(description)) return leaveOut('no-typesetter');

  const { midFile } = description;
  const { name, ext } = path.parse(midFile);
  const named = isPlainName(midFile) && /^\.(midi?|zip)$/i.test(ext);
  const bytes = named && (await archive(`ftp/${folder}/${midFile}`));
  if (!bytes) return leaveOut('no-midi');
  const isZip = ext.toLowerCase() === '.zip';
  const files = isZip ? unlessDamaged(() => midiFilesIn(bytes)) : [{ name, midi: bytes }];
  const playable = files?.flatMap((file) => unlessDamaged(() => movementOf(file)) ?? []);
  if (!files || !playable?.length) return leaveOut('unreadable-midi');

  const movements = movementsAmong(playable);
  const has = (list: readonly MidiFile[], file: MidiFile): boolean =>
    list.some((other) => other.name === file.name);
  const piece = { ...listed, ...description, license, movements };
  return {
    piece: movements.length > 0 ? piece : undefined,
    leftOut: files
      .filter((file) => !has(movements, file))
      .map((file) => ({
        leftOut: `${folder}/${file.name}`,
        reason: has(playable, file) ? 'part-or-copy' : 'unreadable-midi',
      })),
  };
}
