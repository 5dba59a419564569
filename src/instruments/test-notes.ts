import { noteOff, noteOn } from '../music/message';
import type { Music } from '../playback/splice';

/** Up a C major chord from the tenor to the treble, as heavier keys need a firmer strike. */
const KEYS = [48, 60, 64, 67, 72];
const STEP_MS = 400;
const HOLD_MS = 300;

/** For setting up an instrument. `channel` counts from 1. */
export function testNotes(channel: number, velocity: number): Music {
  const timesMs = Float64Array.from(
    KEYS.flatMap((_, step) => [step * STEP_MS, step * STEP_MS + HOLD_MS]),
  );
  const messages = Uint32Array.from(
    KEYS.flatMap((key) => [noteOn(channel - 1, key, velocity), noteOff(channel - 1, key)]),
  );
  return { timesMs, messages, durationMs: KEYS.length * STEP_MS, controlsAt: () => [] };
}
