import { Failure } from '../../runtime/failure';

/** Where one track's events lie in the file. */
export interface TrackSpan {
  readonly start: number;
  readonly end: number;
}

export interface Layout {
  readonly format: 0 | 1;
  /** The header's time division: ticks to a quarter note or, with the top bit set, SMPTE. */
  readonly division: number;
  readonly declaredTracks: number;
  /** Every track that is there, which may be fewer or more than the header declares. */
  readonly spans: readonly TrackSpan[];
}

const HEADER_ID = 0x4d546864; // MThd
const TRACK_ID = 0x4d54726b; // MTrk
const RIFF_ID = 0x52494646; // RIFF
const RIFF_DATA_ID = 0x64617461; // data
const ID3_ID = 0x494433; // ID3
const END_OF_TRACK = 0xff2f00;

const CHUNK_HEAD_BYTES = 8;
const HEADER_BYTES = 6;
const RIFF_HEAD_BYTES = 12;
const ID3_HEAD_BYTES = 10;
const MACBINARY_HEAD_BYTES = 128;
const MOST_TRACKS = 0xffff;

export function readLayout(bytes: Uint8Array): Layout {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const start = headerPosition(view);
  const header = start + CHUNK_HEAD_BYTES;
  if (idAt(view, start) !== HEADER_ID || header + HEADER_BYTES > view.byteLength) {
    throw new Failure('not-midi');
  }
  const format = view.getUint16(header);
  if (format === 2) throw new Failure('format-2');

  const division = view.getUint16(header + 4);
  const ticks = division & 0x8000 ? division & 0xff : division;
  const spans = findTracks(view, header + HEADER_BYTES);
  if ((format !== 0 && format !== 1) || ticks === 0 || spans.length === 0) {
    throw new Failure('not-midi');
  }
  return { format, division, declaredTracks: view.getUint16(header + 2), spans };
}

/** Taggers put an ID3 tag before a file, and old Macs a MacBinary header. */
function prefixBytes(view: DataView): number {
  const id = idAt(view, 0);
  if (id === HEADER_ID || id === RIFF_ID) return 0;
  if (id >>> 8 !== ID3_ID || view.byteLength < ID3_HEAD_BYTES) return MACBINARY_HEAD_BYTES;
  return ID3_HEAD_BYTES + [6, 7, 8, 9].reduce((size, at) => size * 0x80 + view.getUint8(at), 0);
}

/** Windows wraps MIDI files in RIFF. */
function headerPosition(view: DataView): number {
  const start = prefixBytes(view);
  if (idAt(view, start) !== RIFF_ID) return start;
  let position = start + RIFF_HEAD_BYTES;
  while (position + CHUNK_HEAD_BYTES <= view.byteLength && idAt(view, position) !== RIFF_DATA_ID) {
    const length = view.getUint32(position + 4, true);
    position += CHUNK_HEAD_BYTES + length + (length % 2);
  }
  return position + CHUNK_HEAD_BYTES;
}

function findTracks(view: DataView, from: number): TrackSpan[] {
  const spans: TrackSpan[] = [];
  let position = from;
  while (position + CHUNK_HEAD_BYTES <= view.byteLength && spans.length < MOST_TRACKS) {
    const id = idAt(view, position);
    // A second file that is appended to the first must not play on top of it.
    if (id === HEADER_ID && spans.length > 0) break;
    const start = position + CHUNK_HEAD_BYTES;
    const declaredEnd = start + view.getUint32(position + 4);
    if (id === TRACK_ID) {
      position = trackEnd(view, start, declaredEnd);
      spans.push({ start, end: position });
    } else if (isChunk(view, position)) {
      position = declaredEnd;
    } else {
      position = nextChunk(view, position + 1);
    }
  }
  return spans;
}

/** Some writers get a track's length wrong, in either direction. */
function trackEnd(view: DataView, start: number, declaredEnd: number): number {
  if (idAt(view, declaredEnd) === TRACK_ID || closesTrack(view, declaredEnd)) return declaredEnd;
  const next = nextChunk(view, start);
  if (next < declaredEnd) return next;
  if (isChunk(view, declaredEnd)) return declaredEnd;
  // A recorder that is cut off writes neither the length nor an end-of-track.
  if (declaredEnd === start) return next;
  for (let end = next; end > declaredEnd; end--) if (closesTrack(view, end)) return next;
  return declaredEnd;
}

function isChunk(view: DataView, position: number): boolean {
  const end = position + CHUNK_HEAD_BYTES + idAt(view, position + 4);
  return isPrintable(idAt(view, position)) && end <= view.byteLength;
}

/** The position of the next track or header, or the end of the file. */
function nextChunk(view: DataView, from: number): number {
  const length = view.byteLength;
  for (let position = from; position + 4 <= length; position++) {
    const id = view.getUint32(position);
    if (id === TRACK_ID || id === HEADER_ID) return position;
  }
  return length;
}

function closesTrack(view: DataView, end: number): boolean {
  return (idAt(view, end - 4) & 0xffffff) === END_OF_TRACK;
}

function idAt(view: DataView, position: number): number {
  return position + 4 <= view.byteLength ? view.getUint32(position) : 0;
}

function isPrintable(id: number): boolean {
  return [id >>> 24, (id >> 16) & 0xff, (id >> 8) & 0xff, id & 0xff].every(
    (byte) => byte >= 0x20 && byte < 0x7f,
  );
}
