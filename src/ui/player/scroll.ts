import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import { size } from '../theme';

interface Scroll {
  /** How far the player has scrolled up. */
  offset: number;
  /** How far down the player its Play button is. */
  transportTop: number;
  /** The list goes back to its top each time that this changes. */
  returnCount: number;
  returnToTop(): void;
}

export const createScroll = () =>
  createStore<Scroll>((set) => ({
    offset: 0,
    transportTop: 0,
    returnCount: 0,
    returnToTop: () => set(({ returnCount }) => ({ returnCount: returnCount + 1 })),
  }));

/** It holds a store, so that scrolling itself redraws nothing. */
export const ScrollContext = createContext(createScroll());

/** The button still counts as in view with this much of it cut off. */
const MOST_CUT_OFF = size.play / 4;

export function useTransportInView(viewHeight: number): boolean {
  return useStore(use(ScrollContext), ({ offset, transportTop }) => {
    // Pulling a phone's list down past its top makes the offset negative.
    const top = transportTop - Math.max(0, offset);
    return top >= -MOST_CUT_OFF && top + size.play <= viewHeight + MOST_CUT_OFF;
  });
}
