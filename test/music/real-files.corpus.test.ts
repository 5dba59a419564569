import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { arrange } from '../../src/music/arrange';
import { arrangeOpening, isLong } from '../../src/music/arrange-opening';
import { AS_WRITTEN, indexAt } from '../../src/music/arrangement';
import { readScore } from '../../src/music/read-score';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { Failure } from '../../src/runtime/failure';
import { outsideData } from '../support/outside-data';
import { arranged, faultsOf } from './arranged';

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

test('a long file begins the same whether its opening or all of it is arranged', () => {
  const longFiles = Object.keys(expectations)
    .filter((file) => expectations[file].verdict === 'play')
    .map((file) => ({ file, score: readScore(readFileSync(path.join(corpus, file))) }))
    .filter(({ score }) => isLong(score));
  expect(longFiles.length).toBeGreaterThan(3);
  for (const { file, score } of longFiles) {
    for (const { label, profile } of Object.values(STARTING_POINTS)) {
      const opening = arrangeOpening(score, profile, AS_WRITTEN);
      const beginningOf = ({ timesMs, messages, firstStrikeMs }) => {
        const count = indexAt(timesMs, opening.unfinishedFromMs - 1000);
        return [firstStrikeMs, timesMs.slice(0, count), messages.slice(0, count)];
      };
      const whole = arrange(score, profile, AS_WRITTEN);
      expect(beginningOf(opening), `${file}, ${label}`).toEqual(beginningOf(whole));
    }
  }
});

test('every Mutopia file arranges for every instrument with nothing left down', () => {
  const mirror = outsideData('mutopia');
  const files = readdirSync(mirror, { recursive: true })
    .filter((name) => /\.(mid|zip)$/.test(name))
    .flatMap((name) => {
      const bytes = readFileSync(path.join(mirror, name));
      return name.endsWith('.zip') ? Object.entries(unzipSync(bytes)) : [[name, bytes]];
    });
  expect(files.length).toBeGreaterThan(1000);
  for (const [name, bytes] of files) expect(faultsOnAnyInstrument(bytes), name).toEqual([]);
});
