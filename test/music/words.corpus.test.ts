import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readScore } from '../../src/music/read-score';
import { wordsOf } from '../../src/music/words/words';
import { outsideData } from '../support/outside-data';

const linesOf = (file) => wordsOf(readScore(readFileSync(outsideData(file))));

test.each([
  ['midi-corpus/dmidiplayer/twinkle.kar', 12, 'Twinkle, Twinkle little star;'],
  ['midi-corpus/dmidiplayer/Negra_Sombra.kar', 22, 'Cando penso que te fuches,'],
  ['midi-corpus/dmidiplayer/Schubert_Standchen.mid', 26, 'Leise flehen meine Lieder'],
  [
    'mutopia/ftp/SullivanA/Constance_28_2/Constance_28_2.mid',
    8,
    "I've found a Friend; O such a Friend!",
  ],
])('%s has %i lines', (file, count, first) => {
  const lines = linesOf(file);
  expect(lines).toHaveLength(count);
  expect(lines[0].text).toBe(first);
});

test.each(['piano-midi/midis', 'midi-corpus/supra'])(
  'the remarks in %s are not words',
  (folder) => {
    const files = readdirSync(outsideData(folder), { recursive: true }).filter((it) =>
      it.endsWith('.mid'),
    );
    expect(files).not.toEqual([]);
    expect(files.filter((file) => linesOf(`${folder}/${file}`).length > 0)).toEqual([]);
  },
);
