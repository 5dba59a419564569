import type { LucideIcon } from 'lucide-react-native';
import { radius, size, themedStyles, type ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  diameter?: number;
  iconSize?: number;
}

/** `filled` puts it on a brass disc. */
export function IconButton({
  icon,
  label,
  color,
  diameter = size.target,
  iconSize,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        props.filled && styles.filled,
        { width: diameter, height: diameter },
        style,
      ]}
    >
      <Icon icon={icon} color={props.filled ? 'onAccent' : color} size={iconSize} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  filled: { backgroundColor: colors.accent },
}));
