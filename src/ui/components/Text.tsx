import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, usePalette, type ColorName } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

/** The layouts are made for text up to twice its size. */
export const LARGEST_TEXT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', level, style, ...props }: TextProps) {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
