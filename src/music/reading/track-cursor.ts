import type { TrackSpan } from './chunks';

/** How far one track has been read. It rests between an event's delta time and the event. */
export interface TrackCursor {
  readonly track: number;
  readonly end: number;
  position: number;
  /**
   * The tick of the next event plus the track's number as a fraction, so that one comparison orders
   * events by time and then by track. `Infinity` once there is none.
   */
  turn: number;
  runningStatus: number;
}

export const TURNS_PER_TICK = 2 ** 16;
/** Up to here a turn is exact. */
export const LATEST_TICK = 2 ** 36;

export function cursorAt(bytes: Uint8Array, { start, end }: TrackSpan, track: number): TrackCursor {
  const cursor = { track, end, position: start, turn: track / TURNS_PER_TICK, runningStatus: 0 };
  cursor.turn += readQuantity(bytes, cursor);
  return cursor;
}

/** Reads a variable-length number. One that is cut off or over four bytes long is `Infinity`. */
export function readQuantity(bytes: Uint8Array, cursor: TrackCursor): number {
  let quantity = 0;
  for (let length = 0; length < 4 && cursor.position < cursor.end; length++) {
    const byte = bytes[cursor.position++]!;
    quantity = (quantity << 7) | (byte & 0x7f);
    if (byte < 0x80) return quantity;
  }
  return Infinity;
}

/** Puts `turn` in place of the earliest in a binary heap, and returns the new earliest. */
export function replaceEarliest(heap: Float64Array, size: number, turn: number): number {
  let hole = 0;
  for (let place = 1; place < size; place += place + 1) {
    let child = heap[place]!;
    const sibling = heap[place + 1]!;
    if (sibling < child) {
      child = sibling;
      place += 1;
    }
    if (turn <= child) break;
    heap[hole] = child;
    hole = place;
  }
  heap[hole] = turn;
  return heap[0]!;
}
