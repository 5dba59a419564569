import { PITCH_BEND, PROGRAM_CHANGE } from '../message';
import type { TrackEvents } from '../score';
import { decodeName } from '../track-names';
import type { Layout } from './chunks';
import { isSmpte, openingTempo, type Tempo } from './tempo';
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
const YAMAHA = 0x43;
const XG = 0x4c;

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
  /** The file has a message for Yamaha's XG instruments. */
  isForXg = false;

  private readonly bytes: Uint8Array;
  private readonly division: number;
  private readonly cursors: TrackCursor[];
  private current: TrackCursor;
  /** The track whose turn comes after the current one's. */
  private rival: TrackCursor;
  private rivalTurn: number;
  /** A heap of the other tracks' turns, and then a spare, so that each child has a sibling. */
  private readonly others: Float64Array;
  private othersTurn: number;
  private tempo: Tempo;

  constructor(bytes: Uint8Array, { division, spans }: Layout) {
    this.bytes = bytes;
    this.division = division;
    this.tempo = openingTempo(division);
    this.trackNames = spans.map(() => '');

    // No event is shorter than two bytes. Pages that stay unwritten cost no memory.
    const capacity = Math.ceil(spans.reduce((sum, { start, end }) => sum + end - start, 0) / 2);
    this.events = {
      timesMs: new Float64Array(capacity),
      messages: new Uint32Array(capacity),
      tracks: new Uint16Array(capacity),
    };

    const empty = { start: 0, end: 0 };
    this.cursors = [...spans, empty].map((span, track) => cursorAt(bytes, span, track));
    const inTurn = [...this.cursors].sort((a, b) => (a.turn === b.turn ? 0 : a.turn - b.turn));
    this.current = inTurn[0]!;
    this.rival = inTurn[1]!;
    this.rivalTurn = this.rival.turn;
    this.others = new Float64Array([...inTurn.slice(2).map(({ turn }) => turn), Infinity]);
    this.othersTurn = this.others[0]!;
  }

  /** Reads on by roughly `eventCount` events, and says whether that was all. */
  read(eventCount: number): boolean {
    for (let stop = this.count + eventCount; this.count < stop; stop--) {
      const cursor = this.readPlainEvents(stop);
      const tick = Math.floor(cursor.turn);
      const timeMs = this.tempo.fromMs + (tick - this.tempo.fromTick) * this.tempo.msPerTick;
      if (tick > LATEST_TICK || timeMs > LATEST_MS) return true;

      const status = this.bytes[cursor.position] ?? META;
      if (status >= SYSEX) this.readSystemEvent(status, cursor, tick, timeMs);
      else this.readChannelEvent(cursor, timeMs);
      cursor.turn += readQuantity(this.bytes, cursor);
    }
    return false;
  }

  /**
   * The fast path, for what nearly all of a file is: messages with two data bytes. Returns the
   * track whose turn it is when it meets anything else. Hermes copies a loop's changed variables
   * wherever its paths join, so this one has few, and changes none between its ways out.
   */
  private readPlainEvents(stop: number): TrackCursor {
    const { bytes, cursors, others } = this;
    const { fromTick, fromMs, msPerTick } = this.tempo;
    const { timesMs, messages, tracks } = this.events;
    const otherCount = others.length - 1;
    const trackTurn = 1 / TURNS_PER_TICK;
    const latestTurn = Math.min(fromTick + (LATEST_MS - fromMs) / msPerTick, LATEST_TICK);
    let { count, current: cursor, rivalTurn } = this;
    let { turn, position } = cursor;

    for (;;) {
      if (turn > rivalTurn) {
        cursor.position = position;
        cursor.turn = turn;
        turn = rivalTurn;
        this.current = this.rival;
        // Two hands take turns without troubling the heap.
        rivalTurn = this.othersTurn;
        if (cursor.turn <= rivalTurn) {
          this.rival = cursor;
          rivalTurn = cursor.turn;
        } else {
          this.rival = cursors[(rivalTurn / trackTurn) & 0xffff]!;
          this.othersTurn = replaceEarliest(others, otherCount, cursor.turn);
        }
        cursor = this.current;
        position = cursor.position;
      }

      const lead = bytes[position]!;
      let status = lead;
      let first = lead;
      let next = position + 1;
      if (lead < 0x80) {
        status = cursor.runningStatus;
      } else {
        first = bytes[next]!;
        next += 1;
      }
      if (count >= stop || turn >= latestTurn || next + 2 >= cursor.end || first >= 0x80) break;
      // Notes and controllers are 0x80 to 0xBF, and pitch bend is 0xE0 to 0xEF.
      if (status < 0xc0 ? status < 0x80 : status < 0xe0 || status >= 0xf0) break;

      const { track } = cursor;
      const second = bytes[next]!;
      cursor.runningStatus = status;
      timesMs[count] = fromMs + (turn - track * trackTurn - fromTick) * msPerTick;
      messages[count] = status * 0x10000 + first * 0x100 + (second > 127 ? 127 : second);
      if (track > 0) tracks[count] = track;
      count += 1;

      const delta = bytes[next + 1]!;
      if (delta < 0x80) {
        turn += delta;
        position = next + 2;
      } else if (bytes[next + 2]! < 0x80) {
        turn += (delta - 0x80) * 0x80 + bytes[next + 2]!;
        position = next + 3;
      } else {
        cursor.position = next + 1;
        turn += readQuantity(bytes, cursor);
        position = cursor.position;
      }
    }

    cursor.position = position;
    cursor.turn = turn;
    this.count = count;
    this.rivalTurn = rivalTurn;
    return cursor;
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
      this.isForXg ||=
        this.bytes[cursor.position] === YAMAHA && this.bytes[cursor.position + 2] === XG;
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
      const msPerTick = quarterMicros / 1000 / this.division;
      this.tempo = { fromTick: tick, fromMs: timeMs, msPerTick };
    } else if (type === TRACK_NAME && this.trackNames[cursor.track] === '') {
      this.trackNames[cursor.track] = decodeName(bytes.subarray(start, start + length));
    }
  }
}
