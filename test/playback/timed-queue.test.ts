import { expect, test } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { StallingClock } from '../../dev/simulation/stalling-clock';
import { noteOn } from '../../src/music/message';
import { LOOK_AHEAD_MS } from '../../src/playback/output';
import { createTimedQueue } from '../../src/playback/timed-queue';
import { timedQueueContract } from '../contracts/timed-queue';

function subject() {
  const clock = new ManualClock();
  const thread = new StallingClock(clock);
  const sent = [];
  const queue = createTimedQueue(thread, (message, atMs) =>
    sent.push({ message, atMs, sentAtMs: clock.nowMs() }),
  );
  return { queue, thread, wait: (ms) => clock.advance(ms), sent: () => sent };
}

function feedEvery200Ms(queue) {
  const events = [200, 400, 600, 800].map((atMs) => ({ atMs, message: noteOn(0, 60, 64) }));
  queue.enqueue({ events, fedUntilMs: 4000, failsafe: [] });
}

test.each(timedQueueContract)('$name', ({ run }) => run(subject()));

test('commits each event one look-ahead early', async () => {
  const { queue, wait, sent } = subject();
  feedEvery200Ms(queue);
  await wait(1000);
  expect(sent().map(({ atMs, sentAtMs }) => atMs - sentAtMs)).toEqual(Array(4).fill(LOOK_AHEAD_MS));
});

test('a one-second stall of its own thread shifts the timeline and sends no burst', async () => {
  const { queue, thread, wait, sent } = subject();
  feedEvery200Ms(queue);
  await wait(250);
  thread.stall(1000);
  await wait(2000);
  expect(sent().map(({ atMs }) => atMs)).toEqual([200, 1250, 1450, 1650]);
  expect(queue.nowMs()).toBe(1400);
});
