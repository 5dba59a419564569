import type { MidiPort } from '../../../instruments/midi-port';
import { bytesOf, type Message } from '../../../music/message';
import { createTimedQueue } from '../../../playback/timed-queue';
import type { Clock } from '../../../runtime/clock';
import { Failure } from '../../../runtime/failure';
import { isFirefox, RESCAN_EVERY_MS, webMidiOutputs, type MidiHost } from './web-midi-outputs';
import { orderlyStamps } from './web-midi-stamps';

/** Firefox cuts each message's delay down to whole milliseconds. */
const FIREFOX_EARLY_BY_MS = 1;

export function webMidi(clock: Clock, host: MidiHost): MidiPort {
  const outputs = webMidiOutputs(
    clock,
    host,
    () => link?.output.state === 'disconnected' && drop(),
  );
  let link: { readonly output: MIDIOutput; onDrop(silentForMs: number): void } | undefined;
  /**
   * If another program has a port, Firefox never settles its `open()`. It answers each later call
   * on that object with the same promise, and does not try the port again.
   */
  const stillOpening = new WeakSet<MIDIOutput>();

  // A closing tab's messages that are not yet due may be thrown away with it.
  let closing = false;
  addEventListener('pagehide', () => (closing = true), { capture: true });
  addEventListener('pageshow', () => (closing = false));

  function drop(): void {
    const dropped = link;
    link = undefined;
    dropped?.onDrop(isFirefox(host) ? RESCAN_EVERY_MS : 0);
  }

  async function openOutput(id: string): Promise<MIDIOutput> {
    const tried = outputs.get(id);
    if (tried && stillOpening.has(tried)) await outputs.renew();
    const output = outputs.get(id);
    if (!output) throw new Failure('instrument-unreachable');
    stillOpening.add(output);
    try {
      await output.open();
    } catch (cause) {
      throw new Failure('instrument-busy', { cause });
    } finally {
      stillOpening.delete(output);
    }
    return output;
  }

  return {
    searchable: [],
    discovery: outputs.discovery,
    open: outputs.open,
    search: () => () => undefined,
    async connect({ id }, { signal, onDrop }) {
      const output = await new Promise<MIDIOutput>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Failure('instrument-busy')));
        openOutput(id).then(resolve, reject);
      });
      // Opening a port that has gone succeeds, and Chromium then drops its messages without a word.
      if (output.state !== 'connected') throw new Failure('instrument-unreachable');
      const mine = { output, onDrop };
      link = mine;
      const stampFor = orderlyStamps(clock, isFirefox(host) ? FIREFOX_EARLY_BY_MS : 0);
      const send = (message: Message, atMs: number): void => {
        if (link !== mine) return;
        try {
          if (closing) output.send(bytesOf(message));
          output.send(bytesOf(message), stampFor(message, atMs));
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
