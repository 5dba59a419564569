import { HIGHEST_PIANO_KEY, LOWEST_PIANO_KEY } from '../../../music/message';

// Places and widths are fractions of the keyboard's width.

const WHITE_KEY_COUNT = 52;
/** For each semitone from C, the white keys of its octave that lie wholly to its left. */
const WHITES_BEFORE = [0, 0, 1, 1, 2, 3, 3, 4, 4, 5, 5, 6];
/** The white keys from MIDI's lowest C up to a piano's lowest A. */
const WHITES_BELOW_PIANO = 12;

export const WHITE_KEY_WIDTH = 1 / WHITE_KEY_COUNT;
/** At the back of a keyboard an octave's twelve keys are equally wide, as are a roll's lanes. */
export const LANE_WIDTH = (WHITE_KEY_WIDTH * 7) / 12;

export const PIANO_KEYS = Array.from(
  { length: HIGHEST_PIANO_KEY - LOWEST_PIANO_KEY + 1 },
  (_, index) => LOWEST_PIANO_KEY + index,
);

export const isOnPiano = (key: number): boolean =>
  key >= LOWEST_PIANO_KEY && key <= HIGHEST_PIANO_KEY;

export const isBlack = (key: number): boolean =>
  WHITES_BEFORE[key % 12] === WHITES_BEFORE[(key % 12) - 1];

export const laneLeft = (key: number): number =>
  key * LANE_WIDTH - WHITES_BELOW_PIANO * WHITE_KEY_WIDTH;

export const whiteKeyLeft = (key: number): number =>
  (Math.floor(key / 12) * 7 + WHITES_BEFORE[key % 12]! - WHITES_BELOW_PIANO) * WHITE_KEY_WIDTH;
