import type { TimedMessage } from '../../src/playback/output';
import type { Clock } from '../../src/runtime/clock';
import type { Mixer } from '../../src/sampler/mixer';
import { createSampler } from '../../src/sampler/sampler';

/** The mixer's clock reads in steps. Following each of them would make the rhythm uneven. */
const ALLOWED_DRIFT_MS = 25;

/** The virtual piano's own sound. Messages are timed on `clock`. */
export function createStrings(mixer: Mixer, clock: Clock) {
  const sampler = createSampler(mixer);
  const output = sampler.output('builtin');
  let offsetMs = Infinity;
  return {
    /**
     * Nothing waits for the sound to load. A browser finishes loading only after a tap, and the
     * keys can move without it.
     */
    load(): void {
      sampler
        .prepareAll('builtin')
        .catch((error: unknown) => console.warn('The virtual piano cannot sound.', error));
    },
    play({ message, atMs }: TimedMessage): void {
      // The sound follows the keys by the speakers' delay, which may be more than the look-ahead.
      const measuredMs = output.nowMs() + output.leadMs - clock.nowMs();
      if (Math.abs(measuredMs - offsetMs) > ALLOWED_DRIFT_MS) offsetMs = measuredMs;
      const events = [{ message, atMs: atMs + offsetMs }];
      output.enqueue({ events, fedUntilMs: Infinity, failsafe: [] });
    },
    silence(): void {
      output.cancel();
      output.release([]);
    },
  };
}
