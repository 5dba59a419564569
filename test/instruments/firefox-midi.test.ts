import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { MidiConnection } from '../../src/instruments/midi-connection';
import { controlChange, noteOff, noteOn, SUSTAIN_PEDAL } from '../../src/music/message';
import { webMidi } from '../../src/platform/browser/midi/web-midi';
import { fakeWebMidi } from '../support/fake-web-midi';
import { pianoOf } from '../support/piano';

const PIANO = { id: 'Disklavier', name: 'Disklavier', transport: 'midi' };

beforeEach(() => void vi.stubGlobal('addEventListener', () => undefined));

function browserWith(...modes) {
  const clock = new ManualClock();
  const host = fakeWebMidi(PIANO.name, () => clock.nowMs(), modes);
  const midi = webMidi(clock, host);
  const drops = [];
  async function connect() {
    await midi.open();
    const { signal } = new AbortController();
    return midi.connect(PIANO, { signal, onDrop: (silentForMs) => drops.push(silentForMs) });
  }
  return { clock, host, midi, drops, connect, found: () => midi.discovery.getState() };
}

describe('Firefox rescans only when access is requested', () => {
  test('a piano that is unplugged is dropped, and is listed again once it is back', async () => {
    const { clock, host, connect, drops, found } = browserWith('rescans-on-request');
    await connect();
    host.setPlugged(false);
    expect(drops).toEqual([]);
    await clock.advance(3000);
    expect([drops, found().destinations]).toEqual([[3000], []]);
    host.setPlugged(true);
    await clock.advance(3000);
    expect(found().destinations).toEqual([PIANO]);
  });

  test('a listener whose yes is not remembered is not asked over and over', async () => {
    const { clock, host, connect } = browserWith('rescans-on-request');
    host.remembersPermission = false;
    await connect();
    await clock.advance(60_000);
    expect(host.timesAsked).toBe(1);
  });

  test('other browsers are asked for access once', async () => {
    const { clock, host, connect } = browserWith();
    await connect();
    await clock.advance(60_000);
    expect(host.accesses).toHaveLength(1);
  });
});

describe('Firefox refuses without asking when nothing is plugged in', () => {
  test('the listener is told to plug the piano in, and the next try finds it', async () => {
    const { host, midi, found } = browserWith('refuses-when-empty');
    host.setPlugged(false);
    await midi.open();
    expect(found().problems).toEqual(['midi-not-asked']);
    host.setPlugged(true);
    await midi.open();
    expect(found()).toEqual({ destinations: [PIANO], problems: [] });
  });

  test("the listener's own no is still called a refusal", async () => {
    const { host, midi, found } = browserWith('refuses-when-empty');
    host.permission = 'denied';
    await midi.open();
    expect(found().problems).toEqual(['midi-denied']);
  });
});

test.each([
  ['Firefox, which never answers', ['hangs-when-busy']],
  ['a browser that refuses at once', []],
])('a busy port says so, and connects once it is free, in %s', async (_, modes) => {
  const { clock, host, midi } = browserWith(...modes);
  await midi.open();
  const connection = new MidiConnection(midi, clock);
  const outcomes = [];
  for (const isBusy of [true, true, false]) {
    host.isBusy = isBusy;
    connection
      .open(PIANO, [0], () => undefined)
      .then(
        () => outcomes.push('connected'),
        ({ reason }) => outcomes.push(reason),
      );
    await clock.advance(16_000);
  }
  expect(outcomes).toEqual(['instrument-busy', 'instrument-busy', 'connected']);
});

describe('Firefox cuts delays to whole milliseconds', () => {
  const [DOWN, UP] = [127, 0].map((value) => controlChange(0, SUSTAIN_PEDAL, value));
  const FLOOD = Array.from({ length: 40 }, (_, value) => controlChange(0, 1, value));

  test.each([
    ['a key', [noteOn(0, 60, 64)], noteOff(0, 60)],
    ['a pedal', [DOWN], UP],
    ['a key in a flood of messages', [...FLOOD, noteOn(0, 60, 64)], noteOff(0, 60)],
    ['a pedal in a flood of messages', [...FLOOD, DOWN], UP],
  ])('%s is lifted after its press, whenever the music is paused', async (_, music, lift) => {
    for (let tenths = 0; tenths < 10; tenths++) {
      const { clock, host, connect } = browserWith('whole-milliseconds');
      const { queue } = await connect();
      const events = music.map((message) => ({ atMs: 50, message }));
      queue.enqueue({ events, fedUntilMs: 4000, failsafe: [] });
      await clock.advance(10 + tenths / 10);
      queue.cancel();
      queue.release([lift]);
      const arrived = host.sent.toSorted((one, other) => one.atMs - other.atMs);
      expect(pianoOf(arrived.slice(0, -1)).held()).toHaveLength(1);
      expect(pianoOf(arrived).held()).toEqual([]);
    }
  });

  test('the strikes of a chord still go within a millisecond', async () => {
    const { host, connect } = browserWith('whole-milliseconds');
    const events = [48, 55, 60, 64, 67].map((key) => ({ atMs: 50, message: noteOn(0, key, 64) }));
    (await connect()).queue.enqueue({ events, fedUntilMs: 4000, failsafe: [] });
    expect(host.sent.map(({ atMs }) => atMs)).toEqual([50, 50, 50, 50, 50]);
  });
});
