import { inSteps, type Steps } from '../../runtime/steps';
import { type Events, EventWriter } from '../events';
import { CHANNEL_COUNT } from '../message';
import type { PartRoles } from './part-roles';
import { LANE_COUNT, laneOf } from './pedal-lanes';

/**
 * Older Disklaviers record a pedal twice: on and off beside the notes, and its position on a
 * channel of its own. The on/off twin would hide every half-pedal, so it is dropped.
 */
export function* dropPedalTwins(
  moves: Events,
  { channelsWithNotes }: PartRoles,
  endMs: number,
): Steps<Events> {
  const { timesMs, messages } = moves;
  const count = messages.length;
  // For each pedal, the channels on which it stops part of the way down.
  const continuous = [0, 0, 0, 0];
  yield* inSteps(count, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const depth = message & 0x7f;
      if (depth > 0 && depth < 127)
        continuous[(message >> 8) & 3]! |= 1 << ((message >> 16) & 0x0f);
    }
  });
  const positions = continuous.map((channels) => channels & ~channelsWithNotes);
  if (positions.every((channels) => channels === 0)) return moves;

  const isTwin = (yield* agreementsMs(moves, positions, endMs)).map(
    (agreementMs, lane) => agreementMs > 0 && !(continuous[lane >> 4]! & (1 << (lane & 0x0f))),
  );
  const kept = new EventWriter(count);
  yield* inSteps(count, (from, to) => {
    for (let index = from; index < to; index++) {
      if (!isTwin[laneOf(messages[index]!)]) kept.add(timesMs[index]!, messages[index]!);
    }
  });
  return kept.finish();
}

/**
 * For each lane, this gives the time that it is down while its pedal's recorded position is down
 * too, less the time that it is down alone. A second player's pedal is independent, so it comes out
 * below zero.
 */
function* agreementsMs(
  { timesMs, messages }: Events,
  positions: number[],
  endMs: number,
): Steps<number[]> {
  const agreements = new Array<number>(LANE_COUNT).fill(0);
  const down = positions.map(() => ({ channels: 0, sinceMs: 0 }));

  function change(pedal: number, channels: number, timeMs: number): void {
    const before = down[pedal]!;
    if (channels === before.channels) return;
    const spanMs = (timeMs - before.sinceMs) * (before.channels & positions[pedal]! ? 1 : -1);
    for (let channel = 0; before.channels >> channel > 0; channel++) {
      if (before.channels & (1 << channel)) agreements[pedal * CHANNEL_COUNT + channel]! += spanMs;
    }
    down[pedal] = { channels, sinceMs: timeMs };
  }

  yield* inSteps(messages.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const message = messages[index]!;
      const lane = laneOf(message);
      const { channels } = down[lane >> 4]!;
      const bit = 1 << (lane & 0x0f);
      change(lane >> 4, message & 0x7f ? channels | bit : channels & ~bit, timesMs[index]!);
    }
  });
  positions.forEach((_, pedal) => change(pedal, 0, endMs));
  return agreements;
}
