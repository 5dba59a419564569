import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../layout';
import { size, space, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from '../Text';

const INK = {
  primary: 'onAccent',
  danger: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
} as const;

/** An action that is offered as a labelled button. */
export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

interface Props extends Action, Omit<TappableProps, 'children' | 'filled'> {
  kind?: keyof typeof INK;
}

export function Button({ label, icon, kind = 'secondary', style, ...props }: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Tappable
      filled={INK[kind] === 'onAccent'}
      {...props}
      style={[styles.button, styles[kind], style]}
    >
      {icon && !largeText && <Icon icon={icon} color={INK[kind]} size={size.smallIcon} />}
      <Text variant="label" color={INK[kind]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Buttons that share a line, and stack when their words need the room. */
export function ButtonRow({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map(
        (button, index) =>
          button && (
            <View key={index} style={styles.share}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.margin,
    paddingVertical: space.s,
    borderRadius: size.button / 2,
  },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { borderWidth: 1.5, borderColor: colors.outline },
  quiet: { minHeight: size.target, paddingHorizontal: space.m },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  share: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
