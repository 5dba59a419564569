import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles, type ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from '../controls/Tappable';
import { Text } from '../Text';

export interface RowProps extends Partial<Omit<TappableProps, 'children' | 'filled'>> {
  title: string;
  titleColor?: ColorName;
  detail?: ReactNode;
  leading?: ReactNode;
  /** A mark at the end, within the row's own target. */
  trailing?: ReactNode;
  /** Ends in a chevron: it opens another screen. */
  opens?: boolean;
  /** A control of its own, beside the row's target. */
  action?: ReactNode;
  current?: boolean;
}

export function Row({
  title,
  titleColor,
  detail,
  leading,
  trailing,
  opens,
  action,
  current,
  onPress,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  const mainStyle = [styles.main, !!action && styles.besideAction, style];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="detail" color="textSoft">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
      {opens && <Icon icon={ChevronRight} color="outline" size={size.smallIcon} />}
    </>
  );
  return (
    <View style={[styles.row, current && styles.current]}>
      {onPress ? (
        <Tappable {...props} onPress={onPress} style={mainStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  current: { backgroundColor: colors.selected },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.margin,
    paddingVertical: (size.row - size.artwork) / 2,
  },
  besideAction: {
    paddingRight: space.xs,
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  words: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.s },
}));
