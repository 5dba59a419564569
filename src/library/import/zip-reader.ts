import { buf as crc32 } from 'crc-32';
import { Inflate, inflateSync, strFromU8 } from 'fflate';
import { asFailure, Failure } from '../../runtime/failure';
import type { Pace } from '../../runtime/pacer';
import type { IncomingFile } from './importer';

// fflate reads a zip's directory only with the whole zip in memory, so this reads it by ranges.
// The layouts are those of PKWARE's APPNOTE.TXT, section 4.3.

const FILE_HEADER = { signature: 0x04034b50, bytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, bytes: 46 };
const END_RECORD = { signature: 0x06054b50, bytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, bytes: 56 };
const LONGEST_COMMENT_BYTES = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 0x0001;
const UNICODE_PATH_FIELD = 0x7075;
const ENCRYPTED_FLAG = 0x0001;
const STORED = 0;
const DEFLATED = 8;

/** This is far beyond what any file system allows. */
const LONGEST_PATH_BYTES = 8192;
const READ_AHEAD_BYTES = 512 * 1024;
/** Deflated data can grow a thousandfold, so a step of this size unpacks at most 4 MB. */
const STEP_BYTES = 4096;
/**
 * Up to this size a file is unpacked in one step. fflate's stream sets aside 160 KB for each, which
 * takes longer than unpacking a small one.
 */
const SMALL_FILE_BYTES = 32 * 1024;
/**
 * A file that gives no output for this many bytes is damaged. It is twice the largest block that
 * gives no output until its end.
 */
const LONGEST_SILENCE_BYTES = 128 * 1024;

export interface ZipEntry {
  /** Decoded as UTF-8. Where its bytes are in an older code page, it has U+FFFD in their place. */
  readonly path: string;
  /**
   * The size that the zip claims. Unpacking stops there, and fails unless the content is exactly
   * that long.
   */
  readonly sizeBytes: number;
  readonly packedBytes: number;
  readonly offset: number;
  readonly flags: number;
  readonly method: number;
  readonly crc: number;
}

const damaged = (error?: unknown): Failure => asFailure(error, 'zip-damaged');

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const uint16 = (view: DataView, at: number): number => view.getUint16(at, true);
const uint32 = (view: DataView, at: number): number => view.getUint32(at, true);
const uint64 = (view: DataView, at: number) => uint32(view, at) + uint32(view, at + 4) * 2 ** 32;

function extraField(fields: Uint8Array, id: number): Uint8Array | undefined {
  const view = viewOf(fields);
  for (let at = 0; at + 4 <= fields.length; at += 4 + uint16(view, at + 2)) {
    if (uint16(view, at) === id) return fields.subarray(at + 4, at + 4 + uint16(view, at + 2));
  }
  return undefined;
}

/**
 * Reads the Unicode name from the extra fields. Its checksum fails, and it is ignored, if a tool
 * that knows nothing of that field has renamed the file since.
 */
function unicodeNameBeside(name: Uint8Array, fields: Uint8Array): Uint8Array | undefined {
  const field = extraField(fields, UNICODE_PATH_FIELD);
  const fits = field && field.length > 5 && viewOf(field).getInt32(1, true) === crc32(name);
  return fits ? field.subarray(5) : undefined;
}

function entryOf(header: DataView, name: Uint8Array, fields: Uint8Array): ZipEntry {
  const path = unicodeNameBeside(name, fields) ?? name;
  if (path.length > LONGEST_PATH_BYTES) throw damaged();
  let wideValues = 0;
  const wide = (value: number): number =>
    value === SEE_ZIP64
      ? uint64(viewOf(extraField(fields, ZIP64_FIELD)!), 8 * wideValues++)
      : value;
  return {
    path: strFromU8(path),
    // These three are read in the order in which the Zip64 field holds them.
    sizeBytes: wide(uint32(header, 24)),
    packedBytes: wide(uint32(header, 20)),
    offset: wide(uint32(header, 42)),
    flags: uint16(header, 8),
    method: uint16(header, 10),
    crc: header.getInt32(16, true),
  };
}

function decoderOf(entry: ZipEntry, isSmall: boolean, take: (piece: Uint8Array) => void) {
  if (entry.method === STORED) return { push: take };
  if (!isSmall) return new Inflate(take);
  // The spare byte shows up a file that is longer than it claims.
  const out = new Uint8Array(entry.sizeBytes + 1);
  return { push: (packed: Uint8Array) => take(inflateSync(packed, { out })) };
}

/** Every method rejects with a `Failure`. */
export class ZipReader {
  private window: { start: number; bytes: Uint8Array } | undefined;

  constructor(
    private readonly file: IncomingFile,
    private readonly pace: Pace,
  ) {}

