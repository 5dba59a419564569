import type { Steps } from '../../../runtime/steps';
import { type Chord, type HandChord, LEFT, type Piece, RIGHT } from '../analysis/piece';
import { forEach, HEAVY_WORK } from '../for-each';
import { chordFeatures } from './chord-features';
import type { Model } from './model';
import { askAboutNote, type Surroundings, surroundingsOf } from './note-features';
import { pulseFeaturesOf } from './pulse-features';
import * as fitted from './weights';

/** How the pianists in the fitting data would be expected to play a piece. */
export interface Predictions {
  /** For each pulse, the mean velocity of its notes above that of the whole piece. */
  readonly level: number[];
  /** For each pulse, the logarithm of how much longer it takes than is usual in the piece. */
  readonly tempo: number[];
  /** For each chord, the chance that the pedal is down in its gap. */
  readonly pedal: number[];
  /** For each note, its velocity above the level of its pulse. */
  readonly voicing: number[];
}

export type ModelName = keyof Predictions;

/** Chords are asked about for the sake of the pedal, and a foot moves no more often than this. */
const CHORD_EVERY_MS = 280;

/**
 * Asks the models about each pulse, then about its chords and their notes. The fitting passes in
 * `models` that record the questions, so its features cannot differ from the app's.
 */
export function* predict(
  piece: Piece,
  era: number,
  models: Record<ModelName, Model> = fitted,
): Steps<Predictions> {
  const { chords, pulses } = piece;
  const { level: levelModel, tempo: tempoModel, pedal: pedalModel, voicing: voicingModel } = models;
  const predictions: Predictions = { level: [], tempo: [], pedal: [], voicing: [] };
  const { level, tempo, pedal, voicing } = predictions;
  const pulseFeatures = yield* pulseFeaturesOf(piece, era);
  const latest: (HandChord | undefined)[] = [undefined, undefined];
  const surroundings: (Surroundings | undefined)[] = [undefined, undefined];
  let context: number[] = [];
  let askedMs = -Infinity;
  let pedalChance = 0;

  const visit = (chord: Chord, index: number): void => {
    const { atMs, hands, notes } = chord;
    if (pulses[level.length]?.atMs === atMs) {
      const features = pulseFeatures(level.length);
      context = features.context;
      level.push(levelModel(features.all));
      tempo.push(tempoModel(features.all));
    }
    for (let hand = RIGHT; hand <= LEFT; hand++) {
      const struck = hands[hand];
      if (struck) surroundings[hand] = surroundingsOf((latest[hand] = struck));
      else if (isSilent(latest[hand], atMs)) surroundings[hand] = undefined;
    }
    if (atMs - askedMs >= CHORD_EVERY_MS) {
      askedMs = atMs;
      pedalChance = pedalModel(chordFeatures(context, chords, index, latest));
    }
    pedal.push(pedalChance);
    for (let place = 0; place < notes.length; place++) {
      const note = notes[place]!;
      const { hand } = note.handChord;
      voicing.push(
        askAboutNote(voicingModel, context, note, surroundings[hand]!, surroundings[1 - hand]),
      );
    }
  };
  yield* forEach(chords, visit, HEAVY_WORK);
  return predictions;
}

/** Whether a hand has been resting for half a second. */
const isSilent = (last: HandChord | undefined, nowMs: number): boolean =>
  !last || nowMs - (last.chord.atMs + last.gapMs - last.restMs) > 500;
