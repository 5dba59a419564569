import { CHANNEL_COUNT, DRUM_CHANNEL } from '../message';
import { type Part, PORT_COUNT, portChannelOf, type Score } from '../score';

export const NO_CHANNEL = -1;

/** The channel that each of a file's messages leaves on, or `NO_CHANNEL`. */
export interface ChannelMap {
  /** The channel for notes and key pressure, indexed by the id of the part. */
  readonly notes: Int8Array;
  /** The channel for all other messages, indexed by the file's port and channel. */
  readonly controls: Int8Array;
}

/** Every message keeps its channel, and the notes of the muted parts are left out. */
export function writtenChannels(score: Score, mutedParts: readonly Part[]): ChannelMap {
  const identity = (count: number): Int8Array =>
    new Int8Array(count * CHANNEL_COUNT).map((_, index) => index % CHANNEL_COUNT);
  const notes = identity(score.trackNames.length);
  for (const { id } of mutedParts) notes[id] = NO_CHANNEL;
  return { notes, controls: identity(PORT_COUNT) };
}

/**
 * Fits a band onto the `allowed` channels. A part keeps its own channel where it can, and every
 * drum kit goes to channel 10. If the channels run out, the parts with the fewest notes join the
 * channel whose program is nearest to their own, and leave their controllers behind.
 */
export function bandChannelMap(
  score: Score,
  band: readonly Part[],
  allowed: readonly number[],
): ChannelMap {
  const sourceOf = ({ track, channel }: Part): number => portChannelOf(score, track, channel);
  const controls = new Int8Array(PORT_COUNT * CHANNEL_COUNT).fill(NO_CHANNEL);
  const free = new Set(allowed.filter((channel) => channel !== DRUM_CHANNEL));
  const largestFirst = [...band].sort((a, b) => b.noteCount - a.noteCount);

  // One part stands for each of the file's channels.
  const bySource = new Map<number, Part>();
  for (const part of largestFirst) {
    if (!part.isKit && !bySource.has(sourceOf(part))) bySource.set(sourceOf(part), part);
  }
  const owners = [...bySource.values()].slice(0, free.size);
  for (const part of owners) if (free.delete(part.channel)) controls[sourceOf(part)] = part.channel;
  const spare = [...free];
  for (const part of owners)
    if (controls[sourceOf(part)]! < 0) controls[sourceOf(part)] = spare.pop()!;
  const kit = largestFirst.find(({ isKit, channel }) => isKit && channel === DRUM_CHANNEL);
  if (kit) controls[sourceOf(kit)] = DRUM_CHANNEL;

  const hosts = owners.filter(({ kind }) => kind !== 'drums');
  function channelOf(part: Part): number {
    if (part.isKit) return DRUM_CHANNEL;
    const own = controls[sourceOf(part)]!;
    if (own !== NO_CHANNEL || part.kind === 'drums') return own;
    const distanceTo = ({ program }: Part): number => Math.abs(program - part.program);
    const [host] = [...hosts].sort((a, b) => distanceTo(a) - distanceTo(b));
    return host ? controls[sourceOf(host)]! : NO_CHANNEL;
  }

  // A note-off may be on a track that strikes nothing, and then it goes where its channel goes.
  const notes = new Int8Array(score.trackNames.length * CHANNEL_COUNT).map(
    (_, id) => controls[portChannelOf(score, id >> 4, id & 0x0f)]!,
  );
  for (const { id } of score.parts) notes[id] = NO_CHANNEL;
  for (const part of band) notes[part.id] = channelOf(part);
  return { notes, controls };
}
