/**
 * A sound pack is a table followed by one MP3 for each sample. Numbers are little-endian.
 *
 *   header, 12 bytes   0 "MPPK"   4 u32 format (1)   8 u32 number of samples
 *   row, 32 bytes      0 u32 offset       4 u32 sizeBytes    8 u32 frameCount   12 u32 fadeFrames
 *                     16 u16 markLevel   18 u16 markFrame   20 u8 key   21 u8 velocity
 *                     22 i16 cents       24 f32 loudness    28 f32 decayPerS
 *
 * Each MP3 is whole MPEG-1 Layer III frames, 44.1 kHz stereo at a variable bit rate, with no tags
 * and no Xing frame. A mixer adds one before it decodes the sample: see `withXingFrame`.
 */
import { Failure } from '../runtime/failure';

/** The samples, the mixer's clock and its output all run at this rate. */
export const SAMPLE_RATE = 44_100;

/** The n of `sounds/grand-v<n>.pack` on the backend. Raise it whenever the pack's bytes change. */
export const GRAND_VERSION = 1;

export const PACK_MAGIC = 0x4b50504d;
export const PACK_FORMAT = 1;
export const HEADER_BYTES = 12;
export const ROW_BYTES = 32;
const MAX_SAMPLES = 1024;
export const MAX_SAMPLE_FRAMES = 30 * SAMPLE_RATE;
/** This much of a pack's beginning is always enough for `readPack`. */
export const MAX_TABLE_BYTES = HEADER_BYTES + MAX_SAMPLES * ROW_BYTES;

export interface Sample {
  /** Where the sample's MP3 begins, counted from the start of the pack. */
  readonly offset: number;
  readonly sizeBytes: number;
  // These four say how to cut the decoded sound: see `trim`.
  readonly frameCount: number;
  readonly fadeFrames: number;
  readonly markLevel: number;
  readonly markFrame: number;
  // The fields from here on describe what was recorded. The sampler reads them, and mixers do not.
  readonly key: number;
  readonly velocity: number;
  /** How far above its due pitch the recording sounds. */
  readonly cents: number;
  /** The root mean square of its opening, where full scale is 1. */
  readonly loudness: number;
  /** Left to ring, it falls roughly as exp(-decayPerS × seconds). */
  readonly decayPerS: number;
}

export interface Pack {
  /** A sample's place in this list is its number in a voice command. */
  readonly samples: readonly Sample[];
  readonly tableBytes: number;
  /** The size that the whole pack must have. */
  readonly sizeBytes: number;
  /** The size of all the samples once they are decoded to 16-bit stereo and trimmed. */
  readonly decodedBytes: number;
}

function readRow(view: DataView, at: number): Sample {
  return {
    offset: view.getUint32(at, true),
    sizeBytes: view.getUint32(at + 4, true),
    frameCount: view.getUint32(at + 8, true),
    fadeFrames: view.getUint32(at + 12, true),
    markLevel: view.getUint16(at + 16, true),
    markFrame: view.getUint16(at + 18, true),
    key: view.getUint8(at + 20),
    velocity: view.getUint8(at + 21),
    cents: view.getInt16(at + 22, true),
    loudness: view.getFloat32(at + 24, true),
    decayPerS: view.getFloat32(at + 28, true),
  };
}

const within = (value: number, low: number, high: number): boolean => value >= low && value <= high;

function isPlayable(sample: Sample): boolean {
  return (
    sample.sizeBytes > 0 &&
    within(sample.frameCount, 1, MAX_SAMPLE_FRAMES) &&
    within(sample.fadeFrames, 1, sample.frameCount) &&
    within(sample.markLevel, 1, 32_767) &&
    within(sample.key, 0, 127) &&
    within(sample.velocity, 1, 127) &&
    within(sample.cents, -200, 200) &&
    within(sample.loudness, 1e-5, 1) &&
    within(sample.decayPerS, 0, 100)
  );
}

function check(holds: boolean, fault: string): void {
  if (!holds) throw new Failure('sound-failed', { cause: new Error(fault) });
}

/** Reads the table at the start of `bytes`, which need not hold the MP3s. Throws `sound-failed`. */
export function readPack(bytes: Uint8Array): Pack {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  check(bytes.length >= HEADER_BYTES && view.getUint32(0, true) === PACK_MAGIC, 'Not a sound pack');
  check(view.getUint32(4, true) === PACK_FORMAT, 'The pack has an unknown format');
  const count = view.getUint32(8, true);
  const tableBytes = HEADER_BYTES + count * ROW_BYTES;
  check(within(count, 1, MAX_SAMPLES) && tableBytes <= bytes.length, 'The table is damaged');

  const samples: Sample[] = [];
  let sizeBytes = tableBytes;
  let decodedBytes = 0;
  for (let at = HEADER_BYTES; at < tableBytes; at += ROW_BYTES) {
    const sample = readRow(view, at);
    check(sample.offset === sizeBytes && isPlayable(sample), 'A row of the table is damaged');
    samples.push(sample);
    sizeBytes += sample.sizeBytes;
    decodedBytes += sample.frameCount * 4;
  }
  return { samples, tableBytes, sizeBytes, decodedBytes };
}
