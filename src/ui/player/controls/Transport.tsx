import RepeatAll from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../app-context';
import { IconButton } from '../../components/controls/IconButton';
import { size, themedStyles } from '../../theme';
import { useTransportInView } from '../scroll';
import { PlayButton } from './PlayButton';
import { SkipButton } from './SkipButton';

const NEXT_REPEAT = { off: 'all', all: 'one', one: 'off' } as const;

export function Transport({ viewHeight }: { viewHeight: number }) {
  const { queue } = useApp();
  const styles = useStyles();
  const shuffle = useStore(queue.state, (now) => now.shuffle);
  const repeat = useStore(queue.state, (now) => now.repeat);
  // A station's order is random already, and a shuffle would bring back what it has played.
  const isStation = useStore(queue.state, (now) => now.station !== undefined);
  // Out of view, Play and Next give way to the pinned ones, so a screen reader meets each once.
  const unlessPinned =
    !useTransportInView(viewHeight) && ({ 'aria-hidden': true, tabIndex: -1 } as const);
  const toggle = (on: boolean) =>
    ({ filled: on, color: 'textSoft', iconSize: 24, style: on && styles.on }) as const;

  return (
    <View style={styles.transport}>
      <IconButton
        {...toggle(shuffle)}
        icon={Shuffle}
        label="Shuffle"
        role="switch"
        aria-checked={shuffle}
        disabled={isStation}
        onPress={() => queue.setShuffle(!shuffle)}
      />
      <SkipButton to="previous" diameter={size.skip} />
      <PlayButton diameter={size.play} {...unlessPinned} />
      <SkipButton to="next" diameter={size.skip} {...unlessPinned} />
      <IconButton
        {...toggle(repeat !== 'off')}
        icon={repeat === 'one' ? RepeatOne : RepeatAll}
        label={`Repeat ${repeat}`}
        onPress={() => queue.setRepeat(NEXT_REPEAT[repeat])}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The narrowest phones have room for the five buttons only with the margins.
    alignSelf: 'center',
    width: '100%',
    minWidth: size.play + 2 * (size.skip + size.target),
  },
  on: { backgroundColor: colors.textSoft },
}));
