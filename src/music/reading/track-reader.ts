import { PITCH_BEND, PROGRAM_CHANGE } from '../message';
import { roomForEvents, type TrackEvents } from '../score';
import type { Layout } from './chunks';
import { MetaEvents } from './meta-events';
import { SysexEvents } from './sysex';
import { LYRIC } from './texts';
import {
  cursorAt,
  heapOf,
  LATEST_TICK,
  readQuantity,
  type TrackCursor,
  type TrackHeap,
  TURNS_PER_TICK,
} from './track-cursor';

const SYSEX = 0xf0;
const TIME_CODE = 0xf1;
const SONG_POSITION = 0xf2;
const SONG_SELECT = 0xf3;
const SYSEX_ESCAPE = 0xf7;
const META = 0xff;
const END_OF_TRACK = 0x2f;

/**
 * This is over three weeks. Only a damaged file has a later event, where times would lose
 * precision.
 */
const LATEST_MS = 2 ** 31 - 1;

/**
 * Reads all tracks side by side, always from the one whose next event is earliest. So events come
 * out in playing order, each tempo is met before the ticks it rules, and nothing is stored twice.
 */
export class TrackReader {
  /** The arrays are filled as far as `count`. */
  readonly events: TrackEvents;
  count = 0;
  readonly meta: MetaEvents;
  readonly sysex = new SysexEvents();

  private readonly bytes: Uint8Array;
  private current: TrackCursor;
  private readonly waiting: TrackHeap;

  constructor(bytes: Uint8Array, layout: Layout) {
    const { spans } = layout;
    this.bytes = bytes;
    this.meta = new MetaEvents(bytes, layout);

    // No event is shorter than two bytes. Pages that stay unwritten cost no memory.
    const capacity = Math.ceil(spans.reduce((sum, { start, end }) => sum + end - start, 0) / 2);
    this.events = roomForEvents(capacity);

    // A single track takes turns with an empty one, so that the heap always has a top.
    const inTurn = (spans.length > 1 ? spans : [...spans, { start: 0, end: 0 }])
      .map((span, track) => cursorAt(bytes, span, track))
      .sort((a, b) => (a.turn === b.turn ? 0 : a.turn - b.turn));
    this.current = inTurn[0]!;
    this.waiting = heapOf(inTurn.slice(1))!;
  }

  /** Reads on by roughly `eventCount` events, and says whether that was all. */
  read(eventCount: number): boolean {
    const { bytes } = this;
    const { clock } = this.meta;
    for (let stop = this.count + eventCount; this.count < stop; stop--) {
      const cursor = this.readPlainEvents(stop);
      const tick = cursor.turn - cursor.track / TURNS_PER_TICK;
      const timeMs = clock.fromMs + (tick - clock.fromTick) * clock.msPerTick;
      if (tick > LATEST_TICK || timeMs > LATEST_MS) return true;

      const status = bytes[cursor.position] ?? META;
      if (status === META) this.readMetaEvent(cursor, tick, timeMs);
      else if (status >= SYSEX) this.readSystemEvent(status, cursor, timeMs);
      else this.readChannelEvent(cursor, timeMs);
      cursor.turn += readQuantity(bytes, cursor);
    }
    return false;
  }

  /**
   * The fast path, for what nearly all of a file is: messages with two data bytes, and short meta
   * events. Returns the track whose turn it is when it meets anything else.
   */
  private readPlainEvents(stop: number): TrackCursor {
    const { bytes, waiting } = this;
    const { clock, textPlaces } = this.meta;
    const { timesMs, messages, tracks } = this.events;
    const trackTurn = 1 / TURNS_PER_TICK;
    let { count, current: cursor } = this;
    let { turn, position } = cursor;

    for (;;) {
      if (turn > waiting.turn) {
        // The track changes places with the top of the heap. A call here would cost a tenth more.
        cursor.position = position;
        const earliest = waiting.cursor;
        const earliestTurn = waiting.turn;
        let hole = waiting;
        for (let child = hole.left; child; child = child.left) {
          const { right } = hole;
          if (right && right.turn < child.turn) child = right;
          if (turn <= child.turn) break;
          hole.turn = child.turn;
          hole.cursor = child.cursor;
          hole = child;
        }
        hole.turn = turn;
        hole.cursor = cursor;
        cursor = earliest;
        turn = earliestTurn;
        position = cursor.position;
      }
      // The longest plain event with a two-byte delta time takes five bytes.
      if (count >= stop || position + 4 >= cursor.end) break;

      let status = bytes[position]!;
      let first = status;
      let next = position + 1;
      if (status < 0x80) {
        status = cursor.runningStatus;
      } else {
        first = bytes[next]!;
        next += 1;
      }
      const second = bytes[next]!;
      if (first >= 0x80 || second >= 0x80) break;

      const { track } = cursor;
      const tick = turn - track * trackTurn;
      const timeMs = clock.fromMs + (tick - clock.fromTick) * clock.msPerTick;
      if (tick > LATEST_TICK || timeMs > LATEST_MS) break;
      // Notes and controllers are 0x80 to 0xBF, and pitch bend is 0xE0 to 0xEF.
      if ((status < 0xc0 && status >= 0x80) || (status >= 0xe0 && status < 0xf0)) {
        cursor.runningStatus = status;
        timesMs[count] = timeMs;
        messages[count] = status * 0x10000 + first * 0x100 + second;
        if (track > 0) tracks[count] = track;
        count += 1;
      } else if (status === META && first !== END_OF_TRACK && next + second + 2 < cursor.end) {
        if (first === LYRIC) textPlaces.push(timeMs, track, position);
        else this.meta.add(first, position, next + 1, second, track, tick, timeMs);
        next += second;
        stop -= 1;
      } else {
        break;
      }

      let delta = bytes[next + 1]!;
      position = next + 2;
      if (delta >= 0x80) {
        const last = bytes[position]!;
        delta = (delta - 0x80) * 0x80 + last;
        position += 1;
        if (last >= 0x80) {
          cursor.position = next + 1;
          delta = readQuantity(bytes, cursor);
          position = cursor.position;
        }
      }
      turn += delta;
    }

    cursor.position = position;
    cursor.turn = turn;
    this.count = count;
    this.current = cursor;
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

  private readSystemEvent(status: number, cursor: TrackCursor, timeMs: number): void {
    cursor.position++;
    if (status === SYSEX || status === SYSEX_ESCAPE) {
      const length = readQuantity(this.bytes, cursor);
      const start = cursor.position;
      cursor.position = Math.min(start + length, cursor.end);
      this.sysex.add(this.bytes.subarray(start, cursor.position), cursor.track, timeMs);
    } else if (status === SONG_POSITION) {
      // Live messages do not belong in a file, but recorders leave them in.
      cursor.position += 2;
    } else if (status === TIME_CODE || status === SONG_SELECT) {
      cursor.position += 1;
    }
  }

  private readMetaEvent(cursor: TrackCursor, tick: number, timeMs: number): void {
    const { bytes } = this;
    const place = cursor.position;
    const type = bytes[place + 1]!;
    cursor.position += 2;
    const length = readQuantity(bytes, cursor);
    const start = cursor.position;
    const end = start + length;
    if (type === END_OF_TRACK || end > cursor.end) {
      cursor.position = cursor.end;
    } else {
      cursor.position = end;
      this.meta.add(type, place, start, length, cursor.track, tick, timeMs);
    }
  }
}
