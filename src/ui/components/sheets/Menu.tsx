import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { size, space, themedStyles } from '../../theme';
import { useDialogs } from './DialogHost';
import { Icon } from '../Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Tappable } from '../controls/Tappable';
import { Text } from '../Text';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  danger?: boolean;
  disabled?: boolean;
  /** The item opens one of the system's sheets, such as the share sheet. */
  opensSystemSheet?: boolean;
}

interface Props extends Pick<SheetProps, 'title' | 'subtitle' | 'leading'> {
  /** A rule is drawn above each group. */
  groups: readonly (readonly MenuItem[])[];
}

export function Menu({ groups, ...heading }: Props) {
  const styles = useStyles();
  return (
    <Sheet {...heading}>
      {groups
        .filter((items) => items.length > 0)
        .map((items, index) => (
          <View key={index} style={styles.group}>
            {items.map((item) => (
              <MenuRow key={item.label} {...item} />
            ))}
          </View>
        ))}
    </Sheet>
  );
}

function MenuRow({ label, icon, onPress, danger, disabled, opensSystemSheet }: MenuItem) {
  const styles = useStyles();
  const { close, closeThen } = useDialogs();
  return (
    <Tappable
      disabled={disabled}
      style={styles.item}
      onPress={() => {
        if (opensSystemSheet) return closeThen(onPress);
        close();
        onPress();
      }}
    >
      <Icon icon={icon} color={danger ? 'danger' : 'accent'} size={size.smallIcon} />
      <Text color={danger ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    marginTop: space.xs,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.margin,
    paddingVertical: space.m,
  },
  label: { flex: 1 },
}));
