import type { Destination, WirelessTransport } from '../../../instruments/midi-port';
import { startRtpSession } from '../../../instruments/rtp/session';
import type { UdpPort } from '../../../instruments/rtp/udp-port';
import type { TimedQueue } from '../../../playback/output';
import { Failure } from '../../../runtime/failure';
import type { State } from '../../../runtime/state';
import { addressOf, type ListedPort } from './midi-destinations';
import type { NativeLink } from './midi-link';
import { messageQueue } from './midi-packets';
import type { MidiPhone } from './midi-phone';
import type { WirelessSearch } from './midi-search';

const LOOK_FOR_MS = { bluetooth: 2000, network: 4000 };
/** About how long a Bluetooth link has been dead by the time the system says so. */
const UNNOTICED_MS = { ios: 2000, android: 5000 };

export interface ConnectAttempt {
  readonly phone: MidiPhone;
  readonly link: NativeLink;
  readonly destination: Destination;
  readonly ports: State<{ readonly listed: readonly ListedPort[] }>;
  readonly searches: Record<WirelessTransport, WirelessSearch>;
  /** By destination id, the farewell of the last network session that was established. */
  readonly farewells: Map<string, Uint8Array | undefined>;
  readonly onPrompt?: () => void;
}

/** Brings the link up by whichever way leads to the destination. */
export async function connectLink(attempt: ConnectAttempt): Promise<TimedQueue> {
  const { phone, link, destination } = attempt;
  const { transport } = destination;
  link.on('midiLinkDown', () => link.lose(transport === 'bluetooth' ? UNNOTICED_MS[phone.os] : 0));

  const port = portOf(attempt);
  if (port && phone.os === 'android' && transport === 'bluetooth') {
    // Only a connection of our own makes the radio send often enough for even rhythm.
    if (await phone.isAllowed(transport, { ask: false })) return connectBluetooth(attempt);
  }
  if (port) return connectPort(attempt, port);
  if (transport !== 'bluetooth' && transport !== 'network') {
    throw new Failure('instrument-unreachable');
  }

  const search = attempt.searches[transport];
  const stopSearching = search.hold({ shown: false });
  try {
    const isFound = await lookFor(attempt, search, LOOK_FOR_MS[transport]);
    // An adapter that some other app has connected does not advertise, but can still be reached.
    if (transport === 'bluetooth') return await connectBluetooth(attempt);
    if (!isFound) throw new Failure('instrument-unreachable');
    await linkUp(link, () => phone.native.connectNetwork(link.number, addressOf(destination)));
    return await inviteOverUdp(attempt);
  } finally {
    stopSearching();
  }
}

function portOf({ ports, destination }: ConnectAttempt): ListedPort | undefined {
  return ports.getState().listed.find((port) => port.destination.id === destination.id);
}

const hasFound = (search: WirelessSearch, { id }: Destination): boolean =>
  search.state.getState().found.some((each) => each.id === id);

function linkUp(link: NativeLink, connect: () => void): Promise<void> {
  return link.step((done) => {
    link.on('midiLinkUp', () => done());
    connect();
  });
}

async function connectPort(
  { phone, link }: ConnectAttempt,
  { handle }: ListedPort,
): Promise<TimedQueue> {
  await linkUp(link, () => phone.native.connectPort(link.number, handle));
  return messageQueue(link);
}

/** Android cannot reach some adapters, or resolve any session, that it has not just seen. */
async function lookFor(
  attempt: ConnectAttempt,
  search: WirelessSearch,
  forMs: number,
): Promise<boolean> {
  const { phone, link, destination } = attempt;
  // Reconnecting goes on unattended, so it never raises a prompt.
  await search.start({ ask: false });
  await link.step((done) => {
    const check = (): void => {
      if (search.obstacle() || hasFound(search, destination)) done();
    };
    link.atEnd(search.state.subscribe(check));
    link.atEnd(phone.clock.after(forMs, done));
    check();
  });
  const obstacle = search.obstacle();
  if (obstacle) throw new Failure(obstacle);
  return hasFound(search, destination);
}

async function connectBluetooth(attempt: ConnectAttempt): Promise<TimedQueue> {
  const { phone, link, destination } = attempt;
  link.on('midiActivationFailed', () => offerPicker(attempt));
  link.on('midiPairing', () => attempt.onPrompt?.());
  await linkUp(link, () => phone.native.connectBluetooth(link.number, addressOf(destination)));
  return messageQueue(link);
}

/** iOS's own screen needs a tap, so it is only for a listener who is choosing an adapter. */
function offerPicker(attempt: ConnectAttempt): void {
  const { phone, link, ports, searches } = attempt;
  if (searches.bluetooth.state.getState().shownCount === 0) return link.lose(0);
  attempt.onPrompt?.();
  phone.native.showBluetoothPicker();
  const stopWaiting = ports.subscribe(() => {
    const port = portOf(attempt);
    if (!port) return;
    stopWaiting();
    phone.native.connectPort(link.number, port.handle);
  });
  link.atEnd(stopWaiting);
}

async function inviteOverUdp(attempt: ConnectAttempt): Promise<TimedQueue> {
  const { phone, link, destination, farewells } = attempt;
  let farewell: Uint8Array | undefined;
  const udp: UdpPort = {
    queue: link,
    send: (socket, bytes) => phone.native.sendDatagram(socket, bytes),
    setFarewell(bytes) {
      farewell = bytes;
      phone.native.setFarewell(bytes);
    },
    lastFarewell: farewells.get(destination.id),
    onDatagram: (listener) =>
      link.on('midiDatagram', ({ socket, bytes }) => listener(socket, new Uint8Array(bytes))),
  };
  const onLost = (silentForMs: number): void => link.lose(silentForMs);
  const queue = await link.step<TimedQueue>((onReady) =>
    link.atEnd(startRtpSession(udp, phone.clock, { onReady, onLost })),
  );
  farewells.set(destination.id, farewell);
  return queue;
}
