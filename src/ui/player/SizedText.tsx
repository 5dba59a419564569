import type { ComponentProps } from 'react';
import { Text } from '../components/Text';
import { LINE_HEIGHT } from './words/fit-line';

interface Props extends ComponentProps<typeof Text> {
  /** It takes the place of the variant's size, and must already allow for the user's text size. */
  size: number | undefined;
}

export function SizedText({ size, ...props }: Props) {
  if (size === undefined) return <Text {...props} />;
  const type = { fontSize: Math.round(size), lineHeight: Math.round(size * LINE_HEIGHT) };
  return <Text {...props} allowFontScaling={false} style={[type, props.style]} />;
}
