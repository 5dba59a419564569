import { expect } from 'chai';
import { noteOff, noteOn } from '../../src/music/message';

// A subject is `{ queue, wait(ms), sent() }`: `wait` lets that much of the queue's time pass, and
// `sent` lists the `{ message, atMs }` handed to the system so far. Events lie so far apart that a
// subject on a real, busy clock passes too.

const [C_ON, C_OFF] = [noteOn(0, 60, 80), noteOff(0, 60)];
const [E_ON, E_OFF] = [noteOn(0, 64, 80), noteOff(0, 64)];
const FAR_MS = 60_000;

function feed(queue, events, fedForMs = FAR_MS * 2, failsafe = [C_OFF, E_OFF]) {
  const nowMs = queue.nowMs();
  queue.enqueue({
    events: events.map(([inMs, message]) => ({ atMs: nowMs + inMs, message })),
    fedUntilMs: nowMs + fedForMs,
    failsafe,
  });
}

/** The messages sent, once there are `count` of them or two seconds have passed. */
async function messagesSent({ wait, sent }, count) {
  for (let tries = 0; tries < 100 && sent().length < count; tries++) await wait(20);
  return sent().map(({ message }) => message);
}

export const timedQueueContract = [
  {
    name: 'commits what is near in order, with its spacing, and holds back what is far',
    async run(subject) {
      feed(subject.queue, [
        [70, C_ON],
        [90, E_ON],
        [FAR_MS, C_OFF],
      ]);
      expect(await messagesSent(subject, 2)).to.eql([C_ON, E_ON]);
      const [first, second] = subject.sent();
      expect(second.atMs - first.atMs).to.be.closeTo(20, 0.1);
    },
  },
  {
    name: 'cancel counts what was committed since the last cancel',
    async run(subject) {
      feed(subject.queue, [[50, C_ON]]);
      feed(subject.queue, [
        [60, E_ON],
        [FAR_MS, C_OFF],
      ]);
      await messagesSent(subject, 2);
      expect(subject.queue.cancel()).to.equal(2);
      expect(subject.queue.cancel()).to.equal(0);
    },
  },
  {
    name: 'what is cancelled is never sent',
    async run(subject) {
      feed(subject.queue, [[600, C_ON]]);
      expect(subject.queue.cancel()).to.equal(0);
      await subject.wait(700);
      expect(subject.sent()).to.eql([]);
    },
  },
  {
    name: 'a release follows every committed strike, and no cancel takes it back',
    async run(subject) {
      feed(subject.queue, [[95, C_ON]]);
      await messagesSent(subject, 1);
      subject.queue.cancel();
      subject.queue.release([C_OFF]);
      subject.queue.cancel();
      expect(await messagesSent(subject, 2)).to.eql([C_ON, C_OFF]);
      const [strike, release] = subject.sent();
      expect(release.atMs).to.be.at.least(strike.atMs);
    },
  },
  {
    name: 'lifts the keys by itself, once, when the feeding stops',
    async run(subject) {
      feed(subject.queue, [[50, C_ON]], 200, [C_OFF]);
      await messagesSent(subject, 2);
      await subject.wait(300);
      expect(await messagesSent(subject, 2)).to.eql([C_ON, C_OFF]);
    },
  },
  {
    name: 'a cancel leaves the failsafe armed',
    async run(subject) {
      feed(subject.queue, [], 200, [C_OFF]);
      subject.queue.cancel();
      expect(await messagesSent(subject, 1)).to.eql([C_OFF]);
    },
  },
  {
    name: 'a release disarms the failsafe',
    async run(subject) {
      feed(subject.queue, [], 500, [C_OFF]);
      subject.queue.cancel();
      subject.queue.release([E_OFF]);
      await subject.wait(600);
      expect(await messagesSent(subject, 1)).to.eql([E_OFF]);
    },
  },
];
