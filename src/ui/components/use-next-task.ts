import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const IN_BROWSER = Platform.OS === 'web';

/**
 * In a browser, returns `value` one task late. That cuts a large render in two, so that notes which
 * are due at Web MIDI can go out in between. Unlike with `useDeferredValue`, the steady updates of
 * an import cannot put the second half off. Phones send notes from another thread, and don't wait.
 */
export function useNextTask<T>(value: T, initial: T = value): T {
  const [late, setLate] = useState(initial);
  useEffect(() => {
    if (!IN_BROWSER) return;
    const timer = setTimeout(() => setLate(value));
    return () => clearTimeout(timer);
  }, [value]);
  return IN_BROWSER ? late : value;
}
