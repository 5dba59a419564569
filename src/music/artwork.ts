import { CHANNEL_COUNT, channelOf, isNoteOff, isStrike, keyOf } from './message';
import type { Note } from './arrangement';
import type { Score } from './score';

/** A hole in the paper, one cell wide. `y` is its top, counted from the top of the grid. */
export interface Slot {
  readonly x: number;
  readonly y: number;
  readonly height: number;
}

export const ARTWORK_CELLS = 16;
const MARGIN_CELLS = 2;
const INNER_CELLS = ARTWORK_CELLS - 2 * MARGIN_CELLS;
const NOTE_COUNT = 24;

/** A piece's opening as a piano roll, pitch across and time upward: three hex digits to a slot. */
export function artworkOf(score: Score): string {
  const notes = openingOf(score);
  const keys = notes.map((note) => note.key);
  const lowestKey = Math.min(...keys);
  const keySpan = Math.max(...keys) - lowestKey;
  const width = Math.min(keySpan, INNER_CELLS - 1);
  const left = MARGIN_CELLS + Math.floor((INNER_CELLS - 1 - width) / 2);
  const firstMs = notes[0]?.startMs ?? 0;
  const spanMs = (notes[notes.length - 1]?.startMs ?? 0) - firstMs;
  const rowAt = (timeMs: number): number =>
    Math.min(Math.round(((timeMs - firstMs) / (spanMs || 1)) * (INNER_CELLS - 1)), INNER_CELLS);

  // The notes are drawn from the last one back, so that each slot stops short of the one above it.
  const ceilings = new Map<number, number>();
  let artwork = '';
  for (const { key, startMs, endMs } of notes.reverse()) {
    const x = left + Math.round(((key - lowestKey) / (keySpan || 1)) * width);
    const bottom = rowAt(startMs);
    const top = Math.min(Math.max(rowAt(endMs), bottom + 1), ceilings.get(x) ?? INNER_CELLS);
    if (top <= bottom) continue;
    ceilings.set(x, bottom);
    const slot = [x, ARTWORK_CELLS - MARGIN_CELLS - top, top - bottom];
    artwork = slot.map((cells) => cells.toString(16)).join('') + artwork;
  }
  return artwork;
}

/** Artwork arrives in indexes and backups, so whatever is not a slot on the grid is passed over. */
export function slotsOf(artwork: string): Slot[] {
  const codes = artwork.slice(0, 3 * NOTE_COUNT).match(/[0-9a-f]{3}/g) ?? [];
  return codes
    .map((code) => parseInt(code, 16))
    .map((code) => ({ x: code >> 8, y: (code >> 4) & 0xf, height: code & 0xf }))
    .filter(({ y, height }) => height > 0 && y + height <= ARTWORK_CELLS);
}

/**
 * The piece's first notes, without the drums unless it has nothing else. A note that is still held
 * after the last of them has an infinite `endMs`.
 */
function openingOf({ timesMs, messages, tracks, parts }: Score): Note[] {
  const pitched = parts.filter((part) => part.kind !== 'drums');
  const shown = new Set((pitched.length > 0 ? pitched : parts).map((part) => part.id));
  const notes: { channel: number; key: number; startMs: number; endMs: number }[] = [];

  for (let index = 0; index < messages.length && notes.length < NOTE_COUNT; index++) {
    const message = messages[index]!;
    const channel = channelOf(message);
    const key = keyOf(message);
    if (isStrike(message) && shown.has(tracks[index]! * CHANNEL_COUNT + channel)) {
      notes.push({ channel, key, startMs: timesMs[index]!, endMs: Infinity });
    } else if (isNoteOff(message)) {
      const held = notes.find(
        (note) => note.endMs === Infinity && note.key === key && note.channel === channel,
      );
      if (held) held.endMs = timesMs[index]!;
    }
  }
  return notes;
}
