import Unplug from 'lucide-react-native/icons/unplug';
import { useApp } from '../../app-context';
import { Banner } from '../../components/status/Banner';
import { useOutputs } from '../../output/use-outputs';

const OFFERS = { builtin: 'Switch to Built-in Sound', grand: 'Switch to Concert Grand' } as const;

/** Once the app has given up on an instrument, this offers to carry on with the device sound. */
export function useLostLinkOffer() {
  const { outputs } = useApp();
  const name = useOutputs(({ link }) =>
    link.status === 'lost' ? link.instrument.name : undefined,
  );
  const sound = useOutputs((now) => now.deviceSound);
  if (name === undefined) return undefined;
  return { name, action: { label: OFFERS[sound], onPress: () => outputs.continueOnDevice() } };
}

export function LostLinkOffer() {
  const offer = useLostLinkOffer();
  if (!offer) return null;
  const text = `Check that ${offer.name} is on and in range.`;
  return <Banner tone="error" icon={Unplug} text={text} action={offer.action} />;
}
