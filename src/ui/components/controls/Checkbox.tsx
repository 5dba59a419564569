import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radius, size, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'onPress' | 'onShiftPress'> {
  /** What a screen reader says. */
  label: string;
  checked: boolean;
}

export function Checkbox({ label, checked, ...presses }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      {...presses}
      style={styles.target}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} color="onAccent" size={size.smallIcon} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    // A Shift-click would otherwise select the text of the rows in between.
    userSelect: 'none',
  },
  box: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.artwork,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
