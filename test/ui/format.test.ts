import { expect, test } from 'vitest';
import { formatCount } from '../../src/runtime/counting';
import {
  formatDuration,
  formatPlayedAt,
  formatSize,
  formatTitle,
  formatTotalTime,
  spokenDuration,
} from '../../src/ui/format';

const HOUR_MS = 3_600_000;

test.each([
  [-5, '0:00', '0 seconds'],
  [59_999, '0:59', '59 seconds'],
  [61_000, '1:01', '1 minute 1 second'],
  [HOUR_MS + 123_000, '1:02:03', '62 minutes 3 seconds'],
  [25 * HOUR_MS, '25:00:00', '1,500 minutes 0 seconds'],
])('%i ms is shown as %s and spoken as %s', (durationMs, shown, spoken) => {
  expect([formatDuration(durationMs), spokenDuration(durationMs)]).toEqual([shown, spoken]);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_001, '1 MB'],
  [38_240_000, '38.2 MB'],
  [1_500_000_000, '1.5 GB'],
])('%i bytes is %s', (sizeBytes, shown) => {
  expect(formatSize(sizeBytes)).toBe(shown);
});

test('a play is always in the past, even one newer than the last look at the clock', () => {
  const playedAt = '2027-01-07T20:00:00.000Z';
  const after = (elapsedMs) => formatPlayedAt(playedAt, Date.parse(playedAt) + elapsedMs);
  expect(after(2 * HOUR_MS)).toBe('played 2 h ago');
  expect(after(72 * HOUR_MS)).toBe('played 3 days ago');
  expect(after(-20_000)).toBe('played a moment ago');
});

test('counts agree with their nouns', () => {
  const counts = [0, 1, 10_000].map((count) => formatCount(count, 'song'));
  expect(counts).toEqual(['0 songs', '1 song', '10,000 songs']);
});

test('a title never breaks between a catalogue and its number', () => {
  const tied = formatTitle('Sonata Op. 27 No. 2, K. 545, BWV 772 in 3 parts');
  expect(tied.replaceAll('\u00A0', '~')).toBe('Sonata Op.~27 No.~2, K.~545, BWV~772 in 3 parts');
});

test.each([
  [10_000, '1 min'],
  [59.6 * 60_000, '1 h'],
  [200 * 60_000, '3 h 20 min'],
])('a total of %i ms reads %s', (totalMs, text) => {
  expect(formatTotalTime(totalMs)).toBe(text.replaceAll(' ', '\u00A0'));
});
