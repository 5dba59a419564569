import type { PacketQueue, TimedPacket } from '../../../instruments/rtp/udp-port';
import { bytesOf, type Message } from '../../../music/message';
import type { TimedQueue } from '../../../playback/output';
import { forNative } from '../native-bytes';

const HEADER_LENGTH = 10;

/** The list that modules/midi/ios/core/timed_queue.h describes. */
export function packPackets(packets: readonly TimedPacket[]): Uint8Array {
  const length = packets.reduce((sum, { bytes }) => sum + HEADER_LENGTH + bytes.length, 0);
  const packed = new Uint8Array(length);
  const view = new DataView(packed.buffer);
  let offset = 0;
  for (const { atMs, bytes } of packets) {
    view.setFloat64(offset, atMs, true);
    view.setUint16(offset + 8, bytes.length, true);
    packed.set(bytes, offset + HEADER_LENGTH);
    offset += HEADER_LENGTH + bytes.length;
  }
  return forNative(packed);
}

/** For the system's MIDI, which is sent one message at a time. */
export function messageQueue(packets: PacketQueue): TimedQueue {
  const together = (messages: readonly Message[], atMs: number): TimedPacket[] =>
    messages.map((message) => ({ atMs, bytes: bytesOf(message) }));
  return {
    nowMs: () => packets.nowMs(),
    enqueue: ({ events, fedUntilMs, failsafe }) =>
      packets.enqueue(
        events.map(({ atMs, message }) => ({ atMs, bytes: bytesOf(message) })),
        together(failsafe, fedUntilMs),
      ),
    cancel: () => packets.cancel(),
    release: (messages) => packets.release(together(messages, 0)),
  };
}
