import type { ScanResult, SystemPort } from '../../../../modules/midi';
import type { Destination, WirelessTransport } from '../../../instruments/midi-port';
import type { Transport } from '../../../storage/records';

const TRANSPORT_OF_DRIVER = new Map<string, Transport>([
  ['usb', 'usb'],
  ['bluetooth', 'bluetooth'],
  ['com.apple.AppleMIDIUSBDriver', 'usb'],
  ['com.apple.AppleMIDIBluetoothDriver', 'bluetooth'],
  ['com.apple.AppleMIDIRTPDriver', 'network'],
  ['com.apple.AppleMIDINetworkDriver', 'network'],
]);
const NAMELESS = 'MIDI instrument';

export interface ListedPort {
  readonly destination: Destination;
  readonly handle: string;
}

export function wirelessDestination(transport: WirelessTransport, found: ScanResult): Destination {
  return { id: `${transport}:${found.address}`, name: found.name || NAMELESS, transport };
}

/** The address that a wireless destination was found under. */
export const addressOf = ({ id, transport }: Destination): string => id.slice(transport.length + 1);

function destinationOf(port: SystemPort): Destination {
  const { maker, deviceName, serial, portName, bluetoothAddress } = port;
  // Other apps, such as a synthesizer or a MIDI monitor, offer ports too.
  const transport = TRANSPORT_OF_DRIVER.get(port.driver) ?? 'midi';
  const name = (portName.includes(deviceName) ? portName : `${deviceName} ${portName}`).trim();
  if (bluetoothAddress)
    return wirelessDestination('bluetooth', { address: bluetoothAddress, name });
  // The system's own numbers change with the socket, or with every plug.
  const identity = JSON.stringify([maker, deviceName, serial, portName]);
  return { id: `${transport}:${identity}`, name: name || NAMELESS, transport };
}

export function listedPorts(ports: readonly SystemPort[]): ListedPort[] {
  const twins = new Map<string, number>();
  return ports.flatMap((port) => {
    const { id, name, transport } = destinationOf(port);
    // That is iOS's own end of a network session, not an instrument.
    if (transport === 'network') return [];
    const count = (twins.get(id) ?? 0) + 1;
    twins.set(id, count);
    const suffix = count > 1 ? ` (${count})` : '';
    return {
      handle: port.handle,
      destination: { id: id + suffix, name: name + suffix, transport },
    };
  });
}
