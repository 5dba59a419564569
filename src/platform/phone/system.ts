import { AppState, Linking } from 'react-native';
import type { System } from '../../application/ports';
import type { Cancel } from '../../runtime/clock';

export function onForeground(listener: () => void): Cancel {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function phoneSystem(): System {
  return {
    runAlone: () => Promise.resolve(),
    // JavaScript is not told when the app ends. The MIDI module lifts the keys by itself.
    onLifecycle: (listener) => onForeground(() => listener('foreground')),
    openSettings: () => void Linking.openSettings(),
  };
}
