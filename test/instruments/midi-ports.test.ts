import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { RecordingInstrument } from '../../dev/simulation/recording-instrument';
import { PIANO } from '../../dev/simulation/rig';
import { webMidi } from '../../src/platform/browser/web-midi';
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
  test.each(midiPortContract)('$name', ({ run }) => {
    const host = fakeWebMidi('Disklavier', () => clock.nowMs());
    return run(subjectOf(webMidi(clock, host), host.setPlugged, host.sent));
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
