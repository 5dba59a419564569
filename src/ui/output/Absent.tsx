import Unplug from 'lucide-react-native/icons/unplug';
import { useApp } from '../app-context';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useStack } from '../routes';
import { useInstrument } from './use-instrument';

/** In place of an instrument's screen, reached by an old address or by Back. */
export function ForgottenScreen() {
  const stack = useStack();
  return (
    <Screen back title="Instrument">
      <EmptyState
        text="This instrument is no longer remembered"
        action={{ label: 'Choose Output', onPress: () => stack.popTo('Output') }}
      />
    </Screen>
  );
}

/** Says why test notes cannot be played. Nothing while the instrument is connected. */
export function NotConnectedBanner({ deviceId }: { deviceId: string }) {
  const { outputs } = useApp();
  const { device, status } = useInstrument(deviceId);
  if (!device || status === 'connected') return null;
  if (status === 'connecting') return <Banner icon={Unplug} text="Connecting…" />;
  const { id, name, transport } = device;
  return (
    <Banner
      icon={Unplug}
      text="Connect it to hear test notes."
      action={{ label: 'Connect', onPress: () => void outputs.connect({ id, name, transport }) }}
    />
  );
}
