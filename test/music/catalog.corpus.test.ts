import { beforeAll, expect, test } from 'vitest';
import { startingAdjustments } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { isStrike } from '../../src/music/message';
import { PROGRAM_NAMES } from '../../src/music/names/program-names';
import { DEFAULT_PROFILE, DEVICE_SOUND_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { builtCatalog } from '../support/built-catalog';

const SHORTEST_MS = 30;
const ROUNDING_MS = 0.001;

let pieces;
beforeAll(async () => {
  pieces = (await builtCatalog()).map(({ record, bytes }) => ({
    id: record.catalogId,
    score: readScore(bytes),
    adjustments: startingAdjustments(record),
  }));
  expect(pieces.length).toBeGreaterThan(1000);
});

test('no piece loses a note to the cable, at its own tempo or at four times the file’s', () => {
  // These two differ only in that the device sound has no cable.
  const profiles = [{ ...DEVICE_SOUND_PROFILE }, DEVICE_SOUND_PROFILE];
  for (const { id, score, adjustments } of pieces) {
    for (const tempoPct of [adjustments.tempoPct, 400]) {
      const [sent, all] = profiles.map(
        (profile) =>
          arrange(score, profile, { ...adjustments, tempoPct }).messages.filter(isStrike).length,
      );
      expect(sent, `${id} at ${tempoPct}%`).toBe(all);
    }
  }
});

test('no note is under 30 ms, unless its key is struck again within that time', () => {
  let restruckCount = 0;
  for (const { id, score, adjustments } of pieces) {
    const speed = adjustments.tempoPct / 100;
    const nextStrikesMs = new Map();
    const notes = arrange(score, DEFAULT_PROFILE, adjustments).notesBetween(0, Infinity);
    for (const { key, startMs, endMs } of notes.reverse()) {
      if ((endMs - startMs) / speed < SHORTEST_MS - ROUNDING_MS) {
        restruckCount++;
        expect((nextStrikesMs.get(key) - startMs) / speed, id).toBeLessThan(
          SHORTEST_MS + ROUNDING_MS,
        );
      }
      nextStrikesMs.set(key, startMs);
    }
  }
  console.log(restruckCount, 'notes are cut short by a strike of their own key');
});

test('every part is named as a listener would name it', () => {
  const ROLES =
    /^((Right|Left) hand(, (first|second) player)?|(Upper|Middle|Lower|Extra|Fugue) voice|Soprano( and alto)?|Alto|Tenor( and bass)?|Bass|Melody|Harmony|Accompaniment|Theme|Trills|Pedal|Guitar)$/;
  const odd = pieces.flatMap(({ id, score }) =>
    score.parts
      .map(({ name }) => name.replace(/ \(\d+\)$/, ''))
      .filter((name) => !ROLES.test(name) && !PROGRAM_NAMES.includes(name))
      .map((name) => `${id}: ${name}`),
  );
  expect(odd).toEqual([]);
});
