import { quartersAt } from '../../src/music/beats';
import { analyse } from '../../src/music/performing/analysis/analyse';
import type { Chord, Note, Pulse } from '../../src/music/performing/analysis/piece';
import type { Model } from '../../src/music/performing/models/model';
import { type ModelName, predict } from '../../src/music/performing/models/predict';
import { sectionFrom } from '../../src/music/performing/sections';
import { strikesOf } from '../../src/music/performing/strikes';
import { STYLES } from '../../src/music/performing/styles';
import { clamp } from '../../src/runtime/clamp';
import { atOnce } from '../../src/runtime/steps';
import { type Example, type ExampleNote, flatScoreOf, TICKS_PER_QUARTER } from './example';
import { mean, median } from './statistics';

interface Question {
  readonly features: readonly number[];
  /** How many of the features the model gets in a list, and not as arguments. */
  readonly listed: number;
}

export interface Row extends Question {
  readonly target: number;
}

/** A pause for a fermata would otherwise outweigh all the rubato around it. */
const MOST_STRETCH = Math.log(1.5);
// The standard deviations within a typical piece of the fitting data.
const USUAL_LEVEL_SPREAD = 11;
const USUAL_TEMPO_SPREAD = 0.08;

/** What each model should answer for an example, beside what the app would tell that model. */
export function rowsOf(example: Example): Record<ModelName, Row[]> {
  const score = flatScoreOf(example);
  const section = atOnce(sectionFrom(0, score, atOnce(strikesOf(score)).strikes, 1));
  const piece = atOnce(analyse(score, section, { speed: 1, isOffGrid: false }));

  const idOf = (quarters: number, key: number): number =>
    Math.round(quarters * TICKS_PER_QUARTER) * 128 + key;
  const notes = new Map(example.notes.map((note) => [idOf(note.at, note.key), note]));
  const playingOf = ({ key, written }: Note): ExampleNote =>
    notes.get(idOf(quartersAt(score, written[0]!.startMs), key))!;
  const levelOf = (chords: readonly Chord[]): number =>
    mean(chords.flatMap((chord) => chord.notes.map((note) => playingOf(note).velocity)));
  const playedMsAt = (timeMs: number): number => example.playedMsAt(quartersAt(score, timeMs));
  const stretchOf = ({ atMs, lengthMs }: Pulse): number =>
    Math.log((playedMsAt(atMs + lengthMs) - playedMsAt(atMs)) / lengthMs);

  const usualStretch = median(piece.pulses.map(stretchOf));
  const tempoOf = (pulse: Pulse): number =>
    clamp(stretchOf(pulse) - usualStretch, -MOST_STRETCH, MOST_STRETCH);
  // The pedal is pressed well after a strike, so it counts as down if it is by the next one.
  const downAt = (timeMs: number): number => example.pedalAt(quartersAt(score, timeMs));
  const pedalOf = ({ atMs, gapMs }: Chord): number =>
    Math.max(downAt(atMs + gapMs / 2), downAt(atMs + Math.max(0.8 * gapMs, 180)));

  // In place of an answer, each model gives the index under which it has recorded the question.
  const questions: Question[] = [];
  const record: Model = (listed, ...more) =>
    questions.push({ features: listed.concat(more), listed: listed.length }) - 1;
  const models = { level: record, tempo: record, pedal: record, voicing: record };
  const asked = atOnce(predict(piece, STYLES[example.period].era, models));

  const rows: Record<ModelName, Row[]> = { level: [], tempo: [], pedal: [], voicing: [] };
  const add = (name: ModelName, index: number, target: number): void => {
    const { features, listed } = questions[asked[name][index]!]!;
    rows[name].push({ features, listed, target });
  };
  piece.pulses.forEach((pulse, index) => {
    const level = levelOf(pulse.chords);
    add('level', index, level);
    if (pulse !== piece.pulses.at(-1)) add('tempo', index, tempoOf(pulse));
    for (const chord of pulse.chords) {
      const wasAsked = asked.pedal[chord.index] !== asked.pedal[chord.index - 1];
      if (wasAsked) add('pedal', chord.index, pedalOf(chord));
      for (const note of chord.notes)
        add('voicing', rows.voicing.length, playingOf(note).velocity - level);
    }
  });
  return {
    ...rows,
    level: withSpread(rows.level, USUAL_LEVEL_SPREAD),
    tempo: withSpread(rows.tempo, USUAL_TEMPO_SPREAD),
  };
}

/** Centres and scales the targets, so that a model learns their shape and not the piece's amount. */
function withSpread(rows: readonly Row[], spread: number): Row[] {
  const centre = mean(rows.map(({ target }) => target));
  const scale = spread / Math.sqrt(mean(rows.map(({ target }) => (target - centre) ** 2)));
  return rows.map((row) => ({ ...row, target: (row.target - centre) * scale }));
}
