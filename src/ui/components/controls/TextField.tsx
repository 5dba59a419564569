import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import {
  noFocusRing,
  radius,
  size,
  space,
  themedStyles,
  typography,
  usePalette,
} from '../../theme';
import { LARGEST_TEXT_SCALE } from '../Text';
import { beginsSecondTap } from './tap-guard';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** What a screen reader says. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, invalid, leading, trailing, ...props }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  // A phone gives a field the focus when the finger lifts, so it is locked while a second tap lasts.
  const [isLocked, setLocked] = useState(false);
  const unlock = () => setLocked(false);
  const guard: ViewProps = {
    onTouchStart: (event) => setLocked(!focused && beginsSecondTap(event)),
    onTouchEnd: unlock,
    onTouchCancel: unlock,
  };
  return (
    <View
      {...(Platform.OS !== 'web' && guard)}
      style={[styles.field, focused && styles.focused, invalid && styles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        readOnly={isLocked}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={colors.textSoft}
        cursorColor={colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
        style={[typography.body, styles.input]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.artwork,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    color: colors.text,
    ...noFocusRing,
  },
}));
