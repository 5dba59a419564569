/** How the piano answers to touch: its loudness, its tone and its dampers. */
import { LOWEST_PIANO_KEY, PEDAL_DOWN_FROM } from '../music/message';
import type { Sample } from './pack';

/**
 * The loudness of one note at velocity 127. Only a fortissimo chord then reaches the mixer's
 * limiter.
 */
const FULL_LOUDNESS = 0.17;
/** Keeps velocity 1 audible, 42 dB below the loudest. */
const LIGHTEST_TOUCH = 0.08;
/** Short strings fade so fast that, for the same weight of attack, they measure quieter. */
const TREBLE_FROM_KEY = 72;
const TREBLE_DB_PER_KEY = -0.33;

/** What the soft pedal takes from a note's loudness, and from the velocity that sets its tone. */
const SOFT_PEDAL_QUIETENS = 0.3;
const SOFT_PEDAL_MELLOWS = 0.25;

const HIGHEST_DAMPED_KEY = 88;
const BASS_DAMPING_PER_S = 8;
const TREBLE_DAMPING_PER_S = 17;

/**
 * A note's loudness does not depend on the sample that plays it, so it does not jump between layers
 * or between neighbouring keys.
 */
export function loudnessOf(key: number, velocity: number, softPedal: number): number {
  const touch = LIGHTEST_TOUCH + ((1 - LIGHTEST_TOUCH) * velocity) / 127;
  const register = 10 ** ((Math.max(0, key - TREBLE_FROM_KEY) * TREBLE_DB_PER_KEY) / 20);
  return FULL_LOUDNESS * touch ** 2 * register * (1 - (SOFT_PEDAL_QUIETENS * softPedal) / 127);
}

export function toneVelocityOf(velocity: number, softPedal: number): number {
  return Math.round(velocity * (1 - (SOFT_PEDAL_MELLOWS * softPedal) / 127));
}

/**
 * Chooses, from the sample numbers in `among`, the nearest in pitch and then the nearest in tone.
 */
export function nearestSample(
  samples: readonly Sample[],
  among: Iterable<number>,
  key: number,
  toneVelocity: number,
): number | undefined {
  let nearest: number | undefined;
  let least = Infinity;
  for (const number of among) {
    const sample = samples[number]!;
    const distance = Math.abs(sample.key - key) * 128 + Math.abs(sample.velocity - toneVelocity);
    if (distance < least) {
      least = distance;
      nearest = number;
    }
  }
  return nearest;
}

export function rateOf(sample: Sample, key: number): number {
  return 2 ** ((key - sample.key - sample.cents / 100) / 12);
}

/**
 * How firmly the dampers lie on the strings, from 0 to 1. Half-pedalling has only a few steps,
 * since each one that the pedal passes costs a command for every ringing voice.
 */
export function damperContactOf(sustainPedal: number): number {
  if (sustainPedal >= PEDAL_DOWN_FROM) return 0;
  if (sustainPedal >= 56) return 0.1;
  if (sustainPedal >= 48) return 0.3;
  if (sustainPedal >= 40) return 0.6;
  return 1;
}

/** Heavy bass strings take longest to stop, and the top strings have no dampers at all. */
export function fullDampingOf(key: number): number {
  if (key > HIGHEST_DAMPED_KEY) return 0;
  const height = (key - LOWEST_PIANO_KEY) / (HIGHEST_DAMPED_KEY - LOWEST_PIANO_KEY);
  return BASS_DAMPING_PER_S + (TREBLE_DAMPING_PER_S - BASS_DAMPING_PER_S) * height;
}
