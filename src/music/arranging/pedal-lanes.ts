import { inSteps, type Steps } from '../../runtime/steps';
import { type Events, EventWriter } from '../events';
import {
  CHANNEL_COUNT,
  controlChange,
  PEDAL_DOWN_FROM,
  SOFT_PEDAL,
  SOSTENUTO_PEDAL,
  SUSTAIN_PEDAL,
} from '../message';
import type { InstrumentProfile } from '../profile';

/** The sostenuto comes last, as it is sent after a chord's strikes and the others before them. */
const PEDALS = [SUSTAIN_PEDAL, SOFT_PEDAL, SOSTENUTO_PEDAL];
/** Parts that lift the pedal this close together mean one change. */
const SAME_CHANGE_MS = 10;

interface Target {
  readonly channel: number;
  readonly kind: InstrumentProfile['pedal'];
  /** When the pedals that are still down are lifted. */
  readonly endMs: number;
}

/** One pedal on one of the file's channels. */
interface Lane {
  readonly pedal: Pedal;
  depth: number;
  movedAtMs: number;
  /** The least depth that it passed through at `movedAtMs`. */
  shallowest: number;
  liftedAtMs: number;
}

interface Pedal {
  /** The message that lifts this pedal. */
  readonly lift: number;
  readonly lanes: Lane[];
  sentDepth: number;
  /** When any of its lanes was last lifted. */
  liftedAtMs: number;
}

/** Merges the channels' pedals onto one channel: each is as far down as any part holds it. */
export function* mergePedals({ timesMs, messages }: Events, target: Target): Steps<Events> {
  const count = messages.length;
  const merged = new EventWriter(count + PEDALS.length);
  const isOnOff = target.kind === 'on-off';
  const pedals = PEDALS.map((number): Pedal => ({
    lift: controlChange(target.channel, number, 0),
    lanes: [],
    sentDepth: 0,
    liftedAtMs: -Infinity,
  }));
  const lanes = new Array<Lane | undefined>(LANE_COUNT).fill(undefined);

  // Moves at one time are taken together. When both hands change pedal, one just after the
  // other, some part holds it throughout, yet the dampers are meant to fall.
  function settle(pedal: Pedal, timeMs: number): void {
    let depth = 0;
    let dip = 0;
    for (let place = pedal.lanes.length - 1; place >= 0; place--) {
      const lane = pedal.lanes[place]!;
      const shallowest = lane.movedAtMs === timeMs ? lane.shallowest : lane.depth;
      if (lane.depth > depth) depth = lane.depth;
      const joinsLift = pedal.liftedAtMs === timeMs && timeMs - lane.liftedAtMs <= SAME_CHANGE_MS;
      if (shallowest > dip && !joinsLift) dip = shallowest;
    }
    if (isOnOff) {
      depth = depth >= PEDAL_DOWN_FROM ? 127 : 0;
      dip = dip >= PEDAL_DOWN_FROM ? 127 : 0;
    }
    if (dip < pedal.sentDepth) merged.add(timeMs, pedal.lift | (pedal.sentDepth = dip));
    if (depth !== pedal.sentDepth) merged.add(timeMs, pedal.lift | (pedal.sentDepth = depth));
  }

  let movesAtOnce = 0;
  yield* inSteps(count, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const timeMs = timesMs[index]!;
      const lane = (lanes[laneOf(message)] ??= addLane(pedals, message));
      const depth = message & 0x7f;
      if (depth === 0 && lane.depth > 0) lane.liftedAtMs = lane.pedal.liftedAtMs = timeMs;
      lane.depth = depth;
      if (lane.movedAtMs !== timeMs || lane.depth < lane.shallowest) lane.shallowest = lane.depth;
      lane.movedAtMs = timeMs;

      movesAtOnce++;
      if (index + 1 < count && timesMs[index + 1] === timeMs) continue;
      if (movesAtOnce === 1) settle(lane.pedal, timeMs);
      else for (const pedal of pedals) settle(pedal, timeMs);
      movesAtOnce = 0;
    }
  });

  for (const pedal of pedals) if (pedal.sentDepth > 0) merged.add(target.endMs, pedal.lift);
  return merged.finish();
}

function addLane(pedals: Pedal[], message: number): Lane {
  const pedal = pedals[PEDALS.indexOf((message >> 8) & 0x7f)]!;
  const lane = { pedal, depth: 0, movedAtMs: -1, shallowest: 0, liftedAtMs: -Infinity };
  pedal.lanes.push(lane);
  return lane;
}

/** The pedals are controllers 64 to 67, so two bits tell them apart. */
export const LANE_COUNT = 4 * CHANNEL_COUNT;

/** A lane's number is 16 × pedal + channel. */
export function laneOf(message: number): number {
  return ((message >> 4) & 0x30) | ((message >> 16) & 0x0f);
}
