import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { msAt, quartersAt } from '../../src/music/beats';
import { keyOf, PEDAL_DOWN_FROM, SUSTAIN_PEDAL, valueOf } from '../../src/music/message';
import { assignHands } from '../../src/music/performing/analysis/hands';
import { LEFT, RIGHT } from '../../src/music/performing/analysis/piece';
import type { Period } from '../../src/music/performing/period';
import { sectionFrom } from '../../src/music/performing/sections';
import { strikesOf } from '../../src/music/performing/strikes';
import { readScore } from '../../src/music/read-score';
import { indexAt } from '../../src/runtime/index-at';
import { atOnce } from '../../src/runtime/steps';
import type { Example } from './example';
import { printedLength } from './printed-lengths';
import { printedTempos } from './printed-tempos';

/** The period of each composer's folder. All other composers count as romantic. */
const PERIODS: Record<string, Period> = {
  Bach: 'baroque',
  Beethoven: 'classical',
  Clementi: 'classical',
  Haydn: 'classical',
  Mozart: 'classical',
  Debussy: 'impressionist',
  Ravel: 'impressionist',
};
/** There are only three preludes and fugues to stand for a whole period. */
const BAROQUE_WEIGHT = 3;

/** Bernd Krueger's sequences, each of which is a score and a performance at once. */
export function* pianoMidiExamples(folder: string): Generator<Example> {
  const midis = path.join(folder, 'midis');
  for (const composer of readdirSync(midis).sort()) {
    for (const file of readdirSync(path.join(midis, composer)).sort()) {
      const name = path.basename(file, '.mid');
      const period = PERIODS[composer] ?? 'romantic';
      yield {
        name,
        group: name.replace(/_\d$/, ''),
        period,
        weight: period === 'baroque' ? BAROQUE_WEIGHT : 1,
        ...separate(readFileSync(path.join(midis, composer, file))),
      };
    }
  }
}

/** Takes a sequence apart into what was printed and how it is played. */
function separate(bytes: Uint8Array): Omit<Example, 'name' | 'group' | 'period' | 'weight'> {
  const score = readScore(bytes);
  const { strikes, pedalMoves } = atOnce(strikesOf(score));
  const written = atOnce(sectionFrom(0, score, strikes, 1)).notes;
  atOnce(assignHands(written));

  const playedMsAt = (quarters: number): number => msAt(score, quarters);
  const tempos = printedTempos(playedMsAt, quartersAt(score, score.lastNoteOnMs));
  const played = written.map(({ startMs, endMs, key, hand, velocity }) => {
    const start = quartersAt(score, startMs);
    return {
      at: onGrid(start),
      length: Math.max(0.02, quartersAt(score, endMs) - start),
      key,
      hand,
      velocity,
    };
  });
  const onsets = [RIGHT, LEFT].map((own) =>
    played.filter(({ hand }) => hand === own).map(({ at }) => at),
  );
  const notes = played.map((note) => {
    const { quarterMs } = tempos.findLast(({ atQuarters }) => atQuarters <= note.at)!;
    return { ...note, length: printedLength(note, onsets[note.hand]!, quarterMs) };
  });

  const isSustain = (_: number, index: number): boolean =>
    keyOf(pedalMoves.messages[index]!) === SUSTAIN_PEDAL;
  const [timesMs, moves] = [
    pedalMoves.timesMs.filter(isSustain),
    pedalMoves.messages.filter(isSustain),
  ];
  const pedalAt = (quarters: number): number =>
    Number(valueOf(moves[indexAt(timesMs, playedMsAt(quarters)) - 1] ?? 0) >= PEDAL_DOWN_FROM);
  return { metres: score.metres, tempos, notes, playedMsAt, pedalAt };
}

/** Some of the files have each strike moved at random by a few ticks. */
function onGrid(quarters: number): number {
  const nearest = Math.round(quarters * 24) / 24;
  return Math.abs(nearest - quarters) < 0.012 ? nearest : quarters;
}
