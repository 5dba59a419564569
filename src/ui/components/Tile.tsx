import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useLargeText } from '../layout';
import { radius, size, themedStyles } from '../theme';
import { Icon } from './Icon';

/** Takes the artwork's place in a row that is not music. Like it, it gives way to large text. */
export function Tile({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  if (useLargeText()) return null;
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color="accent" />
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
}));
