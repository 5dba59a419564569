import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useKeepTime } from '../player/use-keep-time';
import { themedStyles } from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** It has a colour of its own, so a press fades it instead of tinting it. */
  filled?: boolean;
}

/** The base of every control: it shows a press, a hover and keyboard focus. A button by default. */
export function Tappable({ onPress, style, filled, role = 'button', ...props }: TappableProps) {
  useKeepTime();
  const styles = useStyles();

  // react-native-web lets Space press buttons only, not switches, radios or tabs.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onPress();
  }
  const keys: object | undefined =
    Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : undefined;

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...keys}
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        filled ? styles.focusOutside : styles.focusInside,
        style,
        !filled && (pressed || hovered) && styles.tinted,
        filled && hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  focusInside: { outlineColor: colors.accent, outlineOffset: -3 },
  focusOutside: { outlineColor: colors.accent, outlineOffset: 3 },
  tinted: { backgroundColor: colors.selected },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.76 },
  disabled: { opacity: 0.45 },
}));
