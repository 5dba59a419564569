import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

interface Props {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props) {
  const styles = useStyles();
  const pct = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${pct}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: space.s,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
}));
