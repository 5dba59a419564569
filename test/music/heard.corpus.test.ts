import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { examinePath } from '../../dev/tools/examine-path';
import { parseOptions } from '../../dev/tools/trace/options';
import { trace } from '../../dev/tools/trace/trace';
import { channelStates } from '../support/general-midi';
import { outsideData } from '../support/outside-data';

const folder = outsideData('heard');
const cases = JSON.parse(readFileSync(path.join(folder, 'cases.json'), 'utf8'));
const WITHIN_MS = 5;

const isStrike = ({ kind, value }) => kind === 0x9 && value > 0;

/** What the instrument receives, timed from the first strike. */
async function heard(name, flags) {
  const { file, ...options } = parseOptions([path.join(folder, name), ...flags]);
  const { score, title } = await examinePath(file);
  const log = (await trace(score, options)).map(({ atMs, message }) => ({
    atMs,
    message,
    kind: message >> 20,
    channel: (message >> 16) & 0x0f,
    key: (message >> 8) & 0x7f,
    value: message & 0x7f,
  }));
  const firstMs = log.find(isStrike).atMs;
  return { title, log: log.map((event) => ({ ...event, atMs: event.atMs - firstMs })) };
}

const strikeAt = (log, [atMs, key]) =>
  log.find(
    (event) => isStrike(event) && event.key === key && Math.abs(event.atMs - atMs) <= WITHIN_MS,
  );

/** The longest stretch of a span during which the key and the sustain pedal are both up. */
function dampedMs(log, { key, fromMs, toMs }) {
  let [keyIsDown, pedalIsDown, longestMs] = [false, false, 0];
  log.forEach((event, index) => {
    if (event.kind <= 0x9 && event.key === key) keyIsDown = isStrike(event);
    if (event.kind === 0xb && event.key === 64) pedalIsDown = event.value >= 64;
    if (keyIsDown || pedalIsDown) return;
    const next = log
      .slice(index + 1)
      .find((later) =>
        isStrike(later)
          ? later.key === key
          : later.kind === 0xb && later.key === 64 && later.value >= 64,
      );
    longestMs = Math.max(
      longestMs,
      Math.min(next?.atMs ?? toMs, toMs) - Math.max(event.atMs, fromMs),
    );
  });
  return longestMs;
}

const CHECKS = {
  title: (title, played) => expect(played.title).toBe(title),
  strikes(strikes, { log }, { ignoreVelocityUpTo = 0 }) {
    const audible = log.filter((event) => isStrike(event) && event.value > ignoreVelocityUpTo);
    expect(strikes.filter((strike) => !strikeAt(audible, strike))).toEqual([]);
    expect(audible).toHaveLength(strikes.length);
  },
  softer(pairs, { log }) {
    for (const { strike, than, atMost, mayBeAbsent } of pairs) {
      const velocity = strikeAt(log, strike)?.value ?? (mayBeAbsent ? 0 : NaN);
      expect(velocity).toBeLessThanOrEqual(atMost * strikeAt(log, than).value);
    }
  },
  velocity(ranges, { log }) {
    for (const { strike, min, max } of ranges)
      expect(strikeAt(log, strike).value).to.be.within(min, max);
  },
  damped(spans, { log }) {
    for (const span of spans) expect(dampedMs(log, span)).toBeGreaterThanOrEqual(span.atLeastMs);
  },
  rings(spans, { log }) {
    for (const span of spans) expect(dampedMs(log, span)).toBe(0);
  },
  state(states, { log, before }) {
    for (const { key, is } of states) {
      const index = log.findIndex((event) => isStrike(event) && event.key === key);
      const messages = [...before, ...log.slice(0, index)].map(({ message }) => message);
      expect({ bendRange: channelStates(messages)[log[index].channel]['rpn 0 0'] }).toEqual(is);
    }
  },
};

test.each(cases)('$file: $trait', async ({ file, traceFlags, after, expected }) => {
  const played = await heard(file, traceFlags);
  const before = after ? (await heard(after, traceFlags)).log : [];
  const { ignoreVelocityUpTo, ...checks } = expected;
  for (const [check, value] of Object.entries(checks)) {
    CHECKS[check](value, { ...played, before }, { ignoreVelocityUpTo });
  }
});
