import type { Part } from '../arrangement';
import { CHANNEL_COUNT, DRUM_CHANNEL } from '../message';
import type { Score } from '../score';

export const PITCHED = 0;
const DRUMS = 1;
export const MUTED = 2;

/** Who plays. Sets of channels have a bit for each. */
export interface Cast {
  /** `PITCHED`, `DRUMS` or `MUTED`, by the id of the part. */
  readonly roles: Uint8Array;
  readonly channelsWithNotes: number;
  /** Those whose pedals reach a piano: they have a part that does, or no notes of their own. */
  readonly pedalChannels: number;
}

export function castParts(score: Score, mutedParts: readonly Part['id'][]): Cast {
  const muted = new Set(mutedParts);
  const roles = new Uint8Array(score.trackNames.length * CHANNEL_COUNT);
  let channelsWithNotes = 0;
  let pitchedChannels = 0;
  for (const { id, kind } of score.parts) {
    const role = muted.has(id) ? MUTED : kind === 'drums' ? DRUMS : PITCHED;
    const channelBit = 1 << (id % CHANNEL_COUNT);
    roles[id] = role;
    channelsWithNotes |= channelBit;
    if (role === PITCHED) pitchedChannels |= channelBit;
  }
  const pedalChannels = (pitchedChannels | ~channelsWithNotes) & ~(1 << DRUM_CHANNEL);
  return { roles, channelsWithNotes, pedalChannels: pitchedChannels === 0 ? 0 : pedalChannels };
}
