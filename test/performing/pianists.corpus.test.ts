import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';
import { outsideData } from '../support/outside-data';

/** Runs `npm run perform` on flat scores, and compares the results with pianists' recordings. */
function judged(...flags) {
  const judge = path.join(outsideData('pianists'), 'judge.mjs');
  const lines = execFileSync(process.execPath, [judge, ...flags], { encoding: 'utf8' });
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

// These lie just under the figures in docs/performance.md. Raise them when those rise.
test.each([
  [
    'with its period',
    [],
    { dynamics: 0.87, voicing: 1.03, rubato: 0.83, length: 0.79, pedal: 0.89, overall: 0.885 },
  ],
  [
    'with no period',
    ['--no-period'],
    { dynamics: 0.87, voicing: 1.03, rubato: 0.82, length: 0.78, pedal: 0.81, overall: 0.865 },
  ],
])('a score %s is played much as pianists play it', (_, flags, leastShares) => {
  const results = judged(...flags);
  expect(results.map(({ measure }) => measure)).toEqual(Object.keys(leastShares));
  for (const { measure, share, amount = 1 } of results) {
    expect(share, measure).toBeGreaterThanOrEqual(leastShares[measure]);
    expect(amount, measure).toBeGreaterThanOrEqual(0.6);
    expect(amount, measure).toBeLessThanOrEqual(1.3);
  }
});
