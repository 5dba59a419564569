import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { size as sizes, usePalette, type ColorName } from '../theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** An icon is decoration only. Whatever holds it must carry the label for screen readers. */
export const Icon = memo(function Icon({ icon: Shape, color = 'text', size = sizes.icon }: Props) {
  return <Shape color={usePalette()[color]} size={size} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
