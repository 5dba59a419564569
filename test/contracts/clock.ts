import { expect } from 'chai';
import { sleep } from '../../src/runtime/clock';

// A subject is `{ clock, finish(work) }`. `finish` lets time pass until the promise has settled.

/** Real timers count whole milliseconds. */
const ROUNDING_MS = 1;

export const clockContract = [
  {
    name: 'a task runs once, and not before its time',
    async run({ clock, finish }) {
      const startMs = clock.nowMs();
      const waitsMs = [];
      clock.after(40, () => waitsMs.push(clock.nowMs() - startMs));
      await finish(sleep(clock, 150));
      expect(waitsMs).to.have.length(1);
      expect(waitsMs[0]).to.be.at.least(40 - ROUNDING_MS);
    },
  },
  {
    name: 'a task that is due already still waits for its turn',
    async run({ clock, finish }) {
      const ran = [];
      clock.after(0, () => ran.push('now'));
      clock.after(-50, () => ran.push('overdue'));
      await Promise.resolve();
      expect(ran).to.deep.equal([]);
      await finish(sleep(clock, 30));
      expect(ran).to.deep.equal(['now', 'overdue']);
    },
  },
  {
    name: 'a long wait does not hold up a short one that is asked for later',
    async run({ clock, finish }) {
      let ran = false;
      const cancel = clock.after(3_600_000, () => (ran = true));
      await finish(sleep(clock, 10));
      cancel();
      expect(ran).to.equal(false);
    },
  },
  {
    name: 'a cancelled task never runs, even if it fell due with the one that cancels it',
    async run({ clock, finish }) {
      const ran = [];
      const cancelFirst = clock.after(10, () => ran.push('first'));
      clock.after(20, () => cancelSecond());
      const cancelSecond = clock.after(20, () => ran.push('second'));
      clock.after(20, () => ran.push('third'));
      cancelFirst();
      cancelFirst();
      await finish(sleep(clock, 60));
      expect(ran).to.deep.equal(['third']);
    },
  },
  {
    name: "a task's promises run before the next task",
    async run({ clock, finish }) {
      const ran = [];
      sleep(clock, 10).then(() => ran.push('promise'));
      clock.after(10, () => ran.push('task'));
      await finish(sleep(clock, 40));
      expect(ran).to.deep.equal(['promise', 'task']);
    },
  },
];
