import { inSteps, type Steps } from '../../runtime/steps';
import { CABLE_MS_PER_MESSAGE } from '../cable';
import { type Events, EventWriter } from '../events';
import { type Message, PEDAL_DOWN_FROM } from '../message';

/** No pedal follows positions that come faster than this. */
const POSITION_SPACING_MS = 4;
/** No foot lifts and presses a pedal twice within this time. */
const FASTEST_CHANGE_MS = 40;

interface Pedal {
  sentDepth: number;
  /** Its latest position, if that is still to be sent. */
  waiting: Message | undefined;
  /** When its last two presses or lifts were written. */
  lastEdgeMs: number;
  edgeBeforeMs: number;
}

/**
 * Keeps pedal data out of the notes' way on a MIDI cable. A position goes out only in a gap that it
 * fits, and one that is overtaken while it waits is dropped. A press or a lift decides which notes
 * ring on, so it keeps its place among them, unless such changes come as a flood. `speed` is 1 at
 * the file's own tempo.
 */
export function* thinPedals(moves: Events, keyTimesMs: Float64Array, speed: number): Steps<Events> {
  const { timesMs, messages } = moves;
  const count = messages.length;
  if (count === 0) return moves;

  const thinned = new EventWriter(count);
  const keyCount = keyTimesMs.length;
  const lastMs = timesMs[count - 1]!;
  const messageMs = CABLE_MS_PER_MESSAGE * speed;
  const spacingMs = POSITION_SPACING_MS * speed;
  const never = Infinity;
  const pedals = [0, 1, 2, 3].map((): Pedal => ({
    sentDepth: 0,
    waiting: undefined,
    lastEdgeMs: -never,
    edgeBeforeMs: -never,
  }));
  /** The pedals that wait for a gap, in turn. */
  const queue: Pedal[] = [];
  let cableFreeMs = 0;
  let nextPositionMs = 0;
  let key = 0;
  let keyMs = keyCount > 0 ? keyTimesMs[0]! : never;

  function thin(from: number, to: number): void {
    for (let index = from; index < to; index++) {
      const timeMs = timesMs[index]!;

      // Run the cable up to this move, sending what waits wherever there is room.
      for (;;) {
        const gapMs = cableFreeMs > nextPositionMs ? cableFreeMs : nextPositionMs;
        if (queue.length > 0 && gapMs < timeMs && gapMs + messageMs <= keyMs) {
          const next = queue.shift()!;
          thinned.add(gapMs, next.waiting!);
          next.sentDepth = next.waiting! & 0x7f;
          next.waiting = undefined;
          cableFreeMs = gapMs + messageMs;
          nextPositionMs = gapMs + spacingMs;
        } else if (keyMs < timeMs) {
          cableFreeMs = (cableFreeMs > keyMs ? cableFreeMs : keyMs) + messageMs;
          keyMs = ++key < keyCount ? keyTimesMs[key]! : never;
        } else {
          break;
        }
      }
      if (nextPositionMs < timeMs) nextPositionMs = timeMs;

      const message = messages[index]!;
      const depth = message & 0x7f;
      const pedal = pedals[(message >> 8) & 3]!;
      const isEdge = depth === 0 || depth >= PEDAL_DOWN_FROM !== pedal.sentDepth >= PEDAL_DOWN_FROM;
      const goesNow = isEdge
        ? timeMs - pedal.edgeBeforeMs >= FASTEST_CHANGE_MS * speed
        : nextPositionMs <= timeMs && cableFreeMs <= timeMs && timeMs + messageMs <= keyMs;
      if (goesNow && depth !== pedal.sentDepth) {
        thinned.add(timeMs, message);
        pedal.sentDepth = depth;
        cableFreeMs = (cableFreeMs > timeMs ? cableFreeMs : timeMs) + messageMs;
        if (!isEdge) nextPositionMs = timeMs + spacingMs;
      }
      if (isEdge) {
        pedal.edgeBeforeMs = pedal.lastEdgeMs;
        pedal.lastEdgeMs = timeMs;
      }

      if (depth !== pedal.sentDepth) {
        if (pedal.waiting === undefined) queue.push(pedal);
        pedal.waiting = message;
      } else if (pedal.waiting !== undefined) {
        queue.splice(queue.indexOf(pedal), 1);
        pedal.waiting = undefined;
      }
    }
  }
  yield* inSteps(count, thin, keyCount);

  // Each pedal's last move is its release, which is never dropped.
  for (const pedal of queue) thinned.add(lastMs, pedal.waiting!);
  return thinned.finish();
}
