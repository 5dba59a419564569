// A set of pitch classes is twelve bits, with C as the lowest.

export const bitOf = (key: number): number => 1 << (key % 12);

export const setOf = (root: number, intervals: readonly number[]): number =>
  intervals.reduce((set, interval) => set | bitOf(root + interval), 0);

export function sizeOf(set: number): number {
  let size = 0;
  for (let rest = set; rest > 0; rest &= rest - 1) size++;
  return size;
}

/** The semitones from one pitch class up to another, from 0 to 11. */
export const intervalUp = (from: number, to: number): number => (to - from + 132) % 12;

/** How many pairs in the set lie a semitone apart. */
export const semitonesIn = (set: number): number => sizeOf(set & ((set >> 1) | (set << 11)));
