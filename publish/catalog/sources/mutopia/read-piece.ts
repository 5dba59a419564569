import path from 'node:path';
import { readScore } from '../../../../src/music/read-score';
import type { Archive } from '../../archive';
import type { LeftOut } from '../../source';
import { checkWhole } from '../../whole-midi';
import { correctionOf } from './corrections';
import { licenseOf, typesetterOf, type License } from './credit';
import { adaptDynamics } from './dynamics';
import { notesOf } from './likeness';
import { midiFilesIn, movementsAmong, type Candidate, type MidiFile } from './movements';
import { OTHER_SCORINGS } from './other-scorings';
import { isPlainName, type Description } from './piece-list';
import { reduceToPiano } from './reduce';
import { isWanted } from './repertoire';

export interface Movement extends Candidate {
  /** What was changed in the archive's file, as the attribution says it. */
  readonly change?: string;
}

export interface ArchivePiece extends Description {
  readonly license: License;
  /** The movements, in playing order. */
  readonly movements: readonly Movement[];
}

export interface PieceReading {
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

/** Throws for a file that is cut off, or that the app would not play. */
function movementOf({ name, midi }: MidiFile, piece: Description): Movement {
  checkWhole(midi);
  const adapted = adaptDynamics(midi, correctionOf(piece)?.marksFromQuarters);
  const score = readScore(adapted ?? midi);
  const change = adapted && 'Key velocities adapted for player pianos.';
  return { name, midi: adapted ?? midi, change, score, notes: notesOf(score) };
}

function forPiano({ number }: Description, movements: readonly Movement[]): readonly Movement[] {
  const reductions = OTHER_SCORINGS[number];
  if (!reductions) return movements;
  return movements.map((movement, index) => ({
    ...movement,
    midi: reduceToPiano(
      movement.score,
      reductions.length === movements.length ? reductions[index]! : {},
    ),
    change: 'Arranged for one player piano by Midi Piano Player.',
  }));
}

/** Fetches one piece, and says what of it is fit to publish and why the rest is not. */
export async function readPiece(archive: Archive, description: Description): Promise<PieceReading> {
  const { folder, midFile } = description;
  const leaveOut = (reason: string, more?: Partial<LeftOut>): PieceReading => ({
    leftOut: [{ leftOut: folder, reason, ...more }],
  });

  if (!isWanted(description)) return leaveOut('not-for-piano', { detail: description.for });
  const keepsId = `mutopia-${description.number}`;
  const license = licenseOf(description.licence);
  // A free license cannot be taken back, so it still holds for a file that was published under it.
  if (!license) return leaveOut('unknown-license', { detail: description.licence, keepsId });
  // A license asks for the name only if one is given, but an e-mail address cannot be passed on.
  const lacksCredit = description.maintainer !== '' && !typesetterOf(description);
  if (license.needsCredit && lacksCredit) return leaveOut('no-typesetter', { keepsId });

  const { name, ext } = path.parse(midFile);
  const named = isPlainName(midFile) && /^\.(midi?|zip)$/i.test(ext);
  const bytes = named && (await archive.read(`ftp/${folder}/${midFile}`));
  if (!bytes) return leaveOut('no-midi', { keepsId });
  const isZip = ext.toLowerCase() === '.zip';
  const files = isZip ? unlessDamaged(() => midiFilesIn(bytes)) : [{ name, midi: bytes }];
  const playable = files?.flatMap(
    (file) => unlessDamaged(() => movementOf(file, description)) ?? [],
  );
  if (!files || !playable?.length) return leaveOut('unreadable-midi', { keepsId });

  const movements = forPiano(description, movementsAmong(playable, name.replace(/-mids$/, '')));
  const has = (list: readonly MidiFile[], file: MidiFile): boolean =>
    list.some((other) => other.name === file.name);
  return {
    piece: movements.length > 0 ? { ...description, license, movements } : undefined,
    leftOut: files
      .filter((file) => !has(movements, file))
      .map((file) => ({
        leftOut: `${folder}/${file.name}`,
        ...(has(playable, file)
          ? { reason: 'part-or-copy' }
          : { reason: 'unreadable-midi', keepsId }),
      })),
  };
}
