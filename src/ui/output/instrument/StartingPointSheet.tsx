import { chosenMakeOf } from '../../../instruments/setup-rules';
import type { InstrumentKind } from '../../../music/profile';
import { useDialogs } from '../../components/sheets/DialogHost';
import { Sheet, SheetBody } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useInstrument } from '../use-instrument';
import { MakeChoice } from './MakeChoice';
import { useChooseMake } from './use-choose-make';

export function StartingPointSheet({ deviceId }: { deviceId: string }) {
  const { device } = useInstrument(deviceId);
  const chooseMake = useChooseMake();
  const { close } = useDialogs();
  if (!device) return null;

  const startFrom = (kind: InstrumentKind) => {
    close();
    if (kind !== chosenMakeOf(device)) chooseMake(device, kind);
  };

  return (
    <Sheet title="Starting Point">
      <SheetBody>
        <Text variant="detail" color="textSoft">
          These come from manuals and owners' reports, and are untried on the instruments
          themselves. Choosing another replaces every setting but the channel and Piano Volume.
        </Text>
      </SheetBody>
      <MakeChoice label="Starting point" device={device} onChange={startFrom} />
    </Sheet>
  );
}
