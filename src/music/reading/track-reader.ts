import type { TrackEvents } from '../score';
import { decodeName } from '../track-names';
import type { Layout } from './chunks';
import { readQuantity, replaceFirst, type TrackCursor } from './track-cursor';

const SYSEX = 0xf0;
const TIME_CODE = 0xf1;
const SONG_POSITION = 0xf2;
const SONG_SELECT = 0xf3;
const SYSEX_ESCAPE = 0xf7;
const META = 0xff;
const TRACK_NAME = 0x03;
const END_OF_TRACK = 0x2f;
const SET_TEMPO = 0x51;

const DEFAULT_QUARTER_MS = 500;
/** Over three weeks. Only damage puts an event later, where milliseconds would lose precision. */
const LATEST_MS = 2 ** 31 - 1;

/**
 * Reads all tracks side by side, always from the one whose next event is earliest. So events come
 * out in playing order, each tempo is met before the ticks it rules, and nothing is stored twice.
 */
export class TrackReader {
  /** Filled as far as `count`. */
  readonly events: TrackEvents;
  count = 0;
  readonly trackNames: string[];

  private readonly bytes: Uint8Array;
  private readonly division: number;
  private current: TrackCursor;
  /** A heap of the other tracks, which is never empty. */
  private readonly waiting: TrackCursor[];
  private tempoTick = 0;
  private tempoMs = 0;
  private msPerTick: number;

  constructor(bytes: Uint8Array, { division, spans }: Layout) {
    this.bytes = bytes;
    this.division = division;
    this.msPerTick = isSmpte(division) ? smpteTickMs(division) : DEFAULT_QUARTER_MS / division;
    this.trackNames = spans.map(() => '');

    // No event is shorter than two bytes. Pages that stay unwritten cost no memory.
    const capacity = Math.ceil(spans.reduce((sum, { start, end }) => sum + end - start, 0) / 2);
    this.events = {
      timesMs: new Float64Array(capacity),
      messages: new Uint32Array(capacity),
      tracks: new Uint16Array(capacity),
    };

    this.waiting = [...spans, { start: 0, end: 0 }].map(({ start, end }, track) => {
      const cursor = { track, end, position: start, tick: 0, runningStatus: 0 };
      cursor.tick = readQuantity(bytes, cursor);
      return cursor;
    });
    this.waiting.sort((a, b) => (a.tick === b.tick ? a.track - b.track : a.tick - b.tick));
    this.current = this.waiting.shift()!;
  }

  get done(): boolean {
    return this.current.tick === Infinity;
  }

  /** Reads on by at most `eventLimit` events. All of a file's notes pass through this one loop. */
  read(eventLimit: number): void {
    const { bytes, waiting } = this;
    const { timesMs, messages, tracks } = this.events;
    const never = Infinity;
    const latestMs = LATEST_MS;
    let { count, tempoTick, tempoMs, msPerTick, current: cursor } = this;
    let { track, end, position, tick, runningStatus } = cursor;
    let rival = waiting[0]!;
    let rivalTick = rival.tick;

    for (let left = eventLimit; left > 0 && tick !== never; left--) {
      const timeMs = tempoMs + (tick - tempoTick) * msPerTick;
      let first = position < end ? bytes[position++]! : -1;

      if (first < 0 || timeMs > latestMs) {
        position = end;
      } else if (first >= 0xf0) {
        // The standard has these cancel running status, but files count on it surviving.
        cursor.position = position;
        this.readSystemEvent(first, cursor, tick, timeMs);
        position = cursor.position;
        ({ tempoTick, tempoMs, msPerTick } = this);
      } else if (first >= 0x80 || runningStatus !== 0) {
        if (first >= 0x80) {
          runningStatus = first;
          first = bytes[position++]! & 0x7f;
        }
        // Program change (0xC0) and channel pressure (0xD0) have one data byte.
        const second = (runningStatus & 0xe0) === 0xc0 ? 0 : bytes[position++]!;
        if (position <= end) {
          timesMs[count] = timeMs;
          messages[count] = (runningStatus << 16) | (first << 8) | (second > 127 ? 127 : second);
          if (track !== 0) tracks[count] = track;
          count++;
        }
      }

      // Nearly every delta time takes one byte or two, and is read without a call.
      if (position + 1 >= end) {
        tick = never;
      } else {
        const high = bytes[position++]!;
        if (high < 0x80) {
          tick += high;
        } else {
          const low = bytes[position++]!;
          if (low < 0x80) {
            tick += ((high & 0x7f) << 7) | low;
          } else {
            cursor.position = position - 2;
            tick += readQuantity(bytes, cursor);
            position = cursor.position;
          }
        }
      }

      if (tick >= rivalTick && (tick > rivalTick || track > rival.track)) {
        cursor.position = position;
        cursor.tick = tick;
        cursor.runningStatus = runningStatus;
        const overtaken = cursor;
        cursor = rival;
        rival = replaceFirst(waiting, overtaken);
        rivalTick = rival.tick;
        ({ track, end, position, tick, runningStatus } = cursor);
      }
    }

    this.current = Object.assign(cursor, { position, tick, runningStatus });
    this.count = count;
  }

  private readSystemEvent(status: number, cursor: TrackCursor, tick: number, timeMs: number): void {
    if (status === META) {
      this.readMetaEvent(cursor, tick, timeMs);
    } else if (status === SYSEX || status === SYSEX_ESCAPE) {
      const length = readQuantity(this.bytes, cursor);
      cursor.position = Math.min(cursor.position + length, cursor.end);
    } else if (status === SONG_POSITION) {
      // Live messages do not belong in a file, but recorders leave them in.
      cursor.position += 2;
    } else if (status === TIME_CODE || status === SONG_SELECT) {
      cursor.position += 1;
    }
  }

  private readMetaEvent(cursor: TrackCursor, tick: number, timeMs: number): void {
    const { bytes } = this;
    const type = bytes[cursor.position++];
    const length = readQuantity(bytes, cursor);
    const start = cursor.position;
    if (type === END_OF_TRACK || start + length > cursor.end) {
      cursor.position = cursor.end;
      return;
    }
    cursor.position += length;

    if (type === SET_TEMPO && length >= 3 && !isSmpte(this.division)) {
      const quarterMicros = (bytes[start]! << 16) | (bytes[start + 1]! << 8) | bytes[start + 2]!;
      if (quarterMicros === 0) return;
      this.tempoTick = tick;
      this.tempoMs = timeMs;
      this.msPerTick = quarterMicros / 1000 / this.division;
    } else if (type === TRACK_NAME && this.trackNames[cursor.track] === '') {
      this.trackNames[cursor.track] = decodeName(bytes.subarray(start, start + length));
    }
  }
}

function isSmpte(division: number): boolean {
  return division >= 0x8000;
}

function smpteTickMs(division: number): number {
  const frames = 0x100 - (division >> 8);
  const framesPerSecond = frames === 29 ? 30_000 / 1001 : frames;
  return 1000 / (framesPerSecond * (division & 0xff));
}
