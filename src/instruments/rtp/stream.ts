import type { Message } from '../../music/message';
import { FIRST_SEQUENCE, MOST_MESSAGES_IN_PACKET, writeDataPacket } from './data-packet';
import { Journal } from './journal';
import { Repeats } from './repeats';
import type { TimedPacket } from './udp-port';

export interface StreamPacket extends TimedPacket {
  readonly sequence: number;
  /** The messages that this packet carries for the first time. A packet of repeats has none. */
  readonly newMessages: readonly Message[];
}

/**
 * A position in an RTP-MIDI stream. It knows what has been sent so far, and writes the packets that
 * follow.
 */
export class Stream {
  lastAtMs = 0;
  private sequence = FIRST_SEQUENCE;
  private journal = new Journal();
  private repeats = new Repeats();

  constructor(
    private readonly ssrc: number,
    private readonly timestampAt: (atMs: number) => number,
  ) {}

  copy(): Stream {
    return Object.assign(new Stream(this.ssrc, this.timestampAt), this, {
      journal: this.journal.copy(),
      repeats: this.repeats.copy(),
    });
  }

  append(messages: readonly Message[], atMs: number): StreamPacket[] {
    return this.write(messages, atMs, true);
  }

  /** The repeats that fall between the last packet, or `fromMs` if later, and `untilMs`. */
  repeat(fromMs: number, untilMs: number): StreamPacket[] {
    return this.repeats
      .between(Math.max(fromMs, this.lastAtMs), untilMs)
      .flatMap(({ messages, atMs }) => this.write(messages, atMs, false));
  }

  /** Moves on past packets that a copy of this stream wrote. */
  follow(packets: readonly StreamPacket[]): void {
    for (const packet of packets) this.pass(packet);
    this.repeats.forgetBefore(this.lastAtMs);
  }

  private pass({ atMs, sequence, newMessages }: StreamPacket): void {
    this.lastAtMs = Math.max(this.lastAtMs, atMs);
    this.sequence = sequence + 1;
    for (const message of newMessages) {
      this.journal.record(message);
      this.repeats.record(message, this.lastAtMs);
    }
  }

  private write(all: readonly Message[], atMs: number, isNew: boolean): StreamPacket[] {
    const packets = [];
    const timestamp = this.timestampAt(atMs);
    for (let from = 0; from < all.length; from += MOST_MESSAGES_IN_PACKET) {
      const { ssrc, sequence } = this;
      const messages = all.slice(from, from + MOST_MESSAGES_IN_PACKET);
      const journal = this.journal.bytes();
      const bytes = writeDataPacket({ ssrc, sequence, timestamp, messages, journal });
      const packet = { atMs, bytes, sequence, newMessages: isNew ? messages : [] };
      this.pass(packet);
      packets.push(packet);
    }
    return packets;
  }
}
