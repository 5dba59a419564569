import { useMemo } from 'react';
import { Platform } from 'react-native';
import { raiseShield, raiseTouchShield, removeShield } from './tap-shield';

/**
 * The longest time from the end of one tap to the start of the next that counts as a double tap. An
 * older hand needs up to half a second.
 */
export const DOUBLE_TAP_MS = 600;
/**
 * This is less than the smallest control, so the middle of a neighbouring one is always beyond it.
 */
export const DOUBLE_TAP_DISTANCE = 40;

interface Touch {
  readonly x: number;
  readonly y: number;
  /** When the finger moved, which on a busy thread is long before the app hears of it. */
  readonly atMs: number;
}

/** A phone's touch event, a browser's pointer event, or what a key or screen reader sends. */
interface InputEvent {
  readonly timeStamp: number;
  readonly nativeEvent: {
    pageX?: number;
    pageY?: number;
    timestamp?: number;
    pointerType?: string;
  };
}

function touchOf({ timeStamp, nativeEvent }: InputEvent): Touch | undefined {
  const { pageX: x, pageY: y, timestamp: atMs = timeStamp } = nativeEvent;
  return x === undefined || y === undefined ? undefined : { x, y, atMs };
}

/** A browser sends a click for a key or a screen reader too, and counts no presses in its `detail`. */
function isByPointer(event: InputEvent): boolean {
  const { nativeEvent } = event;
  return !!touchOf(event) && !('detail' in nativeEvent && nativeEvent.detail === 0);
}

/** The last tap that acted, on any screen or sheet, and its control if that one takes quick taps. */
let lastTap: (Touch & { readonly repeatableBy?: object }) | undefined;

function followsLastTap({ x, y, atMs }: Touch): boolean {
  if (!lastTap) return false;
  const elapsedMs = atMs - lastTap.atMs;
  const distance = Math.hypot(x - lastTap.x, y - lastTap.y);
  return elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_MS && distance < DOUBLE_TAP_DISTANCE;
}

/** Whether a touch that is beginning is the second of a double tap. */
export function beginsSecondTap(event: InputEvent): boolean {
  const touch = touchOf(event);
  return !!touch && followsLastTap(touch);
}

function shieldFromBrowser(at: Touch, pointerType: string | undefined): void {
  const spot = { ...at, radius: DOUBLE_TAP_DISTANCE, forMs: DOUBLE_TAP_MS };
  if (pointerType === 'touch') raiseTouchShield(followsLastTap);
  // Someone who has scrolled is pointing at something else, and is not in the middle of a double click.
  else raiseShield(spot, () => (lastTap = undefined));
}

function createTapGuard(repeatable: boolean) {
  let start: Touch | undefined;
  let pointerType: string | undefined;
  let isSecondTap = false;

  function onStart(event: InputEvent): void {
    start = touchOf(event);
    ({ pointerType } = event.nativeEvent);
    isSecondTap = beginsSecondTap(event) && lastTap?.repeatableBy !== guard;
  }

  function admit(end: Touch | undefined): boolean {
    if (isSecondTap) return false;
    lastTap = end && { ...end, repeatableBy: repeatable ? guard : undefined };
    if (Platform.OS === 'web') {
      if (end && !repeatable) shieldFromBrowser(end, pointerType);
      else removeShield();
    }
    return true;
  }

  const guard = {
    /** These props go on the control's view, so that the guard sees each touch begin. */
    props: Platform.OS === 'web' ? { onPointerDown: onStart } : { onTouchStart: onStart },
    /** Whether a press should act. One from the keyboard or a screen reader always does. */
    admitsPress(event: InputEvent | undefined): boolean {
      const admitted = !event || !isByPointer(event) || admit(touchOf(event));
      isSecondTap = false;
      return admitted;
    },
    /** Whether the touch under way should act, for a gesture whose events carry no time. */
    admitsGesture: (): boolean => admit(start),
  };
  return guard;
}

/**
 * Many listeners tap twice where once would do. The second tap must not act on the same control
 * again, nor on whatever the first one brought under the finger, such as a confirmation or the list
 * beneath a sheet. So every control ignores a touch that begins soon after, and close to, the last
 * tap that acted. A `repeatable` control still takes such a touch if that last tap was its own.
 */
export function useTapGuard(repeatable = false) {
  return useMemo(() => createTapGuard(repeatable), [repeatable]);
}
