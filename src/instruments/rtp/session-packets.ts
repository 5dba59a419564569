// The packets of Apple's MIDI Network Driver Protocol, which sets up an RTP-MIDI stream.

const SIGNATURE = 0xffff;
const VERSION = 2;
const EXCHANGE_LENGTH = 16;
const SYNC_LENGTH = 36;
const OUR_NAME = 'Midi Piano Player';

export type SessionPacket =
  | { readonly command: 'OK' | 'NO' | 'BY'; readonly token: number; readonly ssrc: number }
  /** One of the three steps of a clock synchronization, counted from 0. */
  | { readonly command: 'CK'; readonly ssrc: number; readonly step: number };

/** Both protocols count time in units of 100 µs. */
export const timestampOf = (timeMs: number): number => Math.round(timeMs * 10);

function blank(command: string, length: number): DataView {
  const view = new DataView(new ArrayBuffer(length));
  view.setUint16(0, SIGNATURE);
  view.setUint16(2, (command.charCodeAt(0) << 8) | command.charCodeAt(1));
  return view;
}

export function exchangePacket(command: 'IN' | 'BY', token: number, ssrc: number): Uint8Array {
  const name = new TextEncoder().encode(command === 'IN' ? `${OUR_NAME}\0` : '');
  const view = blank(command, EXCHANGE_LENGTH + name.length);
  view.setUint32(4, VERSION);
  view.setUint32(8, token);
  view.setUint32(12, ssrc);
  const bytes = new Uint8Array(view.buffer);
  bytes.set(name, EXCHANGE_LENGTH);
  return bytes;
}

/** Starts a synchronization, or takes the step after `previous`, whose times it carries on. */
export function syncPacket(ssrc: number, nowMs: number, previous?: Uint8Array): Uint8Array {
  const step = previous ? previous[8]! + 1 : 0;
  const ownTimeAt = 12 + 8 * step;
  const view = blank('CK', SYNC_LENGTH);
  view.setUint32(4, ssrc);
  view.setUint8(8, step);
  view.setUint32(ownTimeAt, Math.floor(timestampOf(nowMs) / 2 ** 32));
  view.setUint32(ownTimeAt + 4, timestampOf(nowMs));
  const bytes = new Uint8Array(view.buffer);
  if (previous) bytes.set(previous.subarray(12, ownTimeAt), 12);
  return bytes;
}

/** Returns undefined for any other packet, such as MIDI that the instrument sends. */
export function readSessionPacket(bytes: Uint8Array): SessionPacket | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < EXCHANGE_LENGTH || view.getUint16(0) !== SIGNATURE) return undefined;
  const command = String.fromCharCode(bytes[2]!, bytes[3]!);
  if (command === 'OK' || command === 'NO' || command === 'BY') {
    return { command, token: view.getUint32(8), ssrc: view.getUint32(12) };
  }
  if (command === 'CK' && bytes.length >= SYNC_LENGTH && bytes[8]! <= 2) {
    return { command, ssrc: view.getUint32(4), step: bytes[8]! };
  }
  return undefined;
}
