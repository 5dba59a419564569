import Moon from 'lucide-react-native/icons/moon';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';
import { sameAdjustments, startingAdjustments } from '../../music/arrangement';
import { useApp } from '../app-context';
import type { Action } from '../components/Button';
import { useDialogs } from '../components/DialogHost';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, size, space, themedStyles } from '../theme';
import { AdjustSheet } from './AdjustSheet';
import { SleepSheet, useSleepMinutesLeft } from './SleepSheet';
import { SolidStop } from './solid-icons';
import { useCurrentSong, usePlayer } from './use-player';

export function ListeningTools() {
  const { player } = useApp();
  const styles = useStyles();
  const dialogs = useDialogs();
  const song = useCurrentSong();
  const adjusted = usePlayer((now) => !sameAdjustments(now.adjustments, startingAdjustments(song)));
  const minutesLeft = useSleepMinutesLeft();
  const sleepy = minutesLeft !== undefined;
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
        label={sleepy ? `${minutesLeft} min` : 'Sleep'}
        spoken={sleepy ? `Sleep timer, ${minutesLeft} min left` : 'Sleep timer'}
        on={sleepy}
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
