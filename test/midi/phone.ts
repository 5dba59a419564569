import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { scoreSession } from '../../dev/simulation/score-session';
import { StallingClock } from '../../dev/simulation/stalling-clock';
import { readScore } from '../../src/music/read-score';
import { createMidiPort } from '../../src/platform/phone/midi/midi-port';
import { FakeMidiModule } from '../support/fake-midi-module';
import { midiFile, note, pedalDown, pedalUp } from '../support/midi-file';
import { pianoOf } from '../support/piano';

export const SYSTEMS = ['ios', 'android'];
export const EVERY_WAY = SYSTEMS.flatMap((os) =>
  ['usb', 'bluetooth', 'network'].map((transport) => [os, transport]),
);

/** The phone's real TypeScript side, on a simulated clock, over a fake of the native module. */
export class Phone {
  clock = new ManualClock();
  jsClock = new StallingClock(this.clock);
  /** What Android has granted, and how the listener answers its prompt. */
  permission = { isGranted: true, answer: true, askedCount: 0 };
  drops = [];
  #appState = createStore(() => ({ inForeground: true }));

  constructor(os) {
    this.native = new FakeMidiModule(os, this.clock);
    this.piano = pianoOf(this.native.sent, this.clock);
    this.midi = createMidiPort({
      os,
      native: this.native,
      clock: this.jsClock,
      appState: this.#appState,
      isAllowed: async (_, { ask }) => {
        const { permission } = this;
        if (ask && !permission.isGranted) {
          permission.askedCount++;
          permission.isGranted = permission.answer;
        }
        return permission.isGranted;
      },
    });
  }

  wait = (ms) => this.clock.advance(ms);
  listed = () => this.midi.discovery.getState().destinations;
  problems = () => this.midi.discovery.getState().problems;

  lock = () => this.#appState.setState({ inForeground: false });

  async comeToForeground() {
    this.#appState.setState({ inForeground: true });
    await this.wait(0);
  }

  /** The destination under which the Output screen would show the instrument. */
  async find({ transport, name }) {
    await this.midi.open();
    const stop = transport === 'usb' ? undefined : this.midi.search(transport);
    await this.wait(0);
    const destination = this.listed().find((each) => each.name === name);
    stop?.();
    return destination;
  }

  /** Resolves to the connection, or to the reason why it failed. */
  connect(destination, signal = new AbortController().signal) {
    const onDrop = (silentForMs) => this.drops.push(silentForMs);
    return this.midi.connect(destination, { signal, onDrop }).catch((error) => error.reason);
  }

  /** Adds the real playback session, and starts connecting it to `destination`. */
  choose(destination) {
    const { session, link, remembered, settings, play } = scoreSession(this.midi, this.jsClock);
    Object.assign(this, {
      session,
      link,
      settings,
      play: (...music) => play(readScore(midiFile(...music))),
      setVolume: (pianoVolumePct) => remembered.update(destination.id, { pianoVolumePct }),
      status: () => link.state.getState().status,
    });
    void session.router.chooseInstrument(destination);
  }
}

export async function phoneWith(os, transport, traits = {}) {
  const phone = new Phone(os);
  const instrument = phone.native.add(transport, 'Piano', traits);
  return Object.assign(phone, { instrument, destination: await phone.find(instrument) });
}

/** Ten notes a second over two octaves, so that keys are often struck again, with much pedal. */
export function busyMusic(seconds, seed = 1) {
  const shapes = fc.tuple(fc.integer({ min: 48, max: 72 }), fc.integer({ min: 30, max: 900 }));
  const notes = fc
    .sample(shapes, { seed, numRuns: seconds * 10, unbiased: true })
    .map(([key, forMs], index) => note(key, { atMs: index * 97, forMs }));
  const pedals = Array.from({ length: Math.floor(seconds / 3) }, (_, index) => [
    pedalDown({ atMs: index * 3000 + 10, pedal: [64, 64, 66, 67][index % 4] }),
    pedalUp({ atMs: index * 3000 + 1300, pedal: [64, 64, 66, 67][index % 4] }),
  ]);
  return [notes, pedals];
}
