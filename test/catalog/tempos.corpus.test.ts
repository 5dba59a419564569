import { expect, test } from 'vitest';
import { trace } from '../../dev/tools/trace/trace';
import { MISSING_TEMPOS, WRONG_TEMPOS } from '../../publish/catalog/sources/mutopia/known-tempos';
import { motionOf } from '../../publish/catalog/sources/mutopia/tempo';
import { isNamedBy } from '../../publish/catalog/title';
import { surnameOf } from '../../src/catalog/order';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { DEFAULT_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { groupBy } from '../../src/runtime/grouping';
import { soundedStrikes } from '../playback/solenoid-piano';
import { builtCatalog } from '../support/built-catalog';
import { pianoOf } from '../support/piano';

const catalog = await builtCatalog();
const scores = catalog.filter(({ record }) => record.catalogId.startsWith('mutopia-'));

test('each known tempo names an entry that needs it', () => {
  for (const [surname, pieces] of [MISSING_TEMPOS, WRONG_TEMPOS].flatMap(Object.entries)) {
    for (const [words, tempos] of Object.entries(pieces)) {
      const named = scores
        .filter(
          ({ record }) => surnameOf(record.composer) === surname && isNamedBy(record.title, words),
        )
        .filter(({ bytes }) => motionOf(bytes).firstTempo === (tempos[0] ?? 60));
      const music = new Set(named.map(({ record }) => record.versionOf ?? record.catalogId));
      expect.soft(music.size, `${surname}, ${words}`).toBe(1);
    }
  }
});

test('a score moves within 30% of the pace of a performance of the same notes', () => {
  const byId = new Map(catalog.map(({ record }) => [record.catalogId, record]));
  const byPerformance = groupBy(scores, ({ record }) => record.versionOf);
  // Several scores under one performance are its sections, each with a pace of its own.
  const pairs = [...byPerformance].filter(
    ([id, { length }]) => id?.startsWith('piano-midi-') && length === 1,
  );
  expect(pairs.length).toBeGreaterThan(80);
  for (const [id, [{ record }]] of pairs) {
    const ratio = record.notesPerSecond / byId.get(id).notesPerSecond;
    expect.soft(Math.max(ratio, 1 / ratio), record.title).toBeLessThan(1.3);
  }
});

test('a model solenoid piano keeps up with every suggested tempo', async () => {
  const profile = { ...DEFAULT_PROFILE, softest: 25, repeatGapMs: 60, keysAtOnce: 16 };
  async function sounded({ record, bytes }, tempoPct) {
    const adjustments = { ...AS_WRITTEN, tempoPct };
    const log = await trace(readScore(bytes), { profile, volumePct: 40, adjustments, actions: [] });
    expect(pianoOf(log).held(), record.title).toEqual([]);
    return soundedStrikes(log).flat().length;
  }
  const quickened = scores.filter(({ record }) => record.suggestedTempoPct > 100);
  expect(quickened.length).toBeGreaterThan(200);
  for (const piece of quickened) {
    const share =
      (await sounded(piece, piece.record.suggestedTempoPct)) / (await sounded(piece, 100));
    expect.soft(share, piece.record.title).toBeGreaterThan(0.99);
  }
});
