import {
  CHANNEL_COUNT,
  channelOf,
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
const SLOTS_PER_CHANNEL = 0x100;

const BANK_SELECT = 0;

/** A part's first note. */
interface Entrance {
  readonly id: number;
  readonly atMs: number;
  /** 128 × bank + program. */
  voice: number;
}

/** Follows a file's events as they are read, to learn who plays and when the music ends. */
export class Survey {
  // Indexes of events, or -1.
  firstStrike = -1;
  lastStrike = -1;
  private lastKeyRelease = -1;
  private lastPedalRelease = -1;
  private lastSweep = -1;

  private readonly events: TrackEvents;
  private count = 0;
  /**
   * By channel and key, the strikes that await a note-off: above zero while the key is down, and
   * below it once a note-off has followed the last of them.
   */
  private readonly awaited = new Int32Array(CHANNEL_COUNT * SLOTS_PER_CHANNEL);
  /** By the id of the part. */
  private readonly noteCounts: Uint32Array;
  private readonly entrances: Entrance[] = [];
  // By channel.
  private readonly pedalBits = new Uint8Array(CHANNEL_COUNT);
  private readonly banks = new Uint8Array(CHANNEL_COUNT);
  private readonly voices = new Uint16Array(CHANNEL_COUNT);
  private readonly sweptAt = new Int32Array(CHANNEL_COUNT);
  private readonly latestEntrances = new Map<number, Entrance>();

  constructor(events: TrackEvents, trackCount: number) {
    this.events = events;
    this.noteCounts = new Uint32Array(trackCount * CHANNEL_COUNT);
  }

  advanceTo(count: number): void {
    const { messages, tracks } = this.events;
    const { awaited, noteCounts } = this;

    for (let index = this.count; index < count; index += 1) {
      const message = messages[index]!;
      const slot = (message >> 8) & 0xfff;
      const strikes = awaited[slot]!;
      if (message >= 0xa00000) {
        // Of all the rest, only programs, banks and the controllers from 64 up matter here.
        if (message < 0xc00000 ? slot & 64 || !(slot & 63) : message < 0xd00000)
          this.followControl(message, index);
      } else if (message >= 0x900000 && message & 0x7f) {
        if ((noteCounts[tracks[index]! * 16 + (slot >> 8)]! += 1) < 2) this.enter(index);
        awaited[slot] = strikes > 0 ? 1 + strikes : 1 - strikes;
        this.lastStrike = index;
      } else if (strikes !== 0) {
        awaited[slot] = strikes > 0 ? 1 - strikes : 1 + strikes;
        this.lastKeyRelease = index;
      }
    }
    this.count = count;
  }

  parts(): PartTally[] {
    return this.entrances.map(({ id, voice }) => ({
      id,
      track: Math.floor(id / CHANNEL_COUNT),
      channel: id % CHANNEL_COUNT,
      bank: voice >> 7,
      program: voice & 0x7f,
      noteCount: this.noteCounts[id]!,
    }));
  }

  durationMs(): number {
    const timeOf = (index: number): number => this.events.timesMs[index] ?? 0;
    const lastNoteEventMs = timeOf(Math.max(this.lastStrike, this.lastKeyRelease));
    const leftDown =
      [...this.latestEntrances.keys()].some((channel) => this.holdsKey(channel)) ||
      this.pedalBits.some((bits) => bits > 0);
    // Sequencers write their resets at the end of the track, however far off that is.
    const sweptMs = leftDown ? Infinity : timeOf(this.lastSweep);
    return Math.max(
      lastNoteEventMs,
      timeOf(this.lastPedalRelease),
      Math.min(sweptMs, lastNoteEventMs + RING_OUT_MS),
    );
  }

  private enter(index: number): void {
    const channel = channelOf(this.events.messages[index]!);
    const id = this.events.tracks[index]! * CHANNEL_COUNT + channel;
    const entrance = { id, atMs: this.events.timesMs[index]!, voice: this.voices[channel]! };
    this.entrances.push(entrance);
    this.latestEntrances.set(channel, entrance);
    if (this.firstStrike < 0) this.firstStrike = index;
  }

  private followControl(message: number, index: number): void {
    const kind = message >> 20;
    const channel = (message >> 16) & 0x0f;
    const number = (message >> 8) & 0x7f;
    if (kind === 0xc) this.changeProgram(channel, number, index);
    if (kind !== 0xb) return;

    const down = this.pedalBits[channel]!;
    if (number === BANK_SELECT) {
      this.banks[channel] = message & 0x7f;
    } else if (number === SUSTAIN_PEDAL || PEDALS.includes(number)) {
      const bit = 1 << (number - SUSTAIN_PEDAL);
      if ((message & 0x7f) >= PEDAL_HOLDS_FROM) {
        if (!(down & bit)) this.pedalBits[channel] = down | bit;
      } else if (down & bit) {
        this.pedalBits[channel] = down & ~bit;
        this.lastPedalRelease = index;
      }
    } else if (this.events.timesMs[index] === 0) {
      // An opening reset tidies up after an earlier piece, and ends nothing of this one.
    } else if (number === RESET_CONTROLLERS && down > 0) {
      this.pedalBits[channel] = 0;
      this.lastSweep = index;
    } else if (endsAllNotes(number) && this.lastStrike >= this.sweptAt[channel]!) {
      this.sweepKeys(channel, index);
    }
  }

  private sweepKeys(channel: number, index: number): void {
    if (this.holdsKey(channel)) this.lastSweep = index;
    this.awaited.fill(0, channel * SLOTS_PER_CHANNEL, channel * SLOTS_PER_CHANNEL + KEY_COUNT);
    this.sweptAt[channel] = index;
  }

  private holdsKey(channel: number): boolean {
    const { awaited } = this;
    for (let slot = channel * SLOTS_PER_CHANNEL, end = slot + KEY_COUNT; slot < end; slot++) {
      if (awaited[slot]! > 0) return true;
    }
    return false;
  }

  private changeProgram(channel: number, program: number, index: number): void {
    const voice = (this.voices[channel] = (this.banks[channel]! << 7) | program);
    // On one tick, a later track's program change is meant for an earlier track's first notes.
    const entrance = this.latestEntrances.get(channel);
    if (entrance && entrance.atMs === this.events.timesMs[index]) entrance.voice = voice;
  }
}
