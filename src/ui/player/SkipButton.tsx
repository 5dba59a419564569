import { useApp } from '../app-context';
import { IconButton } from '../components/IconButton';
import { SolidNext, SolidPrevious } from './solid-icons';

const SKIPS = {
  previous: { icon: SolidPrevious, label: 'Previous' },
  next: { icon: SolidNext, label: 'Next' },
};

export function SkipButton({ to, diameter }: { to: keyof typeof SKIPS; diameter: number }) {
  const { player } = useApp();
  return (
    <IconButton
      {...SKIPS[to]}
      diameter={diameter}
      iconSize={diameter / 2}
      onPress={() => player[to]()}
    />
  );
}
