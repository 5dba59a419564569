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

/** Writes the same file as `writeMidi`, but in time that grows no faster than the file. */
export function writeMidiFile({ header, tracks }: MidiData): Uint8Array {
  const heading = writeMidi({ header, tracks: tracks.map(() => []) }).slice(0, FILE_HEADER_BYTES);
  return Buffer.concat([Buffer.from(heading), ...tracks.map(trackChunk)]);
}

type WithoutDelta<Event> = Event extends MidiEvent ? Omit<Event, 'deltaTime'> : never;
export type Untimed = WithoutDelta<MidiEvent>;

export interface TickEvent {
  readonly tick: number;
  readonly event: Untimed;
}

/** Sorts events into a track. Those on one tick keep their order. */
export function trackOf(events: readonly TickEvent[]): MidiEvent[] {
  const inOrder = events
    .toSorted((a, b) => a.tick - b.tick)
    .map(({ tick, event }, at, all) => ({ ...event, deltaTime: tick - (all[at - 1]?.tick ?? 0) }));
  return [...inOrder, { type: 'endOfTrack', deltaTime: 0 }];
}
