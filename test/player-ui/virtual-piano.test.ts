import { expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { SimulatedInstrument } from '../../dev/simulation/simulated-instrument';
import { describeHeld, describeMessage } from '../../dev/virtual-piano/describe';
import { soundingChannels, withVirtualPiano } from '../../dev/virtual-piano/virtual-piano';
import {
  ALL_NOTES_OFF,
  controlChange,
  noteOff,
  noteOn,
  SUSTAIN_PEDAL,
} from '../../src/music/message';
import { FakeMixer } from '../support/fake-mixer';

async function connected() {
  const clock = new ManualClock();
  const mixer = new FakeMixer(clock);
  const real = new SimulatedInstrument(
    { id: 'u', name: 'Upright', transport: 'midi' },
    clock,
    vi.fn(),
  );
  const { midi, piano } = withVirtualPiano(real, clock, mixer);
  const listed = () => midi.discovery.getState().destinations;
  const onDrop = vi.fn();
  const { queue } = await midi.connect(listed()[1], {
    signal: new AbortController().signal,
    onDrop,
  });
  await clock.advance(1000);
  const sendIn = (delayMs, ...messages) =>
    queue.enqueue({
      events: messages.map((message) => ({ message, atMs: queue.nowMs() + delayMs })),
      fedUntilMs: queue.nowMs() + 60_000,
      failsafe: [],
    });
  const held = () => describeHeld(piano.state.getState());
  const monitor = () => piano.state.getState().received.map(describeMessage);
  return { clock, mixer, piano, listed, onDrop, sendIn, held, monitor };
}

test('it obeys notes and pedals on channel 1 when they fall due, and only logs the rest', async () => {
  const { clock, mixer, sendIn, held, monitor } = await connected();
  sendIn(
    90,
    noteOn(0, 60, 50),
    noteOn(1, 64, 50),
    controlChange(0, SUSTAIN_PEDAL, 127),
    controlChange(0, ALL_NOTES_OFF, 0),
  );
  await clock.advance(80);
  expect(held()).toBe('Keys down: none. Pedals down: none.');
  await clock.advance(50);
  expect(held()).toBe('Keys down: C4. Pedals down: sustain.');
  expect(mixer.starts().map(({ key }) => key)).toEqual([60]);
  expect(monitor()).toEqual([
    'Note on C4 velocity 50 · ch 1',
    'Note on E4 velocity 50 · ch 2',
    'Sustain (CC64) 127 · ch 1',
    'All Notes Off (CC123) 0 · ch 1',
  ]);
});

test('notes on other channels show on its speakers until each has ended, and move no key', async () => {
  const { clock, piano, sendIn, held } = await connected();
  sendIn(0, noteOn(3, 60, 50), noteOn(3, 64, 50), noteOn(9, 38, 50), noteOn(15, 60, 50));
  sendIn(10, noteOff(3, 60), noteOn(15, 60, 0));
  await clock.advance(100);
  expect(soundingChannels(piano.state.getState())).toEqual([3, 9]);
  expect(held()).toBe('Keys down: none. Pedals down: none.');
});

test('switched off, it leaves the list, drops the link and loses what was on its way', async () => {
  const { clock, mixer, piano, listed, onDrop, sendIn, held, monitor } = await connected();
  sendIn(50, noteOn(0, 60, 50));
  sendIn(150, noteOn(0, 62, 50));
  await clock.advance(100);
  piano.setPower(false);
  await clock.advance(200);
  expect(listed().map(({ name }) => name)).toEqual(['Upright']);
  expect(onDrop).toHaveBeenCalledOnce();
  expect(mixer.silences).toHaveLength(1);
  expect(held()).toBe('Keys down: none. Pedals down: none.');
  expect(monitor()).toEqual(['Note on C4 velocity 50 · ch 1']);
});

test('its monitor keeps the latest 500 messages', async () => {
  const { clock, sendIn, monitor } = await connected();
  sendIn(0, ...Array(600).fill(noteOff(0, 60)), noteOff(0, 61));
  await clock.advance(1000);
  expect(monitor()).toHaveLength(500);
  expect(monitor().at(-1)).toBe('Note off C#4 · ch 1');
});
