import * as v from 'valibot';
import { entrySchema, whole, within } from '../catalog/schemas';
import { ADJUSTMENT_LIMITS } from '../music/arrangement';
import { CHANNEL_COUNT } from '../music/message';
import { PIANO_VOLUME_LIMITS, PROFILE_LIMITS, type InstrumentKind } from '../music/profile';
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

const text = v.pipe(v.string(), v.minLength(1));
const id = v.pipe(text, v.maxLength(256));
/** In UTC, as dates are compared as text. */
const date = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.*Z$/));
const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const entry = entrySchema.entries;

const songFields = {
  title: text,
  composer: v.optional(text),
  durationMs: amount,
  fileSizeBytes: amount,
  artwork: entry.artwork,
  lastPlayedAt: v.optional(date),
};

const profile = v.pipe(
  v.object({
    kind: v.picklist(Object.keys(STARTING_POINTS) as InstrumentKind[]),
    channel: within(PROFILE_LIMITS.channel),
    softest: within(PROFILE_LIMITS.softest),
    loudest: within(PROFILE_LIMITS.loudest),
    pedal: v.picklist(['half', 'on-off']),
    delayMs: within(PROFILE_LIMITS.delayMs),
    lowestKey: within(PROFILE_LIMITS.lowestKey),
    highestKey: within(PROFILE_LIMITS.highestKey),
    repeatGapMs: within(PROFILE_LIMITS.repeatGapMs),
    keysAtOnce: within(PROFILE_LIMITS.keysAtOnce),
    longestHoldMs: within(PROFILE_LIMITS.longestHoldMs),
  }),
  v.check((it) => it.softest <= it.loudest),
);

// Ids and paths are worked out again, never taken from the backup.
const RECORDS: { [Kind in keyof Manifest]: v.GenericSchema<unknown, Manifest[Kind][number]> } = {
  imports: v.pipe(
    v.object({
      ...songFields,
      sha256: v.nonOptional(entry.sha256),
      fileName: v.optional(text),
      folder: v.optional(v.pipe(text, v.regex(/^[^/]+(\/[^/]+)*$/))),
      importedAt: date,
    }),
    v.transform((fields) => importedSong(fields)),
  ),
  pieces: v.pipe(
    v.object({
      ...songFields,
      catalogId: entry.catalogId,
      sha256: v.string(),
      genre: entry.genre,
      license: entry.license,
      attribution: entry.attribution,
      sourceUrl: entry.sourceUrl,
      workId: entry.workId,
      movement: entry.movement,
      suggestedTempoPct: entry.suggestedTempoPct,
    }),
    v.transform((fields): Song => {
      return {
        ...fields,
        id: catalogSongId(fields.catalogId),
        source: 'catalog',
        downloadState: 'none',
      };
    }),
  ),
  playlists: v.object({
    id,
    name: playlistName,
    songIds: v.array(v.string()),
    createdAt: date,
    updatedAt: date,
  }),
  favorites: v.object({ id, addedAt: date }),
  adjustments: v.object({
    id,
    tempoPct: within(ADJUSTMENT_LIMITS.tempoPct),
    transpose: within(ADJUSTMENT_LIMITS.transpose),
    mutedParts: v.array(whole),
  }),
  instruments: v.object({
    id: text,
    name: v.string(),
    transport: v.picklist(['bluetooth', 'usb', 'network', 'midi']),
    lastConnectedAt: date,
    pianoVolumePct: within(PIANO_VOLUME_LIMITS),
    profile,
    channelsUsed: v.array(within({ min: 0, max: CHANNEL_COUNT - 1 })),
  }),
};

const KINDS = Object.keys(RECORDS) as (keyof Manifest)[];
const heading = v.object({ backupVersion: whole });
const line = v.strictTuple([v.picklist(KINDS), v.unknown()]);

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
  const { backupVersion } = v.parse(heading, JSON.parse(lines.next().value as string));
  if (backupVersion > VERSION) throw new Failure('backup-too-new');

  const found = new Map(KINDS.map((kind) => [kind, new Map<string, unknown>()]));
  let damaged = false;
  for (const json of lines) {
    await pace();
    if (json === '') continue;
    try {
      const [kind, fields] = v.parse(line, JSON.parse(json));
      const record = v.parse(RECORDS[kind], fields);
      found.get(kind)!.set(record.id, record);
    } catch {
      damaged = true;
    }
  }
  const lists = KINDS.map((kind) => [kind, [...found.get(kind)!.values()]]);
  return { manifest: Object.fromEntries(lists) as Manifest, damaged };
}
