import {
  BANK_SELECT,
  CHANNEL_COUNT,
  channelOf,
  endsAllNotes,
  KEY_COUNT,
  PEDAL_HOLDS_FROM,
  PEDALS,
  RESET_CONTROLLERS,
  SUSTAIN_PEDAL,
} from '../message';
import { hasPitch } from '../names/program-names';
import { PORT_COUNT, portChannelOf, type Score, type TrackEvents } from '../score';
import type { PartStats } from './parts';

/** What a file leaves down is released this long after its last note event. */
const RING_OUT_MS = 2000;
/** No string rings for longer, so a release that is later than this ends nothing but silence. */
const LONGEST_ENDING_MS = 30_000;
const SLOTS_PER_CHANNEL = 0x100;

type Tracks = Pick<Score, 'trackNames' | 'trackPorts'>;

/** A part's first note that has a pitch or, while there is none, its very first. */
interface FirstNote {
  readonly id: number;
  atMs: number;
  /** The voice is 128 × bank + program. */
  voice: number;
  /** How many notes the part played before it, as sound effects. */
  effectCount: number;
}

/** Follows a file's events as they are read, to learn who plays and when the music ends. */
export class ScoreStats {
  // Each of these is the index of an event, or -1 while there has been none.
  private firstStrike = -1;
  lastStrike = -1;
  private lastKeyRelease = -1;
  private lastPedalRelease = -1;
  private lastReset = -1;

  private readonly events: TrackEvents;
  private readonly file: Tracks;
  private count = 0;
  private keysDown = 0;
  /**
   * For each channel and key, the number of strikes that await a note-off. It is positive while the
   * key is down, and negative once a note-off has followed the last of them.
   */
  private readonly awaited = new Int32Array(CHANNEL_COUNT * SLOTS_PER_CHANNEL);
  // These two are indexed by the id of the part. Notes are counted from the first that has a pitch.
  private readonly noteCounts: Uint32Array;
  private readonly firstNotes = new Map<number, FirstNote>();
  // These two are indexed by channel.
  private readonly pedalBits = new Uint8Array(CHANNEL_COUNT);
  private readonly notesOffAt = new Int32Array(CHANNEL_COUNT);
  // These three are indexed by port and channel.
  private readonly banks = new Uint8Array(PORT_COUNT * CHANNEL_COUNT);
  private readonly voices = new Uint16Array(PORT_COUNT * CHANNEL_COUNT);
  private readonly latestFirstNotes = new Map<number, FirstNote>();

  constructor(events: TrackEvents, file: Tracks) {
    this.events = events;
    this.file = file;
    this.noteCounts = new Uint32Array(file.trackNames.length * CHANNEL_COUNT);
  }

  advanceTo(count: number): void {
    const { messages, tracks } = this.events;
    const { awaited, noteCounts } = this;
    let pressed = 0;

    for (let index = this.count; index < count; index += 1) {
      const message = messages[index]!;
      const slot = (message >> 8) & 0xfff;
      const strikes = awaited[slot]!;
      if (message < 0x900000 || (message < 0xa00000 && !(message & 0x7f))) {
        if (strikes > 0) {
          pressed -= 1;
          awaited[slot] = 1 - strikes;
          this.lastKeyRelease = index;
        } else if (strikes < 0) {
          awaited[slot] = 1 + strikes;
          if (this.events.timesMs[index]! <= this.latestEndMs()) this.lastKeyRelease = index;
        }
      } else if (message < 0xa00000) {
        if ((noteCounts[tracks[index]! * 16 + (slot >> 8)]! += 1) < 2) this.addPart(index);
        if (strikes > 0) {
          awaited[slot] = 1 + strikes;
        } else {
          pressed += 1;
          awaited[slot] = 1 - strikes;
        }
        this.lastStrike = index;
      } else if (message < 0xc00000 ? slot & 64 || !(slot & 63) : message < 0xd00000) {
        // Of all the rest, only programs, banks and the controllers from 64 up matter here.
        this.followControl(message, index);
      }
    }
    this.count = count;
    this.keysDown += pressed;
  }

