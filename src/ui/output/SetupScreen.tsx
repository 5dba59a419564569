import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InstrumentProfile } from '../../music/profile';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import type { ScreenProps } from '../routes';
import { noFocusRing, space } from '../theme';
import { ForgottenScreen } from './ForgottenScreen';
import { NotConnectedBanner } from './NotConnectedBanner';
import { HelpStep } from './HelpStep';
import { KeysStep } from './KeysStep';
import type { StepProps } from './setup-step';
import { SoftestStep } from './SoftestStep';
import { useInstrument } from './use-instrument';

/** The button that had the keyboard's focus goes with its step. */
const takeFocus = (view: View | null) => view?.focus();

/** Offered at an instrument's first connection. It plays only at a press of a button that says so. */
export function SetupScreen({ route, navigation }: ScreenProps<'Setup'>) {
  const deviceId = route.params?.deviceId;
  const { notices, outputs } = useApp();
  const { device, status, change } = useInstrument(deviceId);
  const [step, setStep] = useState<'keys' | 'help' | 'softest'>('keys');
  if (!device) return <ForgottenScreen />;

  const allowed = (velocity: number) => Math.min(velocity, device.profile.loudest);
  const finish = (found: Partial<InstrumentProfile>) => {
    change(found);
    notices.post({ tone: 'info', text: `${device.name} is ready` });
    navigation.goBack();
  };
  const shared: StepProps = {
    device,
    connected: status === 'connected',
    onPlay: (velocity) => outputs.playTestNotes(allowed(velocity)),
  };
  const skip = <Button kind="quiet" label="Skip" onPress={() => navigation.goBack()} />;

  return (
    <Screen key={step} back scroll title="Set-up" actions={skip}>
      <NotConnectedBanner deviceId={deviceId} />
      <View style={styles.step}>
        <View ref={takeFocus} tabIndex={-1} style={styles.count}>
          <Text variant="detail" color="textSoft">
            {`Step ${step === 'softest' ? 2 : 1} of 2 · ${device.name}`}
          </Text>
        </View>
        {step === 'keys' && (
          <KeysStep {...shared} onAnswer={(moved) => setStep(moved ? 'softest' : 'help')} />
        )}
        {step === 'help' && (
          <HelpStep
            {...shared}
            onMoved={() => setStep('softest')}
            onDigital={() => finish({ kind: 'digital-piano' })}
          />
        )}
        {step === 'softest' && (
          <SoftestStep {...shared} onFound={(velocity) => finish({ softest: allowed(velocity) })} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { maxWidth: 600, gap: space.l, paddingHorizontal: space.margin },
  count: { marginTop: space.s, marginBottom: -space.l, ...noFocusRing },
});
