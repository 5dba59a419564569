import { createStore } from 'zustand/vanilla';
import type { Discovery, MidiProblem } from '../../../instruments/midi-port';
import type { Clock } from '../../../runtime/clock';

export const RESCAN_EVERY_MS = 3000;

/** The browser's `navigator`, which in Safari has no MIDI. */
export type MidiHost = Pick<Navigator, 'userAgent' | 'permissions'> &
  Partial<Pick<Navigator, 'requestMIDIAccess'>>;

/** No feature tells of the ways in which Firefox's Web MIDI differs. */
export const isFirefox = (host: MidiHost): boolean => /Firefox\//.test(host.userAgent);

/** Lists the browser's MIDI outputs. `onChange` is called ahead of each change of the list. */
export function webMidiOutputs(clock: Clock, host: MidiHost, onChange: () => void) {
  const discovery = createStore<Discovery>(() => ({ destinations: [], problems: [] }));
  let access: MIDIAccess | undefined;
  let outputs = new Map<string, MIDIOutput>();
  let opening: Promise<void> | undefined;

  function list(): void {
    outputs = byStableId(access!, outputs);
    onChange();
    discovery.setState({
      destinations: [...outputs.keys()].map((name) => ({ id: name, name, transport: 'midi' })),
    });
  }

  const permission = async (): Promise<PermissionState> =>
    (await host.permissions.query({ name: 'midi' })).state;

  /**
   * Firefox looks for instruments that came or went only when access is requested. It then tells the
   * access that we hold. Unless it remembers the permission, each request would ask the listener.
   */
  async function keepRescanning(): Promise<void> {
    if ((await permission()) === 'granted') await Promise.allSettled([host.requestMIDIAccess!()]);
    clock.after(RESCAN_EVERY_MS, () => void keepRescanning());
  }

  async function problemOf(error: unknown): Promise<MidiProblem> {
    const isRefusal =
      error instanceof Error && ['NotAllowedError', 'SecurityError'].includes(error.name);
    if (!isRefusal) return 'midi-unsupported';
    // With no instrument plugged in, Firefox refuses without asking the listener.
    return isFirefox(host) && (await permission()) === 'prompt' ? 'midi-not-asked' : 'midi-denied';
  }

  async function requestAccess(): Promise<void> {
    if (!host.requestMIDIAccess) return discovery.setState({ problems: ['midi-unsupported'] });
    // Firefox takes seconds to refuse, and the listener should see that it is being asked again.
    if (isFirefox(host)) discovery.setState({ problems: [] });
    try {
      const granted = await host.requestMIDIAccess();
      if (access) access.onstatechange = null;
      else if (isFirefox(host)) clock.after(RESCAN_EVERY_MS, () => void keepRescanning());
      access = Object.assign(granted, { onstatechange: list });
      discovery.setState({ problems: [] });
      list();
    } catch (error) {
      discovery.setState({ problems: [await problemOf(error)] });
      opening = undefined;
    }
  }

  return {
    discovery,
    get: (id: string) => outputs.get(id),
    open: () => (opening ??= requestAccess()),
    /** Replaces each output with a new object for the same instrument. */
    renew: requestAccess,
  };
}

/**
 * Outputs are keyed by name, as a browser's own ids change with the socket. Those that share a name
 * are numbered, and each keeps its number while it is plugged in, so that the music does not move
 * to one when the other drops.
 */
function byStableId(access: MIDIAccess, known: Map<string, MIDIOutput>): Map<string, MIDIOutput> {
  const unnamed = new Map<string, MIDIOutput>();
  access.outputs.forEach((each) => each.state === 'connected' && unnamed.set(each.id, each));
  const outputs = new Map<string, MIDIOutput>();
  for (const [id, { id: browserId }] of known) {
    const output = unnamed.get(browserId);
    if (output) outputs.set(id, output);
    unnamed.delete(browserId);
  }
  for (const output of unnamed.values()) {
    const name = output.name || 'MIDI instrument';
    let id = name;
    for (let twin = 2; outputs.has(id); twin++) id = `${name} (${twin})`;
    outputs.set(id, output);
  }
  return outputs;
}
