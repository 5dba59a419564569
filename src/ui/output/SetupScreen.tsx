import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InstrumentProfile } from '../../music/profile';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import type { ScreenProps } from '../routes';
import { space } from '../theme';
import { ForgottenScreen, NotConnectedBanner } from './Absent';
import { KeysStep } from './KeysStep';
import { SoftestStep } from './SoftestStep';
import { useInstrument } from './use-instrument';

/** Offered at an instrument's first connection. It plays only when a button that says so is pressed. */
export function SetupScreen({ route, navigation }: ScreenProps<'Setup'>) {
  const { deviceId } = route.params;
  const { notices } = useApp();
  const { device, status, change } = useInstrument(deviceId);
  const [step, setStep] = useState<1 | 2>(1);
  if (!device) return <ForgottenScreen />;

  const finish = (found: Partial<InstrumentProfile>) => {
    change(found);
    notices.post({ tone: 'info', text: `${device.name} is ready` });
    navigation.goBack();
  };
  const instrument = { device, connected: status === 'connected' };
  const skip = <Button kind="quiet" label="Skip" onPress={() => navigation.goBack()} />;

  return (
    <Screen key={step} back scroll title="Set-up" actions={skip}>
      <NotConnectedBanner deviceId={deviceId} />
      <View style={styles.step}>
        <Text variant="detail" color="textSoft">{`${device.name} · Step ${step} of 2`}</Text>
        {step === 1 ? (
          <KeysStep
            {...instrument}
            onMoved={() => setStep(2)}
            onDigital={() => finish({ kind: 'digital-piano' })}
          />
        ) : (
          <SoftestStep {...instrument} onFound={(softest) => finish({ softest })} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { maxWidth: 560, gap: space.m, paddingHorizontal: space.margin },
});
