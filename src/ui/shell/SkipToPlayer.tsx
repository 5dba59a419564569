import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../components/controls/Button';
import { useLayout } from '../layout';
import { space } from '../theme';

export const SKIP_TARGET = { id: 'player-pane', tabIndex: -1 } as const;

/**
 * Lets the keyboard skip the whole list on its way to the player. It shows only while it has the
 * focus.
 */
export function SkipToPlayer() {
  const [focused, setFocused] = useState(false);
  if (useLayout() !== 'tablet-landscape' || Platform.OS !== 'web') return null;
  return (
    <View style={[styles.skip, !focused && styles.unseen]}>
      <Button
        label="Skip to Player"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onPress={() => document.getElementById(SKIP_TARGET.id)?.focus()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: space.m },
  unseen: { height: 0, overflow: 'hidden' },
});
