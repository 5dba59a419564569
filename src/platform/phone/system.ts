import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import type { System } from '../../application/ports';
import type { Cancel } from '../../runtime/clock';

const AWAKE_TAG = 'busy';

export function onForeground(listener: () => void): Cancel {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Android refuses while the app has no screens, which then need no keeping on. */
const ifOnScreen = (call: Promise<void>): void => void call.catch(() => undefined);

function stayAwake(): Cancel {
  const letGo = (): void => ifOnScreen(deactivateKeepAwake(AWAKE_TAG));
  const hold = (): void => {
    // Android may have made new screens, and Expo keeps those on only if it holds nothing yet.
    letGo();
    ifOnScreen(activateKeepAwakeAsync(AWAKE_TAG));
  };
  const stopWatching = onForeground(hold);
  hold();
  return () => {
    stopWatching();
    letGo();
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
