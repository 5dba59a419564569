import { useDeferredValue, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useApp } from '../../app-context';

const LONGEST_WAIT_MS = 500;

/**
 * `useDeferredValue` for a large render, which React then pauses for the notes that fall due. Each
 * change in a store makes it start over, so it gives way to the steady ones of an import only so long.
 */
export function useDeferred<T>(value: T, initial?: T): T {
  const deferred = useDeferredValue(value, initial);
  const [overdue, setOverdue] = useState<{ value: T }>();
  const behind = deferred !== value;
  useEffect(() => {
    if (!behind) return;
    const timer = setTimeout(() => setOverdue({ value }), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [behind, value]);
  if (overdue && !behind) setOverdue(undefined);
  return overdue && behind ? overdue.value : deferred;
}

/**
 * This is false on the first render if music is playing in a browser. Phones need no delay, as they
 * send their notes from another thread.
 */
export function useDeferredMount(): boolean {
  const { playWhenReady } = useApp().player.state.getState();
  return useDeferred(true, Platform.OS !== 'web' || !playWhenReady);
}
