/**
 * Web MIDI with one output, for machines whose browser has none. It records each `send`. It uses
 * nothing from outside itself, so that Playwright can also run it in a page.
 */
export function fakeWebMidi(name, nowMs = () => performance.now()) {
  const sent = [];
  const output = {
    name,
    state: 'connected',
    open: async () => output,
    close: async () => output,
    send([status, first, second = 0], atMs = 0) {
      if (output.state !== 'connected') throw new DOMException('Gone', 'InvalidStateError');
      const entry = { message: (status << 16) | (first << 8) | second, atMs, sentAtMs: nowMs() };
      sent.push(entry);
      fake.onSend?.(entry);
    },
  };
  const access = { outputs: new Map([['1', output]]) };
  const fake = {
    sent,
    requestMIDIAccess: async () => access,
    setPlugged(plugged) {
      output.state = plugged ? 'connected' : 'disconnected';
      access.outputs = new Map(plugged ? [['1', output]] : []);
      access.onstatechange?.({ port: output });
    },
  };
  return fake;
}
