export interface Sent {
  message: number;
  atMs: number;
  sentAtMs: number;
}

/**
 * Web MIDI with one output, for machines whose browser has none. It records each `send`. It uses
 * nothing from outside itself, so that Playwright can also run it in a page.
 */
export function fakeWebMidi(name: string, nowMs = () => performance.now()) {
  const sent: Sent[] = [];
  const output = {
    name,
    state: 'connected',
    open: async () => output,
    close: async () => output,
    send([status = 0, first = 0, second = 0]: Iterable<number>, atMs = 0) {
      if (output.state !== 'connected') throw new DOMException('Gone', 'InvalidStateError');
      const entry = { message: (status << 16) | (first << 8) | second, atMs, sentAtMs: nowMs() };
      sent.push(entry);
      fake.onSend?.(entry);
    },
  };
  const access = {
    outputs: new Map([['1', output]]),
    onstatechange: undefined as ((event: object) => void) | undefined,
  };
  const fake = {
    output,
    sent,
    onSend: undefined as ((entry: Sent) => void) | undefined,
    requestMIDIAccess: async () => access,
    setPlugged(plugged: boolean) {
      output.state = plugged ? 'connected' : 'disconnected';
      access.outputs = new Map(plugged ? [['1', output]] : []);
      access.onstatechange?.({ port: output });
    },
  };
  return fake;
}
