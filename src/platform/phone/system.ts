import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nanoid } from 'nanoid/non-secure';
import { AppState, Linking } from 'react-native';
import type { System } from '../../application/ports';
import type { Cancel } from '../../runtime/clock';

export function onForeground(listener: () => void): Cancel {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Android refuses while the app has no screens, which then need no keeping on. */
const ifOnScreen = (call: Promise<void>): void => void call.catch(() => undefined);

export function stayAwake(): Cancel {
  const tag = nanoid();
  const allowSleep = (): void => ifOnScreen(deactivateKeepAwake(tag));
  const hold = (): void => {
    // Android may have made new screens, and Expo keeps those on only if it holds nothing yet.
    allowSleep();
    ifOnScreen(activateKeepAwakeAsync(tag));
  };
  const stopWatching = onForeground(hold);
  hold();
  return () => {
    stopWatching();
    allowSleep();
  };
}

export function phoneSystem(): System {
  return {
    runAlone: () => Promise.resolve(),
    // JavaScript is not told when the app ends. The MIDI module lifts the keys by itself.
    onLifecycle: (listener) => onForeground(() => listener('foreground')),
    stayAwake,
    openSettings: () => void Linking.openSettings(),
  };
}
