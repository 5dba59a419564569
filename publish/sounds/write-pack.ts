import {
  HEADER_BYTES,
  PACK_FORMAT,
  PACK_MAGIC,
  ROW_BYTES,
  type Sample,
} from '../../src/sampler/pack';

export interface Recording extends Omit<Sample, 'offset' | 'sizeBytes'> {
  readonly mp3: Uint8Array;
}

/** Writes the format that `readPack` reads, which is described in src/sampler/pack.ts. */
export function writePack(recordings: readonly Recording[]): Buffer {
  const table = Buffer.alloc(HEADER_BYTES + recordings.length * ROW_BYTES);
  let at = table.writeUInt32LE(PACK_MAGIC);
  at = table.writeUInt32LE(PACK_FORMAT, at);
  at = table.writeUInt32LE(recordings.length, at);
  let offset = table.length;
  for (const recording of recordings) {
    at = table.writeUInt32LE(offset, at);
    at = table.writeUInt32LE(recording.mp3.length, at);
    at = table.writeUInt32LE(recording.frameCount, at);
    at = table.writeUInt32LE(recording.fadeFrames, at);
    at = table.writeUInt16LE(recording.markLevel, at);
    at = table.writeUInt16LE(recording.markFrame, at);
    at = table.writeUInt8(recording.key, at);
    at = table.writeUInt8(recording.velocity, at);
    at = table.writeInt16LE(recording.cents, at);
    at = table.writeFloatLE(recording.loudness, at);
    at = table.writeFloatLE(recording.decayPerS, at);
    offset += recording.mp3.length;
  }
  return Buffer.concat([table, ...recordings.map((recording) => recording.mp3)]);
}
