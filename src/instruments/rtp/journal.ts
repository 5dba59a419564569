import {
  ALL_NOTES_OFF,
  CHANNEL_COUNT,
  channelOf,
  CONTROL_CHANGE,
  isNoteOff,
  isStrike,
  KEY_COUNT,
  keyOf,
  kindOf,
  PEDALS,
  PITCH_BEND,
  PROGRAM_CHANGE,
  valueOf,
  type Message,
} from '../../music/message';

/**
 * These are the pedals, modulation, volume, pan and expression. Sending one of their values twice
 * does no harm.
 */
export const LASTING_CONTROLLERS: readonly number[] = [...PEDALS, 1, 7, 10, 11];

const HAS_CHANNELS = 0x20;
const CHAPTER = { program: 0x80, controllers: 0x40, wheel: 0x10, notes: 0x08 };
const NO_OFF_BITS = 0xf0;
/**
 * This limit keeps a journal of all 16 channels within one Ethernet frame. It is safe because only
 * lifted keys need to be repaired.
 */
const MOST_HELD_KEYS_LOGGED = 20;

class ChannelJournal {
  private program?: number;
  private wheel?: Message;
  private controllers = new Map<number, number>();
  private velocities = new Map<number, number>();
  /** A bit for each key that has been lifted, the lowest key in the highest bit. */
  private offBits = new Uint8Array(KEY_COUNT / 8);
  private lowOctet = Infinity;
  private highOctet = -1;
  private encoded?: Uint8Array;

  constructor(private readonly channel: number) {}

  copy(): ChannelJournal {
    return Object.assign(new ChannelJournal(this.channel), this, {
      controllers: new Map(this.controllers),
      velocities: new Map(this.velocities),
      offBits: this.offBits.slice(),
    });
  }

  record(message: Message): void {
    const kind = kindOf(message);
    const key = keyOf(message);
    this.encoded = undefined;
    if (isStrike(message)) {
      this.velocities.set(key, valueOf(message));
      this.offBits[key >> 3]! &= ~(0x80 >> (key & 7));
    } else if (isNoteOff(message)) {
      this.lift(key);
    } else if (kind === PROGRAM_CHANGE) {
      this.program = key;
    } else if (kind === PITCH_BEND) {
      this.wheel = message;
    } else if (kind === CONTROL_CHANGE && key === ALL_NOTES_OFF) {
      this.velocities.forEach((_, heldKey) => this.lift(heldKey));
    } else if (kind === CONTROL_CHANGE && LASTING_CONTROLLERS.includes(key)) {
      // The journal lists controllers oldest first, so a changed one moves to the end.
      this.controllers.delete(key);
      this.controllers.set(key, valueOf(message));
    }
  }

  bytes(): Uint8Array {
    return (this.encoded ??= this.encode());
  }

  private lift(key: number): void {
    this.velocities.delete(key);
    this.offBits[key >> 3]! |= 0x80 >> (key & 7);
    this.lowOctet = Math.min(this.lowOctet, key >> 3);
    this.highOctet = Math.max(this.highOctet, key >> 3);
  }

  private encode(): Uint8Array {
    const bytes = [this.channel << 3, 0, 0];
    let chapters = 0;
    if (this.program !== undefined) {
      chapters |= CHAPTER.program;
      bytes.push(this.program, 0, 0);
    }
    if (this.controllers.size > 0) {
      chapters |= CHAPTER.controllers;
      bytes.push(this.controllers.size - 1);
      this.controllers.forEach((value, controller) => bytes.push(controller, value));
    }
    if (this.wheel !== undefined) {
      chapters |= CHAPTER.wheel;
      bytes.push(keyOf(this.wheel), valueOf(this.wheel));
    }
    if (this.velocities.size > 0 || this.highOctet >= 0) {
      chapters |= CHAPTER.notes;
      this.writeNotes(bytes);
    }
    bytes[1] = bytes.length;
    bytes[2] = chapters;
    return new Uint8Array(bytes);
  }

  private writeNotes(bytes: number[]): void {
    const { lowOctet, highOctet } = this;
    let logsLeft = Math.min(this.velocities.size, MOST_HELD_KEYS_LOGGED);
    bytes.push(logsLeft, highOctet < 0 ? NO_OFF_BITS : (lowOctet << 4) | highOctet);
    // The velocity's top bit is clear, which advises against playing a lost strike late.
    this.velocities.forEach((velocity, key) => {
      if (logsLeft-- > 0) bytes.push(key, velocity);
    });
    for (let octet = lowOctet; octet <= highOctet; octet++) bytes.push(this.offBits[octet]!);
  }
}

/**
 * The recovery journal of RFC 6295, from which a receiver repairs what lost packets left wrong. It
 * always holds the whole state, as instruments disagree on how to report what they have received.
 */
export class Journal {
  private channels = new Array<ChannelJournal | undefined>(CHANNEL_COUNT).fill(undefined);
  private encoded?: Uint8Array;

  copy(): Journal {
    const copy = new Journal();
    copy.channels = this.channels.map((channel) => channel?.copy());
    return copy;
  }

  record(message: Message): void {
    const channel = channelOf(message);
    (this.channels[channel] ??= new ChannelJournal(channel)).record(message);
    this.encoded = undefined;
  }

  /** Bytes 1 and 2, the checkpoint packet's number, are left for the caller to fill in. */
  bytes(): Uint8Array {
    return (this.encoded ??= this.encode());
  }

  private encode(): Uint8Array {
    const parts = this.channels.filter((each) => each !== undefined).map((each) => each.bytes());
    let offset = 3;
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, offset));
    if (parts.length > 0) bytes[0] = HAS_CHANNELS | (parts.length - 1);
    for (const part of parts) {
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }
}
