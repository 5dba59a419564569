import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

/**
 * Takes over a browser's End key within a list. The browser's own scrolling can stop short, because
 * the list's height changes while it is given more rows.
 */
export function useEndKey(listRef: RefObject<LegendListRef | null>, goToEnd: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const list = listRef.current?.getScrollableNode() as HTMLElement | undefined;
    function onKeyDown(event: KeyboardEvent): void {
      if (event.key !== 'End' || (event.target as Element).closest('input, [role=slider]')) return;
      event.preventDefault();
      goToEnd();
    }
    list?.addEventListener('keydown', onKeyDown);
    return () => list?.removeEventListener('keydown', onKeyDown);
  });
}
