import { useApp } from '../../app-context';
import { IconButton } from '../../components/controls/IconButton';
import type { TappableProps } from '../../components/controls/Tappable';
import { SolidNext, SolidPrevious } from './solid-icons';

const SKIPS = {
  previous: { icon: SolidPrevious, label: 'Previous' },
  next: { icon: SolidNext, label: 'Next' },
};

interface Props extends Omit<TappableProps, 'onPress'> {
  to: keyof typeof SKIPS;
  diameter: number;
}

export function SkipButton({ to, diameter, ...props }: Props) {
  const { player } = useApp();
  return (
    <IconButton
      repeatable
      {...props}
      {...SKIPS[to]}
      diameter={diameter}
      iconSize={diameter / 2}
      onPress={() => player[to]()}
    />
  );
}
