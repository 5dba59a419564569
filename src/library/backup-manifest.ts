import * as z from 'zod/mini';
import { entrySchema } from '../catalog/schemas';
import { ADJUSTMENT_LIMITS } from '../music/arrangement';
import { CHANNEL_COUNT } from '../music/message';
import {
  PIANO_VOLUME_LIMITS,
  PROFILE_LIMITS,
  type InstrumentKind,
  type Limits,
} from '../music/profile';
import { STARTING_POINTS } from '../music/starting-points';
import { Failure } from '../runtime/failure';
import { jsonLine, linesOf } from '../runtime/lines';
import type { Pace } from '../runtime/pacer';
import type { Favorite, OutputDevice, Playlist, SavedAdjustments, Song } from '../storage/records';
import { importedSong } from './arrival';
import type { IncomingFile } from './importer';
import { playlistName } from './names';
import { catalogSongId } from './song-id';

/** The first file of a backup. One JSON record a line, so it is written and read in small steps. */
export const MANIFEST_NAME = 'midi-piano-player-backup.jsonl';
const VERSION = 1;
/** Enough for half a million songs. */
const MAX_MANIFEST_BYTES = 256 * 1024 * 1024;

export interface Manifest {
  readonly imports: Song[];
  /** The catalog pieces that the lists name, without their files. */
  readonly pieces: Song[];
  readonly playlists: Playlist[];
  readonly favorites: Favorite[];
  readonly adjustments: SavedAdjustments[];
  readonly instruments: OutputDevice[];
}

const text = z.string().check(z.minLength(1));
const id = text.check(z.maxLength(256));
const date = z.iso.datetime();
const amount = z.number().check(z.nonnegative());
const within = ({ min, max }: Omit<Limits, 'step'>) => z.int().check(z.gte(min), z.lte(max));
const entry = entrySchema.shape;

const songFields = {
  title: text,
  composer: z.optional(text),
  durationMs: amount,
  fileSizeBytes: amount,
  artwork: entry.artwork,
  lastPlayedAt: z.optional(date),
};

const profile = z
  .object({
    kind: z.enum(Object.keys(STARTING_POINTS) as InstrumentKind[]),
    channel: within(PROFILE_LIMITS.channel),
    softest: within(PROFILE_LIMITS.softest),
    loudest: within(PROFILE_LIMITS.loudest),
    pedal: z.enum(['half', 'on-off']),
    delayMs: within(PROFILE_LIMITS.delayMs),
    lowestKey: within(PROFILE_LIMITS.lowestKey),
    highestKey: within(PROFILE_LIMITS.highestKey),
    repeatGapMs: within(PROFILE_LIMITS.repeatGapMs),
    keysAtOnce: within(PROFILE_LIMITS.keysAtOnce),
    longestHoldMs: within(PROFILE_LIMITS.longestHoldMs),
  })
  .check(z.refine((it) => it.softest <= it.loudest));

// Ids and paths are worked out again, never taken from the backup.
const RECORDS: { [Kind in keyof Manifest]: z.ZodMiniType<Manifest[Kind][number]> } = {
  imports: z.pipe(
    z.object({
      ...songFields,
      sha256: z.nonoptional(entry.sha256),
      fileName: z.optional(text),
      folder: z.optional(text.check(z.regex(/^[^/]+(\/[^/]+)*$/))),
      importedAt: date,
    }),
    z.transform((fields) => importedSong(fields)),
  ),
  pieces: z.pipe(
    z.object({
      ...songFields,
      catalogId: entry.catalogId,
      sha256: z.string(),
      genre: entry.genre,
      license: entry.license,
      attribution: entry.attribution,
      sourceUrl: entry.sourceUrl,
      workId: entry.workId,
      movement: entry.movement,
    }),
    z.transform((fields): Song => {
      return {
        ...fields,
        id: catalogSongId(fields.catalogId),
        source: 'catalog',
        downloadState: 'none',
      };
    }),
  ),
  playlists: z.object({
    id,
    name: playlistName,
    songIds: z.array(z.string()),
    createdAt: date,
    updatedAt: date,
  }),
  favorites: z.object({ id, addedAt: date }),
  adjustments: z.object({
    id,
    tempoPct: within(ADJUSTMENT_LIMITS.tempoPct),
    transpose: within(ADJUSTMENT_LIMITS.transpose),
    mutedParts: z.array(z.int()),
  }),
  instruments: z.object({
    id: text,
    name: z.string(),
    transport: z.enum(['bluetooth', 'usb', 'network', 'midi']),
    lastConnectedAt: date,
    pianoVolumePct: within(PIANO_VOLUME_LIMITS),
    profile,
    channelsUsed: z.array(within({ min: 0, max: CHANNEL_COUNT - 1 })),
  }),
};

const KINDS = Object.keys(RECORDS) as (keyof Manifest)[];
const heading = z.object({ backupVersion: z.int() });
const line = z.tuple([z.enum(KINDS), z.unknown()]);

export function* manifestLines(manifest: Manifest): Generator<Uint8Array> {
  yield jsonLine({ backupVersion: VERSION });
  for (const kind of KINDS) {
    for (const record of manifest[kind]) yield jsonLine([kind, record]);
  }
}

/** A bad record costs only itself, and sets `damaged`. Rejects if nothing can be used. */
export async function readManifest(
  file: IncomingFile,
  pace: Pace,
): Promise<{ manifest: Manifest; damaged: boolean }> {
  if (file.sizeBytes > MAX_MANIFEST_BYTES) throw new Failure('backup-damaged');
  const lines = linesOf(await file.read(0, file.sizeBytes));
  const { backupVersion } = heading.parse(JSON.parse(lines.next().value as string));
  if (backupVersion > VERSION) throw new Failure('backup-too-new');

  const found = new Map(KINDS.map((kind) => [kind, new Map<string, unknown>()]));
  let damaged = false;
  for (const json of lines) {
    await pace();
    if (json === '') continue;
    try {
      const [kind, fields] = line.parse(JSON.parse(json));
      const record = RECORDS[kind].parse(fields);
      found.get(kind)!.set(record.id, record);
    } catch {
      damaged = true;
    }
  }
  const lists = KINDS.map((kind) => [kind, [...found.get(kind)!.values()]]);
  return { manifest: Object.fromEntries(lists) as Manifest, damaged };
}
