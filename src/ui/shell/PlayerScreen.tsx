import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusScope } from '../components/sheets/FocusScope';
import { Overlay } from '../components/sheets/Overlay';
import { useEscape } from '../components/sheets/use-escape';
import { useLayout } from '../layout';
import { NowPlaying } from '../player/NowPlaying';
import { useOpenSection, useRootStack } from '../routes';
import { DarkPalette, noFocusRing, palettes, size } from '../theme';
import { SKIP_TARGET } from './SkipToPlayer';
import { Transfers } from './Transfers';

function useSafeArea() {
  const { top, right, bottom } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom };
}

/** The third column of a tablet in landscape. */
export function PlayerPane() {
  // It starts below the status bar, whose dark symbols could not be read on it.
  const { paddingTop: marginTop, ...safeArea } = useSafeArea();
  const openOutput = useOpenSection('Output');
  return (
    <View
      role="region"
      aria-label="Now Playing"
      {...SKIP_TARGET}
      style={[styles.player, styles.beside, styles.pane, safeArea, { marginTop }]}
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
  useEscape(close);

  // A tablet that is turned while the room view is open must not close that instead.
  const onTop = useIsFocused();
  useEffect(() => {
    if (paneShown && onTop) root.goBack();
  }, [paneShown, onTop, root]);

  if (paneShown) return null;
  return (
    <FocusScope role="main" style={styles.container}>
      <StatusBar style="light" />
      <Overlay
        role="region"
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
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
  player: { backgroundColor: palettes.dark.page },
  beside: { borderLeftWidth: 1, borderColor: palettes.dark.hairline },
  pane: { width: '32%', minWidth: size.paneMin, maxWidth: size.paneMax, ...noFocusRing },
  whole: { flex: 1, width: '100%' },
  slideOver: { maxWidth: size.paneMax },
});
