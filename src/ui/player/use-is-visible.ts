import { useIsFocused } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { ScrollContext } from './scroll';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/**
 * It is false in the background, under another screen, and once the player is scrolled past
 * `bottom`.
 */
export function useIsVisible(bottom = Infinity): boolean {
  const inForeground = useSyncExternalStore(onAppStateChange, isInForeground);
  const focused = useIsFocused();
  const inView = useStore(use(ScrollContext), ({ offset }) => offset < bottom);
  return inForeground && focused && inView;
}
