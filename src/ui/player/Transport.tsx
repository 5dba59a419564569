import RepeatAll from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { IconButton } from '../components/IconButton';
import { size, themedStyles } from '../theme';
import { PlayButton } from './PlayButton';
import { SolidNext, SolidPrevious } from './solid-icons';

const NEXT_REPEAT = { off: 'all', all: 'one', one: 'off' } as const;
const SKIP = { diameter: size.skip, iconSize: 32 };

export function Transport() {
  const { player, queue } = useApp();
  const styles = useStyles();
  const shuffle = useStore(queue.state, (now) => now.shuffle);
  const repeat = useStore(queue.state, (now) => now.repeat);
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
        onPress={() => queue.setShuffle(!shuffle)}
      />
      <IconButton
        {...SKIP}
        icon={SolidPrevious}
        label="Previous"
        onPress={() => player.previous()}
      />
      <PlayButton diameter={size.play} />
      <IconButton {...SKIP} icon={SolidNext} label="Next" onPress={() => player.next()} />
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
