import { bandChannels } from '../music/band';
import { noteOff, noteOn } from '../music/message';
import type { InstrumentProfile } from '../music/profile';
import type { Music } from '../playback/splice';

/**
 * The test goes up a C major chord from the tenor to the treble, as heavier keys need a firmer
 * strike.
 */
const KEYS = [48, 60, 64, 67, 72];
const STEP_MS = 400;

/** A scale with a key for each channel. All are in the range where General MIDI has drums. */
const BAND_KEYS = [55, 57, 59, 60, 62, 64, 65, 67, 69, 71, 72, 74, 76];
const BAND_VELOCITY = 60;
/** This is slow enough for the owner to count the notes. */
export const BAND_TEST_STEP_MS = 600;

export interface TestNotes extends Music {
  /** The channels that the notes use, counted from 0. */
  readonly channels: readonly number[];
}

function oneByOne(
  notes: readonly { channel: number; key: number }[],
  velocity: number,
  stepMs: number,
): TestNotes {
  return {
    timesMs: Float64Array.from(notes.flatMap((_, step) => [step * stepMs, (step + 0.75) * stepMs])),
    messages: Uint32Array.from(
      notes.flatMap(({ channel, key }) => [noteOn(channel, key, velocity), noteOff(channel, key)]),
    ),
    durationMs: notes.length * stepMs,
    controlsAt: () => [],
    channels: notes.map(({ channel }) => channel),
  };
}

/** The notes that are played while an instrument is set up. `channel` counts from 1. */
export function testNotes(channel: number, velocity: number): TestNotes {
  const notes = KEYS.map((key) => ({ channel: channel - 1, key }));
  return oneByOne(notes, velocity, STEP_MS);
}

/** One note on each channel that the band would use on this piano's speakers. */
export function bandTestNotes(profile: InstrumentProfile): TestNotes {
  const notes = bandChannels(profile).map((channel, step) => ({ channel, key: BAND_KEYS[step]! }));
  return oneByOne(notes, BAND_VELOCITY, BAND_TEST_STEP_MS);
}
