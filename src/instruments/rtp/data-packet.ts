import { bytesOf, type Message } from '../../music/message';

/** Arduino's AppleMIDI reads 64 bytes at a time, and garbles a message that lies across the cut. */
export const MOST_MESSAGES_IN_PACKET = 12;
export const FIRST_SEQUENCE = 1;

/** Version 2, payload type 97. The marker bit stays clear: macOS ignores packets that set it. */
const RTP_START = 0x8061;
const RTP_HEADER_LENGTH = 12;
const LONG_LENGTH = 0x80;
const HAS_JOURNAL = 0x40;
/** Receivers compare 16-bit numbers, so a much older checkpoint would seem to lie ahead. */
const OLDEST_CHECKPOINT = 0x4000;

export interface DataPacket {
  readonly ssrc: number;
  /** The packet's number. It keeps counting past 16 bits, though only the low 16 are sent. */
  readonly sequence: number;
  readonly timestamp: number;
  readonly messages: readonly Message[];
  /** The recovery journal, which describes the state before these messages. */
  readonly journal: Uint8Array;
}

function commandSection(messages: readonly Message[]): number[] {
  const bytes: number[] = [];
  for (const message of messages) {
    // Every message but the first comes after a delta time.
    if (bytes.length > 0) bytes.push(0);
    for (const byte of bytesOf(message)) bytes.push(byte);
  }
  if (bytes.length < 16) bytes.unshift(HAS_JOURNAL | bytes.length);
  else bytes.unshift(HAS_JOURNAL | LONG_LENGTH, bytes.length);
  return bytes;
}

export function writeDataPacket(packet: DataPacket): Uint8Array {
  const commands = commandSection(packet.messages);
  const journalAt = RTP_HEADER_LENGTH + commands.length;
  const bytes = new Uint8Array(journalAt + packet.journal.length);
  bytes.set(commands, RTP_HEADER_LENGTH);
  bytes.set(packet.journal, journalAt);

  const view = new DataView(bytes.buffer);
  view.setUint16(0, RTP_START);
  view.setUint16(2, packet.sequence);
  view.setUint32(4, packet.timestamp);
  view.setUint32(8, packet.ssrc);
  view.setUint16(journalAt + 1, Math.max(FIRST_SEQUENCE, packet.sequence - OLDEST_CHECKPOINT));
  return bytes;
}
