import type { TimedText } from '../score';
import { readQuantity } from './track-cursor';

export const TRACK_NAME = 0x03;
export const LYRIC = 0x05;
export const TEXT_KINDS: Partial<Record<number, TimedText['kind']>> = {
  0x01: 'text',
  0x02: 'copyright',
  [TRACK_NAME]: 'name',
  [LYRIC]: 'lyric',
  0x06: 'marker',
};

/** Three numbers for each text event: its time in milliseconds, its track and its place in the file. */
export type TextPlaces = number[];

const decoder = new TextDecoder();

export const decodeText = (bytes: Uint8Array, start: number, end: number): string =>
  decoder.decode(bytes.subarray(start, end));

export function readTexts(bytes: Uint8Array, places: TextPlaces): TimedText[] {
  const texts: TimedText[] = [];
  for (let index = 0; index < places.length; index += 3) {
    const place = places[index + 2]!;
    const cursor = { position: place + 2, end: bytes.length };
    const length = readQuantity(bytes, cursor);
    texts.push({
      atMs: places[index]!,
      kind: TEXT_KINDS[bytes[place + 1]!]!,
      track: places[index + 1]!,
      text: decodeText(bytes, cursor.position, cursor.position + length),
    });
  }
  return texts;
}
