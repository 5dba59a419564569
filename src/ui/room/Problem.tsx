import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';
import { Button, type Action } from '../components/controls/Button';
import { Icon } from '../components/Icon';
import { SizedText } from '../player/SizedText';
import { useLostLinkOffer } from '../player/status/LostLinkOffer';
import { useStatus } from '../player/status/use-status';
import { usePlayer } from '../player/use-player';
import { radius, size, space, themedStyles } from '../theme';
import type { RoomScale } from './room-scale';

interface Details extends ReturnType<typeof useStatus> {
  icon: LucideIcon;
  action?: Action;
}

/** Why the music cannot play, if it cannot. Each reason has a shape of its own. */
export function useProblem(): Details | undefined {
  const status = useStatus();
  const hasFailed = usePlayer((now) => now.status === 'error');
  const offer = useLostLinkOffer();
  if (status.isReconnecting) return { ...status, icon: RefreshCw };
  if (offer) return { ...status, icon: Unplug, action: offer.action };
  return hasFailed ? { ...status, icon: TriangleAlert } : undefined;
}

export function Problem({
  words,
  isReconnecting,
  color,
  icon,
  action,
  scale,
}: Details & { scale: RoomScale }) {
  const styles = useStyles();
  const gap = space.l * scale.controls;
  return (
    <View
      role="alert"
      style={[
        styles.panel,
        !scale.isUpright && styles.row,
        isReconnecting && styles.isReconnecting,
        { gap, paddingHorizontal: gap },
      ]}
    >
      <Icon icon={icon} color={color} size={size.play * scale.screen} />
      <View style={[styles.words, { gap }]}>
        <SizedText
          variant="label"
          color={color}
          size={(isReconnecting ? 32 : 24) * scale.title}
          numberOfLines={scale.isLow ? 2 : 4}
          style={scale.isUpright && styles.centred}
        >
          {words}
        </SizedText>
        {action && (
          <Button
            kind="primary"
            {...action}
            style={{ minHeight: size.button * scale.controls, borderRadius: radius.round }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  isReconnecting: { backgroundColor: colors.accent },
  words: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
}));
