/** The tempo in force, and where it took over. Files change it thousands of times, so it is mutable. */
export interface TickClock {
  fromTick: number;
  fromMs: number;
  msPerTick: number;
}

/** MIDI's default tempo is 120 quarter notes a minute. */
export const DEFAULT_QUARTER_MS = 500;

/** A file timed in SMPTE frames keeps one length of tick, whatever its tempo events say. */
export function isSmpte(division: number): boolean {
  return division >= 0x8000;
}

export function ticksPerQuarterOf(division: number): number {
  if (!isSmpte(division)) return division;
  const frames = 0x100 - (division >> 8);
  const framesPerSecond = frames === 29 ? 30_000 / 1001 : frames;
  return (framesPerSecond * (division & 0xff) * DEFAULT_QUARTER_MS) / 1000;
}
