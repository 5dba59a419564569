import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../theme';
import { Button, type Action } from '../controls/Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  text: string;
  icon: LucideIcon;
  tone?: 'info' | 'error';
  action?: Action;
}

/** A banner shows a condition that lasts. A passing one is shown as a toast. */
export function Banner({ text, icon, tone = 'info', action }: Props) {
  const styles = useStyles();
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={styles.banner}>
      <View style={styles.message}>
        <Icon icon={icon} color={tone === 'error' ? 'danger' : 'accent'} size={size.smallIcon} />
        <Text variant="detail" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button kind="quiet" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    marginHorizontal: space.margin,
    marginTop: space.s,
    marginBottom: space.m,
    padding: space.m,
    borderRadius: radius.artwork,
    backgroundColor: colors.selected,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
  action: { alignSelf: 'flex-end', marginBottom: -space.s },
}));
