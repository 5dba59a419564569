import { LIMITER_LEVEL } from '../../../sampler/mixer';

/** This is the highest ratio that Web Audio allows. */
const RATIO = 20;
const RELEASE_S = 0.25;

/** Returns the limiter's input. Its output goes to the context's destination. */
export function connectLimiter(context: BaseAudioContext): AudioNode {
  const threshold = 20 * Math.log10(LIMITER_LEVEL);
  const compressor = new DynamicsCompressorNode(context, {
    threshold,
    knee: 0,
    ratio: RATIO,
    attack: 0.001,
    release: 0.001,
    channelCountMode: 'explicit',
  });
  // A new compressor starts fully turned down, and at its proper pace would swallow the first note.
  compressor.release.setValueAtTime(RELEASE_S, context.currentTime + 0.05);

  // It also turns everything up, which is undone here:
  // https://webaudio.github.io/web-audio-api/#computing-the-makeup-gain
  const makeupDb = -0.6 * threshold * (1 - 1 / RATIO);
  compressor
    .connect(new GainNode(context, { gain: 10 ** (-makeupDb / 20) }))
    .connect(context.destination);
  return compressor;
}
