import {
  CHANNEL_COUNT,
  endsAllNotes,
  KEY_COUNT,
  PEDALS,
  RESET_CONTROLLERS,
  SUSTAIN_PEDAL,
} from '../message';
import type { PartTally } from '../parts';
import type { TrackEvents } from '../score';

/** What a file leaves down is released this long after its last note event. */
const RING_OUT_MS = 2000;
/** A recorded pedal seldom comes back to 0. Below a quarter of its travel it holds nothing. */
const PEDAL_HOLDS_FROM = 32;
const PEDAL_BITS = PEDALS.reduce((bits, pedal) => bits | (1 << (pedal - SUSTAIN_PEDAL)), 0);

interface Channel {
  /** For each key: twice the strikes that await a note-off, plus 1 if the last event was one. */
  readonly keys: Int32Array;
  struck: boolean;
  /** A bit for each pedal that is down. */
  pedals: number;
  program: number;
  /** The part that struck last, which nearly always strikes next. */
  part: PartTally | undefined;
}

/** Follows a file's events as they are read, to learn who plays and when the music ends. */
export class Survey {
  readonly parts = new Map<number, PartTally>();
  // Indexes of events, or -1.
  firstStrike = -1;
  lastStrike = -1;
  private lastKeyRelease = -1;
  private lastPedalRelease = -1;
  private lastSweep = -1;

  private readonly events: TrackEvents;
  private readonly channels: (Channel | undefined)[] = [];
  private count = 0;

  constructor(events: TrackEvents) {
    this.events = events;
  }

  advanceTo(count: number): void {
    const { messages, tracks } = this.events;
    let { lastStrike, lastKeyRelease } = this;
    let number = 0;
    let channel = this.channel(number);
    let { keys } = channel;

    for (let index = this.count; index < count; index++) {
      const message = messages[index]!;
      const kind = message >> 20;
      const key = (message >> 8) & 0x7f;
      if (((message >> 16) & 0x0f) !== number) {
        number = (message >> 16) & 0x0f;
        channel = this.channels[number] ?? this.channel(number);
        keys = channel.keys;
      }

      if (kind === 0x9 && (message & 0x7f) > 0) {
        const track = tracks[index]!;
        let { part } = channel;
        if (part === undefined || part.track !== track) {
          part = channel.part = this.part(track, number, index);
        }
        part.noteCount++;
        keys[key] = (keys[key]! + 2) | 1;
        channel.struck = true;
        lastStrike = index;
      } else if (kind <= 0x9) {
        const awaited = keys[key]!;
        if (awaited > 0) {
          keys[key] = (awaited - 2) & ~1;
          lastKeyRelease = index;
        }
      } else if (kind === 0xb && key >= SUSTAIN_PEDAL) {
        const pedal = key < SUSTAIN_PEDAL + 8 ? (1 << (key - SUSTAIN_PEDAL)) & PEDAL_BITS : 0;
        if (pedal === 0) {
          this.sweep(channel, key, index);
        } else if ((message & 0x7f) >= PEDAL_HOLDS_FROM) {
          channel.pedals |= pedal;
        } else if (channel.pedals & pedal) {
          channel.pedals &= ~pedal;
          this.lastPedalRelease = index;
        }
      } else if (kind === 0xc) {
        this.changeProgram(channel, key, index);
      }
    }
    this.count = count;
    this.lastStrike = lastStrike;
    this.lastKeyRelease = lastKeyRelease;
  }

  durationMs(): number {
    const timeOf = (index: number): number => this.events.timesMs[index] ?? 0;
    const lastNoteEventMs = timeOf(Math.max(this.lastStrike, this.lastKeyRelease));
    const leftDown = this.channels.some(
      (channel) => channel && (channel.pedals !== 0 || channel.keys.some((key) => key & 1)),
    );
    // Sequencers write their resets at the end of the track, however far off that is.
    const sweptMs = leftDown ? Infinity : timeOf(this.lastSweep);
    return Math.max(
      lastNoteEventMs,
      timeOf(this.lastPedalRelease),
      Math.min(sweptMs, lastNoteEventMs + RING_OUT_MS),
    );
  }

  private sweep(channel: Channel, controller: number, index: number): void {
    if (controller === RESET_CONTROLLERS && channel.pedals !== 0) {
      channel.pedals = 0;
      this.lastSweep = index;
    } else if (channel.struck && endsAllNotes(controller)) {
      if (channel.keys.some((key) => key & 1)) this.lastSweep = index;
      channel.keys.fill(0);
      channel.struck = false;
    }
  }

  private changeProgram(channel: Channel, program: number, index: number): void {
    channel.program = program;
    // On one tick, a later track's program change is meant for an earlier track's first notes.
    if (channel.part && channel.part.firstNoteMs === this.events.timesMs[index]) {
      channel.part.program = program;
    }
  }

  private channel(number: number): Channel {
    return (this.channels[number] ??= {
      keys: new Int32Array(KEY_COUNT),
      struck: false,
      pedals: 0,
      program: 0,
      part: undefined,
    });
  }

  private part(track: number, channel: number, index: number): PartTally {
    const id = track * CHANNEL_COUNT + channel;
    let part = this.parts.get(id);
    if (!part) {
      const { program } = this.channel(channel);
      const firstNoteMs = this.events.timesMs[index]!;
      part = { id, track, channel, program, firstNoteMs, noteCount: 0 };
      this.parts.set(id, part);
      if (this.firstStrike < 0) this.firstStrike = index;
    }
    return part;
  }
}
