import { useApp } from '../../app-context';
import { IconButton } from '../../components/controls/IconButton';
import type { TappableProps } from '../../components/controls/Tappable';
import { usePlayer } from '../use-player';
import { SolidPause, SolidPlay } from './solid-icons';

export function PlayButton({
  diameter,
  ...props
}: { diameter: number } & Omit<TappableProps, 'onPress'>) {
  const { player } = useApp();
  const playWhenReady = usePlayer((now) => now.playWhenReady);
  return (
    <IconButton
      filled
      icon={playWhenReady ? SolidPause : SolidPlay}
      label={playWhenReady ? 'Pause' : 'Play'}
      diameter={diameter}
      iconSize={Math.round(diameter * 0.45)}
      onPress={() => (playWhenReady ? player.pause() : player.play())}
      {...props}
    />
  );
}
