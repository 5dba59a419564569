import Piano from 'lucide-react-native/icons/piano';
import Unplug from 'lucide-react-native/icons/unplug';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { Link, PlayerState } from '../../../application/app';
import { useOutputs } from '../../output/use-outputs';
import type { ColorName } from '../../theme';
import { usePlayer } from '../use-player';
import { statusLineOf } from './status-line';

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

/**
 * The player's state in words. While it is reconnecting, they stand on a band of the accent colour.
 */
export function useStatus() {
  const status = usePlayer((now) => now.status);
  const link = useOutputs((now) => now.link.status);
  const outputName = useOutputs((now) => now.outputName);
  const words = usePlayer((now) => statusLineOf(now, link, outputName));
  const isReconnecting = status === 'reconnecting';
  return { words, isReconnecting, color: colorOf(status, link), icon: LINK_ICONS[link] };
}
