import { chosenMakeOf } from '../../../instruments/setup-rules';
import type { InstrumentKind } from '../../../music/profile';
import { STARTING_POINTS } from '../../../music/starting-points';
import type { OutputDevice } from '../../../storage/records';
import { Choice } from '../../components/controls/Choice';
import { KIND_DETAILS } from './profile-wording';

const MAKES = Object.values(STARTING_POINTS).map(({ label, profile: { kind } }) => ({
  value: kind,
  label,
  detail: KIND_DETAILS[kind],
}));

interface Props {
  label: string;
  device: OutputDevice;
  onChange(kind: InstrumentKind): void;
}

export function MakeChoice({ device, ...choice }: Props) {
  return <Choice {...choice} options={MAKES} value={chosenMakeOf(device)} />;
}
