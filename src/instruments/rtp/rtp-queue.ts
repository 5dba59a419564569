import type { Message } from '../../music/message';
import type { Batch, TimedMessage, TimedQueue } from '../../playback/output';
import type { Clock } from '../../runtime/clock';
import { timestampOf } from './session-packets';
import { Stream, type StreamPacket } from './stream';
import type { PacketQueue } from './udp-port';

/**
 * No later packet can repair a lost failsafe, so it is sent five times, all soon enough for an app
 * that is closing.
 */
const FAILSAFE_DELAYS_MS = [0, 70, 140, 210, 280];
/**
 * Repeats that are due within this time are skipped. One that fell due while its batch was being
 * written would set the whole timeline back.
 */
const WRITING_TIME_MS = 50;
/** This much of a batch is handed over first, so that it plays while the rest is being written. */
const NEAR_MS = 400;

/**
 * Turns music into finished RTP-MIDI packets, seconds ahead. Each packet's number and journal depend
 * on those before it, so a cancel winds the stream back to the last packet that was committed.
 */
export class RtpQueue implements TimedQueue {
  /** The stream after the packets known to be committed, and after all those enqueued. */
  private settled: Stream;
  private ahead: Stream;
  /** The packets that lie between `settled` and `ahead`. */
  private inFlight: StreamPacket[] = [];
  /** These two count from the last cancel. */
  private settledPackets = 0;
  private settledEvents = 0;
  /**
   * These packets are armed as the packet queue's failsafe, where the next batch can replace them.
   * They are the repeats that follow the last event, and then the batch's own failsafe. Only the
   * latter hold new messages.
   */
  private tail: StreamPacket[] = [];
  private clockAheadMs = 0;

  constructor(
    private readonly packets: PacketQueue,
    private readonly clock: Clock,
    ssrc: number,
  ) {
    this.settled = new Stream(ssrc, (atMs) => timestampOf(atMs + this.clockAheadMs));
    this.ahead = this.settled.copy();
  }

  nowMs(): number {
    return this.packets.nowMs();
  }

  enqueue({ events, fedUntilMs, failsafe }: Batch): void {
    const nowMs = this.catchUp();
    const near = events.filter(({ atMs }) => atMs <= nowMs + NEAR_MS);
    if (near.length > 0) this.packets.enqueue(this.write(near, nowMs), this.tail);
    const far = this.write(events.slice(near.length), nowMs);

    const beyond = this.ahead.copy();
    const dryAtMs = Math.max(fedUntilMs, beyond.lastAtMs);
    this.tail = [
      ...beyond.repeat(nowMs, failsafe.length > 0 ? dryAtMs : Infinity),
      ...FAILSAFE_DELAYS_MS.flatMap((delayMs) => beyond.append(failsafe, dryAtMs + delayMs)),
    ];
    this.packets.enqueue(far, this.tail);
  }

  cancel(): number {
    this.settle(this.packets.cancel() - this.settledPackets);
    if (this.inFlight.length > 0) {
      this.inFlight = [];
      this.ahead = this.settled.copy();
      this.catchUp();
    }
    const count = this.settledEvents;
    this.settledPackets = 0;
    this.settledEvents = 0;
    return count;
  }

  release(messages: readonly Message[]): number {
    const nowMs = this.catchUp();
    this.settle(this.inFlight.length);
    const release = this.ahead.append(messages, Math.max(nowMs, this.ahead.lastAtMs));
    const dueMs = this.packets.release(release);
    this.settled.follow(release);
    this.tail = this.ahead.copy().repeat(dueMs, Infinity);
    this.packets.enqueue([], this.tail);
    return dueMs;
  }

  /** Withdraws the tail's repeats, takes note of all that has been sent, and returns the time. */
  private catchUp(): number {
    const beforeMs = this.packets.nowMs();
    const failsafe = this.tail.filter(
      ({ atMs, newMessages }) => atMs > beforeMs && newMessages.length > 0,
    );
    this.packets.enqueue([], failsafe);
    // The time is read again, so a packet's number may be skipped, which is harmless, but is never
    // reused.
    const nowMs = this.packets.nowMs();
    this.clockAheadMs = this.clock.nowMs() - nowMs;

    const isSent = ({ atMs }: StreamPacket): boolean => atMs <= nowMs;
    this.settle(this.inFlight.filter(isSent).length);
    const sentTail = this.tail.filter(isSent);
    this.settled.follow(sentTail);
    this.ahead.follow(sentTail);
    this.tail = failsafe.filter((packet) => !isSent(packet));
    return nowMs;
  }

  private settle(count: number): void {
    const committed = this.inFlight.splice(0, count);
    this.settled.follow(committed);
    this.settledPackets += committed.length;
    for (const { newMessages } of committed) this.settledEvents += newMessages.length;
  }

  private write(events: readonly TimedMessage[], nowMs: number): StreamPacket[] {
    const packets: StreamPacket[] = [];
    for (let index = 0; index < events.length;) {
      const { atMs } = events[index]!;
      const together: Message[] = [];
      do together.push(events[index++]!.message);
      while (events[index]?.atMs === atMs);
      packets.push(...this.ahead.repeat(nowMs + WRITING_TIME_MS, atMs));
      packets.push(...this.ahead.append(together, atMs));
    }
    this.inFlight = this.inFlight.concat(packets);
    return packets;
  }
}
