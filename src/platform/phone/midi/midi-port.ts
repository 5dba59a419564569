import { createStore } from 'zustand/vanilla';
import type { Discovery, MidiPort, MidiProblem } from '../../../instruments/midi-port';
import { coalesce } from '../../../runtime/coalesce';
import { asFailure, Failure } from '../../../runtime/failure';
import { connectLink, type ConnectAttempt } from './midi-connect';
import { listedPorts, type ListedPort } from './midi-destinations';
import { NativeLink } from './midi-link';
import type { MidiPhone } from './midi-phone';
import { WirelessSearch } from './midi-search';

interface Ports {
  readonly listed: readonly ListedPort[];
  readonly problem?: MidiProblem;
}

export function createMidiPort(phone: MidiPhone): MidiPort {
  const { native } = phone;
  const discovery = createStore<Discovery>(() => ({ destinations: [], problems: [] }));
  const ports = createStore<Ports>(() => ({ listed: [] }));
  const searches = {
    bluetooth: new WirelessSearch('bluetooth', phone),
    network: new WirelessSearch('network', phone),
  };
  const farewells: ConnectAttempt['farewells'] = new Map();
  let linkCount = 0;

  function publish(): void {
    const { listed, problem } = ports.getState();
    const wireless = Object.values(searches);
    const all = [
      ...wireless.flatMap(({ state }) =>
        state.getState().shownCount ? state.getState().found : [],
      ),
      ...listed.map((port) => port.destination),
    ];
    discovery.setState({
      // A connected adapter is both found by the search and listed.
      destinations: [...new Map(all.map((each) => [each.id, each])).values()],
      problems: [problem, ...wireless.map((each) => each.problem())].flatMap((each) => each ?? []),
    });
  }

  const relist = coalesce(async () => {
    try {
      ports.setState({ listed: listedPorts(await native.listPorts()) }, true);
    } catch {
      ports.setState({ listed: [], problem: 'midi-unsupported' });
    }
  });

  ports.subscribe(publish);
  searches.bluetooth.state.subscribe(publish);
  searches.network.state.subscribe(publish);
  native.addListener('midiPortsChanged', () => void relist());

  return {
    searchable: ['bluetooth', 'network'],
    discovery,
    appState: phone.appState,
    open: relist,

    search(transport) {
      void searches[transport].start({ ask: true });
      return searches[transport].hold({ shown: true });
    },

    async connect(destination, { signal, onDrop, onPrompt }) {
      let isConnected = false;
      const link = new NativeLink(native, ++linkCount, (silentForMs) => {
        if (isConnected) onDrop(silentForMs);
      });
      const close = (): void => link.close();
      signal.addEventListener('abort', close);
      if (signal.aborted) close();
      try {
        await link.step((done) => void relist().then(done));
        const attempt = { phone, link, destination, ports, searches, farewells, onPrompt };
        const queue = await connectLink(attempt);
        if (link.hasEnded()) throw new Failure('instrument-unreachable');
        isConnected = true;
        return { queue, close };
      } catch (error) {
        close();
        throw asFailure(error, 'instrument-unreachable');
      } finally {
        signal.removeEventListener('abort', close);
      }
    },
  };
}
