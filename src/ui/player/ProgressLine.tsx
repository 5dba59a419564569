import { View } from 'react-native';
import { clamp } from '../../runtime/clamp';
import { usePalette } from '../theme';
import { useIsVisible } from './use-is-visible';
import { usePlayer } from './use-player';
import { usePositionMs } from './use-position';

const UPDATE_EVERY_MS = 1000;

/** Shows how much of the piece has been played. It cannot be dragged. */
export function ProgressLine({ height }: { height: number }) {
  const { accent, hairline } = usePalette();
  const durationMs = usePlayer((now) => now.durationMs);
  const positionMs = usePositionMs(UPDATE_EVERY_MS, useIsVisible());
  const fraction = durationMs > 0 ? clamp(positionMs / durationMs, 0, 1) : 0;
  return (
    <View testID="progress-line" style={{ backgroundColor: hairline }}>
      <View style={{ height, width: `${fraction * 100}%`, backgroundColor: accent }} />
    </View>
  );
}
