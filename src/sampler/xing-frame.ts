import { SAMPLE_RATE } from './pack';

/** MPEG-1 Layer III at 128 kbit/s and 44.1 kHz, in joint stereo. */
const XING_HEADER = 0xfffb9040;
const XING_BYTES = 417;
const HEADER_BYTES = 4;
const TAG_AT = 36;
const HAS_FRAME_AND_BYTE_COUNTS = 3;
const KBITS_PER_S = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 0];

function countMp3Frames(mp3: Uint8Array): number {
  let count = 0;
  for (let at = 0; at + HEADER_BYTES <= mp3.length; count++) {
    const kbitsPerS = KBITS_PER_S[mp3[at + 2]! >> 4]!;
    if (kbitsPerS === 0) break;
    const paddingBytes = (mp3[at + 2]! >> 1) & 1;
    at += Math.floor((144_000 * kbitsPerS) / SAMPLE_RATE) + paddingBytes;
  }
  return count;
}

/**
 * Copies a pack's MP3 behind a Xing frame, which states its length. Without one, a decoder may guess
 * the length from the bit rate of the first frames and stop there. A note's attack takes more bits
 * than its decay, so that guess is usually too short. The phones do the same in sampler_xing.c.
 */
export function withXingFrame(mp3: Uint8Array): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(XING_BYTES + mp3.length);
  const view = new DataView(file.buffer);
  view.setUint32(0, XING_HEADER);
  file.set(new TextEncoder().encode('Xing'), TAG_AT);
  view.setUint32(TAG_AT + 4, HAS_FRAME_AND_BYTE_COUNTS);
  view.setUint32(TAG_AT + 8, countMp3Frames(mp3));
  view.setUint32(TAG_AT + 12, file.length);
  file.set(mp3, XING_BYTES);
  return file;
}
