import Moon from 'lucide-react-native/icons/moon';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';
import { sameAdjustments, startingAdjustments } from '../../../music/adjustments';
import { useApp } from '../../app-context';
import type { Action } from '../../components/controls/Button';
import { Tappable } from '../../components/controls/Tappable';
import { Icon } from '../../components/Icon';
import { useDialogs } from '../../components/sheets/DialogHost';
import { Text } from '../../components/Text';
import { radius, size, space, themedStyles } from '../../theme';
import { AdjustSheet } from '../adjust/AdjustSheet';
import { SleepSheet } from '../sleep/SleepSheet';
import { useSleepWording } from '../sleep/use-sleep';
import { useCurrentSong, usePlayer } from '../use-player';
import { SolidStop } from './solid-icons';

export function ListeningTools() {
  const { player } = useApp();
  const styles = useStyles();
  const dialogs = useDialogs();
  const song = useCurrentSong();
  const adjusted = usePlayer((now) => !sameAdjustments(now.adjustments, startingAdjustments(song)));
  const sleep = useSleepWording();
  return (
    <View style={styles.tools}>
      <Tool icon={SolidStop} label="Stop" onPress={() => player.stop()} />
      <Tool
        icon={SlidersHorizontal}
        label={adjusted ? 'Adjusted' : 'Adjust'}
        spoken={`${adjusted ? 'Adjusted' : 'Adjust'} tempo, key and parts`}
        on={adjusted}
        onPress={() => dialogs.open(<AdjustSheet />)}
      />
      <Tool
        icon={Moon}
        label={sleep?.label ?? 'Sleep'}
        spoken={sleep ? `Sleep timer, ${sleep.label}` : 'Sleep timer'}
        on={!!sleep}
        onPress={() => dialogs.open(<SleepSheet />)}
      />
    </View>
  );
}

interface ToolProps extends Required<Action> {
  spoken?: string;
  /** It is changing how the music plays. */
  on?: boolean;
}

function Tool({ icon, label, spoken, on, onPress }: ToolProps) {
  const styles = useStyles();
  const color = on ? 'onAccent' : 'text';
  return (
    <Tappable
      aria-label={spoken}
      filled={on}
      onPress={onPress}
      style={[styles.tool, on && styles.on]}
    >
      <Icon icon={icon} color={on ? color : 'textSoft'} size={18} />
      <Text variant="detail" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.l },
  tool: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.textSoft },
}));
