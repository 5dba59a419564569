import type { Message } from '../../music/message';
import type { Batch, TimedMessage, TimedQueue } from '../../playback/output';
import type { Clock } from '../../runtime/clock';
import { timestampOf } from './session-packets';
import { Stream, type StreamPacket } from './stream';
import type { PacketQueue } from './udp-port';

/** Nothing follows a failsafe to repair it, so it is said five times, soon enough for a closing app. */
const FAILSAFE_DELAYS_MS = [0, 70, 140, 210, 280];
/** A repeat that fell due while its batch was being written would set the whole timeline back. */
const WRITING_TIME_MS = 50;
/** This much is handed over first, and plays while the seconds after it are being written. */
const NEAR_MS = 400;

/**
 * Turns music into finished RTP-MIDI packets, seconds ahead. Each packet's number and journal depend
 * on those before it, so a cancel winds the stream back to the last packet that was committed.
 */
export class RtpQueue implements TimedQueue {
  /** The stream after the packets known to be committed, and after all those enqueued. */
  private settled: Stream;
  private ahead: Stream;
  /** The packets between those two places. */
  private inFlight: StreamPacket[] = [];
  /** Both count from the last cancel. */
  private settledPackets = 0;
  private settledEvents = 0;
  /**
   * Armed as the packet queue's failsafe, where the next batch can replace them: the repeats that
   * follow the last event, then the batch's own failsafe, whose packets alone hold news.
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
      ...FAILSAFE_DELAYS_MS.flatMap((delayMs) => beyond.say(failsafe, dryAtMs + delayMs)),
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
    const release = this.ahead.say(messages, Math.max(nowMs, this.ahead.lastAtMs));
    const dueMs = this.packets.release(release);
    this.settled.follow(release);
    this.tail = this.ahead.copy().repeat(dueMs, Infinity);
    this.packets.enqueue([], this.tail);
    return dueMs;
  }

  /** Withdraws the tail's repeats, takes note of all that has been sent, and returns the time. */
  private catchUp(): number {
    const beforeMs = this.packets.nowMs();
    const failsafe = this.tail.filter(({ atMs, news }) => atMs > beforeMs && news.length > 0);
    this.packets.enqueue([], failsafe);
    // Read again, so that a packet's number may be skipped, which is harmless, but never reused.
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
    for (const { news } of committed) this.settledEvents += news.length;
  }

  private write(events: readonly TimedMessage[], nowMs: number): StreamPacket[] {
    const packets: StreamPacket[] = [];
    for (let index = 0; index < events.length;) {
      const { atMs } = events[index]!;
      const together: Message[] = [];
      do together.push(events[index++]!.message);
      while (events[index]?.atMs === atMs);
      packets.push(...this.ahead.repeat(nowMs + WRITING_TIME_MS, atMs));
      packets.push(...this.ahead.say(together, atMs));
    }
    this.inFlight = this.inFlight.concat(packets);
    return packets;
  }
}
