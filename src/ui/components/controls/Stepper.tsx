import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../layout';
import { space, themedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Slider, snap, type SliderProps } from './Slider';
import { Text } from '../Text';

interface Props extends Omit<SliderProps, 'nudge' | 'onPreview'> {
  hint?: string;
  /** Calls `onChange` all through a drag, and not just at its end. For a change that is cheap. */
  live?: boolean;
}

/** A named number, with a slider for large changes between − and + for exact ones. */
export function Stepper({ hint, live, ...slider }: Props) {
  const { label, min, max, step = 1, valueText, onChange } = slider;
  const styles = useStyles();
  // In large text the label and value always stack. If they wrapped, a longer value would move the
  // slider in mid-drag.
  const largeText = useLargeText();
  const [preview, setPreview] = useState<number>();
  const value = preview ?? slider.value;

  // At its end a button dims but is not disabled, which would drop the keyboard's focus.
  function stepBy(steps: number) {
    const next = snap(value + steps * step, slider);
    if (next !== value) onChange(next);
  }

  return (
    <View>
      <View style={!largeText && styles.words}>
        <Text variant="label" style={styles.word}>
          {label}
        </Text>
        <Text variant="label" color="accent" aria-live="polite" style={styles.word}>
          {valueText(value)}
        </Text>
      </View>
      {!!hint && (
        <Text variant="detail" color="textSoft" style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={styles.controls}>
        <IconButton
          repeatable
          icon={Minus}
          label={`Decrease ${label}`}
          onPress={() => stepBy(-1)}
          style={[styles.button, value <= min && styles.spent]}
        />
        <View style={styles.slider}>
          <Slider {...slider} value={value} onPreview={live ? undefined : setPreview} />
        </View>
        <IconButton
          repeatable
          icon={Plus}
          label={`Increase ${label}`}
          onPress={() => stepBy(1)}
          style={[styles.button, value >= max && styles.spent]}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  word: { flexShrink: 1 },
  hint: { marginBottom: space.xs },
  controls: { flexDirection: 'row', gap: space.m, marginTop: space.xs },
  slider: { flex: 1 },
  button: { backgroundColor: colors.selected },
  spent: { opacity: 0.45 },
}));
