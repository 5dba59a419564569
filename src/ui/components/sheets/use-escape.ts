import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** One press leaves only what was entered last, as with Android's Back. */
const handlers: (() => void)[] = [];

function onKeyDown({ key, repeat }: KeyboardEvent): void {
  // An open dialog answers Escape itself.
  if (key === 'Escape' && !repeat && !document.querySelector('[aria-modal=true]')) {
    handlers.at(-1)?.();
  }
}

/** It listens on the document, where the keys go once the focused button has disappeared. */
function onEscapeKey(leave: () => void): () => void {
  handlers.push(leave);
  document.addEventListener('keydown', onKeyDown, true);
  return () => {
    handlers.splice(handlers.indexOf(leave), 1);
    if (handlers.length === 0) document.removeEventListener('keydown', onKeyDown, true);
  };
}

function onBackButton(leave: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    leave();
    return true;
  });
  return () => subscription.remove();
}

/** Answers a browser's Escape key or Android's Back, while the caller's screen is on top. */
export function useEscape(onEscape: () => void): void {
  const onTop = useIsFocused();
  const leave = useEffectEvent(onEscape);
  useEffect(() => {
    if (onTop) return (Platform.OS === 'web' ? onEscapeKey : onBackButton)(() => leave());
  }, [onTop]);
}
