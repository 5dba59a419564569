import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { trace } from '../../dev/tools/trace/trace';
import { AS_WRITTEN } from '../../src/music/adjustments';
import {
  channelOf,
  DRUM_CHANNEL,
  isStrike,
  keyOf,
  valueOf,
  withValue,
} from '../../src/music/message';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { STARTING_POINTS } from '../../src/music/starting-points';
import { groupBy } from '../../src/runtime/grouping';
import { indexAt } from '../../src/runtime/index-at';
import { builtCatalog } from '../support/built-catalog';
import { outsideData } from '../support/outside-data';
import { pianoOf } from '../support/piano';
import { soundedStrikes } from './solenoid-piano';

/** Two hands on one key are heard as one strike, which then counts for both. */
const SAME_STRIKE_MS = 30;
/** Strikes of one key that are closer than this are sent as one. */
const UNISON_MS = 20;
/** A note keeps half its length, so a key that needs 60 ms to rise repeats in no less than this. */
const QUICKEST_REPEAT_MS = 120;
/** The model's own limits, as an owner who knew them would set them. */
const MATCHING_PROFILE = { ...DEFAULT_PROFILE, softest: 25, repeatGapMs: 60, keysAtOnce: 16 };

const collections = {};
beforeAll(async () => {
  collections.catalog = (await builtCatalog()).map(({ record, bytes }) => [
    record.catalogId,
    bytes,
  ]);
  const pianoFiles = ['asap', 'supra', 'vienna4x22'].flatMap((name) => {
    const folder = outsideData(`midi-corpus/${name}`);
    const files = readdirSync(folder).filter((file) => file.endsWith('.mid'));
    return files.map((file) => [file, readFileSync(path.join(folder, file))]);
  });
  const wasPlayed = ([name]) => !/(_score|_raw)\.mid$/.test(name);
  collections.performances = pianoFiles.filter(wasPlayed);
  collections['score exports and raw roll scans'] = pianoFiles.filter((file) => !wasPlayed(file));
});

const played = (score, profile, volumePct) =>
  trace(score, { profile, volumePct, adjustments: AS_WRITTEN, actions: [] });

/** The baseline: every message but the drums' goes to channel 1, and velocities are scaled. */
const merged = (file, volumePct) =>
  file
    .filter(({ message }) => channelOf(message) !== DRUM_CHANNEL)
    .map(({ atMs, message }) => {
      const velocity = Math.max(1, Math.round((valueOf(message) * volumePct) / 100));
      const scaled = isStrike(message) ? withValue(message, velocity) : message;
      return { atMs, message: scaled & 0xf0ffff };
    });

/** For each way of sending a file, the times in the file at which each key sounds on the model. */
async function soundedByWay(name, score, file) {
  async function ours(profile, volumePct) {
    const log = await played(score, profile, volumePct);
    expect(pianoOf(log).held(), name).toEqual([]);
    const shiftMs = log.find(({ message }) => isStrike(message)).atMs - score.firstNoteMs;
    return soundedStrikes(log).map((timesMs) => timesMs.map((ms) => ms - shiftMs));
  }
  return {
    'as written': soundedStrikes(file),
    merged: soundedStrikes(merged(file, 100)),
    'default settings': await ours(DEFAULT_PROFILE, 100),
    'merged at 40%': soundedStrikes(merged(file, 40)),
    'default settings at 40%': await ours(DEFAULT_PROFILE, 40),
    'Player piano at 40%': await ours(STARTING_POINTS['player-piano'].profile, 40),
    'matching at 40%': await ours(MATCHING_PROFILE, 40),
  };
}

const isOffKeyboard = (key) => key < 21 || key > 108;

/** Why no setting could make this one of a file's strikes sound. */
function causeOfMiss({ atMs, message }, strikes) {
  const key = keyOf(message);
  if (isOffKeyboard(key)) return 'off the keyboard';
  // A note of velocity 1 is not meant to be heard, so the softest strike does not raise it.
  if (valueOf(message) === 1) return 'velocity 1';
  // A note that is off the keyboard is moved in by octaves, and may land on this key.
  const isOnKey = (other) => other === key || (isOffKeyboard(other) && (other - key) % 12 === 0);
  const isTooClose = (ms) =>
    Math.abs(ms) >= UNISON_MS && ms > -QUICKEST_REPEAT_MS && ms < SAME_STRIKE_MS;
  const isRepeat = strikes.some(
    (other) => isTooClose(other.atMs - atMs) && isOnKey(keyOf(other.message)),
  );
  return isRepeat ? 'repeated too soon' : 'unexplained';
}

test.each(['catalog', 'performances', 'score exports and raw roll scans'])(
  'conformance: set to the limits of a model solenoid piano, every playable strike of the %s sounds',
  async (collection) => {
    const counts = { unexplained: 0 };
    const count = (label) => (counts[label] = (counts[label] ?? 0) + 1);
    let written = 0;
    for (const [name, bytes] of collections[collection]) {
      const score = readScore(bytes);
      const file = Array.from(score.messages, (message, n) => ({
        message,
        atMs: score.timesMs[n],
      }));
      const ways = Object.entries(await soundedByWay(name, score, file));
      const strikes = file.filter(({ message }) => isStrike(message));
      written += strikes.length;
      for (const [key, ofKey] of groupBy(strikes, ({ message }) => keyOf(message))) {
        for (const [way, sounded] of ways) {
          for (const strike of ofKey) {
            const nearestMs = sounded[key][indexAt(sounded[key], strike.atMs - SAME_STRIKE_MS)];
            if (nearestMs <= strike.atMs + SAME_STRIKE_MS) count(way);
            else if (way === 'matching at 40%') count(causeOfMiss(strike, strikes));
          }
        }
      }
    }
    const share = ([label, n]) => `${label} ${((100 * n) / written).toFixed(3)}%`;
    const size = `${collections[collection].length} files, ${written} strikes`;
    console.log(`${collection}, ${size}:`, Object.entries(counts).map(share).sort().join(', '));
    expect(counts.unexplained / written).toBeLessThan(0.0001);
  },
);
