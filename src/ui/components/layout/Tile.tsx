import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLargeText } from '../../layout';
import { radius, size, themedStyles } from '../../theme';
import { Icon } from '../Icon';

/**
 * An icon that takes the artwork's place in a row. Like the artwork, it is left out in large text.
 */
export function Tile({ icon, filled }: { icon: LucideIcon; filled?: boolean }) {
  const styles = useStyles();
  if (useLargeText()) return null;
  return (
    <View style={[styles.tile, filled && styles.filled]}>
      <Icon icon={icon} color={filled ? 'onAccent' : 'accent'} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: size.artwork,
    height: size.artwork,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.artwork,
    backgroundColor: colors.selected,
  },
  filled: { backgroundColor: colors.accent },
}));
