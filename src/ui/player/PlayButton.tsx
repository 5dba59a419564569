import { useApp } from '../app-context';
import { IconButton } from '../components/IconButton';
import type { TappableProps } from '../components/Tappable';
import { SolidPause, SolidPlay } from './solid-icons';
import { usePlayer } from './use-player';

export function PlayButton({
  diameter,
  style,
}: { diameter: number } & Pick<TappableProps, 'style'>) {
  const { player } = useApp();
  const wantsToPlay = usePlayer((now) => now.wantsToPlay);
  return (
    <IconButton
      filled
      icon={wantsToPlay ? SolidPause : SolidPlay}
      label={wantsToPlay ? 'Pause' : 'Play'}
      diameter={diameter}
      iconSize={Math.round(diameter * 0.45)}
      onPress={() => (wantsToPlay ? player.pause() : player.play())}
      style={style}
    />
  );
}
