import { ManualClock } from '../../dev/simulation/manual-clock';
import { controlChange, noteOff, noteOn } from '../../src/music/message';
import { createSampler } from '../../src/sampler/sampler';
import { FakeMixer } from '../support/fake-mixer';
import { framesOf } from '../support/measure-sound';
import { keyNumber } from '../support/midi-file';

export const strike = (key, velocity = 64) => noteOn(0, keyNumber(key), velocity);
export const lift = (key) => noteOff(0, keyNumber(key));
export const sustain = (value) => controlChange(0, 64, value);
export const sostenuto = (value) => controlChange(0, 66, value);
export const soft = (value) => controlChange(0, 67, value);

export const arrangementOf = (events) => ({
  timesMs: events.map(([atMs]) => atMs),
  messages: events.map(([, message]) => message),
  controlsAt: () => [],
});

/** The real sampler on a fake mixer. Events are `[atMs, message]`. */
export function samplerRig(pack) {
  const clock = new ManualClock();
  const mixer = new FakeMixer(clock, undefined, pack);
  const sampler = createSampler(mixer);
  const output = sampler.output('builtin');

  const feed = (events, fedUntilMs = 60_000, failsafe = [sustain(0)]) =>
    output.enqueue({
      events: events.map(([atMs, message]) => ({ atMs, message })),
      fedUntilMs,
      failsafe,
    });

  /** The voices that the mixer's commands leave alive at that time, oldest first. */
  function voicesAt(atMs) {
    const voices = new Map();
    for (const command of mixer.commands) {
      if (command.atFrame > framesOf(atMs)) break;
      const { voice, kind, dampingPerS = 0, endFrame = Infinity } = command;
      voices.set(voice, {
        ...(kind === 'start' ? command : voices.get(voice)),
        dampingPerS,
        endFrame,
      });
    }
    return [...voices.values()].filter(({ endFrame }) => endFrame > framesOf(atMs));
  }

  const ringingAt = (atMs) =>
    voicesAt(atMs)
      .filter(({ dampingPerS }) => dampingPerS === 0)
      .map(({ key }) => key);

  return { clock, mixer, sampler, output, feed, voicesAt, ringingAt };
}

/** With every sample loaded, and these events fed. */
export async function playing(events = []) {
  const rig = samplerRig();
  await rig.sampler.prepareAll('builtin');
  rig.feed(events);
  return rig;
}
