import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { size } from './theme';

export type Layout = 'phone' | 'tablet-portrait' | 'tablet-landscape';

const NARROWEST_LIST = 360;
const LOW_WINDOW = 500;

/** Each column appears once it fits. A phone on its side gets the sidebar, which spares its height. */
export function layoutOf(width: number, height: number): Layout {
  const spare = width - size.sidebar - NARROWEST_LIST;
  if (spare < 0) return 'phone';
  return spare >= size.paneMin && width > height ? 'tablet-landscape' : 'tablet-portrait';
}

export const LayoutContext = createContext<Layout>('phone');
export const LargeTextContext = createContext(false);

/** Follows the app's own container, which may be narrower than the window. */
export function useLayout(): Layout {
  return use(LayoutContext);
}

/** Whether the window has no height to spare for decoration, as on a phone on its side. */
export function useLowWindow(): boolean {
  return useWindowDimensions().height < LOW_WINDOW;
}

/** The user's text is so large that pictures should give up their room, and rows should stack. */
export function useLargeText(): boolean {
  return use(LargeTextContext);
}
