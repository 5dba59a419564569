import { tidyName } from '../names/track-names';
import { type KeySignature, type Metre, PORT_COUNT, type Tempo } from '../score';
import type { Layout } from './chunks';
import { DEFAULT_QUARTER_MS, isSmpte, type TickClock, ticksPerQuarterOf } from './tempo';
import { decodeText, TEXT_KINDS, type TextPlaces, TRACK_NAME } from './texts';

const PORT = 0x21;
const SET_TEMPO = 0x51;
const TIME_SIGNATURE = 0x58;
const KEY_SIGNATURE = 0x59;

/** A time signature's lower number is written as a power of two, and 64 is the highest in use. */
const SHORTEST_BEAT_POWER = 6;
const MOST_SHARPS = 7;

/** Collects what a file's meta events say. They must be handed in in playing order. */
export class MetaEvents {
  readonly ticksPerQuarter: number;
  readonly trackNames: string[];
  readonly trackPorts: Uint8Array;
  readonly tempos: Tempo[] = [{ atMs: 0, atQuarters: 0, quarterMs: DEFAULT_QUARTER_MS }];
  readonly metres: Metre[] = [];
  readonly keySignatures: KeySignature[] = [];
  readonly textPlaces: TextPlaces = [];
  readonly clock: TickClock;

  private readonly bytes: Uint8Array;
  private readonly followsTempo: boolean;
  /**
   * Ports are numbered in the order that they are met, so a track that names none is on the first.
   */
  private readonly ports: number[] = [];

  constructor(bytes: Uint8Array, { division, spans }: Layout) {
    this.bytes = bytes;
    this.followsTempo = !isSmpte(division);
    this.ticksPerQuarter = ticksPerQuarterOf(division);
    this.trackNames = spans.map(() => '');
    this.trackPorts = new Uint8Array(spans.length);
    this.clock = { fromTick: 0, fromMs: 0, msPerTick: DEFAULT_QUARTER_MS / this.ticksPerQuarter };
  }

  /** The event begins at `place` in the file, and its `length` bytes of data at `start`. */
  add(
    type: number,
    place: number,
    start: number,
    length: number,
    track: number,
    tick: number,
    atMs: number,
  ): void {
    const { bytes, ticksPerQuarter } = this;
    const atQuarters = tick / ticksPerQuarter;
    const first = bytes[start]!;
    const second = bytes[start + 1]!;

    if (type === SET_TEMPO) {
      const quarterMs = ((first << 16) | (second << 8) | bytes[start + 2]!) / 1000;
      if (length < 3 || quarterMs === 0 || !this.followsTempo) return;
      const { clock } = this;
      clock.fromTick = tick;
      clock.fromMs = atMs;
      clock.msPerTick = quarterMs / ticksPerQuarter;
      addChange(this.tempos, { atMs, atQuarters, quarterMs });
    } else if (type === TIME_SIGNATURE) {
      if (length < 2 || first === 0 || second > SHORTEST_BEAT_POWER) return;
      addChange(this.metres, { atQuarters, beats: first, beatUnit: 1 << second });
    } else if (type === KEY_SIGNATURE) {
      const sharps = (first << 24) >> 24;
      if (length < 2 || Math.abs(sharps) > MOST_SHARPS) return;
      addChange(this.keySignatures, { atQuarters, sharps, isMinor: second === 1 });
    } else if (type === PORT && length === 1) {
      if (!this.ports.includes(first)) this.ports.push(first);
      this.trackPorts[track] = this.ports.indexOf(first) % PORT_COUNT;
    } else if (type === TRACK_NAME && (track > 0 || !this.trackNames[0])) {
      this.trackNames[track] ||= tidyName(decodeText(bytes, start, start + length));
    } else if (TEXT_KINDS[type]) {
      this.textPlaces.push(atMs, track, place);
    }
  }
}

/** Of several changes at one position, the last one holds. */
function addChange<Change extends { atQuarters: number }>(changes: Change[], change: Change): void {
  const count = changes.length;
  if (count > 0 && changes[count - 1]!.atQuarters === change.atQuarters)
    changes[count - 1] = change;
  else changes.push(change);
}
