import { type MidiEvent, writeMidi } from 'midi-file';

const FILE_AND_TRACK_HEAD_BYTES = 22;
/** The writer's time grows with the square of a track's length, so it is given slices. */
const SLICE_EVENTS = 256;

export function joinBytes(pieces: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let length = 0;
  for (const piece of pieces) {
    bytes.set(piece, length);
    length += piece.length;
  }
  return bytes;
}

export function chunk(id: string, body: ArrayLike<number>, length = body.length): Uint8Array {
  const lengthBytes = [length >>> 24, length >> 16, length >> 8, length];
  return joinBytes([[...id].map((letter) => letter.charCodeAt(0)), lengthBytes, body]);
}

export function headerChunk(format: number, trackCount: number, division: number): Uint8Array {
  return chunk('MThd', [0, format, trackCount >> 8, trackCount, division >> 8, division]);
}

/** One track gives format 0, and more give format 1. Each is closed with an end-of-track event. */
export function writeTracks(
  tracks: MidiEvent[][],
  ticksPerQuarter: number,
  useByte9ForNoteOff = false,
): Uint8Array {
  const chunks = tracks.map((events) => {
    const slices: ArrayLike<number>[] = [];
    for (let first = 0; first < events.length; first += SLICE_EVENTS) {
      const file = writeMidi(
        {
          header: { format: 0, numTracks: 1 },
          tracks: [events.slice(first, first + SLICE_EVENTS)],
        },
        { running: true, useByte9ForNoteOff },
      );
      slices.push(file.slice(FILE_AND_TRACK_HEAD_BYTES));
    }
    return chunk('MTrk', joinBytes([...slices, [0, 0xff, 0x2f, 0]]));
  });
  const format = tracks.length > 1 ? 1 : 0;
  return joinBytes([headerChunk(format, tracks.length, ticksPerQuarter), ...chunks]);
}
