import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { AS_WRITTEN } from '../../src/music/adjustments';
import { arrange } from '../../src/music/arrange';
import { isStrike, keyOf, valueOf } from '../../src/music/message';
import { DEVICE_SOUND_PROFILE } from '../../src/music/profile';
import { readScore } from '../../src/music/read-score';
import { loudnessOf } from '../../src/sampler/voicing';
import { levelOf, peakOf } from '../support/measure-sound';
import { outsideData } from '../support/outside-data';
import { renderFile, withRenderer } from '../support/render-in-chromium';

const corpus = outsideData('midi-corpus');

/** The moment at which a file's strikes have piled up the most energy. */
function climaxOf(file) {
  const midi = new Uint8Array(readFileSync(path.join(corpus, file)));
  const { timesMs, messages } = arrange(readScore(midi), DEVICE_SOUND_PROFILE, AS_WRITTEN);
  let climax = { file, midi, energy: 0, atMs: 0 };
  let energy = 0;
  messages.forEach((message, index) => {
    energy *= Math.exp(((timesMs[index - 1] ?? 0) - timesMs[index]) / 500);
    if (isStrike(message)) energy += loudnessOf(keyOf(message), valueOf(message), 0) ** 2;
    if (energy > climax.energy) climax = { file, midi, energy, atMs: timesMs[index] };
  });
  return climax;
}

const loudestFirst = Object.entries(JSON.parse(readFileSync(path.join(corpus, 'expected.json'))))
  .filter(([, { verdict }]) => verdict === 'play')
  .map(([file]) => climaxOf(file))
  .sort((a, b) => b.energy - a.energy);

test.each([
  ['concert performance', 'asap/'],
  ['piano roll', 'supra/'],
  ['file of any kind', ''],
])('the loudest %s does not clip on either sound', async (_, folder) => {
  const { midi, atMs } = loudestFirst.find(
    ({ file }) => file.startsWith(folder) && !file.includes('score'),
  );
  await withRenderer(async (page) => {
    for (const sound of ['builtin', 'grand']) {
      const heard = await renderFile(page, midi, {
        sound,
        fromMs: Math.max(0, atMs - 10_000),
        durationMs: 15_000,
      });
      expect(levelOf(heard)).toBeGreaterThan(-30);
      expect(peakOf(heard)).toBeLessThan(1);
    }
  });
});
