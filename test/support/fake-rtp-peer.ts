export const PEER_SSRC = [0x50, 0x45, 0x45, 0x52];

export const messageOf = ([status, first, second = 0]) => (status << 16) | (first << 8) | second;

/** `IN`, `CK` and so on. Undefined for a packet that carries MIDI. */
export const commandOf = (bytes) =>
  bytes[0] === 0xff ? String.fromCharCode(bytes[2], bytes[3]) : undefined;

export function messagesIn(packet) {
  const isLong = packet[12] >= 0x80;
  const from = isLong ? 14 : 13;
  const end = from + (isLong ? packet[13] : packet[12] & 0x0f);
  const messages = [];
  for (let at = from; at < end;) {
    const length = (packet[at] & 0xe0) === 0xc0 ? 2 : 3;
    messages.push(messageOf(packet.subarray(at, at + length)));
    at += length + 1;
  }
  return messages;
}

/** The least that a network instrument does: it accepts, keeps time, and ignores the journal. */
export function simplestPeer(bytes, { reply, play }) {
  const command = commandOf(bytes);
  if (command === 'IN') {
    reply([0xff, 0xff, 0x4f, 0x4b, ...bytes.subarray(4, 12), ...PEER_SSRC]);
  } else if (command === 'CK' && bytes[8] === 0) {
    reply([...bytes.subarray(0, 4), ...PEER_SSRC, 1, ...bytes.subarray(9)]);
  } else if (!command) {
    messagesIn(bytes).forEach((message) => play(message));
  }
}
