import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSendDueNotes } from '../../player/use-send-due-notes';
import { themedStyles } from '../../theme';
import { useTapGuard } from './tap-guard';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** In a browser, these take the place of `onPress` while Shift, or Ctrl or Command, is held. */
  onShiftPress?(): void;
  onControlPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** It has a colour of its own, so a press fades it instead of tinting it. */
  filled?: boolean;
  /** Each of several quick taps acts, as on a stepper or Next. Otherwise a double tap acts once. */
  repeatable?: boolean;
}

/** The base of every control: it shows a press, a hover and keyboard focus. A button by default. */
export function Tappable({
  onPress,
  onShiftPress = onPress,
  onControlPress = onPress,
  style,
  filled,
  repeatable,
  role = 'button',
  ...props
}: TappableProps) {
  useSendDueNotes();
  const styles = useStyles();
  const guard = useTapGuard(repeatable);

  function press(event: object | undefined) {
    const { shiftKey, ctrlKey, metaKey }: Partial<MouseEvent> = event ?? {};
    if (shiftKey) onShiftPress();
    else if (ctrlKey || metaKey) onControlPress();
    else onPress();
  }

  // react-native-web lets Space press buttons only, not switches, radios or tabs.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) press(event);
  }
  const keys: object | undefined =
    Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : undefined;

  return (
    <Pressable
      role={role}
      {...guard.props}
      onPress={(event) => guard.admitsPress(event) && press(event)}
      // Without this, VoiceOver sends a touch that cannot be told from a finger's.
      onAccessibilityTap={() => !props.disabled && onPress()}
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
