import type { LegendListRef } from '@legendapp/list/react-native';
import { Animated } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** The list scrolls while the lifted row is within this distance of either end. */
const EDGE = 48;
const TOP_SPEED_PER_FRAME = 24;

export type RowDrag = ReturnType<typeof createRowDrag>;

/**
 * Follows a row that is dragged along a list. Rows stay where they are until the drop, and only
 * those in view are looked at, so a drag costs the same however long the list is.
 */
export function createRowDrag() {
  const state = createStore<{ move?: { from: number; to: number } }>(() => ({}));
  /** Where the lifted row is, from the top of the list's frame. */
  const liftedTop = new Animated.Value(0);
  let list: LegendListRef | null = null;
  let headerHeight = 0;
  let grabbed: { from: number; top: number; height: number; fingerY: number } | undefined;
  let travel = 0;
  let frame = 0;

  function aim(): void {
    if (!list || !grabbed) return;
    const { from, height } = grabbed;
    const { scroll, scrollLength, startBuffered, endBuffered, positionAtIndex } = list.getState();
    const top = Math.max(0, Math.min(scrollLength - height, grabbed.top + travel));
    liftedTop.setValue(top);

    const middle = scroll - headerHeight + top + height / 2;
    let to = startBuffered;
    while (to < endBuffered && positionAtIndex(to + 1) <= middle) to++;
    if (to !== state.getState().move?.to) state.setState({ move: { from, to } });
  }

  function scrollAtEdges(): void {
    if (!list || !grabbed) return;
    const { scroll, scrollLength } = list.getState();
    const top = grabbed.top + travel;
    const depth = travel < 0 ? EDGE - top : top + grabbed.height + EDGE - scrollLength;
    const firstRowInView = scroll <= Math.max(0, headerHeight - EDGE);
    if (depth > 0 && travel !== 0 && !(travel < 0 && firstRowInView)) {
      const step = Math.sign(travel) * Math.min(TOP_SPEED_PER_FRAME, Math.ceil(depth / 4));
      void list.scrollToOffset({ offset: Math.max(0, scroll + step), animated: false });
    }
    aim();
    frame = requestAnimationFrame(scrollAtEdges);
  }

  return {
    state,
    liftedTop,
    attach(mounted: LegendListRef | null): void {
      list = mounted;
    },
    measure({ headerSize }: { headerSize: number }): void {
      headerHeight = headerSize;
    },
    lift(from: number, fingerY: number): void {
      if (!list || grabbed) return;
      const { scroll, positionAtIndex, sizeAtIndex } = list.getState();
      const top = headerHeight + positionAtIndex(from) - scroll;
      grabbed = { from, top, height: sizeAtIndex(from), fingerY };
      travel = 0;
      scrollAtEdges();
    },
    moveTo(fingerY: number): void {
      if (grabbed) travel = fingerY - grabbed.fingerY;
      aim();
    },
    /** Returns the move that the drag came to, if it came to one. */
    drop() {
      const { move } = state.getState();
      cancelAnimationFrame(frame);
      grabbed = undefined;
      state.setState({ move: undefined });
      return move && move.from !== move.to ? move : undefined;
    },
  };
}
