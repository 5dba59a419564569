import type { Steps } from '../../../runtime/steps';
import { forEach, HEAVY_WORK } from '../for-each';
import { BestPath } from './best-path';
import { pitchClassWeights } from './harmony';
import { type Chord, MID_BAR, type Tonality } from './piece';
import { setOf } from './pitch-classes';

// How well each degree speaks for a key: the tonic chord most, then the rest of the scale.
const MAJOR_FIT = [1, 0, 0.65, 0, 0.85, 0.7, 0.1, 0.95, 0, 0.6, 0, 0.65];
const MINOR_FIT = [1, 0, 0.65, 0.85, 0, 0.65, 0.05, 0.95, 0.6, 0.1, 0.2, 0.55];

const TONALITIES = [false, true].flatMap((isMinor) =>
  Array.from({ length: 12 }, (_, tonic): Tonality => {
    const scale = setOf(tonic, isMinor ? [0, 2, 3, 5, 7, 8, 10, 11] : [0, 2, 4, 5, 7, 9, 11]);
    return { tonic, isMinor, scale };
  }),
);

const SHORTEST_SPAN_MS = 1800;
/** What a change of key costs, in milliseconds of notes that are foreign to the key. */
const MODULATION_COST = 500;

/** Finds the key at each chord from the notes, as key signatures are often missing or wrong. */
export function* findTonalities(chords: readonly Chord[]): Steps {
  const spans: Chord[][] = [];
  yield* forEach(chords, (chord) => {
    const span = spans[spans.length - 1];
    const shortestMs = chord.beatStrength >= MID_BAR ? SHORTEST_SPAN_MS : 3 * SHORTEST_SPAN_MS;
    if (span && chord.atMs - span[0]!.atMs < shortestMs) span.push(chord);
    else spans.push([chord]);
  });

  const path = new BestPath(TONALITIES.map(() => 0));
  const addSpan = (span: Chord[]): void => {
    const weights = pitchClassWeights(span);
    const fits = TONALITIES.map((tonality) => fitOf(weights, tonality));
    path.add(fits, MODULATION_COST);
  };
  yield* forEach(spans, addSpan, HEAVY_WORK);

  for (const { state, from, to } of path.runs()) {
    for (const span of spans.slice(from, to)) {
      for (const chord of span) chord.tonality = TONALITIES[state]!;
    }
  }
}

function fitOf(weights: readonly number[], { tonic, isMinor }: Tonality): number {
  const degrees = isMinor ? MINOR_FIT : MAJOR_FIT;
  let fit = 0;
  for (let degree = 0; degree < 12; degree++) {
    fit += degrees[degree]! * weights[(tonic + degree) % 12]!;
  }
  return fit;
}
