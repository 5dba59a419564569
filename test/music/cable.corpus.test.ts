import { expect, test } from 'vitest';
import { parseOptions } from '../../dev/tools/trace/options';
import { trace } from '../../dev/tools/trace/trace';
import { arrange } from '../../src/music/arrange';
import { readScore } from '../../src/music/read-score';
import { Failure } from '../../src/runtime/failure';
import { cableBacklogMs } from '../support/cable';
import { filesOf } from './collections';

const logOf = ({ timesMs, messages }, speed = 1) =>
  Array.from(messages, (message, index) => ({ message, atMs: timesMs[index] / speed }));

function playableScores(collection) {
  return filesOf(collection).flatMap(([name, bytes]) => {
    try {
      return [[name, readScore(bytes)]];
    } catch (error) {
      if (error instanceof Failure) return [];
      throw error;
    }
  });
}

/** Where the file has its forty events in the shortest time. */
function densestMs({ timesMs }) {
  let densest = 0;
  for (let index = 0; index + 40 < timesMs.length; index++) {
    const spanMs = (first) => timesMs[first + 40] - timesMs[first];
    if (spanMs(index) <= spanMs(densest)) densest = index;
  }
  return Math.floor(timesMs[densest]);
}

test.each([
  ['midi-corpus', ['', '--instrument general-midi', '--band speakers']],
  ['mutopia', ['', '--instrument general-midi']],
  ['piano-midi', ['', '--instrument general-midi']],
])('no file of %s puts a cable 100 ms behind', async (collection, instruments) => {
  const worst = { written: 0, arranged: 0, 'at 400%': 0, 'with a seek, Pause and Stop': 0 };
  const note = (what, name, log) => {
    worst[what] = Math.max(worst[what], Math.round(cableBacklogMs(log)));
    if (what !== 'written') expect(worst[what], `${name}, ${what}`).toBeLessThan(100);
  };
  const scores = playableScores(collection);
  expect(scores.length).toBeGreaterThan(100);

  for (const [name, score] of scores) {
    note('written', name, logOf(score));
    const actions = [`1000:seek=${densestMs(score)}`, '1500:pause', '1510:play', '2200:stop'];
    for (const instrument of instruments) {
      const flags = `${instrument} --at ${actions.join(' --at ')}`.trim().split(' ');
      const options = parseOptions([name, ...flags]);
      const arrangedAt = (tempoPct) =>
        arrange(score, options.profile, { ...options.adjustments, tempoPct });
      note('arranged', name, logOf(arrangedAt(100)));
      note('at 400%', name, logOf(arrangedAt(400), 4));
      note('with a seek, Pause and Stop', name, await trace(score, options));
    }
  }
  console.log(collection, scores.length, 'files, worst backlog in ms:', JSON.stringify(worst));
});
