import { StyleSheet } from 'react-native';
import type { Action } from '../../components/controls/Button';
import { Tappable, type TappableProps } from '../../components/controls/Tappable';
import { Icon } from '../../components/Icon';
import { radius, size, space, TAB_TEXT, type ColorName } from '../../theme';
import { SizedText } from '../SizedText';

interface Props extends Required<Action>, Omit<TappableProps, 'children'> {
  color?: ColorName;
  scale?: number;
}

/** An icon with its name under it, as on a tab. */
export function CaptionedButton({ icon, label, color, scale = 1, style, ...props }: Props) {
  const least = size.target * scale;
  return (
    <Tappable {...props} style={[styles.button, { minWidth: least, minHeight: least }, style]}>
      <Icon icon={icon} color={color} size={size.smallIcon * scale} />
      <SizedText variant="tab" color={color} size={TAB_TEXT.fontSize * scale}>
        {label}
      </SizedText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.artwork,
  },
});
