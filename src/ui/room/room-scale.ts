import { clamp } from '../../runtime/clamp';

const PHONE_WIDTH = 390;
const LARGEST_SCALE = 2.6;
const LARGE_TEXT_SCALE = 1.35;

export interface RoomScale {
  /** How many times as large as a phone the screen is. */
  screen: number;
  /** Multiplies the title, which grows with the screen. */
  title: number;
  /** Multiplies all other text. It grows half as fast, which leaves the room to the music. */
  text: number;
  /** Multiplies the buttons and the spacing. */
  controls: number;
  isUpright: boolean;
  /** It is a phone on its side, with no height to spare. */
  isLow: boolean;
}

export function roomScaleOf(width: number, height: number, largeText: boolean): RoomScale {
  const screen = clamp(Math.min(width, height) / PHONE_WIDTH, 0.85, LARGEST_SCALE);
  const controls = (1 + screen) / 2;
  const text = controls * (largeText ? LARGE_TEXT_SCALE : 1);
  const isUpright = width < 1.15 * height;
  return {
    screen,
    title: Math.max(screen, text),
    text,
    controls,
    isUpright,
    isLow: !isUpright && screen < 1.4,
  };
}
