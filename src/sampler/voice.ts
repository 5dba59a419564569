import type { DampVoice, StartVoice } from './mixer';
import { SAMPLE_RATE, type Sample } from './pack';

/** This is 86 dB below full scale, so a voice that stops at this level makes no click. */
const INAUDIBLE = 5e-5;

/**
 * What the mixer is doing with one strike. A voice is immutable, so copies of a piano can share it.
 */
export interface Voice {
  readonly key: number;
  readonly start: StartVoice;
  readonly sample: Sample;
  /** The voice's key has been struck again, so the voice fades whatever the pedals do. */
  readonly restruck: boolean;
  readonly dampingPerS: number;
  readonly dampedAtFrame: number;
  /** The level of the envelope at `dampedAtFrame`. */
  readonly envelope: number;
  readonly endFrame: number;
}

const runsOutAt = (start: StartVoice, sample: Sample): number =>
  start.atFrame + Math.ceil(sample.frameCount / start.rate);

const envelopeAt = (voice: Voice, frame: number): number =>
  voice.envelope * Math.exp((-voice.dampingPerS * (frame - voice.dampedAtFrame)) / SAMPLE_RATE);

export function startedVoice(key: number, start: StartVoice, sample: Sample): Voice {
  return {
    key,
    start,
    sample,
    restruck: false,
    dampingPerS: 0,
    dampedAtFrame: start.atFrame,
    envelope: 1,
    endFrame: runsOutAt(start, sample),
  };
}

export function dampedVoice(
  voice: Voice,
  frame: number,
  dampingPerS: number,
  restruck = voice.restruck,
): Voice {
  const { key, start, sample } = voice;
  const envelope = envelopeAt(voice, frame);
  const toFall = Math.max(0, Math.log((sample.loudness * start.gain * envelope) / INAUDIBLE));
  const fadeFrames = dampingPerS > 0 ? Math.ceil((toFall / dampingPerS) * SAMPLE_RATE) : Infinity;
  const endFrame = Math.min(frame + fadeFrames, runsOutAt(start, sample));
  return { key, start, sample, restruck, dampingPerS, dampedAtFrame: frame, envelope, endFrame };
}

export function dampCommandOf({ start, dampedAtFrame, dampingPerS, endFrame }: Voice): DampVoice {
  return { kind: 'damp', atFrame: dampedAtFrame, voice: start.voice, dampingPerS, endFrame };
}

/** This estimate is close enough to choose the voice that will be missed least. */
export function roughLoudnessAt(voice: Voice, frame: number): number {
  const { start, sample } = voice;
  const decay = Math.exp((-sample.decayPerS * (frame - start.atFrame)) / SAMPLE_RATE);
  return sample.loudness * start.gain * decay * envelopeAt(voice, frame);
}
