import { PIANO_VOLUME_LIMITS } from '../../../music/profile';
import { Stepper } from '../../components/controls/Stepper';

interface Props {
  label: string;
  hint?: string;
  pct: number;
  onChange(pct: number): void;
}

export function PianoVolume({ pct, ...props }: Props) {
  return (
    <Stepper live {...props} {...PIANO_VOLUME_LIMITS} value={pct} valueText={(at) => `${at}%`} />
  );
}
