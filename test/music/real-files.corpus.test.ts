import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readScore } from '../../src/music/read-score';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { Failure } from '../../src/runtime/failure';
import { outsideData } from '../support/outside-data';
import { arranged, faultsOf } from './arranged';
import { filesOf } from './collections';

const corpus = outsideData('midi-corpus');
const expectations = JSON.parse(readFileSync(path.join(corpus, 'expected.json'), 'utf8'));

const faultsOnAnyInstrument = (bytes) =>
  Object.values(STARTING_POINTS).flatMap(({ label, profile }) =>
    faultsOf(arranged(bytes, profile), profile).map((fault) => `${label}: ${fault}`),
  );

test.each(Object.entries(expectations))(
  '%s gets its verdict, count and times',
  (file, expected) => {
    const bytes = readFileSync(path.join(corpus, file));
    let score;
    try {
      score = readScore(bytes);
    } catch (error) {
      expect(error).toBeInstanceOf(Failure);
      expect(expected.verdict).not.toBe('play');
      expect(error.reason === 'format-2').toBe(expected.format === 2);
      return;
    }
    expect(expected.verdict).not.toBe('refuse');
    const tolerances = { format: 0, noteOns: 0, firstNoteMs: 2, lastNoteOnMs: 2 };
    for (const [field, tolerance] of Object.entries(tolerances)) {
      if (field in expected) expect(score[field], field).to.be.closeTo(expected[field], tolerance);
    }
    expect(score.durationMs).to.be.within(score.lastNoteOnMs, (expected.endMs ?? Infinity) + 2002);
    expect(faultsOnAnyInstrument(bytes)).toEqual([]);
  },
);

test('every Mutopia file arranges for every instrument with nothing left down', () => {
  const files = filesOf('mutopia');
  expect(files.length).toBeGreaterThan(1000);
  for (const [name, bytes] of files) expect(faultsOnAnyInstrument(bytes), name).toEqual([]);
});
