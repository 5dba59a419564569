import { beforeAll, expect, test } from 'vitest';
import { whatIsWritten } from '../../src/music/performing/written';
import { readScore } from '../../src/music/read-score';
import { builtCatalog } from '../support/built-catalog';
import { review } from './review';

const reviews = new Map();
const misjudged = [];
beforeAll(async () => {
  for (const { record, bytes } of await builtCatalog()) {
    const { catalogId, period, loudness, suggestedTempoPct = 100 } = record;
    const score = readScore(bytes);
    const { isPerformance, hasShapedVelocities } = whatIsWritten(score);
    const isSequenced = catalogId.startsWith('piano-midi-');
    if (isPerformance !== isSequenced || hasShapedVelocities !== isSequenced)
      misjudged.push(catalogId);
    if (period)
      reviews.set(catalogId, {
        ...review(score, { period, speed: suggestedTempoPct / 100 }),
        loudness,
      });
  }
});

const piecesWhere = (holds) => [...reviews].filter(([, result]) => holds(result)).map(([id]) => id);
const total = (name) => [...reviews.values()].reduce((sum, result) => sum + result[name], 0);

test('the sequenced performances are left alone, and every score is performed', () => {
  expect(misjudged).toEqual([]);
  expect(reviews.size).toBeGreaterThan(1000);
});

test.each([
  ['nothing is left down', 'leftDown'],
  ['velocities stay within 25 to 100', 'velocitiesOutOfRange'],
  ['no repeat is made too quick for a key', 'hurriedRepeats'],
  ['no added pedal lasts over 8 s', 'longPresses'],
  ['no added pedal is held from one chord into another', 'mixedChords'],
  ['no added pedal is held through a low run of steps', 'muddyRuns'],
  ['every change of pedal lets the dampers fall', 'hastyChanges'],
  ['no beat lurches against its neighbours', 'lurches'],
  ['no lone note jumps out of a line', 'loneNotes'],
])('%s', (_, fault) => {
  const faulty = piecesWhere(({ faults }) => faults[fault].length > 0);
  expect(faulty.map((id) => `${id} at ${reviews.get(id).faults[fault][0]} ms`)).toEqual([]);
});

// Passing notes can make a beat spell a chord by chance, so this count cannot be held at none.
test('the pedal changes with the harmony of broken chords, too', () => {
  console.log(`${total('mixedBrokenChanges')} of ${total('brokenChanges')} changes are mixed`);
  expect(total('brokenChanges')).toBeGreaterThan(20_000);
  expect(total('mixedBrokenChanges') / total('brokenChanges')).toBeLessThan(0.002);
});

test('every piece keeps its length', () => {
  expect(piecesWhere(({ lengthChangeMs }) => Math.abs(lengthChangeMs) > 0.01)).toEqual([]);
});

test('the loudness in the index is close to the mean velocity that is played', () => {
  expect(
    piecesWhere(({ loudness, meanVelocity }) => Math.abs(loudness - meanVelocity) > 6),
  ).toEqual([]);
});

test('notes of half a second or more ring for most of their length', () => {
  expect(piecesWhere(({ longNoteShare }) => longNoteShare < 0.65)).toEqual([]);
});

test('a model solenoid piano sounds every piece at least as fully as when it is played as written', () => {
  expect(piecesWhere(({ strikesGained }) => Math.min(...strikesGained) < 0)).toEqual([]);
});

test('slow, quiet pieces have a median velocity at least 12 below loud ones', () => {
  const mediansOf = (pieces) =>
    Object.values(pieces).map((id) => reviews.get(`mutopia-${id}`).medianVelocity);
  const quiet = mediansOf({
    clairDeLune: 1778,
    moonlight: '276-moonlight1',
    furElise: 931,
    gymnopedie: 37,
    nocturne: 1590,
  });
  const loud = mediansOf({ moonlight: '276-moonlight3', mapleLeafRag: 23 });
  expect(Math.max(...quiet)).toBeLessThanOrEqual(Math.min(...loud) - 12);
});
