import { SAMPLE_RATE, type Sample } from '../../src/sampler/pack';
import type { Stereo } from '../../src/sampler/trim';

/** The hammer lands where the sound first reaches this share of its peak. */
const ONSET_SHARE = 0.1;
/** These frames are kept before the onset, so that the fade-in does not soften the attack. */
const FRAMES_BEFORE_ONSET = 80;
const LOUDNESS_FRAMES = 0.3 * SAMPLE_RATE;
const DECAY_SECONDS = 1.5;

/** How much of a recording `measure` needs, with room for the silence before the note. */
export const MEASURED_FRAMES = 2 * SAMPLE_RATE;

type Measures = Pick<Sample, 'markLevel' | 'markFrame' | 'loudness' | 'decayPerS'>;

function loudnessAt(sound: Stereo, from: number): number {
  let energy = 0;
  for (const channel of sound) {
    for (let at = from; at < from + LOUDNESS_FRAMES; at++) energy += channel[at]! ** 2;
  }
  return Math.sqrt(energy / (2 * LOUDNESS_FRAMES));
}

/**
 * Finds the frame that rises furthest above all the frames before it, and a level halfway up that
 * rise. Decoders round differently, but not by enough to reach that level first at any other frame.
 */
function clearestMark(levels: Float32Array, from: number): { frame: number; level: number } {
  let best = { frame: from, level: 0, step: 0 };
  let highest = 0;
  levels.forEach((level, frame) => {
    const step = level - highest;
    if (frame >= from && step > best.step) best = { frame, level: highest + step / 2, step };
    highest = Math.max(highest, level);
  });
  return best;
}

/** `firstFrame` is where the trimmed sample begins in `sound`. */
export function measure(sound: Stereo): Measures & { firstFrame: number } {
  const [left, right] = sound;
  const levels = left
    .subarray(0, LOUDNESS_FRAMES)
    .map((value, at) => Math.max(Math.abs(value), Math.abs(right[at]!)));
  const peak = levels.reduce((highest, level) => Math.max(highest, level));
  const onset = levels.findIndex((level) => level >= peak * ONSET_SHARE);
  const firstFrame = onset - FRAMES_BEFORE_ONSET;
  const mark = clearestMark(levels, onset);
  const loudness = loudnessAt(sound, onset);
  const later = loudnessAt(sound, onset + DECAY_SECONDS * SAMPLE_RATE);
  return {
    firstFrame,
    markLevel: Math.round(mark.level * 32_768),
    markFrame: mark.frame - firstFrame,
    loudness,
    decayPerS: Math.log(loudness / later) / DECAY_SECONDS,
  };
}
