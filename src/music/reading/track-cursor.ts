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
/** Up to this tick, a floating-point number holds a `turn` exactly. */
export const LATEST_TICK = 2 ** 36;

export function cursorAt(bytes: Uint8Array, { start, end }: TrackSpan, track: number): TrackCursor {
  const cursor = { track, end, position: start, turn: track / TURNS_PER_TICK, runningStatus: 0 };
  cursor.turn += readQuantity(bytes, cursor);
  return cursor;
}

/** Reads a variable-length number. One that is cut off or over four bytes long is `Infinity`. */
export function readQuantity(
  bytes: Uint8Array,
  cursor: Pick<TrackCursor, 'position' | 'end'>,
): number {
  const { position } = cursor;
  let quantity = 0;
  for (let at = position; at < position + 4 && at < cursor.end; at += 1) {
    const byte = bytes[at]!;
    cursor.position = at + 1;
    if (byte < 0x80) return quantity + byte;
    quantity = (quantity + byte - 0x80) * 0x80;
  }
  return Infinity;
}

/** A binary heap of the tracks that wait for their turn. Hermes reads fields faster than elements. */
export interface TrackHeap {
  turn: number;
  cursor: TrackCursor;
  readonly left?: TrackHeap;
  readonly right?: TrackHeap;
}

/** `cursors` are in the order of their turns. */
export function heapOf(cursors: readonly TrackCursor[], index = 0): TrackHeap | undefined {
  const cursor = cursors[index];
  if (!cursor) return undefined;
  const left = heapOf(cursors, 2 * index + 1);
  return { turn: cursor.turn, cursor, left, right: heapOf(cursors, 2 * index + 2) };
}
