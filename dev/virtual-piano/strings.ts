import { isStrike } from '../../src/music/message';
import { LOOK_AHEAD_MS, type TimedMessage } from '../../src/playback/output';
import type { Clock } from '../../src/runtime/clock';
import type { Mixer } from '../../src/sampler/mixer';
import { createSampler } from '../../src/sampler/sampler';

/** The mixer's clock reads in steps. Following each of them would make the rhythm uneven. */
const ALLOWED_DRIFT_MS = 25;

/** The virtual piano's own sound. Messages are timed on `clock`. */
export function createStrings(mixer: Mixer, clock: Clock) {
  const sampler = createSampler(mixer);
  const output = sampler.output('builtin');
  let loaded: Promise<void> | undefined;
  let waiting: TimedMessage[] = [];
  let offsetMs = Infinity;
  let failed = false;

  function sound(messages: TimedMessage[]): void {
    const nowMs = clock.nowMs();
    const measuredMs = output.nowMs() - nowMs;
    if (Math.abs(measuredMs - offsetMs) > ALLOWED_DRIFT_MS) offsetMs = measuredMs;
    const earliestMs = output.nowMs() + output.leadMs;
    const events = messages
      // Strikes that fell due while the samples loaded would all sound at once.
      .filter(({ message, atMs }) => !isStrike(message) || atMs > nowMs - LOOK_AHEAD_MS)
      .map(({ message, atMs }) => ({ message, atMs: Math.max(earliestMs, atMs + offsetMs) }));
    output.enqueue({ events, fedUntilMs: Infinity, failsafe: [] });
  }

  async function soundWhenReady(): Promise<void> {
    try {
      await (loaded ??= sampler.prepareAll('builtin'));
      await mixer.start();
      sound(waiting);
    } catch (error) {
      if (!failed) console.warn('The virtual piano cannot sound.', error);
      failed = true;
    }
    waiting = [];
  }

  return {
    play(message: TimedMessage): void {
      if (waiting.push(message) === 1) void soundWhenReady();
    },
    silence(): void {
      waiting = [];
      output.cancel();
      output.release([]);
    },
  };
}
