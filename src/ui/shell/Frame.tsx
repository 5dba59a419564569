import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LargeTextContext, LayoutContext, layoutOf, type Layout } from '../layout';
import { usePalette } from '../theme';

const LARGE_TEXT_SCALE = 1.5;

/** react-native-web always reports a `fontScale` of 1. */
function browserTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}

/**
 * The app's outermost view. It measures the size and the text scale that everything else adapts to.
 */
export function Frame({ children }: { children: ReactNode }) {
  const { page, outline } = usePalette();
  const { width, height, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState<Layout>();
  const inBrowser = Platform.OS === 'web';
  const textScale = inBrowser ? browserTextScale() : fontScale;
  const ground = {
    backgroundColor: page,
    ...(inBrowser && { scrollbarColor: `${outline} transparent` }),
  };

  // The window shows behind the app while a phone rotates.
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <View
      style={[styles.frame, ground]}
      onLayout={({ nativeEvent: { layout } }) => setMeasured(layoutOf(layout.width, layout.height))}
    >
      <LayoutContext value={measured ?? layoutOf(width, height)}>
        <LargeTextContext value={textScale >= LARGE_TEXT_SCALE}>{children}</LargeTextContext>
      </LayoutContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
