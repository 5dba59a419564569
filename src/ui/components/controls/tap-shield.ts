// A browser acts on a second click or tap by itself: it moves the focus, selects a word, zooms, or puts
// the caret in a field. A shield prevents that for a moment, around the spot of the first one.

/** Covers the rounding of a pointer's position, so that no ignored click gets past the edge. */
const MARGIN = 2;

interface Spot {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
  readonly forMs: number;
}

let removeLatest: (() => void) | undefined;

export function removeShield(): void {
  removeLatest?.();
}

/** For a mouse, the shield is an unseen disc. Turning the wheel removes it and calls `onScroll`. */
export function raiseShield({ x, y, radius, forMs }: Spot, onScroll: () => void): void {
  removeShield();
  const disc = document.createElement('div');
  removeLatest = () => disc.remove();
  setTimeout(removeLatest, forMs);
  disc.id = 'tap-shield';
  const reach = radius + MARGIN;
  Object.assign(disc.style, {
    position: 'fixed',
    left: `${x - scrollX - reach}px`,
    top: `${y - scrollY - reach}px`,
    width: `${2 * reach}px`,
    height: `${2 * reach}px`,
    borderRadius: '50%',
    // This is above the 9999 of react-native-web's modal.
    zIndex: 10_000,
    cursor: 'pointer',
  });
  disc.addEventListener('mousedown', (event) => event.preventDefault());
  function onWheel(): void {
    disc.remove();
    onScroll();
  }
  disc.addEventListener('wheel', onWheel, { passive: false });
  document.body.append(disc);
}

/** A disc would also stop a swipe that begins on it, so for a finger only the tap is cancelled. */
export function raiseTouchShield(
  isSecondTap: (touch: { x: number; y: number; atMs: number }) => boolean,
): void {
  removeShield();
  function onTouchStart({ changedTouches, target, timeStamp: atMs }: TouchEvent): void {
    const { pageX: x, pageY: y } = changedTouches[0]!;
    const cancelTap = (end: Event) => end.cancelable && end.preventDefault();
    if (isSecondTap({ x, y, atMs }))
      target?.addEventListener('touchend', cancelTap, { once: true });
  }
  document.addEventListener('touchstart', onTouchStart, true);
  removeLatest = () => document.removeEventListener('touchstart', onTouchStart, true);
}
