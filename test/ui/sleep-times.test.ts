import { expect, test } from 'vitest';
import {
  comingQuarterHours,
  formatTimeLeft,
  QUARTER_HOUR_MS,
} from '../../src/ui/player/sleep/sleep-times';

/** The first time on offer and those an hour apart after it, as a wall clock reads them. */
function offered(timeZone, now) {
  const nowMs = Date.parse(now);
  return [0, 4, 8, 12].map((steps) => {
    const atMs = (comingQuarterHours(nowMs).min + steps) * QUARTER_HOUR_MS;
    return `${new Date(atMs).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' })} in ${formatTimeLeft(atMs - nowMs)}`;
  });
}

test.each([
  ['midnight', 'Asia/Kathmandu', '2027-01-08T22:50+05:45', '23:00 00:00 01:00 02:00'],
  [
    'the clocks going forward',
    'America/New_York',
    '2027-03-13T23:50-05:00',
    '00:00 01:00 03:00 04:00',
  ],
  [
    'the clocks going back',
    'America/New_York',
    '2027-11-06T23:50-04:00',
    '00:00 01:00 01:00 02:00',
  ],
])('the times of day run on across %s', (_, zone, now, times) => {
  const waits = ['10 min', '1 h 10 min', '2 h 10 min', '3 h 10 min'];
  expect(offered(zone, now)).toEqual(times.split(' ').map((time, at) => `${time} in ${waits[at]}`));
});

test('every time on offer is still to come, and they span a day', () => {
  const nowMs = Date.parse('2027-01-08T21:00Z');
  const { min, max } = comingQuarterHours(nowMs);
  const left = [min, max].map((quarter) => formatTimeLeft(quarter * QUARTER_HOUR_MS - nowMs));
  expect(left).toEqual(['15 min', '24 h']);
});

test.each([
  ['21:29', '22:00'],
  ['21:40', '23:00'],
])('at %s the suggested time is %s', (now, time) => {
  const { suggested } = comingQuarterHours(Date.parse(`2027-01-08T${now}`));
  expect(suggested * QUARTER_HOUR_MS).toBe(Date.parse(`2027-01-08T${time}`));
});
