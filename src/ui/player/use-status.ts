import Piano from 'lucide-react-native/icons/piano';
import Unplug from 'lucide-react-native/icons/unplug';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { Link, PlayerState } from '../../application/app';
import { useOutputs } from '../output/use-outputs';
import type { ColorName } from '../theme';
import { usePlayer } from './use-player';

const LINK_ICONS = {
  none: Volume2,
  connecting: Piano,
  connected: Piano,
  reconnecting: Unplug,
  lost: Unplug,
};

function colorOf(status: PlayerState['status'], link: Link['status']): ColorName {
  if (status === 'reconnecting') return 'onAccent';
  if (status === 'error' || link === 'lost') return 'danger';
  return status === 'playing' && link === 'connected' ? 'connected' : 'textSoft';
}

/** The player's state in words. While `brass`, they stand on a brass band. */
export function useStatus() {
  const words = usePlayer((now) => now.statusLine);
  const status = usePlayer((now) => now.status);
  const link = useOutputs((now) => now.link.status);
  const brass = status === 'reconnecting';
  return { words, brass, color: colorOf(status, link), icon: LINK_ICONS[link] };
}
