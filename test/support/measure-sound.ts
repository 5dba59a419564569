import { SAMPLE_RATE } from '../../src/sampler/pack';

// A sound is `{ left, right }`, two Float32Arrays at `SAMPLE_RATE` in which full scale is 1.

export const framesOf = (ms) => Math.round((ms * SAMPLE_RATE) / 1000);
export const msOf = (frames) => (frames * 1000) / SAMPLE_RATE;
export const decibels = (ratio) => 20 * Math.log10(ratio);

export const span = ({ left, right }, fromMs, toMs) => ({
  left: left.subarray(framesOf(fromMs), framesOf(toMs)),
  right: right.subarray(framesOf(fromMs), framesOf(toMs)),
});

const sizeAt = ({ left, right }, frame) => Math.max(Math.abs(left[frame]), Math.abs(right[frame]));

export function peakOf(sound) {
  let peak = 0;
  for (let frame = 0; frame < sound.left.length; frame++)
    peak = Math.max(peak, sizeAt(sound, frame));
  return peak;
}

/** The root mean square, in decibels of full scale. */
export function levelOf({ left, right }) {
  let energy = 0;
  for (let frame = 0; frame < left.length; frame++) energy += left[frame] ** 2 + right[frame] ** 2;
  return decibels(Math.sqrt(energy / (2 * left.length)));
}

/** When the note due at `dueMs` first reaches a tenth of its peak. It needs 40 ms of quiet before. */
export function onsetNear(sound, dueMs) {
  const around = span(sound, dueMs - 40, dueMs + 120);
  const level = peakOf(around) / 10;
  return dueMs - 40 + msOf(around.left.findIndex((_, frame) => sizeAt(around, frame) >= level));
}

/** Goertzel's filter, under a triangular window. */
function powerAt(channel, hertz) {
  const turn = 2 * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
  let last = 0;
  let before = 0;
  for (let frame = 0; frame < channel.length; frame++) {
    const next =
      channel[frame] * (1 - Math.abs((2 * frame) / channel.length - 1)) + turn * last - before;
    before = last;
    last = next;
  }
  return last ** 2 + before ** 2 - turn * last * before;
}

/**
 * How far the strongest tone within three semitones of `key` lies from it, in cents. Bass strings
 * have almost no fundamental, so they are measured an octave or two up.
 */
export function centsFrom({ left, right }, key) {
  const octavesUp = Math.max(0, Math.ceil((45 - key) / 12));
  let strongest = { cents: NaN, power: 0 };
  for (let cents = -300; cents <= 300; cents += 2) {
    const hertz = 440 * 2 ** ((key - 69) / 12 + octavesUp + cents / 1200);
    const power = powerAt(left, hertz) + powerAt(right, hertz);
    if (power > strongest.power) strongest = { cents, power };
  }
  return strongest.cents;
}

/**
 * The height of the largest jump in the waveform, in decibels of full scale. Taking differences six
 * times over all but removes a piano's tones, and multiplies a jump by ten.
 */
export function clickOf(sound) {
  const slopes = (channel) => channel.subarray(1).map((value, frame) => value - channel[frame]);
  let { left, right } = sound;
  for (let times = 0; times < 6; times++) [left, right] = [slopes(left), slopes(right)];
  return decibels(peakOf({ left, right }) / 10);
}

export const differenceOf = (one, other) => ({
  left: one.left.map((value, frame) => value - other.left[frame]),
  right: one.right.map((value, frame) => value - other.right[frame]),
});