  parts(): PartStats[] {
    return [...this.firstNotes.values()].map(({ id, atMs, voice }) => ({
      id,
      atMs,
      track: Math.floor(id / CHANNEL_COUNT),
      channel: id % CHANNEL_COUNT,
      bank: voice >> 7,
      program: voice & 0x7f,
      noteCount: this.noteCountOf(id),
    }));
  }

  noteCountOf(partId: number): number {
    return this.noteCounts[partId]! + (this.firstNotes.get(partId)?.effectCount ?? 0);
  }

  totals(): Pick<Score, 'noteOns' | 'firstNoteMs' | 'lastNoteOnMs' | 'durationMs'> {
    return {
      noteOns: [...this.firstNotes.keys()].reduce((sum, id) => sum + this.noteCountOf(id), 0),
      firstNoteMs: this.events.timesMs[this.firstStrike] ?? 0,
      lastNoteOnMs: this.events.timesMs[this.lastStrike] ?? 0,
      durationMs: this.durationMs(),
    };
  }

  private durationMs(): number {
    const timeOf = (index: number): number => this.events.timesMs[index] ?? 0;
    const lastNoteEventMs = timeOf(Math.max(this.lastStrike, this.lastKeyRelease));
    const leftDown = this.keysDown > 0 || this.pedalBits.some((bits) => bits > 0);
    // Sequencers write their resets at the end of the track, however far off that is.
    const resetMs = leftDown ? Infinity : timeOf(this.lastReset);
    const releasedMs = Math.max(
      lastNoteEventMs,
      timeOf(this.lastPedalRelease),
      Math.min(resetMs, lastNoteEventMs + RING_OUT_MS),
    );
    return Math.min(releasedMs, this.latestEndMs());
  }

  private latestEndMs(): number {
    return (this.events.timesMs[this.lastStrike] ?? 0) + LONGEST_ENDING_MS;
  }

  private portChannelAt(index: number): number {
    const { tracks, messages } = this.events;
    return portChannelOf(this.file, tracks[index]!, channelOf(messages[index]!));
  }

  /**
   * This is called for each of a part's notes until one has a pitch, as a part may open with a
   * sound effect and then play a tune.
   */
  private addPart(index: number): void {
    const id = this.events.tracks[index]! * CHANNEL_COUNT + channelOf(this.events.messages[index]!);
    const atMs = this.events.timesMs[index]!;
    const channel = this.portChannelAt(index);
    const voice = this.voices[channel]!;
    const firstNote = this.firstNotes.get(id) ?? { id, atMs, voice, effectCount: 0 };
    if (hasPitch(voice & 0x7f)) {
      firstNote.atMs = atMs;
      firstNote.voice = voice;
    } else {
      firstNote.effectCount++;
      this.noteCounts[id] = 0;
    }
    this.firstNotes.set(id, firstNote);
    this.latestFirstNotes.set(channel, firstNote);
    if (this.firstStrike < 0) this.firstStrike = index;
  }

  private followControl(message: number, index: number): void {
    const kind = message >> 20;
    const channel = (message >> 16) & 0x0f;
    const number = (message >> 8) & 0x7f;
    if (kind === 0xc) this.changeProgram(number, index);
    if (kind !== 0xb) return;

    const down = this.pedalBits[channel]!;
    if (number === BANK_SELECT) {
      this.banks[this.portChannelAt(index)] = message & 0x7f;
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
      this.lastReset = index;
    } else if (endsAllNotes(number) && this.lastStrike >= this.notesOffAt[channel]!) {
      this.endAllNotes(channel, index);
    }
  }

  private endAllNotes(channel: number, index: number): void {
    const first = channel * SLOTS_PER_CHANNEL;
    const keys = this.awaited.subarray(first, first + KEY_COUNT);
    for (let key = 0; key < KEY_COUNT; key++) {
      if (keys[key]! <= 0) continue;
      this.keysDown -= 1;
      this.lastReset = index;
    }
    keys.fill(0);
    this.notesOffAt[channel] = index;
  }

  private changeProgram(program: number, index: number): void {
    const channel = this.portChannelAt(index);
    const voice = (this.voices[channel] = (this.banks[channel]! << 7) | program);
    // On one tick, a later track's program change is meant for an earlier track's first notes.
    const firstNote = this.latestFirstNotes.get(channel);
    if (firstNote && firstNote.atMs === this.events.timesMs[index]) firstNote.voice = voice;
  }
}