  /** The name of the file that the zip opens with. Undefined if it does not begin as a zip. */
  async firstPath(): Promise<string | undefined> {
    if (this.file.sizeBytes < FILE_HEADER.bytes) return undefined;
    const header = viewOf(await this.bytesAt(0, FILE_HEADER.bytes));
    if (uint32(header, 0) !== FILE_HEADER.signature) return undefined;
    return strFromU8(await this.bytesAt(FILE_HEADER.bytes, uint16(header, 26)));
  }

  /** Goes by the directory's real bytes, not by the count that it claims. `visit` may throw. */
  async forEachEntry(visit: (entry: ZipEntry) => void): Promise<void> {
    try {
      const { start, length } = await this.findDirectory();
      for (let at = start; at < start + length;) {
        const header = await this.recordAt(at, DIRECTORY_HEADER);
        const nameBytes = uint16(header, 28);
        const rest = await this.bytesAt(at + header.byteLength, nameBytes + uint16(header, 30));
        visit(entryOf(header, rest.subarray(0, nameBytes), rest.subarray(nameBytes)));
        at += header.byteLength + rest.length + uint16(header, 32);
        await this.pace();
      }
    } catch (error) {
      throw damaged(error);
    }
  }

  /** Check `entry.sizeBytes` first: that much memory is set aside. */
  async unpack(entry: ZipEntry): Promise<Uint8Array> {
    if (entry.flags & ENCRYPTED_FLAG) throw new Failure('zip-encrypted');
    if (entry.method !== STORED && entry.method !== DEFLATED) throw new Failure('zip-method');
    const content = new Uint8Array(entry.sizeBytes);
    let filledBytes = 0;
    let silentBytes = 0;
    let crc = 0;
    const take = (piece: Uint8Array): void => {
      if (filledBytes + piece.length > content.length) throw damaged();
      content.set(piece, filledBytes);
      filledBytes += piece.length;
      if (piece.length > 0) silentBytes = 0;
      crc = crc32(piece, crc);
    };
    const isSmall = Math.max(entry.sizeBytes, entry.packedBytes) <= SMALL_FILE_BYTES;
    const stepBytes = isSmall ? SMALL_FILE_BYTES : STEP_BYTES;
    const decoder = decoderOf(entry, isSmall, take);

    try {
      const header = await this.recordAt(entry.offset, FILE_HEADER);
      const start = entry.offset + header.byteLength + uint16(header, 26) + uint16(header, 28);
      const end = start + entry.packedBytes;
      for (let at = start; at < end && silentBytes < LONGEST_SILENCE_BYTES; at += stepBytes) {
        silentBytes += stepBytes;
        decoder.push(await this.bytesAt(at, Math.min(stepBytes, end - at)), at + stepBytes >= end);
        await this.pace();
      }
    } catch (error) {
      throw damaged(error);
    }
    if (filledBytes !== content.length || crc !== entry.crc) throw damaged();
    return content;
  }

  /** Lets go of what was read ahead. The reader still works afterwards. */
  release(): void {
    this.window = undefined;
  }

  private async findDirectory(): Promise<{ start: number; length: number }> {
    const longestTail = ZIP64_LOCATOR.bytes + END_RECORD.bytes + LONGEST_COMMENT_BYTES;
    const tailBytes = Math.min(this.file.sizeBytes, longestTail);
    const tail = viewOf(await this.bytesAt(this.file.sizeBytes - tailBytes, tailBytes));
    let at = tailBytes - END_RECORD.bytes;
    while (at >= 0 && uint32(tail, at) !== END_RECORD.signature) at--;
    if (at < 0) throw damaged();

    const locatorAt = at - ZIP64_LOCATOR.bytes;
    if (locatorAt < 0 || uint32(tail, locatorAt) !== ZIP64_LOCATOR.signature) {
      return { start: uint32(tail, at + 16), length: uint32(tail, at + 12) };
    }
    const record = await this.recordAt(uint64(tail, locatorAt + 8), ZIP64_END_RECORD);
    return { start: uint64(record, 48), length: uint64(record, 40) };
  }

  private async recordAt(
    start: number,
    { signature, bytes }: typeof FILE_HEADER,
  ): Promise<DataView> {
    const record = viewOf(await this.bytesAt(start, bytes));
    if (uint32(record, 0) !== signature) throw damaged();
    return record;
  }

  private async bytesAt(start: number, length: number): Promise<Uint8Array> {
    if (start + length > this.file.sizeBytes) throw damaged();
    let { window } = this;
    if (!window || start < window.start || start + length > window.start + window.bytes.length) {
      const end = Math.min(start + Math.max(length, READ_AHEAD_BYTES), this.file.sizeBytes);
      const bytes = await this.file.read(start, end).catch((error: unknown) => {
        throw asFailure(error, 'file-unreadable');
      });
      if (bytes.length < length) throw damaged();
      window = this.window = { start, bytes };
    }
    return window.bytes.subarray(start - window.start, start - window.start + length);
  }
}
