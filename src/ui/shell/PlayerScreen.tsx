import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../components/Overlay';
import { useLayout } from '../layout';
import { NowPlaying } from '../player/NowPlaying';
import { useOpenSection, useRootStack } from '../routes';
import { DarkPalette, palettes, size } from '../theme';
import { Transfers } from './Transfers';

export const PANE_WIDTH = { width: '32%', minWidth: size.paneMin, maxWidth: size.paneMax } as const;

function useSafeArea() {
  const { top, right, bottom } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom };
}

/** The third column of a tablet in landscape. */
export function PlayerPane() {
  const safeArea = useSafeArea();
  const openOutput = useOpenSection('Output');
  return (
    <View
      role="complementary"
      aria-label="Now Playing"
      style={[styles.player, styles.beside, PANE_WIDTH, safeArea]}
    >
      <NowPlaying onOpenOutput={openOutput} />
    </View>
  );
}

/** What the mini-player opens: all of a phone's screen, or a slide-over on a tablet. */
export function PlayerScreen() {
  const root = useRootStack();
  const layout = useLayout();
  const safeArea = useSafeArea();
  const openOutput = useOpenSection('Output');
  const phone = layout === 'phone';
  const paneShown = layout === 'tablet-landscape';
  const close = () => root.goBack();

  useEffect(() => {
    if (paneShown) root.goBack();
  }, [paneShown, root]);

  if (paneShown) return null;
  return (
    <View style={styles.stage}>
      {phone && <StatusBar style="light" />}
      <Overlay
        role="main"
        aria-label="Now Playing"
        from={phone ? 'below' : 'right'}
        onDismiss={close}
        onAccessibilityEscape={close}
        style={[styles.player, styles.whole, !phone && [styles.beside, styles.slideOver], safeArea]}
      >
        <NowPlaying onClose={close} onOpenOutput={openOutput} />
        <DarkPalette>
          <Transfers />
        </DarkPalette>
      </Overlay>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'flex-end' },
  player: { backgroundColor: palettes.dark.page },
  beside: { borderLeftWidth: 1, borderColor: palettes.dark.hairline },
  whole: { flex: 1, width: '100%' },
  slideOver: { maxWidth: size.paneMax },
});
