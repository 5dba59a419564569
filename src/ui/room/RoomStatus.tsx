import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import type { PlayerState } from '../../application/app';
import { Icon } from '../components/Icon';
import { useOutputs } from '../output/use-outputs';
import { SolidPause, SolidStop } from '../player/controls/solid-icons';
import { SizedText } from '../player/SizedText';
import { useSleepWording } from '../player/sleep/use-sleep';
import { useStatus } from '../player/status/use-status';
import { usePlayer } from '../player/use-player';
import { size, space } from '../theme';
import { useProblem } from './Problem';
import type { RoomScale } from './room-scale';

const SHAPES: Partial<Record<PlayerState['status'], LucideIcon>> = {
  playing: AudioLines,
  paused: SolidPause,
  stopped: SolidStop,
  loading: Hourglass,
};

/** Says what the player is doing, and where. A problem is shown far larger, in the music's place. */
export function RoomStatus({ scale }: { scale: RoomScale }) {
  const shape = SHAPES[usePlayer((now) => now.status)];
  const { words, color } = useStatus();
  const outputName = useOutputs((now) => now.outputName);
  const sleep = useSleepWording();
  if (useProblem() || !shape) return null;
  return (
    <View style={[styles.status, { gap: space.s * scale.controls }]}>
      <Icon icon={shape} color={color} size={(size.target - space.s) * scale.controls} />
      <View style={styles.words}>
        <SizedText variant="label" color={color} size={22 * scale.text} numberOfLines={1}>
          {words.replace(` on ${outputName}`, '')}
        </SizedText>
        <SizedText color="textSoft" size={16 * scale.text} numberOfLines={1}>
          {sleep ? `Sleep: ${sleep.label} · ${outputName}` : outputName}
        </SizedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
