import { PermissionsAndroid, Platform } from 'react-native';
import { expect, test, vi } from 'vitest';
import { ManualClock } from '../../dev/simulation/manual-clock';
import { phoneMidi } from '../../src/platform/phone/midi/midi';
import { FakeMidiModule } from '../support/fake-midi-module';

const nativeModule = vi.hoisted(() => ({ PianoMidi: undefined }));
vi.mock('../../modules/midi', () => nativeModule);
vi.mock('react-native', () => ({
  AppState: { addEventListener: () => undefined },
  PermissionsAndroid: { check: async () => false },
  Platform: {},
}));

test.each([
  ['android', 30, 'bluetooth', ['ACCESS_FINE_LOCATION']],
  ['android', 31, 'bluetooth', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['android', 36, 'network', []],
  ['android', 37, 'network', ['ACCESS_LOCAL_NETWORK']],
  ['ios', '18.0', 'bluetooth', []],
])('on %s %s a %s search asks for %j, and needs it all', async (OS, Version, transport, names) => {
  const clock = new ManualClock();
  const asked = [];
  Object.assign(Platform, { OS, Version });
  nativeModule.PianoMidi = new FakeMidiModule(OS, clock);
  nativeModule.PianoMidi.guardsLocalNetwork = Version === 37;
  PermissionsAndroid.requestMultiple = async (permissions) => {
    asked.push(...permissions);
    return Object.fromEntries(
      permissions.map((each, index) => [each, index ? 'granted' : 'denied']),
    );
  };

  const midi = phoneMidi(clock);
  midi.search(transport);
  await clock.advance(0);
  expect(asked).toEqual(names.map((name) => `android.permission.${name}`));
  expect(midi.discovery.getState().problems).toEqual(names.length ? [`${transport}-denied`] : []);
});
