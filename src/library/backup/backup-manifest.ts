import * as v from 'valibot';
import { entrySchema } from '../../catalog/schemas';
import { ADJUSTMENT_LIMITS } from '../../music/adjustments';
import { EXPRESSIONS } from '../../music/expression';
import { CHANNEL_COUNT } from '../../music/message';
import {
  BANDS,
  PIANO_VOLUME_LIMITS,
  PROFILE_LIMITS,
  withSafeBand,
  type InstrumentKind,
} from '../../music/profile';
import { STARTING_POINTS } from '../../music/starting-points';
import { VERSE_LIMITS } from '../../music/verses/verse-choice';
import { Failure } from '../../runtime/failure';
import { jsonLine, linesOf } from '../../runtime/lines';
import type { Pace } from '../../runtime/pacer';
import { whole, within } from '../../storage/field-schemas';
import { pieceDetailsSchema } from '../../storage/piece-details';
import type {
  Favorite,
  OutputDevice,
  Playlist,
  SavedAdjustments,
  SongRecord,
} from '../../storage/records';
import type { IncomingFile } from '../import/importer';
import { importedSong } from '../import/pending-import';
import { playlistName } from '../names';
import { EDITABLE_FIELDS } from '../songs/song-edits';
import { catalogSongId } from '../songs/song-id';

/**
 * The manifest is the first file of a backup. It has one JSON record a line, so that it can be
 * written and read in small steps.
 */
export const MANIFEST_NAME = 'midi-piano-player-backup.jsonl';
const VERSION = 1;
/** This is enough for half a million songs. */
const MAX_MANIFEST_BYTES = 256 * 1024 * 1024;

export interface Manifest {
  readonly imports: SongRecord[];
  /** The catalog pieces that the lists name, without their files. */
  readonly pieces: SongRecord[];
  readonly playlists: Playlist[];
  readonly favorites: Favorite[];
  /** The songs that stations leave out. */
  readonly neverPlay: { id: string }[];
  readonly adjustments: SavedAdjustments[];
  readonly instruments: OutputDevice[];
}

const text = v.pipe(v.string(), v.minLength(1));
const id = v.pipe(text, v.maxLength(256));
/** Dates must be in UTC, as they are compared as text. */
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

const make = {
  kind: v.picklist(Object.keys(STARTING_POINTS) as InstrumentKind[]),
  channel: within(PROFILE_LIMITS.channel),
};

const profile = v.pipe(
  v.object({
    ...make,
    softest: within(PROFILE_LIMITS.softest),
    loudest: within(PROFILE_LIMITS.loudest),
    pedal: v.picklist(['half', 'on-off']),
    band: v.optional(v.picklist(BANDS)),
    bandTest: v.optional(v.object(make)),
    delayMs: within(PROFILE_LIMITS.delayMs),
    lowestKey: within(PROFILE_LIMITS.lowestKey),
    highestKey: within(PROFILE_LIMITS.highestKey),
    repeatGapMs: within(PROFILE_LIMITS.repeatGapMs),
    keysAtOnce: within(PROFILE_LIMITS.keysAtOnce),
    longestHoldMs: within(PROFILE_LIMITS.longestHoldMs),
  }),
  v.check((it) => it.softest <= it.loudest),
  v.transform((it) => withSafeBand(it)),
);

// Ids and paths are worked out again, never taken from the backup.
const RECORDS: { [Kind in keyof Manifest]: v.GenericSchema<unknown, Manifest[Kind][number]> } = {
  imports: v.pipe(
    v.object({
      ...songFields,
      sha256: v.nonOptional(entry.sha256),
      fileName: v.optional(text),
      subtitle: v.optional(text),
      performer: v.optional(text),
      edited: v.optional(v.array(v.picklist(EDITABLE_FIELDS))),
      folder: v.optional(v.pipe(text, v.regex(/^[^/]+(\/[^/]+)*$/))),
      importedAt: date,
    }),
    v.transform((fields) => importedSong(fields)),
  ),
  pieces: v.pipe(
    v.object({
      ...pieceDetailsSchema.entries,
      ...songFields,
      sha256: v.string(),
    }),
    v.transform((fields): SongRecord => {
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
  neverPlay: v.object({ id }),
  adjustments: v.object({
    id,
    tempoPct: within(ADJUSTMENT_LIMITS.tempoPct),
    transpose: within(ADJUSTMENT_LIMITS.transpose),
    mutedParts: v.array(whole),
    expression: v.optional(v.picklist(EXPRESSIONS)),
    verses: v.optional(within(VERSE_LIMITS)),
    introduction: v.optional(v.boolean()),
    keyParts: v.optional(v.array(whole)),
    speakerParts: v.optional(v.array(whole)),
    pianoPartsOnly: v.optional(v.boolean()),
  }),
  instruments: v.object({
    id: text,
    name: v.string(),
    transport: v.picklist(['bluetooth', 'usb', 'network', 'midi']),
    lastConnectedAt: date,
    pianoVolumePct: within(PIANO_VOLUME_LIMITS),
    profile,
    softestStep: v.optional(v.picklist(['offered', 'done'])),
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

/** A bad record is skipped, and sets `damaged`. Rejects if nothing can be used. */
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
