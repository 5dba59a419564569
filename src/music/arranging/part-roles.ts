import { CHANNEL_COUNT, DRUM_CHANNEL } from '../message';
import type { Part, Score } from '../score';

export const PITCHED = 0;
const DRUMS = 1;
const MUTED = 2;

/** Which of a file's parts reach a piano. Sets of channels have a bit for each. */
export interface PartRoles {
  /** `PITCHED`, `DRUMS` or `MUTED`, by the id of the part. */
  readonly roles: Uint8Array;
  readonly channelsWithNotes: number;
  /**
   * The channels whose pedals reach a piano. Each has a part that plays, or has no notes at all.
   */
  readonly pedalChannels: number;
  /** Whether a pedal that a track moves on a channel is that of a piano part which plays. */
  isPianoPedal(track: number, channel: number): boolean;
}

export function partRolesOf(score: Score, mutedParts: readonly Part['id'][]): PartRoles {
  const muted = new Set(mutedParts);
  const roles = new Uint8Array(score.trackNames.length * CHANNEL_COUNT);
  let channelsWithNotes = 0;
  let pitchedChannels = 0;
  let pianoChannels = 0;
  const notPianos = new Set<Part['id']>();
  for (const { id, kind } of score.parts) {
    const role = muted.has(id) ? MUTED : kind === 'drums' ? DRUMS : PITCHED;
    const channelBit = 1 << (id % CHANNEL_COUNT);
    roles[id] = role;
    channelsWithNotes |= channelBit;
    if (role === PITCHED) pitchedChannels |= channelBit;
    if (kind !== 'piano') notPianos.add(id);
    else if (role === PITCHED) pianoChannels |= channelBit;
  }

  // A Disklavier records its pedals' positions on a channel that has no notes.
  const withNoteless = (channels: number): number =>
    channels && channels | (~channelsWithNotes & ~(1 << DRUM_CHANNEL));
  const pianoPedalChannels = withNoteless(pianoChannels);
  return {
    roles,
    channelsWithNotes,
    pedalChannels: withNoteless(pitchedChannels),
    isPianoPedal: (track, channel) =>
      (pianoPedalChannels & (1 << channel)) !== 0 && !notPianos.has((track << 4) | channel),
  };
}
