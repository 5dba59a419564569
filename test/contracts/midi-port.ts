import { expect } from 'chai';
import { noteOff } from '../../src/music/message';

// A subject is `{ midi, plug(), unplug(), wait(ms), sent() }`: a port with one wired instrument,
// plugged in at first. `sent` lists the `{ message, atMs }` handed to the system so far.

async function connected({ midi, wait }) {
  await midi.open();
  await wait(10);
  const [destination] = midi.discovery.getState().destinations;
  const drops = [];
  const options = { signal: new AbortController().signal, onDrop: (ms) => drops.push(ms) };
  const connect = () => midi.connect(destination, { ...options });
  return { destination, drops, connect, connection: await connect() };
}

export const midiPortContract = [
  {
    name: 'lists an instrument under the same id after it is plugged in again',
    async run({ midi, plug, unplug, wait }) {
      await midi.open();
      await midi.open();
      await wait(10);
      const before = midi.discovery.getState();
      expect(before.destinations).to.have.length(1);
      expect(before.problems).to.eql([]);
      unplug();
      await wait(10);
      expect(midi.discovery.getState().destinations).to.eql([]);
      plug();
      await wait(10);
      expect(midi.discovery.getState().destinations).to.eql(before.destinations);
    },
  },
  {
    name: 'a connection carries messages',
    async run(subject) {
      const { connection } = await connected(subject);
      connection.queue.release([noteOff(0, 60)]);
      await subject.wait(10);
      expect(subject.sent().map(({ message }) => message)).to.eql([noteOff(0, 60)]);
    },
  },
  {
    name: 'reports a drop once, and the dead connection still takes every call',
    async run(subject) {
      const { connection, drops } = await connected(subject);
      for (const step of [subject.unplug, subject.plug, subject.unplug]) {
        step();
        await subject.wait(10);
      }
      expect(Number.isFinite(connection.queue.nowMs())).to.equal(true);
      expect(connection.queue.cancel()).to.equal(0);
      connection.queue.release([noteOff(0, 60)]);
      connection.close();
      expect(drops).to.have.length(1);
    },
  },
  {
    name: 'reports no drop after close',
    async run(subject) {
      const { connection, drops } = await connected(subject);
      connection.close();
      subject.unplug();
      await subject.wait(10);
      expect(drops).to.eql([]);
    },
  },
  {
    name: 'refuses an absent instrument, and connects once it is back',
    async run(subject) {
      const { connection, connect } = await connected(subject);
      connection.close();
      subject.unplug();
      await subject.wait(10);
      expect(await connect().catch((error) => error.reason)).to.equal('instrument-unreachable');
      subject.plug();
      await subject.wait(10);
      expect(await connect()).to.have.property('queue');
    },
  },
];
