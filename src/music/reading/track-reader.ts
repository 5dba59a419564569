import { PITCH_BEND, PROGRAM_CHANGE } from '../message';
import type { TrackEvents } from '../score';
import { decodeName } from '../track-names';
import type { Layout } from './chunks';
import {
  cursorAt,
  LATEST_TICK,
  readQuantity,
  replaceEarliest,
  type TrackCursor,
  TURNS_PER_TICK,
} from './track-cursor';

const SYSEX = 0xf0;
const TIME_CODE = 0xf1;
const SONG_POSITION = 0xf2;
const SONG_SELECT = 0xf3;
const SYSEX_ESCAPE = 0xf7;
const META = 0xff;
const TRACK_NAME = 0x03;
const END_OF_TRACK = 0x2f;
const SET_TEMPO = 0x51;

/** A status, two data bytes and the next event's delta time. */
const LONGEST_PLAIN_BYTES = 5;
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
  /** The track whose turn comes after the current one's. */
  private rival: TrackCursor;
  /** A heap of the rest, which is never empty. */
  private readonly others: TrackCursor[];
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

    const empty = { start: 0, end: 0 };
    this.others = [...spans, empty, empty].map((span, track) => cursorAt(bytes, span, track));
    this.others.sort((a, b) => (a.turn === b.turn ? 0 : a.turn - b.turn));
    this.current = this.others.shift()!;
    this.rival = this.others.shift()!;
  }

  /** Reads on by roughly `eventCount` events, and says whether that was all. */
  read(eventCount: number): boolean {
    for (let stop = this.count + eventCount; this.count < stop; stop--) {
      const cursor = this.readPlainEvents(stop);
      const tick = Math.floor(cursor.turn);
      const timeMs = this.tempoMs + (tick - this.tempoTick) * this.msPerTick;
      if (tick > LATEST_TICK || timeMs > LATEST_MS) return true;

      const status = this.bytes[cursor.position] ?? META;
      if (status >= SYSEX) this.readSystemEvent(status, cursor, tick, timeMs);
      else this.readChannelEvent(cursor, timeMs);
      cursor.turn += readQuantity(this.bytes, cursor);
    }
    return false;
  }

  /**
   * The fast path, for what nearly all of a file is: messages with two data bytes, whose delta
   * times take one byte or two. Returns the track whose turn it is when it meets anything else.
   * Hermes copies a loop's variables at every branch, so the inner loop has as few as it can.
   */
  private readPlainEvents(stop: number): TrackCursor {
    const { bytes, others, tempoTick, tempoMs, msPerTick } = this;
    const { timesMs, messages, tracks } = this.events;
    const latestTurn = Math.min(tempoTick + (LATEST_MS - tempoMs) / msPerTick, LATEST_TICK);
    let { count, current: cursor, rival } = this;
    let { turn } = cursor;
    let rivalTurn = rival.turn;
    let othersTurn = others[0]!.turn;

    do {
      if (turn > rivalTurn) {
        const overtaken = cursor;
        const overtakenTurn = turn;
        cursor = rival;
        turn = rivalTurn;
        // Two hands take turns without troubling the heap.
        rival = overtaken;
        rivalTurn = overtakenTurn;
        if (rivalTurn > othersTurn) {
          rival = replaceEarliest(others, overtaken);
          rivalTurn = othersTurn;
          othersTurn = others[0]!.turn;
        }
      }

      const { track } = cursor;
      let { position, runningStatus } = cursor;
      const lastPosition = cursor.end - LONGEST_PLAIN_BYTES;
      const lastTurn = rivalTurn < latestTurn ? rivalTurn : latestTurn;
      const tempoTurn = tempoTick + track / TURNS_PER_TICK;

      while (turn < lastTurn && position <= lastPosition && count < stop) {
        let first = bytes[position]!;
        if (first >= 0x80) {
          if (first >= 0xc0 && (first < 0xe0 || first >= 0xf0)) break;
          runningStatus = first;
          position += 1;
          first = bytes[position]! & 0x7f;
        } else if (runningStatus < 0x80 || (runningStatus >= 0xc0 && runningStatus < 0xe0)) {
          break;
        }

        const second = bytes[position + 1]!;
        timesMs[count] = tempoMs + (turn - tempoTurn) * msPerTick;
        messages[count] = runningStatus * 0x10000 + first * 0x100 + (second > 127 ? 127 : second);
        if (track > 0) tracks[count] = track;
        count += 1;

        let delta = bytes[position + 2]!;
        position += 3;
        if (delta >= 0x80) {
          if (bytes[position]! < 0x80) {
            delta = (delta - 0x80) * 0x80 + bytes[position]!;
            position += 1;
          } else {
            cursor.position = position - 1;
            delta = readQuantity(bytes, cursor);
            position = cursor.position;
          }
        }
        turn += delta;
      }
      cursor.position = position;
      cursor.turn = turn;
      cursor.runningStatus = runningStatus;
    } while (turn > rivalTurn);

    this.count = count;
    this.rival = rival;
    return (this.current = cursor);
  }

  private readChannelEvent(cursor: TrackCursor, timeMs: number): void {
    const { bytes, events } = this;
    if (bytes[cursor.position]! >= 0x80) cursor.runningStatus = bytes[cursor.position++]!;
    const status = cursor.runningStatus;
    const hasSecond = status >= 0x80 && (status < PROGRAM_CHANGE || status >= PITCH_BEND);
    const first = bytes[cursor.position++]! & 0x7f;
    const second = hasSecond ? Math.min(bytes[cursor.position++]!, 127) : 0;
    if (status === 0 || cursor.position > cursor.end) return;
    events.timesMs[this.count] = timeMs;
    events.messages[this.count] = (status << 16) | (first << 8) | second;
    events.tracks[this.count++] = cursor.track;
  }

  private readSystemEvent(status: number, cursor: TrackCursor, tick: number, timeMs: number): void {
    cursor.position++;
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
