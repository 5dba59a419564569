import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../layout';
import { space } from '../../theme';
import { Text } from '../Text';

/** A table of labels and values. A fact without a value is left out. */
export function Facts({ facts }: { facts: Record<string, string | undefined> }) {
  const largeText = useLargeText();
  const known = Object.entries(facts).filter(([, value]) => value);
  if (known.length === 0) return null;
  return (
    <View style={styles.facts}>
      {known.map(([label, value]) => (
        <View key={label} style={!largeText && styles.line}>
          <Text variant="detail" color="textSoft" style={!largeText && styles.label}>
            {label}
          </Text>
          <Text variant="detail" style={!largeText && styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.s, paddingHorizontal: space.margin, paddingVertical: space.s },
  line: { flexDirection: 'row', gap: space.s },
  label: { minWidth: 96 },
  // Without the `minWidth`, a browser lets a long address run off the edge.
  value: { flex: 1, minWidth: 0 },
});
