export interface Sent {
  message: number;
  atMs: number;
  sentAtMs: number;
}

/** The four ways in which Firefox differs. With any of them, the fake says that it is Firefox. */
export type FirefoxMode =
  /** It notices a plug going in or out only when access is next requested. */
  | 'rescans-on-request'
  /** With nothing plugged in, it refuses access without asking the listener. */
  | 'refuses-when-empty'
  /** `open()` on a port that another program has never settles, nor does any later one. */
  | 'hangs-when-busy'
  /** It cuts each message's delay down to whole milliseconds. */
  | 'whole-milliseconds';

/**
 * Web MIDI with one output, for machines whose browser has none. It records each `send`. It uses
 * nothing from outside itself, so that Playwright can also run it in a page.
 */
export function fakeWebMidi(
  name: string,
  nowMs = () => performance.now(),
  modes: FirefoxMode[] = [],
) {
  const sent: Sent[] = [];
  let isPlugged = true;
  let state = 'connected';

  function newOutput() {
    let isStuck = false;
    return {
      id: '1',
      name,
      get state() {
        return state;
      },
      async open() {
        isStuck ||= fake.isBusy && modes.includes('hangs-when-busy');
        if (isStuck) await new Promise(() => undefined);
        if (fake.isBusy) throw new DOMException('Busy', 'InvalidAccessError');
      },
      async close() {},
      send([status = 0, first = 0, second = 0]: Iterable<number>, stampMs = 0) {
        if (state !== 'connected') throw new DOMException('Gone', 'InvalidStateError');
        if (!isPlugged) return;
        const sentAtMs = nowMs();
        const isCut = modes.includes('whole-milliseconds');
        const atMs = isCut ? sentAtMs + Math.floor(stampMs - sentAtMs) : stampMs;
        const entry = { message: (status << 16) | (first << 8) | second, atMs, sentAtMs };
        sent.push(entry);
        fake.onSend?.(entry);
      },
    };
  }

  const accesses: { onstatechange?(): void }[] = [];
  function rescan() {
    const before = state;
    state = isPlugged ? 'connected' : 'disconnected';
    if (state !== before) for (const access of accesses) access.onstatechange?.();
  }

  const fake = {
    userAgent: modes.length > 0 ? 'Firefox/153.0' : 'Chrome/156.0',
    permission: 'prompt',
    permissions: {
      async query() {
        return { state: fake.permission as string };
      },
    },
    /** Whether the listener, when asked, has the browser remember their yes. */
    remembersPermission: true,
    timesAsked: 0,
    /** Another program has the port. */
    isBusy: false,
    output: newOutput(),
    accesses,
    sent,
    onSend: undefined as ((entry: Sent) => void) | undefined,
    async requestMIDIAccess() {
      if (fake.permission === 'denied') throw new DOMException('No', 'NotAllowedError');
      if (fake.permission === 'prompt') {
        const isRefused = !isPlugged && modes.includes('refuses-when-empty');
        if (isRefused) throw new DOMException('No devices', 'NotAllowedError');
        fake.timesAsked++;
        if (fake.remembersPermission) fake.permission = 'granted';
      }
      rescan();
      const output = newOutput();
      const access = {
        onstatechange: undefined,
        get outputs() {
          return new Map(state === 'connected' ? [[output.id, output]] : []);
        },
      };
      accesses.push(access);
      return access;
    },
    setPlugged(plugged: boolean) {
      isPlugged = plugged;
      if (!modes.includes('rescans-on-request')) rescan();
    },
  };
  return fake;
}
