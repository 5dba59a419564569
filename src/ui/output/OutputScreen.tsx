import { useFocusEffect } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback } from 'react';
import { View } from 'react-native';
import { wordingOf } from '../../runtime/failure';
import { useApp } from '../app-context';
import { Banner } from '../components/status/Banner';
import { Screen } from '../components/layout/Screen';
import { DeviceSounds } from './DeviceSounds';
import { Instruments } from './Instruments';
import { useOutputs } from './use-outputs';

const PROBLEMS = {
  'midi-unsupported': { icon: Unplug, mendedInSettings: false },
  'midi-denied': { icon: Unplug, mendedInSettings: true },
  'midi-not-asked': { icon: Unplug, mendedInSettings: false },
  'bluetooth-denied': { icon: BluetoothOff, mendedInSettings: true },
  'bluetooth-off': { icon: BluetoothOff, mendedInSettings: false },
  'location-off': { icon: BluetoothOff, mendedInSettings: false },
  'network-denied': { icon: WifiOff, mendedInSettings: true },
};

export function OutputScreen() {
  const { outputs, grand, openSystemSettings } = useApp();
  const problems = useOutputs((now) => now.problems);
  const openSettings = openSystemSettings && {
    label: 'Open Settings',
    onPress: openSystemSettings,
  };
  function actionFor(problem: keyof typeof PROBLEMS) {
    if (problem === 'midi-not-asked') return { label: 'Try Again', onPress: outputs.discover };
    return PROBLEMS[problem].mendedInSettings ? openSettings : undefined;
  }
  useFocusEffect(
    useCallback(() => {
      outputs.discover();
      void grand.lookUp();
    }, [outputs, grand]),
  );

  return (
    <Screen scroll title="Output">
      {problems.map((problem) => (
        <Banner
          key={problem}
          icon={PROBLEMS[problem].icon}
          text={wordingOf(problem)}
          action={actionFor(problem)}
        />
      ))}
      <View role="radiogroup" aria-label="Output">
        <Instruments />
        <DeviceSounds />
      </View>
    </Screen>
  );
}
