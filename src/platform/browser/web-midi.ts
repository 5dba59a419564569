import { createStore } from 'zustand/vanilla';
import type { Discovery, MidiPort } from '../../instruments/midi-port';
import { bytesOf, type Message } from '../../music/message';
import { createTimedQueue } from '../../playback/timed-queue';
import { clamp } from '../../runtime/clamp';
import type { Clock } from '../../runtime/clock';
import { Failure } from '../../runtime/failure';

const STAMP_SPACING_MS = 0.1;
/** So that a flood of messages does not push the music ever later. */
const MOST_SPREAD_MS = 20;
/** Time for a message to reach the browser's MIDI thread. */
const SOONEST_MS = 3;

/**
 * Chromium gives each message a timer of its own (`DispatchSendMidiData`, but on macOS). Two with
 * one stamp may fire in either order, and one that is already due skips the timers. A note-off could
 * so pass its strike, unless every stamp lies ahead and apart from the last.
 */
function orderlyStamps(clock: Clock): (atMs: number) => number {
  let lastMs = -Infinity;
  return (atMs) => {
    const dueMs = Math.max(atMs, clock.nowMs() + SOONEST_MS);
    return (lastMs = clamp(lastMs + STAMP_SPACING_MS, dueMs, dueMs + MOST_SPREAD_MS));
  };
}

/** `host` is the browser's `navigator`, which in Safari has no MIDI. */
export function webMidi(
  clock: Clock,
  host: Partial<Pick<Navigator, 'requestMIDIAccess'>>,
): MidiPort {
  const discovery = createStore<Discovery>(() => ({ destinations: [], problems: [] }));
  let outputs = new Map<string, MIDIOutput>();
  let opening: Promise<void> | undefined;
  let link: { readonly output: MIDIOutput; onDrop(silentForMs: number): void } | undefined;

  // A closing tab's messages that are not yet due may be thrown away with it.
  let closing = false;
  addEventListener('pagehide', () => (closing = true), { capture: true });
  addEventListener('pageshow', () => (closing = false));

  function drop(): void {
    const dropped = link;
    link = undefined;
    dropped?.onDrop(0);
  }

  function list(access: MIDIAccess): void {
    outputs = byStableId(access, outputs);
    if (link?.output.state === 'disconnected') drop();
    discovery.setState({
      destinations: [...outputs.keys()].map((name) => ({ id: name, name, transport: 'midi' })),
      problems: [],
    });
  }

  async function open(): Promise<void> {
    if (!host.requestMIDIAccess) return discovery.setState({ problems: ['midi-unsupported'] });
    try {
      const access = await host.requestMIDIAccess();
      access.onstatechange = () => list(access);
      list(access);
    } catch (error) {
      const denied =
        error instanceof Error && ['NotAllowedError', 'SecurityError'].includes(error.name);
      discovery.setState({ problems: [denied ? 'midi-denied' : 'midi-unsupported'] });
      opening = undefined;
    }
  }

  return {
    searchable: [],
    discovery,
    open: () => (opening ??= open()),
    search: () => () => undefined,
    async connect({ id }, { onDrop }) {
      const output = outputs.get(id);
      if (!output) throw new Failure('instrument-unreachable');
      await output.open().catch((cause: unknown) => {
        throw new Failure('instrument-unreachable', { cause });
      });
      // Opening a port that has gone succeeds, and Chromium then drops its messages without a word.
      if (output.state !== 'connected') throw new Failure('instrument-unreachable');
      const mine = { output, onDrop };
      link = mine;
      const stampFor = orderlyStamps(clock);
      const send = (message: Message, atMs: number): void => {
        if (link !== mine) return;
        try {
          if (closing) output.send(bytesOf(message));
          output.send(bytesOf(message), stampFor(atMs));
        } catch {
          drop();
        }
      };
      return {
        queue: createTimedQueue(clock, send),
        close() {
          if (link === mine) link = undefined;
          void output.close();
        },
      };
    },
  };
}

/**
 * By name, as a browser's own ids change with the socket. Twins are numbered, and each keeps its
 * number while it is plugged in: the music must not move to one when the other drops.
 */
function byStableId(access: MIDIAccess, known: Map<string, MIDIOutput>): Map<string, MIDIOutput> {
  const outputs = new Map([...known].filter(([, { state }]) => state === 'connected'));
  const named = new Set(outputs.values());
  access.outputs.forEach((output) => {
    if (output.state !== 'connected' || named.has(output)) return;
    const name = output.name || 'MIDI instrument';
    let id = name;
    for (let twin = 2; outputs.has(id); twin++) id = `${name} (${twin})`;
    outputs.set(id, output);
  });
  return outputs;
}
