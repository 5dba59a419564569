import type { Cancel } from '../../runtime/clock';

export interface TimedPacket {
  readonly atMs: number;
  readonly bytes: ArrayLike<number>;
}

/** A `TimedQueue` of packets that it does not look into. */
export interface PacketQueue {
  nowMs(): number;
  /**
   * Also replaces the failsafe: packets that follow everything queued, each once its own time has
   * come. `cancel` neither drops nor counts those.
   */
  enqueue(packets: readonly TimedPacket[], failsafe: readonly TimedPacket[]): void;
  cancel(): number;
  /** Disarms the failsafe, and ignores the packets' own times. */
  release(packets: readonly TimedPacket[]): number;
}

export const CONTROL_SOCKET = 0;
export const DATA_SOCKET = 1;

/** Two sockets, aimed at a network instrument's control port and at its data port. */
export interface UdpPort {
  /** Sends each packet from the data socket when it is due. */
  readonly queue: PacketQueue;
  send(socket: number, bytes: Uint8Array): void;
  /**
   * Sets the packet that ends the session. It is sent from the control socket when the port closes,
   * after the queue's failsafe.
   */
  setFarewell(bytes: Uint8Array): void;
  /** The farewell of the last session with this instrument, which may never have reached it. */
  readonly lastFarewell?: Uint8Array;
  /** Datagrams may come from anyone, and hold anything. */
  onDatagram(listener: (socket: number, bytes: Uint8Array) => void): Cancel;
}
