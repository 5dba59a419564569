import type { InstrumentKind } from '../../music/profile';
import { STARTING_POINTS } from '../../music/starting-points';
import type { OutputDevice } from '../../storage/records';
import { useApp } from '../app-context';
import { Choice } from '../components/Choice';
import { useDialogs } from '../components/DialogHost';
import { Sheet, SheetBody } from '../components/Sheet';
import { Text } from '../components/Text';
import { KIND_DETAILS } from './profile-wording';

const OPTIONS = Object.values(STARTING_POINTS).map(({ label, profile: { kind } }) => ({
  value: kind,
  label,
  detail: KIND_DETAILS[kind],
}));

export function StartingPointSheet({ device: { id, profile: before } }: { device: OutputDevice }) {
  const { outputs, notices } = useApp();
  const { close } = useDialogs();

  function startFrom(kind: InstrumentKind) {
    const { label, profile } = STARTING_POINTS[kind];
    close();
    outputs.setProfile(id, { ...profile, channel: before.channel });
    notices.post({
      tone: 'info',
      text: `${label} settings applied`,
      action: { label: 'Undo', run: () => outputs.setProfile(id, before) },
    });
  }

  return (
    <Sheet title="Starting Point">
      <SheetBody>
        <Text variant="detail" color="textSoft">
          These come from manuals and owners' reports, and are untried on the instruments
          themselves. Choosing one replaces every setting but the channel and Piano Volume.
        </Text>
      </SheetBody>
      <Choice label="Starting point" options={OPTIONS} value={before.kind} onChange={startFrom} />
    </Sheet>
  );
}
