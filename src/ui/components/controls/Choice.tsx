import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../theme';
import { Row } from '../layout/Row';
import { Tappable } from './Tappable';
import { Text } from '../Text';

interface Props<T> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: T; label: string; detail?: string }[];
  value: T | undefined;
  onChange(value: T): void;
  /** Short options side by side, with no margin of their own, in place of full-width rows. */
  chips?: boolean;
}

/** A radio group. */
export function Choice<T>({ label, options, value, onChange, chips }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={chips && styles.chips}>
      {options.map((option) => {
        const chosen = option.value === value;
        const radio = {
          role: 'radio',
          'aria-checked': chosen,
          onPress: () => onChange(option.value),
        } as const;
        return chips ? (
          <Tappable
            key={option.label}
            {...radio}
            filled={chosen}
            style={[styles.chip, chosen && styles.chipChosen]}
          >
            <Text variant="label" color={chosen ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Tappable>
        ) : (
          <Row
            key={option.label}
            {...radio}
            title={option.label}
            detail={option.detail}
            leading={<RadioMark chosen={chosen} />}
          />
        );
      })}
    </View>
  );
}

export function RadioMark({ chosen }: { chosen: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, chosen && styles.ringChosen]}>
      {chosen && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: size.target / 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  chipChosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  ring: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ringChosen: { borderColor: colors.accent },
  dot: { width: 16, height: 16, borderRadius: radius.round, backgroundColor: colors.accent },
}));
