import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { foldVolume } from '../../src/music/fold-volume';
import { isPerformance, perform } from '../../src/music/performing/perform';
import { readScore } from '../../src/music/read-score';
import { atOnce } from '../../src/runtime/steps';
import { outsideData } from '../support/outside-data';
import { playingOf } from './listening';

const read = (file) => readFileSync(path.join(outsideData('midi-corpus'), file));
const scores = Object.entries(JSON.parse(read('expected.json').toString()))
  .filter(([, { verdict }]) => verdict === 'play')
  .map(([file]) => [file, readScore(read(file))]);

test('recordings and piano rolls with expression pass through untouched, and exported scores do not', () => {
  const pianoFiles = scores.filter(([file]) => /^(asap|supra|vienna4x22)\//.test(file));
  expect(pianoFiles.length).toBeGreaterThan(10);
  for (const [file, score] of pianoFiles) {
    const isUntouched = perform(score, { expression: 'full', speed: 1 }) === score;
    expect(isUntouched, file).toBe(!/(_score|_raw)\.mid$/.test(file));
  }
});

test('every other file keeps its notes and its length, within range and with nothing left down', () => {
  const flat = scores.filter(([, score]) => !isPerformance(score));
  expect(flat.length).toBeGreaterThan(50);
  for (const [file, score] of flat) {
    const performed = perform(score, { expression: 'full', speed: 1 });
    const { notes, presses } = playingOf(performed);
    // Notes at a channel volume of 0 may be dropped, as they are for a piano in any case.
    expect([score.noteOns, atOnce(foldVolume(score)).noteOns], file).toContain(notes.length);
    expect(performed.durationMs, file).toBe(score.durationMs);
    const isOutOfRange = ({ velocity }) => velocity > 100 || (velocity > 1 && velocity < 25);
    expect(
      notes.filter((note) => isOutOfRange(note) || !(note.endMs <= score.durationMs)),
      file,
    ).toEqual([]);
    expect(
      presses.filter(({ upMs }) => !(upMs <= score.durationMs)),
      file,
    ).toEqual([]);
  }
});
