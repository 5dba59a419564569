import type { Steps } from '../../../runtime/steps';
import { forEach } from '../for-each';
import { BestPath } from './best-path';
import { type Chord, type ChordKind, LEFT, type Note, ON_BEAT } from './piece';
import { setOf } from './pitch-classes';
import { movesByStep } from './voices';

export const INTERVALS: Record<ChordKind, number[]> = {
  major: [0, 4, 7],
  minor: [0, 3, 7],
  dominant: [0, 4, 7, 10],
  'half-diminished': [0, 3, 6, 10],
  diminished: [0, 3, 6, 9],
};
const KINDS = Object.keys(INTERVALS) as ChordKind[];
/** For each root in turn, each kind in the order above. */
const TEMPLATES = Array.from({ length: 12 }, (_, root) =>
  KINDS.map((kind) => ({ root, kind, pitchClasses: setOf(root, INTERVALS[kind]) })),
).flat();

/** The harmony is taken to change no more often than this, except on a beat. */
const SHORTEST_SLICE_MS = 230;
/** What a change costs, by the strength of its beat, in milliseconds of notes that do not fit. */
const CHANGE_COSTS = [190, 130, 80, 60, 35];
const ROOT_BONUS = 1.08;

/** Divides the piece into spans of one harmony each. */
export function* findHarmonies(chords: readonly Chord[]): Steps {
  const slices: Chord[][] = [];
  yield* forEach(chords, (chord) => {
    const slice = slices[slices.length - 1];
    const shortestMs = chord.beatStrength > 0 ? SHORTEST_SLICE_MS : 2 * SHORTEST_SLICE_MS;
    if (slice && chord.beatStrength < ON_BEAT && chord.atMs - slice[0]!.atMs < shortestMs)
      slice.push(chord);
    else slices.push([chord]);
  });

  const fits = TEMPLATES.map(() => 0);
  const path = new BestPath(fits);
  const addSlice = (slice: Chord[]): void => {
    scoreTemplates(pitchClassWeights(slice), fits);
    path.add(fits, CHANGE_COSTS[slice[0]!.beatStrength]!);
  };
  yield* forEach(slices, addSlice, 128);

  yield* forEach(path.runs(), ({ state, from, to }) => {
    const { root, kind, pitchClasses } = TEMPLATES[state]!;
    const first = slices[from]![0]!;
    const last = chords[(slices[to]?.[0]!.index ?? chords.length) - 1]!;
    const harmony = { root, kind, pitchClasses, fromMs: first.atMs, toMs: last.atMs + last.gapMs };
    for (let index = first.index; index <= last.index; index++) chords[index]!.harmony = harmony;
  });
}

/** Shares the chords' time out among the pitch classes that sound in it. */
export function pitchClassWeights(chords: readonly Chord[]): number[] {
  const weights = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (const { sounding, gapMs } of chords) {
    const shareMs = Math.min(gapMs, 1500) / Math.max(2, sounding.length);
    for (const note of sounding) {
      const isBass = note === sounding[0] && note.handChord.hand === LEFT;
      weights[note.key % 12]! += shareMs * (isBass ? 1.5 : 1) * (isPassing(note) ? 0.6 : 1);
    }
  }
  return weights;
}

/** A single note that moves on by step is often no part of the harmony. */
const isPassing = (note: Note): boolean => note.handChord.notes.length === 1 && movesByStep(note);

/** A chord of four notes covers more by chance, so it has a share of the total taken off. */
function scoreTemplates(weights: readonly number[], fits: number[]): void {
  const twoOctaves = weights.concat(weights);
  let total = 0;
  for (let root = 0; root < 12; root++) total += weights[root]!;
  for (let root = 0, count = 0; root < 12; root++) {
    const onRoot = ROOT_BONUS * twoOctaves[root]!;
    const minorThird = onRoot + twoOctaves[root + 3]!;
    const fifth = twoOctaves[root + 7]!;
    const seventh = twoOctaves[root + 10]!;
    const major = onRoot + twoOctaves[root + 4]! + fifth;
    const diminished = minorThird + twoOctaves[root + 6]!;
    fits[count++] = major;
    fits[count++] = minorThird + fifth - 0.005 * total;
    fits[count++] = major + seventh - 0.08 * total;
    fits[count++] = diminished + seventh - 0.14 * total;
    fits[count++] = diminished + twoOctaves[root + 9]! - 0.12 * total;
  }
}
