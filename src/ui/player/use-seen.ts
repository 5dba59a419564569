import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';

export const createScroll = () => createStore(() => ({ offset: 0 }));

/** How far the player has scrolled up. A store, so that scrolling itself redraws nothing. */
export const ScrollContext = createContext(createScroll());

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** False in the background, under another screen, and once scrolled past `bottom`. */
export function useSeen(bottom = Infinity): boolean {
  const inForeground = useSyncExternalStore(onAppStateChange, isInForeground);
  const focused = useIsFocused();
  const inView = useStore(use(ScrollContext), ({ offset }) => offset < bottom);
  return inForeground && focused && inView;
}
