import { AppState, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { PianoMidi } from '../../../../modules/midi';
import type { MidiPort, WirelessTransport } from '../../../instruments/midi-port';
import type { Clock } from '../../../runtime/clock';
import { createMidiPort } from './midi-port';

const ANDROID_12 = 31;

/** iOS needs none here, as it asks by itself when a search starts. */
function permissionsFor(transport: WirelessTransport): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (transport === 'network') {
    // React Native's list does not have this one yet.
    const localNetwork = 'android.permission.ACCESS_LOCAL_NETWORK' as Permission;
    return PianoMidi.needsNetworkPermission() ? [localNetwork] : [];
  }
  return Platform.Version < ANDROID_12
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
}

async function isAllowed(
  transport: WirelessTransport,
  { ask }: { ask: boolean },
): Promise<boolean> {
  const permissions = permissionsFor(transport);
  const held = await Promise.all(permissions.map((each) => PermissionsAndroid.check(each)));
  if (!held.includes(false)) return true;
  if (!ask) return false;
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((each) => answers[each] === 'granted');
}

export function phoneMidi(clock: Clock): MidiPort {
  const appState = createStore(() => ({ inForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) =>
    appState.setState({ inForeground: state !== 'background' }),
  );
  return createMidiPort({
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    native: PianoMidi,
    clock,
    isAllowed,
    appState,
  });
}
