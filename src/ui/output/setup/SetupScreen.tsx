import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { profileForMake } from '../../../instruments/setup-rules';
import { hasMechanism } from '../../../music/profile';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { useStack, type ScreenProps } from '../../routes';
import { noFocusRing, space } from '../../theme';
import { ForgottenScreen } from '../instrument/ForgottenScreen';
import { NotConnectedBanner } from '../instrument/NotConnectedBanner';
import { useInstrument } from '../use-instrument';
import { HelpStep } from './HelpStep';
import { KeysStep } from './KeysStep';
import { MakeStep } from './MakeStep';
import type { StepProps } from './setup-step';
import { SoftestStep } from './SoftestStep';

type Step = 'make' | 'keys' | 'help' | 'softest';

const STEPS: Record<Step, { number: number; previous?: Step }> = {
  make: { number: 1 },
  keys: { number: 2, previous: 'make' },
  help: { number: 2, previous: 'keys' },
  softest: { number: 3, previous: 'keys' },
};

/** The button that had the keyboard's focus goes with its step. */
const takeFocus = (view: View | null) => view?.focus();

/** Offered at an instrument's first connection. It plays only at a press of a button that says so. */
export function SetupScreen({ route }: ScreenProps<'Setup'>) {
  // A typed address may name no instrument at all.
  const { deviceId = '', only, on } = route.params ?? {};
  return (
    <Setup
      key={`${only} ${deviceId}`}
      deviceId={deviceId}
      softestOnly={only === 'softest'}
      isFirst={on === 'connect'}
    />
  );
}

interface SetupProps {
  deviceId: string;
  softestOnly: boolean;
  isFirst: boolean;
}

function Setup({ deviceId, softestOnly, isFirst }: SetupProps) {
  const { notices, outputs } = useApp();
  const stack = useStack();
  const { device, status, change } = useInstrument(deviceId);
  const [step, setStep] = useState<Step>(softestOnly ? 'softest' : 'make');
  if (!device) return <ForgottenScreen />;
  const { number, previous } = STEPS[step];

  const leave = () => {
    // If the first set-up was left with Back, a later one must not start the music that it paused.
    if (isFirst) outputs.finishSetup();
    stack.goBack();
  };
  const finish = () => {
    notices.tell(`${device.name} is ready`);
    leave();
  };
  const shared: StepProps = {
    device,
    connected: status === 'connected',
    onPlay: (velocity, channel) =>
      outputs.playTestNotes(Math.min(velocity, device.profile.loudest), channel),
  };

  return (
    <Screen
      key={step}
      back
      scroll
      title="Set-up"
      onBack={previous && !softestOnly ? () => setStep(previous) : undefined}
      actions={<Button kind="quiet" label="Skip" onPress={leave} />}
    >
      <NotConnectedBanner deviceId={deviceId} />
      <View style={styles.step}>
        <View ref={takeFocus} tabIndex={-1} style={styles.count}>
          <Text variant="detail" color="textSoft">
            {softestOnly
              ? device.name
              : `Step ${number} of ${STEPS.softest.number} · ${device.name}`}
          </Text>
        </View>
        {step === 'make' && (
          <MakeStep
            device={device}
            onChosen={(kind) => (hasMechanism(kind) ? setStep('keys') : finish())}
          />
        )}
        {step === 'keys' && (
          <KeysStep {...shared} onAnswer={(moved) => setStep(moved ? 'softest' : 'help')} />
        )}
        {step === 'help' && (
          <HelpStep
            {...shared}
            onMoved={(channel) => {
              change({ channel });
              setStep('softest');
            }}
            onDigital={() => {
              outputs.setProfile(deviceId, profileForMake(device, 'digital-piano'));
              finish();
            }}
          />
        )}
        {step === 'softest' && (
          <SoftestStep
            {...shared}
            onFound={(softest) => {
              change({ softest });
              outputs.setSoftestStep(deviceId, 'done');
              finish();
            }}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { maxWidth: 600, gap: space.l, paddingHorizontal: space.margin },
  count: { marginTop: space.s, marginBottom: -space.l, ...noFocusRing },
});
