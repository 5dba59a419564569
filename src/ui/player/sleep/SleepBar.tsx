import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { size, space } from '../../theme';
import { useSleepWording } from './use-sleep';

/** Shows a running sleep timer while the queue is empty and the player has no controls. */
export function SleepBar({ style }: { style: StyleProp<ViewStyle> }) {
  const { sleepTimer } = useApp();
  const wording = useSleepWording();
  if (!wording) return null;
  return (
    <View style={[styles.bar, style]}>
      <Icon icon={Moon} color="textSoft" size={size.smallIcon} />
      <Text variant="detail" style={styles.text}>
        Sleep {wording.when}
      </Text>
      <Button
        kind="quiet"
        label="Turn Off"
        aria-label="Turn Off Sleep Timer"
        onPress={() => sleepTimer.set(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
});
