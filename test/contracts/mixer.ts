import { expect } from 'chai';
import { MAX_DELAY_FRAMES, RINGING_VOICES, SILENCE_FRAMES } from '../../src/sampler/mixer';
import {
  centsFrom,
  clickOf,
  decibels,
  framesOf,
  levelOf,
  msOf,
  onsetNear,
  peakOf,
  span,
} from '../support/measure-sound';

// A subject is `{ mixer, grandPack, wait(ms), sound() }`, made afresh for each test. `grandPack` is
// any pack that the mixer can install, and `wait` lets that much of the mixer's time pass.
//
// Only `mixerSoundContract` calls `sound`, once and last: it resolves to `{ left, right }`, all that
// the mixer puts out from frame 0 to `MIXER_CONTRACT_MS`. It needs the real built-in pack.

export const MIXER_CONTRACT_MS = 4000;
const NEVER = framesOf(60_000);
const MIDDLE_C = 60;
const GAIN = 0.4;

const rejects = (promise) =>
  promise.then(
    () => false,
    () => true,
  );

/** Loads middle C, and returns makers of commands for it. */
async function ready(mixer) {
  const { samples } = await mixer.open('builtin');
  const sample = samples.findIndex(({ key }) => key === MIDDLE_C);
  await mixer.load([sample]);
  await mixer.start();
  return {
    recording: samples[sample],
    start: (voice, atMs, how) => ({
      kind: 'start',
      atFrame: framesOf(atMs),
      voice,
      sample,
      rate: 1,
      gain: GAIN,
      ...how,
    }),
    damp: (voice, atMs, dampingPerS, endMs) => ({
      kind: 'damp',
      atFrame: framesOf(atMs),
      voice,
      dampingPerS,
      endFrame: framesOf(endMs),
    }),
  };
}

/** How much louder the note struck at 2000 ms is, at this age, than the one struck at 200 ms. */
const secondOverFirst = (sound, ageMs) =>
  levelOf(span(sound, 2000 + ageMs, 2100 + ageMs)) - levelOf(span(sound, 200 + ageMs, 300 + ageMs));

export const mixerContract = [
  {
    name: 'the clock runs once started, with a lead well under the look-ahead',
    async run({ mixer, wait }) {
      await ready(mixer);
      const before = mixer.nowFrame();
      await wait(500);
      expect(msOf(mixer.nowFrame() - before)).to.be.closeTo(500, 100);
      expect(msOf(mixer.leadFrames())).to.be.within(1, 100);
    },
  },
  {
    name: 'cancel keeps to a frame that is far enough ahead, and otherwise picks a near one',
    async run({ mixer, wait }) {
      const { start } = await ready(mixer);
      mixer.enqueue([start(1, 200), start(2, 3000)], NEVER);
      await wait(500);
      expect(mixer.cancel(framesOf(2000))).to.equal(framesOf(2000));
      expect(mixer.cancel(0) - mixer.nowFrame()).to.be.within(0, mixer.leadFrames());
      expect(mixer.silence() - mixer.nowFrame()).to.be.within(0, mixer.leadFrames());
    },
  },
  {
    name: 'the Grand opens only while it is installed',
    async run({ mixer, grandPack }) {
      await mixer.removeGrand();
      expect(await rejects(mixer.open('grand'))).to.equal(true);
      await mixer.installGrand(grandPack, new AbortController().signal);
      const { samples, sizeBytes } = await mixer.open('grand');
      expect(sizeBytes).to.equal(grandPack.length);
      await mixer.load([0, samples.length - 1]);
      await mixer.removeGrand();
      expect(await rejects(mixer.open('grand'))).to.equal(true);
      expect((await mixer.open('builtin')).samples.length).to.be.above(0);
    },
  },
];

