import { clamp } from '../runtime/clamp';
import { Failure } from '../runtime/failure';
import type { Sample } from './pack';

const FADE_IN_FRAMES = 32;

/** Left and right, where full scale is 1. */
export type Stereo = readonly [Float32Array, Float32Array];

/**
 * Cuts a decoded MP3 to the `frameCount` frames that voices play. Every mixer does just this.
 *
 * Each decoder puts its own amount of silence first, so the cut is made from a mark in the sound:
 * the first frame where either channel reaches ±`markLevel` (of 32,768) becomes frame `markFrame`.
 * Frames that the decoder left out before the mark are 0, but a decode that ends too early is
 * refused. Both ends then fade along a straight line.
 *
 * `trimmed` may be `decoded` itself. Whatever it holds beyond `frameCount` becomes silence.
 */
export function trim(sample: Sample, decoded: Stereo, trimmed: Stereo): void {
  const { frameCount, fadeFrames, markFrame } = sample;
  const level = sample.markLevel / 32_768;
  const [left, right] = decoded;
  const mark = left.findIndex(
    (value, at) => Math.max(Math.abs(value), Math.abs(right[at]!)) >= level,
  );
  if (mark < 0) throw new Failure('sound-failed', { cause: new Error('A sample is silent') });

  const first = mark - markFrame;
  if (first + frameCount > left.length) {
    throw new Failure('sound-failed', { cause: new Error('A sample was decoded only in part') });
  }
  trimmed.forEach((frames, channel) => {
    const length = Math.min(frameCount, frames.length);
    const missing = clamp(-first, 0, length);
    const kept = decoded[channel]!.subarray(first + missing, first + length);
    frames.set(kept, missing);
    frames.fill(0, 0, missing).fill(0, missing + kept.length);
    for (let at = 0; at < FADE_IN_FRAMES; at++) frames[at]! *= at / FADE_IN_FRAMES;
    for (let back = 0; back < fadeFrames; back++)
      frames[frameCount - 1 - back]! *= back / fadeFrames;
  });
}
