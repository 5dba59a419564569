import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon icon={Check} color="accent" size={16} />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onAccent },
}));
