/** The tempo in force, and where it took over. */
export interface Tempo {
  readonly fromTick: number;
  readonly fromMs: number;
  readonly msPerTick: number;
}

/** 120 quarter notes a minute. */
const DEFAULT_QUARTER_MS = 500;

/** A file timed in SMPTE frames keeps one length of tick, whatever its tempo events say. */
export function isSmpte(division: number): boolean {
  return division >= 0x8000;
}

export function openingTempo(division: number): Tempo {
  const msPerTick = isSmpte(division) ? smpteTickMs(division) : DEFAULT_QUARTER_MS / division;
  return { fromTick: 0, fromMs: 0, msPerTick };
}

function smpteTickMs(division: number): number {
  const frames = 0x100 - (division >> 8);
  const framesPerSecond = frames === 29 ? 30_000 / 1001 : frames;
  return 1000 / (framesPerSecond * (division & 0xff));
}
