import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Clock } from '../../runtime/clock';
import { routeGlobalTimers } from './time/timers';

/** Gives libraries what they take for granted: nanoid its `crypto`, and RxDB timers that run. */
export function installGlobals(clock: Clock): void {
  globalThis.crypto ??= { getRandomValues } as Crypto;
  if (Platform.OS === 'android') routeGlobalTimers(clock);
}