export const mixerSoundContract = [
  {
    name: 'a voice starts on its frame, at its pitch and level',
    async run({ mixer, sound }) {
      const { start, damp, recording } = await ready(mixer);
      mixer.enqueue(
        [start(1, 200), damp(1, 1000, 30, 1400), start(2, 2000, { rate: 2 ** (1 / 12) })],
        NEVER,
      );
      const heard = await sound();
      expect(onsetNear(heard, 200)).to.be.within(200, 203 + msOf(MAX_DELAY_FRAMES));
      expect(onsetNear(heard, 2000) - onsetNear(heard, 200)).to.be.closeTo(1800, 0.5);
      expect(centsFrom(span(heard, 220, 700), MIDDLE_C)).to.be.closeTo(0, 6);
      expect(centsFrom(span(heard, 2020, 2500), MIDDLE_C)).to.be.closeTo(100, 6);
      expect(levelOf(span(heard, 202, 502))).to.be.closeTo(
        decibels(recording.loudness * GAIN),
        0.3,
      );
    },
  },
  {
    name: 'damping fades a voice at its rate, and a later damp replaces that and its end',
    async run({ mixer, sound }) {
      const { start, damp } = await ready(mixer);
      const first = [start(1, 200), damp(1, 1400, 30, 1800)];
      mixer.enqueue(
        [...first, start(2, 2000), damp(2, 2200, 10, 2600), damp(2, 2400, 0, 3500)],
        NEVER,
      );
      const heard = await sound();
      expect(secondOverFirst(heard, 50)).to.be.closeTo(0, 0.1);
      expect(secondOverFirst(heard, 1000)).to.be.closeTo(decibels(Math.exp(-10 * 0.2)), 0.1);
      expect(peakOf(span(heard, 3520, 4000))).to.equal(0);
    },
  },
  {
    name: 'cancelled commands leave no trace, and what was committed goes on',
    async run({ mixer, wait, sound }) {
      const { start, damp } = await ready(mixer);
      const kept = [start(1, 200), damp(1, 250, 2, 1900), start(2, 2000), damp(2, 2050, 2, 3700)];
      mixer.enqueue([...kept, damp(2, 2500, 30, 2800), start(3, 2600)], NEVER);
      await wait(2200);
      mixer.cancel(0);
      const heard = await sound();
      for (const ageMs of [200, 600, 1200])
        expect(secondOverFirst(heard, ageMs)).to.be.closeTo(0, 0.1);
    },
  },
  {
    name: 'silence is quick and clean, outlasts a cancel, and spares the voices after it',
    async run({ mixer, wait, sound }) {
      const { start, damp } = await ready(mixer);
      mixer.enqueue([start(1, 200), start(2, 1000)], NEVER);
      await wait(400);
      const silentMs = msOf(mixer.silence() + SILENCE_FRAMES + MAX_DELAY_FRAMES);
      mixer.cancel(0);
      mixer.enqueue([damp(1, 550, 0, 4000), start(3, 2000)], NEVER);
      const heard = await sound();
      expect(clickOf(span(heard, 380, 1900))).to.be.below(-70);
      expect(levelOf(span(heard, silentMs, 1990))).to.be.below(-100);
      expect(secondOverFirst(heard, 50)).to.be.closeTo(0, 0.1);
    },
  },
  {
    name: 'it falls silent at the latest failsafe frame, once, even after a cancel',
    async run({ mixer, wait, sound }) {
      const { start } = await ready(mixer);
      mixer.enqueue([start(1, 200)], framesOf(400));
      mixer.enqueue([], framesOf(1000));
      await wait(500);
      mixer.cancel(0);
      await wait(1200);
      mixer.enqueue([start(2, 2000)], NEVER);
      const heard = await sound();
      expect(levelOf(span(heard, 1270, 1990))).to.be.below(-100);
      expect(secondOverFirst(heard, 650)).to.be.closeTo(0, 0.1);
    },
  },
  {
    name: 'all 128 voices sound at once',
    async run({ mixer, sound }) {
      const { start, damp } = await ready(mixer);
      const crowd = Array.from({ length: RINGING_VOICES }, (_, index) =>
        start(2 + index, 2000, { gain: GAIN / RINGING_VOICES }),
      );
      mixer.enqueue([start(1, 200), damp(1, 1000, 30, 1400), ...crowd], NEVER);
      expect(secondOverFirst(await sound(), 100)).to.be.closeTo(0, 0.02);
    },
  },
  {
    name: 'a sum of several times full scale is turned down, and not clipped',
    async run({ mixer, sound }) {
      const { start } = await ready(mixer);
      const rates = [0.5, 0.63, 0.75, 1, 1.26, 1.5];
      mixer.enqueue(
        rates.map((rate, voice) => start(voice, 200, { rate, gain: 6 })),
        NEVER,
      );
      expect(peakOf(await sound())).to.be.within(0.6, 0.999);
    },
  },
];
