import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Hand } from '../../src/music/performing/analysis/piece';
import type { Period } from '../../src/music/performing/period';
import { indexAt } from '../../src/runtime/index-at';
import type { Example } from './example';
import { mean } from './statistics';

const TICKS = 480;
/** These pieces are short, but each is the mean of 22 pianists, so it is given more weight. */
const WEIGHT = 4;
/** The recordings were made at very different gains, so each is brought to this mean velocity. */
const MEAN_VELOCITY = 45;

interface AlignedPiece {
  readonly name: string;
  readonly period: Period;
  readonly metre: [beats: number, beatUnit: number];
  readonly bpm: number;
  readonly notes: [tick: number, ticks: number, key: number, staff: Hand][];
  readonly pianists: {
    readonly notes: ([ms: number, heldMs: number, velocity: number] | null)[];
    /** The times at which the pedal goes down and up, alternately. */
    readonly pedal: number[];
  }[];
}

/**
 * The pieces of the Vienna 4x22 corpus. The other files in their folder are licensed for
 * non-commercial use only, so they are never opened here.
 */
export function viennaExamples(folder: string): Example[] {
  const pieces = path.join(folder, 'pieces');
  return readdirSync(pieces)
    .filter((file) => file.startsWith('vienna-'))
    .sort()
    .map((file) =>
      exampleOf(JSON.parse(gunzipSync(readFileSync(path.join(pieces, file))).toString())),
    );
}

function exampleOf({ name, period, metre, bpm, notes, pianists }: AlignedPiece): Example {
  const playings = notes.map((_, index) =>
    pianists.flatMap((pianist) => (pianist.notes[index] ? [pianist.notes[index]] : [])),
  );
  const clocks = pianists.map((pianist) => clockOf(notes, pianist.notes));
  const playedMsAt = (quarters: number): number => mean(clocks.map((clock) => clock(quarters)));
  const gain = MEAN_VELOCITY - mean(playings.flat().map(([, , velocity]) => velocity));
  return {
    name,
    group: name,
    period,
    weight: WEIGHT,
    metres: [{ atQuarters: 0, beats: metre[0], beatUnit: metre[1] }],
    tempos: [{ atQuarters: 0, quarterMs: 60_000 / bpm }],
    notes: notes.flatMap(([tick, ticks, key, hand], index) => {
      const [at, length, played] = [tick / TICKS, ticks / TICKS, playings[index]!];
      if (played.length === 0) return [];
      const velocity = gain + mean(played.map((note) => note[2]));
      return [{ at, length, key, hand, velocity }];
    }),
    playedMsAt,
    pedalAt: (quarters) =>
      mean(pianists.map(({ pedal }, index) => indexAt(pedal, clocks[index]!(quarters)) % 2)),
  };
}

/** Returns a function from a position in the score to the time at which one pianist reached it. */
function clockOf(notes: AlignedPiece['notes'], played: AlignedPiece['pianists'][0]['notes']) {
  const chords = new Map<number, number[]>();
  notes.forEach(([tick], index) => {
    const note = played[index];
    if (note) chords.set(tick / TICKS, [...(chords.get(tick / TICKS) ?? []), note[0]]);
  });
  const [positions, timesMs] = [[...chords.keys()], [...chords.values()].map(mean)];
  return (quarters: number): number => {
    const to = Math.max(1, Math.min(positions.length - 1, indexAt(positions, quarters)));
    const share = (quarters - positions[to - 1]!) / (positions[to]! - positions[to - 1]!);
    return timesMs[to - 1]! + share * (timesMs[to]! - timesMs[to - 1]!);
  };
}
