import { channelOf, DRUM_CHANNEL, isStrike, keyOf } from '../message';
import { nameParts, type UnnamedPart } from '../names/part-names';
import { hasPitch } from '../names/program-names';
import { namesDrums, pieceNameAmong } from '../names/track-names';
import { type Part, portChannelOf, type Score, type TrackEvents } from '../score';
import type { SysexEvents } from './sysex';

/** What the reader learns of a part. */
export interface PartStats {
  /** The id is 16 × track + channel. */
  readonly id: Part['id'];
  readonly track: number;
  readonly channel: number;
  // The time of its first note, and the bank and program that are then in force.
  readonly atMs: number;
  readonly bank: number;
  readonly program: number;
  readonly noteCount: number;
}

/** General MIDI's first family: the pianos, with harpsichord and clavinet. */
const PIANO_PROGRAMS = 8;
const GENERAL_MIDI_2_KITS = 120;
/**
 * Banks from this one up are drum kits only on Yamaha's instruments. On Roland's they are pitched.
 */
const XG_KITS_FROM = 126;
const XG_SOUND_EFFECTS = 64;
/**
 * A part's pitch is judged from this many runs of events, spread through the file. Each run has
 * this many events too.
 */
const SAMPLED_RUNS = 16;

type Tracks = Pick<Score, 'trackNames' | 'trackPorts'>;

export function describeParts(
  stats: PartStats[],
  events: TrackEvents,
  file: Tracks,
  sysex: SysexEvents,
): Part[] {
  const { trackNames } = file;
  const switchedKits = kitsBySysex(stats, file, sysex);
  stats.sort((a, b) => a.id - b.id);
  const hasOneTrack = stats[0]?.track === stats[stats.length - 1]?.track;
  const pieceName = pieceNameAmong(trackNames);

  const sharesTrack = (index: number): boolean =>
    stats[index - 1]?.track === stats[index]!.track ||
    stats[index + 1]?.track === stats[index]!.track;

  // Naming the parts is a tenth of reading a short file, and an import never asks for the names.
  let names: string[] | undefined;
  const nameOf = (index: number): string =>
    (names ??= nameParts(
      parts,
      ({ track }, at) => (sharesTrack(at) ? '' : trackNames[track]!),
      (some) => byPitch(some, events),
    ))[index]!;

  const parts = stats.map(({ id, track, channel, bank, program, noteCount }, index): Part => {
    const trackName = trackNames[track] ?? '';
    const mayBeTitle =
      hasOneTrack ||
      sharesTrack(index) ||
      (trackName.includes(pieceName) && namesDrums(pieceName, false));
    const isKit =
      bank === GENERAL_MIDI_2_KITS ||
      (sysex.isForXg && bank >= XG_KITS_FROM) ||
      (switchedKits.get(id) ?? channel === DRUM_CHANNEL) ||
      (hasPitch(program) && namesDrums(trackName, mayBeTitle));
    const isDrums = isKit || !hasPitch(program) || (sysex.isForXg && bank === XG_SOUND_EFFECTS);

    return {
      id,
      track,
      channel,
      program,
      kind: isDrums ? 'drums' : program < PIANO_PROGRAMS ? 'piano' : 'other',
      isKit,
      noteCount,
      get name() {
        return nameOf(index);
      },
    };
  });
  return parts;
}

/**
 * Sorts parts from the highest to the lowest. They keep the file's order if one is too sparse to
 * judge.
 */
function byPitch(parts: UnnamedPart[], { messages, tracks }: TrackEvents): UnnamedPart[] {
  const samples = new Map(parts.map((part) => [part.id, { part, keySum: 0, count: 0 }]));
  const stride = Math.max(Math.ceil(messages.length / SAMPLED_RUNS), SAMPLED_RUNS);
  for (let first = 0; first < messages.length; first += stride) {
    for (let index = first; index < first + SAMPLED_RUNS && index < messages.length; index++) {
      const message = messages[index]!;
      const sample = isStrike(message) && samples.get((tracks[index]! << 4) | channelOf(message));
      if (!sample) continue;
      sample.keySum += keyOf(message);
      sample.count++;
    }
  }
  const judged = [...samples.values()];
  if (judged.some(({ count }) => count === 0)) return parts;
  return judged.sort((a, b) => b.keySum / b.count - a.keySum / a.count).map(({ part }) => part);
}

/** For each part whose channel a sysex message has switched by its first note, whether to a kit. */
function kitsBySysex(
  stats: readonly PartStats[],
  file: Tracks,
  { kitSwitches }: SysexEvents,
): Map<Part['id'], boolean | undefined> {
  const byPart = new Map<Part['id'], boolean | undefined>();
  if (kitSwitches.length === 0) return byPart;
  const byChannel = new Map<number, boolean>();
  let passed = 0;
  for (const { id, track, channel, atMs } of [...stats].sort((a, b) => a.atMs - b.atMs)) {
    for (let next = kitSwitches[passed]; next && next.atMs <= atMs; next = kitSwitches[++passed]) {
      byChannel.set(portChannelOf(file, next.track, next.channel), next.isKit);
    }
    byPart.set(id, byChannel.get(portChannelOf(file, track, channel)));
  }
  return byPart;
}
