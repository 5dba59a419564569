/** How far one track has been read. It rests between an event's delta time and the event. */
export interface TrackCursor {
  readonly track: number;
  readonly end: number;
  position: number;
  /** When the next event is due: `Infinity` once there is none. */
  tick: number;
  runningStatus: number;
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

/**
 * Puts `cursor` in place of the first of a binary heap, which is ordered by tick and then by
 * track, and returns the new first.
 */
export function replaceFirst(heap: TrackCursor[], cursor: TrackCursor): TrackCursor {
  const { tick, track } = cursor;
  const size = heap.length;
  let first = cursor;
  let hole = 0;
  for (let place = 1; place < size; place = 2 * hole + 1) {
    let child = heap[place]!;
    if (place + 1 < size) {
      const right = heap[place + 1]!;
      if (right.tick < child.tick || (right.tick === child.tick && right.track < child.track)) {
        child = right;
        place++;
      }
    }
    if (tick < child.tick || (tick === child.tick && track < child.track)) break;
    if (hole === 0) first = child;
    heap[hole] = child;
    hole = place;
  }
  heap[hole] = cursor;
  return first;
}
