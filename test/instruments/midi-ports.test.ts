import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { RecordingInstrument } from '../../dev/simulation/recording-instrument';
import { PIANO } from '../../dev/simulation/rig';
import { noteOff, noteOn } from '../../src/music/message';
import { webMidi } from '../../src/platform/browser/midi/web-midi';
import { midiPortContract } from '../contracts/midi-port';
import { fakeWebMidi } from '../support/fake-web-midi';

let clock;
beforeEach(() => {
  clock = new ManualClock();
  vi.stubGlobal('addEventListener', () => undefined);
});

const subjectOf = (midi, setPlugged, sent) => ({
  midi,
  plug: () => setPlugged(true),
  unplug: () => setPlugged(false),
  wait: (ms) => clock.advance(ms),
  sent: () => sent,
});

describe('the simulated instrument', () => {
  test.each(midiPortContract)('$name', ({ run }) => {
    const instrument = new RecordingInstrument(PIANO, clock);
    return run(subjectOf(instrument, (powered) => instrument.setPower(powered), instrument.log));
  });
});

describe('Web MIDI', () => {
  const { signal } = new AbortController();

  test.each(midiPortContract)('$name', ({ run }) => {
    const host = fakeWebMidi('Disklavier', () => clock.nowMs());
    return run(subjectOf(webMidi(clock, host), host.setPlugged, host.sent));
  });

  async function openQueue() {
    const host = fakeWebMidi('Disklavier', () => clock.nowMs());
    const midi = webMidi(clock, host);
    await midi.open();
    const { queue } = await midi.connect(midi.discovery.getState().destinations[0], { signal });
    const enqueue = (events) => queue.enqueue({ events, fedUntilMs: 4000, failsafe: [] });
    return { queue, enqueue, sent: host.sent };
  }

  test.each([0, 50, 51])(
    'a release %i ms on is stamped ahead, and after a strike at 50',
    async (ms) => {
      const { queue, enqueue, sent } = await openQueue();
      enqueue([{ atMs: 50, message: noteOn(0, 60, 64) }]);
      await clock.advance(ms);
      queue.cancel();
      queue.release([noteOff(0, 60)]);
      expect(sent[0].atMs).toBe(50);
      expect(sent[1].atMs).toBeGreaterThan(Math.max(50, ms));
      expect(sent[1].atMs).toBeLessThan(55);
    },
  );

  test('a flood of messages is stamped no faster than a cable carries it', async () => {
    const { enqueue, sent } = await openQueue();
    const flood = Array(2000).fill({ atMs: 50, message: noteOff(0, 60) });
    enqueue([...flood, { atMs: 80, message: noteOn(0, 60, 64) }]);
    // The last goes 95 ms before the cable is through with it.
    expect(sent.at(-1).atMs).toBeCloseTo(50 + 2001 * 0.96 - 95);
  });

  test('an instrument that is unplugged as it opens is not connected', async () => {
    const host = fakeWebMidi('Disklavier');
    const midi = webMidi(clock, host);
    await midi.open();
    const connecting = midi.connect(midi.discovery.getState().destinations[0], { signal });
    host.setPlugged(false);
    await expect(connecting).rejects.toMatchObject({ reason: 'instrument-unreachable' });
  });

  test('an instrument does not take the place of its unplugged twin', async () => {
    const twins = [1, 2].map((id) => ({ id, name: 'USB MIDI', state: 'connected' }));
    const access = { outputs: new Map(twins.entries()) };
    const midi = webMidi(clock, { requestMIDIAccess: async () => access });
    await midi.open();
    twins[0].state = 'disconnected';
    access.onstatechange();
    expect(midi.discovery.getState().destinations).toMatchObject([{ id: 'USB MIDI (2)' }]);
  });

  const refusing = (name) => ({
    requestMIDIAccess: () => Promise.reject(new DOMException('', name)),
  });
  test.each([
    ['midi-unsupported', {}],
    ['midi-unsupported', refusing('InvalidStateError')],
    ['midi-denied', refusing('NotAllowedError')],
  ])('says %s', async (problem, host) => {
    const midi = webMidi(clock, host);
    await midi.open();
    expect(midi.discovery.getState().problems).toEqual([problem]);
  });
});
