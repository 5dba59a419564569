import { useEffect } from 'react';
import { callsForSoftestStep } from '../../../instruments/setup-rules';
import { useApp } from '../../app-context';
import { useRootStack } from '../../routes';
import { rememberedIn } from '../use-instrument';
import { chosenInstrument } from '../use-outputs';

/** Offers the softest-note step once to someone who skipped it, on first turning the piano well down. */
export function useSoftestOffer(): void {
  const { notices, outputs } = useApp();
  const root = useRootStack();
  useEffect(() => {
    function openStep(deviceId: string) {
      const step = {
        screen: 'Setup',
        params: { deviceId, only: 'softest' },
        initial: false,
      } as const;
      root.navigate('Home', { screen: 'OutputTab', params: step }, { pop: true });
    }
    return outputs.state.subscribe((now, before) => {
      const device = chosenInstrument(now);
      const earlier = device && rememberedIn(before, device.id);
      if (!earlier || !callsForSoftestStep(earlier, device)) return;
      outputs.setSoftestStep(device.id, 'offered');
      notices.post({
        tone: 'info',
        text: "Quiet notes may go missing at this volume. Find your piano's softest note?",
        action: { label: 'Find It', run: () => openStep(device.id) },
      });
    });
  }, [notices, outputs, root]);
}
