import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { trace } from '../../dev/trace/trace';
import { AS_WRITTEN } from '../../src/music/arrangement';
import { isStrike, keyOf } from '../../src/music/message';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { builtCatalog } from '../support/built-catalog';
import { outsideData } from '../support/outside-data';
import { pianoOf } from '../support/piano';
import { soundedStrikes } from './solenoid-piano';

/** Two hands on one key are heard as one strike, which then counts for both. */
const SAME_STRIKE_MS = 30;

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

test('every catalog entry plays through the real player and leaves nothing down', async () => {
  for (const [name, bytes] of collections.catalog) {
    const log = await played(readScore(bytes), DEFAULT_PROFILE, 100);
    const struck = log.some(({ message }) => isStrike(message));
    expect([name, struck, pianoOf(log).held()]).toEqual([name, true, []]);
  }
});

test.each(['catalog', 'performances', 'score exports and raw roll scans'])(
  'on a model solenoid piano at Piano Volume 40, every playable strike of the %s sounds',
  async (collection) => {
    const matching = { ...DEFAULT_PROFILE, softest: 25, repeatGapMs: 60, keysAtOnce: 16 };
    const counts = { written: 0, asWritten: 0, ours: 0, tooSoon: 0, offKeyboard: 0, other: 0 };
    for (const [, bytes] of collections[collection]) {
      const score = readScore(bytes);
      const file = Array.from(score.messages, (message, n) => ({
        message,
        atMs: score.timesMs[n],
      }));
      const log = await played(score, matching, 40);
      const shiftMs = log.find(({ message }) => isStrike(message)).atMs - score.firstNoteMs;
      const [asWritten, ours] = [soundedStrikes(file), soundedStrikes(log)];
      const earlierMs = Array.from({ length: 128 }, () => []);
      for (const { atMs, message } of file.filter((event) => isStrike(event.message))) {
        const key = keyOf(message);
        const soundsIn = (strikes, dueMs) =>
          strikes[key].some((ms) => Math.abs(ms - dueMs) <= SAME_STRIKE_MS);
        counts.written++;
        if (soundsIn(asWritten, atMs)) counts.asWritten++;
        const sinceMs = atMs - earlierMs[key].findLast((ms) => atMs - ms > SAME_STRIKE_MS);
        if (soundsIn(ours, atMs + shiftMs)) counts.ours++;
        else if (key < 21 || key > 108) counts.offKeyboard++;
        // A note keeps half its length, so a key that needs 60 ms to rise repeats in no less than 120.
        else counts[sinceMs < 120 ? 'tooSoon' : 'other']++;
        earlierMs[key].push(atMs);
      }
    }
    const share = ([name, count]) => `${name} ${((100 * count) / counts.written).toFixed(3)}%`;
    console.log(
      collection,
      collections[collection].length,
      'files',
      counts.written,
      'strikes:',
      Object.entries(counts).slice(1).map(share).join(', '),
    );
    expect(counts.other / counts.written).toBeLessThan(0.0001);
  },
);
