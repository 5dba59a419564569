export const PEER_SSRC = [0x50, 0x45, 0x45, 0x52];

export const messageOf = ([status = 0, first = 0, second = 0]: Uint8Array) =>
  (status << 16) | (first << 8) | second;

/** `IN`, `CK` and so on. Undefined for a packet that carries MIDI. */
export const commandOf = (bytes: Uint8Array) =>
  bytes[0] === 0xff ? String.fromCharCode(...bytes.subarray(2, 4)) : undefined;

export function messagesIn(packet: Uint8Array) {
  const isLong = packet[12]! >= 0x80;
  const from = isLong ? 14 : 13;
  const end = from + (isLong ? packet[13]! : packet[12]! & 0x0f);
  const messages = [];
  for (let at = from; at < end;) {
    const length = (packet[at]! & 0xe0) === 0xc0 ? 2 : 3;
    messages.push(messageOf(packet.subarray(at, at + length)));
    at += length + 1;
  }
  return messages;
}

/** The least that a network instrument does: it accepts, keeps time, and ignores the journal. */
export function simplestPeer(
  bytes: Uint8Array,
  { reply, play }: { reply(bytes: number[]): void; play(message: number): void },
) {
  const command = commandOf(bytes);
  if (command === 'IN') {
    reply([0xff, 0xff, 0x4f, 0x4b, ...bytes.subarray(4, 12), ...PEER_SSRC]);
  } else if (command === 'CK' && bytes[8] === 0) {
    reply([...bytes.subarray(0, 4), ...PEER_SSRC, 1, ...bytes.subarray(9)]);
  } else if (!command) {
    messagesIn(bytes).forEach((message) => play(message));
  }
}
