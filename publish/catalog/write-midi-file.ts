import { writeMidi, type MidiData, type MidiEvent } from 'midi-file';

const FILE_HEADER_BYTES = 14;
const TRACK_HEADER_BYTES = 8;
/** `midi-file` copies all it has written at nearly every event, so it gets a few at a time. */
const EVENTS_AT_ONCE = 32;

function trackChunk(track: readonly MidiEvent[]): Buffer {
  const bytes = [...Buffer.from('MTrk'), 0, 0, 0, 0];
  for (let start = 0; start < track.length; start += EVENTS_AT_ONCE) {
    const tracks = [track.slice(start, start + EVENTS_AT_ONCE)];
    const file = writeMidi({ header: { format: 0, numTracks: 1 }, tracks }, { running: true });
    bytes.push(...file.slice(FILE_HEADER_BYTES + TRACK_HEADER_BYTES));
  }
  const chunk = Buffer.from(bytes);
  chunk.writeUInt32BE(chunk.length - TRACK_HEADER_BYTES, 4);
  return chunk;
}

/** What `writeMidi` writes, in time that grows no faster than the file. */
export function writeMidiFile({ header, tracks }: MidiData): Uint8Array {
  const heading = writeMidi({ header, tracks: tracks.map(() => []) }).slice(0, FILE_HEADER_BYTES);
  return Buffer.concat([Buffer.from(heading), ...tracks.map(trackChunk)]);
}
