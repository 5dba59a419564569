import Unplug from 'lucide-react-native/icons/unplug';
import { useApp } from '../../app-context';
import { Banner } from '../../components/status/Banner';
import { useInstrument } from '../use-instrument';

/** Says why test notes cannot be played. It shows nothing while the instrument is connected. */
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
